import asyncio
import datetime as dt
import hashlib
import re

import pytest
from sqlalchemy import select, update

from fallnah.auth.rules import generate_code, hash_code
from fallnah.auth.service import revoke_access
from fallnah.models.accounts import Invite, User
from tests.auth.sign_in import create_code, exchange_code, get_snapshot_status, sign_in
from tests.concurrency import send_during_transaction
from tests.factories import fetch_all, session_factory, update_row

NOW = dt.datetime(2027, 5, 3, 10, tzinfo=dt.UTC)


@pytest.fixture
async def code(worker, time_machine):
    time_machine.move_to(NOW, tick=False)
    return await create_code(worker)


def test_code_has_20_crockford_characters():
    assert re.fullmatch(r"[0-9A-HJKMNP-TV-Z]{20}", generate_code().replace("-", ""))


@pytest.mark.parametrize("typed_code", ["ab01-cd11", " AB01 CD11\n", "AB01–CD11", "ABO1CDIl"])
def test_hash_ignores_letter_case_separators_and_confusable_letters(typed_code):
    assert hash_code(typed_code) == hash_code("AB01-CD11")


async def test_code_is_stored_as_its_sha256(code, worker):
    stored_hashes = await fetch_all(select(Invite.code_hash).where(Invite.user_id == worker.id))

    assert stored_hashes == [hashlib.sha256(code.replace("-", "").encode()).hexdigest()]


async def test_exchange_starts_a_session_of_the_invited_user(anonymous_client, worker):
    await sign_in(anonymous_client, worker)

    response = await anonymous_client.get("/sync/snapshot")

    assert response.json()["user"]["id"] == str(worker.id)


@pytest.mark.parametrize(
    "scanned_text", ["", "AAAA" * 5, "a\x00b", pytest.param("a" * 2000, id="long")]
)
async def test_unknown_code_is_invalid(anonymous_client, scanned_text):
    response = await exchange_code(anonymous_client, scanned_text)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_code")


@pytest.mark.parametrize("attempt_ids", [(None, None), ("first", None), ("first", "second")])
async def test_code_is_single_use(anonymous_client, code, attempt_ids):
    responses = [
        await exchange_code(anonymous_client, code, attempt_id) for attempt_id in attempt_ids
    ]

    assert [response.status_code for response in responses] == [200, 400]


@pytest.mark.parametrize(("offset_seconds", "expected_status"), [(-1, 200), (0, 400)])
async def test_code_expires_after_7_days(
    anonymous_client, code, time_machine, offset_seconds, expected_status
):
    time_machine.shift(dt.timedelta(days=7, seconds=offset_seconds))

    assert (await exchange_code(anonymous_client, code)).status_code == expected_status


async def test_one_of_simultaneous_exchanges_succeeds(anonymous_client, code):
    responses = await asyncio.gather(*(exchange_code(anonymous_client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


async def test_simultaneous_exchanges_of_two_codes_do_not_deadlock(anonymous_client, code, worker):
    second_code = await create_code(worker)

    responses = await send_during_transaction(
        select(User).where(User.id == worker.id).with_for_update(),
        exchange_code(anonymous_client, code),
        exchange_code(anonymous_client, second_code),
    )

    assert sorted(response.status_code for response in responses) == [200, 400]


async def test_retry_of_an_attempt_returns_the_same_session(anonymous_client, code):
    first_response = await exchange_code(anonymous_client, code, "attempt")

    second_response = await exchange_code(anonymous_client, code, "attempt")

    assert second_response.json()["token"] == first_response.json()["token"]


@pytest.mark.parametrize(("delay_seconds", "expected_status"), [(600, 200), (601, 400)])
async def test_retry_is_accepted_for_10_minutes(
    anonymous_client, code, time_machine, delay_seconds, expected_status
):
    await exchange_code(anonymous_client, code, "attempt")
    time_machine.shift(delay_seconds)

    assert (await exchange_code(anonymous_client, code, "attempt")).status_code == expected_status


async def test_retry_does_not_restore_a_revoked_session(anonymous_client, code, worker):
    await exchange_code(anonymous_client, code, "attempt")
    async with session_factory.begin() as session:
        await revoke_access(session, worker)

    assert (await exchange_code(anonymous_client, code, "attempt")).status_code == 400


async def test_code_of_a_deactivated_user_is_invalid(anonymous_client, code, worker):
    await update_row(worker, active=False)

    assert (await exchange_code(anonymous_client, code)).status_code == 400


async def test_exchange_during_a_deactivation_is_refused(anonymous_client, code, worker):
    [response] = await send_during_transaction(
        update(User).where(User.id == worker.id).values(active=False),
        exchange_code(anonymous_client, code),
    )

    assert response.status_code == 400


async def test_code_revokes_earlier_sessions_only_when_used(anonymous_client, worker_client, code):
    status_before_use = await get_snapshot_status(worker_client)

    await exchange_code(anonymous_client, code)

    assert (status_before_use, await get_snapshot_status(worker_client)) == (200, 401)


async def test_later_sign_in_keeps_the_first_sign_in_time(
    anonymous_client, code, worker, time_machine
):
    await exchange_code(anonymous_client, code)
    time_machine.shift(dt.timedelta(days=1))

    await sign_in(anonymous_client, worker)

    assert await fetch_all(select(User.first_signed_in_at).where(User.id == worker.id)) == [NOW]
