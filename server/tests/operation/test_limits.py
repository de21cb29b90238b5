import asyncio
import errno
import tempfile
from unittest.mock import Mock
from uuid import uuid4

import pytest

from fallnah import media
from fallnah.attachments import service as attachment_service
from fallnah.attachments.uploads import store_upload
from fallnah.cases.schemas import MAX_GOALS
from fallnah.request_limits import MAX_BODY_BYTES_BY_PATH, MAX_CONCURRENT_UPLOADS, MAX_JSON_BYTES
from tests.attachments.uploads import PDF_CONTENT, build_photo, build_upload_request, upload_file
from tests.cases.bodies import build_case_body

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
DISK_FULL_ERROR = OSError(errno.ENOSPC, "No space left on device")


@pytest.mark.parametrize(("path", "max_byte_count"), MAX_BODY_BYTES_BY_PATH.items())
async def test_oversized_body_is_refused_with_the_limit(worker_client, path, max_byte_count):
    response = await worker_client.post(path, content=bytes(max_byte_count + 1))

    assert response.status_code == 413
    assert f"at most {max_byte_count} bytes" in response.json()["message"]


async def test_multipart_content_type_does_not_raise_the_json_limit(worker_client):
    response = await worker_client.put(f"/entries/{uuid4()}", files={"file": bytes(MAX_JSON_BYTES)})

    assert response.status_code == 413


async def test_case_with_the_longest_goals_fits_the_json_limit(manager_client, case):
    body = build_case_body(case, goals=[{"text": "🙂" * 500}] * MAX_GOALS)

    assert (await manager_client.post("/cases", json=body)).status_code == 200


@pytest.mark.parametrize("path", ["/attachments", "/service-records"])
@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_unauthenticated_upload_is_not_read(anonymous_client, path, headers):
    read_chunk = Mock(return_value=b"--boundary\r\n")

    async def generate_chunks():
        yield read_chunk()

    response = await anonymous_client.post(
        path, content=generate_chunks(), headers=MULTIPART_HEADERS | headers
    )

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")
    read_chunk.assert_not_called()


async def test_second_file_in_an_upload_is_refused(worker_client, case):
    request = build_upload_request(case) | {"files": [("file", PDF_CONTENT)] * 2}

    assert (await worker_client.post(**request)).status_code == 400


async def test_queued_uploads_leave_database_connections_free(
    app, worker_client, case, monkeypatch
):
    create_attachment = attachment_service.create_attachment
    started_uploads, resume_event = asyncio.Queue(), asyncio.Event()

    async def pause_and_create_attachment(*arguments):
        started_uploads.put_nowait(None)
        await resume_event.wait()
        return await create_attachment(*arguments)

    monkeypatch.setattr(attachment_service, "create_attachment", pause_and_create_attachment)
    uploads = asyncio.gather(*(upload_file(worker_client, case) for _ in range(20)))
    for _ in range(MAX_CONCURRENT_UPLOADS):
        await started_uploads.get()
    await worker_client.get("/health")
    connection_count = app.state.engine.pool.checkedout()
    resume_event.set()

    assert {response.status_code for response in await uploads} == {200}
    assert connection_count == MAX_CONCURRENT_UPLOADS


async def test_stalled_uploads_do_not_block_another_upload(worker_client, case):
    resume_event = asyncio.Event()

    async def send_stalled_upload():
        async def generate_chunks():
            yield b"--boundary\r\n"
            await resume_event.wait()

        await worker_client.post(
            "/attachments", content=generate_chunks(), headers=MULTIPART_HEADERS
        )

    stalled_uploads = asyncio.gather(
        *(send_stalled_upload() for _ in range(MAX_CONCURRENT_UPLOADS))
    )
    response = await asyncio.wait_for(asyncio.create_task(upload_file(worker_client, case)), 60)
    resume_event.set()
    await stalled_uploads

    assert response.status_code == 200


async def test_full_spool_directory_is_503(worker_client, case, monkeypatch):
    monkeypatch.setattr(tempfile, "TemporaryFile", Mock(side_effect=DISK_FULL_ERROR))

    response = await upload_file(worker_client, case, PDF_CONTENT.ljust(2_000_000))

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


def test_photo_is_deleted_if_its_thumbnail_cannot_be_stored(tmp_path, monkeypatch):
    photo_key = media.store_file(tmp_path, b"photo")
    monkeypatch.setattr(media, "store_file", Mock(side_effect=[photo_key, DISK_FULL_ERROR]))

    with pytest.raises(OSError, match="No space"):
        store_upload(tmp_path, build_photo(), "photo.jpg")

    assert not media.get_file_path(tmp_path, photo_key).exists()
