from dataclasses import dataclass, replace
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.log import log_access
from fallnah.access.policy import build_case_filter
from fallnah.changes import publish_change
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.models.access_log import AccessAction
from fallnah.models.cases import Case, CaseAssignment, CaseStatus


@dataclass(frozen=True, slots=True)
class AuthorizedCase:
    """A case whose access was checked and logged. Only `authorize_case` creates one."""

    id: UUID
    status: CaseStatus
    member_ids: frozenset[UUID]
    caller: Caller


async def authorize_case(
    session: AsyncSession,
    caller: Caller,
    case_id: UUID,
    action: AccessAction,
    *,
    allow_archived_edit: bool = False,
) -> AuthorizedCase:
    """Check that caller may access the case, log the access and announce an edit to its members."""
    assigned_worker_ids = (
        select(func.array_agg(CaseAssignment.worker_id))
        .where(CaseAssignment.case_id == Case.id)
        .label("assigned_worker_ids")
    )
    result = await session.execute(
        select(Case.status, Case.case_lead_id, assigned_worker_ids).where(
            Case.id == case_id, build_case_filter(caller)
        )
    )
    row = result.one_or_none()
    if row is None:
        raise NoAccessError(f"no access to caseId {case_id}")
    if action == "edit" and row.status == "archived" and not allow_archived_edit:
        raise RuleViolationError("case_archived", f"caseId {case_id} is archived and read-only")

    member_ids = frozenset([row.case_lead_id, *(row.assigned_worker_ids or [])])
    await log_access(session, caller, [case_id], action)
    if action == "edit":
        await publish_change(session, caller.org_id, f"cases/{case_id}", member_ids)
    return AuthorizedCase(case_id, row.status, member_ids, caller)


def require_active_case(case: AuthorizedCase) -> None:
    if case.status != "active":
        raise RuleViolationError("case_closed", f"caseId {case.id} is {case.status}")


async def lock_case_status(session: AsyncSession, case: AuthorizedCase) -> AuthorizedCase:
    """Return case with its current status, which cannot change until the transaction ends."""
    result = await session.execute(
        select(Case.status).where(Case.id == case.id).with_for_update(read=True)
    )
    return replace(case, status=result.scalar_one())
