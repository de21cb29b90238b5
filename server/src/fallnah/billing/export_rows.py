"""Loads the rows of a month's export, one per position. Dicts are faster than models."""

from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.policy import build_case_filter
from fallnah.billing.lines import IS_UNBILLED, load_line_cases, load_unbilled_hours
from fallnah.billing.queries import IN_ORGANISATION, KIND, OPEN_CENTS, SORT_COLUMNS
from fallnah.database import execute_core
from fallnah.models.billing import Invoice, InvoicePosition
from fallnah.rows import convert_to_dicts

# Has the fields of PositionResponse and BilledCase, and either the invoice columns of
# INVOICED_ROWS_QUERY or `reviewed`.
ExportRow = dict[str, Any]

INVOICED_ROWS_QUERY = (
    select(
        InvoicePosition.__table__,
        Invoice.case_id,
        Invoice.case_name,
        Invoice.client_ref,
        Invoice.help_type,
        Invoice.welfare_office,
        KIND.label("kind"),
        Invoice.number,
        Invoice.issue_date,
        Invoice.due_date,
        Invoice.status,
        Invoice.amount_cents.label("total_cents"),
        Invoice.paid_cents,
        OPEN_CENTS.label("open_cents"),
    )
    .join_from(Invoice, InvoicePosition)
    .where(IN_ORGANISATION, Invoice.month == bindparam("month"), Invoice.status != "draft")
    .order_by(*SORT_COLUMNS, InvoicePosition.start_date)
)


async def load_invoiced_rows(session: AsyncSession, caller: Caller, month: str) -> list[ExportRow]:
    """Return the positions of issued invoices and cancellations, oldest first."""
    parameters = caller.parameters | {"month": month}
    return convert_to_dicts(await execute_core(session, INVOICED_ROWS_QUERY, parameters))


async def load_unbilled_rows(session: AsyncSession, caller: Caller, month: str) -> list[ExportRow]:
    """Return the positions of the month's lines, each with its line's `reviewed`."""
    # Without the invoiced entries, over_grant_minutes is too low. It is not exported.
    scope_filter = build_case_filter(caller) & IS_UNBILLED
    hours_by_case = await load_unbilled_hours(session, month, scope_filter, IS_UNBILLED)
    rows = []
    for case in await load_line_cases(session, month, hours_by_case):
        hours = hours_by_case[case["case_id"]]
        case["reviewed"] = hours.is_reviewed(case["reviewed_fingerprint"])
        rows += [case | vars(position) for position in hours.positions]
    return rows
