import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fallnah.auth.schemas import SignInCodeResponse
from fallnah.models.accounts import Role
from fallnah.schemas import ApiModel, Name
from fallnah.time_tracking.schemas import AbsenceResponse, TargetResponse, WeeklyMinutes


class InviteRequest(ApiModel):
    display_name: Name
    role: Role
    target_weekly_minutes: WeeklyMinutes | None = None


class MemberPatch(ApiModel):
    """An omitted field keeps its value. Null clears hourlyRateCents."""

    display_name: Name | None = None
    hourly_rate_cents: Annotated[int, Field(ge=0, le=100_000)] | None = None


class RoleRequest(ApiModel):
    role: Role


class MemberStatus(ApiModel):
    id: UUID
    display_name: str
    role: Role
    active: bool
    deactivated_at: dt.datetime | None
    first_signed_in_at: dt.datetime | None = Field(description="Null while the invite is pending.")
    code_expires_at: dt.datetime | None = Field(
        description="Expiry of the member's unused sign-in code. Null if no code is valid."
    )


class TeamMember(MemberStatus):
    minutes: int = Field(description="Documented minutes in the month.")
    absences: list[AbsenceResponse] = Field(description="Absences that overlap the month.")


class TeamResponse(ApiModel):
    month: str
    total_minutes: int
    members: list[TeamMember] = Field(description="Everyone who is not in pendingInvites.")
    pending_invites: list[TeamMember] = Field(description="Active members who never signed in.")


class MemberResponse(MemberStatus):
    hourly_rate_cents: int | None
    target_weekly_minutes: int | None = Field(description="The target that applies today.")
    targets: list[TargetResponse]
    absences: list[AbsenceResponse]


class RoleResponse(ApiModel):
    member: MemberResponse
    sign_in_code: SignInCodeResponse | None = Field(
        description="Set after a promotion to admin, which signs the member out."
    )


class MemberHours(ApiModel):
    user_id: UUID
    display_name: str
    minutes: int


class TeamHoursResponse(ApiModel):
    month: str
    total_minutes: int
    items: list[MemberHours]


class CaseHours(ApiModel):
    case_id: UUID
    case_name: str | None = Field(description="Null if the caller can no longer open the case.")
    minutes: int


class CaseHoursResponse(ApiModel):
    month: str
    total_minutes: int
    items: list[CaseHours]


class MemberVisit(ApiModel):
    appointment_id: UUID
    case_id: UUID
    case_name: str
    start: dt.datetime


class MemberVisitList(ApiModel):
    items: list[MemberVisit]


class UnattendedVisitCount(ApiModel):
    case_id: UUID
    worker_id: UUID = Field(description="Deactivated, or no longer able to open the case.")
    visit_count: int


class UnattendedVisitList(ApiModel):
    items: list[UnattendedVisitCount] = Field(description="Ordered by their earliest visit.")
