import pytest

from tests.factories import update_row
from tests.time_tracking.helpers import (
    fetch_account,
    fetch_day,
    get_refusal_code,
    parse_local_time,
    post_absence,
    post_target,
    put_session,
    record_session,
)


async def fetch_balance(client):
    return (await fetch_account(client))["accountBalanceMinutes"]


async def test_new_target_leaves_earlier_months_unchanged(manager_client, worker_client, worker):
    await post_target(manager_client, worker, 39 * 60, "2027-01-01")
    await post_target(manager_client, worker, 30 * 60, "2027-04-01")

    assert (await fetch_account(worker_client, "2027-03"))["targetMinutes"] == 9828
    assert (await fetch_account(worker_client, "2027-04"))["targetMinutes"] == 7920


async def test_four_day_week_with_a_holiday_is_balanced(
    manager_client, worker_client, worker, site
):
    await post_target(manager_client, worker, 24 * 60, "2027-05-03", workdays=[1, 2, 3, 4])
    for date in ("2027-05-03", "2027-05-04", "2027-05-05"):
        await record_session(worker_client, site, f"{date} 08:00", f"{date} 14:00")

    account = await fetch_account(worker_client)

    assert (account["workedMinutes"], account["monthBalanceMinutes"]) == (1080, 0)


@pytest.mark.parametrize(("state", "expected"), [("NW", (True, 0)), ("HH", (False, 480))])
async def test_holidays_follow_the_state(manager_client, worker_client, worker, state, expected):
    await manager_client.patch("/organisation", json={"state": state})
    await post_target(manager_client, worker, 2400, "2027-05-01")

    corpus_christi = await fetch_day(worker_client, "2027-05-27")

    assert (corpus_christi["holiday"], corpus_christi["targetMinutes"]) == expected


async def test_no_target_means_no_balance(worker_client, site):
    await record_session(worker_client, site, "2027-05-03 08:00", "2027-05-03 12:00")

    account = await fetch_account(worker_client)

    assert (account["monthBalanceMinutes"], account["accountBalanceMinutes"]) == (None, None)


async def test_balance_runs_through_yesterday(manager_client, worker_client, worker, site):
    await post_target(manager_client, worker, 2400, "2027-05-07")
    await record_session(worker_client, site, "08:00", "12:00")

    assert await fetch_balance(worker_client) == -480


async def test_account_balance_includes_earlier_months(manager_client, worker_client, worker, site):
    await post_target(manager_client, worker, 60, "2027-04-30", workdays=[5])
    await record_session(worker_client, site, "2027-04-30 08:00", "2027-04-30 12:00")

    account = await fetch_account(worker_client)

    assert (account["monthBalanceMinutes"], account["accountBalanceMinutes"]) == (-60, 120)


async def test_first_undated_target_starts_at_the_first_sign_in(
    manager_client, worker_client, worker
):
    await post_target(manager_client, worker, 2400)
    await update_row(worker, first_signed_in_at=parse_local_time("2027-05-05 00:30"))

    assert await fetch_balance(worker_client) == -960


async def test_later_undated_target_starts_today(manager_client, worker_client, worker):
    await update_row(worker, first_signed_in_at=parse_local_time("2027-05-07 09:00"))
    await post_target(manager_client, worker, 2400)

    await post_target(manager_client, worker, 1200)

    assert await fetch_balance(worker_client) == -480
    assert (await fetch_day(worker_client))["targetMinutes"] == 240


async def test_target_dated_before_the_first_sign_in_replaces_the_undated_one(
    manager_client, worker
):
    await update_row(worker, first_signed_in_at=parse_local_time("2027-05-07 09:00"))
    await post_target(manager_client, worker, 2400)

    member = (await post_target(manager_client, worker, 1200, "2027-05-01")).json()

    assert [target["validFrom"] for target in member["targets"]] == ["2027-05-01"]


async def test_future_target_keeps_the_target_of_a_pending_invite(manager_client, worker):
    await post_target(manager_client, worker, 2400)

    member = (await post_target(manager_client, worker, 1200, "2027-09-01")).json()

    assert member["targetWeeklyMinutes"] == 2400


async def test_target_replaces_one_with_the_same_start(manager_client, worker):
    await post_target(manager_client, worker, 2400, "2027-05-01")

    member = (await post_target(manager_client, worker, 1170, "2027-05-01")).json()

    assert [target["weeklyMinutes"] for target in member["targets"]] == [1170]


async def test_deleted_target_no_longer_applies(manager_client, worker_client, worker):
    [target] = (await post_target(manager_client, worker, 2400, "2027-05-01")).json()["targets"]

    await manager_client.delete(f"/members/{worker.id}/targets/{target['id']}")

    assert await fetch_balance(worker_client) is None


async def test_null_target_ends_the_previous_one(manager_client, worker_client, worker):
    await post_target(manager_client, worker, 2400, "2027-05-03")
    await post_target(manager_client, worker, None, "2027-05-04")

    assert await fetch_balance(worker_client) == -480


@pytest.mark.parametrize("is_reactivated", [False, True])
async def test_days_after_a_deactivation_have_no_target(
    manager_client, worker, time_machine, is_reactivated
):
    await post_target(manager_client, worker, 2400, "2027-05-10")
    await manager_client.post(f"/members/{worker.id}/deactivate")
    time_machine.move_to(parse_local_time("2027-06-15 09:00"))
    if is_reactivated:
        await manager_client.post(f"/members/{worker.id}/reactivate")

    response = await manager_client.get(f"/members/{worker.id}/time-account?month=2027-05")

    assert response.json()["accountBalanceMinutes"] == -480


async def test_absent_workdays_count_as_met(manager_client, worker_client, worker):
    await post_target(manager_client, worker, 2400, "2027-05-03")
    await post_absence(manager_client, worker, "2027-05-03", "2027-05-07")

    assert await fetch_balance(worker_client) == 0


@pytest.mark.parametrize(("end", "expected_balance"), [("10:00", 0), ("17:00", 60)])
async def test_absent_day_counts_the_greater_of_target_and_worked(
    manager_client, worker_client, worker, site, end, expected_balance
):
    await post_target(manager_client, worker, 2400, "2027-05-07")
    await post_absence(manager_client, worker, "2027-05-07", "2027-05-07", "sick")
    await record_session(worker_client, site, "2027-05-07 08:00", f"2027-05-07 {end}")

    assert await fetch_balance(worker_client) == expected_balance


async def test_sick_day_within_a_vacation_counts_once(manager_client, worker_client, worker):
    await post_target(manager_client, worker, 2400, "2027-05-03")
    await post_absence(manager_client, worker, "2027-05-03", "2027-05-07")
    await post_absence(manager_client, worker, "2027-05-04", "2027-05-04", "sick")

    day = await fetch_day(worker_client, "2027-05-04")

    assert (day["absenceKind"], day["balanceMinutes"]) == ("sick", 0)


@pytest.mark.parametrize(
    ("first_day", "last_day", "expected_code"),
    [
        ("2027-05-07", "2027-05-12", "absence_overlap"),
        ("2027-06-02", "2027-06-01", "invalid_input"),
    ],
)
async def test_invalid_absence_is_refused(
    manager_client, worker, first_day, last_day, expected_code
):
    await post_absence(manager_client, worker, "2027-05-03", "2027-05-07")

    response = await post_absence(manager_client, worker, first_day, last_day)

    assert get_refusal_code(response) == expected_code


async def test_deleted_absence_leaves_the_list(manager_client, worker_client, worker):
    kept = (await post_absence(manager_client, worker, "2027-05-03", "2027-05-07")).json()
    deleted = (await post_absence(manager_client, worker, "2027-06-01", "2027-06-04")).json()

    await manager_client.delete(f"/members/{worker.id}/absences/{deleted['id']}")

    assert (await worker_client.get("/me/absences")).json()["items"] == [kept]


async def test_next_absence_skips_past_ones(manager_client, worker_client, worker):
    await post_absence(manager_client, worker, "2027-05-03", "2027-05-07")
    await post_absence(manager_client, worker, "2027-06-01", "2027-06-04")

    absence = (await fetch_account(worker_client))["nextAbsence"]

    assert (absence["from"], absence["to"]) == ("2027-06-01", "2027-06-04")


async def test_missing_break_is_reported_but_not_deducted(worker_client, site):
    await record_session(worker_client, site, "08:00", "18:00")

    day = await fetch_day(worker_client)

    assert (day["workedMinutes"], day["breakMinutes"], day["requiredBreakMinutes"]) == (600, 0, 45)


async def test_break_status_counts_parts_of_at_least_15_minutes(worker_client, worker):
    breaks = [("10:00", "10:14"), ("12:00", "12:15")]
    await put_session(worker_client, worker, "08:00", "16:00", breaks=breaks)

    day = await fetch_day(worker_client)

    assert (day["workedMinutes"], day["breakMinutes"]) == (451, 15)


async def test_gap_between_sessions_counts_as_a_break(worker_client, site):
    await record_session(worker_client, site, "08:00", "12:00")
    await record_session(worker_client, site, "12:40", "16:00")

    assert (await fetch_day(worker_client))["breakMinutes"] == 40
