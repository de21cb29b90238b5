"""A month as CSV for German Excel: UTF-8 with a BOM, semicolons and decimal commas.

Each row is a position. Only the first row of an invoice has its totals, so columns can be summed.
"""

import csv
import io
import re
from functools import partial
from itertools import groupby
from operator import itemgetter

from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.log import log_access_and_encode
from fallnah.billing.export_rows import ExportRow, load_invoiced_rows, load_unbilled_rows
from fallnah.billing.numbering import lock_billing
from fallnah.billing.pdf import DOCUMENT_NAMES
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
    invoiced_rows = await load_invoiced_rows(session, caller, month)
    unbilled_rows = await load_unbilled_rows(session, caller, month)
    case_ids = {row["case_id"] for row in invoiced_rows + unbilled_rows}
    encode_body = partial(encode_csv, invoiced_rows, unbilled_rows)
    return await log_access_and_encode(session, caller, case_ids, "export", encode_body)


def encode_csv(invoiced_rows: list[ExportRow], unbilled_rows: list[ExportRow]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerow([*DOCUMENT_COLUMNS, *CASE_COLUMNS, *POSITION_COLUMNS, *TOTAL_COLUMNS])
    empty_totals = [""] * len(TOTAL_COLUMNS)
    for _, invoice_rows in groupby(invoiced_rows, itemgetter("invoice_id")):
        for index, row in enumerate(invoice_rows):
            totals = format_totals(row) if index == 0 else empty_totals
            writer.writerow(format_document(row) + format_position(row) + totals)
    for row in unbilled_rows:
        document = ["Nicht abgerechnet", "", "", "", "Geprüft" if row["reviewed"] else "Ungeprüft"]
        writer.writerow(document + format_position(row) + empty_totals)
    return output.getvalue().encode("utf-8-sig")


def format_document(row: ExportRow) -> list[str]:
    return [
        DOCUMENT_NAMES[row["kind"]],
        row["number"],
        *(format_date(date) if date else "" for date in (row["issue_date"], row["due_date"])),
        STATUS_NAMES[row["status"]],
    ]


def format_position(row: ExportRow) -> list[str]:
    return [
        escape_text(row["case_name"]),
        escape_text(row["client_ref"]),
        HELP_TYPE_NAMES[row["help_type"]],
        escape_text(row["welfare_office"]),
        format_date(row["start_date"]),
        format_date(row["end_date"]),
        format_decimal(row["minutes"] * 100 // 60),
        format_decimal(row["rate_cents"]),
        format_decimal(row["amount_cents"]),
    ]


def format_totals(row: ExportRow) -> list[str]:
    return [format_decimal(row[key]) for key in ("total_cents", "paid_cents", "open_cents")]


def format_decimal(hundredths: int) -> str:
    return format_hundredths(hundredths).replace(".", "")


def escape_text(text: str) -> str:
    """Return a cell that Excel reads as text. CSV quotes alone do not prevent its conversions."""
    if text.startswith(FORMULA_PREFIXES):
        return f"'{text}"
    return f'="{text}"' if NUMBER_OR_DATE.fullmatch(text) else text
