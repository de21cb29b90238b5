"""WebSocket clients for servers that listen on a Unix socket, which needs no free port."""

import asyncio
import json
import socket
from contextlib import contextmanager
from tempfile import TemporaryDirectory

import pytest
from websockets.exceptions import ConnectionClosed

from fallnah.changes import publish_change
from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import session_factory


@contextmanager
def create_server_socket():
    # pytest's tmp_path can exceed the length limit of a socket path.
    with TemporaryDirectory() as directory, socket.socket(socket.AF_UNIX) as server_socket:
        server_socket.bind(f"{directory}/socket")
        server_socket.listen()
        yield server_socket


async def send_token(websocket, client):
    token = client.headers["Authorization"].removeprefix("Bearer ")
    await websocket.send(json.dumps({"token": token}))


async def receive_message(websocket):
    return json.loads(await asyncio.wait_for(websocket.recv(), TIMEOUT_SECONDS))


async def receive_topic(websocket):
    return (await receive_message(websocket))["topic"]


async def receive_close_code(websocket):
    """Fail if a message arrives before the close frame."""
    with pytest.raises(ConnectionClosed):
        await receive_message(websocket)
    return websocket.close_code


async def commit_change(organisation, topic, user_ids=()):
    async with session_factory.begin() as session:
        await publish_change(session, organisation.id, topic, user_ids)


async def collect_topics(websocket, organisation):
    """Return the topics committed so far, by reading up to a sentinel that every member gets."""
    await commit_change(organisation, "sentinel", None)
    topics = []
    while (topic := await receive_topic(websocket)) != "sentinel":
        topics.append(topic)
    return topics
