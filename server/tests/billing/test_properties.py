import datetime as dt

from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from fallnah.models.billing import Invoice, InvoicePosition
from tests.billing.helpers import (
    MONTH,
    add_minutes,
    complete_billing_details,
    create_cancellation,
    create_invoices,
    get_lines,
    get_refusal,
    list_invoices,
    review_all_lines,
)
from tests.factories import (
    build_entry_body,
    create_approval_period,
    create_case,
    create_organisation,
    create_user,
    fetch_all,
    update_row,
)

DURATIONS = st.integers(1, 48).map(lambda step_count: step_count * 15)
INDEXES = st.integers(0, 20)
NEW_ENTRIES = st.tuples(st.just("add_entry"), DURATIONS, st.integers(1, 31))
OPERATIONS = st.one_of(
    NEW_ENTRIES,
    st.tuples(st.just("edit_entry"), INDEXES, DURATIONS, st.integers(1, 31)),
    st.tuples(st.just("delete_entry"), INDEXES),
    st.tuples(st.just("change_rate"), st.integers(1, 20_000)),
    st.tuples(st.just("cancel_invoice"), INDEXES),
    st.tuples(st.sampled_from(["review_lines", "create_invoices"])),
    st.tuples(st.just("bill_month")),
)


class BillingModel:
    """Drives the API and tracks the minutes of the entry versions that it accepted."""

    def __init__(self, client, case, manager, period):
        self.client, self.case, self.manager, self.period = client, case, manager, period
        self.entries = []

    async def add_entry(self, minutes, day):
        self.entries.append(await add_minutes(self.case, self.manager, minutes, day))

    async def edit_entry(self, index, minutes, day):
        entry = self.entries[index % len(self.entries)]
        body = build_entry_body(
            self.case, date=f"{MONTH}-{day:02}", durationMinutes=minutes, version=entry.version
        )
        self.record_write(entry, await self.client.put(f"/entries/{entry.id}", json=body), minutes)

    async def delete_entry(self, index):
        entry = self.entries[index % len(self.entries)]
        response = await self.client.delete(f"/entries/{entry.id}?version={entry.version}")
        self.record_write(entry, response, 0)

    def record_write(self, entry, response, minutes):
        if response.is_success:
            entry.duration_minutes, entry.version = minutes, response.json()["version"]
        else:
            assert get_refusal(response) == (422, "entry_locked")

    async def change_rate(self, rate_cents):
        await update_row(self.period, rate_cents=rate_cents)

    async def review_lines(self):
        await review_all_lines(self.client)

    async def create_invoices(self):
        await create_invoices(self.client)

    async def bill_month(self):
        await self.review_lines()
        await self.create_invoices()

    async def cancel_invoice(self, index):
        invoices = (await list_invoices(self.client, "openOnly=true"))["items"]
        if invoices:
            await create_cancellation(self.client, invoices[index % len(invoices)])

    async def assert_minutes_are_conserved(self):
        invoiced_minutes = await fetch_all(
            select(InvoicePosition.minutes).join(Invoice).where(Invoice.case_id == self.case.id)
        )
        lines = await get_lines(self.client)
        unbilled_minutes = sum(line["minutes"] + line["outsidePeriodMinutes"] for line in lines)
        expected_minutes = sum(entry.duration_minutes for entry in self.entries)
        assert sum(invoiced_minutes) + unbilled_minutes == expected_minutes


@settings(
    max_examples=20, deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture]
)
@given(first_entry=NEW_ENTRIES, operations=st.lists(OPERATIONS, min_size=8, max_size=20))
async def test_no_minute_is_billed_twice_or_dropped(client_factory, first_entry, operations):
    manager = await create_user(await create_organisation(), role="manager")
    case = await create_case(manager)
    await complete_billing_details(case)
    period = await create_approval_period(case, end_date=dt.date(2026, 10, 12))
    await create_approval_period(case, start_date=dt.date(2026, 10, 18), rate_cents=6500)
    model = BillingModel(await client_factory(manager), case, manager, period)

    for method_name, *arguments in [first_entry, *operations]:
        await getattr(model, method_name)(*arguments)
        await model.assert_minutes_are_conserved()

    await update_row(period, end_date=dt.date(2026, 10, 17))
    await model.bill_month()
    assert await get_lines(model.client) == []
    await model.assert_minutes_are_conserved()
