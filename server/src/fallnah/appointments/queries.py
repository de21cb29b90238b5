import datetime as dt

from sqlalchemy import ColumnElement, and_, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.policy import build_case_filter
from fallnah.appointments.schemas import AppointmentResponse
from fallnah.dates import get_current_date, get_current_instant, get_start_of_day
from fallnah.models.appointments import Appointment
from fallnah.models.cases import Case
from fallnah.models.entries import Entry
from fallnah.rows import validate_rows

PAST_WINDOW = dt.timedelta(weeks=4)
FUTURE_WINDOW = dt.timedelta(weeks=8)

# A count is one index lookup per appointment. For EXISTS, PostgreSQL hashes the whole table.
ENTRY_COUNT = select(func.count()).where(Entry.appointment_id == Appointment.id, ~Entry.deleted)
IS_DOCUMENTED = ENTRY_COUNT.scalar_subquery() > 0


def build_open_documentation_filter() -> ColumnElement[bool]:
    """Match started, uncancelled appointments without an entry on an active case."""
    return and_(
        Appointment.start <= get_current_instant(),
        Appointment.cancellation.is_(None),
        Case.status == "active",
        ~IS_DOCUMENTED,
    )


def build_schedule_filter(timezone: str) -> ColumnElement[bool]:
    """Match the days from PAST_WINDOW ago to FUTURE_WINDOW ahead, and all open documentation."""
    today = get_start_of_day(get_current_date(timezone), timezone)
    in_window = and_(
        Appointment.start >= today - PAST_WINDOW,
        Appointment.start < today + FUTURE_WINDOW + dt.timedelta(days=1),
    )
    return or_(in_window, build_open_documentation_filter())


def build_case_schedule_filter(timezone: str) -> ColumnElement[bool]:
    """Match the schedule and every later appointment."""
    return or_(build_schedule_filter(timezone), Appointment.start > get_current_instant())


async def load_appointments(
    session: AsyncSession, caller: Caller, *conditions: ColumnElement[bool]
) -> list[AppointmentResponse]:
    """Return the matching appointments on cases that caller may open, earliest first."""
    rows = await session.execute(
        select(Appointment.__table__, IS_DOCUMENTED.label("documented"))
        .join_from(Appointment, Case)
        .where(build_case_filter(caller), *conditions)
        .order_by(Appointment.start, Appointment.id)
    )
    return validate_rows(AppointmentResponse, rows)
