import datetime as dt
from typing import Self
from uuid import UUID

from pydantic import model_validator

from fallnah.models.appointments import Cancellation
from fallnah.schemas import ApiModel, Instant, Place

MAX_DURATION = dt.timedelta(hours=12)


class AppointmentRequest(ApiModel):
    case_id: UUID
    worker_id: UUID
    start: Instant
    end: Instant
    place: Place | None = None
    cancellation: Cancellation | None = None

    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        if not self.start < self.end <= self.start + MAX_DURATION:
            raise ValueError(
                f"end must be within 12 hours after start {self.start}, got {self.end}"
            )
        return self


class AppointmentResponse(ApiModel):
    id: UUID
    case_id: UUID
    worker_id: UUID
    start: dt.datetime
    end: dt.datetime
    place: str | None
    cancellation: Cancellation | None
    documented: bool


class AppointmentList(ApiModel):
    items: list[AppointmentResponse]
