import datetime as dt

import pytest
import time_machine

from tests.factories import create_approval_period
from tests.service_records.signing import (
    create_month_entry,
    create_record_pdf,
    extract_text,
    sign_entries,
)


async def test_record_has_the_fields_that_a_welfare_office_needs(worker_client, case, worker):
    await create_approval_period(case)
    entries = [
        await create_month_entry(case, worker, duration_minutes=minutes) for minutes in (45, 390)
    ]

    with time_machine.travel(dt.datetime(2026, 10, 31, 23, 30, tzinfo=dt.UTC), tick=False):
        pdf = await create_record_pdf(worker_client, case, entries)

    text = extract_text(pdf)
    for expected_text in (
        "Leistungsnachweis Oktober 2026",
        "Jugendhilfe Lindenhof",
        "Jugendamt Nord",
        "Familie Nowak",
        "JA-2026-0412",
        "Sozialpädagogische Familienhilfe (§ 31 SGB VIII)",
        "Bewilligt 20,00 Std.",
        "05.10.2026 10:00–10:45 Lena Brandt Home visit 0,75 Std.",
        "Summe geleistet 7,25 Std.",
        "Anna Nowak",
        "01.11.2026, 00:30 Uhr",
        "Seite 1 von 1",
    ):
        assert expected_text in text
    assert len(pdf.pages[0].images) == 1


@pytest.mark.parametrize(
    "text",
    [
        "Mutter & Kind <ohne Vater> kamen",
        "a<b",
        '<img src="x"/>',
        "&amp;",
        "Ayşe Yıldız, Łucja Wójcik, Nguyễn, Олена, Ελένη",
    ],
)
async def test_text_appears_verbatim_as_entry_and_as_name(worker_client, case, worker, text):
    entry = await create_month_entry(case, worker, text=text)

    pdf = await create_record_pdf(worker_client, case, [entry], signerName=text)

    assert extract_text(pdf).count(text) == 2


async def test_arabic_name_is_joined(worker_client, case, worker):
    entry = await create_month_entry(case, worker)

    pdf = await create_record_pdf(worker_client, case, [entry], signerName="محمد")

    # Initial, medial, medial and final forms. pypdf reads right-to-left runs in logical order.
    assert "\ufee3\ufea4\ufee4\ufeaa" in extract_text(pdf)


async def test_entry_of_10000_characters_is_complete_across_pages(worker_client, case, worker):
    words = [f"Wort{index:05}" for index in range(999)] + ["Wort999999"]
    entry = await create_month_entry(case, worker, text=" ".join(words))

    pdf = await create_record_pdf(worker_client, case, [entry])

    assert len(entry.text) == 10_000
    assert len(pdf.pages) > 1
    assert [word for word in extract_text(pdf).split() if word.startswith("Wort")] == words


async def test_table_header_appears_once_on_a_page(worker_client, case, worker):
    short_entry = await create_month_entry(case, worker, start_time=dt.time(8))
    long_entry = await create_month_entry(case, worker, text="Wort " * 1000)

    pdf = await create_record_pdf(worker_client, case, [short_entry, long_entry])

    assert [page.extract_text().count("Fachkraft") for page in pdf.pages[:2]] == [1, 1]


async def test_supplementary_record_has_only_the_late_entry(worker_client, case, worker):
    await sign_entries(worker_client, case, [await create_month_entry(case, worker, text="Early")])
    late_entry = await create_month_entry(case, worker, duration_minutes=90)

    text = extract_text(await create_record_pdf(worker_client, case, [late_entry]))

    assert "1. Nachtrag zum Leistungsnachweis Oktober 2026" in text
    assert "Summe dieses Nachtrags 1,50 Std." in text
    assert "Im Monat insgesamt 2,25 Std." in text
    assert "Early" not in text


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("Kindes\u00adwohl", "Kindeswohl"),
        ("mit \u2068Mia\u2069 und \u2066Ben\u2069.", "mit Mia und Ben."),
        ("Gut 👍 王芳", "Gut [U+1F44D] [U+738B][U+82B3]"),
        ("1.\tAntrag", "1. Antrag"),
    ],
    ids=["soft hyphen", "directional isolates", "missing glyphs", "tab"],
)
async def test_special_characters_stay_readable(worker_client, case, worker, text, expected_text):
    entry = await create_month_entry(case, worker, text=text)

    assert expected_text in extract_text(await create_record_pdf(worker_client, case, [entry]))


async def test_record_states_its_hours_outside_the_approval(worker_client, case, worker):
    await create_approval_period(case, end_date=dt.date(2026, 10, 15))
    entries = [
        await create_month_entry(case, worker, date=dt.date(2026, 10, 15), duration_minutes=60),
        await create_month_entry(case, worker, date=dt.date(2026, 10, 16), duration_minutes=90),
    ]

    text = extract_text(await create_record_pdf(worker_client, case, entries))

    assert "Summe geleistet 2,50 Std. Davon außerhalb des Bewilligungszeitraums 1,50 Std." in text


async def test_record_within_the_approval_has_no_such_line(worker_client, case, worker):
    await create_approval_period(case)
    entry = await create_month_entry(case, worker)

    assert "außerhalb" not in extract_text(await create_record_pdf(worker_client, case, [entry]))
