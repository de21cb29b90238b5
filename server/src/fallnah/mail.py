"""Sends mail through the operator's SMTP server, only over TLS with a verified certificate."""

import asyncio
import logging
from email.message import EmailMessage

import aiosmtplib

from fallnah.config import MailSettings
from fallnah.models.billing import EmailFailure

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 60
MIN_PERMANENT_REPLY_CODE = 500


async def send_message(message: EmailMessage, settings: MailSettings) -> EmailFailure | None:
    """Return None if the server accepted message. Only `unavailable` is worth a retry."""
    if settings.smtp_host is None:
        logger.error("cannot send mail: SMTP_HOST is not set")
        return "unavailable"
    password = settings.smtp_password
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await aiosmtplib.send(
                message,
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                cert_bundle=str(settings.smtp_ca_file) if settings.smtp_ca_file else None,
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("SMTP_HOST %s did not accept a message: %r", settings.smtp_host, error)
        return classify_error(error)
    return None


def classify_error(error: Exception) -> EmailFailure:
    match error:
        case aiosmtplib.SMTPRecipientsRefused(recipients=[refusal, *_]):
            return "recipientRefused" if refusal.code >= MIN_PERMANENT_REPLY_CODE else "unavailable"
        case aiosmtplib.SMTPResponseException(code=code) if code >= MIN_PERMANENT_REPLY_CODE:
            return "serverRefused"
        case _:
            return "unavailable"
