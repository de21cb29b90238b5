from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from sqlalchemy import func, select, text

from fallnah.changes import Change
from fallnah.database import POOL_SIZE
from fallnah.sync import listener, live_routes
from tests.factories import fetch_all
from tests.sync.live import commit_change, receive_close_code, receive_topic, send_token

LISTENER_PROCESSES = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :name"
).bindparams(name=listener.APPLICATION_NAME)


@pytest.fixture(autouse=True)
def immediate_reconnect(monkeypatch):
    monkeypatch.setattr(listener, "RECONNECT_DELAY_SECONDS", 0)


async def terminate_listener_connection():
    [process_id] = await fetch_all(LISTENER_PROCESSES)
    await fetch_all(select(func.pg_terminate_backend(process_id)))


async def test_open_sockets_hold_no_pool_connection(app, websocket_factory, worker_client):
    for _ in range(POOL_SIZE + 1):
        await websocket_factory(worker_client)

    assert app.state.engine.pool.checkedout() == 0


async def test_sockets_share_one_listening_connection(
    websocket_factory, worker_client, manager_client
):
    await websocket_factory(worker_client)
    await websocket_factory(manager_client)

    assert len(await fetch_all(LISTENER_PROCESSES)) == 1


async def test_lost_listener_connection_closes_with_1013(websocket_factory, worker_client):
    websocket = await websocket_factory(worker_client)

    await terminate_listener_connection()

    assert await receive_close_code(websocket) == 1013


async def test_listener_reconnects(websocket_factory, manager_client, organisation):
    closed_websocket = await websocket_factory(manager_client)
    await terminate_listener_connection()
    await receive_close_code(closed_websocket)
    websocket = await websocket_factory(manager_client)

    await commit_change(organisation, "billing")

    assert await receive_topic(websocket) == "billing"


async def test_database_fault_during_authentication_closes_with_1013(
    websocket_factory, worker_client, monkeypatch
):
    monkeypatch.setattr(
        live_routes, "authenticate_token", AsyncMock(side_effect=ConnectionRefusedError)
    )
    websocket = await websocket_factory()

    await send_token(websocket, worker_client)

    assert await receive_close_code(websocket) == 1013


async def test_buffer_overflow_closes_the_subscription():
    subscription = listener.Subscription()

    for _ in range(listener.MAX_PENDING_CHANGES + 1):
        subscription.add_change(Change(org_id=uuid4(), topic="time", user_ids=None))

    with pytest.raises(listener.SubscriptionClosedError):
        await subscription.receive_changes(deadline=0)


def build_change(topic, *user_ids):
    return Change(org_id=uuid4(), topic=topic, user_ids=user_ids)


async def test_restricted_subscription_ignores_changes_for_other_users():
    subscription, user_id = listener.Subscription(), uuid4()
    own_change = build_change("time", user_id)
    subscription.restrict_to_recipient(user_id)

    subscription.add_change(build_change("time", uuid4()))
    subscription.add_change(own_change)

    assert await subscription.receive_changes(deadline=0) == [own_change]


async def test_team_change_lifts_the_restriction():
    subscription = listener.Subscription()
    changes = [build_change("team"), build_change("billing")]
    subscription.restrict_to_recipient(uuid4())

    for change in changes:
        subscription.add_change(change)

    assert await subscription.receive_changes(deadline=0) == changes
