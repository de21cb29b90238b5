"""Documented hours, summed from entries. Each function runs one query."""

from functools import cache
from uuid import UUID

from sqlalchemy import Executable, and_, bindparam, case, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.policy import build_case_filter
from fallnah.database import execute_core
from fallnah.dates import get_month_bounds
from fallnah.models.accounts import User
from fallnah.models.cases import Case
from fallnah.models.entries import Entry
from fallnah.rows import validate_rows
from fallnah.team.schemas import CaseHours, CaseHoursResponse, MemberHours, TeamHoursResponse

IS_COUNTED = and_(~Entry.deleted, Entry.date.between(bindparam("first_day"), bindparam("last_day")))
MEMBER_MINUTES = (
    select(func.coalesce(func.sum(Entry.duration_minutes), 0))
    .where(Entry.worker_id == User.id, IS_COUNTED)
    .label("minutes")
)
TEAM_HOURS_QUERY = (
    select(User.id.label("user_id"), User.display_name, MEMBER_MINUTES)
    .where(User.org_id == bindparam("org_id"), or_(User.active, MEMBER_MINUTES > 0))
    .order_by(User.display_name, User.id)
)
CASE_MINUTES = (
    select(Entry.case_id, func.sum(Entry.duration_minutes).label("minutes"))
    .where(Entry.worker_id == bindparam("user_id"), IS_COUNTED)
    .group_by(Entry.case_id)
    .subquery()
)


def build_month_parameters(month: str) -> dict[str, object]:
    first_day, last_day = get_month_bounds(month)
    return {"first_day": first_day, "last_day": last_day}


async def get_team_hours(session: AsyncSession, caller: Caller, month: str) -> TeamHoursResponse:
    """List every active member, and deactivated members who have hours in month."""
    parameters = build_month_parameters(month) | {"org_id": caller.org_id}
    rows = await execute_core(session, TEAM_HOURS_QUERY, parameters)
    items = validate_rows(MemberHours, rows)
    total_minutes = sum(item.minutes for item in items)
    return TeamHoursResponse(month=month, total_minutes=total_minutes, items=items)


@cache
def build_case_hours_query(caller: CallerPlaceholder) -> Executable:
    case_name = case((build_case_filter(caller), Case.name)).label("case_name")
    return (
        select(CASE_MINUTES, case_name)
        .join_from(CASE_MINUTES, Case)
        .order_by(CASE_MINUTES.c.minutes.desc(), Case.id)
    )


async def get_case_hours(
    session: AsyncSession, caller: Caller, user_id: UUID, month: str
) -> CaseHoursResponse:
    """List the hours of user_id per case, largest first."""
    parameters = caller.parameters | build_month_parameters(month) | {"user_id": user_id}
    result = await execute_core(session, build_case_hours_query(caller.placeholder), parameters)
    items = validate_rows(CaseHours, result)
    total_minutes = sum(item.minutes for item in items)
    return CaseHoursResponse(month=month, total_minutes=total_minutes, items=items)
