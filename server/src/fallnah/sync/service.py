from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.dates import get_current_instant
from fallnah.errors import NoAccessError
from fallnah.models.access_log import AccessLog
from fallnah.models.cases import Case
from fallnah.sync.schemas import OfflineViewRequest, SnapshotResponse


def collect_case_ids(snapshot: SnapshotResponse) -> set[UUID]:
    """Return every case with content in snapshot.

    A case that is assigned between two of the snapshot's queries is missing from `cases`.
    """
    return {
        *(case.id for case in snapshot.cases),
        *(appointment.case_id for appointment in snapshot.appointments),
        *snapshot.entries.case_id,
    }


async def log_offline_view(
    session: AsyncSession, caller: Caller, case_id: UUID, request: OfflineViewRequest
) -> None:
    """Log a view from the phone's cache, even if caller has lost access to the case since."""
    if await session.scalar(select(Case.org_id).where(Case.id == case_id)) != caller.org_id:
        raise NoAccessError(f"no access to caseId {case_id}")
    now = get_current_instant()
    await session.execute(
        insert(AccessLog)
        .values(
            id=request.id,
            case_id=case_id,
            user_id=caller.id,
            action="view",
            at=min(request.at, now),
            received_at=now,
        )
        .on_conflict_do_nothing()
    )
