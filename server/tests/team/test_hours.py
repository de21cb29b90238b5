import datetime as dt

import pytest

from tests.factories import create_case, create_entry, create_organisation, create_user, update_row
from tests.statements import record_statements
from tests.time_tracking.helpers import parse_local_time, post_absence

MARCH_31 = dt.date(2026, 3, 31)


@pytest.mark.parametrize("path", ["/me/hours", "/team/hours", "/team"])
async def test_total_counts_undeleted_entries_by_their_date(manager_client, manager, case, path):
    await create_entry(
        case, manager, date=MARCH_31, start_time=dt.time(23, 30), duration_minutes=90
    )
    await create_entry(case, manager, date=dt.date(2026, 3, 1), confidential=True)
    await create_entry(case, manager, date=MARCH_31, deleted=True)
    await create_entry(case, manager, date=dt.date(2026, 4, 1))

    assert (await manager_client.get(f"{path}?month=2026-03")).json()["totalMinutes"] == 135


async def test_own_hours_are_grouped_by_case(worker_client, worker, other_worker, case):
    led_case = await create_case(worker, name="Familie Demir")
    await create_entry(case, worker, date=MARCH_31)
    await create_entry(case, other_worker, date=MARCH_31)
    await create_entry(led_case, worker, date=MARCH_31, duration_minutes=120)

    items = (await worker_client.get("/me/hours?month=2026-03")).json()["items"]

    assert [(item["caseName"], item["minutes"]) for item in items] == [
        ("Familie Demir", 120),
        ("Familie Nowak", 45),
    ]


async def test_archived_case_is_named_only_to_managers(worker_client, manager_client, worker, case):
    await create_entry(case, worker, date=MARCH_31)
    await update_row(case, status="archived")

    own_hours = (await worker_client.get("/me/hours?month=2026-03")).json()
    member_hours = (await manager_client.get(f"/members/{worker.id}/hours?month=2026-03")).json()

    assert own_hours["items"] == [{"caseId": str(case.id), "caseName": None, "minutes": 45}]
    assert member_hours["items"][0]["caseName"] == "Familie Nowak"


async def test_team_hours_list_active_members_and_those_with_hours(
    manager_client, worker, other_worker, case
):
    await create_entry(case, worker, date=MARCH_31)
    await update_row(worker, active=False)
    await update_row(other_worker, active=False)
    await create_user(await create_organisation(), display_name="Jonas Weber")

    items = (await manager_client.get("/team/hours?month=2026-03")).json()["items"]

    assert [(item["displayName"], item["minutes"]) for item in items] == [
        ("Lena Brandt", 45),
        ("Miriam Okafor", 0),
        ("Petra Vogel", 0),
    ]


async def test_team_lists_the_absences_that_overlap_the_month(manager_client, worker):
    await update_row(worker, first_signed_in_at=parse_local_time("2026-01-05 09:00"))
    absence = (await post_absence(manager_client, worker, "2026-02-25", "2026-03-01")).json()
    await post_absence(manager_client, worker, "2026-04-01", "2026-04-02")

    [member] = (await manager_client.get("/team?month=2026-03")).json()["members"]

    assert member["absences"] == [absence]


@pytest.mark.parametrize("path", ["/me/hours", "/team/hours"])
async def test_hours_take_one_query_after_authentication(app, manager_client, manager, case, path):
    await create_entry(case, manager, date=MARCH_31)

    with record_statements(app) as statements:
        await manager_client.get(f"{path}?month=2026-03")

    assert len(statements) == 2
