"""Middleware that bounds the memory used by request bodies.

FastAPI reads a body before it runs any dependency, so these checks cannot be dependencies.
"""

import asyncio
from contextlib import AsyncExitStack

from fastapi.security.utils import get_authorization_scheme_param
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fallnah.auth.tokens import decode_session_id
from fallnah.error_handlers import build_api_error_response, build_http_error_response
from fallnah.errors import UnauthenticatedError

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES_BY_PATH = {"/attachments": 16 * 1024 * 1024, "/service-records": 4 * 1024 * 1024}
MAX_BODY_BYTES_BY_PATH = {"/auth/exchange": 32 * 1024, **MAX_UPLOAD_BYTES_BY_PATH}
MAX_FORM_FIELD_COUNT = 10
MAX_CONCURRENT_UPLOADS = 3
MAX_WEBSOCKET_MESSAGE_BYTES = 4096


class BodyLimitMiddleware:
    """Refuses an oversized body as `{code, message}`; FastAPI's max_body_size sends plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        max_byte_count = MAX_BODY_BYTES_BY_PATH.get(get_route_path(scope), MAX_JSON_BYTES)
        error_message = f"body must have at most {max_byte_count} bytes"
        content_length = Headers(scope=scope).get("Content-Length", "")
        if content_length.isdecimal() and int(content_length) > max_byte_count:
            response = build_http_error_response(413, f"{error_message}, got {content_length}")
            await response(scope, receive, send)
            return
        byte_count = 0

        async def receive_with_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > max_byte_count:
                raise HTTPException(413, error_message)
            return message

        await self.app(scope, receive_with_limit, send)


class UploadLimitMiddleware:
    """Reads an upload only with a signed token, and processes MAX_CONCURRENT_UPLOADS at a time.

    An upload acquires the semaphore with its last chunk, so a slow connection delays no other
    upload. While it waits, its file is spooled to disk and it holds no database connection.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app
        self.semaphore = asyncio.Semaphore(MAX_CONCURRENT_UPLOADS)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or get_route_path(scope) not in MAX_UPLOAD_BYTES_BY_PATH:
            await self.app(scope, receive, send)
            return
        _, token = get_authorization_scheme_param(Headers(scope=scope).get("Authorization"))
        try:
            decode_session_id(token, scope["app"].state.settings.jwt_secret)
        except UnauthenticatedError as error:
            await build_api_error_response(error)(scope, receive, send)
            return

        async with AsyncExitStack() as exit_stack:

            async def receive_and_acquire_semaphore() -> Message:
                message = await receive()
                if message["type"] == "http.request" and not message.get("more_body"):
                    await exit_stack.enter_async_context(self.semaphore)
                return message

            await self.app(scope, receive_and_acquire_semaphore, send)


def get_route_path(scope: Scope) -> str:
    return str(scope["path"]).removeprefix(scope.get("root_path", ""))
