from uuid import uuid4

import pytest

from tests.time_tracking.helpers import (
    fetch_day,
    format_instant,
    get_refusal_code,
    post_clock_in,
    put_session,
    record_session,
)


async def remove_session(client, session_id):
    return await client.post(f"/work-sessions/{session_id}/remove", json={"reason": "Wrong day"})


async def test_added_session_is_marked_as_corrected(worker_client, worker):
    response = await put_session(
        worker_client, worker, "08:00", "16:00", breaks=[("12:00", "12:30")]
    )

    added = response.json()
    assert (added["workedMinutes"], added["corrected"], added["method"]) == (450, True, None)


async def test_correction_keeps_the_original_with_reason_and_author(
    worker_client, manager_client, worker, manager, site
):
    session_id = await record_session(worker_client, site, "08:00", "12:00")

    await put_session(manager_client, worker, "07:30", "12:00", session_id, reason="Early visit")

    day = await fetch_day(worker_client)
    [correction] = day["corrections"]
    assert day["workedMinutes"] == 270
    assert correction["previousStart"] == format_instant("08:00")
    assert (correction["reason"], correction["correctedById"]) == ("Early visit", str(manager.id))


async def test_repeated_request_records_one_correction(worker_client, worker):
    session_id = uuid4()
    for _ in range(2):
        await put_session(
            worker_client, worker, "08:00", "16:00", session_id, breaks=[("12:00", "12:30")]
        )

    assert [item["kind"] for item in (await fetch_day(worker_client))["corrections"]] == ["added"]


async def test_correction_ends_a_forgotten_session(worker_client, worker, site):
    session_id = (await post_clock_in(worker_client, site, "2027-05-07 08:00")).json()["id"]

    await put_session(worker_client, worker, "2027-05-07 08:00", "2027-05-07 13:00", session_id)

    day = await fetch_day(worker_client, "2027-05-07")
    assert (day["workedMinutes"], day["needsEnd"]) == (300, False)


@pytest.mark.parametrize(
    ("start", "end", "fields", "expected_code"),
    [
        ("08:00", "12:00", {"reason": " "}, "invalid_input"),
        ("12:00", "08:00", {}, "session_end_before_start"),
        ("2027-05-09 08:00", "08:01", {}, "session_too_long"),
        ("18:00", "20:00", {}, "time_in_future"),
        ("08:00", "12:00", {"breaks": [("11:45", "12:15")]}, "invalid_break"),
        ("08:00", "12:00", {"breaks": [("10:00", "09:00")]}, "invalid_break"),
        ("08:00", "12:00", {"breaks": [("09:00", "10:00"), ("09:30", "11:00")]}, "invalid_break"),
    ],
)
async def test_invalid_session_is_refused(worker_client, worker, start, end, fields, expected_code):
    response = await put_session(worker_client, worker, start, end, **fields)

    assert get_refusal_code(response) == expected_code


@pytest.mark.parametrize(
    ("start", "end"), [("11:00", "12:30"), ("12:30", "13:30"), ("14:00", "15:00")]
)
async def test_session_cannot_overlap_an_ended_or_a_running_one(
    worker_client, worker, site, start, end
):
    await record_session(worker_client, site, "08:00", "12:00")
    await post_clock_in(worker_client, site, "13:00")

    response = await put_session(worker_client, worker, start, end)

    assert get_refusal_code(response) == "session_overlap"


async def test_forgotten_session_does_not_block_adding_a_later_one(worker_client, worker, site):
    await post_clock_in(worker_client, site, "2027-05-07 08:00")

    assert (await put_session(worker_client, worker, "08:00", "12:00")).status_code == 200


async def test_removed_session_stays_in_the_history_only(worker_client, site):
    await remove_session(worker_client, await record_session(worker_client, site, "08:00", "12:00"))

    day = await fetch_day(worker_client)

    assert (day["workedMinutes"], day["sessions"]) == (0, [])
    assert day["corrections"][0]["previousEnd"] == format_instant("12:00")


async def test_removed_session_cannot_be_corrected(worker_client, worker, site):
    session_id = await record_session(worker_client, site, "08:00", "12:00")
    await remove_session(worker_client, session_id)

    response = await put_session(worker_client, worker, "08:00", "13:00", session_id)

    assert get_refusal_code(response) == "session_removed"


async def test_session_id_of_another_user_is_refused(
    worker_client, other_worker_client, other_worker, site
):
    session_id = await record_session(worker_client, site, "08:00", "12:00")

    response = await put_session(other_worker_client, other_worker, "08:00", "09:00", session_id)

    assert response.status_code == 403


async def test_manager_cannot_add_a_session_for_an_admin(manager_client, admin):
    assert (await put_session(manager_client, admin, "08:00", "12:00")).status_code == 403
