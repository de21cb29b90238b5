import asyncio
import errno
import logging
import os
import re
import subprocess
import sys
from dataclasses import dataclass
from uuid import uuid4

import pytest
from aiosmtplib import SMTPRecipientRefused
from httpx import AsyncClient, AsyncHTTPTransport
from websockets.asyncio.client import unix_connect

from fallnah.logs import RedactingFormatter
from tests.auth.sign_in import create_code, exchange_code
from tests.entries.requests import put_entry

CASE_CONTENT = "Kindeswohl"
FAILING_TASK_SCRIPT = """
import sys
from unittest.mock import Mock
from fallnah import cleanup, worker

cleanup.run_cleanup = Mock(side_effect=ValueError(sys.argv[1]))
worker.app.log.setup()
worker.run_cleanup.apply(task_id="task-1")
"""


@dataclass
class Server:
    process: asyncio.subprocess.Process
    client: AsyncClient
    socket_path: str

    async def stop_and_read_log(self):
        await self.client.aclose()
        self.process.terminate()
        output, _ = await self.process.communicate()
        return output.decode()


@pytest.fixture
def environment(settings):
    return os.environ | {
        "DATABASE_URL": settings.database_url,
        "JWT_SECRET": settings.jwt_secret.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
    }


@pytest.fixture
async def server(environment, tmp_path_factory, pytestconfig):
    socket_path = str(tmp_path_factory.mktemp("api") / "socket")
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "uvicorn", "tests.operation.failing_app:app"),
        *(f"--uds={socket_path}", "--log-level=debug"),
        cwd=pytestconfig.rootpath,
        env=environment,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
    )
    await process.stdout.readuntil(b"Uvicorn running")
    client = AsyncClient(transport=AsyncHTTPTransport(uds=socket_path), base_url="http://localhost")
    yield Server(process, client, socket_path)
    if process.returncode is None:
        process.kill()
        await process.wait()


def format_record(message, *arguments, error=None):
    exc_info = (type(error), error, error.__traceback__) if error else None
    record = logging.LogRecord("library", logging.ERROR, "", 0, message, arguments, exc_info)
    return RedactingFormatter().format(record)


async def test_requests_are_logged_without_token_code_name_or_text(server, worker, case):
    code = await create_code(worker)
    token = (await exchange_code(server.client, code)).json()["token"]
    server.client.headers["Authorization"] = f"Bearer {token}"
    response = await put_entry(server.client, uuid4(), case, text=CASE_CONTENT)
    await server.client.get(f"/cases/{CASE_CONTENT}?code={code}")
    await server.client.get(f"/{CASE_CONTENT}")
    async with unix_connect(server.socket_path, f"ws://localhost/sync/live?{token}") as websocket:
        await websocket.send(f'{{"token": "{token}"}}')
        await websocket.recv()

    log = await server.stop_and_read_log()

    assert f"[{response.headers['X-Request-Id']}] PUT /entries/{{entry_id}} 200" in log
    assert not re.search(f"{code}|{token[:20]}|{CASE_CONTENT}|Lena|Nowak", log)


async def test_unexpected_exception_is_logged_without_its_message(server):
    response = await server.client.post("/failures", content=CASE_CONTENT)

    log = await server.stop_and_read_log()

    assert f"[{response.headers['X-Request-Id']}] ValueError\n" in log
    assert "in raise_body" in log
    assert CASE_CONTENT not in log


def test_failed_task_is_logged_without_its_message(environment):
    command = [sys.executable, "-c", FAILING_TASK_SCRIPT, CASE_CONTENT]

    log = subprocess.check_output(command, env=environment, stderr=subprocess.STDOUT, text=True)

    assert "[task-1] ValueError\n" in log
    assert CASE_CONTENT not in log


async def test_request_ids_differ(anonymous_client):
    responses = [await anonymous_client.get("/health") for _ in range(2)]

    assert responses[0].headers["X-Request-Id"] != responses[1].headers["X-Request-Id"]


def test_causes_and_group_members_are_logged_without_messages():
    member = ValueError(CASE_CONTENT)
    member.__cause__ = KeyError(CASE_CONTENT)

    log = format_record(f"failed: {member!r}", error=ExceptionGroup(CASE_CONTENT, [member]))

    assert log.endswith("] ExceptionGroup\ncaused by ValueError\ncaused by KeyError")


@pytest.mark.parametrize(
    ("error", "expected_description"),
    [
        (
            SMTPRecipientRefused(550, "No user", "vogel@example.org"),
            "SMTPRecipientRefused, code 550",
        ),
        (OSError(errno.ENOSPC, "No space", "Nowak.pdf"), "OSError, ENOSPC"),
    ],
)
def test_exception_argument_is_logged_as_type_and_number(error, expected_description):
    assert format_record("failed: %s", error).endswith(f"] failed: {expected_description}")
