from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query
from fastapi.concurrency import run_in_threadpool
from fastapi.responses import FileResponse

from fallnah.access.authorization import authorize_case
from fallnah.attachments import queries, service
from fallnah.attachments.downloads import authorize_download
from fallnah.attachments.schemas import AttachmentPage, AttachmentRequest, AttachmentResponse
from fallnah.auth.dependencies import CurrentCaller
from fallnah.config import CurrentSettings
from fallnah.database import DatabaseSession
from fallnah.media import get_file_path

router = APIRouter(tags=["attachments"])


class LargeChunkFileResponse(FileResponse):
    # Each chunk is a call to the thread pool, and the default splits a photo into 16.
    chunk_size = 512 * 1024


@router.post("/attachments")
async def create_attachment(
    body: Annotated[AttachmentRequest, File()],
    session: DatabaseSession,
    caller: CurrentCaller,
    settings: CurrentSettings,
) -> AttachmentResponse:
    case = await authorize_case(session, caller, body.case_id, "edit")
    return await service.create_attachment(session, case, body, settings.media_directory)


@router.delete("/attachments/{attachment_id}", status_code=204)
async def delete_attachment(
    attachment_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> None:
    await service.delete_attachment(session, caller, attachment_id)


@router.get("/cases/{case_id}/attachments")
async def list_attachments(
    case_id: UUID,
    session: DatabaseSession,
    caller: CurrentCaller,
    cursor: str | None = None,
    entry_id: Annotated[UUID | None, Query(alias="entryId")] = None,
) -> AttachmentPage:
    case = await authorize_case(session, caller, case_id, "view")
    return await queries.list_attachments(session, case, cursor, entry_id)


@router.get("/files/{key}", response_class=FileResponse, responses={200: {"content": {"*/*": {}}}})
async def download_file(
    key: UUID, session: DatabaseSession, caller: CurrentCaller, settings: CurrentSettings
) -> FileResponse:
    """An attachment, a thumbnail, a service record or, for managers, an invoice."""
    download = await authorize_download(session, caller, key)
    path = get_file_path(settings.media_directory, key)
    return LargeChunkFileResponse(
        path,
        media_type=download.content_type,
        filename=download.file_name,
        # Reading the status here turns a missing file into a 503 before the response starts.
        stat_result=await run_in_threadpool(path.stat),
        headers={"X-Content-Type-Options": "nosniff"},
    )
