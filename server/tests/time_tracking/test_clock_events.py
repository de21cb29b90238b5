import asyncio

import pytest
from sqlalchemy import select

from fallnah.models.time_tracking import ClockEvent
from tests.factories import fetch_all
from tests.time_tracking.helpers import (
    build_clock_in_body,
    build_event_body,
    fetch_account,
    fetch_day,
    get_refusal_code,
    parse_local_time,
    post_clock_in,
    post_event,
    record_session,
)


@pytest.mark.parametrize(
    ("start", "end", "expected_minutes"),
    [
        ("2027-05-03 21:45", "2027-05-04 00:30", 165),
        ("2027-03-27 22:00", "2027-03-28 06:00", 420),
        ("2026-10-24 22:00", "2026-10-25 06:00", 540),
        ("2027-04-30 23:00", "2027-05-01 01:00", 120),
        ("2027-05-01 00:30", "2027-05-01 01:30", 60),
        ("2027-05-10 08:05", "2027-05-10 12:35", 270),
        ("2027-05-03 06:00", "2027-05-03 22:00", 960),
    ],
)
async def test_elapsed_device_time_counts_on_the_start_day(
    worker_client, site, start, end, expected_minutes
):
    await record_session(worker_client, site, start, end)

    assert (await fetch_day(worker_client, start[:10]))["workedMinutes"] == expected_minutes


async def test_event_stores_device_time_and_receipt_time(worker_client, worker, site, time_machine):
    time_machine.move_to(parse_local_time("19:00"), tick=False)
    await post_clock_in(worker_client, site, "08:05")

    [event] = await fetch_all(select(ClockEvent).where(ClockEvent.user_id == worker.id))

    assert (event.at, event.received_at) == (parse_local_time("08:05"), parse_local_time("19:00"))


async def test_break_is_deducted(worker_client, site):
    await post_clock_in(worker_client, site, "08:00")
    await post_event(worker_client, "breakStart", "12:00")
    await post_event(worker_client, "breakEnd", "12:30")
    await post_event(worker_client, "out", "16:00")

    assert (await fetch_account(worker_client))["workedMinutes"] == 450


async def test_clock_out_ends_an_open_break(worker_client, site):
    await post_clock_in(worker_client, site, "08:00")
    await post_event(worker_client, "breakStart", "12:00")
    await post_event(worker_client, "out", "12:30")

    assert (await fetch_account(worker_client))["workedMinutes"] == 240


async def test_replayed_events_count_once(worker_client, site):
    bodies = [build_clock_in_body(site, "08:00"), build_event_body("out", "12:00")]

    responses = [await worker_client.post("/clock-events", json=body) for body in bodies * 2]

    assert [response.json()["id"] for response in responses] == [body["id"] for body in bodies * 2]
    assert responses[2].json()["clock"]["openSession"] is None
    assert (await fetch_account(worker_client))["workedMinutes"] == 240


async def test_concurrent_replays_all_succeed(worker_client, site):
    body = build_clock_in_body(site, "08:00")

    responses = await asyncio.gather(
        *(worker_client.post("/clock-events", json=body) for _ in range(5))
    )

    assert [len(response.json()["clock"]["sessions"]) for response in responses] == [1] * 5


async def test_one_of_two_concurrent_devices_clocks_in(client_factory, worker, site):
    clients = [await client_factory(worker), await client_factory(worker)]

    responses = await asyncio.gather(*(post_clock_in(client, site, "08:00") for client in clients))

    assert {response.json().get("code") for response in responses} == {None, "already_clocked_in"}


async def test_event_id_cannot_be_reused_for_another_event(worker_client, site):
    event_id = (await post_clock_in(worker_client, site, "08:00")).json()["id"]

    response = await post_event(worker_client, "out", "12:00", id=event_id)

    assert get_refusal_code(response) == "clock_event_id_reused"


async def test_event_id_of_another_user_is_refused(worker_client, other_worker_client, site):
    body = build_clock_in_body(site, "08:00")
    await worker_client.post("/clock-events", json=body)

    assert (await other_worker_client.post("/clock-events", json=body)).status_code == 403


@pytest.mark.parametrize(
    ("events", "expected_code", "expected_minutes"),
    [
        ("out 12:00", "not_clocked_in", 0),
        ("breakStart 12:00", "not_clocked_in", 0),
        ("in 08:00, out 12:00, out 13:00", "not_clocked_in", 240),
        ("in 08:00, out 12:00, breakStart 10:00", "not_clocked_in", 240),
        ("in 08:00, in 09:00", "already_clocked_in", 0),
        ("in 08:00, breakEnd 09:00", "not_on_break", 0),
        ("in 08:00, breakStart 09:00, breakStart 09:10", "already_on_break", 0),
        ("in 08:00, in 07:00", "clock_event_out_of_order", 0),
        ("in 08:00, out 07:00", "clock_event_out_of_order", 0),
        ("in 08:00, breakStart 10:00, breakEnd 09:00", "clock_event_out_of_order", 0),
        ("in 08:00, breakStart 10:00, breakEnd 11:00, out 10:30", "clock_event_out_of_order", 0),
        ("in 08:00, out 12:00, in 08:00", "session_overlap", 240),
        ("in 08:00, out 12:00, in 11:00", "session_overlap", 240),
        ("in 08:00, out 12:00, in 07:00, out 13:00", "session_overlap", 240),
        ("in 19:30", "time_in_future", 0),
        ("in 08:00, out 19:30", "time_in_future", 0),
    ],
)
async def test_invalid_last_event_is_refused_and_not_counted(
    worker_client, site, events, expected_code, expected_minutes
):
    responses = [
        await post_event(worker_client, *event.split(), method="qr", qrToken=site.qr_token)
        for event in events.split(", ")
    ]

    assert all(response.is_success for response in responses[:-1])
    assert get_refusal_code(responses[-1]) == expected_code
    assert (await fetch_account(worker_client))["workedMinutes"] == expected_minutes


async def test_small_clock_skew_is_accepted(worker_client, site):
    assert (await post_clock_in(worker_client, site, "19:04")).status_code == 200


async def test_earlier_session_of_a_second_device_can_arrive_late(worker_client, site):
    await record_session(worker_client, site, "13:00", "15:00")
    await record_session(worker_client, site, "08:00", "13:00")

    assert (await fetch_account(worker_client))["workedMinutes"] == 420


async def test_clock_out_after_16_hours_requires_the_real_end(worker_client, site):
    await post_clock_in(worker_client, site, "2027-05-07 06:00")

    response = await post_event(worker_client, "out", "2027-05-07 22:01")

    assert get_refusal_code(response) == "session_end_required"
    day = await fetch_day(worker_client, "2027-05-07")
    assert (day["workedMinutes"], day["needsEnd"]) == (0, True)


async def test_forgotten_clock_out_does_not_block_the_next_clock_in(worker_client, site):
    forgotten_id = (await post_clock_in(worker_client, site, "2027-05-07 08:00")).json()["id"]

    result = (await post_clock_in(worker_client, site, "08:00")).json()

    assert result["clock"]["openSession"]["id"] == result["id"]
    assert [item["id"] for item in result["clock"]["unclosedSessions"]] == [forgotten_id]
