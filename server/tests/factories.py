"""Inserts committed rows. Every test has its own organisation, so tests share one database."""

import datetime as dt

from sqlalchemy.ext.asyncio import async_sessionmaker

from fallnah.dates import get_current_date, get_current_instant
from fallnah.models.accounts import User
from fallnah.models.appointments import Appointment
from fallnah.models.cases import ApprovalPeriod, Case, CaseAssignment, Goal
from fallnah.models.entries import Entry
from fallnah.models.organisations import Organisation, WelfareOffice

TIMEZONE = "Europe/Berlin"

# The `app` fixture binds this to the test database.
session_factory = async_sessionmaker(expire_on_commit=False)


async def insert_row(row):
    async with session_factory.begin() as session:
        session.add(row)
    return row


async def update_row(row, **values):
    async with session_factory.begin() as session:
        session.add(row)
        for column, value in values.items():
            setattr(row, column, value)


async def fetch_all(query):
    async with session_factory() as session:
        return (await session.scalars(query)).all()


async def create_organisation(**values):
    return await insert_row(
        Organisation(**{"name": "Jugendhilfe Lindenhof", "state": "NW"} | values)
    )


async def create_user(organisation, **values):
    defaults = {"org_id": organisation.id, "display_name": "Lena Brandt", "role": "worker"}
    return await insert_row(User(**defaults | values))


async def create_case(case_lead, assigned_workers=(), **values):
    office = await insert_row(WelfareOffice(org_id=case_lead.org_id, name="Jugendamt Nord"))
    defaults = {
        "org_id": case_lead.org_id,
        "name": "Familie Nowak",
        "client_ref": "JA-2026-0412",
        "help_type": "sgb8_31",
        "welfare_office_id": office.id,
        "case_lead_id": case_lead.id,
    }
    case = await insert_row(Case(**defaults | values))
    for worker in assigned_workers:
        await insert_row(CaseAssignment(case_id=case.id, worker_id=worker.id))
    return case


async def create_approval_period(case, **values):
    defaults = {
        "case_id": case.id,
        "start_date": dt.date(2020, 1, 1),
        "end_date": dt.date(2099, 12, 31),
        "granted_minutes_per_month": 1200,
        "rate_cents": 6250,
    }
    return await insert_row(ApprovalPeriod(**defaults | values))


async def create_goal(case, **values):
    return await insert_row(Goal(**{"case_id": case.id, "text": "Attend school daily"} | values))


async def create_appointment(case, worker, start=None, **values):
    start = start or get_current_instant()
    defaults = {"case_id": case.id, "worker_id": worker.id, "end": start + dt.timedelta(hours=1)}
    return await insert_row(Appointment(start=start, **defaults | values))


async def create_entry(case, worker, **values):
    defaults = {
        "case_id": case.id,
        "worker_id": worker.id,
        "date": get_current_date(TIMEZONE),
        "start_time": dt.time(10),
        "duration_minutes": 45,
        "text": "Home visit",
        "confidential": False,
        "version": 1,
        "updated_at": get_current_instant(),
        "updated_by_id": worker.id,
    }
    return await insert_row(Entry(**defaults | values))


def build_entry_body(case, **fields):
    return {
        "caseId": str(case.id),
        "date": "2026-10-05",
        "startTime": "10:00",
        "durationMinutes": 45,
        "text": "Home visit",
        "confidential": False,
        "version": 0,
    } | fields
