"""Status changes. Each is idempotent and leaves `version` alone, since no edit sets the status."""

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.appointments.queries import IS_DOCUMENTED
from fallnah.cases.queries import get_case
from fallnah.cases.schemas import CaseResponse
from fallnah.cases.service import lock_case
from fallnah.dates import get_current_instant
from fallnah.models.appointments import Appointment
from fallnah.models.cases import CaseStatus

Transition = dict[CaseStatus, CaseStatus]

CLOSE: Transition = {"active": "closed"}
REOPEN: Transition = {"closed": "active"}
ARCHIVE: Transition = {"active": "archived", "closed": "archived"}
RESTORE: Transition = {"archived": "closed"}


async def change_status(
    session: AsyncSession, case: AuthorizedCase, transition: Transition
) -> CaseResponse:
    row = await lock_case(session, case)
    status = transition.get(row.status, row.status)
    if status == "active":
        row.closed_at = None
    elif row.status == "active":
        row.closed_at = get_current_instant()
        await cancel_future_appointments(session, case)
    row.status = status
    await session.flush()
    return await get_case(session, case)


async def cancel_future_appointments(session: AsyncSession, case: AuthorizedCase) -> None:
    await session.execute(
        update(Appointment)
        .where(
            Appointment.case_id == case.id,
            Appointment.start > get_current_instant(),
            Appointment.cancellation.is_(None),
            ~IS_DOCUMENTED,
        )
        .values(cancellation="cancelled")
    )
