"""Change notifications for live updates. They name a topic and never carry content."""

from collections.abc import Collection, Iterable
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Text, bindparam, cast, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.models.cases import Case, CaseAssignment

CHANGE_CHANNEL = "fallnah_changes"
# PostgreSQL refuses a payload of 8,000 bytes, and each user id takes 39.
MAX_RECIPIENTS_PER_NOTIFICATION = 150


class Change(BaseModel):
    org_id: UUID
    topic: str
    user_ids: list[UUID] | None

    def is_addressed_to(self, user_id: UUID) -> bool:
        return self.user_ids is None or user_id in self.user_ids


ASSIGNED_WORKER_IDS = (
    select(func.array_agg(CaseAssignment.worker_id))
    .where(CaseAssignment.case_id == Case.id)
    .scalar_subquery()
)
CASE_MEMBER_IDS = func.array_append(ASSIGNED_WORKER_IDS, Case.case_lead_id)
CASE_CHANGE = func.json_build_object(
    "org_id", Case.org_id, "topic", "cases/" + cast(Case.id, Text), "user_ids", CASE_MEMBER_IDS
)
# Selecting this column publishes the topic `cases/<id>` to the members of each selected case.
# MAX_ASSIGNED_WORKERS keeps them within one notification.
CASE_NOTIFICATION = func.pg_notify(CHANGE_CHANNEL, cast(CASE_CHANGE, Text))
NOTIFY_QUERY = select(func.pg_notify(CHANGE_CHANNEL, bindparam("payload", type_=Text)))


async def publish_change(
    session: AsyncSession, org_id: UUID, topic: str, user_ids: Iterable[UUID] | None = ()
) -> None:
    """On commit, notify the managers of org_id and user_ids; None notifies every member.

    topic is `cases/<id>`, `time`, `team`, `organisation` or `billing`.
    """
    batches = [None] if user_ids is None else split_recipients(list(user_ids))
    for recipients in batches:
        change = Change(org_id=org_id, topic=topic, user_ids=recipients)
        await session.execute(NOTIFY_QUERY, {"payload": change.model_dump_json()})


def split_recipients(user_ids: list[UUID]) -> list[list[UUID]]:
    """Return at least one batch, because managers are notified even if user_ids is empty."""
    offsets = range(0, max(len(user_ids), 1), MAX_RECIPIENTS_PER_NOTIFICATION)
    return [user_ids[offset : offset + MAX_RECIPIENTS_PER_NOTIFICATION] for offset in offsets]


async def publish_case_changes(session: AsyncSession, case_ids: Collection[UUID]) -> None:
    await session.execute(select(CASE_NOTIFICATION).where(Case.id.in_(case_ids)))
