import pytest


@pytest.fixture(autouse=True)
def smtp_host(settings, monkeypatch):
    """Enables the email operation. The API only queues a row and opens no SMTP connection."""
    monkeypatch.setattr(settings, "smtp_host", "127.0.0.1")
