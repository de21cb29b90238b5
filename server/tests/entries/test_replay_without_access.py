from uuid import uuid4

import pytest
from sqlalchemy import delete, select

from fallnah.models.access_log import AccessLog
from fallnah.models.cases import CaseAssignment
from tests.entries.requests import put_entry
from tests.factories import create_case, fetch_all, session_factory, update_row


@pytest.fixture
async def saved_entry(worker_client, case):
    return (await put_entry(worker_client, uuid4(), case)).json()


async def test_replay_on_an_archived_case_is_acknowledged(worker_client, case, saved_entry):
    await update_row(case, status="archived")

    response = await put_entry(worker_client, saved_entry["id"], case)

    assert (response.status_code, response.json()) == (200, saved_entry)


async def test_managers_replayed_edit_on_an_archived_case_is_acknowledged(
    manager_client, case, entry
):
    edited_entry = (await put_entry(manager_client, entry.id, case, version=1)).json()
    await update_row(case, status="archived")

    response = await put_entry(manager_client, entry.id, case, version=1)

    assert (response.status_code, response.json()) == (200, edited_entry)


async def test_replay_after_unassignment_is_acknowledged(worker_client, case, saved_entry):
    async with session_factory.begin() as session:
        await session.execute(delete(CaseAssignment).filter_by(case_id=case.id))

    assert (await put_entry(worker_client, saved_entry["id"], case)).json() == saved_entry


async def test_acknowledgement_omits_a_later_edit(worker_client, manager_client, case, saved_entry):
    await put_entry(manager_client, saved_entry["id"], case, text="Corrected", version=1)
    await update_row(case, status="archived")

    assert (await put_entry(worker_client, saved_entry["id"], case)).json() == saved_entry


async def test_acknowledgement_omits_a_move_to_an_inaccessible_case(
    worker_client, manager_client, manager, case, saved_entry
):
    await put_entry(manager_client, saved_entry["id"], await create_case(manager), version=1)

    assert (await put_entry(worker_client, saved_entry["id"], case)).json() == saved_entry


async def test_acknowledgement_logs_no_edit(manager_client, case):
    entry_id = uuid4()
    await put_entry(manager_client, entry_id, case)
    await update_row(case, status="archived")

    await put_entry(manager_client, entry_id, case)

    assert await fetch_all(select(AccessLog.action).filter_by(case_id=case.id)) == ["edit"]


@pytest.mark.parametrize("fields", [{"text": "Changed"}, {"version": 1}])
async def test_different_request_is_refused(worker_client, case, saved_entry, fields):
    await update_row(case, status="archived")

    response = await put_entry(worker_client, saved_entry["id"], case, **fields)

    assert response.status_code == 403


async def test_same_request_from_another_user_is_refused(other_worker_client, case, saved_entry):
    await update_row(case, status="archived")

    assert (await put_entry(other_worker_client, saved_entry["id"], case)).status_code == 403
