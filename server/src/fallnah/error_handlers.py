"""Maps exceptions to `{code, message}` responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from starlette.exceptions import HTTPException

from fallnah.database import STORAGE_ERRORS
from fallnah.errors import ApiError
from fallnah.logs import describe_exception
from fallnah.middleware import build_common_headers

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5
# Data exception, constraint violation, invalid statement, exceeded limit and trigger exception.
DETERMINISTIC_SQLSTATE_CLASSES = ("22", "23", "42", "54", "P0")


def format_validation_error(error: Mapping[str, Any]) -> str:
    """Name the parameter, and its value only if numeric: strings can be case content."""
    parameter = ".".join(str(part) for part in error["loc"][1:]) or error["loc"][0]
    value = error.get("input")
    is_numeric = isinstance(value, int | float) and error["type"] != "string_type"
    suffix = f", got {value}" if is_numeric else ""
    return f"{parameter}: {error['msg']}{suffix}"


def build_api_error_response(
    error: ApiError, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.body, error.status_code, headers)


def build_http_error_response(
    status_code: int, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    # The name of HTTPStatus(413) depends on the Python version.
    code = "content_too_large" if status_code == 413 else HTTPStatus(status_code).name.lower()
    return JSONResponse({"code": code, "message": message}, status_code, headers)


async def handle_storage_error(_: Request, error: Exception) -> JSONResponse:
    """Return 503 for an outage, and 500 for a statement that would fail again.

    The app's outbox lets other items pass one that repeatedly gets 500, but waits behind a 503.
    """
    sqlstate = getattr(error.orig, "sqlstate", None) if isinstance(error, DBAPIError) else None
    # PostgreSQL quotes row values in its messages, so the message is not logged.
    logger.error("storage error: %s", describe_exception(error))
    if sqlstate and sqlstate.startswith(DETERMINISTIC_SQLSTATE_CLASSES):
        return build_http_error_response(500, f"statement failed with SQLSTATE {sqlstate}")
    body = {"code": "unavailable", "message": "database or media storage is unavailable"}
    return JSONResponse(body, 503)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_api_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        message = "; ".join(format_validation_error(detail) for detail in details)
        return JSONResponse({"code": "invalid_input", "message": message}, 422)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a full spool directory as 400, which the app's outbox would not retry.
        if isinstance(error.__cause__, OSError):
            return await handle_storage_error(request, error.__cause__)
        return build_http_error_response(error.status_code, error.detail, error.headers)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette runs this handler outside every middleware, including RequestContextMiddleware.
        response = build_http_error_response(500, "unexpected error")
        response.raw_headers += build_common_headers()
        return response

    for error_type in STORAGE_ERRORS:
        app.add_exception_handler(error_type, handle_storage_error)
