import asyncio
from uuid import uuid4

from tests.entries.requests import (
    list_entry_ids,
    put_entry,
)
from tests.factories import (
    create_appointment,
    create_case,
    create_goal,
    update_row,
)


async def test_managers_edit_keeps_the_author(manager_client, manager, entry, case, worker):
    body = (await put_entry(manager_client, entry.id, case, version=1)).json()

    assert (body["workerId"], body["updatedById"]) == (str(worker.id), str(manager.id))


async def test_case_lead_cannot_edit_another_workers_entry(case_lead_client, entry, case):
    assert (await put_entry(case_lead_client, entry.id, case, version=1)).status_code == 403


async def test_conflict_does_not_reveal_a_confidential_entry(other_worker_client, entry, case):
    await update_row(entry, confidential=True)

    assert (await put_entry(other_worker_client, entry.id, case, version=0)).status_code == 403


async def test_one_of_two_simultaneous_edits_conflicts(worker_client, manager_client, entry, case):
    responses = await asyncio.gather(
        put_entry(worker_client, entry.id, case, version=1, text="First"),
        put_entry(manager_client, entry.id, case, version=1, text="Second"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_replayed_edit_adds_no_version(worker_client, entry, case):
    await put_entry(worker_client, entry.id, case, version=1)

    response = await put_entry(worker_client, entry.id, case, version=1)

    assert response.json()["version"] == 2


async def test_retry_after_a_lost_response_leaves_one_entry(worker_client, case):
    entry_id, fields = uuid4(), {"text": " Home visit\n", "lat": 51.514244, "lng": 7.468429}
    await put_entry(worker_client, entry_id, case, **fields)

    response = await put_entry(worker_client, entry_id, case, **fields)

    assert response.status_code == 200
    assert await list_entry_ids(worker_client, case) == [str(entry_id)]


async def test_refusal_of_one_queued_entry_does_not_affect_the_others(
    worker_client, case, case_lead
):
    target_cases = [case, await create_case(case_lead), case]

    responses = [await put_entry(worker_client, uuid4(), target) for target in target_cases]

    assert [response.status_code for response in responses] == [200, 403, 200]


async def test_entry_unknown_to_the_server_is_created_from_any_version(worker_client, case):
    assert (await put_entry(worker_client, uuid4(), case, version=3)).json()["version"] == 4


async def test_removed_goal_can_still_be_referenced(worker_client, case):
    goal = await create_goal(case, deleted=True)

    assert (await put_entry(worker_client, uuid4(), case, goalId=str(goal.id))).status_code == 200


async def test_appointment_of_another_case_is_refused(worker_client, case, worker):
    appointment = await create_appointment(await create_case(worker), worker)

    response = await put_entry(worker_client, uuid4(), case, appointmentId=str(appointment.id))

    assert response.json()["code"] == "invalid_reference"
