import datetime as dt
import re

import pytest

from tests.service_records.signing import create_month_entry, create_record_pdf, extract_text

# Each layout lists the line count of every entry. Together they end the table on each line of the
# first page's lower part and just after it.
LAYOUTS = [
    *([line_count] for line_count in range(30, 48)),
    *([line_count, 1] for line_count in range(30, 48)),
    *([line_count] for line_count in range(95, 102)),
]


@pytest.mark.parametrize("line_counts", LAYOUTS, ids=str)
async def test_signature_shares_its_page_with_the_end_of_the_complete_text(
    worker_client, case, worker, line_counts
):
    texts = [
        "\n".join(f"Zeile{row_index}_{line_index}" for line_index in range(line_count))
        for row_index, line_count in enumerate(line_counts)
    ]
    entries = [
        await create_month_entry(case, worker, text=text, start_time=dt.time(hour))
        for hour, text in enumerate(texts)
    ]

    pdf = await create_record_pdf(worker_client, case, entries)

    expected_lines = "\n".join(texts).splitlines()
    assert re.findall(r"Zeile\w+", extract_text(pdf)) == expected_lines
    last_page_text = pdf.pages[-1].extract_text()
    for expected_text in (expected_lines[-1], "Summe geleistet", "Anna Nowak"):
        assert expected_text in last_page_text
