"""Settings, read from environment variables."""

import sys
from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    EmailStr,
    Field,
    FilePath,
    SecretStr,
    ValidationError,
    field_validator,
    model_validator,
)
from pydantic_core import ErrorDetails
from pydantic_settings import BaseSettings, SettingsConfigDict
from uvicorn.config import STARTUP_FAILURE

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str

    @field_validator("database_url")
    @classmethod
    def require_postgresql_url(cls, database_url: str) -> str:
        if not database_url.startswith(("postgresql://", "postgres://")):
            raise ValueError("DATABASE_URL must start with postgresql://")
        return database_url


class StorageSettings(DatabaseSettings):
    media_directory: Path


class MailSettings(StorageSettings):
    """Mail is disabled without SMTP_HOST. No setting disables TLS or certificate verification."""

    smtp_host: str | None = None
    smtp_port: int = Field(default=587, ge=1, le=65535)
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_sender: EmailStr | None = None
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    # A PEM file that is trusted in addition to the system's certificate authorities.
    smtp_ca_file: FilePath | None = None

    @model_validator(mode="after")
    def require_complete_smtp_settings(self) -> Self:
        if (self.smtp_host is None) != (self.smtp_sender is None):
            raise ValueError("SMTP_HOST and SMTP_SENDER must be set together")
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together")
        return self


class WorkerSettings(MailSettings):
    # None selects the PostgreSQL database at DATABASE_URL.
    celery_broker_url: str | None = None


class Settings(MailSettings):
    jwt_secret: SecretStr

    @field_validator("jwt_secret")
    @classmethod
    def reject_weak_secret(cls, secret: SecretStr) -> SecretStr:
        value = secret.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"JWT_SECRET must have at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line that names each invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        causes = "; ".join(format_settings_error(details) for details in error.errors())
        print(f"Cannot start: {causes}", file=sys.stderr)
        # With any other exit code, `uvicorn --workers` restarts the process without limit.
        raise SystemExit(STARTUP_FAILURE) from None


def format_settings_error(details: ErrorDetails) -> str:
    if details["type"] == "value_error" and "error" in details["ctx"]:
        return str(details["ctx"]["error"])
    variable = str(details["loc"][0]).upper()
    if details["type"] == "missing":
        return f"{variable} is not set"
    return f"{variable}: {details['msg']}"


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


CurrentSettings = Annotated[Settings, Depends(get_settings)]
