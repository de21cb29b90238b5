import datetime as dt

import pytest
from sqlalchemy import delete

from dev.smtp_sink import create_tls_context
from fallnah.models.billing import InvoiceEmail
from tests.billing.helpers import (
    add_minutes,
    complete_billing_details,
    request_json,
    review_and_create_invoice,
)
from tests.billing.smtp_server import run_smtp_server
from tests.factories import create_approval_period, session_factory


@pytest.fixture
async def period(case):
    """62.50 per hour and 1,200 granted minutes, until 15 October 2026."""
    await complete_billing_details(case)
    return await create_approval_period(case, end_date=dt.date(2026, 10, 15))


@pytest.fixture
async def entries(case, worker, period):
    """435 minutes at 62.50 and 360 minutes at 65.00, on the days around the change of rate."""
    await create_approval_period(case, start_date=dt.date(2026, 10, 16), rate_cents=6500)
    return [await add_minutes(case, worker, 435, 15), await add_minutes(case, worker, 360, 16)]


@pytest.fixture
async def invoice(manager_client, entries):
    """Issued, over 843.13."""
    return await review_and_create_invoice(manager_client)


@pytest.fixture
async def smtp_server(settings, tmp_path, monkeypatch):
    # The worker serves all organisations, so it would send the emails of earlier tests.
    async with session_factory.begin() as session:
        await session.execute(delete(InvoiceEmail))
    monkeypatch.setattr(settings, "smtp_host", "127.0.0.1")
    ca_file = tmp_path / "ca.pem"
    async with run_smtp_server(settings, ca_file, create_tls_context(ca_file)) as handler:
        yield handler


@pytest.fixture
async def queued_invoice(manager_client, invoice, smtp_server):
    return await request_json(manager_client, "POST", f"/invoices/{invoice['id']}/email")
