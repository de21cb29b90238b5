import logging
import secrets
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from fallnah.logs import current_request_id, request_logger


def build_common_headers() -> list[tuple[bytes, bytes]]:
    # no-store keeps responses out of the phone's unencrypted HTTP cache.
    return [(b"cache-control", b"no-store"), (b"x-request-id", current_request_id.get().encode())]


class RequestContextMiddleware:
    """Assigns a request id, adds the common response headers and logs the request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "lifespan":
            # Never reset: uvicorn logs an unhandled exception after this call, in the same task.
            current_request_id.set(secrets.token_hex(8))
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = 500

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], *build_common_headers()]
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            log_request(scope, status_code, time.perf_counter() - start_time)


def log_request(scope: Scope, status_code: int, duration_seconds: float) -> None:
    """Log the route's template. The path and the query string are arbitrary client input."""
    request_logger.log(
        logging.ERROR if status_code >= 500 else logging.INFO,
        "%s %s %d %.0f ms",
        scope["method"],
        scope["route"].path if "route" in scope else "-",
        status_code,
        duration_seconds * 1000,
    )
