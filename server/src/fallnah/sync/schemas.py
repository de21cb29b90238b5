import datetime as dt
from types import GenericAlias
from typing import Any
from uuid import UUID

from pydantic import Field, create_model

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


ENTRY_COLUMN_TYPES: dict[str, Any] = {
    name: GenericAlias(list, field.rebuild_annotation())
    for name, field in EntryResponse.model_fields.items()
}


class EntryColumns(create_model("EntryColumns", __base__=ApiModel, **ENTRY_COLUMN_TYPES)):  # type: ignore[misc]
    """Entries as one list per field, all in the same order. This compresses better than objects."""


class SnapshotResponse(ApiModel):
    user: UserResponse
    organisation: OrganisationSummary
    members: list[MemberSummary] = Field(
        description="For a worker, only managers and users that the worker's records refer to."
    )
    cases: list[CaseResponse]
    appointments: list[AppointmentResponse]
    entries: EntryColumns = Field(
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
