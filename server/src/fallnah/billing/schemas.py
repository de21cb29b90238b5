import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from fallnah.billing.rules import MissingDetail
from fallnah.entries.schemas import EntryResponse
from fallnah.models.billing import EmailFailure, EmailStatus, InvoiceStatus
from fallnah.models.cases import CaseStatus, HelpType
from fallnah.pagination import Page
from fallnah.schemas import ApiModel, LocalDate, constrain_text

MAX_AMOUNT_CENTS = 10_000_000_000


class PositionResponse(ApiModel):
    """The hours of one approval period. The dates are that period's part of the month."""

    start_date: dt.date
    end_date: dt.date
    minutes: int
    rate_cents: int
    amount_cents: int


class BilledCase(ApiModel):
    case_id: UUID
    case_name: str
    client_ref: str
    help_type: HelpType
    welfare_office_id: UUID
    welfare_office: str
    month: str


class BillingLineResponse(BilledCase):
    """A case's uninvoiced hours in a month. Without positions it cannot be reviewed."""

    case_status: CaseStatus
    positions: list[PositionResponse]
    minutes: int
    amount_cents: int
    reviewed: bool
    over_grant_minutes: int = Field(description="Included in minutes.")
    unsigned_minutes: int = Field(description="Included in minutes.")
    outside_period_minutes: int = Field(description="Not included in minutes and not billed.")
    undocumented_appointment_count: int
    missing_details: list[MissingDetail] = Field(description="Would keep the invoice a draft.")


class BillingMonthResponse(ApiModel):
    month: str
    lines: list[BillingLineResponse]
    billable_count: int = Field(description="The number of lines with positions.")
    reviewed_count: int
    amount_cents: int
    reviewed_amount_cents: int


class BillingEntryResponse(EntryResponse):
    worker_name: str
    billable: bool = Field(description="False outside every approval period.")


class BillingEntryList(ApiModel):
    items: list[BillingEntryResponse]


class ReviewRequest(ApiModel):
    reviewed: bool
    amount_cents: int = Field(ge=0, le=MAX_AMOUNT_CENTS, description="The amount on the screen.")


class InvoiceCreationRequest(ApiModel):
    amount_cents: int | None = Field(
        default=None,
        ge=0,
        le=MAX_AMOUNT_CENTS,
        description="The reviewed total that was confirmed.",
    )


class InvoiceResponse(BilledCase):
    id: UUID
    kind: Literal["invoice", "cancellation"]
    status: InvoiceStatus = Field(description="A cancellation and its original are `cancelled`.")
    number: str | None
    issue_date: dt.date | None
    due_date: dt.date | None
    overdue: bool
    amount_cents: int
    paid_cents: int
    open_cents: int = Field(description="0 unless status is `issued` or `partPaid`.")
    pdf_file_key: UUID | None
    created_at: dt.datetime
    email_status: EmailStatus | None
    missing_details: list[MissingDetail] = Field(
        description="What a draft still lacks. Once empty, creating the month's invoices issues it."
    )


class InvoiceList(ApiModel):
    items: list[InvoiceResponse]


class InvoicePage(Page[InvoiceResponse]):
    open_cents: int = Field(description="The total of all pages.")
    open_count: int


class InvoiceReference(ApiModel):
    id: UUID
    number: str


class PaymentRequest(ApiModel):
    id: UUID
    date: LocalDate
    amount_cents: int = Field(gt=0, le=MAX_AMOUNT_CENTS)


class PaymentResponse(ApiModel):
    id: UUID
    date: dt.date
    amount_cents: int
    voided_at: dt.datetime | None


class CancellationRequest(ApiModel):
    reason: Annotated[str, constrain_text(500)] = Field(description="Printed on the cancellation.")


class InvoiceEmailResponse(ApiModel):
    status: EmailStatus
    recipient: str
    failure: EmailFailure | None = Field(description="Why the latest attempt failed.")
    sent_at: dt.datetime | None


class InvoiceDetailResponse(InvoiceResponse):
    positions: list[PositionResponse]
    payments: list[PaymentResponse]
    related_invoice: InvoiceReference | None = Field(
        description="The cancellation of a cancelled invoice, or the original of a cancellation."
    )
    cancellation_reason: str | None
    can_send_email: bool = Field(
        description="False without SMTP settings, for a draft and for a cancelled original."
    )
    welfare_office_email: str | None = Field(description="The office's current address.")
    email: InvoiceEmailResponse | None
