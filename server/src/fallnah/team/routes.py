from uuid import UUID

from fastapi import APIRouter

from fallnah.auth.dependencies import CurrentCaller, CurrentManager
from fallnah.auth.schemas import SignInCodeResponse
from fallnah.database import DatabaseSession
from fallnah.schemas import Month
from fallnah.team import hours, queries, service
from fallnah.team.authorization import authorize_member_view, lock_member
from fallnah.team.schemas import (
    CaseHoursResponse,
    InviteRequest,
    MemberPatch,
    MemberResponse,
    MemberVisitList,
    RoleRequest,
    RoleResponse,
    TeamHoursResponse,
    TeamResponse,
    UnattendedVisitList,
)
from fallnah.time_tracking import targets
from fallnah.time_tracking.schemas import TargetRequest

router = APIRouter(tags=["team"])


@router.get("/me/hours")
async def get_own_hours(
    month: Month, session: DatabaseSession, caller: CurrentCaller
) -> CaseHoursResponse:
    return await hours.get_case_hours(session, caller, caller.id, month)


@router.get("/team/hours")
async def get_team_hours(
    month: Month, session: DatabaseSession, caller: CurrentManager
) -> TeamHoursResponse:
    return await hours.get_team_hours(session, caller, month)


@router.get("/team/unattended-visits")
async def list_unattended_visits(
    session: DatabaseSession, caller: CurrentManager
) -> UnattendedVisitList:
    return await queries.list_unattended_visits(session, caller)


@router.get("/team")
async def get_team(month: Month, session: DatabaseSession, caller: CurrentManager) -> TeamResponse:
    return await queries.get_team(session, caller, month)


@router.post("/invites")
async def create_invite(
    body: InviteRequest, session: DatabaseSession, caller: CurrentManager
) -> SignInCodeResponse:
    return await service.create_invite(session, caller, body)


@router.post("/members/{user_id}/sign-in-code")
async def replace_sign_in_code(
    user_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> SignInCodeResponse:
    member = await lock_member(session, caller, user_id)
    return await service.replace_sign_in_code(session, caller, member)


@router.get("/members/{user_id}")
async def get_member(
    user_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> MemberResponse:
    member = await authorize_member_view(session, caller, user_id)
    return await queries.get_member(session, member, caller.timezone)


@router.get("/members/{user_id}/hours")
async def get_member_hours(
    user_id: UUID, month: Month, session: DatabaseSession, caller: CurrentManager
) -> CaseHoursResponse:
    member = await authorize_member_view(session, caller, user_id)
    return await hours.get_case_hours(session, caller, member.id, month)


@router.get("/members/{user_id}/undocumented-visits")
async def list_member_undocumented_visits(
    user_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> MemberVisitList:
    member = await authorize_member_view(session, caller, user_id)
    return await queries.list_undocumented_visits(session, caller, member)


@router.patch("/members/{user_id}")
async def update_member(
    user_id: UUID, body: MemberPatch, session: DatabaseSession, caller: CurrentManager
) -> MemberResponse:
    member = await lock_member(session, caller, user_id)
    await service.update_member(session, member, body)
    return await queries.get_member(session, member, caller.timezone)


@router.put("/members/{user_id}/role")
async def change_role(
    user_id: UUID, body: RoleRequest, session: DatabaseSession, caller: CurrentManager
) -> RoleResponse:
    member = await lock_member(session, caller, user_id)
    sign_in_code = await service.change_role(session, caller, member, body.role)
    return RoleResponse(
        member=await queries.get_member(session, member, caller.timezone), sign_in_code=sign_in_code
    )


@router.post("/members/{user_id}/deactivate")
async def deactivate_member(
    user_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> MemberResponse:
    member = await lock_member(session, caller, user_id)
    await service.deactivate_member(session, member)
    return await queries.get_member(session, member, caller.timezone)


@router.post("/members/{user_id}/reactivate")
async def reactivate_member(
    user_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> MemberResponse:
    member = await lock_member(session, caller, user_id)
    await service.reactivate_member(session, member, caller.timezone)
    return await queries.get_member(session, member, caller.timezone)


@router.post("/members/{user_id}/targets")
async def save_target(
    user_id: UUID, body: TargetRequest, session: DatabaseSession, caller: CurrentManager
) -> MemberResponse:
    member = await lock_member(session, caller, user_id)
    await targets.save_target(session, member, body, caller.timezone)
    return await queries.get_member(session, member, caller.timezone)


@router.delete("/members/{user_id}/targets/{target_id}", status_code=204)
async def delete_target(
    user_id: UUID, target_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> None:
    member = await lock_member(session, caller, user_id)
    await targets.delete_target(session, member, target_id)
