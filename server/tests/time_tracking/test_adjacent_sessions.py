from tests.time_tracking.helpers import fetch_day, get_refusal_code, put_session, record_session


async def test_added_session_can_start_in_the_minute_of_a_clock_out(worker_client, worker, site):
    await record_session(worker_client, site, "08:00", "12:00:40")

    await put_session(worker_client, worker, "12:00", "13:00")

    assert (await fetch_day(worker_client))["workedMinutes"] == 300


async def test_added_session_cannot_start_a_minute_before_a_clock_out(worker_client, worker, site):
    await record_session(worker_client, site, "08:00", "12:00")

    response = await put_session(worker_client, worker, "11:59", "13:00")

    assert get_refusal_code(response) == "session_overlap"
