"""Queries and checks on work sessions that clock events and corrections share."""

import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.dates import ONE_DAY, Interval, get_current_date, get_current_instant, get_local_date
from fallnah.errors import RuleViolationError
from fallnah.models.time_tracking import Site, WorkSession
from fallnah.rows import validate_rows
from fallnah.time_tracking.rules import calculate_worked_minutes
from fallnah.time_tracking.schemas import ClockState, WorkSessionResponse

MAX_CLOCK_SKEW = dt.timedelta(minutes=5)
CHRONOLOGICAL_ORDER = (WorkSession.start, WorkSession.end, WorkSession.id)
REVERSE_ORDER = tuple(column.desc() for column in CHRONOLOGICAL_ORDER)


class SessionOverlapError(RuleViolationError):
    def __init__(self, other: WorkSession) -> None:
        message = f"the time overlaps workSessionId {other.id}, which starts at {other.start}"
        super().__init__("session_overlap", message)


def require_past_instant(parameter: str, instant: dt.datetime) -> None:
    if instant > get_current_instant() + MAX_CLOCK_SKEW:
        message = f"{parameter} must not be in the future, got {instant}"
        raise RuleViolationError("time_in_future", message)


def set_session_times(
    work_session: WorkSession, work: Interval, breaks: list[Interval], timezone: str
) -> None:
    work_session.start, work_session.end, work_session.breaks = work.start, work.end, breaks
    work_session.date = get_local_date(work.start, timezone)
    work_session.worked_minutes = calculate_worked_minutes(work, breaks)


async def find_latest_session(
    session: AsyncSession, user_id: UUID, *conditions: ColumnElement[bool]
) -> WorkSession | None:
    return await session.scalar(
        select(WorkSession)
        .where(WorkSession.user_id == user_id, ~WorkSession.removed, *conditions)
        .order_by(*REVERSE_ORDER)
        .limit(1)
    )


async def load_work_sessions(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> list[WorkSessionResponse]:
    rows = await session.execute(
        select(WorkSession.__table__, Site.name.label("site_name"))
        .outerjoin_from(WorkSession, Site)
        .where(WorkSession.user_id == user_id, ~WorkSession.removed, condition)
        .order_by(*CHRONOLOGICAL_ORDER)
    )
    return validate_rows(WorkSessionResponse, rows)


async def load_clock_state(session: AsyncSession, caller: Caller) -> ClockState:
    """Return stored values only. A running duration would change the snapshot's ETag."""
    yesterday = get_current_date(caller.timezone) - ONE_DAY
    latest_id = (
        select(WorkSession.id)
        .where(WorkSession.user_id == caller.id, ~WorkSession.removed)
        .order_by(*REVERSE_ORDER)
        .limit(1)
        .correlate(None)
        .scalar_subquery()
    )
    condition = or_(
        WorkSession.date >= yesterday, WorkSession.end.is_(None), WorkSession.id == latest_id
    )
    items = await load_work_sessions(session, caller.id, condition)
    return ClockState(
        open_session=items[-1] if items and items[-1].end is None else None,
        sessions=[item for item in items if item.date >= yesterday],
        unclosed_sessions=[item for item in items[:-1] if item.end is None],
    )
