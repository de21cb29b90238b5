import datetime as dt
from uuid import UUID

from pydantic import Field

from fallnah.appointments.schemas import AppointmentResponse
from fallnah.auth.schemas import OrganisationSummary, UserResponse
from fallnah.cases.schemas import CaseResponse
from fallnah.entries.schemas import EntryResponse
from fallnah.models.accounts import Role
from fallnah.organisations.schemas import SiteSummary
from fallnah.schemas import ApiModel, Instant
from fallnah.time_tracking.schemas import ClockState


class MemberSummary(ApiModel):
    id: UUID
    display_name: str
    role: Role
    active: bool


class SnapshotResponse(ApiModel):
    user: UserResponse
    organisation: OrganisationSummary
    members: list[MemberSummary]
    cases: list[CaseResponse]
    appointments: list[AppointmentResponse]
    entries: list[EntryResponse] = Field(
        description="Entries of the caller's assigned and led cases, and the caller's own."
    )
    entries_from: dt.date = Field(description="First day of entries and of usedMinutesByMonth.")
    sites: list[SiteSummary]
    clock: ClockState


class OfflineViewRequest(ApiModel):
    id: UUID
    at: Instant


class OfflineViewResponse(ApiModel):
    id: UUID
