import datetime as dt

from sqlalchemy import select

from fallnah.models.access_log import AccessLog
from tests.billing.helpers import (
    MONTH,
    add_minutes,
    create_billable_case,
    create_invoices,
    get_lines,
    get_refusal,
    put_review,
    request_json,
    review_all_lines,
    review_and_create_invoice,
)
from tests.factories import (
    create_appointment,
    create_approval_period,
    create_entry,
    create_organisation,
    create_user,
    fetch_all,
    update_row,
)


async def test_line_has_one_rounded_position_per_period(manager_client, entries):
    (line,) = await get_lines(manager_client)

    assert [tuple(position.values()) for position in line["positions"]] == [
        ("2026-10-01", "2026-10-15", 435, 6250, 45313),
        ("2026-10-16", "2026-10-31", 360, 6500, 39000),
    ]
    assert (line["minutes"], line["amountCents"]) == (795, 84313)


async def test_amount_is_rounded_per_position_not_per_entry(manager_client, case, worker, period):
    await add_minutes(case, worker, 15)
    await add_minutes(case, worker, 15)

    (line,) = await get_lines(manager_client)

    assert line["amountCents"] == 3125


async def test_entry_across_midnight_is_billed_in_its_start_month(manager_client, case, worker):
    await create_approval_period(case)
    await create_entry(
        case, worker, date=dt.date(2026, 3, 31), start_time=dt.time(23, 30), duration_minutes=90
    )

    assert [line["minutes"] for line in await get_lines(manager_client, "2026-03")] == [90]
    assert await get_lines(manager_client, "2026-04") == []


async def test_confidential_entries_count_and_deleted_do_not(manager_client, case, worker, period):
    await add_minutes(case, worker, 45, confidential=True)
    await add_minutes(case, worker, 60, deleted=True)

    (line,) = await get_lines(manager_client)

    assert line["minutes"] == 45


async def test_month_excludes_other_organisations(manager_client):
    await create_billable_case(await create_user(await create_organisation()))

    assert await get_lines(manager_client) == []


async def test_hours_over_the_grant_are_billed_and_flagged(manager_client, case, worker, period):
    await add_minutes(case, worker, 720)
    await add_minutes(case, worker, 540)

    (line,) = await get_lines(manager_client)

    assert (line["amountCents"], line["overGrantMinutes"]) == (131250, 60)


async def test_invoiced_hours_count_against_the_grant(manager_client, case, worker, period):
    await add_minutes(case, worker, 720)
    await review_and_create_invoice(manager_client)
    await add_minutes(case, worker, 540)

    (line,) = await get_lines(manager_client)

    assert (line["minutes"], line["overGrantMinutes"]) == (540, 60)


async def test_hours_outside_a_period_are_not_billed(manager_client, case, worker, period):
    await add_minutes(case, worker, 60)
    await add_minutes(case, worker, 45, day=16)

    (line,) = await get_lines(manager_client)

    assert (line["amountCents"], line["outsidePeriodMinutes"]) == (6250, 45)


async def test_period_is_resolved_at_billing_time(manager_client, case, worker, period):
    await add_minutes(case, worker, 60)
    await add_minutes(case, worker, 120, day=16)
    await review_and_create_invoice(manager_client)

    await create_approval_period(case, start_date=dt.date(2026, 10, 16), rate_cents=7000)

    (line,) = await get_lines(manager_client)
    assert (line["amountCents"], line["outsidePeriodMinutes"]) == (14000, 0)


async def test_line_counts_undocumented_appointments_of_the_local_month(
    manager_client, case, worker, period
):
    first_local_hour = dt.datetime(2026, 9, 30, 22, 30, tzinfo=dt.UTC)
    await create_appointment(case, worker, first_local_hour)
    await create_appointment(case, worker, first_local_hour - dt.timedelta(hours=1))
    await create_appointment(case, worker, first_local_hour, cancellation="notMet")
    documented_appointment = await create_appointment(case, worker, first_local_hour)
    await add_minutes(case, worker, 60, appointment_id=documented_appointment.id)

    (line,) = await get_lines(manager_client)

    assert line["undocumentedAppointmentCount"] == 1


async def test_line_entries_are_the_uninvoiced_ones(manager_client, case, worker, period):
    await add_minutes(case, worker, 60)
    await review_and_create_invoice(manager_client)
    await add_minutes(case, worker, 45, day=16)
    await add_minutes(case, worker, 30, day=6)

    body = await request_json(manager_client, "GET", f"/billing/{MONTH}/cases/{case.id}/entries")

    assert [(item["date"], item["workerName"], item["billable"]) for item in body["items"]] == [
        ("2026-10-06", "Lena Brandt", True),
        ("2026-10-16", "Lena Brandt", False),
    ]


async def test_month_totals_the_reviewed_lines(manager_client, worker, entries):
    await review_all_lines(manager_client)
    await create_billable_case(worker)

    body = await request_json(manager_client, "GET", f"/billing/{MONTH}")

    assert (body["reviewedCount"], body["reviewedAmountCents"]) == (1, 84313)
    assert (body["billableCount"], body["amountCents"]) == (2, 90563)


async def test_month_is_logged_as_a_view(manager_client, case, entries):
    await get_lines(manager_client)

    assert await fetch_all(select(AccessLog.action).filter_by(case_id=case.id)) == ["view"]


async def test_review_can_be_withdrawn(manager_client, entries):
    (line,) = await get_lines(manager_client)
    await put_review(manager_client, line)

    response = await put_review(manager_client, line, reviewed=False)

    assert [response.json()] == await get_lines(manager_client) == [line]


async def test_review_of_a_stale_amount_is_refused(manager_client, case, worker, entries):
    (line,) = await get_lines(manager_client)
    await add_minutes(case, worker, 15)

    assert get_refusal(await put_review(manager_client, line)) == (422, "stale_amount")


async def test_review_without_billable_hours_is_refused(manager_client, case, worker):
    await add_minutes(case, worker, 60)
    (line,) = await get_lines(manager_client)

    assert get_refusal(await put_review(manager_client, line)) == (422, "nothing_to_bill")


async def test_changed_hours_reset_the_review(manager_client, entries):
    await review_all_lines(manager_client)

    await update_row(entries[0], duration_minutes=450)

    assert [line["reviewed"] for line in await get_lines(manager_client)] == [False]
    assert await create_invoices(manager_client) == []


async def test_changed_rate_resets_the_review(manager_client, period, entries):
    await review_all_lines(manager_client)

    await update_row(period, rate_cents=6300)

    assert [line["reviewed"] for line in await get_lines(manager_client)] == [False]


async def test_changed_text_keeps_the_review(manager_client, entries):
    await review_all_lines(manager_client)

    await update_row(entries[0], text="Corrected", version=2)

    assert [line["reviewed"] for line in await get_lines(manager_client)] == [True]


async def test_other_hours_of_the_same_length_do_not_restore_the_review(
    manager_client, case, worker, entries
):
    await review_all_lines(manager_client)

    await update_row(entries[0], deleted=True)
    await add_minutes(case, worker, entries[0].duration_minutes)

    assert [line["reviewed"] for line in await get_lines(manager_client)] == [False]
