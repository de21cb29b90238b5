import datetime as dt
import secrets
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey

Role = Literal["worker", "manager", "admin"]


def generate_storage_key() -> str:
    """Return exactly 32 ASCII characters, the key length of MMKV's AES-256 mode."""
    return secrets.token_urlsafe(24)


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    hourly_rate_cents: Mapped[int | None]
    first_signed_in_at: Mapped[dt.datetime | None]
    deactivated_at: Mapped[dt.datetime | None]
    # Encrypts the user's stores on the phone. It outlives sessions, so unsent work does too.
    storage_key: Mapped[str] = mapped_column(default=generate_storage_key)
    storage_key_id: Mapped[UUID] = mapped_column(default=uuid4)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    last_seen_at: Mapped[dt.datetime]


class Invite(Base):
    __tablename__ = "invites"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[dt.datetime]
    revokes_sessions_on_use: Mapped[bool]
    used_at: Mapped[dt.datetime | None]
    attempt_id: Mapped[str | None]
    # Revoking the session deletes its invite, so a repeated exchange cannot restore access.
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), index=True
    )


class SignInFailureWindow(Base):
    __tablename__ = "sign_in_failure_windows"

    network: Mapped[str] = mapped_column(primary_key=True)
    ends_at: Mapped[dt.datetime]
    failure_count: Mapped[int]
