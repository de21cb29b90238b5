"""Session tokens: a JWT that names a session row, so that deleting the row revokes it."""

import datetime as dt
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.database import execute_core
from fallnah.dates import get_current_instant
from fallnah.errors import UnauthenticatedError
from fallnah.models.accounts import User, UserSession
from fallnah.models.organisations import Organisation

JWT_ALGORITHM = "HS256"
SESSION_IDLE_TIMEOUT = dt.timedelta(days=90)
LAST_SEEN_UPDATE_INTERVAL = dt.timedelta(hours=1)

CALLER_QUERY = (
    select(
        User.id,
        User.org_id,
        User.display_name,
        User.role,
        Organisation.timezone,
        UserSession.last_seen_at,
    )
    .join_from(UserSession, User)
    .join(Organisation)
    .where(UserSession.id == bindparam("session_id"), User.active)
)


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


def encode_token(session_id: UUID, secret: SecretStr) -> str:
    return jwt.encode({"sid": str(session_id)}, load_signing_key(secret), JWT_ALGORITHM)


def decode_session_id(token: str, secret: SecretStr) -> UUID:
    try:
        claims = jwt.decode(token, load_signing_key(secret), [JWT_ALGORITHM], {"require": ["sid"]})
    except jwt.InvalidTokenError:
        raise UnauthenticatedError from None
    return UUID(claims["sid"])


async def authenticate_token(session: AsyncSession, token: str, secret: SecretStr) -> Caller:
    session_id = decode_session_id(token, secret)
    row = (await execute_core(session, CALLER_QUERY, {"session_id": session_id})).one_or_none()
    now = get_current_instant()
    if row is None or now - row.last_seen_at > SESSION_IDLE_TIMEOUT:
        raise UnauthenticatedError
    if now - row.last_seen_at > LAST_SEEN_UPDATE_INTERVAL:
        await commit_last_seen_at(session, session_id, now)
    return Caller(row.id, session_id, row.org_id, row.display_name, row.role, row.timezone)


async def commit_last_seen_at(session: AsyncSession, session_id: UUID, now: dt.datetime) -> None:
    """Update the row in a transaction of its own, before the request's work begins.

    Holding its lock while the request waits for `lock_user` would deadlock with `revoke_access`.
    """
    updated_id = await session.scalar(
        update(UserSession)
        .where(UserSession.id == session_id)
        .values(last_seen_at=now)
        .returning(UserSession.id)
    )
    if updated_id is None:
        raise UnauthenticatedError
    await session.commit()
