import subprocess
import sys
from contextlib import contextmanager
from uuid import uuid4

from httpx import AsyncClient, AsyncHTTPTransport

from fallnah.sync import live_routes
from tests.concurrency import TIMEOUT_SECONDS
from tests.entries.requests import put_entry
from tests.factories import create_case, create_organisation, update_row
from tests.sync.live import collect_topics, commit_change, create_server_socket, receive_message


@contextmanager
def run_server_process(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", settings.database_url)
    monkeypatch.setenv("JWT_SECRET", settings.jwt_secret.get_secret_value())
    monkeypatch.setenv("MEDIA_DIRECTORY", str(settings.media_directory))
    with create_server_socket() as server_socket:
        descriptor = server_socket.fileno()
        command = [sys.executable, "-m", "uvicorn", "--factory", "fallnah.main:create_app"]
        with subprocess.Popen([*command, f"--fd={descriptor}"], pass_fds=[descriptor]) as process:
            try:
                yield server_socket.getsockname()
            finally:
                process.terminate()


async def test_case_member_receives_the_topic_without_content(
    websocket_factory, worker_client, other_worker_client, case
):
    websocket = await websocket_factory(other_worker_client)

    await put_entry(worker_client, uuid4(), case)

    assert await receive_message(websocket) == {"type": "change", "topic": f"cases/{case.id}"}


async def test_unassigned_worker_receives_no_case_topic(
    websocket_factory, worker_client, case_lead_client, case_lead, organisation
):
    websocket = await websocket_factory(worker_client)

    await put_entry(case_lead_client, uuid4(), await create_case(case_lead))

    assert await collect_topics(websocket, organisation) == []


async def test_manager_receives_a_change_without_recipients(
    websocket_factory, manager_client, organisation
):
    websocket = await websocket_factory(manager_client)

    await commit_change(organisation, "billing")

    assert await collect_topics(websocket, organisation) == ["billing"]


async def test_change_of_another_organisation_is_not_delivered(
    websocket_factory, admin_client, organisation
):
    websocket = await websocket_factory(admin_client)

    await commit_change(await create_organisation(), "organisation", None)

    assert await collect_topics(websocket, organisation) == []


async def test_refused_write_is_not_announced(websocket_factory, worker_client, case, organisation):
    await update_row(case, status="closed")
    websocket = await websocket_factory(worker_client)

    await put_entry(worker_client, uuid4(), case)

    assert await collect_topics(websocket, organisation) == []


async def test_recipient_list_may_exceed_the_notification_payload_limit(
    websocket_factory, worker_client, worker, organisation
):
    websocket = await websocket_factory(worker_client)

    await commit_change(organisation, "time", [*(uuid4() for _ in range(500)), worker.id])

    assert await collect_topics(websocket, organisation) == ["time"]


async def test_idle_socket_receives_heartbeats(websocket_factory, worker_client, monkeypatch):
    monkeypatch.setattr(live_routes, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    websocket = await websocket_factory(worker_client)

    messages = [await receive_message(websocket) for _ in range(2)]

    assert messages == [{"type": "heartbeat"}] * 2


async def test_change_reaches_the_sockets_of_two_server_processes(
    websocket_factory, worker_client, manager_client, case, settings, monkeypatch
):
    with (
        run_server_process(settings, monkeypatch) as first_path,
        run_server_process(settings, monkeypatch) as second_path,
    ):
        first_websocket = await websocket_factory(worker_client, first_path)
        second_websocket = await websocket_factory(worker_client, second_path)

        async with AsyncClient(
            transport=AsyncHTTPTransport(uds=first_path),
            base_url="http://localhost",
            headers=manager_client.headers,
            timeout=TIMEOUT_SECONDS,
        ) as client:
            await put_entry(client, uuid4(), case)

        expected_message = {"type": "change", "topic": f"cases/{case.id}"}
        assert await receive_message(first_websocket) == expected_message
        assert await receive_message(second_websocket) == expected_message
