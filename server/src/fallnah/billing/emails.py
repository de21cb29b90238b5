"""The queue of invoice emails. The API inserts rows and the worker sends those that are due.

Delivery is at least once: a worker that is killed after the SMTP server accepted a message, and
before it stored the result, sends it again with the same Message-ID.
"""

import datetime as dt
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.billing.email_message import build_message
from fallnah.billing.queries import is_sendable, lock_invoice
from fallnah.changes import publish_change
from fallnah.config import MailSettings
from fallnah.database import begin_standalone_transaction
from fallnah.dates import get_current_instant
from fallnah.errors import RuleViolationError
from fallnah.mail import SEND_TIMEOUT_SECONDS, send_message
from fallnah.models.billing import EmailFailure, Invoice, InvoiceEmail
from fallnah.models.organisations import WelfareOffice

MAX_ATTEMPT_COUNT = 6
FIRST_RETRY_DELAY = dt.timedelta(minutes=1)
LEASE_DURATION = dt.timedelta(seconds=2 * SEND_TIMEOUT_SECONDS)


async def queue_email(
    session: AsyncSession, case: AuthorizedCase, invoice_id: UUID, settings: MailSettings
) -> None:
    """Queue the invoice for its welfare office, unless it is already queued."""
    if settings.smtp_host is None:
        raise RuleViolationError("email_not_configured", "SMTP_HOST is not set")
    invoice = await lock_invoice(session, case, invoice_id)
    if not is_sendable(invoice):
        message = f"invoiceId {invoice_id} has status {invoice.status}"
        raise RuleViolationError("invoice_not_sendable", message)
    recipient = await session.scalar(
        select(WelfareOffice.email).where(WelfareOffice.id == invoice.welfare_office_id)
    )
    if not recipient:
        message = f"welfareOfficeId {invoice.welfare_office_id} has no email"
        raise RuleViolationError("welfare_office_email_missing", message)

    await session.execute(
        delete(InvoiceEmail).where(
            InvoiceEmail.invoice_id == invoice_id, InvoiceEmail.status != "queued"
        )
    )
    await session.execute(
        insert(InvoiceEmail)
        .values(
            invoice_id=invoice_id,
            recipient=recipient,
            status="queued",
            next_attempt_at=get_current_instant(),
        )
        .on_conflict_do_nothing(index_elements=[InvoiceEmail.invoice_id])
    )
    await publish_change(session, invoice.org_id, "billing")


async def send_due_emails(settings: MailSettings) -> None:
    while True:
        async with begin_standalone_transaction(settings.database_url) as session:
            email = await lease_due_email(session)
            if email is None:
                return
            invoice = await session.get_one(Invoice, email.invoice_id)
        # Attempts that ended without a result count too, so a crash cannot repeat without limit.
        failure: EmailFailure | None = "unavailable"
        if email.attempt_count <= MAX_ATTEMPT_COUNT:
            failure = await send_message(build_message(email, invoice, settings), settings)
        async with begin_standalone_transaction(settings.database_url) as session:
            await store_result(session, email, failure)
            await publish_change(session, invoice.org_id, "billing")


async def lease_due_email(session: AsyncSession) -> InvoiceEmail | None:
    """Start an attempt. Without a stored result, the email is due again after LEASE_DURATION."""
    now = get_current_instant()
    email = await session.scalar(
        select(InvoiceEmail)
        .where(InvoiceEmail.status == "queued", InvoiceEmail.next_attempt_at <= now)
        .order_by(InvoiceEmail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if email:
        email.attempt_count += 1
        email.next_attempt_at = now + LEASE_DURATION
    return email


async def store_result(
    session: AsyncSession, email: InvoiceEmail, failure: EmailFailure | None
) -> None:
    now = get_current_instant()
    statement = update(InvoiceEmail).where(InvoiceEmail.id == email.id).values(failure=failure)
    if failure is None:
        statement = statement.values(status="sent", sent_at=now)
    elif failure == "unavailable" and email.attempt_count < MAX_ATTEMPT_COUNT:
        retry_delay = FIRST_RETRY_DELAY * 2 ** (email.attempt_count - 1)
        statement = statement.values(next_attempt_at=now + retry_delay)
    else:
        statement = statement.values(status="failed")
    await session.execute(statement)
