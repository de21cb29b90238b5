import asyncio
from collections.abc import Callable, Collection
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import ARRAY, ColumnElement, Insert, Uuid, bindparam, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.database import execute_core
from fallnah.dates import get_current_instant
from fallnah.models.access_log import AccessAction, AccessLog


def build_log_statement(case_ids: ColumnElement[UUID]) -> Insert:
    """Insert one row per value of case_ids. Requires the parameters of `build_log_parameters`."""
    rows = select(
        func.gen_random_uuid(),
        case_ids,
        CallerPlaceholder.id,
        bindparam("log_action", type_=AccessLog.action.type),
        bindparam("log_at", type_=AccessLog.at.type),
    )
    return insert(AccessLog).from_select(["id", "case_id", "user_id", "action", "at"], rows)


def build_log_parameters(caller: Caller, action: AccessAction) -> dict[str, object]:
    return caller.parameters | {"log_action": action, "log_at": get_current_instant()}


LOG_STATEMENT = build_log_statement(func.unnest(bindparam("case_ids", type_=ARRAY(Uuid))))


async def log_access(
    session: AsyncSession, caller: Caller, case_ids: Collection[UUID], action: AccessAction
) -> None:
    """Write one row per case id, in one statement of the request's transaction."""
    parameters = build_log_parameters(caller, action) | {"case_ids": list(case_ids)}
    await execute_core(session, LOG_STATEMENT, parameters)


async def log_access_and_encode(
    session: AsyncSession,
    caller: Caller,
    case_ids: Collection[UUID],
    action: AccessAction,
    encode_body: Callable[[], bytes],
) -> bytes:
    """Run encode_body in the thread pool while PostgreSQL inserts the rows of `log_access`."""
    encoding_task = asyncio.create_task(run_in_threadpool(encode_body))
    try:
        await log_access(session, caller, case_ids, action)
    finally:
        # A thread cannot be cancelled, so the task is awaited even if the insert fails.
        body = await encoding_task
    return body
