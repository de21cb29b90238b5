import codecs
import csv
import io

import pytest
import time_machine
from sqlalchemy import select

from fallnah.models.access_log import AccessLog
from fallnah.models.organisations import Organisation
from tests.billing.helpers import (
    MONTH,
    create_billable_case,
    post_cancellation,
    post_payment,
    review_and_create_invoice,
    update_by_id,
)
from tests.factories import create_organisation, create_user, fetch_all


async def export_rows(client):
    response = await client.get(f"/billing/{MONTH}/export")
    response.raise_for_status()
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig")), delimiter=";"))


async def test_export_uses_the_format_of_german_excel(manager_client, entries):
    with time_machine.travel("2026-11-02T09:00Z"):
        await post_payment(manager_client, await review_and_create_invoice(manager_client), 40000)

    response = await manager_client.get(f"/billing/{MONTH}/export")

    assert response.content.startswith(codecs.BOM_UTF8)
    _, first_row, second_row, _ = response.text.split("\r\n")
    assert first_row.startswith(
        "Rechnung;2026-0001;02.11.2026;02.12.2026;Teilbezahlt;Familie Nowak;"
    )
    assert first_row.endswith(";01.10.2026;15.10.2026;7,25;62,50;453,13;843,13;400,00;443,13")
    assert second_row.endswith(";16.10.2026;31.10.2026;6,00;65,00;390,00;;;")


async def test_export_has_invoices_cancellations_and_unbilled_positions(manager_client, worker):
    await create_billable_case(worker)
    await post_cancellation(manager_client, await review_and_create_invoice(manager_client))

    rows = await export_rows(manager_client)

    assert [(row["Belegart"], row["Stunden"], row["Betrag (EUR)"]) for row in rows] == [
        ("Rechnung", "1,00", "62,50"),
        ("Stornorechnung", "-1,00", "-62,50"),
        ("Nicht abgerechnet", "1,00", "62,50"),
    ]


async def test_hours_of_a_draft_are_exported_once(manager_client, worker):
    case = await create_billable_case(worker)
    await update_by_id(Organisation, case.org_id, iban=None)
    await review_and_create_invoice(manager_client)

    assert [row["Status"] for row in await export_rows(manager_client)] == ["Geprüft"]


@pytest.mark.parametrize("name", ["=1+1", "+49 Hilfe", "-Meier", "@Home"])
async def test_name_that_looks_like_a_formula_stays_text(manager_client, worker, name):
    await create_billable_case(worker, name=name, client_ref=name)

    (row,) = await export_rows(manager_client)

    assert row["Fall"] == row["Aktenzeichen"] == f"'{name}"


async def test_separators_and_quotes_stay_in_their_cell(manager_client, worker):
    await create_billable_case(worker, name='Yıldız; "Ayşe"\n=1')

    assert [row["Fall"] for row in await export_rows(manager_client)] == ['Yıldız; "Ayşe"\n=1']


async def test_export_has_no_entry_text(manager_client, entries):
    response = await manager_client.get(f"/billing/{MONTH}/export")

    assert "Familie Nowak" in response.text
    assert entries[0].text not in response.text


async def test_export_is_logged(manager_client, case, entries):
    await export_rows(manager_client)

    assert await fetch_all(select(AccessLog.action).filter_by(case_id=case.id)) == ["export"]


async def test_export_of_an_invoiced_case_is_logged(manager_client, case, invoice):
    await export_rows(manager_client)

    log_rows = await fetch_all(select(AccessLog.id).filter_by(case_id=case.id, action="export"))
    assert len(log_rows) == 1


async def test_export_omits_invoices_of_another_organisation(client_factory, invoice):
    foreign_manager = await create_user(await create_organisation(), role="manager")

    assert await export_rows(await client_factory(foreign_manager)) == []


@pytest.mark.parametrize("client_ref", ["0041270000123456789", "51.3", "4/2026", "12E3", "MAI-26"])
async def test_numeric_or_date_like_reference_stays_text(manager_client, worker, client_ref):
    await create_billable_case(worker, client_ref=client_ref)

    assert [row["Aktenzeichen"] for row in await export_rows(manager_client)] == [
        f'="{client_ref}"'
    ]


@pytest.mark.parametrize("client_ref", ["JA-2026-0412", "Maier", '1"&A1&"'])
async def test_other_reference_is_exported_unchanged(manager_client, worker, client_ref):
    await create_billable_case(worker, client_ref=client_ref)

    assert [row["Aktenzeichen"] for row in await export_rows(manager_client)] == [client_ref]
