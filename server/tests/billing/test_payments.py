from uuid import uuid4

import pytest
import time_machine

from tests.billing.helpers import (
    create_billable_case,
    get_invoice,
    get_refusal,
    list_invoices,
    post_cancellation,
    post_payment,
    review_and_create_invoice,
)


async def post_void(client, invoice, payment_id):
    return await client.post(f"/invoices/{invoice['id']}/payments/{payment_id}/void")


def get_balance(response):
    return response.json()["status"], response.json()["openCents"]


async def test_status_follows_the_sum_of_payments(manager_client, invoice):
    assert get_balance(await post_payment(manager_client, invoice, 40000)) == ("partPaid", 44313)
    assert get_balance(await post_payment(manager_client, invoice, 44313)) == ("paid", 0)


async def test_overpayment_sets_paid(manager_client, invoice):
    assert get_balance(await post_payment(manager_client, invoice, 90000)) == ("paid", 0)


@pytest.mark.parametrize("amount_cents", [0, -100, 12.5, 10**20])
async def test_invalid_amount_is_refused(manager_client, invoice, amount_cents):
    response = await post_payment(manager_client, invoice, amount_cents)

    assert get_refusal(response) == (422, "invalid_input")


async def test_repeated_payment_counts_once(manager_client, invoice):
    payment_id = uuid4()
    first_response = await post_payment(manager_client, invoice, 40000, payment_id)

    second_response = await post_payment(manager_client, invoice, 40000, payment_id)

    assert second_response.json() == first_response.json()
    assert second_response.json()["paidCents"] == 40000


async def test_repeated_id_with_another_amount_is_refused(manager_client, invoice):
    payment_id = uuid4()
    await post_payment(manager_client, invoice, 40000, payment_id)

    response = await post_payment(manager_client, invoice, 50000, payment_id)

    assert get_refusal(response) == (422, "payment_already_recorded")


async def test_payment_id_of_another_invoice_is_refused(manager_client, worker, invoice):
    payment_id = uuid4()
    await post_payment(manager_client, invoice, 100, payment_id)
    await create_billable_case(worker)
    other_invoice = await review_and_create_invoice(manager_client)

    assert (await post_payment(manager_client, other_invoice, 100, payment_id)).status_code == 403
    assert (await post_void(manager_client, other_invoice, payment_id)).status_code == 403


async def test_voided_payment_stays_listed_and_is_subtracted_once(manager_client, invoice):
    payment_id = uuid4()
    await post_payment(manager_client, invoice, 84313, payment_id)

    await post_void(manager_client, invoice, payment_id)
    response = await post_void(manager_client, invoice, payment_id)

    assert get_balance(response) == ("issued", 84313)
    assert response.json()["payments"][0]["voidedAt"] is not None


async def test_open_total_is_not_reduced_by_an_overpayment(manager_client, worker, invoice):
    await create_billable_case(worker)
    await post_payment(manager_client, await review_and_create_invoice(manager_client), 9000)
    await post_payment(manager_client, invoice, 40000)

    page = await list_invoices(manager_client, "openOnly=true")

    assert (page["openCents"], page["openCount"]) == (44313, 1)
    assert [item["id"] for item in page["items"]] == [invoice["id"]]


@pytest.mark.parametrize(
    ("instant", "expected"), [("2026-12-02T22:30Z", False), ("2026-12-02T23:00Z", True)]
)
async def test_invoice_is_overdue_after_its_due_date(manager_client, entries, instant, expected):
    with time_machine.travel("2026-11-02T09:00Z"):
        invoice = await review_and_create_invoice(manager_client)

    with time_machine.travel(instant):
        assert (await get_invoice(manager_client, invoice))["overdue"] is expected


async def test_cancellation_requires_voided_payments(manager_client, invoice):
    payment_id = uuid4()
    await post_payment(manager_client, invoice, 100, payment_id)

    refused_response = await post_cancellation(manager_client, invoice)
    await post_void(manager_client, invoice, payment_id)
    accepted_response = await post_cancellation(manager_client, invoice)

    assert get_refusal(refused_response) == (422, "invoice_has_payments")
    assert get_balance(accepted_response) == ("cancelled", 0)


async def test_payment_dated_after_the_organisations_today_is_refused(manager_client, invoice):
    with time_machine.travel("2026-11-02T23:30Z"):
        today_response = await post_payment(manager_client, invoice, 100, date="2026-11-03")
        tomorrow_response = await post_payment(manager_client, invoice, 100, date="2026-11-04")

    assert today_response.status_code == 200
    assert get_refusal(tomorrow_response) == (422, "payment_date_in_future")
