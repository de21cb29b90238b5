import datetime as dt
from uuid import uuid4

import pytest

import tests.authorization.operations  # noqa: F401
from tests.attachments.uploads import create_attachment
from tests.authorization.table import OPERATIONS, Scenario
from tests.billing.helpers import create_billable_case
from tests.factories import (
    build_entry_body,
    create_appointment,
    create_entry,
    create_goal,
    create_user,
)
from tests.service_records.signing import create_month_entry, sign_entries
from tests.statements import record_statements
from tests.time_tracking.helpers import build_session_body, create_site

# A single invoice has no rows that add_rows multiplies.
READ_OPERATIONS = sorted(
    name for name in OPERATIONS if name.startswith("GET") and name != "GET /invoices/{invoice_id}"
)


@pytest.fixture
def scenario(organisation, case, worker, manager, manager_client):
    return Scenario(organisation, case, worker, manager, manager_client)


async def add_rows(scenario, day_of_month):
    """Add one row of each kind that a response lists."""
    case, worker, client = scenario.case, scenario.worker, scenario.manager_client
    day = dt.date(2026, 10, day_of_month).isoformat()
    await create_user(scenario.organisation)
    await create_site(worker.org_id)
    for visited_case in (case, await create_billable_case(worker)):
        await create_goal(visited_case)
        await create_appointment(visited_case, worker)
        await create_entry(visited_case, worker, date=dt.date(2099, 1, day_of_month))
    await create_attachment(client, case)
    work_session = build_session_body(worker, f"{day} 08:00", f"{day} 12:00")
    absence = {"kind": "vacation", "from": day, "to": day}
    for response in (
        await sign_entries(client, case, [await create_month_entry(case, worker)]),
        await client.put(f"/work-sessions/{uuid4()}", json=work_session),
        await client.post(f"/members/{worker.id}/absences", json=absence),
    ):
        response.raise_for_status()


async def count_queries(app, client, method, **request):
    with record_statements(app) as statements:
        (await client.request(method, **request)).raise_for_status()
    return len(statements)


@pytest.mark.parametrize("operation", READ_OPERATIONS)
async def test_query_count_does_not_grow_with_the_data(app, scenario, worker_client, operation):
    allowed_callers, build_request = OPERATIONS[operation]
    client = worker_client if "assigned_worker" in allowed_callers else scenario.manager_client
    request = await build_request(scenario)
    await add_rows(scenario, day_of_month=5)
    initial_count = await count_queries(app, client, "GET", **request)

    await add_rows(scenario, day_of_month=7)

    assert await count_queries(app, client, "GET", **request) == initial_count


async def test_new_entry_takes_two_queries(app, worker_client, case):
    request = {"url": f"/entries/{uuid4()}", "json": build_entry_body(case)}

    assert await count_queries(app, worker_client, "PUT", **request) == 2


async def test_entry_list_takes_two_queries(app, worker_client, case):
    assert await count_queries(app, worker_client, "GET", url=f"/cases/{case.id}/entries") == 2
