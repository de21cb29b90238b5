import datetime as dt
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import select, text
from sqlalchemy.exc import DBAPIError

from fallnah.access import log
from fallnah.models.access_log import AccessLog
from tests.entries.requests import (
    delete_entry,
    put_entry,
)
from tests.factories import (
    create_case,
    create_entry,
    fetch_all,
    session_factory,
    update_row,
)

NOW = dt.datetime(2027, 5, 3, 10, tzinfo=dt.UTC)
DEVICE_TIME = NOW - dt.timedelta(days=2)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


async def fetch_log_rows(case):
    return await fetch_all(select(AccessLog).where(AccessLog.case_id == case.id))


async def fetch_log_actions(case):
    return [row.action for row in await fetch_log_rows(case)]


async def post_offline_view(client, view_id, case, at=DEVICE_TIME):
    body = {"id": str(view_id), "at": at.isoformat()}
    return await client.post(f"/cases/{case.id}/views", json=body)


@pytest.mark.parametrize(
    "path",
    [
        "/cases/{case.id}",
        "/cases/{case.id}/entries",
        "/cases/{case.id}/appointments",
        "/entries/{entry.id}/history",
    ],
)
async def test_read_logs_a_view_with_user_and_time(manager_client, manager, case, worker, path):
    entry = await create_entry(case, worker)

    await manager_client.get(path.format(case=case, entry=entry))

    [row] = await fetch_log_rows(case)
    assert (row.user_id, row.action, row.at) == (manager.id, "view", NOW)


async def test_saved_entry_logs_an_edit(worker_client, case):
    await put_entry(worker_client, uuid4(), case)

    assert await fetch_log_actions(case) == ["edit"]


async def test_deleted_entry_logs_an_edit(worker_client, case, worker):
    entry = await create_entry(case, worker)

    await delete_entry(worker_client, entry.id, version=1)

    assert await fetch_log_actions(case) == ["edit"]


async def test_conflict_logs_a_view_of_the_returned_entry(manager_client, case, worker):
    entry = await create_entry(case, worker, version=2)

    await delete_entry(manager_client, entry.id, version=1)

    assert await fetch_log_actions(case) == ["view"]


async def test_conflict_is_logged_on_the_case_of_the_returned_entry(manager_client, case, worker):
    entry, target_case = await create_entry(case, worker, version=2), await create_case(worker)

    await put_entry(manager_client, entry.id, target_case, version=1)

    assert await fetch_log_actions(case) == ["view"]
    assert await fetch_log_actions(target_case) == []


async def test_refused_request_logs_nothing(worker_client, case):
    await update_row(case, status="closed")

    await put_entry(worker_client, uuid4(), case)

    assert await fetch_log_rows(case) == []


async def test_offline_view_is_logged_with_its_device_time(worker_client, case):
    await post_offline_view(worker_client, uuid4(), case)

    [row] = await fetch_log_rows(case)
    assert (row.action, row.at, row.received_at) == ("view", DEVICE_TIME, NOW)


async def test_future_device_time_is_clamped(worker_client, case):
    await post_offline_view(worker_client, uuid4(), case, at=NOW + dt.timedelta(days=1))

    assert [row.at for row in await fetch_log_rows(case)] == [NOW]


async def test_replayed_offline_view_is_logged_once(worker_client, case):
    view_id = uuid4()
    await post_offline_view(worker_client, view_id, case)

    response = await post_offline_view(worker_client, view_id, case)

    assert (response.status_code, await fetch_log_actions(case)) == (200, ["view"])


async def test_offline_view_is_logged_after_access_was_lost(worker_client, case):
    await update_row(case, status="archived")

    await post_offline_view(worker_client, uuid4(), case)

    assert await fetch_log_actions(case) == ["view"]


@pytest.mark.parametrize(
    "statement",
    ["UPDATE access_log SET action = 'sync'", "DELETE FROM access_log", "TRUNCATE access_log"],
)
async def test_trigger_rejects_changes_to_the_log(app, statement):
    async with session_factory() as session:
        with pytest.raises(DBAPIError, match="append-only"):
            await session.execute(text(statement))


async def test_history_of_a_moved_entry_logs_a_view_of_both_cases(
    manager_client, worker_client, manager, case, worker
):
    entry = await create_entry(case, worker)
    new_case = await create_case(worker)
    await put_entry(worker_client, entry.id, new_case, version=1)

    await manager_client.get(f"/entries/{entry.id}/history")

    case_ids = await fetch_all(
        select(AccessLog.case_id).filter_by(user_id=manager.id, action="view")
    )
    assert sorted(case_ids) == sorted([case.id, new_case.id])


@pytest.mark.parametrize("path", ["/sync/snapshot", "/billing/2027-04/export"])
async def test_encoded_body_is_not_sent_if_its_log_rows_fail(manager_client, path, monkeypatch):
    monkeypatch.setattr(log, "execute_core", AsyncMock(side_effect=ConnectionResetError))

    response = await manager_client.get(path, headers={"Accept-Encoding": "br"})

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")
