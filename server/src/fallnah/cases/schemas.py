import datetime as dt
from uuid import UUID

from pydantic import Field

from fallnah.models.cases import CaseStatus, HelpType
from fallnah.schemas import ApiModel


class ApprovalPeriodResponse(ApiModel):
    id: UUID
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
