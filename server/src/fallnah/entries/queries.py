"""Reads entries under the visibility policy."""

from typing import Any
from uuid import UUID

import sqlalchemy
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Label,
    Select,
    Text,
    Time,
    Uuid,
    and_,
    cast,
    func,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.log import log_access
from fallnah.access.policy import build_case_filter, build_entry_filter, build_revision_filter
from fallnah.dates import get_month_bounds
from fallnah.entries.schemas import (
    EntryHistoryResponse,
    EntryResponse,
    EntryRevisionResponse,
)
from fallnah.errors import NoAccessError
from fallnah.models.cases import Case
from fallnah.models.entries import Entry, EntryRevision
from fallnah.rows import validate_rows

LOCK_REASON = sqlalchemy.case(
    (Entry.service_record_id.is_not(None), "signed"),
    (Entry.invoice_id.is_not(None), "invoiced"),
).label("lock_reason")
STORED_COLUMNS = [
    column for column in Entry.__table__.columns if column.key in EntryResponse.model_fields
]
ENTRY_RESPONSE_COLUMNS: list[ColumnElement[Any]] = [*STORED_COLUMNS, LOCK_REASON]


def build_json_column(column: ColumnElement[Any]) -> Label[Any]:
    """Select column with the name and the format that it has in the JSON of EntryResponse."""
    alias = EntryResponse.model_fields[column.name].alias
    if isinstance(column.type, Uuid):
        return cast(column, Text).label(alias)
    if isinstance(column.type, Time):
        return func.to_char(column, "HH24:MI").label(alias)
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS"Z"').label(alias)
    return column.label(alias)


# Long lists are encoded from these columns, because a model per entry is much slower.
ENTRY_JSON_COLUMNS = [build_json_column(column) for column in ENTRY_RESPONSE_COLUMNS]


def build_month_filter(month: str) -> ColumnElement[bool]:
    return and_(Entry.date.between(*get_month_bounds(month)), ~Entry.deleted)


def build_entries_query(caller: Caller | CallerPlaceholder) -> Select[*tuple[Any, ...]]:
    return (
        select(*ENTRY_RESPONSE_COLUMNS)
        .join_from(Entry, Case)
        .where(build_entry_filter(caller))
        .order_by(Entry.date.desc(), Entry.start_time.desc(), Entry.id.desc())
    )


async def load_entries(
    session: AsyncSession, caller: Caller, *conditions: ColumnElement[bool]
) -> list[EntryResponse]:
    """Return readable entries, newest first. conditions must restrict them to authorised cases."""
    result = await session.execute(build_entries_query(caller).where(*conditions))
    return validate_rows(EntryResponse, result)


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
    rows = await session.scalars(
        select(EntryRevision)
        .join(Entry, Entry.id == EntryRevision.entry_id)
        .join(Case, Case.id == Entry.case_id)
        .where(Entry.id == entry_id, build_revision_filter(case.caller))
        .order_by(EntryRevision.version.desc())
    )
    revisions = [EntryRevisionResponse.model_validate(row) for row in rows]
    if former_case_ids := {revision.case_id for revision in revisions} - {case.id}:
        await log_access(session, case.caller, former_case_ids, "view")
    return EntryHistoryResponse(current=entries[0], revisions=revisions)
