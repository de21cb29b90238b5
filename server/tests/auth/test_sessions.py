import datetime as dt
import secrets

import pytest
from pydantic import SecretStr
from sqlalchemy import delete, select

from fallnah.auth.tokens import decode_session_id, encode_token
from fallnah.models.accounts import User, UserSession
from tests.auth.sign_in import get_snapshot_status, sign_in
from tests.concurrency import send_during_transaction
from tests.factories import update_row
from tests.time_tracking.helpers import create_site, post_clock_in

NOW = dt.datetime(2027, 5, 3, 10, tzinfo=dt.UTC)


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Bearer \xe4", b"Basic YTpi"])
async def test_malformed_authorization_header_is_unauthenticated(anonymous_client, header):
    response = await anonymous_client.get("/sync/snapshot", headers={b"Authorization": header})

    assert (response.status_code, response.json()["code"]) == (401, "unauthenticated")


async def test_token_signed_with_another_secret_is_refused(anonymous_client, worker, settings):
    body = await sign_in(anonymous_client, worker)
    session_id = decode_session_id(body["token"], settings.jwt_secret)

    token = encode_token(session_id, SecretStr(secrets.token_hex(32)))
    anonymous_client.headers["Authorization"] = f"Bearer {token}"

    assert await get_snapshot_status(anonymous_client) == 401


async def test_deactivated_user_is_unauthenticated(worker_client, worker):
    await update_row(worker, active=False)

    assert await get_snapshot_status(worker_client) == 401


async def test_role_change_applies_to_an_existing_session(manager_client, manager, case):
    await update_row(manager, role="worker")

    assert (await manager_client.get(f"/cases/{case.id}")).status_code == 403


async def test_sign_out_revokes_only_its_own_session(worker_client, client_factory, worker):
    second_client = await client_factory(worker)

    await worker_client.delete("/auth/session")

    assert await get_snapshot_status(worker_client) == 401
    assert await get_snapshot_status(second_client) == 200


@pytest.mark.parametrize(("idle_days", "expected_status"), [(90, 200), (91, 401)])
async def test_session_expires_after_90_idle_days(
    anonymous_client, worker, time_machine, idle_days, expected_status
):
    time_machine.move_to(NOW, tick=False)
    await sign_in(anonymous_client, worker)

    time_machine.shift(dt.timedelta(days=idle_days))

    assert await get_snapshot_status(anonymous_client) == expected_status


async def test_request_resets_the_idle_timeout(anonymous_client, worker, time_machine):
    time_machine.move_to(NOW, tick=False)
    await sign_in(anonymous_client, worker)
    time_machine.shift(dt.timedelta(days=60))
    await anonymous_client.get("/sync/snapshot")

    time_machine.shift(dt.timedelta(days=60))

    assert await get_snapshot_status(anonymous_client) == 200


@pytest.fixture
async def idle_client(anonymous_client, worker, time_machine):
    """A client of worker whose next request updates last_seen_at."""
    time_machine.move_to(NOW)
    await sign_in(anonymous_client, worker)
    time_machine.shift(dt.timedelta(hours=2))
    return anonymous_client


async def test_last_seen_update_does_not_deadlock_with_deactivation(
    idle_client, manager_client, worker
):
    site = await create_site(worker.org_id)

    responses = await send_during_transaction(
        select(User.id).filter_by(id=worker.id).with_for_update(key_share=True),
        manager_client.post(f"/members/{worker.id}/deactivate"),
        post_clock_in(idle_client, site, "2027-05-03 13:00"),
    )

    assert [response.status_code for response in responses] == [200, 200]


async def test_session_revoked_during_the_last_seen_update_is_unauthenticated(idle_client, worker):
    [status_code] = await send_during_transaction(
        delete(UserSession).filter_by(user_id=worker.id), get_snapshot_status(idle_client)
    )

    assert status_code == 401


async def test_storage_key_is_unchanged_after_sign_out(anonymous_client, worker):
    first_body = await sign_in(anonymous_client, worker)
    await anonymous_client.delete("/auth/session")

    second_body = await sign_in(anonymous_client, worker)

    assert second_body["storageKey"] == first_body["storageKey"]
    assert second_body["storageKeyId"] == first_body["storageKeyId"]


async def test_users_have_different_storage_keys(anonymous_client, worker, other_worker):
    first_body = await sign_in(anonymous_client, worker)

    second_body = await sign_in(anonymous_client, other_worker)

    assert second_body["storageKey"] != first_body["storageKey"]
