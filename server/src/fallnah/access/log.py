from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.dates import get_current_instant
from fallnah.models.access_log import AccessAction, AccessLog


async def log_access(
    session: AsyncSession, caller: Caller, case_ids: Collection[UUID], action: AccessAction
) -> None:
    """Write one row per case id, in one statement of the request's transaction."""
    rows = select(
        func.gen_random_uuid(),
        func.unnest(literal(list(case_ids), ARRAY(Uuid))),
        literal(caller.id),
        literal(action),
        literal(get_current_instant()),
    )
    await session.execute(
        insert(AccessLog).from_select(["id", "case_id", "user_id", "action", "at"], rows)
    )
