from uuid import UUID

import pytest

from fallnah.media import get_file_path
from tests.attachments.uploads import create_attachment, list_attachments
from tests.factories import create_entry


async def test_list_is_filtered_by_entry(worker_client, other_worker_client, case, worker):
    entry = await create_entry(case, worker)
    await create_attachment(worker_client, case)
    attachment = await create_attachment(worker_client, case, entryId=entry.id)

    assert await list_attachments(other_worker_client, case, entryId=str(entry.id)) == [attachment]


async def test_pages_are_newest_first(worker_client, case):
    attachments = [await create_attachment(worker_client, case) for _ in range(51)]

    first_page = (await worker_client.get(f"/cases/{case.id}/attachments")).json()
    last_items = await list_attachments(worker_client, case, cursor=first_page["nextCursor"])

    assert first_page["items"] + last_items == attachments[::-1]


async def test_attachment_of_a_deleted_entry_is_not_listed(worker_client, case, worker):
    entry = await create_entry(case, worker)
    await create_attachment(worker_client, case, entryId=entry.id)

    await worker_client.delete(f"/entries/{entry.id}?version=1")

    assert await list_attachments(worker_client, case) == []


@pytest.mark.parametrize("caller_name", ["uploader", "manager"])
async def test_removed_attachment_is_hidden(worker_client, manager_client, case, caller_name):
    client = {"uploader": worker_client, "manager": manager_client}[caller_name]
    attachment = await create_attachment(worker_client, case)

    await client.delete(f"/attachments/{attachment['id']}")

    assert await list_attachments(client, case) == []
    assert (await client.get(f"/files/{attachment['fileKey']}")).status_code == 403


async def test_removal_keeps_the_file(worker_client, case, settings):
    attachment = await create_attachment(worker_client, case)

    (await worker_client.delete(f"/attachments/{attachment['id']}")).raise_for_status()

    assert get_file_path(settings.media_directory, UUID(attachment["fileKey"])).exists()


async def test_retried_upload_does_not_restore_a_removed_attachment(worker_client, case):
    attachment = await create_attachment(worker_client, case)
    await worker_client.delete(f"/attachments/{attachment['id']}")

    await create_attachment(worker_client, case, id=attachment["id"])

    assert await list_attachments(worker_client, case) == []


async def test_missing_file_is_a_storage_fault(worker_client, case, settings):
    attachment = await create_attachment(worker_client, case)
    get_file_path(settings.media_directory, UUID(attachment["fileKey"])).unlink()

    assert (await worker_client.get(f"/files/{attachment['fileKey']}")).status_code == 503
