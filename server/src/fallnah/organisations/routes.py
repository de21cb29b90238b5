from uuid import UUID

from fastapi import APIRouter

from fallnah.auth.dependencies import CurrentManager
from fallnah.database import DatabaseSession
from fallnah.organisations import service, sites
from fallnah.organisations.schemas import (
    OrganisationPatch,
    OrganisationResponse,
    SiteList,
    SiteRequest,
    SiteResponse,
    WelfareOfficeList,
    WelfareOfficeRequest,
    WelfareOfficeResponse,
)

router = APIRouter(tags=["organisations"])


@router.get("/organisation")
async def get_organisation(
    session: DatabaseSession, caller: CurrentManager
) -> OrganisationResponse:
    return await service.get_organisation(session, caller)


@router.patch("/organisation")
async def update_organisation(
    body: OrganisationPatch, session: DatabaseSession, caller: CurrentManager
) -> OrganisationResponse:
    return await service.update_organisation(session, caller, body)


@router.get("/welfare-offices")
async def list_welfare_offices(
    session: DatabaseSession, caller: CurrentManager
) -> WelfareOfficeList:
    return await service.list_welfare_offices(session, caller)


@router.post("/welfare-offices")
async def create_welfare_office(
    body: WelfareOfficeRequest, session: DatabaseSession, caller: CurrentManager
) -> WelfareOfficeResponse:
    return await service.create_welfare_office(session, caller, body)


@router.put("/welfare-offices/{office_id}")
async def update_welfare_office(
    office_id: UUID, body: WelfareOfficeRequest, session: DatabaseSession, caller: CurrentManager
) -> WelfareOfficeResponse:
    return await service.update_welfare_office(session, caller, office_id, body)


@router.get("/sites")
async def list_sites(session: DatabaseSession, caller: CurrentManager) -> SiteList:
    return await sites.list_sites(session, caller)


@router.post("/sites")
async def create_site(
    body: SiteRequest, session: DatabaseSession, caller: CurrentManager
) -> SiteResponse:
    return await sites.create_site(session, caller, body)


@router.put("/sites/{site_id}")
async def update_site(
    site_id: UUID, body: SiteRequest, session: DatabaseSession, caller: CurrentManager
) -> SiteResponse:
    return await sites.update_site(session, caller, site_id, body)


@router.post("/sites/{site_id}/token")
async def replace_site_token(
    site_id: UUID, session: DatabaseSession, caller: CurrentManager
) -> SiteResponse:
    return await sites.replace_site_token(session, caller, site_id)


@router.delete("/sites/{site_id}", status_code=204)
async def remove_site(site_id: UUID, session: DatabaseSession, caller: CurrentManager) -> None:
    await sites.remove_site(session, caller, site_id)
