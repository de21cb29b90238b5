import pytest

from tests.billing.helpers import (
    MONTH,
    add_minutes,
    get_lines,
    post_cancellation,
    request_json,
    review_and_create_invoice,
)
from tests.service_records.signing import sign_entries


@pytest.fixture(autouse=True)
async def signed_and_late_entry(worker_client, case, worker, period):
    signed_entry = await add_minutes(case, worker, 60)
    (await sign_entries(worker_client, case, [signed_entry])).raise_for_status()
    await add_minutes(case, worker, 45, day=6)


async def test_line_shows_unsigned_hours(manager_client):
    (line,) = await get_lines(manager_client)

    assert (line["minutes"], line["unsignedMinutes"]) == (105, 45)


async def test_cancellation_unlocks_only_unsigned_entries(manager_client, case):
    await post_cancellation(manager_client, await review_and_create_invoice(manager_client))

    body = await request_json(manager_client, "GET", f"/billing/{MONTH}/cases/{case.id}/entries")

    assert [entry["lockReason"] for entry in body["items"]] == ["signed", None]
