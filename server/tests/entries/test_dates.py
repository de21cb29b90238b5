import datetime as dt
from uuid import uuid4

import pytest

from tests.entries.requests import (
    get_used_minutes,
    put_entry,
)
from tests.factories import (
    create_approval_period,
)


@pytest.mark.parametrize(
    ("date", "expected_code"), [("2027-06-01", None), ("2027-06-02", "future_date")]
)
async def test_today_is_the_organisations_date(
    worker_client, case, time_machine, date, expected_code
):
    time_machine.move_to(dt.datetime(2027, 5, 31, 22, 20, tzinfo=dt.UTC))

    response = await put_entry(worker_client, uuid4(), case, date=date, startTime="00:15")

    assert response.json().get("code") == expected_code


async def test_entry_across_midnight_counts_in_the_month_of_its_date(
    worker_client, case, time_machine
):
    time_machine.move_to(dt.datetime(2027, 4, 2, tzinfo=dt.UTC))

    await put_entry(
        worker_client, uuid4(), case, date="2027-03-31", startTime="23:30", durationMinutes=90
    )

    assert await get_used_minutes(worker_client, case) == {"2027-03": 90}


async def test_entry_outside_every_approval_period_is_saved(worker_client, case):
    await create_approval_period(case, end_date=dt.date(2026, 9, 30))

    assert (await put_entry(worker_client, uuid4(), case, date="2026-10-01")).status_code == 200
