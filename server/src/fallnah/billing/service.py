"""Reviews, payments and cancellations. Repeating any of these requests changes nothing."""

from inspect import get_annotations
from pathlib import Path
from uuid import UUID, uuid4

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.billing.lines import load_lines
from fallnah.billing.numbering import allocate_numbers, lock_billing
from fallnah.billing.pdf import render_cancellation
from fallnah.billing.queries import load_positions, lock_invoice
from fallnah.billing.rules import derive_payment_status
from fallnah.billing.schemas import (
    BillingLineResponse,
    PaymentRequest,
    PositionResponse,
    ReviewRequest,
)
from fallnah.changes import publish_change
from fallnah.dates import get_current_date, get_current_instant
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.media import store_file
from fallnah.models.billing import (
    BillingReview,
    Invoice,
    InvoiceEmail,
    InvoicePosition,
    InvoiceSnapshotColumns,
    Payment,
)
from fallnah.models.cases import Case
from fallnah.models.entries import Entry


async def review_line(
    session: AsyncSession, case: AuthorizedCase, month: str, request: ReviewRequest
) -> BillingLineResponse:
    await lock_billing(session, case.caller.org_id)
    lines = await load_lines(session, case.caller, month, Case.id == case.id)
    if not lines or not lines[0].positions:
        message = f"caseId {case.id} has no billable hours in month {month}"
        raise RuleViolationError("nothing_to_bill", message)
    (line,) = lines
    if request.reviewed and request.amount_cents != line.amount_cents:
        message = f"amountCents must be {line.amount_cents}, got {request.amount_cents}"
        raise RuleViolationError("stale_amount", message)
    if request.reviewed == line.reviewed:
        return line

    await reset_review(session, case.id, month)
    if request.reviewed:
        session.add(BillingReview(case_id=case.id, month=month, fingerprint=line.fingerprint))
    await publish_change(session, case.caller.org_id, "billing")
    return line.model_copy(update={"reviewed": request.reviewed})


async def reset_review(session: AsyncSession, case_id: UUID, month: str) -> None:
    """Delete a line's review and the draft that was created from it."""
    await session.execute(delete(BillingReview).filter_by(case_id=case_id, month=month))
    await session.execute(delete(Invoice).filter_by(case_id=case_id, month=month, status="draft"))


def require_issued_invoice(invoice: Invoice) -> None:
    if invoice.status == "draft":
        raise RuleViolationError("invoice_draft", f"invoiceId {invoice.id} is a draft")
    if invoice.status == "cancelled":
        raise RuleViolationError("invoice_cancelled", f"invoiceId {invoice.id} is cancelled")


async def record_payment(
    session: AsyncSession, case: AuthorizedCase, invoice_id: UUID, request: PaymentRequest
) -> None:
    today = get_current_date(case.caller.timezone)
    if request.date > today:
        message = f"date must not be after {today}, got {request.date}"
        raise RuleViolationError("payment_date_in_future", message)
    invoice = await lock_invoice(session, case, invoice_id)
    inserted_id = await session.scalar(
        insert(Payment)
        .values(**request.model_dump(), invoice_id=invoice_id, recorded_at=get_current_instant())
        .on_conflict_do_nothing(index_elements=[Payment.id])
        .returning(Payment.id)
    )
    if inserted_id:
        require_issued_invoice(invoice)
        await add_paid_cents(session, invoice, request.amount_cents)
        return
    payment = await get_payment(session, invoice, request.id)
    if (payment.date, payment.amount_cents) != (request.date, request.amount_cents):
        message = (
            f"id {request.id} is already recorded with date {payment.date} "
            f"and amountCents {payment.amount_cents}"
        )
        raise RuleViolationError("payment_already_recorded", message)


async def void_payment(
    session: AsyncSession, case: AuthorizedCase, invoice_id: UUID, payment_id: UUID
) -> None:
    invoice = await lock_invoice(session, case, invoice_id)
    payment = await get_payment(session, invoice, payment_id)
    if payment.voided_at is None:
        payment.voided_at = get_current_instant()
        await add_paid_cents(session, invoice, -payment.amount_cents)


async def get_payment(session: AsyncSession, invoice: Invoice, payment_id: UUID) -> Payment:
    payment = await session.get(Payment, payment_id)
    if payment is None or payment.invoice_id != invoice.id:
        raise NoAccessError(f"no access to paymentId {payment_id}")
    return payment


async def add_paid_cents(session: AsyncSession, invoice: Invoice, amount_cents: int) -> None:
    invoice.paid_cents += amount_cents
    invoice.status = derive_payment_status(invoice.amount_cents, invoice.paid_cents)
    await publish_change(session, invoice.org_id, "billing")


async def cancel_invoice(
    session: AsyncSession,
    case: AuthorizedCase,
    invoice_id: UUID,
    reason: str,
    media_directory: Path,
) -> None:
    await lock_billing(session, case.caller.org_id)
    invoice = await lock_invoice(session, case, invoice_id)
    if invoice.status == "cancelled" and invoice.cancels_invoice_id is None:
        return
    require_issued_invoice(invoice)
    if invoice.paid_cents:
        message = f"paidCents of invoiceId {invoice_id} must be 0, got {invoice.paid_cents}"
        raise RuleViolationError("invoice_has_payments", message)

    invoice.status = "cancelled"
    invoice.cancellation_reason = reason
    await issue_cancellation(session, invoice, case.caller.timezone, media_directory)
    # Signing a service record locks entries in the same order, which prevents a deadlock.
    await session.execute(
        select(Entry.id)
        .filter_by(invoice_id=invoice_id)
        .order_by(Entry.id)
        .with_for_update(key_share=True)
    )
    await session.execute(update(Entry).filter_by(invoice_id=invoice_id).values(invoice_id=None))
    await session.execute(delete(InvoiceEmail).filter_by(invoice_id=invoice_id, status="queued"))
    await reset_review(session, case.id, invoice.month)
    await publish_change(session, invoice.org_id, "billing")


async def issue_cancellation(
    session: AsyncSession, original: Invoice, timezone: str, media_directory: Path
) -> None:
    issue_date = get_current_date(timezone)
    (number,) = await allocate_numbers(session, original.org_id, issue_date.year, 1)
    cancellation = Invoice(
        **{column: getattr(original, column) for column in get_annotations(InvoiceSnapshotColumns)},
        id=uuid4(),
        org_id=original.org_id,
        case_id=original.case_id,
        month=original.month,
        amount_cents=-original.amount_cents,
        status="cancelled",
        created_at=get_current_instant(),
        number=number,
        issue_date=issue_date,
        cancels_invoice_id=original.id,
        cancellation_reason=original.cancellation_reason,
    )
    positions_by_invoice = await load_positions(session, [original.id])
    positions = [negate_position(position) for position in positions_by_invoice[original.id]]
    pdf = await run_in_threadpool(render_cancellation, cancellation, positions, original)
    cancellation.pdf_file_key = await run_in_threadpool(store_file, media_directory, pdf)
    session.add(cancellation)
    await session.flush()
    session.add_all(
        InvoicePosition(**position.model_dump(), invoice_id=cancellation.id)
        for position in positions
    )


def negate_position(position: PositionResponse) -> PositionResponse:
    return position.model_copy(
        update={"minutes": -position.minutes, "amount_cents": -position.amount_cents}
    )
