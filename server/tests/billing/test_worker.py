import asyncio
import os
import signal
import sys
from contextlib import asynccontextmanager

import pytest
from kombu import Connection
from sqlalchemy import text, update

from fallnah.billing.emails import LEASE_DURATION
from fallnah.cleanup import delete_delivered_broker_messages
from fallnah.database import build_driver_url
from fallnah.models.billing import InvoiceEmail
from tests.billing.helpers import extract_text, get_invoice, read_pdf
from tests.factories import fetch_all, session_factory

WORKER_TIMEOUT_SECONDS = 120


@pytest.fixture(autouse=True)
async def broker_tables(app):
    """The worker creates these tables in the database that all tests share."""
    yield
    async with session_factory.begin() as session:
        await session.execute(text("DROP TABLE IF EXISTS kombu_message, kombu_queue"))
        await session.execute(
            text("DROP SEQUENCE IF EXISTS message_id_sequence, queue_id_sequence")
        )


@asynccontextmanager
async def run_worker(settings):
    """Run Celery's worker and scheduler on the default broker, and end them with SIGKILL."""
    variables = {name.upper(): str(value) for name, value in settings}
    variables |= {
        "SMTP_PASSWORD": settings.smtp_password.get_secret_value(),
        "CELERY_BROKER_URL": "",
    }
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "celery", "--app", "fallnah.worker", "worker", "--beat"),
        env=os.environ | variables,
        process_group=0,
    )
    try:
        async with asyncio.timeout(WORKER_TIMEOUT_SECONDS):
            yield
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        await process.wait()


async def wait_for_email_result(client, invoice):
    while True:
        status = (await get_invoice(client, invoice))["emailStatus"]
        if status != "queued":
            return status
        await asyncio.sleep(0.2)


async def test_worker_delivers_the_pdf(manager_client, settings, queued_invoice, smtp_server):
    async with run_worker(smtp_server.settings):
        status = await wait_for_email_result(manager_client, queued_invoice)

    (message,) = smtp_server.messages
    (attachment,) = message.iter_attachments()
    assert (status, message["To"]) == ("sent", "jugendamt@example.org")
    assert smtp_server.logins == [(b"fallnah", b"test-password")]
    assert attachment.get_filename() == f"Rechnung-{queued_invoice['number']}.pdf"
    assert attachment.get_content() == read_pdf(settings, queued_invoice)
    assert "843,13 €" in extract_text(attachment.get_content())


async def test_email_of_a_killed_worker_is_sent_after_its_lease(
    manager_client, queued_invoice, smtp_server
):
    smtp_server.hangs_on_data = True
    async with run_worker(smtp_server.settings):
        await smtp_server.data_received.wait()
    smtp_server.hangs_on_data = False
    async with session_factory.begin() as session:
        lease_start = InvoiceEmail.next_attempt_at - LEASE_DURATION
        await session.execute(update(InvoiceEmail).values(next_attempt_at=lease_start))

    async with run_worker(smtp_server.settings):
        status = await wait_for_email_result(manager_client, queued_invoice)

    assert (status, len(smtp_server.messages)) == ("sent", 1)


async def test_cleanup_deletes_only_delivered_broker_messages(settings):
    database_url = build_driver_url(settings.database_url, "psycopg")
    with Connection(f"sqla+{database_url.render_as_string(hide_password=False)}") as connection:
        queue = connection.SimpleQueue("test", no_ack=True)
        queue.put("delivered")
        queue.put("pending")
        queue.get_nowait()
        connection.default_channel.session.close()

    async with session_factory.begin() as session:
        await delete_delivered_broker_messages(session)

    assert await fetch_all(text("SELECT visible FROM kombu_message")) == [True]
