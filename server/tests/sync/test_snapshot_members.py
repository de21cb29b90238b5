import datetime as dt

import pytest

from tests.attachments.uploads import create_attachment
from tests.entries.requests import put_entry
from tests.factories import create_appointment, create_case, create_entry, create_user, update_row
from tests.time_tracking.helpers import put_session

OLD_DATE = dt.date(2020, 5, 4)


@pytest.fixture
async def colleague(organisation):
    return await create_user(organisation, display_name="Jonas Weber")


async def list_member_ids(client):
    return {member["id"] for member in (await client.get("/sync/snapshot")).json()["members"]}


async def test_manager_gets_every_member(manager_client, colleague):
    assert str(colleague.id) in await list_member_ids(manager_client)


async def test_worker_without_cases_gets_themself_and_the_managers(
    worker_client, worker, manager, admin, colleague
):
    assert await list_member_ids(worker_client) == {
        str(user.id) for user in (worker, manager, admin)
    }


async def test_worker_gets_the_team_of_a_case(worker_client, case, case_lead, other_worker):
    assert await list_member_ids(worker_client) >= {str(case_lead.id), str(other_worker.id)}


async def test_worker_does_not_get_the_team_of_another_case(worker_client, case, colleague):
    await create_entry(await create_case(colleague, [colleague]), colleague)

    assert str(colleague.id) not in await list_member_ids(worker_client)


async def test_worker_gets_the_author_of_an_old_entry(worker_client, case, colleague, manager):
    await create_entry(case, colleague, date=OLD_DATE, updated_by_id=manager.id)

    assert str(colleague.id) in await list_member_ids(worker_client)


async def test_worker_gets_the_editor_of_an_old_entry(worker_client, case, worker, colleague):
    await create_entry(case, worker, date=OLD_DATE, updated_by_id=colleague.id)

    assert str(colleague.id) in await list_member_ids(worker_client)


async def test_worker_gets_the_editor_of_a_revision(worker_client, case, worker, colleague):
    entry = await create_entry(case, worker, updated_by_id=colleague.id)
    (await put_entry(worker_client, entry.id, case, version=1)).raise_for_status()

    assert str(colleague.id) in await list_member_ids(worker_client)


async def test_worker_gets_the_worker_of_an_appointment(worker_client, case, colleague):
    await create_appointment(case, colleague)

    assert str(colleague.id) in await list_member_ids(worker_client)


async def test_worker_gets_a_former_manager_who_uploaded_a_file(
    worker_client, manager_client, manager, case
):
    await create_attachment(manager_client, case)
    await update_row(manager, role="worker")

    assert str(manager.id) in await list_member_ids(worker_client)


async def test_worker_gets_a_former_manager_who_corrected_a_work_session(
    worker_client, manager_client, manager, worker
):
    await put_session(manager_client, worker, "2026-10-05 08:00", "2026-10-05 12:00")
    await update_row(manager, role="worker")

    assert str(manager.id) in await list_member_ids(worker_client)
