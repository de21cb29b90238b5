"""Sites, where members clock in."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.dates import get_current_instant
from fallnah.errors import NoAccessError
from fallnah.models.time_tracking import Site, SiteRevision
from fallnah.organisations.rules import generate_site_token, hash_site_token
from fallnah.organisations.schemas import (
    SiteFields,
    SiteList,
    SiteRequest,
    SiteResponse,
    SiteSummary,
)
from fallnah.organisations.service import publish_organisation_change


async def load_sites(session: AsyncSession, caller: Caller) -> Iterable[Site]:
    return await session.scalars(
        select(Site)
        .where(Site.org_id == caller.org_id, Site.removed_at.is_(None))
        .order_by(Site.name, Site.id)
    )


async def list_sites(session: AsyncSession, caller: Caller) -> SiteList:
    sites = await load_sites(session, caller)
    return SiteList(items=[SiteResponse.model_validate(site) for site in sites])


async def load_site_summaries(session: AsyncSession, caller: Caller) -> list[SiteSummary]:
    """Return the sites with token hashes, which verify a scan offline but cannot replace one."""
    return [
        SiteSummary(
            **SiteFields.model_validate(site).model_dump(),
            qr_token_hash=hash_site_token(site.qr_token),
        )
        for site in await load_sites(session, caller)
    ]


async def create_site(session: AsyncSession, caller: Caller, request: SiteRequest) -> SiteResponse:
    site = Site(org_id=caller.org_id, qr_token=generate_site_token(), **request.model_dump())
    session.add(site)
    await session.flush()
    await publish_organisation_change(session, caller)
    return SiteResponse.model_validate(site)


async def update_site(
    session: AsyncSession, caller: Caller, site_id: UUID, request: SiteRequest
) -> SiteResponse:
    site = await lock_site(session, caller, site_id)
    session.add(build_revision(site))
    for column, value in request.model_dump().items():
        setattr(site, column, value)
    await publish_organisation_change(session, caller)
    return SiteResponse.model_validate(site)


async def replace_site_token(session: AsyncSession, caller: Caller, site_id: UUID) -> SiteResponse:
    site = await lock_site(session, caller, site_id)
    session.add(build_revision(site))
    site.qr_token = generate_site_token()
    await publish_organisation_change(session, caller)
    return SiteResponse.model_validate(site)


async def remove_site(session: AsyncSession, caller: Caller, site_id: UUID) -> None:
    """Keep the row: work sessions and clock-ins in a phone's outbox refer to it."""
    site = await lock_site(session, caller, site_id)
    site.removed_at = get_current_instant()
    await publish_organisation_change(session, caller)


async def lock_site(session: AsyncSession, caller: Caller, site_id: UUID) -> Site:
    site = await session.get(Site, site_id, with_for_update={"key_share": True})
    if site is None or site.org_id != caller.org_id or site.removed_at is not None:
        raise NoAccessError(f"no access to siteId {site_id}")
    return site


def build_revision(site: Site) -> SiteRevision:
    return SiteRevision(
        site_id=site.id,
        qr_token=site.qr_token,
        lat=site.lat,
        lng=site.lng,
        radius_m=site.radius_m,
        replaced_at=get_current_instant(),
    )
