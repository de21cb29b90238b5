"""Adds an organisation for the app's benchmarks and prints its first member's sign-in code."""

import asyncio
import datetime as dt
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import typer
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel
from sqlalchemy.ext.asyncio import AsyncSession

from dev.databases import get_database_url
from dev.demo.provider import TIMEZONE
from dev.demo.rows import insert_missing_rows
from dev.demo.texts import FAMILY_TEXTS
from fallnah.auth.service import create_sign_in_code
from fallnah.database import begin_standalone_transaction
from fallnah.dates import get_current_date
from fallnah.models.accounts import Role, User
from fallnah.models.appointments import Appointment
from fallnah.models.base import Base
from fallnah.models.cases import ApprovalPeriod, Case, CaseAssignment, Goal
from fallnah.models.entries import Entry
from fallnah.models.organisations import Organisation, WelfareOffice
from fallnah.models.time_tracking import Site

PLANNED_DAY_COUNT = 56
ENTRY_TEXT = " ".join(FAMILY_TEXTS[:5])

Row = dict[str, Any]


class Caseload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    role: Role
    member_count: int
    case_count: int
    assigned_case_count: int
    daily_visit_count: int
    documented_day_count: int


async def insert_rows(session: AsyncSession, model: type[Base], rows: list[Row]) -> list[UUID]:
    """Insert rows with new ids and return the ids."""
    identified_rows = [{"id": uuid4(), **row} for row in rows]
    await insert_missing_rows(session, model, identified_rows)
    return [row["id"] for row in identified_rows]


async def insert_cases(
    session: AsyncSession, org_id: UUID, case_lead_id: UUID, case_count: int
) -> list[UUID]:
    office = {"org_id": org_id, "name": "Jugendamt Nord"}
    [office_id] = await insert_rows(session, WelfareOffice, [office])
    cases = [
        {
            "org_id": org_id,
            "name": f"Familie Müller {number:04}",
            "client_ref": f"N-51.3-{number:04}",
            "help_type": "sgb8_31",
            "welfare_office_id": office_id,
            "case_lead_id": case_lead_id,
        }
        for number in range(1, case_count + 1)
    ]
    case_ids = await insert_rows(session, Case, cases)
    period = {
        "start_date": dt.date(2020, 1, 1),
        "end_date": dt.date(2098, 12, 31),
        "granted_minutes_per_month": 1200,
        "rate_cents": 6250,
    }
    periods = [{"case_id": case_id, **period} for case_id in case_ids]
    await insert_rows(session, ApprovalPeriod, periods)
    goals = [
        {"case_id": case_id, "text": text}
        for case_id in case_ids
        for text in ("Regelmäßiger Schulbesuch", "Feste Tagesstruktur")
    ]
    await insert_rows(session, Goal, goals)
    return case_ids


async def insert_visits(
    session: AsyncSession, worker_id: UUID, case_ids: list[UUID], caseload: Caseload
) -> None:
    """Plan visits to case_ids in rotation, and document those before today."""
    today = get_current_date(TIMEZONE)
    first_start = dt.datetime.combine(today, dt.time(8), ZoneInfo(TIMEZONE))
    starts = [
        first_start + dt.timedelta(days=day_offset, hours=visit_index)
        for day_offset in range(-caseload.documented_day_count, PLANNED_DAY_COUNT)
        for visit_index in range(caseload.daily_visit_count)
    ]
    appointments: list[Row] = [
        {
            "case_id": case_ids[index % len(case_ids)],
            "worker_id": worker_id,
            "start": start,
            "end": start + dt.timedelta(minutes=45),
        }
        for index, start in enumerate(starts)
    ]
    appointment_ids = await insert_rows(session, Appointment, appointments)
    entries = [
        {
            "appointment_id": appointment_ids[index],
            "case_id": appointment["case_id"],
            "worker_id": worker_id,
            "date": appointment["start"].date(),
            "start_time": appointment["start"].time(),
            "duration_minutes": 45,
            "place": "Zu Hause",
            "text": f"Besuch {index + 1}: {ENTRY_TEXT}",
            "confidential": False,
            "version": 1,
            "updated_at": appointment["end"],
            "updated_by_id": worker_id,
        }
        for index, appointment in enumerate(appointments)
        if appointment["start"] < first_start
    ]
    await insert_rows(session, Entry, entries)


async def seed_caseload(caseload: Caseload) -> str:
    async with begin_standalone_transaction(get_database_url()) as session:
        organisation = {"name": "Jugendhilfe Lindenhof", "state": "NW"}
        [org_id] = await insert_rows(session, Organisation, [organisation])
        site = {"name": "Büro Nord", "lat": 51.5, "lng": 7.5, "qr_token": uuid4().hex}
        await insert_rows(session, Site, [{"org_id": org_id, "radius_m": 150, **site}])
        roles = [caseload.role, "admin", *["worker"] * (caseload.member_count - 2)]
        users = [
            {"org_id": org_id, "display_name": f"Fachkraft {number:03}", "role": role}
            for number, role in enumerate(roles, start=1)
        ]
        user_id, admin_id, *_ = await insert_rows(session, User, users)
        case_ids = await insert_cases(session, org_id, admin_id, caseload.case_count)
        assigned_ids = case_ids[: caseload.assigned_case_count]
        assignments = [{"case_id": case_id, "worker_id": user_id} for case_id in assigned_ids]
        await insert_missing_rows(session, CaseAssignment, assignments)
        await insert_visits(session, user_id, assigned_ids, caseload)
        return (await create_sign_in_code(session, user_id, revokes_sessions_on_use=False)).code


def main(caseload_json: str) -> None:
    typer.echo(asyncio.run(seed_caseload(Caseload.model_validate_json(caseload_json))))


if __name__ == "__main__":
    typer.run(main)
