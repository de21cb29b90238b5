"""The working set that a phone needs to function offline."""

from sqlalchemy import any_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.policy import build_case_filter, build_membership_filter
from fallnah.appointments.queries import build_schedule_filter, load_appointments
from fallnah.auth.schemas import OrganisationSummary, UserResponse
from fallnah.cases.queries import load_cases
from fallnah.dates import get_current_date, get_previous_month_start
from fallnah.entries.queries import load_entries
from fallnah.models.accounts import User
from fallnah.models.appointments import Appointment
from fallnah.models.cases import Case
from fallnah.models.entries import Entry
from fallnah.models.organisations import Organisation
from fallnah.organisations.sites import load_site_summaries
from fallnah.rows import validate_rows
from fallnah.sync.schemas import MemberSummary, SnapshotResponse
from fallnah.time_tracking.work_sessions import load_clock_state


async def build_snapshot(session: AsyncSession, caller: Caller) -> SnapshotResponse:
    """Return the snapshot. Every list has a total order, because the ETag is a hash of the body."""
    entries_from = get_previous_month_start(get_current_date(caller.timezone))
    is_unarchived = Case.status != "archived"
    # Unlike IN, an array lets PostgreSQL use an index for each side of the OR below.
    member_case_ids = func.array(
        select(Case.id).where(build_membership_filter(caller)).correlate(None).scalar_subquery()
    )
    organisation = await session.get_one(Organisation, caller.org_id)
    return SnapshotResponse(
        user=UserResponse.model_validate(caller),
        organisation=OrganisationSummary.model_validate(organisation),
        members=await load_members(session, caller),
        cases=await load_cases(session, caller, is_unarchived, entries_from),
        appointments=await load_appointments(
            session,
            caller,
            is_unarchived,
            Appointment.worker_id == caller.id,
            build_schedule_filter(caller.timezone),
        ),
        entries=await load_entries(
            session,
            caller,
            is_unarchived,
            build_case_filter(caller),
            or_(Entry.case_id == any_(member_case_ids), Entry.worker_id == caller.id),
            Entry.date >= entries_from,
        ),
        entries_from=entries_from,
        sites=await load_site_summaries(session, caller),
        clock=await load_clock_state(session, caller),
    )


async def load_members(session: AsyncSession, caller: Caller) -> list[MemberSummary]:
    rows = await session.execute(
        select(User.id, User.display_name, User.role, User.active)
        .where(User.org_id == caller.org_id)
        .order_by(User.display_name, User.id)
    )
    return validate_rows(MemberSummary, rows)
