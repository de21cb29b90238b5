import datetime as dt
from typing import Annotated
from uuid import UUID

from fallnah.models.accounts import Role
from fallnah.schemas import ApiModel, constrain_text


class ExchangeRequest(ApiModel):
    code: Annotated[str, constrain_text(200, min_length=0)]
    attempt_id: Annotated[str, constrain_text(100)] | None = None


class UserResponse(ApiModel):
    id: UUID
    org_id: UUID
    display_name: str
    role: Role


class OrganisationSummary(ApiModel):
    id: UUID
    name: str
    timezone: str
    weekly_break_rule_minutes: int


class ExchangeResponse(ApiModel):
    token: str
    storage_key: str
    storage_key_id: UUID
    user: UserResponse
    organisation: OrganisationSummary


class SignInCodeResponse(ApiModel):
    code: str
    user_id: UUID
    expires_at: dt.datetime
