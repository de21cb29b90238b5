from typing import Annotated, Self
from uuid import UUID

from pydantic import BeforeValidator, EmailStr, Field, model_validator
from pydantic.alias_generators import to_camel

from fallnah.auth.schemas import OrganisationSummary
from fallnah.models.organisations import FederalState
from fallnah.models.time_tracking import DEFAULT_RADIUS_M
from fallnah.schemas import ApiModel, Latitude, Longitude, Name, constrain_text

CLEARABLE_FIELDS = {"address", "tax_number", "iban"}


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


BLANK_AS_NONE = BeforeValidator(convert_blank_to_none)
OptionalAddress = Annotated[Annotated[str, constrain_text(300)] | None, BLANK_AS_NONE]
OptionalIdentifier = Annotated[Annotated[str, constrain_text(60)] | None, BLANK_AS_NONE]


class OrganisationPatch(ApiModel):
    """An omitted field keeps its value. Null or blank text clears address, taxNumber and iban."""

    name: Name | None = None
    state: FederalState | None = None
    weekly_break_rule_minutes: Annotated[int, Field(ge=30, le=120)] | None = None
    address: OptionalAddress = None
    tax_number: OptionalIdentifier = None
    iban: OptionalIdentifier = None
    vat_exemption_note: Annotated[str, constrain_text(300)] | None = None
    payment_term_days: Annotated[int, Field(ge=0, le=365)] | None = None

    @model_validator(mode="after")
    def validate_required_fields(self) -> Self:
        for field in sorted(self.model_fields_set - CLEARABLE_FIELDS):
            if getattr(self, field) is None:
                raise ValueError(f"{to_camel(field)} must not be null")
        return self


class OrganisationResponse(OrganisationSummary):
    state: FederalState
    address: str | None
    tax_number: str | None
    iban: str | None = Field(description="Upper case, without spaces.")
    vat_exemption_note: str
    payment_term_days: int


class WelfareOfficeRequest(ApiModel):
    name: Name
    address: OptionalAddress = None
    email: Annotated[EmailStr | None, BLANK_AS_NONE] = None


class WelfareOfficeResponse(ApiModel):
    id: UUID
    name: str
    address: str | None
    email: str | None


class WelfareOfficeList(ApiModel):
    items: list[WelfareOfficeResponse]


class SiteRequest(ApiModel):
    name: Name
    lat: Latitude
    lng: Longitude
    radius_m: Annotated[int, Field(ge=10, le=5000)] = DEFAULT_RADIUS_M


class SiteFields(ApiModel):
    id: UUID
    name: str
    lat: float
    lng: float
    radius_m: int


class SiteResponse(SiteFields):
    qr_token: str = Field(description="The exact content of the site's QR code.")


class SiteSummary(SiteFields):
    qr_token_hash: str = Field(description="Lower-case hexadecimal SHA-256 of qrToken.")


class SiteList(ApiModel):
    items: list[SiteResponse]
