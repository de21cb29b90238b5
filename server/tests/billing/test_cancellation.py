import pytest

from tests.billing.helpers import (
    create_cancellation,
    get_invoice,
    get_lines,
    get_refusal,
    list_invoices,
    post_cancellation,
    post_payment,
)
from tests.factories import update_row


@pytest.fixture
async def cancellation(manager_client, invoice):
    return await create_cancellation(manager_client, invoice)


async def test_cancellation_has_its_own_number_and_names_the_original(invoice, cancellation):
    assert cancellation["kind"] == "cancellation"
    assert cancellation["number"] > invoice["number"]
    assert cancellation["relatedInvoice"] == {"id": invoice["id"], "number": invoice["number"]}


async def test_cancellation_negates_the_original_amounts(manager_client, period, invoice):
    await update_row(period, rate_cents=9900)

    cancellation = await create_cancellation(manager_client, invoice)

    assert [position["amountCents"] for position in cancellation["positions"]] == [-45313, -39000]
    assert cancellation["amountCents"] == -84313


async def test_neither_document_counts_as_open(manager_client, cancellation):
    page = await list_invoices(manager_client)

    assert [item["status"] for item in page["items"]] == ["cancelled", "cancelled"]
    assert (page["openCents"], page["openCount"]) == (0, 0)


async def test_neither_document_takes_payments(manager_client, invoice, cancellation):
    for document in (invoice, cancellation):
        response = await post_payment(manager_client, document, 100)

        assert get_refusal(response) == (422, "invoice_cancelled")
        assert (await get_invoice(manager_client, document))["payments"] == []


async def test_repeated_request_issues_one_cancellation(manager_client, invoice, cancellation):
    assert await create_cancellation(manager_client, invoice) == cancellation


async def test_cancellation_cannot_be_cancelled(manager_client, cancellation):
    response = await post_cancellation(manager_client, cancellation)

    assert get_refusal(response) == (422, "invoice_cancelled")


async def test_blank_reason_is_refused(manager_client, invoice):
    response = await post_cancellation(manager_client, invoice, reason="  ")

    assert get_refusal(response) == (422, "invalid_input")


async def test_hours_return_as_an_unreviewed_line(manager_client, cancellation):
    (line,) = await get_lines(manager_client)

    assert (line["minutes"], line["reviewed"]) == (795, False)
