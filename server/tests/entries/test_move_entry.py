import pytest
from sqlalchemy import select, update

from fallnah.models.access_log import AccessLog
from fallnah.models.entries import Entry
from tests.attachments.uploads import create_attachment, list_attachments
from tests.concurrency import send_during_transaction
from tests.entries.requests import (
    delete_entry,
    list_entry_ids,
    list_revision_texts,
    put_entry,
)
from tests.factories import (
    create_case,
    create_entry,
    create_organisation,
    create_user,
    fetch_all,
    update_row,
)


@pytest.fixture
async def target_case(case_lead, worker, other_worker):
    return await create_case(case_lead, [worker, other_worker])


async def test_moved_entry_is_listed_only_in_the_target_case(
    worker_client, entry, case, target_case
):
    await put_entry(worker_client, entry.id, target_case, version=1)

    assert await list_entry_ids(worker_client, case) == []
    assert await list_entry_ids(worker_client, target_case) == [str(entry.id)]


async def test_move_logs_an_edit_of_both_cases(worker_client, worker, entry, case, target_case):
    await put_entry(worker_client, entry.id, target_case, version=1)

    query = select(AccessLog.case_id).filter_by(user_id=worker.id, action="edit")
    assert set(await fetch_all(query)) == {case.id, target_case.id}


async def test_closed_case_accepts_no_moved_entry(worker_client, entry, target_case):
    await update_row(target_case, status="closed")

    response = await put_entry(worker_client, entry.id, target_case, version=1)

    assert response.json()["code"] == "case_closed"


async def test_entry_cannot_leave_an_archived_case(manager_client, entry, case, target_case):
    await update_row(case, status="archived")

    response = await put_entry(manager_client, entry.id, target_case, version=1)

    assert response.json()["code"] == "case_archived"


async def test_move_requires_access_to_the_source_case(worker_client, worker, case_lead, case):
    entry = await create_entry(await create_case(case_lead), worker)

    assert (await put_entry(worker_client, entry.id, case, version=1)).status_code == 403


async def test_entry_cannot_move_to_another_organisation(client_factory, entry):
    foreign_admin = await create_user(await create_organisation(), role="admin")
    client, foreign_case = await client_factory(foreign_admin), await create_case(foreign_admin)

    assert (await put_entry(client, entry.id, foreign_case, version=1)).status_code == 403


async def test_revisions_of_the_source_case_are_hidden_from_other_workers(
    worker_client, other_worker_client, entry, target_case
):
    await put_entry(worker_client, entry.id, target_case, version=1)

    assert await list_revision_texts(other_worker_client, entry.id) == []
    assert await list_revision_texts(worker_client, entry.id) == ["Original"]


async def test_revisions_of_an_inaccessible_case_are_hidden_from_the_author(
    worker_client, entry, case, target_case
):
    await put_entry(worker_client, entry.id, target_case, version=1)

    await update_row(case, status="archived")

    assert await list_revision_texts(worker_client, entry.id) == []


async def test_writes_during_a_move_conflict(
    worker_client, manager_client, entry, case, target_case
):
    responses = await send_during_transaction(
        update(Entry).where(Entry.id == entry.id).values(case_id=target_case.id, version=2),
        put_entry(worker_client, entry.id, case, version=1),
        delete_entry(manager_client, entry.id, version=1),
    )

    assert [response.status_code for response in responses] == [409, 409]


async def test_attachments_move_with_their_entry(worker_client, entry, case, target_case):
    attachment = await create_attachment(worker_client, case, entryId=entry.id)

    await put_entry(worker_client, entry.id, target_case, version=1)

    [moved_attachment] = await list_attachments(worker_client, target_case)
    assert moved_attachment["id"] == attachment["id"]
