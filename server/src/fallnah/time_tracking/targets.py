"""Dated weekly targets. A new one leaves the days before its start unchanged."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.dates import get_current_date, get_current_instant, get_local_date
from fallnah.errors import NoAccessError
from fallnah.models.accounts import User
from fallnah.models.time_tracking import WorkTarget
from fallnah.time_tracking.absences import publish_account_change
from fallnah.time_tracking.rules import DatedTarget
from fallnah.time_tracking.schemas import TargetRequest, TargetResponse

TARGETS_QUERY = (
    select(WorkTarget.__table__)
    .where(WorkTarget.user_id == bindparam("user_id"))
    .order_by(WorkTarget.valid_from.nulls_first())
)


async def load_targets(session: AsyncSession, member: User, timezone: str) -> list[TargetResponse]:
    """Return the targets in ascending precedence: an undated one yields to every dated one.

    The undated target gets the day of the first sign-in as valid_from once there is one.
    """
    rows = await session.execute(TARGETS_QUERY, {"user_id": member.id})
    targets = [TargetResponse.model_validate(row) for row in rows]
    if targets and targets[0].valid_from is None and member.first_signed_in_at:
        targets[0].valid_from = get_local_date(member.first_signed_in_at, timezone)
    return targets


def list_dated_targets(targets: Iterable[TargetResponse]) -> list[DatedTarget]:
    return [
        DatedTarget(target.valid_from, target.weekly_minutes, target.workdays)
        for target in targets
        if target.valid_from is not None
    ]


async def save_target(
    session: AsyncSession, member: User, request: TargetRequest, timezone: str
) -> None:
    """Add the target. It replaces one that starts on the same day."""
    targets = await load_targets(session, member, timezone)
    valid_from = request.valid_from
    if valid_from is None and list_dated_targets(targets):
        valid_from = get_current_date(timezone)

    is_replaced = WorkTarget.valid_from.is_not_distinct_from(valid_from)
    first_sign_in = member.first_signed_in_at or get_current_instant()
    if valid_from and valid_from <= get_local_date(first_sign_in, timezone):
        # No day remains to which the undated target would apply.
        is_replaced |= WorkTarget.valid_from.is_(None)
    await session.execute(delete(WorkTarget).where(WorkTarget.user_id == member.id, is_replaced))
    session.add(
        WorkTarget(
            user_id=member.id,
            valid_from=valid_from,
            weekly_minutes=request.weekly_minutes,
            workdays=sorted(set(request.workdays)),
        )
    )
    await publish_account_change(session, member)


async def delete_target(session: AsyncSession, member: User, target_id: UUID) -> None:
    statement = delete(WorkTarget).where(
        WorkTarget.id == target_id, WorkTarget.user_id == member.id
    )
    if await session.scalar(statement.returning(WorkTarget.id)) is None:
        raise NoAccessError(f"no access to targetId {target_id}")
    await publish_account_change(session, member)
