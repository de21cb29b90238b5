import datetime as dt
from typing import Literal
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ARRAY, ForeignKey, Index, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.dates import Interval
from fallnah.models.base import Base, PrimaryKey

AbsenceKind = Literal["vacation", "sick", "other"]
ClockEventType = Literal["in", "out", "breakStart", "breakEnd"]
ClockMethod = Literal["qr", "location"]
CorrectionKind = Literal["added", "changed", "removed"]

DEFAULT_RADIUS_M = 150
INTERVALS_ADAPTER = TypeAdapter(list[Interval])


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    qr_token: Mapped[str] = mapped_column(unique=True)
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int] = mapped_column(default=DEFAULT_RADIUS_M)
    removed_at: Mapped[dt.datetime | None]


class SiteRevision(Base):
    """A site's former token and area, which still admit a clock-in dated before `replaced_at`."""

    __tablename__ = "site_revisions"

    id: Mapped[PrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    qr_token: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int]
    replaced_at: Mapped[dt.datetime]


class WorkSession(Base):
    """Built from clock events or added by hand. A clocked session has its clock-in event's id."""

    __tablename__ = "work_sessions"
    __table_args__ = (
        # Covers the time account, which sums a user's whole history.
        Index(None, "user_id", "date", postgresql_include=["worked_minutes", "removed"]),
        Index(None, "user_id", "start"),
        Index(None, "user_id", "end"),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start: Mapped[dt.datetime]
    end: Mapped[dt.datetime | None]
    breaks_json: Mapped[list[object]] = mapped_column("breaks", JSONB)
    method: Mapped[ClockMethod | None]
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))
    corrected: Mapped[bool] = mapped_column(default=False)
    removed: Mapped[bool] = mapped_column(default=False)
    # Derived from start, end and breaks by `set_session_times`, so that SQL can sum by day.
    date: Mapped[dt.date]
    worked_minutes: Mapped[int]

    @property
    def breaks(self) -> list[Interval]:
        return INTERVALS_ADAPTER.validate_python(self.breaks_json)

    @breaks.setter
    def breaks(self, breaks: list[Interval]) -> None:
        self.breaks_json = INTERVALS_ADAPTER.dump_python(breaks, mode="json")


class SessionCorrection(Base):
    """A manual change to a work session, with the times that it replaced."""

    __tablename__ = "session_corrections"

    id: Mapped[PrimaryKey]
    work_session_id: Mapped[UUID] = mapped_column(ForeignKey("work_sessions.id"), index=True)
    kind: Mapped[CorrectionKind]
    reason: Mapped[str]
    corrected_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    corrected_at: Mapped[dt.datetime]
    previous_start: Mapped[dt.datetime | None]
    previous_end: Mapped[dt.datetime | None]
    previous_breaks: Mapped[list[object]] = mapped_column(JSONB, default=list)


class ClockEvent(Base):
    """An accepted event, as the device sent it. Rows are never updated."""

    __tablename__ = "clock_events"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    type: Mapped[ClockEventType]
    at: Mapped[dt.datetime]
    received_at: Mapped[dt.datetime]
    method: Mapped[ClockMethod | None]
    site_id: Mapped[UUID | None] = mapped_column(ForeignKey("sites.id"))
    lat: Mapped[float | None]
    lng: Mapped[float | None]


class WorkTarget(Base):
    """A weekly target that applies until the user's next one."""

    __tablename__ = "work_targets"
    __table_args__ = (Index(None, "user_id", "valid_from", unique=True),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # None means the day of the user's first sign-in.
    valid_from: Mapped[dt.date | None]
    # None ends the previous target without starting another.
    weekly_minutes: Mapped[int | None]
    # ISO weekdays in ascending order; Monday is 1.
    workdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))


class InactivePeriod(Base):
    """The days between a deactivation and a reactivation. They have no target."""

    __tablename__ = "inactive_periods"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    first_day: Mapped[dt.date]
    last_day: Mapped[dt.date]


class Absence(Base):
    __tablename__ = "absences"
    __table_args__ = (Index(None, "user_id", "last_day"),)

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[AbsenceKind]
    first_day: Mapped[dt.date]
    last_day: Mapped[dt.date]
