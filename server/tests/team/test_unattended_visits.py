import datetime as dt

import pytest

from fallnah.dates import get_current_instant
from tests.factories import (
    create_appointment,
    create_case,
    create_entry,
    create_organisation,
    create_user,
    update_row,
)


async def create_visit(case, worker, days_ahead=1, **values):
    start = get_current_instant() + dt.timedelta(days=days_ahead)
    return await create_appointment(case, worker, start, **values)


async def fetch_unattended_visits(client):
    return (await client.get("/team/unattended-visits")).json()["items"]


@pytest.fixture
async def unassigned_worker(organisation):
    return await create_user(organisation)


async def test_visits_of_a_deactivated_worker_are_counted(manager_client, case, worker):
    await create_visit(case, worker)
    await create_visit(case, worker, days_ahead=300)

    await manager_client.post(f"/members/{worker.id}/deactivate")

    assert await fetch_unattended_visits(manager_client) == [
        {"caseId": str(case.id), "workerId": str(worker.id), "visitCount": 2}
    ]


async def test_unassigned_worker_is_listed_only_for_that_case(
    manager_client, case, case_lead, worker
):
    other_case = await create_case(case_lead)
    await create_visit(case, worker)
    await create_visit(other_case, worker)

    items = await fetch_unattended_visits(manager_client)

    assert [item["caseId"] for item in items] == [str(other_case.id)]


async def test_visits_of_members_who_can_open_the_case_are_omitted(
    manager_client, case, case_lead, manager, worker
):
    for member in (case_lead, manager, worker):
        await create_visit(case, member)

    assert await fetch_unattended_visits(manager_client) == []


async def test_visits_of_a_deactivated_manager_are_counted(admin_client, case, manager):
    await create_visit(case, manager)
    await update_row(manager, active=False)

    assert len(await fetch_unattended_visits(admin_client)) == 1


@pytest.mark.parametrize("values", [{"days_ahead": -1}, {"cancellation": "cancelled"}])
async def test_past_or_cancelled_visit_is_omitted(manager_client, case, unassigned_worker, values):
    await create_visit(case, unassigned_worker, **values)

    assert await fetch_unattended_visits(manager_client) == []


async def test_documented_visit_is_omitted(manager_client, case, unassigned_worker):
    visit = await create_visit(case, unassigned_worker)
    await create_entry(case, unassigned_worker, appointment_id=visit.id)

    assert await fetch_unattended_visits(manager_client) == []


async def test_case_with_the_earliest_visit_is_first(
    manager_client, case, case_lead, unassigned_worker
):
    urgent_case = await create_case(case_lead)
    await create_visit(case, unassigned_worker, days_ahead=2)
    await create_visit(urgent_case, unassigned_worker, days_ahead=1)

    items = await fetch_unattended_visits(manager_client)

    assert [item["caseId"] for item in items] == [str(urgent_case.id), str(case.id)]


async def test_visits_of_another_organisation_are_omitted(client_factory, case, unassigned_worker):
    await create_visit(case, unassigned_worker)
    foreign_admin = await create_user(await create_organisation(), role="admin")

    assert await fetch_unattended_visits(await client_factory(foreign_admin)) == []
