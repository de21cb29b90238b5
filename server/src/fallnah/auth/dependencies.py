from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fallnah.access.caller import Caller
from fallnah.auth.tokens import authenticate_token
from fallnah.config import CurrentSettings
from fallnah.database import DatabaseSession
from fallnah.errors import NoAccessError, UnauthenticatedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_caller(
    credentials: BearerCredentials, session: DatabaseSession, settings: CurrentSettings
) -> Caller:
    if credentials is None:
        raise UnauthenticatedError
    return await authenticate_token(session, credentials.credentials, settings.jwt_secret)


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def require_manager(caller: CurrentCaller) -> Caller:
    if not caller.is_manager:
        raise NoAccessError(f"role must be manager or admin, got {caller.role}")
    return caller


CurrentManager = Annotated[Caller, Depends(require_manager)]
