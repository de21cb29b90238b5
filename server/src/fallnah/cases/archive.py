from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.policy import build_case_filter
from fallnah.cases.rules import matches_search
from fallnah.cases.schemas import ArchivedCasePage, ArchivedCaseResponse, ArchiveSearchRequest
from fallnah.models.cases import Case
from fallnah.pagination import PAGE_SIZE, decode_cursor, split_page
from fallnah.schemas import Name

CASE_SORT_KEY = TypeAdapter(tuple[Name, UUID])


async def search_archive(
    session: AsyncSession, caller: Caller, request: ArchiveSearchRequest
) -> ArchivedCasePage:
    """Return a page in name order. It has no case content, so it writes no access log."""
    query = (
        select(Case.id, Case.name, Case.client_ref, Case.help_type, Case.closed_at)
        .where(build_case_filter(caller), Case.status == "archived")
        .order_by(Case.name, Case.id)
        # The search runs in Python, because PostgreSQL ignores accents only with an extension.
        .limit(None if request.search else PAGE_SIZE + 1)
    )
    if request.cursor:
        query = query.where(
            tuple_(Case.name, Case.id) > decode_cursor(request.cursor, CASE_SORT_KEY)
        )
    rows = [
        row
        for row in await session.execute(query)
        if matches_search(f"{row.name} {row.client_ref}", request.search)
    ]
    page_rows, next_cursor = split_page(rows, lambda row: (row.name, row.id))
    items = [ArchivedCaseResponse.model_validate(row) for row in page_rows]
    return ArchivedCasePage(items=items, next_cursor=next_cursor)
