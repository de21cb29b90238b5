from uuid import uuid4

import pytest
from sqlalchemy import update

from fallnah.dates import get_current_instant
from fallnah.models.entries import Entry
from fallnah.models.service_records import ServiceRecord
from tests.concurrency import send_during_transaction
from tests.entries.requests import delete_entry, put_entry
from tests.factories import insert_row, update_row


@pytest.fixture
async def service_record(case, worker):
    return await insert_row(
        ServiceRecord(
            case_id=case.id,
            month="2026-10",
            total_minutes=45,
            signature_file_key=uuid4(),
            pdf_file_key=uuid4(),
            pdf_sha256="0" * 64,
            signer_name="Anna Nowak",
            signed_at=get_current_instant(),
            created_by_id=worker.id,
        )
    )


@pytest.fixture
async def locked_entry(entry, service_record):
    await update_row(entry, service_record_id=service_record.id)
    return entry


async def test_locked_entry_reports_its_reason(worker_client, locked_entry):
    response = await worker_client.get(f"/entries/{locked_entry.id}/history")

    assert response.json()["current"]["lockReason"] == "signed"


@pytest.mark.parametrize("base_version", [0, 1])
async def test_locked_entry_cannot_be_edited(manager_client, locked_entry, case, base_version):
    response = await put_entry(manager_client, locked_entry.id, case, version=base_version)

    assert (response.status_code, response.json()["code"]) == (422, "entry_locked")


async def test_locked_entry_cannot_be_deleted(manager_client, locked_entry):
    response = await delete_entry(manager_client, locked_entry.id, version=1)

    assert (response.status_code, response.json()["code"]) == (422, "entry_locked")


async def test_replay_succeeds_on_a_locked_entry(worker_client, entry, case, service_record):
    await put_entry(worker_client, entry.id, case, version=1)
    await update_row(entry, service_record_id=service_record.id)

    response = await put_entry(worker_client, entry.id, case, version=1)

    assert (response.status_code, response.json()["lockReason"]) == (200, "signed")


async def test_edit_during_signing_is_refused(worker_client, entry, case, service_record):
    [response] = await send_during_transaction(
        update(Entry).where(Entry.id == entry.id).values(service_record_id=service_record.id),
        put_entry(worker_client, entry.id, case, version=1),
    )

    assert response.json()["code"] == "entry_locked"
