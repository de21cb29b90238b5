import asyncio
from contextlib import AsyncExitStack

import pytest
import uvicorn
from websockets.asyncio.client import unix_connect

from tests.concurrency import TIMEOUT_SECONDS
from tests.sync.live import create_server_socket, receive_message, send_token


@pytest.fixture(scope="module")
async def server_path(app):
    """The socket path of a uvicorn server that runs `app` in the test process."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with create_server_socket() as server_socket:
        task = asyncio.create_task(server.serve([server_socket]))
        yield server_socket.getsockname()
        server.should_exit = True
        await task


@pytest.fixture
async def websocket_factory(server_path):
    async with AsyncExitStack() as exit_stack:

        async def open_websocket(client=None, path=server_path):
            """Connect to path and, if client is given, authenticate with its token."""
            websocket = await exit_stack.enter_async_context(
                unix_connect(path, "ws://localhost/sync/live", open_timeout=TIMEOUT_SECONDS)
            )
            if client:
                await send_token(websocket, client)
                assert await receive_message(websocket) == {"type": "ready"}
            return websocket

        yield open_websocket
