"""A case's entry list. It is selected by the statement that authorises the case."""

import datetime as dt
from operator import itemgetter
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import (
    CTE,
    ColumnElement,
    Label,
    bindparam,
    func,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import authorize_case_and_select
from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.entries.queries import ENTRY_JSON_COLUMNS, build_entries_query
from fallnah.models.entries import Entry
from fallnah.pagination import PAGE_SIZE, decode_cursor, split_page
from fallnah.schemas import LocalDate, LocalTime

FIELD_NAMES = [column.name for column in ENTRY_JSON_COLUMNS]
SORT_COLUMNS = (Entry.date, Entry.start_time, Entry.id)
SORT_KEY = TypeAdapter(tuple[LocalDate, LocalTime, UUID])
FIRST_PAGE_SORT_KEY = (dt.date.max, dt.time.max, UUID(int=0))


def build_page_columns(
    caller: CallerPlaceholder, case: CTE, *conditions: ColumnElement[bool]
) -> list[Label[Any]]:
    """Select an array with a record per entry. ARRAY keeps the order of its subquery."""
    sort_key = tuple_(*(bindparam(column.key, type_=column.type) for column in SORT_COLUMNS))
    page = (
        build_entries_query(caller)
        .with_only_columns(func.row(*ENTRY_JSON_COLUMNS))
        .where(Entry.case_id == case.c.id, tuple_(*SORT_COLUMNS) < sort_key, *conditions)
        .limit(PAGE_SIZE + 1)
    )
    return [func.array(page.scalar_subquery()).label("entries")]


def build_goal_page_columns(caller: CallerPlaceholder, case: CTE) -> list[Label[Any]]:
    """With an optional condition in one statement, PostgreSQL would plan every execution anew."""
    return build_page_columns(caller, case, Entry.goal_id == bindparam("goal_id"))


async def load_entry_page_json(
    session: AsyncSession, caller: Caller, case_id: UUID, cursor: str | None, goal_id: UUID | None
) -> bytes:
    """Authorise the case and return the JSON of an EntryPage."""
    date, start_time, entry_id = decode_cursor(cursor, SORT_KEY) if cursor else FIRST_PAGE_SORT_KEY
    parameters = {"goal_id": goal_id, "date": date, "start_time": start_time, "id": entry_id}
    build_columns = build_goal_page_columns if goal_id else build_page_columns
    _, row = await authorize_case_and_select(
        session, caller, case_id, "view", build_columns, parameters
    )
    entries = [dict(zip(FIELD_NAMES, record, strict=True)) for record in row.entries]
    items, next_cursor = split_page(entries, itemgetter("date", "startTime", "id"))
    return to_json({"items": items, "nextCursor": next_cursor})
