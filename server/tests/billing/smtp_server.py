import asyncio
import email
import email.policy
from contextlib import asynccontextmanager

from aiosmtpd.smtp import SMTP, AuthResult

from fallnah.config import MailSettings


class RecordingHandler:
    def __init__(self):
        self.messages = []
        self.logins = []
        self.recipient_reply = "250 OK"
        self.data_reply = "250 OK"
        self.data_received = asyncio.Event()
        self.hangs_on_data = False
        self.settings = None

    def record_login(self, server, session, envelope, mechanism, credentials):
        self.logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.data_received.set()
        if self.hangs_on_data:
            await asyncio.Event().wait()
        if self.data_reply.startswith("250"):
            message = email.message_from_bytes(envelope.content, policy=email.policy.default)
            self.messages.append(message)
        return self.data_reply


@asynccontextmanager
async def run_smtp_server(settings, ca_file, tls_context, security="starttls"):
    """Yield the handler of a server on a free loopback port. Its `settings` point to the server."""
    handler = RecordingHandler()
    starttls_context = tls_context if security == "starttls" else None
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(
            handler,
            hostname="localhost",
            tls_context=starttls_context,
            require_starttls=True,
            authenticator=handler.record_login,
            auth_require_tls=False,
        ),
        host="127.0.0.1",
        port=0,
        ssl=tls_context if security == "tls" else None,
    )
    handler.settings = MailSettings(
        database_url=settings.database_url,
        media_directory=settings.media_directory,
        smtp_host="127.0.0.1",
        smtp_port=server.sockets[0].getsockname()[1],
        smtp_security=security,
        smtp_sender="rechnung@example.org",
        smtp_username="fallnah",
        smtp_password="test-password",
        smtp_ca_file=ca_file,
    )
    try:
        yield handler
    finally:
        server.close()
