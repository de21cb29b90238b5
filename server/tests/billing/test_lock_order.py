import datetime as dt
from uuid import uuid4

import pytest
from sqlalchemy import select

from fallnah.models.entries import Entry
from tests.billing.helpers import (
    MONTH,
    add_minutes,
    post_cancellation,
    review_all_lines,
    review_and_create_invoice,
    update_by_id,
)
from tests.concurrency import send_during_transaction
from tests.service_records.signing import sign_entries


@pytest.fixture
async def entries(case, worker, period):
    """Three entries whose order by date is the reverse of their order by id."""
    entry_ids = sorted((uuid4() for _ in range(3)), reverse=True)
    return [
        await add_minutes(case, worker, 60, day, id=entry_id)
        for day, entry_id in enumerate(entry_ids, start=1)
    ]


async def send_during_entry_lock(entry, *requests):
    lock = select(Entry.id).filter_by(id=entry.id).with_for_update()
    return [response.status_code for response in await send_during_transaction(lock, *requests)]


async def test_signing_and_issuing_do_not_deadlock(worker_client, manager_client, case, entries):
    await review_all_lines(manager_client)

    status_codes = await send_during_entry_lock(
        entries[1],
        sign_entries(worker_client, case, entries),
        manager_client.post(f"/billing/{MONTH}/invoices"),
    )

    assert status_codes == [200, 200]


async def test_signing_and_cancelling_do_not_deadlock(worker_client, manager_client, case, entries):
    invoice = await review_and_create_invoice(manager_client)
    # Rewrites the rows in date order, which an UPDATE without a prior lock would then follow.
    for entry in entries:
        await update_by_id(Entry, entry.id, start_time=dt.time(11))

    status_codes = await send_during_entry_lock(
        entries[1],
        sign_entries(worker_client, case, entries),
        post_cancellation(manager_client, invoice),
    )

    assert status_codes == [200, 200]
