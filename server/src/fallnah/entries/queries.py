"""Reads entries under the visibility policy."""

from typing import Any
from uuid import UUID

import sqlalchemy
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.access.caller import Caller
from fallnah.access.policy import build_case_filter, build_entry_filter, build_revision_filter
from fallnah.entries.schemas import (
    EntryHistoryResponse,
    EntryPage,
    EntryResponse,
    EntryRevisionResponse,
)
from fallnah.errors import NoAccessError
from fallnah.models.cases import Case
from fallnah.models.entries import Entry, EntryRevision
from fallnah.pagination import PAGE_SIZE, decode_cursor, encode_cursor
from fallnah.schemas import LocalDate, LocalTime

ENTRY_SORT_KEY = TypeAdapter(tuple[LocalDate, LocalTime, UUID])
LOCK_REASON = sqlalchemy.case(
    (Entry.service_record_id.is_not(None), "signed"),
    (Entry.invoice_id.is_not(None), "invoiced"),
).label("lock_reason")
ENTRY_RESPONSE_COLUMNS: list[ColumnElement[Any]] = [
    *(column for column in Entry.__table__.columns if column.key in EntryResponse.model_fields),
    LOCK_REASON,
]


async def load_entries(
    session: AsyncSession,
    caller: Caller,
    *conditions: ColumnElement[bool],
    limit: int | None = None,
) -> list[EntryResponse]:
    """Return readable entries, newest first. conditions must restrict them to authorised cases."""
    rows = await session.execute(
        select(*ENTRY_RESPONSE_COLUMNS)
        .join_from(Entry, Case)
        .where(build_entry_filter(caller), *conditions)
        .order_by(Entry.date.desc(), Entry.start_time.desc(), Entry.id.desc())
        .limit(limit)
    )
    return [EntryResponse(**row) for row in rows.mappings()]


async def list_entries(
    session: AsyncSession, case: AuthorizedCase, cursor: str | None, goal_id: UUID | None
) -> EntryPage:
    conditions = [Entry.case_id == case.id]
    if goal_id:
        conditions.append(Entry.goal_id == goal_id)
    if cursor:
        sort_key = decode_cursor(cursor, ENTRY_SORT_KEY)
        conditions.append(tuple_(Entry.date, Entry.start_time, Entry.id) < sort_key)
    entries = await load_entries(session, case.caller, *conditions, limit=PAGE_SIZE + 1)
    if len(entries) <= PAGE_SIZE:
        return EntryPage(items=entries, next_cursor=None)
    last_entry = entries[PAGE_SIZE - 1]
    next_cursor = encode_cursor(last_entry.date, last_entry.start_time, last_entry.id)
    return EntryPage(items=entries[:PAGE_SIZE], next_cursor=next_cursor)


async def get_entry_case_id(session: AsyncSession, caller: Caller, entry_id: UUID) -> UUID:
    case_id = await session.scalar(
        select(Entry.case_id).join(Case).where(Entry.id == entry_id, build_case_filter(caller))
    )
    if case_id is None:
        raise NoAccessError(f"no access to entryId {entry_id}")
    return case_id


async def get_entry_history(
    session: AsyncSession, case: AuthorizedCase, entry_id: UUID
) -> EntryHistoryResponse:
    entries = await load_entries(
        session, case.caller, Entry.case_id == case.id, Entry.id == entry_id
    )
    if not entries:
        raise NoAccessError(f"no access to entryId {entry_id}")
    revisions = await session.scalars(
        select(EntryRevision)
        .join(Entry, Entry.id == EntryRevision.entry_id)
        .join(Case, Case.id == Entry.case_id)
        .where(Entry.id == entry_id, build_revision_filter(case.caller))
        .order_by(EntryRevision.version.desc())
    )
    return EntryHistoryResponse(
        current=entries[0],
        revisions=[EntryRevisionResponse.model_validate(revision) for revision in revisions],
    )
