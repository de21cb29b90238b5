import hashlib

from tests.time_tracking.helpers import (
    parse_local_time,
    post_clock_in,
    post_event,
    record_session,
)


async def fetch_clock(client):
    return (await client.get("/sync/snapshot")).json()["clock"]


async def test_snapshot_has_the_token_hash_but_not_the_token(worker_client, site):
    response = await worker_client.get("/sync/snapshot")

    [summary] = response.json()["sites"]
    assert summary["qrTokenHash"] == hashlib.sha256(site.qr_token.encode()).hexdigest()
    assert site.qr_token not in response.text


async def test_event_response_equals_the_clock_of_the_snapshot(worker_client, site):
    await post_clock_in(worker_client, site, "08:00")

    response = await post_event(worker_client, "breakStart", "12:00")

    assert response.json()["clock"] == await fetch_clock(worker_client)


async def test_etag_is_stable_while_a_session_runs_and_expires(worker_client, site, time_machine):
    await post_clock_in(worker_client, site, "06:00")
    etag = (await worker_client.get("/sync/snapshot")).headers["ETag"]
    time_machine.move_to(parse_local_time("23:00"))

    response = await worker_client.get("/sync/snapshot", headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_clock_lists_the_sessions_of_yesterday_and_today(worker_client, site):
    for date in ("2027-05-08", "2027-05-09", "2027-05-10"):
        await record_session(worker_client, site, f"{date} 08:00", f"{date} 12:00")

    clock = await fetch_clock(worker_client)

    assert [item["date"] for item in clock["sessions"]] == ["2027-05-09", "2027-05-10"]


async def test_old_session_without_an_end_is_the_open_session(worker_client, site):
    await post_clock_in(worker_client, site, "2027-05-03 08:00")

    assert (await fetch_clock(worker_client))["openSession"]["date"] == "2027-05-03"


async def test_session_followed_by_another_is_unclosed_and_not_open(worker_client, site):
    await post_clock_in(worker_client, site, "2027-05-03 08:00")
    await record_session(worker_client, site, "2027-05-04 08:00", "2027-05-04 12:00")

    clock = await fetch_clock(worker_client)

    assert clock["openSession"] is None
    assert [item["date"] for item in clock["unclosedSessions"]] == ["2027-05-03"]


async def test_clock_omits_the_sessions_of_other_users(worker_client, manager_client, site):
    await post_clock_in(worker_client, site, "08:00")

    assert await fetch_clock(manager_client) == {
        "openSession": None,
        "sessions": [],
        "unclosedSessions": [],
    }
