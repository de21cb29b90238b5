from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import (
    AuthorizedCase,
    authorize_case,
    lock_case_status,
    require_active_case,
)
from fallnah.appointments.queries import build_case_schedule_filter, load_appointments
from fallnah.appointments.schemas import AppointmentList, AppointmentRequest, AppointmentResponse
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.models.accounts import User
from fallnah.models.appointments import Appointment


async def save_appointment(
    session: AsyncSession, case: AuthorizedCase, appointment_id: UUID, request: AppointmentRequest
) -> AppointmentResponse:
    """Create or replace the appointment. It holds no documentation, so the last write wins."""
    # Closing a case cancels its future appointments and must not miss one that is being saved.
    case = await lock_case_status(session, case)
    if not await is_replay(session, case, appointment_id, request):
        await write_appointment(session, case, appointment_id, request)
    appointments = await load_appointments(session, case.caller, Appointment.id == appointment_id)
    if not appointments:
        # The caller was unassigned, or the case archived, during the lock wait.
        raise NoAccessError(f"no access to caseId {case.id}")
    return appointments[0]


async def is_replay(
    session: AsyncSession, case: AuthorizedCase, appointment_id: UUID, request: AppointmentRequest
) -> bool:
    """Return whether the caller may edit the appointment and it already equals request."""
    if request.worker_id != case.caller.id and not case.caller.is_manager:
        return False
    query = select(Appointment.id).filter_by(id=appointment_id, **request.model_dump())
    return await session.scalar(query) is not None


async def write_appointment(
    session: AsyncSession, case: AuthorizedCase, appointment_id: UUID, request: AppointmentRequest
) -> None:
    caller = case.caller
    if request.cancellation is None:
        require_active_case(case)
    await validate_worker(session, case, request)

    values = request.model_dump()
    await session.execute(
        insert(Appointment).values(id=appointment_id, **values).on_conflict_do_nothing()
    )
    appointment = await session.get_one(Appointment, appointment_id, with_for_update=True)
    if appointment.worker_id != caller.id and not caller.is_manager:
        raise NoAccessError(f"no access to appointmentId {appointment_id}")
    if appointment.case_id != case.id:
        await authorize_case(session, caller, appointment.case_id, "edit")
        message = f"caseId of appointmentId {appointment_id} cannot change, got {case.id}"
        raise RuleViolationError("invalid_reference", message)
    for column, value in values.items():
        setattr(appointment, column, value)
    await session.flush()


async def validate_worker(
    session: AsyncSession, case: AuthorizedCase, request: AppointmentRequest
) -> None:
    caller, worker_id = case.caller, request.worker_id
    if worker_id == caller.id:
        return
    worker = await session.scalar(
        select(User).where(User.id == worker_id, User.org_id == caller.org_id)
    )
    if worker is None or not caller.is_manager:
        raise NoAccessError(f"no access to the appointments of workerId {worker_id}")
    can_open_case = worker.active and (worker_id in case.member_ids or worker.role != "worker")
    if not can_open_case and request.cancellation is None:
        message = f"workerId {worker_id} has no access to caseId {case.id}"
        raise RuleViolationError("worker_not_assigned", message)


async def list_case_appointments(session: AsyncSession, case: AuthorizedCase) -> AppointmentList:
    """List every worker's appointments for a manager, and only the caller's own otherwise."""
    caller = case.caller
    conditions = [Appointment.case_id == case.id, build_case_schedule_filter(caller.timezone)]
    if not caller.is_manager:
        conditions.append(Appointment.worker_id == caller.id)
    return AppointmentList(items=await load_appointments(session, caller, *conditions))
