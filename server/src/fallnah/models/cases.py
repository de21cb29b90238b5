import datetime as dt
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey

CaseStatus = Literal["active", "closed", "archived"]
HelpType = Literal[
    "sgb8_16",
    "sgb8_18",
    "sgb8_20",
    "sgb8_27",
    "sgb8_28",
    "sgb8_29",
    "sgb8_30",
    "sgb8_31",
    "sgb8_35",
    "sgb8_35a",
    "sgb8_41",
    "sgb8_41a",
    "sgb9_78",
    "sgb11_45a",
    "other",
]


class Case(Base):
    __tablename__ = "cases"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    client_ref: Mapped[str]
    help_type: Mapped[HelpType]
    welfare_office_id: Mapped[UUID] = mapped_column(ForeignKey("welfare_offices.id"))
    case_lead_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[CaseStatus] = mapped_column(default="active")
    closed_at: Mapped[dt.datetime | None]
    version: Mapped[int] = mapped_column(default=1)


class CaseAssignment(Base):
    __tablename__ = "case_assignments"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"), primary_key=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)


class ApprovalPeriod(Base):
    __tablename__ = "approval_periods"

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"), index=True)
    start_date: Mapped[dt.date]
    end_date: Mapped[dt.date]
    granted_minutes_per_month: Mapped[int]
    rate_cents: Mapped[int]


class Goal(Base):
    __tablename__ = "goals"

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"), index=True)
    text: Mapped[str]
    achieved: Mapped[bool] = mapped_column(default=False)
    sort_index: Mapped[int] = mapped_column(default=0)
    # A removed goal keeps its row, because an entry in a phone's outbox can reference it.
    deleted: Mapped[bool] = mapped_column(default=False)
