import pytest
import time_machine

from fallnah.models.organisations import Organisation, WelfareOffice
from tests.billing.helpers import (
    add_minutes,
    create_cancellation,
    extract_text,
    read_pdf,
    review_and_create_invoice,
    update_by_id,
)
from tests.factories import update_row


async def test_invoice_has_the_mandatory_fields(manager_client, settings, entries):
    with time_machine.travel("2026-11-02T09:00Z"):
        invoice = await review_and_create_invoice(manager_client)

    pdf_text = extract_text(read_pdf(settings, invoice))

    expected_fragments = [
        *("Jugendhilfe Lindenhof", "Lindenstraße 12", "44137 Dortmund"),
        *("Jugendamt Nord", "Ostwall 64", "44135 Dortmund"),
        *("314/5700/1234", "DE89 3704 0044 0532 0130 00"),
        "Rechnungsnummer Rechnungsdatum Leistungsmonat",
        *("2026-0001", "02.11.2026", "02.12.2026", "Oktober 2026"),
        *("Aktenzeichen: JA-2026-0412", "Sozialpädagogische Familienhilfe"),
        *("7,25 Std. 62,50 € 453,13 €", "6,00 Std. 65,00 € 390,00 €", "843,13 €"),
        "Umsatzsteuerfrei nach § 4 Nr. 25 UStG",
    ]
    assert [fragment for fragment in expected_fragments if fragment not in pdf_text] == []


async def test_invoice_has_no_client_name_or_entry_text(settings, entries, invoice):
    pdf_text = extract_text(read_pdf(settings, invoice))

    assert "Nowak" not in pdf_text
    assert entries[0].text not in pdf_text


@pytest.mark.parametrize("value", ['a<b & <img src="x"/>', "Yıldız Łucja Nguyễn Олена"])
async def test_user_text_is_printed_verbatim(manager_client, settings, case, entries, value):
    await update_by_id(Organisation, case.org_id, name=f"1{value}", vat_exemption_note=f"2{value}")
    await update_by_id(WelfareOffice, case.welfare_office_id, name=f"3{value}", address=f"4{value}")
    await update_row(case, client_ref=f"5{value}")

    pdf_text = extract_text(read_pdf(settings, await review_and_create_invoice(manager_client)))

    assert [index for index in range(1, 6) if f"{index}{value}" not in pdf_text] == []


async def test_cancellation_repeats_the_original_with_negated_amounts(
    manager_client, settings, case, invoice
):
    await update_row(case, client_ref="Changed")

    pdf_text = extract_text(read_pdf(settings, await create_cancellation(manager_client, invoice)))

    expected_fragments = [
        *("Stornorechnung", f"Rechnung {invoice['number']}", "Falscher Stundensatz"),
        *("JA-2026-0412", "-7,25 Std. 62,50 € -453,13 €", "-843,13 €"),
    ]
    assert [fragment for fragment in expected_fragments if fragment not in pdf_text] == []


@pytest.mark.parametrize("value", ["W" * 300, "a\n" * 150], ids=["one_word", "many_lines"])
async def test_texts_of_maximum_length_are_rendered(manager_client, settings, case, entries, value):
    name = value[:120]
    await update_by_id(
        Organisation, case.org_id, name=name, address=value, vat_exemption_note=value
    )
    await update_by_id(WelfareOffice, case.welfare_office_id, name=name, address=value)
    await update_row(case, client_ref=name)

    invoice = await review_and_create_invoice(manager_client)

    assert "Gesamtbetrag 843,13 €" in extract_text(read_pdf(settings, invoice))


async def test_only_managers_download_the_pdf(manager_client, worker_client, settings, invoice):
    url = f"/files/{invoice['pdfFileKey']}"

    assert (await manager_client.get(url)).content == read_pdf(settings, invoice)
    assert (await worker_client.get(url)).status_code == 403


async def test_long_client_reference_is_not_broken(manager_client, settings, case, entries):
    await update_row(case, client_ref="51.3-WJH-2026/004127-SPFH-0041270000123456789")

    invoice = await review_and_create_invoice(manager_client)

    assert case.client_ref in extract_text(read_pdf(settings, invoice))


async def test_invoice_of_a_late_entry_names_the_earlier_one(
    manager_client, settings, case, worker, invoice
):
    await add_minutes(case, worker, 60)

    pdf_text = extract_text(read_pdf(settings, await review_and_create_invoice(manager_client)))

    assert f"Nachberechnung zu Rechnung {invoice['number']}" in pdf_text


async def test_replacement_does_not_name_the_cancelled_invoice(manager_client, settings, invoice):
    await create_cancellation(manager_client, invoice)

    pdf_text = extract_text(read_pdf(settings, await review_and_create_invoice(manager_client)))

    assert "Nachberechnung" not in pdf_text
