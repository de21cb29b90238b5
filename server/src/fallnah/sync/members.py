"""The members of a snapshot. The app looks up every name in them, also outside the snapshot."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, any_, func, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.policy import build_case_filter
from fallnah.database import execute_core
from fallnah.models.accounts import User
from fallnah.models.appointments import Appointment
from fallnah.models.attachments import Attachment
from fallnah.models.cases import Case, CaseAssignment
from fallnah.models.entries import Entry, EntryRevision
from fallnah.models.time_tracking import SessionCorrection, WorkSession
from fallnah.rows import validate_rows
from fallnah.sync.schemas import MemberSummary


def build_referenced_user_ids(caller: CallerPlaceholder) -> CompoundSelect[UUID]:
    """Select the users that caller's cases and work sessions refer to, at any date."""
    cases = select(Case.id, Case.case_lead_id).where(build_case_filter(caller)).cte("open_cases")
    # Unlike a join, an array makes PostgreSQL read each table through its index on case_id.
    case_id = any_(func.array(select(cases.c.id).scalar_subquery()))
    entry_users = (
        select(Entry.worker_id, Entry.updated_by_id)
        .where(Entry.case_id == case_id, ~Entry.deleted)
        .distinct()
        .cte("entry_users")
    )
    return union(
        select(cases.c.case_lead_id),
        select(CaseAssignment.worker_id).where(CaseAssignment.case_id == case_id),
        select(entry_users.c.worker_id),
        select(entry_users.c.updated_by_id),
        select(EntryRevision.updated_by_id).where(EntryRevision.case_id == case_id),
        select(Appointment.worker_id).where(Appointment.case_id == case_id),
        select(Attachment.uploaded_by_id).where(Attachment.case_id == case_id),
        select(SessionCorrection.corrected_by_id)
        .join(WorkSession)
        .where(WorkSession.user_id == caller.id),
    )


@cache
def build_members_query(caller: CallerPlaceholder) -> Select[*tuple[Any, ...]]:
    query = (
        select(User.id, User.display_name, User.role, User.active)
        .where(User.org_id == caller.org_id)
        .order_by(User.display_name, User.id)
    )
    if caller.is_manager:
        return query
    is_referenced = User.id.in_(build_referenced_user_ids(caller))
    return query.where(or_(User.id == caller.id, User.role != "worker", is_referenced))


async def load_members(session: AsyncSession, caller: Caller) -> list[MemberSummary]:
    result = await execute_core(session, build_members_query(caller.placeholder), caller.parameters)
    return validate_rows(MemberSummary, result)
