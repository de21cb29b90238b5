"""Lays out the German PDF of a service record."""

import datetime as dt
from dataclasses import dataclass
from io import BytesIO
from uuid import UUID
from zoneinfo import ZoneInfo

from reportlab.lib.units import mm
from reportlab.platypus import Flowable, Image, Spacer, Table

from fallnah.cases.schemas import CaseResponse
from fallnah.dates import get_month_bounds
from fallnah.models.organisations import Organisation, WelfareOffice
from fallnah.pdf import styles
from fallnah.pdf.document import CONTENT_WIDTH, render_document
from fallnah.pdf.formats import HELP_TYPE_NAMES, format_date, format_hours, format_month_name
from fallnah.pdf.tables import TableWithFooter
from fallnah.pdf.text import build_paragraph
from fallnah.service_records.schemas import ServiceMonthResponse, ServiceRow

SECTION_GAP = 6 * mm
LABEL_WIDTH = 46 * mm
SIGNATURE_WIDTH = 80 * mm
SIGNATURE_HEIGHT = 22 * mm
DATE_WIDTH = 26 * mm
WORKER_WIDTH = 32 * mm
DURATION_WIDTH = 22 * mm
TEXT_WIDTH = CONTENT_WIDTH - DATE_WIDTH - WORKER_WIDTH - DURATION_WIDTH
TOTAL_WIDTH = 40 * mm


@dataclass(frozen=True, slots=True)
class RecordContent:
    id: UUID
    organisation: Organisation
    welfare_office: WelfareOffice
    case: CaseResponse
    month: str
    service_month: ServiceMonthResponse
    signer_name: str
    signature_png: bytes
    signed_at: dt.datetime


def render_record(content: RecordContent) -> bytes:
    title = f"Leistungsnachweis {format_month_name(content.month)}"
    if supplement_number := len(content.service_month.records):
        title = f"{supplement_number}. Nachtrag zum {title}"
    flowables = [
        build_paragraph(title, styles.TITLE),
        Spacer(0, SECTION_GAP),
        build_details_table(content),
        Spacer(0, SECTION_GAP),
        TableWithFooter(
            build_rows_table(content.service_month.unsigned_rows), build_confirmation(content)
        ),
    ]
    footer = f"{title} · Az. {content.case.client_ref}\nNachweis-ID {content.id}"
    return render_document(flowables, title=title, author=content.organisation.name, footer=footer)


def format_party(party: Organisation | WelfareOffice) -> str:
    address = ", ".join(filter(None, (party.address or "").splitlines()))
    return f"{party.name}\n{address}"


def format_grants(case: CaseResponse, month: str) -> str:
    first_day, last_day = get_month_bounds(month)
    lines = [
        f"{format_hours(period.granted_minutes_per_month)} pro Monat "
        f"({format_date(period.start_date)} bis {format_date(period.end_date)})"
        for period in case.approval_periods
        if period.start_date <= last_day and period.end_date >= first_day
    ]
    return "\n".join(lines) or "Kein Bewilligungszeitraum in diesem Monat"


def build_details_table(content: RecordContent) -> Table:
    details = {
        "Leistungserbringer": format_party(content.organisation),
        "Jugendamt / Kostenträger": format_party(content.welfare_office),
        "Hilfe für": content.case.name,
        "Aktenzeichen": content.case.client_ref,
        "Hilfeart": HELP_TYPE_NAMES[content.case.help_type],
        "Bewilligt": format_grants(content.case, content.month),
    }
    return Table(
        [
            [build_paragraph(label, styles.LABEL), build_paragraph(value)]
            for label, value in details.items()
        ],
        colWidths=[LABEL_WIDTH, CONTENT_WIDTH - LABEL_WIDTH],
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 1),
        ],
    )


def build_row_cells(row: ServiceRow) -> list[Flowable]:
    return [
        build_paragraph(f"{format_date(row.date)}\n{row.start_time:%H:%M}–{row.end_time:%H:%M}"),
        build_paragraph(row.worker_name or ""),
        build_paragraph(row.text or ""),
        build_paragraph(format_hours(row.duration_minutes), styles.BODY_RIGHT),
    ]


def build_rows_table(rows: list[ServiceRow]) -> Table:
    header = [
        build_paragraph(text, styles.BOLD) for text in ("Datum, Zeit", "Fachkraft", "Leistung")
    ]
    header.append(build_paragraph("Dauer", styles.BOLD_RIGHT))
    return Table(
        [header, *(build_row_cells(row) for row in rows)],
        colWidths=[DATE_WIDTH, WORKER_WIDTH, TEXT_WIDTH, DURATION_WIDTH],
        repeatRows=1,
        # Splitting between rows first would repeat the header above a long row, in mid-page.
        splitByRow=0,
        splitInRow=1,
        style=[
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), 4),
            ("BOTTOMPADDING", (0, 0), (-1, -1), 4),
            ("BACKGROUND", (0, 0), (-1, 0), styles.FILL_COLOR),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, styles.BORDER_COLOR),
        ],
    )


def build_confirmation(content: RecordContent) -> Table:
    return Table(
        [[[build_totals_table(content), *build_signature_block(content)]]],
        colWidths=CONTENT_WIDTH,
        style=[
            ("LEFTPADDING", (0, 0), (-1, -1), 0),
            ("RIGHTPADDING", (0, 0), (-1, -1), 0),
            ("TOPPADDING", (0, 0), (-1, -1), 0),
        ],
    )


def calculate_totals(content: RecordContent) -> dict[str, int]:
    """Return minutes by label, in print order."""
    service_month, periods = content.service_month, content.case.approval_periods
    total_label = "Summe dieses Nachtrags" if service_month.records else "Summe geleistet"
    totals = {total_label: service_month.unsigned_minutes}
    outside_period_minutes = sum(
        row.duration_minutes
        for row in service_month.unsigned_rows
        if not any(period.start_date <= row.date <= period.end_date for period in periods)
    )
    if outside_period_minutes:
        totals["Davon außerhalb des Bewilligungszeitraums"] = outside_period_minutes
    if service_month.records:
        signed_minutes = sum(record.total_minutes for record in service_month.records)
        totals["Bereits nachgewiesen"] = signed_minutes
        totals["Im Monat insgesamt"] = signed_minutes + service_month.unsigned_minutes
    return totals


def build_totals_table(content: RecordContent) -> Table:
    return Table(
        [
            [
                build_paragraph(label, styles.BOLD),
                build_paragraph(format_hours(minutes), styles.BOLD_RIGHT),
            ]
            for label, minutes in calculate_totals(content).items()
        ],
        colWidths=[CONTENT_WIDTH - TOTAL_WIDTH, TOTAL_WIDTH],
        style=[("BACKGROUND", (0, 0), (-1, 0), styles.FILL_COLOR)],
    )


def build_signature_block(content: RecordContent) -> list[Flowable]:
    signed_at = content.signed_at.astimezone(ZoneInfo(content.organisation.timezone))
    caption = f"Elektronisch unterschrieben am {format_date(signed_at)}, {signed_at:%H:%M} Uhr"
    signature = Image(
        BytesIO(content.signature_png), SIGNATURE_WIDTH, SIGNATURE_HEIGHT, kind="proportional"
    )
    return [
        Spacer(0, SECTION_GAP),
        build_paragraph("Ich bestätige, dass die aufgeführten Leistungen erbracht wurden."),
        Spacer(0, SECTION_GAP / 2),
        Table(
            [
                [signature],
                [[build_paragraph(content.signer_name), build_paragraph(caption, styles.SMALL)]],
            ],
            colWidths=SIGNATURE_WIDTH,
            hAlign="LEFT",
            style=[
                ("LEFTPADDING", (0, 0), (-1, -1), 0),
                ("RIGHTPADDING", (0, 0), (-1, -1), 0),
                ("LINEBELOW", (0, 0), (0, 0), 0.5, styles.TEXT_COLOR),
            ],
        ),
    ]
