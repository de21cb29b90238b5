from fastapi import APIRouter, Request, Response

from fallnah.auth import service
from fallnah.auth.dependencies import CurrentCaller
from fallnah.auth.failures import TooManyAttemptsError, record_failure
from fallnah.auth.schemas import ExchangeRequest, ExchangeResponse
from fallnah.config import CurrentSettings
from fallnah.database import DatabaseSession
from fallnah.error_handlers import build_api_error_response

public_router = APIRouter(tags=["auth"])
router = APIRouter(tags=["auth"])


@public_router.post("/auth/exchange", response_model=ExchangeResponse)
async def exchange_code(
    body: ExchangeRequest, request: Request, session: DatabaseSession, settings: CurrentSettings
) -> ExchangeResponse | Response:
    try:
        return await service.exchange_code(session, body, settings.jwt_secret)
    except service.InvalidCodeError as error:
        # The refusal is returned, because raising it would roll back the failure count.
        retry_seconds = await record_failure(session, request.client.host if request.client else "")
        if retry_seconds is None:
            return build_api_error_response(error)
        return build_api_error_response(TooManyAttemptsError(), {"Retry-After": str(retry_seconds)})


@router.delete("/auth/session", status_code=204)
async def delete_session(session: DatabaseSession, caller: CurrentCaller) -> None:
    await service.delete_session(session, caller.session_id)
