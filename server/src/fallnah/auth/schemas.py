import datetime as dt
from typing import Annotated
from uuid import UUID

from pydantic import Field

from fallnah.models.accounts import Role
from fallnah.schemas import ApiModel, constrain_text

# The content of any scanned QR code is valid input, so that a wrong one gets `invalid_code`.
MAX_QR_CODE_LENGTH = 7089


class ExchangeRequest(ApiModel):
    code: str = Field(max_length=MAX_QR_CODE_LENGTH)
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
