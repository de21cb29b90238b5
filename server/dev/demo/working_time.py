import datetime as dt
import random
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.provider import (
    LENA,
    MIRIAM,
    ORGANISATION_ID,
    PAUL,
    PETRA,
    SABINE,
    TAREK,
    TIMEZONE,
    get_history_start,
)
from dev.demo.rows import build_demo_id, insert_missing_rows
from fallnah.access.caller import Caller
from fallnah.dates import (
    ONE_DAY,
    Interval,
    get_current_date,
    get_local_date,
    get_start_of_day,
    list_days,
)
from fallnah.models.accounts import User
from fallnah.models.appointments import Appointment
from fallnah.models.organisations import Organisation
from fallnah.models.time_tracking import Absence, SessionCorrection, Site, WorkSession, WorkTarget
from fallnah.organisations.rules import generate_site_token
from fallnah.time_tracking.absences import load_absences
from fallnah.time_tracking.rules import calculate_required_break_minutes
from fallnah.time_tracking.time_account import find_absence_kind, load_calendar
from fallnah.time_tracking.work_sessions import set_session_times

ONE_MINUTE = dt.timedelta(minutes=1)
BREAK_RULE_MINUTES = 30

# The first site is at the position that the preview reports.
SITES = [("Büro Nord", 51.5256, 7.4592), ("Familienzentrum Süd", 51.4889, 7.5003)]


@dataclass(frozen=True)
class Contract:
    member: Caller
    weekly_hours: int
    site_name: str = "Büro Nord"
    workdays: tuple[int, ...] = (1, 2, 3, 4, 5)


CONTRACTS = [
    Contract(SABINE, 39),
    Contract(PETRA, 39),
    Contract(LENA, 39),
    Contract(TAREK, 30),
    Contract(MIRIAM, 24, "Familienzentrum Süd", (1, 2, 3, 4)),
    Contract(PAUL, 20, "Familienzentrum Süd", (2, 3, 4, 5)),
]

# The first and the last day count from this week's Monday.
ABSENCES = [
    (LENA, "vacation", 49, 53),
    (TAREK, "sick", -13, -13),
    (MIRIAM, "other", -4, -4),
    (PAUL, "vacation", 9, 10),
    (PETRA, "vacation", 15, 18),
    (SABINE, "vacation", -42, -31),
]


async def seed_working_time(session: AsyncSession) -> None:
    await seed_sites(session)
    await seed_targets(session)
    await seed_absences(session)
    for contract in CONTRACTS:
        await seed_work_sessions(session, contract)
    await seed_correction(session)


async def seed_sites(session: AsyncSession) -> None:
    sites = [
        {
            "id": build_demo_id("site", name),
            "org_id": ORGANISATION_ID,
            "name": name,
            "qr_token": generate_site_token(),
            "lat": lat,
            "lng": lng,
        }
        for name, lat, lng in SITES
    ]
    await insert_missing_rows(session, Site, sites)


async def seed_targets(session: AsyncSession) -> None:
    targets = [
        {
            "id": build_demo_id(contract.member.id, "target"),
            "user_id": contract.member.id,
            "valid_from": get_history_start(),
            "weekly_minutes": contract.weekly_hours * 60,
            "workdays": list(contract.workdays),
        }
        for contract in CONTRACTS
    ]
    await insert_missing_rows(session, WorkTarget, targets)


async def seed_absences(session: AsyncSession) -> None:
    today = get_current_date(TIMEZONE)
    monday = today - today.weekday() * ONE_DAY
    absences = [
        {
            "id": build_demo_id(member.id, "absence", first_day_offset),
            "user_id": member.id,
            "kind": kind,
            "first_day": monday + first_day_offset * ONE_DAY,
            "last_day": monday + last_day_offset * ONE_DAY,
        }
        for member, kind, first_day_offset, last_day_offset in ABSENCES
    ]
    await insert_missing_rows(session, Absence, absences)


async def load_last_visit_ends(session: AsyncSession, user_id: UUID) -> dict[dt.date, dt.datetime]:
    ends = await session.scalars(
        select(Appointment.end).where(Appointment.worker_id == user_id).order_by(Appointment.end)
    )
    return {get_local_date(end, TIMEZONE): end for end in ends}


async def seed_work_sessions(session: AsyncSession, contract: Contract) -> None:
    """Add a session to every past workday that has neither a session nor an absence."""
    member = await session.get_one(User, contract.member.id)
    organisation = await session.get_one(Organisation, ORGANISATION_ID)
    calendar = await load_calendar(session, member, organisation)
    absences = await load_absences(session, Absence.user_id == member.id)
    last_visit_ends = await load_last_visit_ends(session, member.id)
    recorded_days = set(
        await session.scalars(select(WorkSession.date).where(WorkSession.user_id == member.id))
    )
    for day in list_days(get_history_start(), get_current_date(TIMEZONE) - ONE_DAY):
        target_minutes = calendar.calculate_target_minutes(day)
        if target_minutes and day not in recorded_days and not find_absence_kind(absences, day):
            session.add(build_work_session(contract, day, target_minutes, last_visit_ends.get(day)))
    await session.flush()


def build_work_session(
    contract: Contract, day: dt.date, target_minutes: int, last_visit_end: dt.datetime | None
) -> WorkSession:
    """Return a session of about target_minutes that ends after last_visit_end."""
    generator = random.Random(str(build_demo_id(contract.member.id, "work session", day)))
    worked_minutes = target_minutes + generator.randint(-20, 28)
    break_minutes = calculate_required_break_minutes(worked_minutes, BREAK_RULE_MINUTES)
    duration = (worked_minutes + break_minutes) * ONE_MINUTE
    start = get_start_of_day(day, TIMEZONE) + (8 * 60 + generator.randint(-20, 10)) * ONE_MINUTE
    if last_visit_end:
        start = max(start, last_visit_end + generator.randint(5, 25) * ONE_MINUTE - duration)
    break_start = start + generator.randint(200, 240) * ONE_MINUTE
    break_end = break_start + break_minutes * ONE_MINUTE
    work_session = WorkSession(
        user_id=contract.member.id,
        method="qr" if generator.random() < 0.75 else "location",
        site_id=build_demo_id("site", contract.site_name),
    )
    breaks = [Interval(break_start, break_end)] if break_minutes else []
    set_session_times(work_session, Interval(start, start + duration), breaks, TIMEZONE)
    return work_session


async def seed_correction(session: AsyncSession) -> None:
    """Record that Lena entered the end of a recent session on the following morning."""
    correction_id = build_demo_id(LENA.id, "correction")
    if await session.get(SessionCorrection, correction_id):
        return
    work_sessions = await session.scalars(
        select(WorkSession)
        .where(WorkSession.user_id == LENA.id)
        .order_by(WorkSession.start.desc())
        .offset(2)
        .limit(1)
    )
    work_session = work_sessions.one()
    work_session.corrected = True
    session.add(
        SessionCorrection(
            id=correction_id,
            work_session_id=work_session.id,
            kind="changed",
            reason="Nach dem Hausbesuch das Ausstempeln vergessen.",
            corrected_by_id=LENA.id,
            corrected_at=work_session.start + ONE_DAY,
            previous_start=work_session.start,
            previous_breaks=work_session.breaks_json,
        )
    )
