"""Adds, changes and removes past work sessions. Each correction keeps the previous times."""

import datetime as dt
from uuid import UUID

from sqlalchemy import and_, or_
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.auth.service import lock_user
from fallnah.changes import publish_change
from fallnah.dates import Interval, get_current_instant
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.models.time_tracking import CorrectionKind, SessionCorrection, WorkSession
from fallnah.team.authorization import authorize_member_edit
from fallnah.time_tracking.rules import is_expired
from fallnah.time_tracking.schemas import WorkSessionRequest, WorkSessionResponse
from fallnah.time_tracking.work_sessions import (
    SessionOverlapError,
    find_latest_session,
    load_work_sessions,
    require_past_instant,
    set_session_times,
)

MAX_SESSION_DURATION = dt.timedelta(hours=24)


async def save_work_session(
    session: AsyncSession, caller: Caller, work_session_id: UUID, request: WorkSessionRequest
) -> WorkSessionResponse:
    """Add the session or replace its times. Unchanged times record no correction."""
    member = await authorize_member_edit(session, caller, request.user_id)
    await lock_user(session, member.id)
    work_session = await session.get(WorkSession, work_session_id)
    if work_session and work_session.user_id != member.id:
        raise NoAccessError(f"no access to workSessionId {work_session_id}")
    if work_session and work_session.removed:
        raise RuleViolationError("session_removed", f"workSessionId {work_session_id} is removed")

    work, breaks = parse_times(request)
    await require_no_overlap(session, work_session_id, request)
    if work_session is None:
        # Setting corrected in the INSERT saves the UPDATE of record_correction.
        work_session = WorkSession(id=work_session_id, user_id=member.id, corrected=True)
        set_session_times(work_session, work, breaks, caller.timezone)
        session.add(work_session)
        await session.flush()
        await record_correction(session, caller, work_session, "added", request.reason)
    elif (Interval(work_session.start, work_session.end), work_session.breaks) != (work, breaks):
        await record_correction(session, caller, work_session, "changed", request.reason)
        set_session_times(work_session, work, breaks, caller.timezone)
    await session.flush()

    [response] = await load_work_sessions(session, member.id, WorkSession.id == work_session_id)
    return response


async def remove_work_session(
    session: AsyncSession, caller: Caller, work_session_id: UUID, reason: str
) -> None:
    work_session = await session.get(WorkSession, work_session_id)
    if work_session is None:
        raise NoAccessError(f"no access to workSessionId {work_session_id}")
    member = await authorize_member_edit(session, caller, work_session.user_id)
    await lock_user(session, member.id)
    await session.refresh(work_session)
    if not work_session.removed:
        await record_correction(session, caller, work_session, "removed", reason)
        work_session.removed = True


def parse_times(request: WorkSessionRequest) -> tuple[Interval, list[Interval]]:
    """Validate the times of request and return its interval and its ordered breaks."""
    start, end = request.start, request.end
    if end <= start:
        message = f"end must be after start {start}, got {end}"
        raise RuleViolationError("session_end_before_start", message)
    if end - start > MAX_SESSION_DURATION:
        message = f"end must be within 24 hours after start {start}, got {end}"
        raise RuleViolationError("session_too_long", message)
    require_past_instant("end", end)

    breaks = sorted((item.start, item.end) for item in request.breaks)
    instants = [start, *(instant for pair in breaks for instant in pair), end]
    if instants != sorted(instants):
        message = f"breaks must be between start {start} and end {end} and must not overlap"
        raise RuleViolationError("invalid_break", message)
    return Interval(start, end), [Interval(*pair) for pair in breaks]


async def require_no_overlap(
    session: AsyncSession, work_session_id: UUID, request: WorkSessionRequest
) -> None:
    """A running session extends to the present. Any other without an end covers only its start."""
    # Clock events have seconds and corrections do not, so a shared minute is not an overlap.
    first_minute_end = request.start.replace(second=0, microsecond=0) + dt.timedelta(minutes=1)
    last_minute_start = request.end.replace(second=0, microsecond=0)
    other = await find_latest_session(
        session,
        request.user_id,
        WorkSession.id != work_session_id,
        WorkSession.start < last_minute_start,
        or_(
            WorkSession.end >= first_minute_end,
            and_(WorkSession.end.is_(None), WorkSession.start >= request.start),
        ),
    )
    if other:
        raise SessionOverlapError(other)
    latest = await find_latest_session(session, request.user_id)
    if latest is None or latest.id == work_session_id:
        return
    is_running = latest.end is None and not is_expired(latest.start, get_current_instant())
    if is_running and latest.start < last_minute_start:
        raise SessionOverlapError(latest)


async def record_correction(
    session: AsyncSession,
    caller: Caller,
    work_session: WorkSession,
    kind: CorrectionKind,
    reason: str,
) -> None:
    """Copy the current times of work_session to its history. Call this before changing them."""
    correction = SessionCorrection(
        work_session_id=work_session.id,
        kind=kind,
        reason=reason,
        corrected_by_id=caller.id,
        corrected_at=get_current_instant(),
    )
    if kind != "added":
        correction.previous_start = work_session.start
        correction.previous_end = work_session.end
        correction.previous_breaks = work_session.breaks_json
    session.add(correction)
    work_session.corrected = True
    await publish_change(session, caller.org_id, "time", [work_session.user_id])
