"""Reads one invoice with its positions, payments, email and related invoice."""

from uuid import UUID

from sqlalchemy import bindparam, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fallnah.access.authorization import AuthorizedCase
from fallnah.billing.queries import (
    HAS_REQUESTED_ID,
    INVOICES_QUERY,
    build_invoice_parameters,
    find_missing_draft_details,
    is_sendable,
    load_positions,
    lock_invoice,
)
from fallnah.billing.schemas import InvoiceDetailResponse, PaymentResponse
from fallnah.config import MailSettings
from fallnah.errors import NoAccessError
from fallnah.models.billing import Invoice, InvoiceEmail, Payment
from fallnah.models.organisations import WelfareOffice
from fallnah.rows import convert_to_dicts, validate_rows

# The name makes it a field of InvoiceDetailResponse.
RELATED_INVOICE = aliased(Invoice, name="related_invoice")
IS_RELATED = or_(
    RELATED_INVOICE.cancels_invoice_id == Invoice.id,
    RELATED_INVOICE.id == Invoice.cancels_invoice_id,
)
DETAIL_QUERY = (
    INVOICES_QUERY.add_columns(
        Invoice.cancellation_reason,
        WelfareOffice.email.label("welfare_office_email"),
        InvoiceEmail,
        RELATED_INVOICE,
    )
    .outerjoin(RELATED_INVOICE, IS_RELATED)
    .where(HAS_REQUESTED_ID)
)
PAYMENTS_QUERY = (
    select(Payment.__table__)
    .where(Payment.invoice_id == bindparam("invoice_id"))
    .order_by(Payment.date, Payment.recorded_at)
)


async def get_invoice_detail(
    session: AsyncSession, case: AuthorizedCase, invoice_id: UUID, settings: MailSettings
) -> InvoiceDetailResponse:
    # The lock keeps the status consistent with the payments across the following queries.
    invoice = await lock_invoice(session, case, invoice_id)
    parameters = build_invoice_parameters(case.caller) | {"invoice_id": invoice_id}
    rows = convert_to_dicts(await session.execute(DETAIL_QUERY, parameters))
    if not rows:
        raise NoAccessError(f"invoiceId {invoice_id} is a draft whose line has changed")
    [row] = rows
    positions_by_invoice = await load_positions(session, [invoice_id])
    payments = await session.execute(PAYMENTS_QUERY, {"invoice_id": invoice_id})
    return InvoiceDetailResponse(
        **row,
        missing_details=find_missing_draft_details(row),
        email=row[InvoiceEmail.__name__],
        positions=positions_by_invoice[invoice_id],
        payments=validate_rows(PaymentResponse, payments),
        can_send_email=settings.smtp_host is not None and is_sendable(invoice),
    )
