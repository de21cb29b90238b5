from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer

from fallnah.access.caller import Caller
from fallnah.auth.tokens import authenticate_token
from fallnah.config import get_settings
from fallnah.database import DatabaseSession
from fallnah.errors import NoAccessError, UnauthenticatedError


class CallerAuthentication(HTTPBearer):
    """The security scheme and the authentication as a single dependency.

    FastAPI resolves a dependency's own dependencies again at each use, even if it is cached.
    """

    async def __call__(self, request: Request, session: DatabaseSession) -> Caller:  # type: ignore[override]
        credentials = await super().__call__(request)
        if credentials is None:
            raise UnauthenticatedError
        settings = await get_settings(request)
        return await authenticate_token(session, credentials.credentials, settings.jwt_secret)


get_caller = CallerAuthentication(scheme_name="HTTPBearer", auto_error=False)
CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def require_manager(caller: CurrentCaller) -> Caller:
    if not caller.is_manager:
        raise NoAccessError(f"role must be manager or admin, got {caller.role}")
    return caller


CurrentManager = Annotated[Caller, Depends(require_manager)]
