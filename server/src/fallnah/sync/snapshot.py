"""The working set that a phone needs to function offline."""

import datetime as dt
from functools import cache
from typing import Any

from sqlalchemy import Select, any_, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.policy import build_case_filter, build_membership_filter
from fallnah.appointments.queries import build_schedule_filter, load_appointments
from fallnah.auth.schemas import OrganisationSummary, UserResponse
from fallnah.cases.queries import load_unarchived_cases
from fallnah.database import execute_core
from fallnah.dates import get_current_date, get_previous_month_start
from fallnah.entries.queries import build_entries_query
from fallnah.models.appointments import Appointment
from fallnah.models.cases import Case
from fallnah.models.entries import Entry
from fallnah.models.organisations import Organisation
from fallnah.organisations.sites import load_site_summaries
from fallnah.rows import convert_to_columns
from fallnah.sync.members import load_members
from fallnah.sync.schemas import EntryColumns, SnapshotResponse
from fallnah.time_tracking.work_sessions import load_clock_state

IS_UNARCHIVED = Case.status != "archived"


async def build_snapshot(session: AsyncSession, caller: Caller) -> SnapshotResponse:
    """Return the snapshot. Every list has a total order, because the ETag is a hash of the body."""
    entries_from = get_previous_month_start(get_current_date(caller.timezone))
    organisation = await session.get_one(Organisation, caller.org_id)
    return SnapshotResponse(
        user=UserResponse.model_validate(caller),
        organisation=OrganisationSummary.model_validate(organisation),
        members=await load_members(session, caller),
        cases=await load_unarchived_cases(session, caller, entries_from),
        appointments=await load_appointments(
            session,
            caller,
            IS_UNARCHIVED,
            Appointment.worker_id == caller.id,
            build_schedule_filter(caller.timezone),
        ),
        entries=await load_entry_columns(session, caller, entries_from),
        entries_from=entries_from,
        sites=await load_site_summaries(session, caller),
        clock=await load_clock_state(session, caller),
    )


@cache
def build_recent_entries_query(caller: CallerPlaceholder) -> Select[*tuple[Any, ...]]:
    # Unlike IN, an array lets PostgreSQL use an index for each condition of is_delivered.
    member_case_ids = func.array(
        select(Case.id).where(build_membership_filter(caller)).correlate(None).scalar_subquery()
    )
    is_delivered = Entry.case_id == any_(member_case_ids)
    if caller.is_manager:
        # Only a manager can open a case without being a member.
        is_delivered |= Entry.worker_id == caller.id
    return (
        build_entries_query(caller)
        .where(
            IS_UNARCHIVED,
            build_case_filter(caller),
            is_delivered,
            Entry.date >= bindparam("entries_from"),
        )
        # Runs of equal ids compress better than the default order by date.
        .order_by(None)
        .order_by(Entry.case_id, Entry.worker_id, Entry.date, Entry.id)
    )


async def load_entry_columns(
    session: AsyncSession, caller: Caller, entries_from: dt.date
) -> EntryColumns:
    query = build_recent_entries_query(caller.placeholder)
    result = await execute_core(session, query, caller.parameters | {"entries_from": entries_from})
    return EntryColumns(**convert_to_columns(result))
