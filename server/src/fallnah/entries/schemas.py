import datetime as dt
from typing import Annotated, Any, Literal
from uuid import UUID

from pydantic import Field

from fallnah.pagination import Page
from fallnah.schemas import (
    MIN_INSTANT,
    ApiModel,
    ErrorResponse,
    InstantInSeconds,
    Latitude,
    LocalDate,
    LocalTime,
    Longitude,
    Place,
    Version,
    constrain_text,
)

MAX_TEXT_LENGTH = 10_000


class EntryRequest(ApiModel):
    case_id: UUID
    appointment_id: UUID | None = None
    goal_id: UUID | None = None
    date: LocalDate
    start_time: LocalTime
    duration_minutes: int = Field(ge=15, le=720, multiple_of=15)
    place: Place | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    text: Annotated[str, constrain_text(MAX_TEXT_LENGTH)]
    confidential: bool
    version: Version = Field(description="The version this edit is based on; 0 for a new entry.")


class EntryRevisionResponse(ApiModel):
    case_id: UUID
    appointment_id: UUID | None
    goal_id: UUID | None
    date: dt.date
    start_time: LocalTime
    duration_minutes: int
    place: str | None
    lat: float | None
    lng: float | None
    text: str
    confidential: bool
    deleted: bool
    version: int
    updated_at: InstantInSeconds
    updated_by_id: UUID


class EntryResponse(EntryRevisionResponse):
    id: UUID
    worker_id: UUID
    lock_reason: Literal["signed", "invoiced"] | None


# The fields of a deleted EntryResponse that reveals nothing about its case.
TOMBSTONE_VALUES: dict[str, Any] = {
    **dict.fromkeys(["appointment_id", "goal_id", "place", "lat", "lng", "lock_reason"]),
    "case_id": UUID(int=0),
    "worker_id": UUID(int=0),
    "date": MIN_INSTANT.date(),
    "start_time": dt.time.min,
    "duration_minutes": 0,
    "text": "",
    "confidential": False,
    "deleted": True,
}


class EntryPage(Page[EntryResponse]):
    pass


class EntryHistoryResponse(ApiModel):
    current: EntryResponse
    revisions: list[EntryRevisionResponse] = Field(description="Superseded versions, newest first.")


class EntryConflictResponse(ErrorResponse):
    current: EntryResponse
