"""Reads entries under the visibility policy."""

from functools import cache
from typing import Any
from uuid import UUID

import sqlalchemy
from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, Select, bindparam, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.policy import build_case_filter, build_entry_filter, build_revision_filter
from fallnah.database import execute_core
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
from fallnah.rows import validate_rows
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


def build_entries_query(caller: Caller | CallerPlaceholder) -> Select[*tuple[Any, ...]]:
    return (
        select(*ENTRY_RESPONSE_COLUMNS)
        .join_from(Entry, Case)
        .where(build_entry_filter(caller))
        .order_by(Entry.date.desc(), Entry.start_time.desc(), Entry.id.desc())
    )


@cache
def build_page_query(caller: CallerPlaceholder) -> Select[*tuple[Any, ...]]:
    query = build_entries_query(caller).where(Entry.case_id == bindparam("case_id"))
    return query.limit(PAGE_SIZE + 1)


async def load_entries(
    session: AsyncSession, caller: Caller, *conditions: ColumnElement[bool]
) -> list[EntryResponse]:
    """Return readable entries, newest first. conditions must restrict them to authorised cases."""
    result = await session.execute(build_entries_query(caller).where(*conditions))
    return validate_rows(EntryResponse, result)


async def list_entries(
    session: AsyncSession, case: AuthorizedCase, cursor: str | None, goal_id: UUID | None
) -> EntryPage:
    query = build_page_query(case.caller.placeholder)
    if goal_id:
        query = query.where(Entry.goal_id == goal_id)
    if cursor:
        sort_key = decode_cursor(cursor, ENTRY_SORT_KEY)
        query = query.where(tuple_(Entry.date, Entry.start_time, Entry.id) < sort_key)
    result = await execute_core(session, query, case.caller.parameters | {"case_id": case.id})
    entries = validate_rows(EntryResponse, result)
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
