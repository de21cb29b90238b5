import asyncio
from contextlib import suppress

import pytest
from websockets.exceptions import ConnectionClosed

from fallnah.auth.service import revoke_access
from fallnah.sync import live_routes
from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import session_factory, update_row
from tests.sync.live import collect_topics, commit_change, receive_close_code, receive_message


async def test_invalid_token_closes_with_4401(websocket_factory):
    websocket = await websocket_factory()

    await websocket.send('{"token": "ungültig"}')

    assert await receive_close_code(websocket) == 4401


@pytest.mark.parametrize("message", ["text", "[]", "{}", '{"token": null}', b"\xff"])
async def test_malformed_first_message_closes_with_1008(websocket_factory, message):
    websocket = await websocket_factory()

    await websocket.send(message)

    assert await receive_close_code(websocket) == 1008


async def test_token_timeout_closes_with_1008(websocket_factory, monkeypatch):
    monkeypatch.setattr(live_routes, "TOKEN_TIMEOUT_SECONDS", 0)

    assert await receive_close_code(await websocket_factory()) == 1008


async def test_revocation_closes_with_4401(websocket_factory, worker_client, worker):
    websocket = await websocket_factory(worker_client)

    async with session_factory.begin() as session:
        await revoke_access(session, worker)

    assert await receive_close_code(websocket) == 4401


async def test_signed_out_session_receives_no_further_change(
    websocket_factory, worker_client, organisation
):
    websocket = await websocket_factory(worker_client)
    await worker_client.delete("/auth/session")

    await commit_change(organisation, "organisation", None)

    assert await receive_close_code(websocket) == 4401


async def test_heartbeat_detects_an_unannounced_deactivation(
    websocket_factory, worker_client, worker, monkeypatch
):
    monkeypatch.setattr(live_routes, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    websocket = await websocket_factory(worker_client)

    await update_row(worker, active=False)

    with suppress(ConnectionClosed):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            while True:
                assert await receive_message(websocket) == {"type": "heartbeat"}
    assert websocket.close_code == 4401


async def test_demoted_manager_receives_no_manager_topic(
    websocket_factory, manager_client, manager, organisation
):
    websocket = await websocket_factory(manager_client)
    await update_row(manager, role="worker")

    await commit_change(organisation, "billing")

    assert await collect_topics(websocket, organisation) == []


async def test_promoted_worker_receives_manager_topics(
    websocket_factory, worker_client, worker, organisation
):
    websocket = await websocket_factory(worker_client)
    await update_row(worker, role="manager")

    await commit_change(organisation, "team")
    await commit_change(organisation, "billing")

    assert await collect_topics(websocket, organisation) == ["team", "billing"]
