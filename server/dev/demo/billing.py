"""Invoices for the months before the last one, which is left to bill and partly reviewed."""

import datetime as dt

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import cases
from dev.demo.provider import ORGANISATION_ID, PETRA, TIMEZONE, get_history_start
from dev.demo.rows import build_demo_id
from fallnah.access.authorization import authorize_case
from fallnah.billing.issuing import create_invoices
from fallnah.billing.lines import BillingLine, load_lines
from fallnah.billing.queries import authorize_invoice
from fallnah.billing.schemas import (
    InvoiceResponse,
    PaymentRequest,
    ReviewRequest,
)
from fallnah.billing.service import record_payment, review_line
from fallnah.config import Settings
from fallnah.dates import format_month, get_current_date, get_previous_month_start
from fallnah.models.billing import Invoice
from fallnah.models.cases import Case

REVIEWED_CASE_IDS = [cases.KOVALENKO.id, cases.YILMAZ.id, cases.ALBRECHT.id]
# Applies to the latest invoiced month. Every other invoice is paid in full.
PAID_CENTS_BY_CASE = {cases.NOWAK.id: 40_000, cases.MUELLER.id: 0, cases.SCHROEDER.id: 0}


async def seed_billing(session: AsyncSession, settings: Settings) -> None:
    """Runs once per database, so that a restart keeps what was billed or cancelled in the app."""
    if await session.scalar(select(exists().where(Invoice.org_id == ORGANISATION_ID))):
        return
    last_month_start = get_previous_month_start(get_current_date(TIMEZONE))

    for invoice in await invoice_month(session, settings, get_history_start()):
        await pay_invoice(session, invoice, invoice.amount_cents)
    for invoice in await invoice_month(
        session, settings, get_previous_month_start(last_month_start)
    ):
        if paid_cents := PAID_CENTS_BY_CASE.get(invoice.case_id, invoice.amount_cents):
            await pay_invoice(session, invoice, paid_cents)

    lines = await load_lines(
        session, PETRA, format_month(last_month_start), Case.id.in_(REVIEWED_CASE_IDS)
    )
    await review_lines(session, lines)


async def review_lines(session: AsyncSession, lines: list[BillingLine]) -> None:
    for line in lines:
        if line.positions:
            case = await authorize_case(
                session, PETRA, line.case_id, "edit", allow_archived_edit=True
            )
            request = ReviewRequest(reviewed=True, amount_cents=line.amount_cents)
            await review_line(session, case, line.month, request)


async def invoice_month(
    session: AsyncSession, settings: Settings, month_start: dt.date
) -> list[InvoiceResponse]:
    month = format_month(month_start)
    await review_lines(session, await load_lines(session, PETRA, month))
    invoices = await create_invoices(session, PETRA, month, settings.media_directory)
    return invoices.items


async def pay_invoice(session: AsyncSession, invoice: InvoiceResponse, amount_cents: int) -> None:
    case = await authorize_invoice(session, PETRA, invoice.id, "edit")
    request = PaymentRequest(
        id=build_demo_id(invoice.id, "payment"),
        date=get_current_date(TIMEZONE),
        amount_cents=amount_cents,
    )
    await record_payment(session, case, invoice.id, request)
