from uuid import UUID

from fastapi import APIRouter

from fallnah.access.authorization import authorize_case
from fallnah.appointments import service
from fallnah.appointments.schemas import AppointmentList, AppointmentRequest, AppointmentResponse
from fallnah.auth.dependencies import CurrentCaller
from fallnah.database import DatabaseSession

router = APIRouter(tags=["appointments"])


@router.put("/appointments/{appointment_id}")
async def save_appointment(
    appointment_id: UUID, body: AppointmentRequest, session: DatabaseSession, caller: CurrentCaller
) -> AppointmentResponse:
    case = await authorize_case(session, caller, body.case_id, "edit")
    return await service.save_appointment(session, case, appointment_id, body)


@router.get("/cases/{case_id}/appointments")
async def list_case_appointments(
    case_id: UUID, session: DatabaseSession, caller: CurrentCaller
) -> AppointmentList:
    case = await authorize_case(session, caller, case_id, "view")
    return await service.list_case_appointments(session, case)
