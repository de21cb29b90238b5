from tests.entries.requests import (
    delete_entry,
    list_revision_texts,
    put_entry,
)
from tests.factories import (
    update_row,
)


async def test_history_lists_superseded_versions_newest_first(worker_client, entry, case):
    await put_entry(worker_client, entry.id, case, version=1, text="Second")
    await put_entry(worker_client, entry.id, case, version=2, text="Third")

    assert await list_revision_texts(worker_client, entry.id) == ["Second", "Original"]


async def test_confidential_entry_hides_its_earlier_revisions(
    worker_client, other_worker_client, entry, case
):
    await put_entry(worker_client, entry.id, case, version=1, confidential=True)

    assert (await other_worker_client.get(f"/entries/{entry.id}/history")).status_code == 403


async def test_confidential_revision_stays_hidden_from_other_workers(
    worker_client, other_worker_client, entry, case
):
    await update_row(entry, confidential=True)

    await put_entry(worker_client, entry.id, case, version=1, confidential=False)

    assert await list_revision_texts(other_worker_client, entry.id) == []


async def test_confidential_revision_is_visible_to_author_case_lead_and_manager(
    worker_client, case_lead_client, manager_client, entry, case
):
    await update_row(entry, confidential=True)

    await put_entry(worker_client, entry.id, case, version=1, confidential=False)

    for client in (worker_client, case_lead_client, manager_client):
        assert await list_revision_texts(client, entry.id) == ["Original"]


async def test_deleted_entry_has_no_readable_history(worker_client, other_worker_client, entry):
    await delete_entry(worker_client, entry.id, version=1)

    assert (await other_worker_client.get(f"/entries/{entry.id}/history")).status_code == 403
