"""Who may read and change a member."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.errors import NoAccessError
from fallnah.models.accounts import User
from fallnah.models.organisations import Organisation


def require_admin(caller: Caller) -> None:
    if caller.role != "admin":
        raise NoAccessError(f"role must be admin, got {caller.role}")


async def authorize_member_view(session: AsyncSession, caller: Caller, user_id: UUID) -> User:
    """Return the member if it is caller, or if caller manages its organisation."""
    member = await session.get(User, user_id)
    is_allowed = caller.is_manager or user_id == caller.id
    if member is None or member.org_id != caller.org_id or not is_allowed:
        raise NoAccessError(f"no access to userId {user_id}")
    return member


async def authorize_member_edit(session: AsyncSession, caller: Caller, user_id: UUID) -> User:
    member = await authorize_member_view(session, caller, user_id)
    if member.role == "admin":
        require_admin(caller)
    return member


async def lock_team(session: AsyncSession, caller: Caller) -> None:
    """Serialize changes to the organisation's members, so that a role check holds until commit."""
    await session.execute(
        select(Organisation.id)
        .where(Organisation.id == caller.org_id)
        .with_for_update(key_share=True)
    )
    role = await session.scalar(select(User.role).where(User.id == caller.id, User.active))
    if role != caller.role:
        raise NoAccessError(f"userId {caller.id} no longer has role {caller.role}")


async def lock_member(session: AsyncSession, caller: Caller, user_id: UUID) -> User:
    """Lock the team and return the member if caller may change it."""
    await lock_team(session, caller)
    return await authorize_member_edit(session, caller, user_id)
