"""Changes to members. A `member` argument comes from `lock_member`."""

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.auth.schemas import SignInCodeResponse
from fallnah.auth.service import create_sign_in_code, revoke_access
from fallnah.auth.tokens import SESSION_IDLE_TIMEOUT
from fallnah.changes import publish_change
from fallnah.dates import ONE_DAY, get_current_date, get_current_instant, get_local_date
from fallnah.errors import RuleViolationError
from fallnah.models.accounts import Role, User, UserSession
from fallnah.models.time_tracking import InactivePeriod, WorkTarget
from fallnah.team.authorization import lock_team, require_admin
from fallnah.team.schemas import InviteRequest, MemberPatch
from fallnah.time_tracking.schemas import DEFAULT_WORKDAYS


async def publish_member_change(session: AsyncSession, member: User) -> None:
    """Notify everyone, because every snapshot lists the members."""
    await publish_change(session, member.org_id, "team", user_ids=None)


async def create_invite(
    session: AsyncSession, caller: Caller, request: InviteRequest
) -> SignInCodeResponse:
    await lock_team(session, caller)
    if request.role == "admin":
        require_admin(caller)
    member = User(org_id=caller.org_id, display_name=request.display_name, role=request.role)
    session.add(member)
    await session.flush()
    if (minutes := request.target_weekly_minutes) is not None:
        session.add(
            WorkTarget(user_id=member.id, weekly_minutes=minutes, workdays=DEFAULT_WORKDAYS)
        )
    await publish_member_change(session, member)
    return await create_sign_in_code(session, member.id)


async def replace_sign_in_code(
    session: AsyncSession, caller: Caller, member: User
) -> SignInCodeResponse:
    """Revoke another member's access at once. The caller's own ends when the code is used."""
    if not member.active:
        raise RuleViolationError("member_inactive", f"userId {member.id} is deactivated")
    if member.id != caller.id:
        await revoke_access(session, member)
    return await create_sign_in_code(session, member.id)


async def update_member(session: AsyncSession, member: User, patch: MemberPatch) -> None:
    member.display_name = patch.display_name or member.display_name
    if "hourly_rate_cents" in patch.model_fields_set:
        member.hourly_rate_cents = patch.hourly_rate_cents
    await publish_member_change(session, member)


async def change_role(
    session: AsyncSession, caller: Caller, member: User, role: Role
) -> SignInCodeResponse | None:
    """Set the role. Return a new sign-in code if an active member becomes an admin."""
    require_admin(caller)
    if role == member.role:
        return None
    await require_remaining_admin(session, member)
    sign_in_code = None
    if role == "admin" and member.active:
        # A manager who issued the member's code could hold that code or its session.
        sign_in_code = await replace_sign_in_code(session, caller, member)
    member.role = role
    await publish_member_change(session, member)
    return sign_in_code


async def deactivate_member(session: AsyncSession, member: User) -> None:
    if not member.active:
        return
    await require_remaining_admin(session, member)
    await revoke_access(session, member)
    member.active = False
    member.deactivated_at = get_current_instant()
    await publish_member_change(session, member)


async def reactivate_member(session: AsyncSession, member: User, timezone: str) -> None:
    if member.deactivated_at is not None:
        first_day = get_local_date(member.deactivated_at, timezone) + ONE_DAY
        last_day = get_current_date(timezone) - ONE_DAY
        if first_day <= last_day:
            session.add(InactivePeriod(user_id=member.id, first_day=first_day, last_day=last_day))
    member.active = True
    member.deactivated_at = None
    await publish_member_change(session, member)


async def require_remaining_admin(session: AsyncSession, member: User) -> None:
    """Require another signed-in admin, because only an admin can issue a code for an admin."""
    if member.role != "admin":
        return
    has_other_admin = exists().where(
        User.org_id == member.org_id,
        User.id != member.id,
        User.role == "admin",
        User.active,
        UserSession.user_id == User.id,
        UserSession.last_seen_at > get_current_instant() - SESSION_IDLE_TIMEOUT,
    )
    if not await session.scalar(select(has_other_admin)):
        message = f"userId {member.id} is the last active admin who is signed in"
        raise RuleViolationError("last_admin", message)
