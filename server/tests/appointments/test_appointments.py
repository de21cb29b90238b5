import asyncio
import datetime as dt
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from fallnah.dates import get_current_instant
from fallnah.models.appointments import Appointment
from fallnah.models.cases import Case
from tests.concurrency import send_during_transaction
from tests.factories import (
    create_appointment,
    create_case,
    create_organisation,
    create_user,
    fetch_all,
    update_row,
)


async def put_appointment(client, appointment_id, case, worker, **fields):
    body = {
        "caseId": str(case.id),
        "workerId": str(worker.id),
        "start": "2027-03-23T14:00:00Z",
        "end": "2027-03-23T15:00:00Z",
    }
    return await client.put(f"/appointments/{appointment_id}", json=body | fields)


@pytest.fixture
async def appointment(case, worker):
    return await create_appointment(case, worker)


async def test_simultaneous_retries_create_one_appointment(worker_client, case, worker):
    appointment_id = uuid4()

    responses = await asyncio.gather(
        *(put_appointment(worker_client, appointment_id, case, worker) for _ in range(3))
    )

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert await fetch_all(select(Appointment.id).filter_by(case_id=case.id)) == [appointment_id]


async def test_worker_moves_an_own_appointment(worker_client, appointment, case, worker):
    response = await put_appointment(
        worker_client, appointment.id, case, worker, start="2027-03-23T13:30:00Z"
    )

    assert response.json()["start"] == "2027-03-23T13:30:00Z"


@pytest.mark.parametrize(
    ("start", "expected_start"),
    [
        ("2027-03-23T15:00:00+01:00", "2027-03-23T14:00:00Z"),
        ("2027-03-30T15:00:00+02:00", "2027-03-30T13:00:00Z"),
    ],
)
async def test_local_start_is_kept_across_the_clock_change(
    worker_client, case, worker, start, expected_start
):
    response = await put_appointment(
        worker_client, uuid4(), case, worker, start=start, end=start.replace("T15", "T16")
    )

    assert response.json()["start"] == expected_start


@pytest.mark.parametrize("cancellation", ["cancelled", "notMet"])
async def test_cancellation_is_recorded(worker_client, appointment, case, worker, cancellation):
    response = await put_appointment(
        worker_client, appointment.id, case, worker, cancellation=cancellation
    )

    assert response.json()["cancellation"] == cancellation


@pytest.mark.parametrize(
    "end",
    ["2027-03-23T14:00:00Z", "2027-03-24T02:01:00Z", "2027-03-23T15:00:00", "9999-12-31T23:59:59Z"],
)
async def test_invalid_end_is_refused(worker_client, case, worker, end):
    response = await put_appointment(worker_client, uuid4(), case, worker, end=end)

    assert response.json()["code"] == "invalid_input"


async def test_worker_cannot_plan_for_another_worker(other_worker_client, case, worker):
    assert (await put_appointment(other_worker_client, uuid4(), case, worker)).status_code == 403


async def test_worker_cannot_overwrite_another_workers_appointment(
    other_worker_client, appointment, case, other_worker
):
    response = await put_appointment(other_worker_client, appointment.id, case, other_worker)

    assert response.status_code == 403


async def test_worker_cannot_replay_another_workers_request(
    worker_client, other_worker_client, appointment, case, worker
):
    await put_appointment(worker_client, appointment.id, case, worker)

    response = await put_appointment(other_worker_client, appointment.id, case, worker)

    assert response.status_code == 403


async def test_manager_reassigns_an_appointment(manager_client, appointment, case, other_worker):
    response = await put_appointment(manager_client, appointment.id, case, other_worker)

    assert response.json()["workerId"] == str(other_worker.id)


async def test_manager_cannot_plan_for_an_unassigned_worker(manager_client, case, organisation):
    response = await put_appointment(manager_client, uuid4(), case, await create_user(organisation))

    assert response.json()["code"] == "worker_not_assigned"


async def test_manager_cannot_plan_for_a_deactivated_worker(manager_client, case, worker):
    await update_row(worker, active=False)

    response = await put_appointment(manager_client, uuid4(), case, worker)

    assert response.json()["code"] == "worker_not_assigned"


async def test_manager_cancels_for_a_deactivated_worker(manager_client, appointment, case, worker):
    await update_row(worker, active=False)

    response = await put_appointment(
        manager_client, appointment.id, case, worker, cancellation="cancelled"
    )

    assert response.status_code == 200


async def test_worker_of_another_organisation_is_refused(manager_client, case):
    foreign_admin = await create_user(await create_organisation(), role="admin")

    assert (await put_appointment(manager_client, uuid4(), case, foreign_admin)).status_code == 403


async def test_appointment_of_another_organisation_is_refused(client_factory, appointment):
    foreign_admin = await create_user(await create_organisation(), role="admin")

    response = await put_appointment(
        await client_factory(foreign_admin),
        appointment.id,
        await create_case(foreign_admin),
        foreign_admin,
    )

    assert response.status_code == 403


async def test_appointment_cannot_change_its_case(worker_client, appointment, worker):
    response = await put_appointment(
        worker_client, appointment.id, await create_case(worker), worker
    )

    assert response.json()["code"] == "invalid_reference"


async def test_closed_case_accepts_no_new_appointment(worker_client, case, worker):
    await update_row(case, status="closed")

    response = await put_appointment(worker_client, uuid4(), case, worker)

    assert response.json()["code"] == "case_closed"


async def test_appointment_saved_while_the_case_closes_is_refused(worker_client, case, worker):
    [response] = await send_during_transaction(
        update(Case).where(Case.id == case.id).values(status="closed"),
        put_appointment(worker_client, uuid4(), case, worker),
    )

    assert response.json()["code"] == "case_closed"


async def test_replay_succeeds_after_the_case_was_closed(worker_client, appointment, case, worker):
    await put_appointment(worker_client, appointment.id, case, worker)
    await update_row(case, status="closed")

    assert (await put_appointment(worker_client, appointment.id, case, worker)).status_code == 200


async def test_manager_lists_every_workers_appointments_of_one_case(
    manager_client, appointment, case, other_worker
):
    earlier_appointment = await create_appointment(
        case, other_worker, appointment.start - dt.timedelta(days=1)
    )
    await create_appointment(await create_case(other_worker), other_worker)

    response = await manager_client.get(f"/cases/{case.id}/appointments")

    listed_ids = [item["id"] for item in response.json()["items"]]
    assert listed_ids == [str(earlier_appointment.id), str(appointment.id)]


async def test_case_list_reaches_the_end_of_a_52_week_series(manager_client, case, worker):
    appointment = await create_appointment(
        case, worker, get_current_instant() + dt.timedelta(weeks=52)
    )

    response = await manager_client.get(f"/cases/{case.id}/appointments")

    assert [item["id"] for item in response.json()["items"]] == [str(appointment.id)]


async def test_worker_lists_an_own_appointment_beyond_the_snapshot(worker_client, case, worker):
    appointment = await create_appointment(
        case, worker, get_current_instant() + dt.timedelta(weeks=52)
    )

    response = await worker_client.get(f"/cases/{case.id}/appointments")

    assert [item["id"] for item in response.json()["items"]] == [str(appointment.id)]


async def test_worker_lists_no_appointment_of_a_colleague(other_worker_client, appointment, case):
    response = await other_worker_client.get(f"/cases/{case.id}/appointments")

    assert response.json()["items"] == []
