import asyncio
import datetime as dt
import itertools
from uuid import uuid4

import pytest
import time_machine

from fallnah.billing import issuing
from fallnah.media import store_file
from tests.billing.helpers import (
    MONTH,
    add_minutes,
    create_billable_case,
    create_invoices,
    get_invoice,
    get_lines,
    list_invoices,
    post_cancellation,
    post_payment,
    review_all_lines,
    review_and_create_invoice,
)
from tests.factories import build_entry_body, create_entry

# Midnight in Europe/Berlin is 23:00 UTC.
BEFORE_NEW_YEAR = "2026-12-31T22:30Z"
AFTER_NEW_YEAR = "2026-12-31T23:00:01Z"


async def list_numbers(client):
    return sorted(invoice["number"] for invoice in (await list_invoices(client))["items"])


@pytest.fixture
async def reviewed_months(manager_client, worker):
    """Three months with two reviewed lines each."""
    months = ["2026-08", "2026-09", "2026-10"]
    for _ in range(2):
        case = await create_billable_case(worker)
        await create_entry(case, worker, date=dt.date(2026, 8, 5))
        await create_entry(case, worker, date=dt.date(2026, 9, 5))
    for month in months:
        await review_all_lines(manager_client, month)
    return months


def fail_second_file_write(monkeypatch):
    write_numbers = itertools.count(1)

    def store_file_or_fail(media_directory, content):
        if next(write_numbers) == 2:
            raise OSError("No space left on device")
        return store_file(media_directory, content)

    monkeypatch.setattr(issuing, "store_file", store_file_or_fail)


async def test_simultaneous_calls_issue_each_line_once(manager_client, reviewed_months):
    with time_machine.travel(BEFORE_NEW_YEAR):
        await asyncio.gather(
            *(create_invoices(manager_client, month) for month in reviewed_months * 3)
        )

    assert await list_numbers(manager_client) == [f"2026-000{serial}" for serial in range(1, 7)]


async def test_failed_call_changes_nothing(manager_client, reviewed_months, monkeypatch):
    expected_lines = await get_lines(manager_client)
    fail_second_file_write(monkeypatch)

    response = await manager_client.post(f"/billing/{MONTH}/invoices")

    assert response.status_code == 503
    assert await list_numbers(manager_client) == []
    assert await get_lines(manager_client) == expected_lines


async def test_simultaneous_and_failing_calls_leave_no_gap_across_new_year(
    manager_client, reviewed_months, monkeypatch
):
    schedule = {BEFORE_NEW_YEAR: reviewed_months[:1], AFTER_NEW_YEAR: reviewed_months}
    for instant, months in schedule.items():
        fail_second_file_write(monkeypatch)
        with time_machine.travel(instant):
            responses = await asyncio.gather(
                *(manager_client.post(f"/billing/{month}/invoices") for month in months * 3)
            )
        assert [response.status_code for response in responses if response.is_error] == [503]

    assert await list_numbers(manager_client) == [
        *("2026-0001", "2026-0002"),
        *("2027-0001", "2027-0002", "2027-0003", "2027-0004"),
    ]


async def test_cancellations_and_invoices_share_one_series(manager_client, reviewed_months):
    with time_machine.travel(BEFORE_NEW_YEAR):
        invoices = await create_invoices(manager_client)
        await asyncio.gather(
            *(post_cancellation(manager_client, invoice) for invoice in invoices * 2),
            *(create_invoices(manager_client, month) for month in reviewed_months),
        )

    assert await list_numbers(manager_client) == [f"2026-000{serial}" for serial in range(1, 9)]


async def test_entry_saved_during_the_call_stays_unbilled(
    manager_client, case, worker, entries, monkeypatch
):
    lock_reviewed_entries = issuing.lock_reviewed_entries

    async def lock_entries_then_add_one(*arguments):
        locked_entries = await lock_reviewed_entries(*arguments)
        await add_minutes(case, worker, 30)
        return locked_entries

    monkeypatch.setattr(issuing, "lock_reviewed_entries", lock_entries_then_add_one)

    invoice = await review_and_create_invoice(manager_client)

    assert invoice["amountCents"] == 84313
    assert [line["minutes"] for line in await get_lines(manager_client)] == [30]


async def test_either_a_simultaneous_edit_or_the_invoice_succeeds(
    manager_client, worker_client, case, entries
):
    await review_all_lines(manager_client)

    invoices, edit_response = await asyncio.gather(
        create_invoices(manager_client),
        worker_client.put(f"/entries/{entries[0].id}", json=build_entry_body(case, version=1)),
    )

    assert (len(invoices), edit_response.status_code) in [(1, 422), (0, 200)]


async def test_simultaneous_payments_each_count_once(manager_client, invoice):
    payment_ids = [uuid4(), uuid4(), uuid4()] * 2

    await asyncio.gather(
        *(post_payment(manager_client, invoice, 1000, payment_id) for payment_id in payment_ids)
    )

    assert (await get_invoice(manager_client, invoice))["paidCents"] == 3000


async def test_either_a_simultaneous_payment_or_the_cancellation_succeeds(manager_client, invoice):
    await asyncio.gather(
        post_payment(manager_client, invoice, 1000), post_cancellation(manager_client, invoice)
    )

    detail = await get_invoice(manager_client, invoice)
    assert (detail["status"], len(detail["payments"])) in [("partPaid", 1), ("cancelled", 0)]
