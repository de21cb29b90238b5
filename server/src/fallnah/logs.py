"""Log configuration for the API and the worker.

An exception's message can quote entry text, a name or a token. The formatter therefore writes an
exception as its type, its error number and its stack frames, whichever library logs it.
"""

import copy
import errno
import logging
import time
import traceback
from contextvars import ContextVar

LOG_FORMAT = "%(asctime)s.%(msecs)03dZ %(levelname)s %(name)s [%(request_id)s] %(message)s"
DATE_FORMAT = "%Y-%m-%dT%H:%M:%S"

# In the worker, the id of the running task.
current_request_id = ContextVar("current_request_id", default="-")
request_logger = logging.getLogger("fallnah.requests")


def describe_exception(error: BaseException) -> str:
    description = type(error).__name__
    if sqlstate := getattr(getattr(error, "orig", error), "sqlstate", None):
        return f"{description}, SQLSTATE {sqlstate}"
    if type(error) is OSError and error.errno:
        return f"{description}, {errno.errorcode.get(error.errno)}"
    if isinstance(reply_code := getattr(error, "code", None), int):
        return f"{description}, code {reply_code}"
    return description


def format_traceback(error: BaseException) -> str:
    """Return the frames of error, of its causes and of its group members, without messages."""
    errors = [error]
    lines = []
    for current_error in errors:
        prefix = "" if current_error is error else "caused by "
        lines.append(f"{prefix}{describe_exception(current_error)}\n")
        lines += traceback.format_tb(current_error.__traceback__)
        causes = [current_error.__cause__ or current_error.__context__]
        if isinstance(current_error, BaseExceptionGroup):
            causes += current_error.exceptions
        errors += [cause for cause in causes if cause is not None and cause not in errors]
    return "".join(lines).rstrip()


class RedactingFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__(LOG_FORMAT, DATE_FORMAT)
        self.converter = time.gmtime

    def format(self, record: logging.LogRecord) -> str:
        record = copy.copy(record)
        record.request_id = current_request_id.get()
        record.asctime = self.formatTime(record, self.datefmt)
        if isinstance(record.args, tuple):
            record.args = tuple(
                describe_exception(argument) if isinstance(argument, BaseException) else argument
                for argument in record.args
            )
        if record.exc_info and record.exc_info[1]:
            # Celery and asyncio repeat the exception's message in the record's own message.
            record.message = format_traceback(record.exc_info[1])
        else:
            # Pydantic's warnings and asyncio's reports quote values after their first line.
            record.message = record.getMessage().partition("\n")[0]
        return self.formatMessage(record)


def configure_logging() -> None:
    """Write the warnings and errors of every logger to stderr, through RedactingFormatter."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    # At DEBUG, uvicorn logs WebSocket frames, the first of which is a token.
    handler.setLevel(logging.INFO)
    logging.basicConfig(handlers=[handler])
    logging.captureWarnings(True)


def redirect_uvicorn_logs() -> None:
    """Pass uvicorn's records to the root handler, except those that contain a raw URL.

    request_logger replaces the access log, so it follows `--log-level` and `--no-access-log`.
    """
    server_logger = logging.getLogger("uvicorn")
    server_logger.handlers.clear()
    server_logger.propagate = True
    logging.getLogger("uvicorn.error").addFilter(
        lambda record: '"WebSocket %s"' not in str(record.msg)
    )
    access_logger = logging.getLogger("uvicorn.access")
    if access_logger.handlers:
        request_logger.setLevel(access_logger.level)
        access_logger.handlers.clear()
