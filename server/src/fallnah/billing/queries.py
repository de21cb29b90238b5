"""Reads invoices."""

from collections import defaultdict
from collections.abc import Collection, Mapping
from typing import Annotated, Any
from uuid import UUID

import sqlalchemy
from pydantic import TypeAdapter
from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase, authorize_case
from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.log import log_access
from fallnah.billing.lines import FINGERPRINT, IS_IN_PERIOD, IS_UNBILLED
from fallnah.billing.rules import MissingDetail, find_missing_details
from fallnah.billing.schemas import (
    InvoicePage,
    InvoiceResponse,
    PositionResponse,
)
from fallnah.dates import get_current_date
from fallnah.errors import NoAccessError
from fallnah.models.access_log import AccessAction
from fallnah.models.billing import BillingReview, Invoice, InvoiceEmail, InvoicePosition
from fallnah.models.cases import ApprovalPeriod
from fallnah.models.entries import Entry
from fallnah.models.organisations import Organisation, WelfareOffice
from fallnah.pagination import PAGE_SIZE, decode_cursor, split_page
from fallnah.rows import convert_to_dicts
from fallnah.schemas import Instant, constrain_text

IS_OPEN = Invoice.status.in_(["issued", "partPaid"])
OPEN_CENTS = sqlalchemy.case((IS_OPEN, Invoice.amount_cents - Invoice.paid_cents), else_=0)
KIND = sqlalchemy.case((Invoice.cancels_invoice_id.is_(None), "invoice"), else_="cancellation")
RESPONSE_COLUMNS = [
    column for column in Invoice.__table__.columns if column.key in InvoiceResponse.model_fields
]
SORT_COLUMNS = (Invoice.created_at, func.coalesce(Invoice.number, ""), Invoice.id)
SORT_KEY = TypeAdapter(tuple[Instant, Annotated[str, constrain_text(20, min_length=0)], UUID])
CURRENT_FINGERPRINT = (
    select(cast(FINGERPRINT, Text))
    .join_from(Entry, ApprovalPeriod, IS_IN_PERIOD)
    .where(
        Entry.case_id == Invoice.case_id,
        func.to_char(Entry.date, "YYYY-MM") == Invoice.month,
        ~Entry.deleted,
        IS_UNBILLED,
    )
    .scalar_subquery()
)
# Drafts whose line has changed. Their rows stay until the next review or issue deletes them.
STALE_DRAFT_IDS = (
    select(Invoice.id)
    .join(
        BillingReview,
        and_(BillingReview.case_id == Invoice.case_id, BillingReview.month == Invoice.month),
    )
    .where(
        Invoice.status == "draft", BillingReview.fingerprint.is_distinct_from(CURRENT_FINGERPRINT)
    )
    .correlate(None)
)

IN_ORGANISATION = Invoice.org_id == CallerPlaceholder.org_id
HAS_REQUESTED_ID = Invoice.id == bindparam("invoice_id")
# Requires the parameters of `build_invoice_parameters`.
INVOICES_QUERY = (
    select(
        *RESPONSE_COLUMNS,
        KIND.label("kind"),
        OPEN_CENTS.label("open_cents"),
        and_(IS_OPEN, Invoice.due_date < bindparam("today")).label("overdue"),
        InvoiceEmail.status.label("email_status"),
        Organisation.address,
        Organisation.tax_number,
        Organisation.iban,
        WelfareOffice.address.label("office_address"),
    )
    .join_from(Invoice, Organisation)
    .join(WelfareOffice, WelfareOffice.id == Invoice.welfare_office_id)
    .outerjoin(InvoiceEmail, InvoiceEmail.invoice_id == Invoice.id)
    .where(IN_ORGANISATION, Invoice.id.not_in(STALE_DRAFT_IDS.where(IN_ORGANISATION)))
    .order_by(*(column.desc() for column in SORT_COLUMNS))
)
CASE_ID_QUERY = select(Invoice.case_id).where(HAS_REQUESTED_ID, IN_ORGANISATION)
INVOICE_LOCK_QUERY = (
    select(Invoice)
    .where(HAS_REQUESTED_ID, Invoice.case_id == bindparam("case_id"))
    .with_for_update(key_share=True)
)
POSITIONS_QUERY = (
    select(InvoicePosition.__table__)
    .where(InvoicePosition.invoice_id == any_(bindparam("invoice_ids", type_=ARRAY(Uuid))))
    .order_by(InvoicePosition.start_date)
)


async def authorize_invoice(
    session: AsyncSession, caller: Caller, invoice_id: UUID, action: AccessAction
) -> AuthorizedCase:
    """Authorise the invoice's case. Invoices stay editable after their case is archived."""
    case_id = await session.scalar(CASE_ID_QUERY, caller.parameters | {"invoice_id": invoice_id})
    if case_id is None:
        raise NoAccessError(f"no access to invoiceId {invoice_id}")
    return await authorize_case(session, caller, case_id, action, allow_archived_edit=True)


async def lock_invoice(session: AsyncSession, case: AuthorizedCase, invoice_id: UUID) -> Invoice:
    """Take the row lock that serialises the payments, the cancellation and the email."""
    invoice = await session.scalar(
        INVOICE_LOCK_QUERY, {"invoice_id": invoice_id, "case_id": case.id}
    )
    if invoice is None:
        raise NoAccessError(f"no access to invoiceId {invoice_id}")
    return invoice


def is_sendable(invoice: Invoice) -> bool:
    return invoice.status not in ("draft", "cancelled") or invoice.cancels_invoice_id is not None


async def load_invoices(
    session: AsyncSession,
    caller: Caller,
    *conditions: ColumnElement[bool],
    limit: int | None = None,
) -> list[InvoiceResponse]:
    """Return the matching invoices of caller's organisation, newest first. Writes no access log."""
    query = INVOICES_QUERY.where(*conditions).limit(limit)
    rows = await session.execute(query, build_invoice_parameters(caller))
    return [
        InvoiceResponse(**row, missing_details=find_missing_draft_details(row))
        for row in convert_to_dicts(rows)
    ]


def build_invoice_parameters(caller: Caller) -> dict[str, object]:
    return caller.parameters | {"today": get_current_date(caller.timezone)}


def find_missing_draft_details(row: Mapping[str, Any]) -> list[MissingDetail]:
    """Return what a row of INVOICES_QUERY lacks to be issued."""
    if row["status"] != "draft":
        return []
    return find_missing_details(
        row["address"], row["tax_number"], row["iban"], row["office_address"]
    )


async def load_positions(
    session: AsyncSession, invoice_ids: Collection[UUID]
) -> dict[UUID, list[PositionResponse]]:
    rows = await session.execute(POSITIONS_QUERY, {"invoice_ids": list(invoice_ids)})
    positions_by_invoice = defaultdict(list)
    for row in convert_to_dicts(rows):
        positions_by_invoice[row["invoice_id"]].append(PositionResponse(**row))
    return positions_by_invoice


async def list_invoices(
    session: AsyncSession, caller: Caller, month: str | None, cursor: str | None, *, open_only: bool
) -> InvoicePage:
    conditions = [Invoice.month == month] if month else []
    totals = await session.execute(
        select(func.coalesce(func.sum(OPEN_CENTS), 0), func.count()).where(
            Invoice.org_id == caller.org_id, IS_OPEN, *conditions
        )
    )
    open_cents, open_count = totals.one()

    if open_only:
        conditions.append(IS_OPEN)
    if cursor:
        conditions.append(tuple_(*SORT_COLUMNS) < decode_cursor(cursor, SORT_KEY))
    invoices = await load_invoices(session, caller, *conditions, limit=PAGE_SIZE + 1)
    items, next_cursor = split_page(
        invoices, lambda invoice: (invoice.created_at, invoice.number or "", invoice.id)
    )
    await log_access(session, caller, {invoice.case_id for invoice in items}, "view")
    return InvoicePage(
        items=items, next_cursor=next_cursor, open_cents=open_cents, open_count=open_count
    )
