import pytest

from tests.attachments.uploads import create_attachment, list_attachments
from tests.entries.requests import delete_entry, put_entry
from tests.factories import create_entry


async def save_versions(client, case, entry, confidential_flags):
    for version, confidential in enumerate(confidential_flags, start=entry.version):
        response = await put_entry(
            client, entry.id, case, version=version, confidential=confidential
        )
        response.raise_for_status()


async def get_download_status(client, attachment):
    return (await client.get(f"/files/{attachment['fileKey']}")).status_code


@pytest.mark.parametrize(
    ("flag_at_upload", "later_flags"),
    [(True, [False]), (True, [False, False]), (False, [True, False])],
)
async def test_file_stays_hidden_once_its_entry_was_confidential(
    worker_client, other_worker_client, case, worker, flag_at_upload, later_flags
):
    entry = await create_entry(case, worker, confidential=flag_at_upload)
    attachment = await create_attachment(worker_client, case, entryId=entry.id)

    await save_versions(worker_client, case, entry, later_flags)

    assert await list_attachments(other_worker_client, case) == []
    assert await get_download_status(other_worker_client, attachment) == 403


async def test_confidential_readers_still_see_the_file_as_confidential(
    worker_client, case_lead_client, manager_client, case, worker
):
    entry = await create_entry(case, worker, confidential=True)
    await create_attachment(worker_client, case, entryId=entry.id)

    await save_versions(worker_client, case, entry, [False])

    for client in (worker_client, case_lead_client, manager_client):
        assert [item["confidential"] for item in await list_attachments(client, case)] == [True]


@pytest.mark.parametrize("later_flags", [[False], [False, False]])
async def test_file_uploaded_after_the_confidential_version_is_visible(
    worker_client, other_worker_client, case, worker, later_flags
):
    entry = await create_entry(case, worker, confidential=True)
    await create_attachment(worker_client, case, entryId=entry.id)
    await save_versions(worker_client, case, entry, later_flags)

    attachment = await create_attachment(worker_client, case, entryId=entry.id)

    assert await list_attachments(other_worker_client, case) == [attachment]


@pytest.fixture
async def colleague_attachment(worker_client, other_worker_client, case, worker):
    """Another worker's file on an entry that its author deleted, along with a file of their own."""
    entry = await create_entry(case, worker)
    await create_attachment(worker_client, case, entryId=entry.id)
    attachment = await create_attachment(other_worker_client, case, entryId=entry.id)
    (await delete_entry(worker_client, entry.id, entry.version)).raise_for_status()
    return attachment


async def test_manager_reaches_other_users_files_of_a_deleted_entry(
    manager_client, case, colleague_attachment
):
    assert await list_attachments(manager_client, case) == [colleague_attachment]
    assert await get_download_status(manager_client, colleague_attachment) == 200


async def test_worker_reaches_no_file_of_a_deleted_entry(
    case_lead_client, case, colleague_attachment
):
    assert await list_attachments(case_lead_client, case) == []
    assert await get_download_status(case_lead_client, colleague_attachment) == 403
