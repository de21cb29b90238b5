"""Change notifications for live updates. They name a topic and never carry content."""

from collections.abc import Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

CHANGE_CHANNEL = "fallnah_changes"
# PostgreSQL refuses a payload of 8,000 bytes, and each user id takes 39.
MAX_RECIPIENTS_PER_NOTIFICATION = 150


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
    batches = [None] if user_ids is None else split_recipients(list(user_ids))
    for recipients in batches:
        change = Change(org_id=org_id, topic=topic, user_ids=recipients)
        await session.execute(select(func.pg_notify(CHANGE_CHANNEL, change.model_dump_json())))


def split_recipients(user_ids: list[UUID]) -> list[list[UUID]]:
    """Return at least one batch, because managers are notified even if user_ids is empty."""
    offsets = range(0, max(len(user_ids), 1), MAX_RECIPIENTS_PER_NOTIFICATION)
    return [user_ids[offset : offset + MAX_RECIPIENTS_PER_NOTIFICATION] for offset in offsets]
