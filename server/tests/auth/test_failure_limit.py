import asyncio
import datetime as dt

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import select
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from fallnah.auth.failures import MAX_FAILURE_COUNT, WINDOW_SECONDS, get_client_network
from fallnah.cleanup import delete_expired_credentials
from fallnah.dates import get_current_instant
from fallnah.main import create_app
from fallnah.models.accounts import SignInFailureWindow
from tests.auth.sign_in import create_code, exchange_code
from tests.factories import fetch_all, session_factory

PROXY_ADDRESS = "127.0.0.1"
OFFICE_ADDRESS = "192.0.2.10"


def build_client(app, forwarded_for, peer_address=PROXY_ADDRESS):
    return AsyncClient(
        transport=ASGITransport(
            ProxyHeadersMiddleware(app, PROXY_ADDRESS), client=(peer_address, 1)
        ),
        base_url="http://localhost",
        headers={"X-Forwarded-For": forwarded_for},
    )


async def get_failure_status(client):
    return (await exchange_code(client, "unknown")).status_code


@pytest.fixture
async def limited_client(app, time_machine):
    time_machine.move_to(get_current_instant(), tick=False)
    client = build_client(app, OFFICE_ADDRESS)
    for _ in range(MAX_FAILURE_COUNT):
        assert await get_failure_status(client) == 400
    return client


async def test_failure_past_the_limit_is_429(limited_client):
    response = await exchange_code(limited_client, "unknown")

    assert (response.status_code, response.json()["code"]) == (429, "too_many_attempts")
    assert response.headers["Retry-After"] == str(WINDOW_SECONDS)


async def test_valid_code_from_a_limited_address_is_accepted(limited_client, worker):
    assert (await exchange_code(limited_client, await create_code(worker))).status_code == 200


async def test_refused_attempt_does_not_extend_the_window(limited_client, time_machine):
    time_machine.shift(dt.timedelta(seconds=WINDOW_SECONDS - 1))
    assert await get_failure_status(limited_client) == 429

    time_machine.shift(dt.timedelta(seconds=2))

    assert await get_failure_status(limited_client) == 400


async def test_other_address_behind_the_proxy_is_not_limited(app, limited_client):
    assert await get_failure_status(build_client(app, "192.0.2.11")) == 400


async def test_forwarded_address_from_an_untrusted_peer_is_ignored(app, limited_client):
    client = build_client(app, "192.0.2.11", peer_address=OFFICE_ADDRESS)

    assert await get_failure_status(client) == 429


async def test_limit_applies_to_another_app_instance(settings, limited_client):
    other_app = create_app(settings)

    async with other_app.router.lifespan_context(other_app):
        assert await get_failure_status(build_client(other_app, OFFICE_ADDRESS)) == 429


async def test_concurrent_failures_are_all_counted(app):
    client = build_client(app, OFFICE_ADDRESS)

    statuses = await asyncio.gather(*(get_failure_status(client) for _ in range(25)))

    assert statuses.count(400) == MAX_FAILURE_COUNT


async def test_cleanup_deletes_the_address_after_its_window(limited_client, time_machine):
    time_machine.shift(dt.timedelta(seconds=WINDOW_SECONDS + 1))

    async with session_factory.begin() as session:
        await delete_expired_credentials(session)

    assert OFFICE_ADDRESS not in await fetch_all(select(SignInFailureWindow.network))


@pytest.mark.parametrize(
    ("client_host", "expected_network"),
    [
        ("192.0.2.10", "192.0.2.10"),
        ("::ffff:192.0.2.10", "192.0.2.10"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
        ("", "unknown"),
    ],
)
def test_client_network(client_host, expected_network):
    assert get_client_network(client_host) == expected_network
