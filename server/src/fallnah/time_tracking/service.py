"""Applies clock events. Every decision uses the device time, because events can arrive late."""

import datetime as dt

from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.auth.service import lock_user
from fallnah.changes import publish_change
from fallnah.dates import Interval, get_current_instant
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.models.time_tracking import ClockEvent, WorkSession
from fallnah.time_tracking.rules import MAX_OPEN_DURATION, is_expired
from fallnah.time_tracking.schemas import MAX_BREAK_COUNT, ClockEventRequest, ClockEventResponse
from fallnah.time_tracking.site_matching import resolve_site_id
from fallnah.time_tracking.work_sessions import (
    SessionOverlapError,
    find_latest_session,
    load_clock_state,
    require_past_instant,
    set_session_times,
)


class EventOutOfOrderError(RuleViolationError):
    def __init__(self, at: dt.datetime, previous_at: dt.datetime) -> None:
        message = f"at must not be before the previous event at {previous_at}, got {at}"
        super().__init__("clock_event_out_of_order", message)


async def save_clock_event(
    session: AsyncSession, caller: Caller, request: ClockEventRequest
) -> ClockEventResponse:
    """Apply the event once. A replay changes nothing and returns the current clock state."""
    await lock_user(session, caller.id)
    event = await session.get(ClockEvent, request.id)
    if event is None:
        await apply_clock_event(session, caller, request)
    elif event.user_id != caller.id:
        raise NoAccessError(f"no access to clock event id {request.id}")
    elif (event.type, event.at) != (request.type, request.at):
        message = f"id {request.id} belongs to an event of type {event.type} at {event.at}"
        raise RuleViolationError("clock_event_id_reused", message)
    return ClockEventResponse(id=request.id, clock=await load_clock_state(session, caller))


async def apply_clock_event(
    session: AsyncSession, caller: Caller, request: ClockEventRequest
) -> None:
    require_past_instant("at", request.at)
    event = ClockEvent(
        id=request.id,
        user_id=caller.id,
        type=request.type,
        at=request.at,
        received_at=get_current_instant(),
    )
    if request.type == "in":
        event.site_id = await resolve_site_id(session, caller.org_id, request)
        event.method = request.method
        if request.method == "location":
            event.lat, event.lng = request.lat, request.lng
        await start_session(session, event, caller.timezone)
    else:
        continue_session(await get_open_session(session, event), event, caller.timezone)
    session.add(event)
    await session.flush()
    await publish_change(session, caller.org_id, "time", [caller.id])


async def start_session(session: AsyncSession, event: ClockEvent, timezone: str) -> None:
    """Start a session. An expired one stays without an end and does not prevent this."""
    if await session.get(WorkSession, event.id):
        raise RuleViolationError("clock_event_id_reused", f"id {event.id} belongs to a session")
    open_session = await find_latest_session(
        session,
        event.user_id,
        WorkSession.end.is_(None),
        WorkSession.start.between(event.at - MAX_OPEN_DURATION, event.at + MAX_OPEN_DURATION),
    )
    if open_session and event.at < open_session.start:
        raise EventOutOfOrderError(event.at, open_session.start)
    if open_session:
        message = f"workSessionId {open_session.id} is open since {open_session.start}"
        raise RuleViolationError("already_clocked_in", message)
    enclosing_session = await find_latest_session(
        session, event.user_id, WorkSession.start <= event.at, WorkSession.end > event.at
    )
    if enclosing_session:
        raise SessionOverlapError(enclosing_session)

    work_session = WorkSession(
        id=event.id, user_id=event.user_id, method=event.method, site_id=event.site_id
    )
    set_session_times(work_session, Interval(event.at, None), [], timezone)
    session.add(work_session)


async def get_open_session(session: AsyncSession, event: ClockEvent) -> WorkSession:
    """Return the session that was open at event.at."""
    user_id, is_open = event.user_id, WorkSession.end.is_(None)
    work_session = await find_latest_session(
        session, user_id, is_open, WorkSession.start.between(event.at - MAX_OPEN_DURATION, event.at)
    )
    if work_session is None:
        raise build_missing_session_error(await find_latest_session(session, user_id), event)
    later_session = await find_latest_session(
        session, user_id, WorkSession.start > work_session.start, WorkSession.start < event.at
    )
    if later_session:
        raise SessionOverlapError(later_session)
    return work_session


def build_missing_session_error(
    latest: WorkSession | None, event: ClockEvent
) -> RuleViolationError:
    if latest is None or latest.end is not None:
        return RuleViolationError("not_clocked_in", f"no session is open at {event.at}")
    if is_expired(latest.start, event.at):
        message = f"workSessionId {latest.id} is open for over 16 hours and requires a correction"
        return RuleViolationError("session_end_required", message)
    return EventOutOfOrderError(event.at, latest.start)


def continue_session(work_session: WorkSession, event: ClockEvent, timezone: str) -> None:
    """Apply a break event or a clock-out. A clock-out also ends an open break."""
    breaks = work_session.breaks
    is_on_break = bool(breaks) and breaks[-1].end is None
    previous_at = (breaks[-1].end or breaks[-1].start) if breaks else work_session.start
    if event.at < previous_at:
        raise EventOutOfOrderError(event.at, previous_at)

    if event.type == "breakStart":
        if is_on_break:
            raise RuleViolationError("already_on_break", f"a break is open since {previous_at}")
        if len(breaks) >= MAX_BREAK_COUNT:
            message = f"a session has at most {MAX_BREAK_COUNT} breaks"
            raise RuleViolationError("too_many_breaks", message)
        breaks.append(Interval(event.at, None))
    elif is_on_break:
        breaks[-1] = Interval(breaks[-1].start, event.at)
    elif event.type == "breakEnd":
        raise RuleViolationError("not_on_break", f"no break is open at {event.at}")

    end = event.at if event.type == "out" else None
    set_session_times(work_session, Interval(work_session.start, end), breaks, timezone)
