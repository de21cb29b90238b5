"""Change notifications for live updates. They name a topic and never carry content."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANGE_CHANNEL = "fallnah_changes"


class Change(BaseModel):
    org_id: UUID
    topic: str
    user_ids: list[UUID] | None


async def publish_change(
    session: AsyncSession, org_id: UUID, topic: str, user_ids: Iterable[UUID] | None = ()
) -> None:
    """On commit, notify the managers of org_id and user_ids; None notifies every member.

    topic is `cases/<id>`, `time`, `team`, `organisation` or `billing`.
    """
    recipients = None if user_ids is None else list(user_ids)
    change = Change(org_id=org_id, topic=topic, user_ids=recipients)
    await session.execute(select(func.pg_notify(CHANGE_CHANNEL, change.model_dump_json())))
