"""Reads a month's rows. They are the same for every viewer, because the client sees them."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.entries.queries import build_month_filter
from fallnah.models.accounts import User
from fallnah.models.entries import Entry
from fallnah.models.service_records import ServiceRecord
from fallnah.service_records.rules import calculate_end_time
from fallnah.service_records.schemas import ServiceMonthResponse, ServiceRecordResponse, ServiceRow


def build_row(entry: Entry, worker_name: str) -> ServiceRow:
    return ServiceRow(
        entry_id=entry.id,
        version=entry.version,
        date=entry.date,
        start_time=entry.start_time,
        end_time=calculate_end_time(entry.start_time, entry.duration_minutes),
        duration_minutes=entry.duration_minutes,
        worker_name=None if entry.confidential else worker_name,
        text=None if entry.confidential else entry.text,
    )


async def get_service_month(
    session: AsyncSession, case: AuthorizedCase, month: str
) -> ServiceMonthResponse:
    entries = await session.execute(
        select(Entry, User.display_name)
        .join(User, User.id == Entry.worker_id)
        .where(Entry.case_id == case.id, build_month_filter(month))
        .order_by(Entry.date, Entry.start_time, Entry.id)
    )
    rows_by_record_id: dict[UUID | None, list[ServiceRow]] = defaultdict(list)
    for entry, worker_name in entries:
        rows_by_record_id[entry.service_record_id].append(build_row(entry, worker_name))
    records = await session.execute(
        select(ServiceRecord.__table__)
        .where(ServiceRecord.case_id == case.id, ServiceRecord.month == month)
        .order_by(ServiceRecord.supplement_number)
    )
    unsigned_rows = rows_by_record_id[None]
    return ServiceMonthResponse(
        unsigned_rows=unsigned_rows,
        unsigned_minutes=sum(row.duration_minutes for row in unsigned_rows),
        records=[
            ServiceRecordResponse(
                **record,
                entry_ids=[row.entry_id for row in rows_by_record_id[record["id"]]],
                rows=rows_by_record_id[record["id"]],
            )
            for record in records.mappings()
        ],
    )
