from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query
from fastapi.responses import JSONResponse

from fallnah.access.authorization import authorize_case
from fallnah.access.conflicts import run_versioned_edit
from fallnah.auth.dependencies import CurrentCaller, CurrentManager
from fallnah.cases import access_log, archive, lifecycle, queries, service
from fallnah.cases.schemas import (
    AccessLogPage,
    ArchivedCasePage,
    ArchiveSearchRequest,
    CaseConflictResponse,
    CaseCreateRequest,
    CaseResponse,
    CaseUpdateRequest,
    GoalStateRequest,
)
from fallnah.database import DatabaseSession

router = APIRouter(tags=["cases"])

CONFLICT_RESPONSE: dict[int | str, dict[str, Any]] = {409: {"model": CaseConflictResponse}}


@router.post("/cases", response_model=CaseResponse, responses=CONFLICT_RESPONSE)
async def create_case(
    body: CaseCreateRequest, session: DatabaseSession, caller: CurrentManager
) -> CaseResponse | JSONResponse:
    """A repeated `id` edits version 1, so a retry after a lost response creates no second case."""
    if created_case := await service.create_case(session, caller, body):
        return created_case
    return await run_versioned_edit(
        session,
        caller,
        body.id,
        lambda case: service.update_case(session, case, body, base_version=1),
    )


@router.get("/cases/{case_id}")
async def get_case(case_id: UUID, session: DatabaseSession, caller: CurrentCaller) -> CaseResponse:
    case = await authorize_case(session, caller, case_id, "view")
    return await queries.get_case(session, case)


@router.put("/cases/{case_id}", response_model=CaseResponse, responses=CONFLICT_RESPONSE)
async def update_case(
    case_id: UUID, body: CaseUpdateRequest, session: DatabaseSession, caller: CurrentManager
) -> CaseResponse | JSONResponse:
    return await run_versioned_edit(
        session,
        caller,
        case_id,
        lambda case: service.update_case(session, case, body, body.version),
    )


@router.patch("/cases/{case_id}/goals/{goal_id}")
async def set_goal_achieved(
    case_id: UUID,
    goal_id: UUID,
    body: GoalStateRequest,
    session: DatabaseSession,
    caller: CurrentCaller,
) -> CaseResponse:
    """For managers and the case lead."""
    case = await authorize_case(session, caller, case_id, "edit")
    return await service.set_goal_achieved(session, case, goal_id, achieved=body.achieved)


@router.post("/cases/{case_id}/close")
async def close_case(
    case_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> CaseResponse:
    case = await authorize_case(session, caller, case_id, "edit")
    return await lifecycle.change_status(session, case, lifecycle.CLOSE)


@router.post("/cases/{case_id}/reopen")
async def reopen_case(
    case_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> CaseResponse:
    case = await authorize_case(session, caller, case_id, "edit")
    return await lifecycle.change_status(session, case, lifecycle.REOPEN)


@router.post("/cases/{case_id}/archive")
async def archive_case(
    case_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> CaseResponse:
    case = await authorize_case(session, caller, case_id, "edit", allow_archived_edit=True)
    return await lifecycle.change_status(session, case, lifecycle.ARCHIVE)


@router.post("/cases/{case_id}/restore")
async def restore_case(
    case_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> CaseResponse:
    case = await authorize_case(session, caller, case_id, "edit", allow_archived_edit=True)
    return await lifecycle.change_status(session, case, lifecycle.RESTORE)


@router.post("/archive/search")
async def search_archive(
    body: ArchiveSearchRequest, session: DatabaseSession, caller: CurrentManager
) -> ArchivedCasePage:
    """A POST, because a client's name in a URL would reach the logs of servers and proxies."""
    return await archive.search_archive(session, caller, body)


@router.get("/cases/{case_id}/access-log")
async def list_accesses(
    case_id: UUID,
    session: DatabaseSession,
    caller: CurrentManager,
    cursor: str | None = None,
    include_sync: Annotated[bool, Query(alias="includeSync")] = False,
) -> AccessLogPage:
    case = await authorize_case(session, caller, case_id, "view")
    return await access_log.list_accesses(session, case, cursor, include_sync=include_sync)
