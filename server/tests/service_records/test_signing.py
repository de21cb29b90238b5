import asyncio
import datetime as dt
from hashlib import sha256
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import text, update

from fallnah.models.entries import Entry
from tests.attachments.uploads import encode_image
from tests.factories import build_entry_body, create_case, session_factory, update_row
from tests.service_records.signing import (
    build_signature,
    create_month_entry,
    get_service_month,
    sign_entries,
)


@pytest.fixture
async def entry(case, worker):
    return await create_month_entry(case, worker)


async def wait_until_blocked(task, session):
    """Return once task waits for a lock that session holds, or has finished."""
    query = text(
        "SELECT count(*) FROM pg_locks "
        "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )
    while not task.done():
        if await session.scalar(query):
            return


async def test_preview_has_the_entries_that_start_in_the_month(worker_client, case, worker, entry):
    await create_month_entry(
        case, worker, date=dt.date(2026, 10, 31), start_time=dt.time(23, 30), duration_minutes=90
    )
    await create_month_entry(case, worker, date=dt.date(2026, 11, 1))
    await create_month_entry(case, worker, deleted=True)

    preview = await get_service_month(worker_client, case)

    assert [row["endTime"] for row in preview["unsignedRows"]] == ["10:45", "01:00"]
    assert preview["unsignedMinutes"] == 135


async def test_signing_stores_the_pdf_and_its_hash(worker_client, case, entry):
    record = (await sign_entries(worker_client, case, [entry])).json()

    response = await worker_client.get(f"/files/{record['pdfFileKey']}")

    assert response.headers["Content-Type"] == "application/pdf"
    assert sha256(response.content).hexdigest() == record["pdfSha256"]


async def test_pdf_is_refused_to_a_worker_outside_the_case(
    case_lead_client, worker_client, case_lead
):
    case = await create_case(case_lead)
    response = await sign_entries(
        case_lead_client, case, [await create_month_entry(case, case_lead)]
    )

    assert (await worker_client.get(f"/files/{response.json()['pdfFileKey']}")).status_code == 403


async def test_signed_entry_cannot_be_edited(worker_client, case, entry):
    await sign_entries(worker_client, case, [entry])

    response = await worker_client.put(
        f"/entries/{entry.id}", json=build_entry_body(case, version=1)
    )

    assert response.json()["code"] == "entry_locked"


async def test_closed_case_can_be_signed(worker_client, case, entry):
    await update_row(case, status="closed")

    assert (await sign_entries(worker_client, case, [entry])).status_code == 200


async def test_retried_signature_creates_one_record(worker_client, case, entry):
    record_id = str(uuid4())

    responses = await asyncio.gather(
        *(sign_entries(worker_client, case, [entry], id=record_id) for _ in range(3))
    )

    [record] = (await get_service_month(worker_client, case))["records"]
    assert [response.json() for response in responses] == [record] * 3


async def test_used_id_does_not_sign_other_entries(worker_client, case, worker, entry):
    record = (await sign_entries(worker_client, case, [entry])).json()
    late_entry = await create_month_entry(case, worker)

    response = await sign_entries(worker_client, case, [late_entry], id=record["id"])

    assert response.status_code == 403


async def test_one_of_two_simultaneous_signatures_succeeds(
    worker_client, other_worker_client, case, entry
):
    responses = await asyncio.gather(
        sign_entries(worker_client, case, [entry]), sign_entries(other_worker_client, case, [entry])
    )

    assert sorted(response.status_code for response in responses) == [200, 422]


async def test_entry_edited_after_the_preview_is_not_signed(worker_client, case, entry):
    await worker_client.put(
        f"/entries/{entry.id}", json=build_entry_body(case, version=1, text="Edited")
    )

    response = await sign_entries(worker_client, case, [entry])

    assert response.json()["code"] == "entries_changed"
    assert (await get_service_month(worker_client, case))["records"] == []


async def test_entry_edited_during_the_request_is_not_signed(worker_client, case, entry):
    async with session_factory.begin() as session:
        await session.execute(
            update(Entry).where(Entry.id == entry.id).values(text="Edited", version=2)
        )
        signing = asyncio.create_task(sign_entries(worker_client, case, [entry]))
        await wait_until_blocked(signing, session)

    assert (await signing).json()["code"] == "entries_changed"


async def test_entry_added_after_the_preview_requires_a_new_signature(
    worker_client, case, worker, entry
):
    await create_month_entry(case, worker)

    assert (await sign_entries(worker_client, case, [entry])).json()["code"] == "entries_changed"


async def test_entry_deleted_after_the_preview_requires_a_new_signature(worker_client, case, entry):
    await worker_client.delete(f"/entries/{entry.id}?version=1")

    assert (await sign_entries(worker_client, case, [entry])).json()["code"] == "entries_changed"


async def test_month_without_entries_cannot_be_signed(worker_client, case):
    assert (await sign_entries(worker_client, case, [])).json()["code"] == "nothing_to_sign"


@pytest.mark.parametrize(
    "signature",
    [
        b"",
        encode_image(Image.new("RGB", (600, 200), "white")),
        encode_image(Image.new("RGB", (600, 200), "black")),
        encode_image(Image.new("RGBA", (600, 200))),
        build_signature([(50, 50), (52, 52)]),
    ],
    ids=["no bytes", "white", "black", "transparent", "dot"],
)
async def test_empty_signature_is_refused(worker_client, case, entry, signature):
    response = await sign_entries(worker_client, case, [entry], signature=signature)

    assert response.json()["code"] == "signature_empty"


@pytest.mark.parametrize(
    "fields",
    [{"entryVersions": "{"}, {"entryVersions": "[]"}, {"signerName": " "}, {"month": "2026-13"}],
)
async def test_malformed_field_is_refused(worker_client, case, entry, fields):
    response = await sign_entries(worker_client, case, [entry], **fields)

    assert response.json()["code"] == "invalid_input"


async def test_late_entry_goes_on_a_supplementary_record(worker_client, case, worker, entry):
    first_record = (await sign_entries(worker_client, case, [entry])).json()
    late_entry = await create_month_entry(case, worker)

    supplement = (await sign_entries(worker_client, case, [late_entry])).json()

    assert (supplement["supplementNumber"], supplement["entryIds"]) == (1, [str(late_entry.id)])
    assert (await get_service_month(worker_client, case))["records"] == [first_record, supplement]


async def test_signed_pdf_never_changes(worker_client, case, worker, entry):
    record = (await sign_entries(worker_client, case, [entry])).json()
    await update_row(case, name="Familie Kovalenko")
    await sign_entries(worker_client, case, [await create_month_entry(case, worker)])

    response = await worker_client.get(f"/files/{record['pdfFileKey']}")

    assert sha256(response.content).hexdigest() == record["pdfSha256"]
