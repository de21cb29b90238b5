"""Calendar helpers. A month is a `YYYY-MM` string."""

import calendar
import datetime as dt
from dataclasses import dataclass
from zoneinfo import ZoneInfo

ONE_DAY = dt.timedelta(days=1)


@dataclass(frozen=True, slots=True)
class Interval:
    """A span of time. `end` is None until it has ended."""

    start: dt.datetime
    end: dt.datetime | None


def get_current_instant() -> dt.datetime:
    return dt.datetime.now(dt.UTC)


def get_current_date(timezone: str) -> dt.date:
    return dt.datetime.now(ZoneInfo(timezone)).date()


def get_local_date(instant: dt.datetime, timezone: str) -> dt.date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def list_days(first_day: dt.date, last_day: dt.date) -> list[dt.date]:
    """Return the days from first_day through last_day."""
    return list(map(dt.date.fromordinal, range(first_day.toordinal(), last_day.toordinal() + 1)))


def get_start_of_day(day: dt.date, timezone: str) -> dt.datetime:
    return dt.datetime.combine(day, dt.time.min, ZoneInfo(timezone))


def get_month_bounds(month: str) -> tuple[dt.date, dt.date]:
    """Return the first and the last day of month."""
    first_day = dt.date.fromisoformat(f"{month}-01")
    _, day_count = calendar.monthrange(first_day.year, first_day.month)
    return first_day, first_day.replace(day=day_count)


def get_previous_month_start(day: dt.date) -> dt.date:
    return (day.replace(day=1) - dt.timedelta(days=1)).replace(day=1)


def format_month(day: dt.date) -> str:
    return f"{day:%Y-%m}"
