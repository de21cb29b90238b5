import datetime as dt
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from fallnah.models.access_log import AccessAction
from fallnah.models.cases import CaseStatus, HelpType
from fallnah.pagination import Page
from fallnah.schemas import ApiModel, ErrorResponse, LocalDate, Name, Version, constrain_text

MAX_ASSIGNED_WORKERS = 50
MAX_APPROVAL_PERIODS = 100
MAX_GOALS = 100
MAX_GRANTED_MINUTES = 31 * 24 * 60
# Keeps the amount of every invoice position above zero.
MIN_RATE_CENTS = 100
MAX_RATE_CENTS = 100_000


class ApprovalPeriodRequest(ApiModel):
    start_date: LocalDate
    end_date: LocalDate
    granted_minutes_per_month: int = Field(ge=1, le=MAX_GRANTED_MINUTES)
    rate_cents: int = Field(ge=MIN_RATE_CENTS, le=MAX_RATE_CENTS)


class GoalRequest(ApiModel):
    id: UUID | None = Field(default=None, description="Set for an existing goal of the case.")
    text: Annotated[str, constrain_text(500)]


class CaseRequest(ApiModel):
    name: Name
    client_ref: Name
    help_type: HelpType
    welfare_office_id: UUID
    case_lead_id: UUID
    assigned_worker_ids: list[UUID] = Field(max_length=MAX_ASSIGNED_WORKERS)
    approval_periods: list[ApprovalPeriodRequest] = Field(max_length=MAX_APPROVAL_PERIODS)
    goals: list[GoalRequest] = Field(max_length=MAX_GOALS)

    @property
    def member_ids(self) -> set[UUID]:
        return {self.case_lead_id, *self.assigned_worker_ids}


class CaseCreateRequest(CaseRequest):
    id: UUID = Field(default_factory=uuid4)


class CaseUpdateRequest(CaseRequest):
    version: Version = Field(description="The version this edit is based on.")


class GoalStateRequest(ApiModel):
    achieved: bool


class ArchiveSearchRequest(ApiModel):
    search: Annotated[str, constrain_text(120, min_length=0)] = ""
    # Holds a Name, whose 120 characters take up to 6 bytes each in JSON, and an id, in base64.
    cursor: str | None = Field(default=None, max_length=1024)


class ApprovalPeriodResponse(ApiModel):
    start_date: dt.date
    end_date: dt.date
    granted_minutes_per_month: int
    rate_cents: int | None = Field(description="Null unless the caller is a manager.")


class GoalResponse(ApiModel):
    id: UUID
    text: str
    achieved: bool


class CaseResponse(ApiModel):
    id: UUID
    name: str
    client_ref: str
    help_type: HelpType
    welfare_office_id: UUID
    welfare_office: str
    case_lead_id: UUID
    assigned_worker_ids: list[UUID]
    status: CaseStatus
    closed_at: dt.datetime | None
    version: int
    approval_periods: list[ApprovalPeriodResponse]
    goals: list[GoalResponse]
    used_minutes_by_month: dict[str, int] = Field(
        description="Keyed by YYYY-MM. Includes entries that are hidden from the caller."
    )


class CaseConflictResponse(ErrorResponse):
    current: CaseResponse


class ArchivedCaseResponse(ApiModel):
    id: UUID
    name: str
    client_ref: str
    help_type: HelpType
    closed_at: dt.datetime | None


class ArchivedCasePage(Page[ArchivedCaseResponse]):
    pass


class AccessLogResponse(ApiModel):
    id: UUID
    case_id: UUID
    user_id: UUID
    display_name: str
    action: AccessAction
    at: dt.datetime
    received_at: dt.datetime | None = Field(
        description="Set only for a view that a device reported, whose `at` is the device's time."
    )


class AccessLogPage(Page[AccessLogResponse]):
    pass
