"""Invoices with the fields of § 14(4) UStG. They name the client by reference only."""

import textwrap
from collections.abc import Sequence

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Spacer, Table

from fallnah.billing.schemas import PositionResponse
from fallnah.models.billing import Invoice
from fallnah.pdf import styles
from fallnah.pdf.document import CONTENT_WIDTH, render_document
from fallnah.pdf.formats import (
    HELP_TYPE_NAMES,
    format_date,
    format_hours,
    format_money,
    format_month_name,
)
from fallnah.pdf.text import build_paragraph

DOCUMENT_NAMES = {"invoice": "Rechnung", "cancellation": "Stornorechnung"}
# These heights put the recipient into the window of a DIN 5008 form B envelope.
LETTERHEAD_ROW_HEIGHTS = (42 * mm, 36 * mm)
LETTERHEAD_COLUMN_WIDTHS = (CONTENT_WIDTH - 78 * mm, 40 * mm, 38 * mm)
POSITION_COLUMN_WIDTHS = (12 * mm, CONTENT_WIDTH - 97 * mm, 27 * mm, 28 * mm, 30 * mm)


def get_document_name(invoice: Invoice) -> str:
    return DOCUMENT_NAMES["cancellation" if invoice.cancels_invoice_id else "invoice"]


def build_invoice_file_name(invoice: Invoice) -> str:
    return f"{get_document_name(invoice)}-{invoice.number}.pdf"


def render_invoice(
    invoice: Invoice, positions: Sequence[PositionResponse], earlier_numbers: Sequence[str]
) -> bytes:
    """earlier_numbers are those of the uncancelled invoices for the same case and month."""
    assert invoice.due_date is not None
    introduction = f"Für unsere Leistungen im {format_month_name(invoice.month)} berechnen wir:"
    if earlier_numbers:
        introduction = f"Nachberechnung zu Rechnung {', '.join(earlier_numbers)}\n{introduction}"
    iban = " ".join(textwrap.wrap(invoice.iban.replace(" ", ""), 4))
    return render_letter(
        invoice,
        positions,
        introduction=introduction,
        closing=(
            f"Bitte überweisen Sie {format_money(invoice.amount_cents)} "
            f"bis zum {format_date(invoice.due_date)} auf dieses Konto:\n\n"
            f"Empfänger: {invoice.provider_name}\n"
            f"IBAN: {iban}\n"
            f"Verwendungszweck: Rechnung {invoice.number}"
        ),
    )


def render_cancellation(
    cancellation: Invoice, positions: Sequence[PositionResponse], original: Invoice
) -> bytes:
    assert original.issue_date is not None
    return render_letter(
        cancellation,
        positions,
        introduction=(
            f"Hiermit stornieren wir unsere Rechnung {original.number} "
            f"vom {format_date(original.issue_date)} in voller Höhe.\n"
            f"Grund: {cancellation.cancellation_reason}"
        ),
        closing=f"Bitte leisten Sie auf die Rechnung {original.number} keine Zahlung.",
    )


def render_letter(
    invoice: Invoice, positions: Sequence[PositionResponse], *, introduction: str, closing: str
) -> bytes:
    title = f"{get_document_name(invoice)} {invoice.number}"
    flowables = [
        build_letterhead(invoice),
        build_paragraph(title, styles.TITLE),
        build_paragraph(f"Aktenzeichen: {invoice.client_ref}", styles.BOLD),
        Spacer(0, 4 * mm),
        build_paragraph(introduction),
        Spacer(0, 5 * mm),
        build_position_table(invoice, positions),
        Spacer(0, 3 * mm),
        build_paragraph(invoice.vat_exemption_note),
        Spacer(0, 8 * mm),
        build_paragraph(closing),
    ]
    footer = f"{invoice.provider_name} · {title}"
    return render_document(flowables, title=title, author=invoice.provider_name, footer=footer)


def build_letterhead(invoice: Invoice) -> Flowable:
    assert invoice.issue_date is not None
    details = {
        "Rechnungsnummer": str(invoice.number),
        "Rechnungsdatum": format_date(invoice.issue_date),
        "Leistungsmonat": format_month_name(invoice.month),
    }
    provider = [
        build_paragraph(invoice.provider_name, styles.HEADING),
        build_paragraph(invoice.provider_address, styles.LABEL),
        build_paragraph(f"Steuernummer: {invoice.tax_number}", styles.LABEL),
    ]
    recipient = [
        build_paragraph(invoice.welfare_office, styles.BOLD),
        build_paragraph(invoice.welfare_office_address),
    ]
    labels = build_paragraph("\n".join(details), styles.LABEL)
    values = build_paragraph("\n".join(details.values()), styles.BODY_RIGHT)
    return Table(
        [[provider, "", ""], [recipient, labels, values]],
        colWidths=LETTERHEAD_COLUMN_WIDTHS,
        minRowHeights=LETTERHEAD_ROW_HEIGHTS,
        splitInRow=1,
        style=[
            ("FONTNAME", (0, 0), (-1, -1), styles.REGULAR_FONT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (0, -1), 0),
            ("RIGHTPADDING", (-1, 0), (-1, -1), 0),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 4 * mm),
        ],
    )


def build_position_table(invoice: Invoice, positions: Sequence[PositionResponse]) -> Flowable:
    rows = [build_row(["Pos.", "Leistung"], ["Umfang", "Stundensatz", "Betrag"], bold=True)]
    service_name = HELP_TYPE_NAMES[invoice.help_type].replace(" (§", "\n(§")
    for position_number, position in enumerate(positions, start=1):
        dates = f"{format_date(position.start_date)} bis {format_date(position.end_date)}"
        figures = [
            format_hours(position.minutes),
            format_money(position.rate_cents),
            format_money(position.amount_cents),
        ]
        rows.append(build_row([str(position_number), f"{service_name}\n{dates}"], figures))
    total = format_money(invoice.amount_cents)
    rows.append(build_row(["", "Gesamtbetrag"], ["", "", total], bold=True))
    return Table(
        rows,
        colWidths=POSITION_COLUMN_WIDTHS,
        repeatRows=1,
        style=[
            ("BACKGROUND", (0, 0), (-1, 0), styles.FILL_COLOR),
            ("LINEBELOW", (0, 1), (-1, -2), 0.5, styles.BORDER_COLOR),
            ("FONTNAME", (0, 0), (-1, -1), styles.REGULAR_FONT),
            ("TOPPADDING", (0, 0), (-1, -1), 2 * mm),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 2 * mm),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
        ],
    )


def build_row(texts: list[str], figures: list[str], *, bold: bool = False) -> list[Flowable]:
    text_style = styles.BOLD if bold else styles.BODY
    figure_style = styles.BOLD_RIGHT if bold else styles.BODY_RIGHT
    return [
        *(build_paragraph(text, text_style) for text in texts),
        *(build_paragraph(figure, figure_style) for figure in figures),
    ]
