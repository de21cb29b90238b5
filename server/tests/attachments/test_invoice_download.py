import pytest

from tests.billing.helpers import (
    create_billable_case,
    create_cancellation,
    review_and_create_invoice,
)
from tests.factories import create_organisation, create_user


@pytest.fixture
async def invoice(manager_client, case_lead):
    await create_billable_case(case_lead)
    return await review_and_create_invoice(manager_client)


async def test_manager_downloads_the_invoice(manager_client, invoice):
    response = await manager_client.get(f"/files/{invoice['pdfFileKey']}")

    assert response.content.startswith(b"%PDF-")


async def test_file_name_identifies_a_cancellation(manager_client, invoice):
    cancellation = await create_cancellation(manager_client, invoice)

    response = await manager_client.get(f"/files/{cancellation['pdfFileKey']}")

    assert f"Stornorechnung-{cancellation['number']}.pdf" in response.headers["Content-Disposition"]


async def test_invoice_is_refused_to_the_case_lead(case_lead_client, invoice):
    assert (await case_lead_client.get(f"/files/{invoice['pdfFileKey']}")).status_code == 403


async def test_invoice_is_refused_to_another_organisation(client_factory, invoice):
    client = await client_factory(await create_user(await create_organisation(), role="admin"))

    assert (await client.get(f"/files/{invoice['pdfFileKey']}")).status_code == 403
