from sqlalchemy import select

from fallnah.models.entries import Entry
from tests.entries.requests import (
    delete_entry,
    get_used_minutes,
    list_entry_ids,
    put_entry,
)
from tests.factories import (
    create_appointment,
    fetch_all,
    update_row,
)


async def test_deleted_entry_is_not_listed(worker_client, entry, case):
    await delete_entry(worker_client, entry.id, version=1)

    assert await list_entry_ids(worker_client, case) == []


async def test_deleted_entry_counts_no_minutes(worker_client, entry, case):
    await delete_entry(worker_client, entry.id, version=1)

    assert await get_used_minutes(worker_client, case) == {}


async def test_deletion_keeps_the_row(worker_client, entry):
    await delete_entry(worker_client, entry.id, version=1)

    query = select(Entry.text).where(Entry.id == entry.id, Entry.deleted)
    assert await fetch_all(query) == ["Original"]


async def test_deletion_reopens_the_appointment(worker_client, entry, case, worker):
    await update_row(entry, appointment_id=(await create_appointment(case, worker)).id)

    await delete_entry(worker_client, entry.id, version=1)

    [appointment] = (await worker_client.get("/sync/snapshot")).json()["appointments"]
    assert appointment["documented"] is False


async def test_replayed_deletion_adds_no_version(worker_client, entry):
    await delete_entry(worker_client, entry.id, version=1)

    assert (await delete_entry(worker_client, entry.id, version=1)).json()["version"] == 2


async def test_deletion_of_an_outdated_version_conflicts(worker_client, entry):
    await update_row(entry, version=2)

    assert (await delete_entry(worker_client, entry.id, version=1)).status_code == 409


async def test_another_worker_cannot_delete_an_entry(other_worker_client, entry):
    assert (await delete_entry(other_worker_client, entry.id, version=1)).status_code == 403


async def test_queued_edit_conflicts_with_a_deletion(worker_client, manager_client, entry, case):
    await delete_entry(manager_client, entry.id, version=1)

    response = await put_entry(worker_client, entry.id, case, version=1)

    assert (response.status_code, response.json()["current"]["deleted"]) == (409, True)


async def test_edit_based_on_the_deletion_restores_the_entry(worker_client, entry, case):
    await delete_entry(worker_client, entry.id, version=1)

    await put_entry(worker_client, entry.id, case, version=2)

    assert await list_entry_ids(worker_client, case) == [str(entry.id)]
