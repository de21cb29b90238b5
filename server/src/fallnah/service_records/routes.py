from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from fallnah.access.authorization import authorize_case
from fallnah.auth.dependencies import CurrentCaller
from fallnah.config import CurrentSettings
from fallnah.database import DatabaseSession
from fallnah.schemas import Month
from fallnah.service_records import queries, service
from fallnah.service_records.schemas import (
    ServiceMonthResponse,
    ServiceRecordRequest,
    ServiceRecordResponse,
)

router = APIRouter(tags=["service records"])


@router.get("/cases/{case_id}/service-records/{month}")
async def get_service_month(
    case_id: UUID, month: Month, session: DatabaseSession, caller: CurrentCaller
) -> ServiceMonthResponse:
    case = await authorize_case(session, caller, case_id, "view")
    return await queries.get_service_month(session, case, month)


@router.post("/service-records")
async def sign_service_record(
    body: Annotated[ServiceRecordRequest, File()],
    session: DatabaseSession,
    caller: CurrentCaller,
    settings: CurrentSettings,
) -> ServiceRecordResponse:
    case = await authorize_case(session, caller, body.case_id, "edit")
    return await service.sign_record(session, case, body, settings.media_directory)
