from uuid import uuid4

from tests.authorization.table import MANAGERS, allow_callers
from tests.billing.helpers import (
    MONTH,
    create_billable_case,
    post_payment,
    review_and_create_invoice,
)

# Operations without an id act on the caller's own organisation.
MANAGERS_OF_ANY_ORGANISATION = MANAGERS | {"foreign_admin"}


async def issue_invoice(scenario):
    await create_billable_case(scenario.worker)
    return await review_and_create_invoice(scenario.manager_client)


@allow_callers("GET /billing/{month}", MANAGERS_OF_ANY_ORGANISATION)
async def get_billing_month(scenario):
    return {"url": f"/billing/{MONTH}"}


@allow_callers("GET /billing/{month}/cases/{case_id}/entries", MANAGERS)
async def list_billing_entries(scenario):
    return {"url": f"/billing/{MONTH}/cases/{scenario.case.id}/entries"}


@allow_callers("PUT /billing/{month}/cases/{case_id}/review", MANAGERS)
async def review_billing_line(scenario):
    case = await create_billable_case(scenario.worker)
    body = {"reviewed": True, "amountCents": 6250}
    return {"url": f"/billing/{MONTH}/cases/{case.id}/review", "json": body}


@allow_callers("POST /billing/{month}/invoices", MANAGERS_OF_ANY_ORGANISATION)
async def create_month_invoices(scenario):
    return {"url": f"/billing/{MONTH}/invoices"}


@allow_callers("GET /billing/{month}/export", MANAGERS_OF_ANY_ORGANISATION)
async def export_billing_month(scenario):
    return {"url": f"/billing/{MONTH}/export"}


@allow_callers("GET /invoices", MANAGERS_OF_ANY_ORGANISATION)
async def list_all_invoices(scenario):
    return {"url": "/invoices"}


@allow_callers("GET /invoices/{invoice_id}", MANAGERS)
async def get_invoice_detail(scenario):
    invoice = await issue_invoice(scenario)
    return {"url": f"/invoices/{invoice['id']}"}


@allow_callers("POST /invoices/{invoice_id}/payments", MANAGERS)
async def record_payment(scenario):
    invoice = await issue_invoice(scenario)
    body = {"id": str(uuid4()), "date": "2026-11-20", "amountCents": 100}
    return {"url": f"/invoices/{invoice['id']}/payments", "json": body}


@allow_callers("POST /invoices/{invoice_id}/payments/{payment_id}/void", MANAGERS)
async def void_payment(scenario):
    invoice, payment_id = await issue_invoice(scenario), uuid4()
    await post_payment(scenario.manager_client, invoice, 100, payment_id)
    return {"url": f"/invoices/{invoice['id']}/payments/{payment_id}/void"}


@allow_callers("POST /invoices/{invoice_id}/cancel", MANAGERS)
async def cancel_invoice(scenario):
    invoice = await issue_invoice(scenario)
    return {"url": f"/invoices/{invoice['id']}/cancel", "json": {"reason": "Wrong rate"}}


@allow_callers("POST /invoices/{invoice_id}/email", MANAGERS)
async def send_invoice_email(scenario):
    invoice = await issue_invoice(scenario)
    return {"url": f"/invoices/{invoice['id']}/email"}
