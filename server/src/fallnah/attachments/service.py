from dataclasses import asdict
from hashlib import sha256
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase, authorize_case
from fallnah.access.caller import Caller
from fallnah.access.policy import build_case_filter, build_entry_filter
from fallnah.attachments.queries import build_upload_query, load_attachments
from fallnah.attachments.schemas import AttachmentRequest, AttachmentResponse
from fallnah.attachments.uploads import store_upload
from fallnah.database import execute_core
from fallnah.dates import get_current_instant
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.models.attachments import Attachment
from fallnah.models.cases import Case
from fallnah.models.entries import Entry
from fallnah.rows import validate_rows

INSERT_ATTACHMENT = insert(Attachment).on_conflict_do_nothing(index_elements=[Attachment.id])


async def create_attachment(
    session: AsyncSession, case: AuthorizedCase, request: AttachmentRequest, media_directory: Path
) -> AttachmentResponse:
    """Store the upload. A retry with the same id and content returns the stored attachment."""
    content = await request.file.read()
    upload_sha256 = (await run_in_threadpool(sha256, content)).hexdigest()
    if await session.get(Attachment, request.id) is None:
        if request.entry_id:
            await lock_readable_entry(session, case, request.entry_id)
        upload = await run_in_threadpool(
            store_upload, media_directory, content, request.file.filename or ""
        )
        values = request.model_dump(exclude={"file"}) | asdict(upload)
        values |= {
            "upload_sha256": upload_sha256,
            "uploaded_by_id": case.caller.id,
            "uploaded_at": get_current_instant(),
        }
        await execute_core(session, INSERT_ATTACHMENT, values)
    parameters = case.caller.parameters | {"id": request.id, "upload_sha256": upload_sha256}
    result = await execute_core(session, build_upload_query(case.caller.placeholder), parameters)
    attachments = validate_rows(AttachmentResponse, result)
    if not attachments:
        raise NoAccessError(f"attachmentId {request.id} belongs to another upload")
    return attachments[0]


async def lock_readable_entry(session: AsyncSession, case: AuthorizedCase, entry_id: UUID) -> None:
    """Take a share lock, so that the entry cannot move to another case without the attachment."""
    if not await session.scalar(
        select(Entry.id)
        .join(Case)
        .where(Entry.id == entry_id, Entry.case_id == case.id, build_entry_filter(case.caller))
        .with_for_update(read=True, of=Entry)
    ):
        message = f"entryId {entry_id} does not belong to caseId {case.id}"
        raise RuleViolationError("invalid_reference", message)


async def delete_attachment(session: AsyncSession, caller: Caller, attachment_id: UUID) -> None:
    """Hide the attachment if caller uploaded it or is a manager. The row and its files stay."""
    attachments = await load_attachments(
        session, build_case_filter(caller), Attachment.id == attachment_id
    )
    if not attachments or not (caller.is_manager or attachments[0].uploaded_by_id == caller.id):
        raise NoAccessError(f"no access to attachmentId {attachment_id}")
    await authorize_case(session, caller, attachments[0].case_id, "edit")
    await session.execute(
        update(Attachment).where(Attachment.id == attachment_id).values(deleted=True)
    )
