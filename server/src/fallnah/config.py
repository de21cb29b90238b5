"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import EmailStr, Field, FilePath, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str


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


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


CurrentSettings = Annotated[Settings, Depends(get_settings)]
