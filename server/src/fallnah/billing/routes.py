from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from fallnah.access.authorization import authorize_case
from fallnah.auth.dependencies import CurrentManager
from fallnah.billing import csv_export, emails, issuing, lines, queries, service
from fallnah.billing.invoice_detail import get_invoice_detail
from fallnah.billing.queries import authorize_invoice
from fallnah.billing.schemas import (
    BillingEntryList,
    BillingLineResponse,
    BillingMonthResponse,
    CancellationRequest,
    InvoiceCreationRequest,
    InvoiceDetailResponse,
    InvoiceList,
    InvoicePage,
    PaymentRequest,
    ReviewRequest,
)
from fallnah.config import CurrentSettings
from fallnah.database import DatabaseSession
from fallnah.schemas import Month

router = APIRouter(tags=["billing"])


@router.get("/billing/{month}")
async def get_billing_month(
    month: Month, session: DatabaseSession, caller: CurrentManager
) -> BillingMonthResponse:
    return await lines.get_billing_month(session, caller, month)


@router.get("/billing/{month}/cases/{case_id}/entries")
async def list_billing_entries(
    month: Month, case_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> BillingEntryList:
    case = await authorize_case(session, caller, case_id, "view")
    return await lines.list_line_entries(session, case, month)


@router.put("/billing/{month}/cases/{case_id}/review")
async def review_billing_line(
    month: Month,
    case_id: UUID,
    body: ReviewRequest,
    session: DatabaseSession,
    caller: CurrentManager,
) -> BillingLineResponse:
    case = await authorize_case(session, caller, case_id, "edit", allow_archived_edit=True)
    return await service.review_line(session, case, month, body)


@router.post("/billing/{month}/invoices")
async def create_invoices(
    month: Month,
    session: DatabaseSession,
    caller: CurrentManager,
    settings: CurrentSettings,
    body: InvoiceCreationRequest | None = None,
) -> InvoiceList:
    expected_cents = body.amount_cents if body else None
    return await issuing.create_invoices(
        session, caller, month, settings.media_directory, expected_cents
    )


@router.get(
    "/billing/{month}/export",
    response_class=Response,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_billing_month(
    month: Month, session: DatabaseSession, caller: CurrentManager
) -> Response:
    content = await csv_export.export_month(session, caller, month)
    headers = {"Content-Disposition": f'attachment; filename="Abrechnung-{month}.csv"'}
    return Response(content, headers=headers, media_type="text/csv")


@router.get("/invoices")
async def list_invoices(
    session: DatabaseSession,
    caller: CurrentManager,
    month: Month | None = None,
    open_only: Annotated[bool, Query(alias="openOnly")] = False,
    cursor: str | None = None,
) -> InvoicePage:
    return await queries.list_invoices(session, caller, month, cursor, open_only=open_only)


@router.get("/invoices/{invoice_id}")
async def get_invoice(
    invoice_id: UUID, session: DatabaseSession, caller: CurrentManager, settings: CurrentSettings
) -> InvoiceDetailResponse:
    case = await authorize_invoice(session, caller, invoice_id, "view")
    return await get_invoice_detail(session, case, invoice_id, settings)


@router.post("/invoices/{invoice_id}/payments")
async def record_payment(
    invoice_id: UUID,
    body: PaymentRequest,
    session: DatabaseSession,
    caller: CurrentManager,
    settings: CurrentSettings,
) -> InvoiceDetailResponse:
    case = await authorize_invoice(session, caller, invoice_id, "edit")
    await service.record_payment(session, case, invoice_id, body)
    return await get_invoice_detail(session, case, invoice_id, settings)


@router.post("/invoices/{invoice_id}/payments/{payment_id}/void")
async def void_payment(
    invoice_id: UUID,
    payment_id: UUID,
    session: DatabaseSession,
    caller: CurrentManager,
    settings: CurrentSettings,
) -> InvoiceDetailResponse:
    case = await authorize_invoice(session, caller, invoice_id, "edit")
    await service.void_payment(session, case, invoice_id, payment_id)
    return await get_invoice_detail(session, case, invoice_id, settings)


@router.post("/invoices/{invoice_id}/cancel")
async def cancel_invoice(
    invoice_id: UUID,
    body: CancellationRequest,
    session: DatabaseSession,
    caller: CurrentManager,
    settings: CurrentSettings,
) -> InvoiceDetailResponse:
    """Return the cancelled invoice. Its `relatedInvoice` is the cancellation."""
    case = await authorize_invoice(session, caller, invoice_id, "edit")
    await service.cancel_invoice(session, case, invoice_id, body.reason, settings.media_directory)
    return await get_invoice_detail(session, case, invoice_id, settings)


@router.post("/invoices/{invoice_id}/email")
async def send_invoice_email(
    invoice_id: UUID, session: DatabaseSession, caller: CurrentManager, settings: CurrentSettings
) -> InvoiceDetailResponse:
    case = await authorize_invoice(session, caller, invoice_id, "export")
    await emails.queue_email(session, case, invoice_id, settings)
    return await get_invoice_detail(session, case, invoice_id, settings)
