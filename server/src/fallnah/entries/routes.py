from typing import Annotated, Any
from uuid import UUID

from fastapi import APIRouter, Query, Response
from fastapi.responses import JSONResponse

from fallnah.access.authorization import authorize_case
from fallnah.access.conflicts import catch_conflict, run_versioned_edit
from fallnah.auth.dependencies import CurrentCaller
from fallnah.database import DatabaseSession
from fallnah.entries import pages, queries, service
from fallnah.entries.schemas import (
    EntryConflictResponse,
    EntryHistoryResponse,
    EntryPage,
    EntryRequest,
    EntryResponse,
)
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.schemas import Version

router = APIRouter(tags=["entries"])

CONFLICT_RESPONSE: dict[int | str, dict[str, Any]] = {409: {"model": EntryConflictResponse}}


@router.put("/entries/{entry_id}", response_model=EntryResponse, responses=CONFLICT_RESPONSE)
async def save_entry(
    entry_id: UUID, body: EntryRequest, session: DatabaseSession, caller: CurrentCaller
) -> EntryResponse | JSONResponse:
    try:
        return await catch_conflict(
            session, caller, service.save_entry(session, caller, entry_id, body)
        )
    except (NoAccessError, RuleViolationError):
        # The request may have been stored before its case was archived or caller was unassigned.
        await session.rollback()
        if entry := await service.acknowledge_replay(session, caller, entry_id, body):
            return entry
        raise


@router.delete("/entries/{entry_id}", response_model=EntryResponse, responses=CONFLICT_RESPONSE)
async def delete_entry(
    entry_id: UUID, version: Version, session: DatabaseSession, caller: CurrentCaller
) -> EntryResponse | JSONResponse:
    try:
        case_id = await queries.get_entry_case_id(session, caller, entry_id)
        return await run_versioned_edit(
            session,
            caller,
            case_id,
            lambda case: service.delete_entry(session, case, entry_id, version),
        )
    except (NoAccessError, RuleViolationError):
        # As in save_entry, the request may have been applied before caller lost access.
        await session.rollback()
        if tombstone := await service.acknowledge_deletion(session, caller, entry_id, version):
            return tombstone
        raise


@router.get("/entries/{entry_id}/history")
async def get_entry_history(
    entry_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> EntryHistoryResponse:
    case_id = await queries.get_entry_case_id(session, caller, entry_id)
    case = await authorize_case(session, caller, case_id, "view")
    return await queries.get_entry_history(session, case, entry_id)


@router.get("/cases/{case_id}/entries", response_model=EntryPage)
async def list_entries(
    case_id: UUID,
    session: DatabaseSession,
    caller: CurrentCaller,
    cursor: str | None = None,
    goal_id: Annotated[UUID | None, Query(alias="goalId")] = None,
) -> Response:
    body = await pages.load_entry_page_json(session, caller, case_id, cursor, goal_id)
    return Response(body, media_type="application/json")
