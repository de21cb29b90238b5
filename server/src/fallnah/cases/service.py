from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase, authorize_case
from fallnah.access.caller import Caller
from fallnah.cases.queries import get_case
from fallnah.cases.rules import find_overlap_date
from fallnah.cases.schemas import (
    ApprovalPeriodRequest,
    CaseCreateRequest,
    CaseRequest,
    CaseResponse,
    GoalRequest,
)
from fallnah.changes import publish_change
from fallnah.errors import NoAccessError, RuleViolationError, VersionConflictError
from fallnah.models.accounts import User
from fallnah.models.cases import ApprovalPeriod, Case, CaseAssignment, Goal
from fallnah.models.organisations import WelfareOffice

CASE_COLUMNS = {"name", "client_ref", "help_type", "welfare_office_id", "case_lead_id"}


async def lock_case(session: AsyncSession, case: AuthorizedCase) -> Case:
    """Lock the row FOR NO KEY UPDATE.

    FOR UPDATE would deadlock with the key lock of a concurrent request's access-log row.
    """
    return await session.get_one(Case, case.id, with_for_update={"key_share": True})


async def create_case(
    session: AsyncSession, caller: Caller, request: CaseCreateRequest
) -> CaseResponse | None:
    """Return None if a case with request.id already exists."""
    await validate_request(session, caller, request, request.member_ids)
    case_id = await session.scalar(
        insert(Case)
        .values(id=request.id, org_id=caller.org_id, **request.model_dump(include=CASE_COLUMNS))
        .on_conflict_do_nothing()
        .returning(Case.id)
    )
    if case_id is None:
        return None
    await replace_related_rows(session, case_id, request)
    return await get_case(session, await authorize_case(session, caller, case_id, "edit"))


async def update_case(
    session: AsyncSession, case: AuthorizedCase, request: CaseRequest, base_version: int
) -> CaseResponse:
    row = await lock_case(session, case)
    if row.version != base_version:
        current_case = await get_case(session, case)
        raise VersionConflictError(base_version, row.version, current_case, case.id)
    added_member_ids = request.member_ids - case.member_ids
    await validate_request(session, case.caller, request, added_member_ids)
    await session.execute(
        update(Case)
        .where(Case.id == case.id)
        .values(**request.model_dump(include=CASE_COLUMNS), version=base_version + 1)
    )
    await replace_related_rows(session, case.id, request)
    if added_member_ids:
        await publish_change(session, case.caller.org_id, f"cases/{case.id}", added_member_ids)
    return await get_case(session, case)


async def set_goal_achieved(
    session: AsyncSession, case: AuthorizedCase, goal_id: UUID, *, achieved: bool
) -> CaseResponse:
    row = await lock_case(session, case)
    if not case.caller.is_manager and case.caller.id != row.case_lead_id:
        raise NoAccessError(f"caller must be a manager or the lead of caseId {case.id}")
    goal = await session.get(Goal, goal_id)
    if goal is None or goal.case_id != case.id or goal.deleted:
        raise NoAccessError(f"no access to goalId {goal_id}")
    goal.achieved = achieved
    await session.flush()
    return await get_case(session, case)


async def validate_request(
    session: AsyncSession, caller: Caller, request: CaseRequest, added_member_ids: set[UUID]
) -> None:
    office_id = request.welfare_office_id
    if not await session.scalar(
        select(exists().where(WelfareOffice.id == office_id, WelfareOffice.org_id == caller.org_id))
    ):
        raise NoAccessError(f"no access to welfareOfficeId {office_id}")
    if added_member_ids:
        await require_active_users(session, caller, added_member_ids)
    validate_periods(request.approval_periods)


async def require_active_users(session: AsyncSession, caller: Caller, user_ids: set[UUID]) -> None:
    rows = await session.execute(
        select(User.id, User.active).where(User.id.in_(user_ids), User.org_id == caller.org_id)
    )
    active_by_user_id = {row.id: row.active for row in rows}
    for user_id in sorted(user_ids):
        if user_id not in active_by_user_id:
            raise NoAccessError(f"no access to userId {user_id}")
        if not active_by_user_id[user_id]:
            raise RuleViolationError("member_inactive", f"userId {user_id} is deactivated")


def validate_periods(periods: list[ApprovalPeriodRequest]) -> None:
    date_ranges = [(period.start_date, period.end_date) for period in periods]
    for start_date, end_date in date_ranges:
        if end_date < start_date:
            message = f"endDate must not be before startDate {start_date}, got {end_date}"
            raise RuleViolationError("period_reversed", message)
    if overlap_date := find_overlap_date(date_ranges):
        raise RuleViolationError("periods_overlap", f"approvalPeriods overlap on {overlap_date}")


async def replace_related_rows(session: AsyncSession, case_id: UUID, request: CaseRequest) -> None:
    await session.execute(delete(CaseAssignment).where(CaseAssignment.case_id == case_id))
    await session.execute(delete(ApprovalPeriod).where(ApprovalPeriod.case_id == case_id))
    session.add_all(
        CaseAssignment(case_id=case_id, worker_id=worker_id)
        for worker_id in set(request.assigned_worker_ids)
    )
    session.add_all(
        ApprovalPeriod(case_id=case_id, **period.model_dump())
        for period in request.approval_periods
    )
    await replace_goals(session, case_id, request.goals)
    await session.flush()


async def replace_goals(session: AsyncSession, case_id: UUID, requests: list[GoalRequest]) -> None:
    """Keep the ids and achieved states of the listed goals and mark the others as deleted."""
    goals = await session.scalars(select(Goal).where(Goal.case_id == case_id))
    unlisted_goals = {goal.id: goal for goal in goals}
    for index, request in enumerate(requests):
        goal = unlisted_goals.pop(request.id, None) if request.id else Goal(case_id=case_id)
        if goal is None:
            message = f"goalId {request.id} is repeated or does not belong to caseId {case_id}"
            raise RuleViolationError("invalid_reference", message)
        goal.text, goal.sort_index, goal.deleted = request.text, index, False
        session.add(goal)
    for goal in unlisted_goals.values():
        goal.deleted = True
