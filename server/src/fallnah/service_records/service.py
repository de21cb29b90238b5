import datetime as dt
from hashlib import sha256
from pathlib import Path
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.cases.queries import get_case
from fallnah.cases.service import lock_case
from fallnah.dates import get_current_instant
from fallnah.entries.queries import build_month_filter
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.media import store_files
from fallnah.models.entries import Entry
from fallnah.models.organisations import Organisation, WelfareOffice
from fallnah.models.service_records import ServiceRecord
from fallnah.service_records.document import RecordContent, render_record
from fallnah.service_records.queries import get_service_month
from fallnah.service_records.schemas import (
    ServiceMonthResponse,
    ServiceRecordRequest,
    ServiceRecordResponse,
)
from fallnah.service_records.signature import prepare_signature


async def sign_record(
    session: AsyncSession,
    case: AuthorizedCase,
    request: ServiceRecordRequest,
    media_directory: Path,
) -> ServiceRecordResponse:
    """Sign the month's unsigned entries. A retry with the same id returns the stored record."""
    signature_png = await run_in_threadpool(prepare_signature, await request.signature.read())
    # The case lock serialises signatures, so a concurrent retry finds the first request's row.
    await lock_case(session, case)
    if await session.get(ServiceRecord, request.id) is None:
        await create_record(
            session, case, request, signature_png, media_directory, signed_at=get_current_instant()
        )
    service_month = await get_service_month(session, case, request.month)
    for record in service_month.records:
        if record.id == request.id and set(record.entry_ids) == set(request.entry_versions):
            return record
    raise NoAccessError(f"id {request.id} belongs to another service record")


async def create_record(
    session: AsyncSession,
    case: AuthorizedCase,
    request: ServiceRecordRequest,
    signature_png: bytes,
    media_directory: Path,
    *,
    signed_at: dt.datetime,
) -> None:
    service_month = await lock_unsigned_entries(session, case, request)
    case_details = await get_case(session, case)
    content = RecordContent(
        id=request.id,
        organisation=await session.get_one(Organisation, case.caller.org_id),
        welfare_office=await session.get_one(WelfareOffice, case_details.welfare_office_id),
        case=case_details,
        month=request.month,
        service_month=service_month,
        signer_name=request.signer_name,
        signature_png=signature_png,
        signed_at=signed_at,
    )
    session.add(
        await run_in_threadpool(store_record_files, media_directory, content, case.caller.id)
    )
    await session.flush()
    await session.execute(
        update(Entry)
        .where(Entry.id.in_(list(request.entry_versions)))
        .values(service_record_id=request.id)
    )


async def lock_unsigned_entries(
    session: AsyncSession, case: AuthorizedCase, request: ServiceRecordRequest
) -> ServiceMonthResponse:
    """Lock the entries, then check that the month's unsigned rows are those the client saw."""
    locked_ids = await session.scalars(
        select(Entry.id)
        .where(
            Entry.case_id == case.id,
            build_month_filter(request.month),
            Entry.service_record_id.is_(None),
        )
        # Invoicing locks entries in the same order, which prevents a deadlock.
        .order_by(Entry.id)
        .with_for_update()
    )
    service_month = await get_service_month(session, case, request.month)
    current_versions = {row.entry_id: row.version for row in service_month.unsigned_rows}
    if current_versions != request.entry_versions or set(current_versions) != set(locked_ids):
        message = f"entryVersions must match the unsigned entries of month {request.month}"
        raise RuleViolationError("entries_changed", message)
    if not current_versions:
        raise RuleViolationError("nothing_to_sign", f"month {request.month} has no unsigned entry")
    return service_month


def store_record_files(
    media_directory: Path, content: RecordContent, user_id: UUID
) -> ServiceRecord:
    """Render and store the files, and return the row that references them."""
    pdf = render_record(content)
    signature_file_key, pdf_file_key = store_files(media_directory, [content.signature_png, pdf])
    return ServiceRecord(
        id=content.id,
        case_id=content.case.id,
        month=content.month,
        supplement_number=len(content.service_month.records),
        total_minutes=content.service_month.unsigned_minutes,
        signature_file_key=signature_file_key,
        pdf_file_key=pdf_file_key,
        pdf_sha256=sha256(pdf).hexdigest(),
        signer_name=content.signer_name,
        signed_at=content.signed_at,
        created_by_id=user_id,
    )
