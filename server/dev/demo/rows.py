from collections.abc import Iterable, Mapping
from uuid import NAMESPACE_OID, UUID, uuid5

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.models.base import Base


def build_demo_id(*parts: object) -> UUID:
    """Return the same id for the same parts, so that a repeated seed inserts nothing twice."""
    return uuid5(NAMESPACE_OID, "/".join(map(str, parts)))


async def insert_missing_rows(
    session: AsyncSession, model: type[Base], rows: Iterable[Mapping[str, object]]
) -> None:
    if row_list := list(rows):
        await session.execute(insert(model).on_conflict_do_nothing(), row_list)
