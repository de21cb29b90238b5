import secrets

import pytest
from uvicorn.config import STARTUP_FAILURE

from fallnah.main import create_app

WEAK_SECRET_CAUSE = (
    "JWT_SECRET must have at least 32 random characters; generate one with `openssl rand -hex 32`"
)


@pytest.mark.parametrize(
    ("variable", "value", "expected_cause"),
    [
        ("JWT_SECRET", "", "JWT_SECRET is not set"),
        ("JWT_SECRET", "0123456789abcdef", WEAK_SECRET_CAUSE),
        ("JWT_SECRET", "changeme" * 8, WEAK_SECRET_CAUSE),
        ("MEDIA_DIRECTORY", "", "MEDIA_DIRECTORY is not set"),
        ("DATABASE_URL", "fallnah", "DATABASE_URL must start with postgresql://"),
        ("SMTP_PORT", "0", "SMTP_PORT: Input should be greater than or equal to 1"),
        ("SMTP_PASSWORD", "secret", "SMTP_USERNAME and SMTP_PASSWORD must be set together"),
    ],
)
def test_invalid_setting_stops_the_start_with_one_line(
    monkeypatch, capsys, tmp_path, variable, value, expected_cause
):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///fallnah")
    monkeypatch.setenv("JWT_SECRET", secrets.token_hex(32))
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path))
    monkeypatch.setenv(variable, value)

    with pytest.raises(SystemExit) as exit_info:
        create_app()

    assert capsys.readouterr().err == f"Cannot start: {expected_cause}\n"
    assert exit_info.value.code == STARTUP_FAILURE
