import datetime as dt
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from fallnah.models.time_tracking import AbsenceKind, ClockEventType, ClockMethod, CorrectionKind
from fallnah.schemas import ApiModel, Instant, Latitude, LocalDate, Longitude, constrain_text

DEFAULT_WORKDAYS = [1, 2, 3, 4, 5]
MAX_BREAK_COUNT = 50

UtcInstant = Annotated[Instant, AfterValidator(lambda value: value.astimezone(dt.UTC))]
Reason = Annotated[str, constrain_text(500)]
WeeklyMinutes = Annotated[int, Field(ge=0, le=60 * 60)]
IsoWeekday = Annotated[int, Field(ge=1, le=7, description="Monday is 1.")]


class ClockEventRequest(ApiModel):
    """method, qrToken, lat and lng are read only when type is `in`."""

    id: UUID
    type: ClockEventType
    at: UtcInstant
    method: ClockMethod | None = None
    qr_token: Annotated[str, constrain_text(500)] | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class BreakResponse(ApiModel):
    start: dt.datetime
    end: dt.datetime | None


class WorkSessionResponse(ApiModel):
    id: UUID = Field(description="For a clocked session, the id of its `in` event.")
    date: dt.date = Field(description="The day on which the session started and counts.")
    start: dt.datetime
    end: dt.datetime | None
    breaks: list[BreakResponse]
    worked_minutes: int = Field(description="0 while end is null.")
    method: ClockMethod | None = Field(description="Null for a session added by hand.")
    site_id: UUID | None
    site_name: str | None
    corrected: bool


class ClockState(ApiModel):
    open_session: WorkSessionResponse | None = Field(
        description="The latest session if it has no end, even when it is over 16 hours old."
    )
    sessions: list[WorkSessionResponse] = Field(
        description="Sessions that started yesterday or today, open ones included, earliest first."
    )
    unclosed_sessions: list[WorkSessionResponse] = Field(
        description="Sessions without an end that a later session follows. Each needs a correction."
    )


class ClockEventResponse(ApiModel):
    id: UUID
    clock: ClockState


class BreakRequest(ApiModel):
    start: UtcInstant
    end: UtcInstant


class WorkSessionRequest(ApiModel):
    user_id: UUID
    start: UtcInstant
    end: UtcInstant
    breaks: list[BreakRequest] = Field(max_length=MAX_BREAK_COUNT)
    reason: Reason


class SessionRemovalRequest(ApiModel):
    reason: Reason


class CorrectionResponse(ApiModel):
    id: UUID
    work_session_id: UUID
    kind: CorrectionKind
    reason: str
    corrected_by_id: UUID
    corrected_at: dt.datetime
    previous_start: dt.datetime | None
    previous_end: dt.datetime | None
    previous_breaks: list[BreakResponse]


class AbsenceRequest(ApiModel):
    kind: AbsenceKind
    first_day: LocalDate = Field(alias="from")
    last_day: LocalDate = Field(alias="to")

    @model_validator(mode="after")
    def validate_order(self) -> Self:
        if self.last_day < self.first_day:
            raise ValueError(f"to must not be before from {self.first_day}, got {self.last_day}")
        return self


class AbsenceResponse(ApiModel):
    id: UUID
    user_id: UUID
    kind: AbsenceKind
    first_day: dt.date = Field(alias="from")
    last_day: dt.date = Field(alias="to")


class AbsenceList(ApiModel):
    items: list[AbsenceResponse]


class TargetRequest(ApiModel):
    valid_from: LocalDate | None = Field(
        default=None,
        description="Default: the first sign-in for a first target, today for a later one.",
    )
    weekly_minutes: WeeklyMinutes | None = Field(description="Null ends the previous target.")
    workdays: list[IsoWeekday] = Field(default=DEFAULT_WORKDAYS, min_length=1, max_length=7)


class TargetResponse(ApiModel):
    id: UUID
    valid_from: dt.date | None = Field(description="Null means from the first sign-in.")
    weekly_minutes: int | None
    workdays: list[int]


class TimeAccountDay(ApiModel):
    date: dt.date
    worked_minutes: int
    target_minutes: int | None = Field(description="Null when no target applies.")
    balance_minutes: int | None = Field(description="Null without a target and from today on.")
    holiday: bool
    absence_kind: AbsenceKind | None
    break_minutes: int = Field(
        description="Breaks and gaps between sessions of 15 minutes or more."
    )
    required_break_minutes: int
    needs_end: bool = Field(description="A session has no end and can no longer be clocked out.")
    sessions: list[WorkSessionResponse]
    corrections: list[CorrectionResponse]


class TimeAccountResponse(ApiModel):
    month: str
    worked_minutes: int = Field(description="Ended sessions of the month, today's included.")
    target_minutes: int | None = Field(description="Target of the whole month.")
    month_balance_minutes: int | None = Field(description="The month's days through yesterday.")
    account_balance_minutes: int | None = Field(description="All days through yesterday.")
    days: list[TimeAccountDay]
    next_absence: AbsenceResponse | None = Field(description="The current or next absence.")
