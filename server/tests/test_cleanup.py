import datetime as dt
import os
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import select

from fallnah.auth.service import create_sign_in_code
from fallnah.cleanup import run_cleanup
from fallnah.dates import get_current_instant
from fallnah.media import get_file_path, store_file
from fallnah.models.accounts import Invite, UserSession
from tests.billing.helpers import create_billable_case, review_and_create_invoice
from tests.factories import fetch_all, insert_row, session_factory
from tests.service_records.signing import create_month_entry, sign_entries


@pytest.fixture(autouse=True)
def media_directory(app, settings, tmp_path, monkeypatch):
    monkeypatch.setattr(settings, "media_directory", tmp_path)
    return tmp_path


@pytest.fixture
async def referenced_path(manager_client, worker, media_directory):
    await create_billable_case(worker)
    invoice = await review_and_create_invoice(manager_client)
    return set_file_age(media_directory, UUID(invoice["pdfFileKey"]), age_days=400)


def get_past_instant(age_days):
    return get_current_instant() - dt.timedelta(days=age_days)


def set_file_age(media_directory, file_key, age_days):
    path = get_file_path(media_directory, file_key)
    timestamp = get_past_instant(age_days).timestamp()
    os.utime(path, (timestamp, timestamp))
    return path


def store_unreferenced_file(media_directory, age_days):
    return set_file_age(media_directory, store_file(media_directory, b"content"), age_days)


@pytest.mark.parametrize(("age_days", "expected_count"), [(6, 1), (8, 0)])
async def test_only_expired_invites_are_deleted(settings, worker, age_days, expected_count):
    with time_machine.travel(get_past_instant(age_days)):
        async with session_factory.begin() as session:
            await create_sign_in_code(session, worker.id)

    await run_cleanup(settings)

    assert len(await fetch_all(select(Invite).filter_by(user_id=worker.id))) == expected_count


@pytest.mark.parametrize(("idle_days", "expected_count"), [(89, 1), (91, 0)])
async def test_only_expired_sessions_are_deleted(settings, worker, idle_days, expected_count):
    await insert_row(UserSession(user_id=worker.id, last_seen_at=get_past_instant(idle_days)))

    await run_cleanup(settings)

    assert len(await fetch_all(select(UserSession).filter_by(user_id=worker.id))) == expected_count


async def test_only_old_unreferenced_files_are_deleted(settings, media_directory, referenced_path):
    store_unreferenced_file(media_directory, age_days=8)
    recent_path = store_unreferenced_file(media_directory, age_days=6)

    await run_cleanup(settings)

    assert set(media_directory.glob("*/*")) == {referenced_path, recent_path}


async def test_no_file_is_deleted_if_the_database_references_none(settings, media_directory):
    path = store_unreferenced_file(media_directory, age_days=8)

    await run_cleanup(settings)

    assert path.exists()


async def test_files_of_a_service_record_are_kept(
    settings, media_directory, referenced_path, worker_client, case, worker
):
    await sign_entries(worker_client, case, [await create_month_entry(case, worker)])

    with time_machine.travel(get_current_instant() + dt.timedelta(days=8)):
        await run_cleanup(settings)

    signature_and_pdf = set(media_directory.glob("*/*")) - {referenced_path}
    assert len(signature_and_pdf) == 2
