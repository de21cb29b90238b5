"""Versioned edits of case content. Their 409 returns that content, so it is logged as a view."""

from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

from fastapi.responses import JSONResponse
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase, authorize_case
from fallnah.access.caller import Caller
from fallnah.access.log import log_access
from fallnah.errors import VersionConflictError

Result = TypeVar("Result")


async def run_versioned_edit(
    session: AsyncSession,
    caller: Caller,
    case_id: UUID,
    apply_edit: Callable[[AuthorizedCase], Awaitable[Result]],
) -> Result | JSONResponse:
    async def authorize_and_edit() -> Result:
        return await apply_edit(await authorize_case(session, caller, case_id, "edit"))

    return await catch_conflict(session, caller, authorize_and_edit())


async def catch_conflict(
    session: AsyncSession, caller: Caller, edit: Awaitable[Result]
) -> Result | JSONResponse:
    """Await edit. A conflict is returned: raising would roll its log row back."""
    try:
        return await edit
    except VersionConflictError as conflict:
        await session.rollback()
        await log_access(session, caller, [conflict.case_id], "view")
        return JSONResponse(conflict.body, conflict.status_code)
