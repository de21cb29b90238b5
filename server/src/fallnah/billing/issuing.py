"""Turns a month's reviewed lines into invoices, in a fixed number of queries."""

import datetime as dt
from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.log import log_access
from fallnah.access.policy import build_case_filter
from fallnah.billing.lines import IS_UNBILLED, BillingLine, load_lines
from fallnah.billing.numbering import allocate_numbers, lock_billing
from fallnah.billing.pdf import render_invoice
from fallnah.billing.queries import load_invoices
from fallnah.billing.rules import derive_payment_status, find_missing_details
from fallnah.billing.schemas import BilledCase, InvoiceList
from fallnah.changes import publish_case_changes, publish_change
from fallnah.database import build_id_filter
from fallnah.dates import get_current_date, get_current_instant
from fallnah.entries.queries import build_month_filter
from fallnah.errors import RuleViolationError
from fallnah.media import store_file
from fallnah.models.billing import BillingReview, Invoice, InvoicePosition
from fallnah.models.cases import Case
from fallnah.models.entries import Entry
from fallnah.models.organisations import Organisation

LinesByInvoice = dict[Invoice, BillingLine]
NumbersByCase = dict[UUID, list[str]]
EntryDatesByCase = dict[UUID, dict[UUID, dt.date]]


async def create_invoices(
    session: AsyncSession,
    caller: Caller,
    month: str,
    media_directory: Path,
    expected_cents: int | None = None,
) -> InvoiceList:
    """Return the invoices that this call issued and the month's remaining drafts."""
    await lock_billing(session, caller.org_id)
    await publish_change(session, caller.org_id, "billing")
    draft_ids_by_case = await delete_drafts(session, caller, month)

    # Lines are derived from the locked entries only. One that is saved meanwhile stays unbilled.
    entry_dates = await lock_reviewed_entries(session, caller, month)
    entry_ids = [entry_id for dates in entry_dates.values() for entry_id in dates]
    is_locked = build_id_filter(Entry.id, entry_ids)
    has_locked_entries = build_id_filter(Case.id, entry_dates)
    lines = await load_lines(session, caller, month, has_locked_entries, is_unbilled=is_locked)
    reviewed_lines = [line for line in lines if line.reviewed]
    if not reviewed_lines:
        return InvoiceList(items=[])
    reviewed_cents = sum(line.amount_cents for line in reviewed_lines)
    if expected_cents not in (None, reviewed_cents):
        message = f"amountCents must be {reviewed_cents}, got {expected_cents}"
        raise RuleViolationError("stale_amount", message)

    organisation = await session.get_one(Organisation, caller.org_id)
    drafts = build_drafts(organisation, reviewed_lines, draft_ids_by_case)
    complete_drafts = {draft: line for draft, line in drafts.items() if is_complete(draft)}
    await issue_drafts(session, organisation, month, complete_drafts, media_directory)
    await insert_invoices(session, drafts)
    await assign_entries(session, complete_drafts, entry_dates)

    invoiced_case_ids = [invoice.case_id for invoice in complete_drafts]
    await session.execute(
        delete(BillingReview).where(
            BillingReview.case_id.in_(invoiced_case_ids), BillingReview.month == month
        )
    )
    await log_access(session, caller, [line.case_id for line in reviewed_lines], "edit")
    await publish_case_changes(session, invoiced_case_ids)
    invoices = await load_invoices(session, caller, Invoice.id.in_([draft.id for draft in drafts]))
    return InvoiceList(items=invoices[::-1])


async def delete_drafts(session: AsyncSession, caller: Caller, month: str) -> dict[UUID, UUID]:
    """Return the deleted ids by case id. A rebuilt draft keeps its id, so links stay valid."""
    rows = await session.execute(
        delete(Invoice)
        .where(Invoice.org_id == caller.org_id, Invoice.month == month, Invoice.status == "draft")
        .returning(Invoice.case_id, Invoice.id)
    )
    return {row.case_id: row.id for row in rows}


async def lock_reviewed_entries(
    session: AsyncSession, caller: Caller, month: str
) -> EntryDatesByCase:
    rows = await session.execute(
        select(Entry.case_id, Entry.id, Entry.date)
        .join_from(Entry, Case)
        .join(BillingReview, BillingReview.case_id == Case.id)
        .where(
            build_case_filter(caller),
            BillingReview.month == month,
            build_month_filter(month),
            IS_UNBILLED,
        )
        # Signing a service record locks entries in the same order, which prevents a deadlock.
        .order_by(Entry.id)
        .with_for_update(of=Entry, key_share=True)
    )
    entry_dates: EntryDatesByCase = defaultdict(dict)
    for case_id, entry_id, date in rows:
        entry_dates[case_id][entry_id] = date
    return entry_dates


def build_drafts(
    organisation: Organisation,
    lines: list[BillingLine],
    draft_ids_by_case: dict[UUID, UUID],
) -> LinesByInvoice:
    created_at = get_current_instant()
    return {
        Invoice(
            **line.model_dump(include=set(BilledCase.model_fields)),
            id=draft_ids_by_case.get(line.case_id, uuid4()),
            org_id=organisation.id,
            amount_cents=line.amount_cents,
            status="draft",
            created_at=created_at,
            welfare_office_address=line.office_address or "",
            provider_name=organisation.name,
            provider_address=organisation.address or "",
            tax_number=organisation.tax_number or "",
            iban=organisation.iban or "",
            vat_exemption_note=organisation.vat_exemption_note,
        ): line
        for line in lines
    }


def is_complete(draft: Invoice) -> bool:
    return not find_missing_details(
        draft.provider_address, draft.tax_number, draft.iban, draft.welfare_office_address
    )


async def issue_drafts(
    session: AsyncSession,
    organisation: Organisation,
    month: str,
    drafts: LinesByInvoice,
    media_directory: Path,
) -> None:
    issue_date = get_current_date(organisation.timezone)
    numbers = await allocate_numbers(session, organisation.id, issue_date.year, len(drafts))
    for invoice, number in zip(drafts, numbers, strict=True):
        invoice.number = number
        invoice.status = derive_payment_status(invoice.amount_cents, paid_cents=0)
        invoice.issue_date = issue_date
        invoice.due_date = issue_date + dt.timedelta(days=organisation.payment_term_days)
    earlier_numbers = await load_issued_numbers(session, organisation.id, month)
    file_keys = await run_in_threadpool(store_pdfs, drafts, earlier_numbers, media_directory)
    for invoice, file_key in zip(drafts, file_keys, strict=True):
        invoice.pdf_file_key = file_key


async def load_issued_numbers(session: AsyncSession, org_id: UUID, month: str) -> NumbersByCase:
    rows = await session.execute(
        select(Invoice.case_id, Invoice.number)
        .filter_by(org_id=org_id, month=month)
        .where(Invoice.status.not_in(["draft", "cancelled"]))
        .order_by(Invoice.created_at)
    )
    numbers: NumbersByCase = defaultdict(list)
    for row in rows:
        numbers[row.case_id].append(row.number)
    return numbers


def store_pdfs(
    invoices: LinesByInvoice, earlier_numbers: NumbersByCase, media_directory: Path
) -> list[UUID]:
    """Return the file keys. Other threads flush each file while this one renders the next."""
    pdfs = (
        render_invoice(invoice, line.positions, earlier_numbers[invoice.case_id])
        for invoice, line in invoices.items()
    )
    with ThreadPoolExecutor() as executor:
        return list(executor.map(partial(store_file, media_directory), pdfs))


async def insert_invoices(session: AsyncSession, invoices: LinesByInvoice) -> None:
    session.add_all(invoices)
    await session.flush()
    positions = [
        position.model_dump() | {"invoice_id": invoice.id}
        for invoice, line in invoices.items()
        for position in line.positions
    ]
    await session.execute(insert(InvoicePosition), positions)


async def assign_entries(
    session: AsyncSession, invoices: LinesByInvoice, entry_dates: EntryDatesByCase
) -> None:
    """Set invoice_id on the entries that a position covers, which locks them against edits."""
    assignments = [
        {"id": entry_id, "invoice_id": invoice.id}
        for invoice, line in invoices.items()
        for entry_id, date in entry_dates[line.case_id].items()
        if any(position.start_date <= date <= position.end_date for position in line.positions)
    ]
    if assignments:
        await session.execute(update(Entry), assignments)
