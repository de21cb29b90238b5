import datetime as dt
from io import BytesIO
from uuid import UUID, uuid4

from pypdf import PdfReader
from sqlalchemy import update

from fallnah.media import get_file_path
from fallnah.models.organisations import Organisation, WelfareOffice
from tests.factories import create_approval_period, create_case, create_entry, session_factory

MONTH = "2026-10"
PROVIDER_DETAILS = {
    "address": "Lindenstraße 12\n44137 Dortmund",
    "tax_number": "314/5700/1234",
    "iban": "DE89370400440532013000",
}


async def update_by_id(model, row_id, **values):
    async with session_factory.begin() as session:
        await session.execute(update(model).where(model.id == row_id).values(**values))


async def complete_billing_details(case):
    await update_by_id(Organisation, case.org_id, **PROVIDER_DETAILS)
    await update_by_id(
        WelfareOffice,
        case.welfare_office_id,
        address="Ostwall 64\n44135 Dortmund",
        email="jugendamt@example.org",
    )


async def add_minutes(case, worker, minutes, day=5, **values):
    date = dt.date(2026, 10, day)
    return await create_entry(case, worker, date=date, duration_minutes=minutes, **values)


async def create_billable_case(worker, **values):
    """Create a case whose line has 60 minutes at 62.50."""
    case = await create_case(worker, **values)
    await complete_billing_details(case)
    await create_approval_period(case)
    await add_minutes(case, worker, 60)
    return case


async def request_json(client, method, url, body=None):
    response = await client.request(method, url, json=body)
    assert response.status_code == 200, response.text
    return response.json()


async def get_lines(client, month=MONTH):
    return (await request_json(client, "GET", f"/billing/{month}"))["lines"]


async def put_review(client, line, **fields):
    body = {"reviewed": True, "amountCents": line["amountCents"]} | fields
    return await client.put(f"/billing/{line['month']}/cases/{line['caseId']}/review", json=body)


async def review_all_lines(client, month=MONTH):
    for line in await get_lines(client, month):
        if line["positions"]:
            (await put_review(client, line)).raise_for_status()


async def create_invoices(client, month=MONTH):
    return (await request_json(client, "POST", f"/billing/{month}/invoices"))["items"]


async def review_and_create_invoice(client):
    await review_all_lines(client)
    (invoice,) = await create_invoices(client)
    return invoice


async def get_invoice(client, invoice):
    return await request_json(client, "GET", f"/invoices/{invoice['id']}")


async def list_invoices(client, query=""):
    return await request_json(client, "GET", f"/invoices?{query}")


async def post_payment(client, invoice, amount_cents, payment_id=None, date="2026-11-02"):
    body = {"id": str(payment_id or uuid4()), "date": date, "amountCents": amount_cents}
    return await client.post(f"/invoices/{invoice['id']}/payments", json=body)


async def post_cancellation(client, invoice, reason="Falscher Stundensatz"):
    return await client.post(f"/invoices/{invoice['id']}/cancel", json={"reason": reason})


async def create_cancellation(client, invoice):
    response = await post_cancellation(client, invoice)
    return await get_invoice(client, response.json()["relatedInvoice"])


def get_refusal(response):
    return response.status_code, response.json()["code"]


def read_pdf(settings, invoice):
    return get_file_path(settings.media_directory, UUID(invoice["pdfFileKey"])).read_bytes()


def extract_text(pdf):
    return " ".join(" ".join(page.extract_text() for page in PdfReader(BytesIO(pdf)).pages).split())
