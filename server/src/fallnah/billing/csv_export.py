"""A month as CSV for German Excel: UTF-8 with a BOM, semicolons and decimal commas.

Each row is a position. Only the first row of an invoice has its totals, so columns can be summed.
"""

import csv
import io
import re
from collections.abc import Mapping, Sequence
from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.log import log_access_and_encode
from fallnah.billing.lines import BillingLine, load_billable_lines
from fallnah.billing.numbering import lock_billing
from fallnah.billing.pdf import DOCUMENT_NAMES
from fallnah.billing.queries import load_invoices, load_positions
from fallnah.billing.schemas import BilledCase, InvoiceResponse, PositionResponse
from fallnah.models.billing import Invoice
from fallnah.pdf.formats import HELP_TYPE_NAMES, format_date, format_hundredths

DOCUMENT_COLUMNS = ("Belegart", "Nummer", "Belegdatum", "Fällig am", "Status")
CASE_COLUMNS = ("Fall", "Aktenzeichen", "Hilfeart", "Kostenträger")
POSITION_COLUMNS = ("Von", "Bis", "Stunden", "Stundensatz (EUR)", "Betrag (EUR)")
TOTAL_COLUMNS = ("Rechnungsbetrag (EUR)", "Bezahlt (EUR)", "Offen (EUR)")
STATUS_NAMES = {
    "issued": "Offen",
    "partPaid": "Teilbezahlt",
    "paid": "Bezahlt",
    "cancelled": "Storniert",
}
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
MONTH_PATTERN = r"(jan|feb|mär|mrz|apr|mai|jun|jul|aug|sep|okt|nov|dez)[a-z]*+"
# Text that Excel converts, such as `004127`, `12E3`, `51.3`, `4/2026` or `MAI-26`.
NUMBER_OR_DATE = re.compile(rf"(?=.*\d)([\de .,:/%€()+-]|{MONTH_PATTERN})+", re.IGNORECASE)


async def export_month(session: AsyncSession, caller: Caller, month: str) -> bytes:
    # Without the lock, hours that are invoiced between the queries would be in neither result.
    await lock_billing(session, caller.org_id)
    invoices = await load_invoices(
        session, caller, Invoice.month == month, Invoice.status != "draft"
    )
    positions_by_invoice = await load_positions(session, [invoice.id for invoice in invoices])
    lines = await load_billable_lines(session, caller, month)
    case_ids = {item.case_id for item in [*invoices, *lines]}
    encode_body = partial(encode_csv, invoices, positions_by_invoice, lines)
    return await log_access_and_encode(session, caller, case_ids, "export", encode_body)


def encode_csv(
    invoices: Sequence[InvoiceResponse],
    positions_by_invoice: Mapping[UUID, list[PositionResponse]],
    lines: Sequence[BillingLine],
) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow([*DOCUMENT_COLUMNS, *CASE_COLUMNS, *POSITION_COLUMNS, *TOTAL_COLUMNS])
    empty_totals = [""] * len(TOTAL_COLUMNS)
    for invoice in reversed(invoices):
        for index, position in enumerate(positions_by_invoice[invoice.id]):
            totals = format_totals(invoice) if index == 0 else empty_totals
            writer.writerow(format_document(invoice) + format_position(invoice, position) + totals)
    for line in lines:
        document = ["Nicht abgerechnet", "", "", "", "Geprüft" if line.reviewed else "Ungeprüft"]
        for position in line.positions:
            writer.writerow(document + format_position(line, position) + empty_totals)
    return output.getvalue().encode("utf-8-sig")


def format_document(invoice: InvoiceResponse) -> list[str]:
    return [
        DOCUMENT_NAMES[invoice.kind],
        str(invoice.number),
        *(format_date(date) if date else "" for date in (invoice.issue_date, invoice.due_date)),
        STATUS_NAMES[invoice.status],
    ]


def format_position(case: BilledCase, position: PositionResponse) -> list[str]:
    return [
        escape_text(case.case_name),
        escape_text(case.client_ref),
        HELP_TYPE_NAMES[case.help_type],
        escape_text(case.welfare_office),
        format_date(position.start_date),
        format_date(position.end_date),
        format_decimal(position.minutes * 100 // 60),
        format_decimal(position.rate_cents),
        format_decimal(position.amount_cents),
    ]


def format_totals(invoice: InvoiceResponse) -> list[str]:
    totals = (invoice.amount_cents, invoice.paid_cents, invoice.open_cents)
    return [format_decimal(cents) for cents in totals]


def format_decimal(hundredths: int) -> str:
    return format_hundredths(hundredths).replace(".", "")


def escape_text(text: str) -> str:
    """Return a cell that Excel reads as text. CSV quotes alone do not prevent its conversions."""
    if text.startswith(FORMULA_PREFIXES):
        return f"'{text}"
    return f'="{text}"' if NUMBER_OR_DATE.fullmatch(text) else text
