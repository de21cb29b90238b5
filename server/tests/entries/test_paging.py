import datetime as dt

import pytest

from fallnah.pagination import encode_cursor
from tests.entries.requests import (
    list_entry_ids,
)
from tests.factories import create_appointment, create_entry, create_goal


async def get_page(client, case, **parameters):
    return (await client.get(f"/cases/{case.id}/entries", params=parameters)).json()


async def create_entry_ids(case, worker, entry_count):
    return [
        str((await create_entry(case, worker, date=dt.date(2026, 10, 5))).id)
        for _ in range(entry_count)
    ]


async def test_entries_are_listed_newest_first(worker_client, case, worker):
    second = await create_entry(case, worker, date=dt.date(2026, 10, 6), start_time=dt.time(8))
    third = await create_entry(case, worker, date=dt.date(2026, 10, 6), start_time=dt.time(9))
    first = await create_entry(case, worker, date=dt.date(2026, 10, 5), start_time=dt.time(18))

    assert await list_entry_ids(worker_client, case) == [
        str(entry.id) for entry in (third, second, first)
    ]


async def test_page_of_exactly_50_entries_has_no_cursor(worker_client, case, worker):
    await create_entry_ids(case, worker, 50)

    page = await get_page(worker_client, case)

    assert (len(page["items"]), page["nextCursor"]) == (50, None)


async def test_insertion_between_pages_neither_repeats_nor_skips_an_entry(
    worker_client, case, worker
):
    entry_ids = await create_entry_ids(case, worker, 52)
    first_page = await get_page(worker_client, case)
    await create_entry(case, worker, date=dt.date(2026, 10, 6))

    second_page = await get_page(worker_client, case, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(entry_ids)


@pytest.mark.parametrize("cursor", ["a", "ä", "____", encode_cursor("2026-10-05")])
async def test_malformed_cursor_is_refused(worker_client, case, cursor):
    assert (await get_page(worker_client, case, cursor=cursor))["code"] == "invalid_input"


async def test_goal_id_filters_the_list(worker_client, case, worker):
    goal = await create_goal(case)
    entry = await create_entry(case, worker, goal_id=goal.id)
    await create_entry(case, worker)

    assert await list_entry_ids(worker_client, case, goalId=str(goal.id)) == [str(entry.id)]


async def test_listed_entry_has_the_json_of_the_response_model(worker_client, case, worker):
    appointment, goal = await create_appointment(case, worker), await create_goal(case)
    entry = await create_entry(
        case, worker, appointment_id=appointment.id, goal_id=goal.id, place="Büro", lat=51.5, lng=7
    )
    history = (await worker_client.get(f"/entries/{entry.id}/history")).json()

    response = await worker_client.get(f"/cases/{case.id}/entries")

    assert response.json() == {"items": [history["current"]], "nextCursor": None}
