from uuid import UUID

from fastapi import APIRouter

from fallnah.auth.dependencies import CurrentManager
from fallnah.auth.schemas import SignInCodeResponse
from fallnah.database import DatabaseSession
from fallnah.team import service
from fallnah.team.authorization import lock_member
from fallnah.team.schemas import InviteRequest

router = APIRouter(tags=["team"])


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
