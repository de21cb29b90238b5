"""Working-time calculations. Instants count in whole minutes, as the app displays them."""

import datetime as dt
import math
from collections.abc import Container, Sequence
from dataclasses import dataclass
from itertools import pairwise

from fallnah.dates import Interval

MAX_OPEN_DURATION = dt.timedelta(hours=16)
EARTH_RADIUS_M = 6_371_000

# § 4 ArbZG
MIN_BREAK_MINUTES = 15
BREAK_THRESHOLD_MINUTES = 6 * 60
LONG_BREAK_THRESHOLD_MINUTES = 9 * 60
LONG_BREAK_MINUTES = 45


def calculate_minutes(interval: Interval) -> int:
    """Return the elapsed minutes, or 0 if interval has no end."""
    if interval.end is None:
        return 0
    return int(interval.end.timestamp() // 60 - interval.start.timestamp() // 60)


def calculate_worked_minutes(work: Interval, breaks: Sequence[Interval]) -> int:
    if work.end is None:
        return 0
    return calculate_minutes(work) - sum(map(calculate_minutes, breaks))


def calculate_break_minutes(sessions: Sequence[Interval], breaks: Sequence[Interval]) -> int:
    """Sum the breaks, and the gaps between the ordered sessions, that reach MIN_BREAK_MINUTES."""
    gaps = [Interval(first.end, second.start) for first, second in pairwise(sessions) if first.end]
    durations = map(calculate_minutes, [*breaks, *gaps])
    return sum(minutes for minutes in durations if minutes >= MIN_BREAK_MINUTES)


def calculate_required_break_minutes(worked_minutes: int, break_rule_minutes: int) -> int:
    if worked_minutes > LONG_BREAK_THRESHOLD_MINUTES:
        return max(LONG_BREAK_MINUTES, break_rule_minutes)
    return break_rule_minutes if worked_minutes > BREAK_THRESHOLD_MINUTES else 0


def is_expired(start: dt.datetime, at: dt.datetime) -> bool:
    """Return whether a session that is open since start accepts no more clock events at `at`."""
    return at - start > MAX_OPEN_DURATION


def calculate_distance_m(lat_a: float, lng_a: float, lat_b: float, lng_b: float) -> float:
    """Return the great-circle distance by the haversine formula."""
    lat_a, lng_a, lat_b, lng_b = map(math.radians, (lat_a, lng_a, lat_b, lng_b))
    haversine = (
        math.sin((lat_b - lat_a) / 2) ** 2
        + math.cos(lat_a) * math.cos(lat_b) * math.sin((lng_b - lng_a) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_M * math.asin(math.sqrt(min(haversine, 1)))


@dataclass(frozen=True, slots=True)
class DatedTarget:
    valid_from: dt.date
    weekly_minutes: int | None
    workdays: Sequence[int]


def find_target(targets: Sequence[DatedTarget], day: dt.date) -> DatedTarget | None:
    """Return the last of the ordered targets that has started by day."""
    for target in reversed(targets):
        if target.valid_from <= day:
            return target
    return None


@dataclass(frozen=True, slots=True)
class WorkCalendar:
    targets: Sequence[DatedTarget]
    holidays: Container[dt.date]
    inactive_periods: Sequence[tuple[dt.date, dt.date]] = ()

    def calculate_target_minutes(self, day: dt.date) -> int | None:
        """Return the target of day, or None if none applies."""
        target = find_target(self.targets, day)
        if target is None or target.weekly_minutes is None:
            return None
        for first_day, last_day in self.inactive_periods:
            if first_day <= day <= last_day:
                return None
        if day.isoweekday() not in target.workdays or day in self.holidays:
            return 0
        # The first workdays take the remainder, so that a full week sums to weekly_minutes.
        minutes, remainder = divmod(target.weekly_minutes, len(target.workdays))
        return minutes + 1 if target.workdays.index(day.isoweekday()) < remainder else minutes


def calculate_day_balance(worked_minutes: int, target_minutes: int, *, is_absent: bool) -> int:
    credited_minutes = max(worked_minutes, target_minutes) if is_absent else worked_minutes
    return credited_minutes - target_minutes
