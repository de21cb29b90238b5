import asyncio
import json
from uuid import uuid4

import pytest
from sqlalchemy import select

from fallnah.models.entries import Entry
from tests.factories import (
    build_entry_body,
    create_appointment,
    create_case,
    create_entry,
    create_goal,
    fetch_all,
    update_row,
)


async def test_new_entry_gets_version_1(worker_client, case):
    response = await worker_client.put(f"/entries/{uuid4()}", json=build_entry_body(case))

    assert response.json()["version"] == 1


async def test_simultaneous_retries_create_one_entry_without_conflict(worker_client, case):
    url, body = f"/entries/{uuid4()}", build_entry_body(case)

    responses = await asyncio.gather(*(worker_client.put(url, json=body) for _ in range(4)))

    assert [response.json().get("version") for response in responses] == [1, 1, 1, 1]


async def test_retry_after_a_later_edit_returns_the_current_entry(
    worker_client, manager_client, case
):
    url, body = f"/entries/{uuid4()}", build_entry_body(case)
    await worker_client.put(url, json=body)
    await manager_client.put(url, json=body | {"text": "Corrected", "version": 1})

    response = await worker_client.put(url, json=body)

    assert (response.status_code, response.json()["text"]) == (200, "Corrected")


async def test_retry_succeeds_after_the_case_was_closed(worker_client, case):
    url, body = f"/entries/{uuid4()}", build_entry_body(case)
    await worker_client.put(url, json=body)
    await update_row(case, status="closed")

    response = await worker_client.put(url, json=body)

    assert response.status_code == 200


async def test_outdated_version_conflicts_and_returns_the_server_entry(worker_client, case, worker):
    entry = await create_entry(case, worker, version=3, text="Server text")

    response = await worker_client.put(
        f"/entries/{entry.id}", json=build_entry_body(case, version=1)
    )

    assert (response.status_code, response.json()["current"]["text"]) == (409, "Server text")


async def test_another_worker_cannot_edit_an_entry(other_worker_client, case, worker):
    entry = await create_entry(case, worker)

    response = await other_worker_client.put(
        f"/entries/{entry.id}", json=build_entry_body(case, version=1)
    )

    assert response.status_code == 403


async def test_closed_case_accepts_no_new_entry(worker_client, case):
    await update_row(case, status="closed")

    response = await worker_client.put(f"/entries/{uuid4()}", json=build_entry_body(case))

    assert (response.status_code, response.json()["code"]) == (422, "case_closed")


async def test_goal_of_another_case_is_refused(worker_client, case, worker):
    goal = await create_goal(await create_case(worker))

    response = await worker_client.put(
        f"/entries/{uuid4()}", json=build_entry_body(case, goalId=str(goal.id))
    )

    assert response.json()["code"] == "invalid_reference"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("durationMinutes", 50),
        ("durationMinutes", 0),
        ("durationMinutes", 735),
        ("date", "2099-01-01"),
        ("startTime", "10:00Z"),
        pytest.param("text", " \n ", id="blank"),
        pytest.param("text", "a" * 10_001, id="too-long"),
        pytest.param("text", "a\x00b", id="nul"),
        pytest.param("text", "a\ud83d", id="lone-surrogate"),
    ],
)
async def test_invalid_field_is_refused_by_name(worker_client, case, field, value):
    response = await worker_client.put(
        f"/entries/{uuid4()}",
        content=json.dumps(build_entry_body(case, **{field: value})),
        headers={"Content-Type": "application/json"},
    )

    assert response.status_code == 422
    assert response.json()["message"].startswith(field)


async def test_text_limit_counts_code_points(worker_client, case):
    response = await worker_client.put(
        f"/entries/{uuid4()}", json=build_entry_body(case, text="😀" * 10_000)
    )

    assert response.status_code == 200


async def test_new_entry_is_stored_as_it_was_returned(worker_client, case, worker):
    appointment, goal = await create_appointment(case, worker), await create_goal(case)
    references = {"appointmentId": str(appointment.id), "goalId": str(goal.id)}
    body = build_entry_body(case, place="Büro", lat=51.5, lng=7.46, confidential=True, **references)

    entry = (await worker_client.put(f"/entries/{uuid4()}", json=body)).json()

    assert (await worker_client.get(f"/entries/{entry['id']}/history")).json()["current"] == entry


@pytest.mark.parametrize("status", ["closed", "archived"])
async def test_refused_entry_is_not_stored(manager_client, case, status):
    await update_row(case, status=status)

    await manager_client.put(f"/entries/{uuid4()}", json=build_entry_body(case))

    assert await fetch_all(select(Entry.id).filter_by(case_id=case.id)) == []


@pytest.mark.parametrize("field", ["appointmentId", "goalId"])
async def test_unknown_reference_is_refused_by_name(worker_client, case, field):
    body = build_entry_body(case, **{field: str(uuid4())})

    response = await worker_client.put(f"/entries/{uuid4()}", json=body)

    assert response.json()["code"] == "invalid_reference"
    assert response.json()["message"].startswith(field)
