from fastapi import APIRouter

from fallnah.auth import service
from fallnah.auth.dependencies import CurrentCaller
from fallnah.auth.schemas import ExchangeRequest, ExchangeResponse
from fallnah.config import CurrentSettings
from fallnah.database import DatabaseSession

public_router = APIRouter(tags=["auth"])
router = APIRouter(tags=["auth"])


@public_router.post("/auth/exchange")
async def exchange_code(
    body: ExchangeRequest, session: DatabaseSession, settings: CurrentSettings
) -> ExchangeResponse:
    return await service.exchange_code(session, body, settings.jwt_secret)


@router.delete("/auth/session", status_code=204)
async def delete_session(session: DatabaseSession, caller: CurrentCaller) -> None:
    await service.delete_session(session, caller.session_id)
