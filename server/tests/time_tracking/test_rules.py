import datetime as dt

import pytest
from hypothesis import given
from hypothesis import strategies as st

from fallnah.dates import Interval, list_days
from fallnah.time_tracking import rules
from tests.time_tracking.helpers import parse_local_time


@pytest.mark.parametrize(
    ("worked_minutes", "expected"), [(360, 0), (361, 30), (540, 30), (541, 45)]
)
def test_required_break_follows_worked_minutes(worked_minutes, expected):
    assert rules.calculate_required_break_minutes(worked_minutes, 30) == expected


def test_break_rule_above_45_minutes_also_applies_beyond_nine_hours():
    assert rules.calculate_required_break_minutes(541, 60) == 60


def test_duration_is_the_difference_of_the_displayed_minutes():
    interval = Interval(parse_local_time("08:05:50"), parse_local_time("12:35:10"))

    assert rules.calculate_minutes(interval) == 270


@given(st.integers(0, 3600), st.sets(st.integers(1, 7), min_size=1))
def test_daily_targets_sum_to_the_weekly_target(weekly_minutes, workdays):
    week = list_days(dt.date(2027, 1, 11), dt.date(2027, 1, 17))
    target = rules.DatedTarget(week[0], weekly_minutes, sorted(workdays))
    calendar = rules.WorkCalendar([target], holidays=())

    assert sum(map(calendar.calculate_target_minutes, week)) == weekly_minutes


def test_distance_from_berlin_to_munich():
    distance_m = rules.calculate_distance_m(52.5200, 13.4050, 48.1351, 11.5820)

    assert distance_m == pytest.approx(504_400, abs=500)
