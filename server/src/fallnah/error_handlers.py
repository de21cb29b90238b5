"""Maps exceptions to `{code, message}` responses."""

import logging
from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

from asyncpg import InterfaceError, PostgresError
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from fallnah.errors import ApiError

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5


def format_validation_error(error: Mapping[str, Any]) -> str:
    """Name the parameter, and its value only if numeric: strings can be case content."""
    parameter = ".".join(str(part) for part in error["loc"][1:]) or error["loc"][0]
    value = error.get("input")
    suffix = f", got {value}" if isinstance(value, int | float) else ""
    return f"{parameter}: {error['msg']}{suffix}"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return JSONResponse(error.body, error.status_code)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        details = error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        message = "; ".join(format_validation_error(detail) for detail in details)
        return JSONResponse({"code": "invalid_input", "message": message}, 422)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = {"code": HTTPStatus(error.status_code).name.lower(), "message": error.detail}
        return JSONResponse(body, error.status_code, error.headers)

    @app.exception_handler(DBAPIError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(OSError)
    @app.exception_handler(PoolTimeoutError)
    @app.exception_handler(PostgresError)
    async def handle_storage_fault(_: Request, error: Exception) -> JSONResponse:
        # PostgreSQL quotes row values in its messages, so only the exception type is logged.
        logger.error("storage fault: %s", type(error).__name__)
        body = {"code": "unavailable", "message": "database or media storage is unavailable"}
        return JSONResponse(body, 503)
