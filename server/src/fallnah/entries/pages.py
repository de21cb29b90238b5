"""A case's entry list. It is encoded from the rows, because a model per entry is much slower."""

from functools import cache
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Label, Select, Text, Time, Uuid, bindparam, cast, func, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.access.caller import CallerPlaceholder
from fallnah.database import execute_core
from fallnah.entries.queries import ENTRY_RESPONSE_COLUMNS, build_entries_query
from fallnah.entries.schemas import EntryResponse
from fallnah.models.entries import Entry
from fallnah.pagination import PAGE_SIZE, decode_cursor, split_page
from fallnah.rows import convert_to_dicts
from fallnah.schemas import LocalDate, LocalTime

ENTRY_SORT_KEY = TypeAdapter(tuple[LocalDate, LocalTime, UUID])


def build_json_column(column: ColumnElement[Any]) -> Label[Any]:
    """Select column with the name and the format that it has in the JSON of EntryResponse."""
    alias = EntryResponse.model_fields[column.name].alias
    if isinstance(column.type, Uuid):
        return cast(column, Text).label(alias)
    if isinstance(column.type, Time):
        return func.to_char(column, "HH24:MI").label(alias)
    return column.label(alias)


@cache
def build_page_query(caller: CallerPlaceholder) -> Select[*tuple[Any, ...]]:
    return (
        build_entries_query(caller)
        .with_only_columns(*map(build_json_column, ENTRY_RESPONSE_COLUMNS))
        .where(Entry.case_id == bindparam("case_id"))
        .limit(PAGE_SIZE + 1)
    )


async def load_entry_page_json(
    session: AsyncSession, case: AuthorizedCase, cursor: str | None, goal_id: UUID | None
) -> bytes:
    """Return the JSON of an EntryPage."""
    query = build_page_query(case.caller.placeholder)
    if goal_id:
        query = query.where(Entry.goal_id == goal_id)
    if cursor:
        sort_key = decode_cursor(cursor, ENTRY_SORT_KEY)
        query = query.where(tuple_(Entry.date, Entry.start_time, Entry.id) < sort_key)
    result = await execute_core(session, query, case.caller.parameters | {"case_id": case.id})
    rows = convert_to_dicts(result)
    items, next_cursor = split_page(rows, lambda row: (row["date"], row["startTime"], row["id"]))
    return to_json({"items": items, "nextCursor": next_cursor})
