from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fallnah.error_handlers import build_http_error_response


class NoStoreMiddleware:
    """Keeps responses out of the phone's unencrypted HTTP cache."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)


class ContentLengthLimitMiddleware:
    """Refuses an oversized Content-Length as `{code, message}`.

    Starlette's RequestBodyLimitMiddleware, which also limits chunked bodies, answers such a
    request in plain text and bypasses the exception handlers.
    """

    def __init__(self, app: ASGIApp, max_body_size: int) -> None:
        self.app = app
        self.max_body_size = max_body_size

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            content_length = Headers(scope=scope).get("Content-Length", "")
            if content_length.isdecimal() and int(content_length) > self.max_body_size:
                message = f"Content-Length {content_length} exceeds {self.max_body_size} bytes"
                await build_http_error_response(413, message)(scope, receive, send)
                return
        await self.app(scope, receive, send)
