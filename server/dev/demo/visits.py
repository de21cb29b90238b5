import datetime as dt
import random
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import cases
from dev.demo.provider import LENA, MIRIAM, PAUL, PETRA, SABINE, TAREK, TIMEZONE, get_history_start
from dev.demo.rows import build_demo_id, insert_missing_rows
from dev.demo.texts import CONFIDENTIAL_TEXT, FAMILY_TEXTS, YOUTH_TEXTS
from fallnah.access.caller import Caller
from fallnah.dates import get_current_date
from fallnah.models.appointments import Appointment
from fallnah.models.entries import Entry

PLANNED_DAY_COUNT = 42


@dataclass(frozen=True)
class VisitSeries:
    case: cases.DemoCase
    worker: Caller
    iso_weekdays: set[int]
    start_time: dt.time
    duration_minutes: int
    place: str
    # An undocumented visit this many days from today, on whichever weekday that is.
    open_day_offset: int | None = None


SERIES = [
    VisitSeries(cases.YILMAZ, LENA, {1, 4}, dt.time(8, 30), 90, "Zu Hause", 0),
    VisitSeries(cases.ALBRECHT, LENA, {2, 4}, dt.time(11), 75, "Gesamtschule Nord", 0),
    VisitSeries(cases.KOVALENKO, LENA, {1, 4}, dt.time(14), 90, "Zu Hause", 0),
    VisitSeries(cases.NOWAK, LENA, {2, 5}, dt.time(16), 90, "Zu Hause", -2),
    VisitSeries(cases.SCHROEDER, LENA, {3}, dt.time(12, 30), 60, "Jugendtreff", -1),
    VisitSeries(cases.YILMAZ, TAREK, {5}, dt.time(10, 30), 60, "Stadtteilbüro"),
    VisitSeries(cases.MUELLER, TAREK, {1, 3}, dt.time(15), 120, "Zu Hause", 0),
    VisitSeries(cases.KOVALENKO, MIRIAM, {3}, dt.time(9), 120, "Familienzentrum", 0),
    VisitSeries(cases.NGUYEN, PAUL, {2, 5}, dt.time(17), 75, "Eigene Wohnung", 0),
    VisitSeries(cases.SCHROEDER, PETRA, {1}, dt.time(15), 60, "Büro Nord", 0),
    VisitSeries(cases.NGUYEN, SABINE, set(), dt.time(10), 60, "Jugendamt Nord", 0),
    VisitSeries(cases.BECKER, TAREK, {4}, dt.time(15), 90, "Spielzimmer"),
    VisitSeries(cases.WAGNER, MIRIAM, {2}, dt.time(14), 90, "Jugendtreff"),
]


def get_visit_times(series: VisitSeries, day: dt.date) -> tuple[dt.datetime, dt.datetime]:
    start = dt.datetime.combine(day, series.start_time, ZoneInfo(TIMEZONE))
    return start, start + dt.timedelta(minutes=series.duration_minutes)


def build_appointment(series: VisitSeries, day: dt.date) -> dict[str, object]:
    start, end = get_visit_times(series, day)
    return {
        "id": build_demo_id(series.case.name, series.worker.id, day),
        "case_id": series.case.id,
        "worker_id": series.worker.id,
        "start": start,
        "end": end,
        "place": series.place,
    }


def build_entry(series: VisitSeries, day: dt.date, appointment_id: object) -> dict[str, object]:
    generator = random.Random(str(appointment_id))
    confidential = generator.random() < 0.07
    texts = FAMILY_TEXTS if series.case.name.startswith("Familie") else YOUTH_TEXTS
    _, end = get_visit_times(series, day)
    return {
        "id": build_demo_id(appointment_id, "entry"),
        "appointment_id": appointment_id,
        "case_id": series.case.id,
        "goal_id": build_demo_id(series.case.name, generator.choice(series.case.goals)),
        "worker_id": series.worker.id,
        "date": day,
        "start_time": series.start_time,
        "duration_minutes": series.duration_minutes,
        "place": series.place,
        "text": CONFIDENTIAL_TEXT if confidential else generator.choice(texts),
        "confidential": confidential,
        "version": 1,
        "updated_at": end,
        "updated_by_id": series.worker.id,
    }


async def seed_visits(session: AsyncSession) -> None:
    today = get_current_date(TIMEZONE)
    appointments, entries = [], []
    for series in SERIES:
        is_active = series.case.status == "active"
        end_offset = PLANNED_DAY_COUNT if is_active else (cases.get_closing_date() - today).days
        for day_offset in range((get_history_start() - today).days, end_offset):
            day = today + dt.timedelta(days=day_offset)
            stays_open = day_offset == series.open_day_offset
            if stays_open or day.isoweekday() in series.iso_weekdays:
                appointments.append(build_appointment(series, day))
                if day_offset < 0 and not stays_open:
                    entries.append(build_entry(series, day, appointments[-1]["id"]))
    await insert_missing_rows(session, Appointment, appointments)
    await insert_missing_rows(session, Entry, entries)
