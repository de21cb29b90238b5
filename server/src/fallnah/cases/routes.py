from uuid import UUID

from fastapi import APIRouter

from fallnah.access.authorization import authorize_case
from fallnah.auth.dependencies import CurrentCaller
from fallnah.cases import service
from fallnah.cases.schemas import CaseResponse
from fallnah.database import DatabaseSession

router = APIRouter(tags=["cases"])


@router.get("/cases/{case_id}")
async def get_case(case_id: UUID, session: DatabaseSession, caller: CurrentCaller) -> CaseResponse:
    case = await authorize_case(session, caller, case_id, "view")
    return await service.get_case(session, case)
