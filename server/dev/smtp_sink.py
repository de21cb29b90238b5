"""A local SMTP server that stores mail as `.eml` files: `python -m dev.smtp_sink`.

It requires STARTTLS, so the worker runs with the same TLS verification as in production.
"""

import os
import ssl
import threading
from contextlib import suppress
from email.message import Message
from pathlib import Path
from uuid import uuid4

import trustme
from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from fallnah.dates import get_current_instant

SINK_HOST = "127.0.0.1"
SINK_PORT = int(os.environ.get("SMTP_SINK_PORT", "8025"))
SINK_DIRECTORY = Path(__file__).parents[1] / ".dev-data" / "mail"
CA_FILE = SINK_DIRECTORY / "ca.pem"


class FileHandler(handlers.Message):
    def handle_message(self, message: Message) -> None:
        path = SINK_DIRECTORY / f"{get_current_instant():%Y%m%dT%H%M%S}-{uuid4().hex[:8]}.eml"
        path.write_bytes(message.as_bytes())
        print(f"Stored mail to {message['To']} in {path}", flush=True)


def prepare_smtp_environment() -> dict[str, str]:
    """Return the variables that direct the API and the worker to the sink.

    CA_FILE must exist when they start but is read for each connection, so the sink can start later.
    """
    SINK_DIRECTORY.mkdir(parents=True, exist_ok=True)
    CA_FILE.touch()
    return {
        "SMTP_HOST": SINK_HOST,
        "SMTP_PORT": str(SINK_PORT),
        "SMTP_SENDER": "rechnung@example.org",
        "SMTP_CA_FILE": str(CA_FILE),
    }


def create_tls_context(ca_file: Path, hostname: str = SINK_HOST) -> ssl.SSLContext:
    """Return a server context for hostname and write the certificate of its new CA to ca_file."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(ca_file)
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert(hostname).configure_cert(context)
    return context


def run_sink() -> None:
    SINK_DIRECTORY.mkdir(parents=True, exist_ok=True)
    controller = Controller(
        FileHandler(),
        hostname=SINK_HOST,
        port=SINK_PORT,
        tls_context=create_tls_context(CA_FILE),
        require_starttls=True,
    )
    try:
        controller.start()
    except OSError as error:
        raise SystemExit(f"Cannot listen on SMTP_SINK_PORT {SINK_PORT}: {error}") from None
    print(f"SMTP sink on {SINK_HOST}:{SINK_PORT} stores mail in {SINK_DIRECTORY}", flush=True)
    with suppress(KeyboardInterrupt):
        threading.Event().wait()
    controller.stop()


if __name__ == "__main__":
    run_sink()
