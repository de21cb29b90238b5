from uuid import UUID

from fastapi import APIRouter

from fallnah.auth.dependencies import CurrentCaller, CurrentManager
from fallnah.database import DatabaseSession
from fallnah.models.time_tracking import Absence
from fallnah.schemas import Month
from fallnah.team.authorization import authorize_member_view, lock_member
from fallnah.time_tracking import absences, corrections, service, time_account
from fallnah.time_tracking.schemas import (
    AbsenceList,
    AbsenceRequest,
    AbsenceResponse,
    ClockEventRequest,
    ClockEventResponse,
    SessionRemovalRequest,
    TimeAccountResponse,
    WorkSessionRequest,
    WorkSessionResponse,
)

router = APIRouter(tags=["time tracking"])


@router.post("/clock-events")
async def save_clock_event(
    body: ClockEventRequest, session: DatabaseSession, caller: CurrentCaller
) -> ClockEventResponse:
    return await service.save_clock_event(session, caller, body)


@router.put("/work-sessions/{work_session_id}")
async def save_work_session(
    work_session_id: UUID, body: WorkSessionRequest, session: DatabaseSession, caller: CurrentCaller
) -> WorkSessionResponse:
    return await corrections.save_work_session(session, caller, work_session_id, body)


@router.post("/work-sessions/{work_session_id}/remove", status_code=204)
async def remove_work_session(
    work_session_id: UUID,
    body: SessionRemovalRequest,
    session: DatabaseSession,
    caller: CurrentCaller,
) -> None:
    await corrections.remove_work_session(session, caller, work_session_id, body.reason)


@router.get("/me/time-account")
async def get_own_time_account(
    month: Month, session: DatabaseSession, caller: CurrentCaller
) -> TimeAccountResponse:
    member = await authorize_member_view(session, caller, caller.id)
    return await time_account.get_time_account(session, member, month)


@router.get("/members/{user_id}/time-account")
async def get_member_time_account(
    user_id: UUID, month: Month, session: DatabaseSession, caller: CurrentManager
) -> TimeAccountResponse:
    member = await authorize_member_view(session, caller, user_id)
    return await time_account.get_time_account(session, member, month)


@router.get("/me/absences")
async def list_own_absences(session: DatabaseSession, caller: CurrentCaller) -> AbsenceList:
    return AbsenceList(items=await absences.load_absences(session, Absence.user_id == caller.id))


@router.post("/members/{user_id}/absences")
async def create_absence(
    user_id: UUID, body: AbsenceRequest, session: DatabaseSession, caller: CurrentManager
) -> AbsenceResponse:
    member = await lock_member(session, caller, user_id)
    return await absences.create_absence(session, member, body)


@router.delete("/members/{user_id}/absences/{absence_id}", status_code=204)
async def delete_absence(
    user_id: UUID, absence_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> None:
    member = await lock_member(session, caller, user_id)
    await absences.delete_absence(session, member, absence_id)
