import datetime as dt

import pytest

from fallnah.dates import get_current_instant
from fallnah.models.access_log import AccessLog
from tests.attachments.uploads import build_photo, create_attachment
from tests.cases.bodies import build_case_body
from tests.factories import insert_row


async def get_log_page(client, case_id, **params):
    return (await client.get(f"/cases/{case_id}/access-log", params=params)).json()


def get_actions(page, user):
    return [item["action"] for item in page["items"] if item["userId"] == str(user.id)]


async def test_opening_a_case_adds_a_row_with_user_and_time(manager_client, worker_client, case):
    requested_at = get_current_instant()
    await worker_client.get(f"/cases/{case.id}")

    row = (await get_log_page(manager_client, case.id))["items"][-1]

    assert (row["displayName"], row["action"]) == ("Lena Brandt", "view")
    assert dt.datetime.fromisoformat(row["at"]) >= requested_at


async def test_creating_a_case_logs_an_edit(manager_client, admin_client, admin, case):
    response = await admin_client.post("/cases", json=build_case_body(case))

    assert get_actions(await get_log_page(manager_client, response.json()["id"]), admin) == ["edit"]


@pytest.mark.parametrize(
    ("key_field", "expected_action"), [("fileKey", "export"), ("thumbnailFileKey", "view")]
)
async def test_download_is_logged(
    manager_client, worker_client, worker, case, key_field, expected_action
):
    attachment = await create_attachment(manager_client, case, build_photo())

    await worker_client.get(f"/files/{attachment[key_field]}")

    assert get_actions(await get_log_page(manager_client, case.id), worker) == [expected_action]


@pytest.mark.parametrize(
    ("params", "expected_actions"), [({}, []), ({"includeSync": True}, ["sync"])]
)
async def test_sync_rows_are_behind_a_filter(
    manager_client, worker_client, worker, case, params, expected_actions
):
    await worker_client.get("/sync/snapshot")

    page = await get_log_page(manager_client, case.id, **params)

    assert get_actions(page, worker) == expected_actions


async def test_pages_hold_simultaneous_rows_once(manager_client, worker, case):
    at = get_current_instant()
    for _ in range(60):
        await insert_row(AccessLog(case_id=case.id, user_id=worker.id, action="view", at=at))

    first_page = await get_log_page(manager_client, case.id)
    last_page = await get_log_page(manager_client, case.id, cursor=first_page["nextCursor"])

    assert len(get_actions(first_page, worker) + get_actions(last_page, worker)) == 60
    assert last_page["nextCursor"] is None
