from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass, replace
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import CTE, Executable, Label, Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.log import build_log_parameters, build_log_statement
from fallnah.access.policy import build_case_filter
from fallnah.changes import CASE_MEMBER_IDS, CASE_NOTIFICATION
from fallnah.database import execute_core
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.models.access_log import AccessAction
from fallnah.models.cases import Case, CaseStatus

# Receives the authorised case as a CTE with `id` and `status`, which is empty without access.
ColumnBuilder = Callable[[CallerPlaceholder, CTE], Sequence[Label[Any]]]


@dataclass(frozen=True, slots=True)
class AuthorizedCase:
    """A case whose access was checked and logged. Only this module creates one."""

    id: UUID
    status: CaseStatus
    member_ids: frozenset[UUID]
    caller: Caller


@cache
def build_authorization_query(
    caller: CallerPlaceholder, build_columns: ColumnBuilder | None, *, is_edit: bool
) -> Executable:
    """Select, log and announce in one round trip. If no case matches, none of them happens."""
    case_query = select(Case.id, Case.status, CASE_MEMBER_IDS.label("member_ids")).where(
        Case.id == bindparam("requested_case_id"), build_case_filter(caller)
    )
    if is_edit:
        case_query = case_query.add_columns(CASE_NOTIFICATION)
    authorized_case = case_query.cte("authorized_case")
    log_row = build_log_statement(authorized_case.c.id).cte("log_row")
    columns = build_columns(caller, authorized_case) if build_columns else []
    return select(authorized_case, *columns).add_cte(log_row)


async def authorize_case(
    session: AsyncSession,
    caller: Caller,
    case_id: UUID,
    action: AccessAction,
    *,
    allow_archived_edit: bool = False,
) -> AuthorizedCase:
    """Check that caller may access the case, log the access and announce an edit to its members."""
    case, _ = await authorize_case_and_select(
        session, caller, case_id, action, None, {}, allow_archived_edit=allow_archived_edit
    )
    return case


async def authorize_case_and_select(
    session: AsyncSession,
    caller: Caller,
    case_id: UUID,
    action: AccessAction,
    build_columns: ColumnBuilder | None,
    parameters: Mapping[str, object],
    *,
    allow_archived_edit: bool = False,
) -> tuple[AuthorizedCase, Row[*tuple[Any, ...]]]:
    """Do what `authorize_case` does, and select further columns in the same round trip.

    The statement is built once per build_columns, which takes its values from parameters.
    """
    query = build_authorization_query(caller.placeholder, build_columns, is_edit=action == "edit")
    parameters = {
        **parameters,
        **build_log_parameters(caller, action),
        "requested_case_id": case_id,
    }
    row = (await execute_core(session, query, parameters)).one_or_none()
    if row is None:
        raise NoAccessError(f"no access to caseId {case_id}")
    if action == "edit" and row.status == "archived" and not allow_archived_edit:
        # The error rolls back the log row and the notification.
        raise RuleViolationError("case_archived", f"caseId {case_id} is archived and read-only")
    return AuthorizedCase(case_id, row.status, frozenset(row.member_ids), caller), row


def require_active_case(case: AuthorizedCase) -> None:
    if case.status != "active":
        raise RuleViolationError("case_closed", f"caseId {case.id} is {case.status}")


async def lock_case_status(session: AsyncSession, case: AuthorizedCase) -> AuthorizedCase:
    """Return case with its current status, which cannot change until the transaction ends."""
    result = await session.execute(
        select(Case.status).where(Case.id == case.id).with_for_update(read=True)
    )
    return replace(case, status=result.scalar_one())
