"""Finds the site of a clock-in, as the sites were at the event's device time."""

from uuid import UUID

from sqlalchemy import null, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.errors import RuleViolationError
from fallnah.models.time_tracking import Site, SiteRevision
from fallnah.time_tracking.rules import calculate_distance_m
from fallnah.time_tracking.schemas import ClockEventRequest

SITE_VERSIONS = union_all(
    select(
        SiteRevision.site_id,
        SiteRevision.qr_token,
        SiteRevision.lat,
        SiteRevision.lng,
        SiteRevision.radius_m,
        SiteRevision.replaced_at,
    ),
    select(Site.id, Site.qr_token, Site.lat, Site.lng, Site.radius_m, null()),
).subquery()
SITE_VERSIONS_QUERY = select(SITE_VERSIONS, Site.removed_at).join(
    Site, Site.id == SITE_VERSIONS.c.site_id
)


async def resolve_site_id(session: AsyncSession, org_id: UUID, event: ClockEventRequest) -> UUID:
    query = SITE_VERSIONS_QUERY.where(Site.org_id == org_id)
    if event.method == "qr" and event.qr_token is not None:
        matches = list(
            await session.execute(query.where(SITE_VERSIONS.c.qr_token == event.qr_token))
        )
        if not matches:
            raise RuleViolationError("unknown_site_code", "qrToken matches no site")
        no_match_error = RuleViolationError(
            "site_code_replaced", f"qrToken was replaced before at {event.at}"
        )
    elif event.method == "location" and event.lat is not None and event.lng is not None:
        distances = {
            row: calculate_distance_m(event.lat, event.lng, row.lat, row.lng)
            for row in await session.execute(query)
        }
        matches = [row for row, distance in distances.items() if distance <= row.radius_m]
        matches.sort(key=lambda row: distances[row])
        no_match_error = RuleViolationError(
            "outside_site_radius", "lat and lng are outside every site's radiusM"
        )
    else:
        message = "type in requires method qr with qrToken, or method location with lat and lng"
        raise RuleViolationError("site_required", message)

    matches = [row for row in matches if row.replaced_at is None or event.at < row.replaced_at]
    if not matches:
        raise no_match_error
    site_ids: list[UUID] = [
        row.site_id for row in matches if row.removed_at is None or event.at < row.removed_at
    ]
    if not site_ids:
        message = f"siteId {matches[0].site_id} was removed before at {event.at}"
        raise RuleViolationError("site_removed", message)
    return site_ids[0]
