from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.changes import publish_change
from fallnah.errors import NoAccessError, RuleViolationError
from fallnah.models.organisations import Organisation, WelfareOffice
from fallnah.organisations.rules import is_valid_iban, normalize_iban
from fallnah.organisations.schemas import (
    OrganisationPatch,
    OrganisationResponse,
    WelfareOfficeList,
    WelfareOfficeRequest,
    WelfareOfficeResponse,
)


async def publish_organisation_change(session: AsyncSession, caller: Caller) -> None:
    await publish_change(session, caller.org_id, "organisation", user_ids=None)


async def get_organisation(session: AsyncSession, caller: Caller) -> OrganisationResponse:
    return OrganisationResponse.model_validate(await session.get_one(Organisation, caller.org_id))


async def update_organisation(
    session: AsyncSession, caller: Caller, patch: OrganisationPatch
) -> OrganisationResponse:
    values = patch.model_dump(exclude_unset=True)
    if patch.iban is not None:
        values["iban"] = normalize_iban(patch.iban)
        if not is_valid_iban(values["iban"]):
            raise RuleViolationError("invalid_iban", "iban has an invalid format or checksum")
    organisation = await session.get_one(Organisation, caller.org_id)
    for column, value in values.items():
        setattr(organisation, column, value)
    await publish_organisation_change(session, caller)
    return OrganisationResponse.model_validate(organisation)


async def list_welfare_offices(session: AsyncSession, caller: Caller) -> WelfareOfficeList:
    offices = await session.scalars(
        select(WelfareOffice)
        .where(WelfareOffice.org_id == caller.org_id)
        .order_by(WelfareOffice.name, WelfareOffice.id)
    )
    return WelfareOfficeList(items=[WelfareOfficeResponse.model_validate(row) for row in offices])


async def require_unused_office_name(session: AsyncSession, caller: Caller, name: str) -> None:
    # The lock makes a concurrent request with the same name wait for this one's commit.
    await session.execute(
        select(Organisation.id).filter_by(id=caller.org_id).with_for_update(key_share=True)
    )
    used_names = await session.scalars(select(WelfareOffice.name).filter_by(org_id=caller.org_id))
    if name.casefold() in map(str.casefold, used_names):
        raise RuleViolationError("office_name_taken", "name is used by another welfare office")


async def create_welfare_office(
    session: AsyncSession, caller: Caller, request: WelfareOfficeRequest
) -> WelfareOfficeResponse:
    await require_unused_office_name(session, caller, request.name)
    office = WelfareOffice(org_id=caller.org_id, **request.model_dump())
    session.add(office)
    await session.flush()
    await publish_organisation_change(session, caller)
    return WelfareOfficeResponse.model_validate(office)


async def update_welfare_office(
    session: AsyncSession, caller: Caller, office_id: UUID, request: WelfareOfficeRequest
) -> WelfareOfficeResponse:
    office = await session.get(WelfareOffice, office_id)
    if office is None or office.org_id != caller.org_id:
        raise NoAccessError(f"no access to welfareOfficeId {office_id}")
    if request.name.casefold() != office.name.casefold():
        await require_unused_office_name(session, caller, request.name)
    office.name, office.address, office.email = request.name, request.address, request.email
    await publish_organisation_change(session, caller)
    return WelfareOfficeResponse.model_validate(office)
