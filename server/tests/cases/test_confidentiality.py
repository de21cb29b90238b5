"""The content of a confidential entry reaches no other worker of the case, by any route."""

import json
import logging
import re
from uuid import uuid4

import pytest

from fallnah.dates import get_current_date
from tests.attachments.uploads import build_photo, create_attachment, upload_file
from tests.factories import TIMEZONE, build_entry_body, create_case, create_goal
from tests.service_records.signing import create_record_pdf, extract_text, sign_entries

MARKER = "Gefaehrdung"
READ_URLS = [
    "/cases/{case_id}/entries",
    "/cases/{case_id}/entries?goalId={goal_id}",
    "/entries/{entry_id}/history",
    "/cases/{case_id}/attachments",
    "/cases/{case_id}/attachments?entryId={entry_id}",
    "/files/{key}",
]


@pytest.fixture
async def entry_body(case):
    goal = await create_goal(case)
    today = str(get_current_date(TIMEZONE))
    return build_entry_body(
        case, date=today, text=MARKER, place=MARKER, goalId=str(goal.id), confidential=True
    )


@pytest.fixture
async def parameters(worker_client, case, other_worker, entry_body, caplog):
    """URL parameters of an entry that became confidential after it received an attachment."""
    caplog.set_level(logging.DEBUG)
    # Leading another case must grant nothing on this one.
    await create_case(other_worker)
    entry_id = str(uuid4())
    await worker_client.put(f"/entries/{entry_id}", json=entry_body | {"confidential": False})
    attachment = await create_attachment(
        worker_client, case, MARKER.encode(), entryId=entry_id, caption=MARKER, file_name=MARKER
    )
    await worker_client.put(f"/entries/{entry_id}", json=entry_body | {"version": 1})
    return {
        "case_id": case.id,
        "entry_id": entry_id,
        "goal_id": entry_body["goalId"],
        "month": entry_body["date"][:7],
        "attachment_id": attachment["id"],
        "key": attachment["fileKey"],
    }


def build_signing_fields(parameters, version=2):
    return {
        "month": parameters["month"],
        "entryVersions": json.dumps({parameters["entry_id"]: version}),
    }


@pytest.mark.parametrize("url", READ_URLS)
async def test_only_author_case_lead_and_manager_read_the_content(
    worker_client, case_lead_client, manager_client, other_worker_client, parameters, url
):
    clients = [worker_client, case_lead_client, manager_client, other_worker_client]

    responses = [await client.get(url.format(**parameters)) for client in clients]

    assert [MARKER in response.text for response in responses] == [True, True, True, False]


async def test_only_a_readers_snapshot_has_the_content(
    worker_client, other_worker_client, parameters
):
    assert MARKER in (await worker_client.get("/sync/snapshot")).text
    assert MARKER not in (await other_worker_client.get("/sync/snapshot")).text


async def test_no_get_operation_returns_the_content(app, other_worker_client, parameters):
    urls = [
        re.sub(r"{(\w+)}", lambda match: str(parameters.get(match[1], uuid4())), path)
        for path, operations in app.openapi()["paths"].items()
        if "get" in operations
    ]

    for url in urls:
        response = await other_worker_client.get(url, params={"month": parameters["month"]})
        assert MARKER not in f"{response.headers} {response.text}", url


async def test_thumbnail_is_refused(worker_client, other_worker_client, case, parameters):
    photo = await create_attachment(
        worker_client, case, build_photo(), entryId=parameters["entry_id"]
    )

    assert (await other_worker_client.get(f"/files/{photo['thumbnailFileKey']}")).status_code == 403


async def test_refused_writes_do_not_return_the_content(other_worker_client, case, parameters):
    entry_url = f"/entries/{parameters['entry_id']}"

    responses = [
        await other_worker_client.put(entry_url, json=build_entry_body(case, version=1)),
        await other_worker_client.delete(entry_url, params={"version": 1}),
        await other_worker_client.delete(f"/attachments/{parameters['attachment_id']}"),
        await upload_file(
            other_worker_client, case, MARKER.encode(), id=parameters["attachment_id"]
        ),
        await upload_file(other_worker_client, case, entryId=parameters["entry_id"]),
        await sign_entries(
            other_worker_client, case, [], **build_signing_fields(parameters, version=1)
        ),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403, 403, 422, 422]
    assert MARKER not in "".join(response.text for response in responses)


async def test_validation_error_does_not_repeat_the_content(worker_client, entry_body):
    response = await worker_client.put(
        f"/entries/{uuid4()}", json=entry_body | {"text": MARKER * 1000}
    )

    assert response.status_code == 422
    assert MARKER not in response.text


async def test_service_row_has_only_the_time_for_every_viewer(
    worker_client, manager_client, other_worker_client, parameters, entry_body
):
    expected_row = {
        "entryId": parameters["entry_id"],
        "version": 2,
        "date": entry_body["date"],
        "startTime": "10:00",
        "endTime": "10:45",
        "durationMinutes": 45,
        "workerName": None,
        "text": None,
    }

    for client in (worker_client, manager_client, other_worker_client):
        response = await client.get("/cases/{case_id}/service-records/{month}".format(**parameters))
        assert response.json()["unsignedRows"] == [expected_row]


async def test_signed_record_does_not_return_the_content(other_worker_client, case, parameters):
    response = await sign_entries(other_worker_client, case, [], **build_signing_fields(parameters))

    assert response.json()["totalMinutes"] == 45
    assert MARKER not in response.text


async def test_pdf_has_only_the_time_and_no_label(worker_client, case, parameters):
    pdf = await create_record_pdf(worker_client, case, [], **build_signing_fields(parameters))

    text = extract_text(pdf)
    assert "10:00–10:45 0,75 Std." in text
    assert MARKER not in f"{text} {pdf.metadata}"
    assert "vertraulich" not in text.lower()


async def test_access_log_does_not_have_the_content(manager_client, case, parameters):
    response = await manager_client.get(f"/cases/{case.id}/access-log")

    assert MARKER not in response.raise_for_status().text


async def test_server_log_does_not_have_the_content_after_a_database_error(
    worker_client, parameters, entry_body, caplog, monkeypatch
):
    # PostgreSQL quotes the whole row in the message of a NOT NULL violation.
    monkeypatch.setattr("fallnah.entries.service.get_current_instant", lambda: None)

    response = await worker_client.put(f"/entries/{uuid4()}", json=entry_body)

    setup_messages = [record.getMessage() for record in caplog.get_records("setup")]
    assert response.is_server_error
    assert MARKER not in f"{setup_messages} {caplog.text} {response.text}"
