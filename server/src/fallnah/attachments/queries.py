"""Reads attachments. One that belongs to an entry is at least as confidential as that entry."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, func, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from fallnah.access.authorization import AuthorizedCase
from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.policy import build_case_filter, build_confidential_reader_filter
from fallnah.attachments.schemas import AttachmentPage, AttachmentResponse
from fallnah.models.attachments import Attachment
from fallnah.models.cases import Case
from fallnah.models.entries import Entry, EntryRevision
from fallnah.pagination import PAGE_SIZE, decode_cursor, split_page
from fallnah.rows import validate_rows
from fallnah.schemas import Instant

ATTACHMENT_SORT_KEY = TypeAdapter(tuple[Instant, UUID])
HAS_ENTRY = exists().where(Entry.id == Attachment.entry_id)

NEXT_REVISION = aliased(EntryRevision)
REVISION_SUPERSEDED_AT = func.coalesce(
    select(NEXT_REVISION.updated_at)
    .filter_by(entry_id=EntryRevision.entry_id, version=EntryRevision.version + 1)
    .correlate(EntryRevision)
    .scalar_subquery(),
    Entry.updated_at,
)
# True if the entry has been confidential at any time since the upload.
IS_CONFIDENTIAL = or_(
    Entry.confidential,
    exists()
    .where(
        EntryRevision.entry_id == Entry.id,
        EntryRevision.confidential,
        Attachment.uploaded_at <= REVISION_SUPERSEDED_AT,
    )
    .correlate_except(EntryRevision),
)
ATTACHMENTS_QUERY = (
    select(Attachment.__table__, HAS_ENTRY.where(IS_CONFIDENTIAL).label("confidential"))
    .join_from(Attachment, Case)
    .order_by(Attachment.uploaded_at.desc(), Attachment.id.desc())
)


def build_attachment_filter(caller: Caller) -> ColumnElement[bool]:
    """Match the attachments that caller may read. Requires a join to Case."""
    if caller.is_manager:
        # Deleting an entry hides from managers only the files of the user who deleted it.
        entry_filter = or_(~Entry.deleted, Attachment.uploaded_by_id != Entry.updated_by_id)
    else:
        may_read = or_(build_confidential_reader_filter(caller), ~IS_CONFIDENTIAL)
        entry_filter = and_(~Entry.deleted, may_read)
    return and_(
        build_case_filter(caller),
        ~Attachment.deleted,
        or_(Attachment.entry_id.is_(None), HAS_ENTRY.where(entry_filter)),
    )


async def load_attachments(
    session: AsyncSession, *conditions: ColumnElement[bool], limit: int | None = None
) -> list[AttachmentResponse]:
    """Return attachments, newest first. conditions must restrict them to the caller."""
    rows = await session.execute(ATTACHMENTS_QUERY.where(*conditions).limit(limit))
    return validate_rows(AttachmentResponse, rows)


@cache
def build_upload_query(caller: CallerPlaceholder) -> Select[*tuple[Any, ...]]:
    """Select the attachment that caller uploaded with the parameters id and upload_sha256."""
    return ATTACHMENTS_QUERY.where(
        build_case_filter(caller),
        Attachment.id == bindparam("id"),
        Attachment.uploaded_by_id == caller.id,
        Attachment.upload_sha256 == bindparam("upload_sha256"),
    )


async def find_attachment(
    session: AsyncSession, caller: Caller, condition: ColumnElement[bool]
) -> AttachmentResponse | None:
    attachments = await load_attachments(session, build_attachment_filter(caller), condition)
    return attachments[0] if attachments else None


async def list_attachments(
    session: AsyncSession, case: AuthorizedCase, cursor: str | None, entry_id: UUID | None
) -> AttachmentPage:
    conditions = [build_attachment_filter(case.caller), Attachment.case_id == case.id]
    if entry_id:
        conditions.append(Attachment.entry_id == entry_id)
    if cursor:
        sort_key = decode_cursor(cursor, ATTACHMENT_SORT_KEY)
        conditions.append(tuple_(Attachment.uploaded_at, Attachment.id) < sort_key)
    attachments = await load_attachments(session, *conditions, limit=PAGE_SIZE + 1)
    items, next_cursor = split_page(
        attachments, lambda attachment: (attachment.uploaded_at, attachment.id)
    )
    return AttachmentPage(items=items, next_cursor=next_cursor)
