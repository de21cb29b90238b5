import asyncio
from uuid import uuid4

import asyncpg
import pytest
from sqlalchemy import select

from fallnah.changes import CHANGE_CHANNEL, Change
from fallnah.models.access_log import AccessLog
from tests.cases.bodies import build_case_body, build_period
from tests.factories import (
    build_entry_body,
    create_case,
    create_goal,
    create_organisation,
    create_user,
    fetch_all,
    update_row,
)

NOTIFICATION_TIMEOUT_SECONDS = 30


async def post_case(client, case, **fields):
    return await client.post("/cases", json=build_case_body(case, **fields))


async def put_case(client, case, version=1, **fields):
    return await client.put(
        f"/cases/{case.id}", json=build_case_body(case, version=version, **fields)
    )


async def test_case_with_two_periods_appears_in_the_assigned_workers_snapshot(
    manager_client, worker_client, case, worker
):
    periods = [build_period("2027-07-01", "2027-12-31", grantedMinutesPerMonth=600), build_period()]
    await post_case(
        manager_client, case, approvalPeriods=periods, assignedWorkerIds=[str(worker.id)]
    )

    snapshot = (await worker_client.get("/sync/snapshot")).json()

    [created_case] = [item for item in snapshot["cases"] if item["name"] == "Familie Yılmaz"]
    grants = [period["grantedMinutesPerMonth"] for period in created_case["approvalPeriods"]]
    assert grants == [1200, 600]


async def test_only_managers_see_rates(manager_client, case_lead_client, case):
    created_case = (await post_case(manager_client, case)).json()

    response = await case_lead_client.get(f"/cases/{created_case['id']}")

    assert created_case["approvalPeriods"][0]["rateCents"] == 6250
    assert response.json()["approvalPeriods"][0]["rateCents"] is None


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        (
            {"approvalPeriods": [build_period("2027-06-30", "2027-12-31"), build_period()]},
            "periods_overlap",
        ),
        ({"approvalPeriods": [build_period("2027-02-01", "2027-01-31")]}, "period_reversed"),
        ({"approvalPeriods": [build_period(rateCents=0)]}, "invalid_input"),
        ({"approvalPeriods": [build_period(rateCents=99)]}, "invalid_input"),
        ({"assignedWorkerIds": [str(uuid4()) for _ in range(51)]}, "invalid_input"),
        ({"name": "  "}, "invalid_input"),
    ],
)
async def test_invalid_case_is_refused(manager_client, case, fields, expected_code):
    response = await post_case(manager_client, case, **fields)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_period_of_one_day_is_accepted(manager_client, case):
    periods = [build_period(), build_period("2027-07-01", "2027-07-01")]

    assert (await post_case(manager_client, case, approvalPeriods=periods)).status_code == 200


@pytest.mark.parametrize("save_case", [post_case, put_case])
@pytest.mark.parametrize("field", ["welfareOfficeId", "caseLeadId", "assignedWorkerIds"])
async def test_id_of_another_organisation_is_refused(manager_client, case, save_case, field):
    foreign_case = await create_case(await create_user(await create_organisation()))
    foreign_body = build_case_body(foreign_case, assignedWorkerIds=[str(foreign_case.case_lead_id)])

    response = await save_case(manager_client, case, **{field: foreign_body[field]})

    assert response.status_code == 403


async def test_repeated_worker_is_assigned_once(manager_client, case, worker):
    response = await post_case(manager_client, case, assignedWorkerIds=[str(worker.id)] * 2)

    assert response.json()["assignedWorkerIds"] == [str(worker.id)]


async def test_deactivated_user_cannot_be_added(manager_client, case, organisation):
    user = await create_user(organisation, active=False)

    response = await put_case(manager_client, case, assignedWorkerIds=[str(user.id)])

    assert response.json()["code"] == "member_inactive"


async def test_case_with_a_deactivated_lead_stays_editable(manager_client, case, case_lead):
    await update_row(case_lead, active=False)

    assert (await put_case(manager_client, case)).json()["version"] == 2


async def test_one_of_two_simultaneous_edits_conflicts_with_the_other(
    manager_client, admin_client, case
):
    responses = await asyncio.gather(
        put_case(manager_client, case, name="First"), put_case(admin_client, case, name="Second")
    )

    saved, conflict = sorted(responses, key=lambda response: response.status_code)
    assert (saved.status_code, conflict.status_code) == (200, 409)
    assert conflict.json()["current"] == saved.json()


async def test_conflict_logs_a_view_of_the_returned_case(manager_client, case):
    await update_row(case, version=2)

    response = await put_case(manager_client, case)

    assert response.status_code == 409
    assert await fetch_all(select(AccessLog.action).where(AccessLog.case_id == case.id)) == ["view"]


async def test_retried_creation_stores_one_case_with_the_newest_input(manager_client, case):
    case_id = str(uuid4())
    await post_case(manager_client, case, id=case_id, name="First")

    await post_case(manager_client, case, id=case_id, name="Second")

    cases = (await manager_client.get("/sync/snapshot")).json()["cases"]
    assert {item["id"]: item["name"] for item in cases} == {
        str(case.id): case.name,
        case_id: "Second",
    }


async def test_retried_creation_conflicts_with_a_later_edit(manager_client, case):
    await put_case(manager_client, case, name="Edited")

    response = await post_case(manager_client, case, id=str(case.id))

    assert (response.status_code, response.json()["current"]["name"]) == (409, "Edited")


async def test_creation_with_the_id_of_a_foreign_case_is_refused(manager_client, case):
    foreign_case = await create_case(await create_user(await create_organisation()))

    response = await post_case(manager_client, case, id=str(foreign_case.id))

    assert response.status_code == 403


async def test_unassigned_worker_loses_access(manager_client, worker_client, case):
    await put_case(manager_client, case, assignedWorkerIds=[])

    assert (await worker_client.get(f"/cases/{case.id}")).status_code == 403


async def test_edit_notifies_removed_and_added_members(
    manager_client, case, organisation, worker, settings
):
    added_worker = await create_user(organisation)
    payloads = asyncio.Queue()
    connection = await asyncpg.connect(settings.database_url)
    await connection.add_listener(CHANGE_CHANNEL, lambda *event: payloads.put_nowait(event[-1]))

    await put_case(manager_client, case, assignedWorkerIds=[str(added_worker.id)])

    async with asyncio.timeout(NOTIFICATION_TIMEOUT_SECONDS):
        changes = [Change.model_validate_json(await payloads.get()) for _ in range(2)]
    await connection.close()
    assert {worker.id, added_worker.id} <= {
        user_id for change in changes for user_id in change.user_ids
    }


async def test_edited_goal_keeps_its_id_and_achieved_state(manager_client, case):
    goal = await create_goal(case, achieved=True)

    response = await put_case(
        manager_client, case, goals=[{"text": "New"}, {"id": str(goal.id), "text": "Edited"}]
    )

    assert response.json()["goals"][1] == {"id": str(goal.id), "text": "Edited", "achieved": True}


async def test_removed_goal_is_not_listed(manager_client, case):
    await create_goal(case)

    assert (await put_case(manager_client, case, goals=[])).json()["goals"] == []


async def test_queued_entry_can_reference_a_removed_goal(manager_client, case_lead_client, case):
    goal = await create_goal(case)
    await put_case(manager_client, case, goals=[])

    response = await case_lead_client.put(
        f"/entries/{uuid4()}", json=build_entry_body(case, goalId=str(goal.id))
    )

    assert response.status_code == 200


async def test_goal_of_another_case_cannot_be_edited(manager_client, case, case_lead):
    goal = await create_goal(await create_case(case_lead))

    response = await put_case(manager_client, case, goals=[{"id": str(goal.id), "text": "Edited"}])

    assert response.json()["code"] == "invalid_reference"


async def test_case_lead_sets_a_goal_achieved(case_lead_client, case):
    goal = await create_goal(case)

    response = await case_lead_client.patch(
        f"/cases/{case.id}/goals/{goal.id}", json={"achieved": True}
    )

    assert response.json()["goals"][0]["achieved"] is True


async def test_goal_of_another_case_cannot_be_set_achieved(case_lead_client, case, worker):
    goal = await create_goal(await create_case(worker))

    response = await case_lead_client.patch(
        f"/cases/{case.id}/goals/{goal.id}", json={"achieved": True}
    )

    assert response.status_code == 403
