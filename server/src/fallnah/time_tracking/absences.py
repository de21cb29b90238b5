import datetime as dt
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.changes import publish_change
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.models.accounts import User
from fallnah.models.time_tracking import Absence
from fallnah.time_tracking.schemas import AbsenceRequest, AbsenceResponse


async def publish_account_change(session: AsyncSession, member: User) -> None:
    """Announce a change that shows in both the member's time account and the team screens."""
    for topic in ("time", "team"):
        await publish_change(session, member.org_id, topic, [member.id])


def build_overlap_filter(first_day: dt.date, last_day: dt.date) -> ColumnElement[bool]:
    return and_(Absence.first_day <= last_day, Absence.last_day >= first_day)


async def load_absences(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[AbsenceResponse]:
    """Return the matching absences, earliest first. conditions can refer to User."""
    rows = await session.execute(
        select(Absence.__table__)
        .join_from(Absence, User)
        .where(*conditions)
        .order_by(Absence.first_day, Absence.id)
    )
    return [AbsenceResponse(**row) for row in rows.mappings()]


async def create_absence(
    session: AsyncSession, member: User, request: AbsenceRequest
) -> AbsenceResponse:
    """Add the absence. Different kinds can overlap, as sick leave during a vacation does."""
    overlapping = await load_absences(
        session,
        Absence.user_id == member.id,
        Absence.kind == request.kind,
        build_overlap_filter(request.first_day, request.last_day),
    )
    if overlapping:
        message = f"from and to overlap absenceId {overlapping[0].id} of kind {request.kind}"
        raise RuleViolationError("absence_overlap", message)
    absence = Absence(user_id=member.id, **request.model_dump())
    session.add(absence)
    await session.flush()
    await publish_account_change(session, member)
    return AbsenceResponse.model_validate(absence)


async def delete_absence(session: AsyncSession, member: User, absence_id: UUID) -> None:
    statement = delete(Absence).where(Absence.id == absence_id, Absence.user_id == member.id)
    if await session.scalar(statement.returning(Absence.id)) is None:
        raise NoAccessError(f"no access to absenceId {absence_id}")
    await publish_account_change(session, member)
