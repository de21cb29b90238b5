import datetime as dt

import psycopg
import pytest
import time_machine

from fallnah import pagination
from fallnah.changes import CHANGE_CHANNEL, Change
from fallnah.models.organisations import Organisation, WelfareOffice
from tests.billing.helpers import (
    MONTH,
    add_minutes,
    complete_billing_details,
    create_billable_case,
    create_invoices,
    get_invoice,
    get_lines,
    get_refusal,
    list_invoices,
    post_cancellation,
    post_payment,
    put_review,
    read_pdf,
    request_json,
    review_all_lines,
    review_and_create_invoice,
    update_by_id,
)
from tests.concurrency import TIMEOUT_SECONDS
from tests.factories import build_entry_body, create_entry, insert_row, update_row
from tests.statements import record_statements


async def get_lock_reasons(client, case):
    page = await request_json(client, "GET", f"/cases/{case.id}/entries")
    return [entry["lockReason"] for entry in page["items"]]


async def test_reviewed_line_is_issued_with_number_and_due_date(manager_client, entries):
    with time_machine.travel("2026-11-02T09:00Z"):
        invoice = await review_and_create_invoice(manager_client)

    assert (invoice["status"], invoice["number"]) == ("issued", "2026-0001")
    assert (invoice["issueDate"], invoice["dueDate"]) == ("2026-11-02", "2026-12-02")
    assert (invoice["amountCents"], invoice["openCents"]) == (84313, 84313)


async def test_unreviewed_line_is_not_invoiced(manager_client, case, worker, entries):
    await review_all_lines(manager_client)
    unreviewed_case = await create_billable_case(worker)

    invoices = await create_invoices(manager_client)

    assert [invoice["caseId"] for invoice in invoices] == [str(case.id)]
    assert [line["caseId"] for line in await get_lines(manager_client)] == [str(unreviewed_case.id)]


@pytest.mark.parametrize("status", ["closed", "archived"])
async def test_inactive_case_is_billed(manager_client, worker, status):
    await create_billable_case(worker, status=status)

    assert (await review_and_create_invoice(manager_client))["status"] == "issued"


async def test_invoiced_entry_cannot_be_edited(worker_client, case, entries, invoice):
    body = build_entry_body(case, version=1)

    response = await worker_client.put(f"/entries/{entries[0].id}", json=body)

    assert get_refusal(response) == (422, "entry_locked")


async def test_repeated_call_creates_nothing(manager_client, invoice):
    assert await create_invoices(manager_client) == []
    assert (await list_invoices(manager_client))["items"] == [invoice]


async def test_late_entry_of_equal_duration_makes_an_unreviewed_line(manager_client, worker):
    case = await create_billable_case(worker)
    await review_and_create_invoice(manager_client)

    await add_minutes(case, worker, 60)

    (line,) = await get_lines(manager_client)
    assert (line["minutes"], line["reviewed"]) == (60, False)


@pytest.mark.parametrize(
    ("model", "column", "expected_detail"),
    [
        (Organisation, "address", "providerAddress"),
        (Organisation, "tax_number", "taxNumber"),
        (Organisation, "iban", "iban"),
        (WelfareOffice, "address", "welfareOfficeAddress"),
    ],
)
async def test_missing_detail_leaves_a_draft_without_number_or_locks(
    manager_client, case, entries, model, column, expected_detail
):
    row_id = case.org_id if model is Organisation else case.welfare_office_id
    await update_by_id(model, row_id, **{column: None})

    draft = await review_and_create_invoice(manager_client)

    assert (draft["status"], draft["number"], draft["pdfFileKey"]) == ("draft", None, None)
    assert draft["missingDetails"] == [expected_detail]
    assert await get_lock_reasons(manager_client, case) == [None, None]


@pytest.fixture
async def draft(manager_client, case, entries):
    await update_by_id(Organisation, case.org_id, iban=None)
    return await review_and_create_invoice(manager_client)


async def test_repeated_call_keeps_one_draft(manager_client, draft):
    await create_invoices(manager_client)

    assert [item["id"] for item in (await list_invoices(manager_client))["items"]] == [draft["id"]]


async def test_completed_draft_is_issued_under_its_id(manager_client, case, draft):
    await complete_billing_details(case)

    (invoice,) = await create_invoices(manager_client)

    assert (invoice["id"], invoice["number"][-5:]) == (draft["id"], "-0001")
    assert await get_lock_reasons(manager_client, case) == ["invoiced", "invoiced"]


async def test_draft_of_changed_hours_is_not_issued(manager_client, case, worker, draft):
    await complete_billing_details(case)
    await add_minutes(case, worker, 15)

    assert await create_invoices(manager_client) == []
    assert (await list_invoices(manager_client))["items"] == []


async def test_withdrawn_review_deletes_the_draft(manager_client, draft):
    await put_review(manager_client, draft, reviewed=False)

    assert (await list_invoices(manager_client))["items"] == []


async def test_draft_takes_no_payment_or_cancellation(manager_client, draft):
    assert get_refusal(await post_payment(manager_client, draft, 100)) == (422, "invoice_draft")
    assert get_refusal(await post_cancellation(manager_client, draft)) == (422, "invoice_draft")


async def test_later_edits_do_not_change_an_issued_invoice(
    manager_client, settings, case, period, invoice
):
    expected_detail = await get_invoice(manager_client, invoice)
    expected_pdf = read_pdf(settings, invoice)
    other_office = await insert_row(WelfareOffice(org_id=case.org_id, name="Jugendamt Süd"))

    await update_row(period, rate_cents=9900)
    await update_by_id(Organisation, case.org_id, name="Renamed", address=None)
    await update_by_id(WelfareOffice, case.welfare_office_id, name="Renamed", address="Moved")
    await update_row(
        case, name="Renamed", client_ref="X", help_type="other", welfare_office_id=other_office.id
    )

    detail = await get_invoice(manager_client, invoice)
    assert detail == expected_detail
    assert read_pdf(settings, detail) == expected_pdf


async def test_list_is_paged_newest_first_with_the_total_of_all_pages(
    manager_client, worker, monkeypatch
):
    monkeypatch.setattr(pagination, "PAGE_SIZE", 2)
    for _ in range(3):
        await create_billable_case(worker)
    await review_all_lines(manager_client)
    await create_invoices(manager_client)

    first_page = await list_invoices(manager_client)
    last_page = await list_invoices(manager_client, f"cursor={first_page['nextCursor']}")

    items = first_page["items"] + last_page["items"]
    assert [item["number"][-4:] for item in items] == ["0003", "0002", "0001"]
    assert (last_page["nextCursor"], last_page["openCents"]) == (None, 18750)


async def test_list_filters_by_month(manager_client, invoice):
    assert (await list_invoices(manager_client, f"month={MONTH}"))["items"] == [invoice]
    assert (await list_invoices(manager_client, "month=2026-09"))["items"] == []


async def test_query_count_does_not_grow_with_the_case_count(app, manager_client, worker):
    async def count_queries(case_count):
        for _ in range(case_count):
            await create_billable_case(worker)
        await review_all_lines(manager_client)
        with record_statements(app) as statements:
            await get_lines(manager_client)
            await create_invoices(manager_client)
            await list_invoices(manager_client)
            await manager_client.get(f"/billing/{MONTH}/export")
        return len(statements)

    assert await count_queries(2) == await count_queries(6)


async def test_case_members_are_notified_of_the_locks(
    manager_client, settings, case, case_lead, worker, other_worker, entries
):
    await review_all_lines(manager_client)
    with psycopg.connect(settings.database_url, autocommit=True) as listener:
        listener.execute(f"LISTEN {CHANGE_CHANNEL}")

        await create_invoices(manager_client)

        notifications = list(listener.notifies(timeout=TIMEOUT_SECONDS, stop_after=2))
    changes = [Change.model_validate_json(notification.payload) for notification in notifications]
    assert {change.topic: set(change.user_ids) for change in changes} == {
        "billing": set(),
        f"cases/{case.id}": {case_lead.id, worker.id, other_worker.id},
    }


async def test_draft_disappears_with_its_line(manager_client, entries, draft):
    for entry in entries:
        await update_row(entry, deleted=True)

    assert (await list_invoices(manager_client))["items"] == []
    assert (await manager_client.get(f"/invoices/{draft['id']}")).status_code == 403


async def test_draft_disappears_when_its_rate_changes(manager_client, period, draft):
    await update_row(period, rate_cents=6300)

    assert (await list_invoices(manager_client))["items"] == []


async def test_draft_survives_an_entry_in_another_month(manager_client, case, worker, draft):
    await create_entry(case, worker, date=dt.date(2026, 11, 1))

    assert (await list_invoices(manager_client))["items"] == [draft]


async def test_confirmed_total_is_invoiced(manager_client, entries):
    await review_all_lines(manager_client)

    response = await manager_client.post(f"/billing/{MONTH}/invoices", json={"amountCents": 84313})

    assert [invoice["amountCents"] for invoice in response.json()["items"]] == [84313]


async def test_total_that_changed_after_the_confirmation_is_refused(
    manager_client, worker, entries
):
    await create_billable_case(worker)
    await review_all_lines(manager_client)

    response = await manager_client.post(f"/billing/{MONTH}/invoices", json={"amountCents": 84313})

    assert get_refusal(response) == (422, "stale_amount")
    assert (await list_invoices(manager_client))["items"] == []
