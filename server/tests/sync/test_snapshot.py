import datetime as dt
from operator import itemgetter

import pytest
from sqlalchemy import delete, select

from fallnah.models.access_log import AccessLog
from fallnah.models.cases import CaseAssignment
from tests.factories import (
    create_appointment,
    create_approval_period,
    create_case,
    create_entry,
    create_organisation,
    create_user,
    fetch_all,
    session_factory,
    update_row,
)

NOW = dt.datetime(2027, 4, 12, 10, tzinfo=dt.UTC)
BEFORE_WINDOW = NOW - dt.timedelta(weeks=30)


@pytest.fixture(autouse=True)
def fixed_clock(time_machine):
    time_machine.move_to(NOW, tick=False)


async def get_snapshot(client):
    return (await client.get("/sync/snapshot")).json()


async def list_ids(client, field):
    items = (await get_snapshot(client))[field]
    return items["id"] if field == "entries" else [item["id"] for item in items]


async def test_worker_gets_assigned_and_led_cases_only(worker_client, worker, case, case_lead):
    led_case = await create_case(worker)
    await create_case(case_lead)

    assert set(await list_ids(worker_client, "cases")) == {str(case.id), str(led_case.id)}


async def test_manager_gets_other_cases_without_entries(manager_client, case, worker):
    await create_entry(case, worker)

    assert await list_ids(manager_client, "cases") == [str(case.id)]
    assert await list_ids(manager_client, "entries") == []


async def test_manager_gets_own_entries_on_other_cases(manager_client, case, manager):
    entry = await create_entry(case, manager)

    assert await list_ids(manager_client, "entries") == [str(entry.id)]


async def test_snapshot_has_no_rows_of_another_organisation(admin_client, admin):
    await create_case(await create_user(await create_organisation()))

    assert await list_ids(admin_client, "cases") == []
    assert await list_ids(admin_client, "members") == [str(admin.id)]


async def test_snapshot_has_no_storage_key(worker_client, worker):
    response = await worker_client.get("/sync/snapshot")

    assert response.status_code == 200
    assert worker.storage_key not in response.text


async def test_only_managers_get_rates(worker_client, manager_client, case):
    await create_approval_period(case, rate_cents=6250)

    for client, expected_rate in ((worker_client, None), (manager_client, 6250)):
        [snapshot_case] = (await get_snapshot(client))["cases"]
        assert snapshot_case["approvalPeriods"][0]["rateCents"] == expected_rate


@pytest.fixture
async def documented_case(case, worker):
    appointment = await create_appointment(case, worker)
    await create_entry(case, worker, appointment_id=appointment.id)
    return case


@pytest.mark.parametrize("field", ["cases", "entries", "appointments"])
async def test_archived_case_is_omitted(worker_client, manager_client, documented_case, field):
    await update_row(documented_case, status="archived")

    assert await list_ids(worker_client, field) == []
    assert await list_ids(manager_client, field) == []


@pytest.mark.parametrize("field", ["cases", "entries", "appointments"])
async def test_unassigned_case_is_omitted(worker_client, documented_case, field):
    async with session_factory.begin() as session:
        await session.execute(delete(CaseAssignment).filter_by(case_id=documented_case.id))

    assert await list_ids(worker_client, field) == []


async def test_appointment_with_an_entry_is_documented(worker_client, documented_case):
    [appointment] = (await get_snapshot(worker_client))["appointments"]

    assert appointment["documented"] is True


async def test_another_workers_appointment_is_omitted(other_worker_client, documented_case):
    assert await list_ids(other_worker_client, "appointments") == []


async def test_entries_start_on_the_first_day_of_the_previous_month(worker_client, case, worker):
    await create_entry(case, worker, date=dt.date(2027, 2, 28))
    entry = await create_entry(case, worker, date=dt.date(2027, 3, 1))

    assert await list_ids(worker_client, "entries") == [str(entry.id)]


@pytest.mark.parametrize(
    ("start", "expected_count"),
    [
        ("2027-03-14T23:59+01:00", 0),
        ("2027-03-15T00:00+01:00", 1),
        ("2027-06-07T23:59+02:00", 1),
        ("2027-06-08T00:00+02:00", 0),
    ],
)
async def test_appointments_span_4_weeks_back_and_8_ahead(
    worker_client, case, worker, start, expected_count
):
    await create_appointment(case, worker, dt.datetime.fromisoformat(start), cancellation="notMet")

    assert len(await list_ids(worker_client, "appointments")) == expected_count


async def test_open_documentation_is_included_from_any_day(worker_client, case, worker):
    appointment = await create_appointment(case, worker, BEFORE_WINDOW)

    assert await list_ids(worker_client, "appointments") == [str(appointment.id)]


async def test_documented_appointment_before_the_window_is_omitted(worker_client, case, worker):
    appointment = await create_appointment(case, worker, BEFORE_WINDOW)
    await create_entry(case, worker, appointment_id=appointment.id)

    assert await list_ids(worker_client, "appointments") == []


async def test_closed_case_has_no_open_documentation(worker_client, case, worker):
    await create_appointment(case, worker, BEFORE_WINDOW)
    await update_row(case, status="closed")

    assert await list_ids(worker_client, "appointments") == []


async def test_entry_columns_hold_the_fields_of_the_listed_entries(worker_client, case, worker):
    await create_entry(case, worker, text="First", place="Büro", lat=51.5, lng=7.46)
    await create_entry(case, worker, text="Second", duration_minutes=90)
    page = (await worker_client.get(f"/cases/{case.id}/entries")).json()

    columns = (await get_snapshot(worker_client))["entries"]

    entries = [dict(zip(columns, row, strict=True)) for row in zip(*columns.values(), strict=True)]
    assert sorted(entries, key=itemgetter("id")) == sorted(page["items"], key=itemgetter("id"))


@pytest.mark.parametrize(
    ("accepted_codings", "expected_coding"),
    [("gzip, deflate, br, zstd", "br"), ("gzip, br;q=0", "gzip"), ("identity", None)],
)
async def test_content_coding_is_negotiated(worker_client, case, accepted_codings, expected_coding):
    response = await worker_client.get(
        "/sync/snapshot", headers={"Accept-Encoding": accepted_codings}
    )

    assert response.headers.get("Content-Encoding") == expected_coding
    assert response.json()["cases"][0]["id"] == str(case.id)


@pytest.fixture
async def conditional_headers(worker_client, case):
    return {"If-None-Match": (await worker_client.get("/sync/snapshot")).headers["ETag"]}


async def test_unchanged_snapshot_is_304(worker_client, conditional_headers):
    response = await worker_client.get("/sync/snapshot", headers=conditional_headers)

    assert (response.status_code, response.content) == (304, b"")
    assert response.headers["Cache-Control"] == "no-store"


async def test_changed_snapshot_gets_a_new_etag(worker_client, conditional_headers, case, worker):
    await create_entry(case, worker)

    response = await worker_client.get("/sync/snapshot", headers=conditional_headers)

    assert response.status_code == 200
    assert response.headers["ETag"] != conditional_headers["If-None-Match"]


async def test_snapshot_logs_one_sync_row_per_case(worker_client, worker, documented_case):
    led_case = await create_case(worker)

    await get_snapshot(worker_client)

    query = select(AccessLog.case_id).filter_by(user_id=worker.id, action="sync")
    assert sorted(await fetch_all(query)) == sorted([documented_case.id, led_case.id])


async def test_304_adds_no_log_row(worker_client, conditional_headers, case):
    await worker_client.get("/sync/snapshot", headers=conditional_headers)

    assert await fetch_all(select(AccessLog.action).filter_by(case_id=case.id)) == ["sync"]
