from unittest.mock import ANY
from uuid import UUID

import pytest
from sqlalchemy import delete, select

from fallnah.models.access_log import AccessLog
from fallnah.models.cases import CaseAssignment
from tests.entries.requests import delete_entry, put_entry
from tests.factories import fetch_all, session_factory, update_row


@pytest.fixture
async def deleted_entry(worker_client, entry):
    (await delete_entry(worker_client, entry.id, version=1)).raise_for_status()
    return entry


async def unassign_workers(case):
    async with session_factory.begin() as session:
        await session.execute(delete(CaseAssignment).filter_by(case_id=case.id))


async def test_replay_after_unassignment_is_acknowledged(worker_client, case, deleted_entry):
    await unassign_workers(case)

    assert (await delete_entry(worker_client, deleted_entry.id, version=1)).status_code == 200


async def test_managers_replay_on_an_archived_case_is_acknowledged(manager_client, case, entry):
    await delete_entry(manager_client, entry.id, version=1)
    await update_row(case, status="archived")

    assert (await delete_entry(manager_client, entry.id, version=1)).status_code == 200


async def test_acknowledgement_has_no_case_content(worker_client, worker, case, deleted_entry):
    await update_row(deleted_entry, place="Lindenweg 4", lat=51.5, lng=7.46, confidential=True)
    await unassign_workers(case)

    response = await delete_entry(worker_client, deleted_entry.id, version=1)

    assert response.json() == {
        "id": str(deleted_entry.id),
        "deleted": True,
        "version": 2,
        "updatedAt": ANY,
        "updatedById": str(worker.id),
        "caseId": str(UUID(int=0)),
        "workerId": str(UUID(int=0)),
        "date": "2000-01-01",
        "startTime": "00:00",
        "durationMinutes": 0,
        "text": "",
        "confidential": False,
        **dict.fromkeys(["appointmentId", "goalId", "place", "lat", "lng", "lockReason"]),
    }


async def test_acknowledgement_omits_a_later_restoration(
    worker_client, manager_client, case, deleted_entry
):
    await unassign_workers(case)
    tombstone = (await delete_entry(worker_client, deleted_entry.id, version=1)).json()

    (await put_entry(manager_client, deleted_entry.id, case, version=2)).raise_for_status()

    assert (await delete_entry(worker_client, deleted_entry.id, version=1)).json() == tombstone


async def test_acknowledgement_logs_no_edit(manager_client, case, entry):
    await delete_entry(manager_client, entry.id, version=1)
    await update_row(case, status="archived")

    await delete_entry(manager_client, entry.id, version=1)

    assert await fetch_all(select(AccessLog.action).filter_by(case_id=case.id)) == ["edit"]


async def test_first_deletion_without_access_is_refused(worker_client, case, entry):
    await unassign_workers(case)

    assert (await delete_entry(worker_client, entry.id, version=1)).status_code == 403


@pytest.mark.parametrize("version", [0, 2])
async def test_deletion_of_another_version_is_refused(worker_client, case, deleted_entry, version):
    await unassign_workers(case)

    assert (await delete_entry(worker_client, deleted_entry.id, version=version)).status_code == 403


async def test_deletion_by_another_user_is_not_revealed(worker_client, manager_client, case, entry):
    await delete_entry(manager_client, entry.id, version=1)
    await unassign_workers(case)

    assert (await delete_entry(worker_client, entry.id, version=1)).status_code == 403
