import datetime as dt
from uuid import UUID

from pydantic import SecretStr
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.auth.rules import generate_code, hash_code
from fallnah.auth.schemas import (
    ExchangeRequest,
    ExchangeResponse,
    OrganisationSummary,
    SignInCodeResponse,
    UserResponse,
)
from fallnah.auth.tokens import encode_token
from fallnah.changes import publish_change
from fallnah.dates import get_current_instant
from fallnah.errors import ApiError
from fallnah.models.accounts import Invite, User, UserSession
from fallnah.models.organisations import Organisation

CODE_LIFETIME = dt.timedelta(days=7)
EXCHANGE_RETRY_WINDOW = dt.timedelta(minutes=10)


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "invalid_code", "code is unknown, used or expired")


async def create_sign_in_code(
    session: AsyncSession, user_id: UUID, *, revokes_sessions_on_use: bool = True
) -> SignInCodeResponse:
    code = generate_code()
    invite = Invite(
        user_id=user_id,
        code_hash=hash_code(code),
        expires_at=get_current_instant() + CODE_LIFETIME,
        revokes_sessions_on_use=revokes_sessions_on_use,
    )
    session.add(invite)
    return SignInCodeResponse(code=code, user_id=user_id, expires_at=invite.expires_at)


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialise changes to the invites, sessions and work sessions of user_id until commit.

    Take this lock before any of those rows; another order can deadlock.
    """
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(key_share=True))


async def revoke_access(session: AsyncSession, user: User) -> None:
    """Delete the sessions and unused codes of user."""
    await lock_user(session, user.id)
    await session.execute(delete(Invite).where(Invite.user_id == user.id, Invite.used_at.is_(None)))
    await session.execute(delete(UserSession).where(UserSession.user_id == user.id))
    await publish_change(session, user.org_id, "team", [user.id])


async def delete_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def exchange_code(
    session: AsyncSession, request: ExchangeRequest, secret: SecretStr
) -> ExchangeResponse:
    matches_code = Invite.code_hash == hash_code(request.code)
    user_id = await session.scalar(select(Invite.user_id).where(matches_code))
    if user_id is None:
        raise InvalidCodeError
    # The lock makes the second of two simultaneous exchanges see the invite as used or deleted.
    await lock_user(session, user_id)
    result = await session.execute(
        select(Invite, User, Organisation)
        .join_from(Invite, User)
        .join(Organisation)
        .where(matches_code, User.active)
        .with_for_update(of=Invite)
    )
    row = result.one_or_none()
    if row is None:
        raise InvalidCodeError
    invite, user, organisation = row
    session_id = find_retried_session_id(invite, request.attempt_id)
    if session_id is None:
        session_id = await redeem_invite(session, invite, user, request.attempt_id)
    return ExchangeResponse(
        token=encode_token(session_id, secret),
        storage_key=user.storage_key,
        storage_key_id=user.storage_key_id,
        user=UserResponse.model_validate(user),
        organisation=OrganisationSummary.model_validate(organisation),
    )


def find_retried_session_id(invite: Invite, attempt_id: str | None) -> UUID | None:
    """Return the session that attempt_id already created, so a lost response spends no code."""
    if invite.used_at is None or attempt_id is None or attempt_id != invite.attempt_id:
        return None
    if get_current_instant() - invite.used_at > EXCHANGE_RETRY_WINDOW:
        return None
    return invite.session_id


async def redeem_invite(
    session: AsyncSession, invite: Invite, user: User, attempt_id: str | None
) -> UUID:
    now = get_current_instant()
    if invite.used_at is not None or invite.expires_at <= now:
        raise InvalidCodeError
    invite.used_at = now
    invite.attempt_id = attempt_id
    user.first_signed_in_at = user.first_signed_in_at or now
    if invite.revokes_sessions_on_use:
        await revoke_access(session, user)
    user_session = UserSession(user_id=user.id, last_seen_at=now)
    session.add(user_session)
    await session.flush()
    invite.session_id = user_session.id
    return user_session.id
