import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey
from fallnah.models.cases import HelpType

InvoiceStatus = Literal["draft", "issued", "partPaid", "paid", "cancelled"]
EmailStatus = Literal["queued", "sent", "failed"]
EmailFailure = Literal["recipientRefused", "serverRefused", "unavailable"]

Cents = Annotated[int, mapped_column(BigInteger)]


class BillingReview(Base):
    """A line counts as reviewed while its billable entries still have this fingerprint."""

    __tablename__ = "billing_reviews"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"), primary_key=True)
    month: Mapped[str] = mapped_column(primary_key=True)
    fingerprint: Mapped[str]


class InvoiceCounter(Base):
    """Unlike a sequence, this row rolls back with its transaction, so numbers have no gaps."""

    __tablename__ = "invoice_counters"

    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), primary_key=True)
    year: Mapped[int] = mapped_column(primary_key=True)
    last_serial: Mapped[int]


class InvoiceSnapshotColumns:
    """Copied at issue time, so that later edits of their sources leave the invoice unchanged."""

    case_name: Mapped[str]
    client_ref: Mapped[str]
    help_type: Mapped[HelpType]
    welfare_office_id: Mapped[UUID] = mapped_column(ForeignKey("welfare_offices.id"))
    welfare_office: Mapped[str]
    welfare_office_address: Mapped[str]
    provider_name: Mapped[str]
    provider_address: Mapped[str]
    tax_number: Mapped[str]
    iban: Mapped[str]
    vat_exemption_note: Mapped[str]


class Invoice(InvoiceSnapshotColumns, Base):
    """A cancellation is an invoice with `cancels_invoice_id` and negated amounts."""

    __tablename__ = "invoices"
    __table_args__ = (
        CheckConstraint("(status = 'draft') = (number IS NULL)", name="number"),
        UniqueConstraint("org_id", "number"),
        Index(None, "org_id", "month"),
        Index(None, "org_id", "created_at"),
        Index(None, "case_id", "month", unique=True, postgresql_where="status = 'draft'"),
    )

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"), index=True)
    month: Mapped[str]
    amount_cents: Mapped[Cents]
    # The sum of the payments that are not voided.
    paid_cents: Mapped[Cents] = mapped_column(default=0)
    status: Mapped[InvoiceStatus]
    created_at: Mapped[dt.datetime]
    number: Mapped[str | None]
    issue_date: Mapped[dt.date | None]
    due_date: Mapped[dt.date | None]
    pdf_file_key: Mapped[UUID | None] = mapped_column(unique=True)
    cancels_invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"), unique=True)
    cancellation_reason: Mapped[str | None]


class InvoicePosition(Base):
    __tablename__ = "invoice_positions"

    invoice_id: Mapped[UUID] = mapped_column(
        ForeignKey("invoices.id", ondelete="CASCADE"), primary_key=True
    )
    start_date: Mapped[dt.date] = mapped_column(primary_key=True)
    end_date: Mapped[dt.date]
    minutes: Mapped[int]
    rate_cents: Mapped[int]
    amount_cents: Mapped[Cents]


class Payment(Base):
    __tablename__ = "payments"
    __table_args__ = (CheckConstraint("amount_cents > 0", name="amount"),)

    id: Mapped[PrimaryKey]
    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), index=True)
    date: Mapped[dt.date]
    amount_cents: Mapped[Cents]
    recorded_at: Mapped[dt.datetime]
    voided_at: Mapped[dt.datetime | None]


class InvoiceEmail(Base):
    """The latest request to send an invoice. These rows, not broker messages, are the queue."""

    __tablename__ = "invoice_emails"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where="status = 'queued'"),)

    id: Mapped[PrimaryKey]
    invoice_id: Mapped[UUID] = mapped_column(ForeignKey("invoices.id"), unique=True)
    recipient: Mapped[str]
    status: Mapped[EmailStatus]
    failure: Mapped[EmailFailure | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[dt.datetime]
    sent_at: Mapped[dt.datetime | None]
