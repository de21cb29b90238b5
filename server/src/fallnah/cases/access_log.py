from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.cases.schemas import AccessLogPage, AccessLogResponse
from fallnah.models.access_log import AccessLog
from fallnah.models.accounts import User
from fallnah.pagination import PAGE_SIZE, decode_cursor, split_page
from fallnah.rows import validate_rows
from fallnah.schemas import Instant

ACCESS_SORT_KEY = TypeAdapter(tuple[Instant, UUID])


async def list_accesses(
    session: AsyncSession, case: AuthorizedCase, cursor: str | None, *, include_sync: bool
) -> AccessLogPage:
    """Return a page of the case's access log, newest first."""
    query = (
        select(AccessLog.__table__, User.display_name)
        .join_from(AccessLog, User)
        .where(AccessLog.case_id == case.id)
        .order_by(AccessLog.at.desc(), AccessLog.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if not include_sync:
        query = query.where(AccessLog.action != "sync")
    if cursor:
        sort_key = decode_cursor(cursor, ACCESS_SORT_KEY)
        query = query.where(tuple_(AccessLog.at, AccessLog.id) < sort_key)
    accesses = validate_rows(AccessLogResponse, await session.execute(query))
    items, next_cursor = split_page(accesses, lambda access: (access.at, access.id))
    return AccessLogPage(items=items, next_cursor=next_cursor)
