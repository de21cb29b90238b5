import datetime as dt
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey


class EntryColumns:
    """The columns that each revision copies from its entry."""

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"))
    appointment_id: Mapped[UUID | None] = mapped_column(ForeignKey("appointments.id"))
    goal_id: Mapped[UUID | None] = mapped_column(ForeignKey("goals.id"))
    date: Mapped[dt.date]
    start_time: Mapped[dt.time]
    duration_minutes: Mapped[int]
    place: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    text: Mapped[str]
    confidential: Mapped[bool]
    deleted: Mapped[bool] = mapped_column(default=False)
    updated_at: Mapped[dt.datetime]
    updated_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))


class Entry(EntryColumns, Base):
    __tablename__ = "entries"
    __table_args__ = (
        CheckConstraint(
            "duration_minutes BETWEEN 15 AND 720 AND mod(duration_minutes, 15) = 0", name="duration"
        ),
        Index(
            None,
            "case_id",
            "date",
            "start_time",
            "id",
            postgresql_include=["duration_minutes", "worker_id", "updated_by_id"],
            postgresql_where="NOT deleted",
        ),
        Index(
            None,
            "worker_id",
            "date",
            postgresql_include=["case_id", "duration_minutes"],
            postgresql_where="NOT deleted",
        ),
        Index(
            None, "appointment_id", postgresql_where="appointment_id IS NOT NULL AND NOT deleted"
        ),
        Index(None, "date", postgresql_where="NOT deleted"),
        Index(None, "service_record_id", postgresql_where="service_record_id IS NOT NULL"),
        Index(None, "invoice_id", postgresql_where="invoice_id IS NOT NULL"),
    )

    id: Mapped[PrimaryKey]
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    version: Mapped[int]
    # Either reference locks the entry. Set them only while holding the row lock.
    service_record_id: Mapped[UUID | None] = mapped_column(ForeignKey("service_records.id"))
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"))


class EntryRevision(EntryColumns, Base):
    """A superseded version of an entry. The current version is the row in `entries`."""

    __tablename__ = "entry_revisions"
    __table_args__ = (Index(None, "case_id", "updated_by_id"),)

    entry_id: Mapped[UUID] = mapped_column(ForeignKey("entries.id"), primary_key=True)
    version: Mapped[int] = mapped_column(primary_key=True)
