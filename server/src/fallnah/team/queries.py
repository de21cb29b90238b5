import datetime as dt
from collections import defaultdict

from sqlalchemy import Label, and_, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.log import log_access
from fallnah.access.policy import build_case_filter
from fallnah.appointments.queries import IS_DOCUMENTED, build_open_documentation_filter
from fallnah.dates import get_current_date, get_current_instant, get_month_bounds
from fallnah.models.accounts import Invite, User
from fallnah.models.appointments import Appointment
from fallnah.models.cases import Case, CaseAssignment
from fallnah.models.time_tracking import Absence
from fallnah.rows import convert_to_dicts, validate_rows
from fallnah.team.hours import MEMBER_MINUTES, build_month_parameters
from fallnah.team.schemas import (
    MemberResponse,
    MemberVisit,
    MemberVisitList,
    TeamMember,
    TeamResponse,
    UnattendedVisitCount,
    UnattendedVisitList,
)
from fallnah.time_tracking.absences import build_overlap_filter, load_absences
from fallnah.time_tracking.rules import find_target
from fallnah.time_tracking.targets import list_dated_targets, load_targets

STATUS_COLUMNS = (
    User.id,
    User.display_name,
    User.role,
    User.active,
    User.deactivated_at,
    User.first_signed_in_at,
)


def build_code_expiry_column() -> Label[dt.datetime]:
    return (
        select(func.max(Invite.expires_at))
        .where(
            Invite.user_id == User.id,
            Invite.used_at.is_(None),
            Invite.expires_at > get_current_instant(),
        )
        .label("code_expires_at")
    )


async def get_team(session: AsyncSession, caller: Caller, month: str) -> TeamResponse:
    in_organisation = User.org_id == caller.org_id
    absences = await load_absences(
        session, in_organisation, build_overlap_filter(*get_month_bounds(month))
    )
    rows = await session.execute(
        select(*STATUS_COLUMNS, build_code_expiry_column(), MEMBER_MINUTES)
        .where(in_organisation)
        .order_by(User.active.desc(), User.display_name, User.id),
        build_month_parameters(month),
    )
    absences_by_user = defaultdict(list)
    for absence in absences:
        absences_by_user[absence.user_id].append(absence)
    team = TeamResponse(month=month, total_minutes=0, members=[], pending_invites=[])
    for row in convert_to_dicts(rows):
        member = TeamMember(**row, absences=absences_by_user[row["id"]])
        team.total_minutes += member.minutes
        if member.active and member.first_signed_in_at is None:
            team.pending_invites.append(member)
        else:
            team.members.append(member)
    return team


async def get_member(session: AsyncSession, member: User, timezone: str) -> MemberResponse:
    result = await session.execute(
        select(*STATUS_COLUMNS, build_code_expiry_column(), User.hourly_rate_cents).where(
            User.id == member.id
        )
    )
    targets = await load_targets(session, member, timezone)
    current_target = find_target(list_dated_targets(targets), get_current_date(timezone))
    undated_target = next((target for target in targets if target.valid_from is None), None)
    target = current_target or undated_target
    return MemberResponse(
        **result.mappings().one(),
        target_weekly_minutes=target.weekly_minutes if target else None,
        targets=targets,
        absences=await load_absences(session, Absence.user_id == member.id),
    )


async def list_undocumented_visits(
    session: AsyncSession, caller: Caller, member: User
) -> MemberVisitList:
    rows = await session.execute(
        select(
            Appointment.id.label("appointment_id"),
            Appointment.case_id,
            Case.name.label("case_name"),
            Appointment.start,
        )
        .join_from(Appointment, Case)
        .where(
            Appointment.worker_id == member.id,
            build_case_filter(caller),
            build_open_documentation_filter(),
        )
        .order_by(Appointment.start, Appointment.id)
    )
    visits = validate_rows(MemberVisit, rows)
    await log_access(session, caller, {visit.case_id for visit in visits}, "view")
    return MemberVisitList(items=visits)


async def list_unattended_visits(session: AsyncSession, caller: Caller) -> UnattendedVisitList:
    """Count the planned visits whose worker can no longer open their case.

    The result holds ids and counts but no case content, so it writes no access log.
    """
    is_assigned = exists().where(
        CaseAssignment.case_id == Case.id, CaseAssignment.worker_id == User.id
    )
    is_outside_case = and_(User.role == "worker", User.id != Case.case_lead_id, ~is_assigned)
    # In WHERE, PostgreSQL would look for the entries of every planned visit of the organisation.
    visit_count = func.count().filter(~IS_DOCUMENTED).label("visit_count")
    rows = await session.execute(
        select(Appointment.case_id, Appointment.worker_id, visit_count)
        .join_from(Appointment, Case)
        .join(User, User.id == Appointment.worker_id)
        .where(
            build_case_filter(caller),
            Case.status == "active",
            Appointment.start > get_current_instant(),
            Appointment.cancellation.is_(None),
            or_(~User.active, is_outside_case),
        )
        .group_by(Appointment.case_id, Appointment.worker_id)
        .having(visit_count > 0)
        .order_by(func.min(Appointment.start), Appointment.case_id, Appointment.worker_id)
    )
    return UnattendedVisitList(items=validate_rows(UnattendedVisitCount, rows))
