"""A member's month by day, month balance and time account."""

import datetime as dt
from collections.abc import Iterable, Sequence

from holidays import country_holidays
from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.dates import (
    ONE_DAY,
    Interval,
    get_current_date,
    get_current_instant,
    get_local_date,
    get_month_bounds,
    list_days,
)
from fallnah.models.accounts import User
from fallnah.models.organisations import Organisation
from fallnah.models.time_tracking import (
    Absence,
    AbsenceKind,
    InactivePeriod,
    SessionCorrection,
    WorkSession,
)
from fallnah.time_tracking import rules
from fallnah.time_tracking.absences import load_absences
from fallnah.time_tracking.schemas import (
    AbsenceResponse,
    CorrectionResponse,
    TimeAccountDay,
    TimeAccountResponse,
)
from fallnah.time_tracking.targets import list_dated_targets, load_targets
from fallnah.time_tracking.work_sessions import load_work_sessions

INACTIVE_PERIODS_QUERY = select(InactivePeriod.first_day, InactivePeriod.last_day).where(
    InactivePeriod.user_id == bindparam("user_id")
)
WORKED_MINUTES_QUERY = (
    select(WorkSession.date, func.sum(WorkSession.worked_minutes))
    .where(WorkSession.user_id == bindparam("user_id"), ~WorkSession.removed)
    .group_by(WorkSession.date)
)
CORRECTIONS_QUERY = (
    select(WorkSession.date, SessionCorrection.__table__)
    .join_from(SessionCorrection, WorkSession)
    .where(
        WorkSession.user_id == bindparam("user_id"),
        WorkSession.date.between(bindparam("first_day"), bindparam("last_day")),
    )
    .order_by(SessionCorrection.corrected_at, SessionCorrection.id)
)


async def get_time_account(session: AsyncSession, member: User, month: str) -> TimeAccountResponse:
    organisation = await session.get_one(Organisation, member.org_id)
    now, today = get_current_instant(), get_current_date(organisation.timezone)
    first_day, last_day = get_month_bounds(month)
    in_month = WorkSession.date.between(first_day, last_day)

    calendar = await load_calendar(session, member, organisation)
    absences = await load_absences(session, Absence.user_id == member.id)
    balances = await load_day_balances(session, member, calendar, absences, today - ONE_DAY)
    month_sessions = await load_work_sessions(session, member.id, in_month)
    corrections = await load_corrections_by_day(session, member, first_day, last_day)

    def build_day(day: dt.date) -> TimeAccountDay:
        sessions = [item for item in month_sessions if item.date == day]
        worked_minutes = sum(item.worked_minutes for item in sessions)
        return TimeAccountDay(
            date=day,
            worked_minutes=worked_minutes,
            target_minutes=calendar.calculate_target_minutes(day),
            balance_minutes=balances.get(day),
            holiday=day in calendar.holidays,
            absence_kind=find_absence_kind(absences, day),
            break_minutes=rules.calculate_break_minutes(
                [Interval(item.start, item.end) for item in sessions],
                [Interval(part.start, part.end) for item in sessions for part in item.breaks],
            ),
            required_break_minutes=rules.calculate_required_break_minutes(
                worked_minutes, organisation.weekly_break_rule_minutes
            ),
            needs_end=any(
                item.end is None and rules.is_expired(item.start, now) for item in sessions
            ),
            sessions=sessions,
            corrections=corrections.get(day, []),
        )

    days = [build_day(day) for day in list_days(first_day, last_day)]
    has_month_target = any(day.target_minutes is not None for day in days)
    has_account = bool(balances) or calendar.calculate_target_minutes(today) is not None
    return TimeAccountResponse(
        month=month,
        worked_minutes=sum(day.worked_minutes for day in days),
        target_minutes=sum(day.target_minutes or 0 for day in days) if has_month_target else None,
        month_balance_minutes=(
            sum(day.balance_minutes or 0 for day in days) if has_month_target else None
        ),
        account_balance_minutes=sum(balances.values()) if has_account else None,
        days=days,
        next_absence=next((absence for absence in absences if absence.last_day >= today), None),
    )


def find_absence_kind(absences: Iterable[AbsenceResponse], day: dt.date) -> AbsenceKind | None:
    """Return the kind of absence on day. Sick leave takes precedence (§ 9 BUrlG)."""
    kinds = [absence.kind for absence in absences if absence.first_day <= day <= absence.last_day]
    return "sick" if "sick" in kinds else next(iter(kinds), None)


async def load_calendar(
    session: AsyncSession, member: User, organisation: Organisation
) -> rules.WorkCalendar:
    rows = await session.execute(INACTIVE_PERIODS_QUERY, {"user_id": member.id})
    inactive_periods = [(row.first_day, row.last_day) for row in rows]
    if member.deactivated_at is not None:
        last_active_day = get_local_date(member.deactivated_at, organisation.timezone)
        inactive_periods.append((last_active_day + ONE_DAY, dt.date.max))
    return rules.WorkCalendar(
        targets=list_dated_targets(await load_targets(session, member, organisation.timezone)),
        holidays=country_holidays("DE", subdiv=organisation.state),
        inactive_periods=inactive_periods,
    )


async def load_day_balances(
    session: AsyncSession,
    member: User,
    calendar: rules.WorkCalendar,
    absences: Sequence[AbsenceResponse],
    last_day: dt.date,
) -> dict[dt.date, int]:
    """Return the balance of every day through last_day to which a target applies."""
    if not calendar.targets:
        return {}
    rows = await session.execute(WORKED_MINUTES_QUERY, {"user_id": member.id})
    worked_minutes = dict(rows.all())
    first_day = min(target.valid_from for target in calendar.targets)
    absent_days = {
        day
        for absence in absences
        for day in list_days(max(absence.first_day, first_day), min(absence.last_day, last_day))
    }
    return {
        day: rules.calculate_day_balance(
            worked_minutes.get(day, 0), target_minutes, is_absent=day in absent_days
        )
        for day in list_days(first_day, last_day)
        if (target_minutes := calendar.calculate_target_minutes(day)) is not None
    }


async def load_corrections_by_day(
    session: AsyncSession, member: User, first_day: dt.date, last_day: dt.date
) -> dict[dt.date, list[CorrectionResponse]]:
    parameters = {"user_id": member.id, "first_day": first_day, "last_day": last_day}
    rows = await session.execute(CORRECTIONS_QUERY, parameters)
    corrections: dict[dt.date, list[CorrectionResponse]] = {}
    for row in rows:
        corrections.setdefault(row.date, []).append(CorrectionResponse.model_validate(row))
    return corrections
