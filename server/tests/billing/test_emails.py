import asyncio
import datetime as dt

import pytest
import time_machine
from pydantic import ValidationError
from sqlalchemy import select

from dev.smtp_sink import create_tls_context
from fallnah.billing.emails import (
    LEASE_DURATION,
    MAX_ATTEMPT_COUNT,
    lease_due_email,
    send_due_emails,
)
from fallnah.config import MailSettings
from fallnah.dates import get_current_instant
from fallnah.models.access_log import AccessLog
from fallnah.models.organisations import Organisation, WelfareOffice
from tests.billing.helpers import (
    create_cancellation,
    get_invoice,
    get_refusal,
    review_and_create_invoice,
    update_by_id,
)
from tests.billing.smtp_server import run_smtp_server
from tests.factories import fetch_all, session_factory


async def post_email(client, invoice):
    return await client.post(f"/invoices/{invoice['id']}/email")


async def get_email_state(client, invoice):
    email = (await get_invoice(client, invoice))["email"]
    return email["status"], email["failure"]


async def test_email_is_not_offered_without_smtp_settings(manager_client, invoice):
    assert (await get_invoice(manager_client, invoice))["canSendEmail"] is False
    assert get_refusal(await post_email(manager_client, invoice)) == (422, "email_not_configured")


async def test_office_without_email_is_refused(manager_client, case, invoice, smtp_server):
    await update_by_id(WelfareOffice, case.welfare_office_id, email=None)

    response = await post_email(manager_client, invoice)

    assert get_refusal(response) == (422, "welfare_office_email_missing")


async def test_request_queues_the_email_and_is_logged_as_an_export(case, queued_invoice):
    assert queued_invoice["emailStatus"] == "queued"
    assert "export" in await fetch_all(select(AccessLog.action).filter_by(case_id=case.id))


async def test_repeated_requests_and_parallel_workers_send_once(
    manager_client, queued_invoice, smtp_server
):
    await post_email(manager_client, queued_invoice)

    await asyncio.gather(*(send_due_emails(smtp_server.settings) for _ in range(3)))

    assert len(smtp_server.messages) == 1
    assert await get_email_state(manager_client, queued_invoice) == ("sent", None)


async def test_message_does_not_name_the_client(queued_invoice, smtp_server):
    await send_due_emails(smtp_server.settings)

    (message,) = smtp_server.messages
    assert message["Subject"] == f"Rechnung {queued_invoice['number']} für Oktober 2026"
    assert "Nowak" not in message.get_body().get_content()


async def test_provider_name_cannot_add_a_header(manager_client, case, entries, smtp_server):
    await update_by_id(Organisation, case.org_id, name='Hilfe, "Süd"\r\nBcc: other@example.org')
    await post_email(manager_client, await review_and_create_invoice(manager_client))

    await send_due_emails(smtp_server.settings)

    (message,) = smtp_server.messages
    assert [sender.addr_spec for sender in message["From"].addresses] == ["rechnung@example.org"]
    assert message["Bcc"] is None


async def test_temporary_refusal_is_retried_with_backoff_and_then_fails(
    manager_client, queued_invoice, smtp_server
):
    smtp_server.data_reply = "451 Try again later"
    attempt_minutes = []

    with time_machine.travel(get_current_instant(), tick=False) as clock:
        for minute in range(35):
            smtp_server.data_received.clear()
            await send_due_emails(smtp_server.settings)
            if smtp_server.data_received.is_set():
                attempt_minutes.append(minute)
            clock.shift(dt.timedelta(minutes=1))

    assert attempt_minutes == [0, 1, 3, 7, 15, 31]
    assert await get_email_state(manager_client, queued_invoice) == ("failed", "unavailable")


@pytest.mark.parametrize(
    ("reply_name", "expected_failure"),
    [("recipient_reply", "recipientRefused"), ("data_reply", "serverRefused")],
)
async def test_permanent_refusal_fails_without_retry(
    manager_client, queued_invoice, smtp_server, reply_name, expected_failure
):
    setattr(smtp_server, reply_name, "550 Refused")

    await send_due_emails(smtp_server.settings)

    assert await get_email_state(manager_client, queued_invoice) == ("failed", expected_failure)


async def test_failed_email_can_be_sent_to_a_corrected_address(
    manager_client, case, queued_invoice, smtp_server
):
    smtp_server.recipient_reply = "550 No such user"
    await send_due_emails(smtp_server.settings)
    smtp_server.recipient_reply = "250 OK"
    await update_by_id(WelfareOffice, case.welfare_office_id, email="wjh@example.org")

    await post_email(manager_client, queued_invoice)
    await send_due_emails(smtp_server.settings)

    assert [message["To"] for message in smtp_server.messages] == ["wjh@example.org"]


async def test_email_fails_if_every_attempt_is_interrupted(
    manager_client, queued_invoice, smtp_server
):
    with time_machine.travel(get_current_instant()) as clock:
        for _ in range(MAX_ATTEMPT_COUNT):
            async with session_factory.begin() as session:
                await lease_due_email(session)
            clock.shift(LEASE_DURATION)
        await send_due_emails(smtp_server.settings)

    assert await get_email_state(manager_client, queued_invoice) == ("failed", "unavailable")


async def test_only_the_cancellation_of_a_cancelled_invoice_is_sent(
    manager_client, queued_invoice, smtp_server
):
    await post_email(manager_client, await create_cancellation(manager_client, queued_invoice))
    original_response = await post_email(manager_client, queued_invoice)

    await send_due_emails(smtp_server.settings)

    assert get_refusal(original_response) == (422, "invoice_not_sendable")
    assert [message["Subject"].split()[0] for message in smtp_server.messages] == ["Stornorechnung"]


async def test_implicit_tls_is_supported(settings, queued_invoice, tmp_path):
    ca_file = tmp_path / "implicit.pem"
    async with run_smtp_server(settings, ca_file, create_tls_context(ca_file), "tls") as server:
        await send_due_emails(server.settings)

    assert len(server.messages) == 1


@pytest.mark.parametrize("defect", ["no_starttls", "untrusted_ca", "wrong_hostname"])
async def test_nothing_is_sent_without_verified_tls(
    manager_client, settings, queued_invoice, tmp_path, defect
):
    ca_file = tmp_path / "defective.pem"
    hostname = "mail.example.org" if defect == "wrong_hostname" else "127.0.0.1"
    tls_context = create_tls_context(ca_file, hostname)
    async with run_smtp_server(
        settings,
        None if defect == "untrusted_ca" else ca_file,
        None if defect == "no_starttls" else tls_context,
    ) as server:
        await send_due_emails(server.settings)

    assert (server.logins, server.messages) == ([], [])
    assert await get_email_state(manager_client, queued_invoice) == ("queued", "unavailable")


def test_smtp_host_requires_a_sender(tmp_path):
    with pytest.raises(ValidationError, match="SMTP_HOST and SMTP_SENDER"):
        MailSettings(
            database_url="postgresql:///fallnah", media_directory=tmp_path, smtp_host="127.0.0.1"
        )


async def test_recipient_domain_with_umlaut_is_encoded(manager_client, case, invoice, smtp_server):
    await update_by_id(WelfareOffice, case.welfare_office_id, email="amt@köln.example.org")
    await post_email(manager_client, invoice)

    await send_due_emails(smtp_server.settings)

    assert [message["To"] for message in smtp_server.messages] == ["amt@xn--kln-sna.example.org"]
