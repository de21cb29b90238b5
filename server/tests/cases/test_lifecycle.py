import datetime as dt
from uuid import uuid4

import pytest

from fallnah.dates import get_current_instant
from fallnah.pagination import PAGE_SIZE
from tests.cases.bodies import build_case_body
from tests.factories import (
    build_entry_body,
    create_appointment,
    create_case,
    create_organisation,
    create_user,
)


async def search_archive(client, **body):
    return (await client.post("/archive/search", json=body)).json()


@pytest.mark.parametrize(
    ("actions", "expected_status"),
    [
        (["close"], "closed"),
        (["close", "close"], "closed"),
        (["close", "reopen"], "active"),
        (["archive"], "archived"),
        (["archive", "archive"], "archived"),
        (["archive", "restore"], "closed"),
        (["restore"], "active"),
    ],
)
async def test_actions_lead_to_status(manager_client, case, actions, expected_status):
    for action in actions:
        body = (await manager_client.post(f"/cases/{case.id}/{action}")).json()

    assert body["status"] == expected_status
    assert (body["closedAt"] is None) == (expected_status == "active")


@pytest.mark.parametrize("action", ["close", "archive"])
async def test_closing_cancels_only_future_appointments(manager_client, case, worker, action):
    for day_offset in (-1, 1):
        await create_appointment(
            case, worker, get_current_instant() + dt.timedelta(days=day_offset)
        )

    await manager_client.post(f"/cases/{case.id}/{action}")

    response = await manager_client.get(f"/cases/{case.id}/appointments")
    assert [item["cancellation"] for item in response.json()["items"]] == [None, "cancelled"]


async def test_closed_case_stays_readable(manager_client, worker_client, case):
    await manager_client.post(f"/cases/{case.id}/close")

    assert (await worker_client.get(f"/cases/{case.id}")).json()["status"] == "closed"


async def test_closed_case_accepts_no_new_entry(manager_client, worker_client, case):
    await manager_client.post(f"/cases/{case.id}/close")

    response = await worker_client.put(f"/entries/{uuid4()}", json=build_entry_body(case))

    assert response.json()["code"] == "case_closed"


async def test_archived_case_is_hidden_from_workers(manager_client, worker_client, case):
    await manager_client.post(f"/cases/{case.id}/archive")

    assert (await worker_client.get("/sync/snapshot")).json()["cases"] == []
    assert (await worker_client.get(f"/cases/{case.id}")).status_code == 403


async def test_archived_case_is_read_only(manager_client, case):
    await manager_client.post(f"/cases/{case.id}/archive")

    response = await manager_client.put(f"/cases/{case.id}", json=build_case_body(case, version=1))

    assert response.json()["code"] == "case_archived"


async def test_archive_lists_only_the_organisations_archived_cases(manager_client, case, worker):
    await create_case(worker, status="closed")
    await create_case(await create_user(await create_organisation()), status="archived")
    await manager_client.post(f"/cases/{case.id}/archive")

    page = await search_archive(manager_client)

    assert [item["id"] for item in page["items"]] == [str(case.id)]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("muller", ["Jan Müller"]),
        ("Mueller", ["Jan Müller"]),
        (" MÜLLER  jan", ["Jan Müller"]),
        ("yilmaz", ["Ayşe Yılmaz"]),
        ("ja-77", ["Ayşe Yılmaz"]),
        ("%", []),
    ],
)
async def test_archive_search_ignores_case_and_accents(
    manager_client, worker, search, expected_names
):
    await create_case(worker, status="archived", name="Jan Müller")
    await create_case(worker, status="archived", name="Ayşe Yılmaz", client_ref="JA-77")

    page = await search_archive(manager_client, search=search)

    assert [item["name"] for item in page["items"]] == expected_names


@pytest.mark.parametrize("search", ["", "nowak"])
async def test_archive_pages_hold_each_case_once(manager_client, worker, search):
    case_ids = [str((await create_case(worker, status="archived")).id) for _ in range(51)]

    first_page = await search_archive(manager_client, search=search)
    last_page = await search_archive(manager_client, search=search, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + last_page["items"]] == sorted(case_ids)
    assert last_page["nextCursor"] is None


async def test_archive_pages_past_a_name_of_maximum_length(manager_client, case_lead):
    for _ in range(PAGE_SIZE + 1):
        await create_case(case_lead, name="😊" * 120, status="archived")
    cursor = (await manager_client.post("/archive/search", json={})).json()["nextCursor"]

    response = await manager_client.post("/archive/search", json={"cursor": cursor})

    assert len(response.json()["items"]) == 1
