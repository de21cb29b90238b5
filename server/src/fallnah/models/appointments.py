import datetime as dt
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey

Cancellation = Literal["cancelled", "notMet"]


class Appointment(Base):
    __tablename__ = "appointments"
    __table_args__ = (
        # Both cover the search for open documentation, which reads the whole history of a case.
        Index(
            None,
            "worker_id",
            "case_id",
            "start",
            postgresql_include=["id", "end", "place", "cancellation"],
        ),
        Index(
            None,
            "case_id",
            "start",
            postgresql_include=["id", "worker_id", "end", "place", "cancellation"],
        ),
    )

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"))
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    start: Mapped[dt.datetime]
    end: Mapped[dt.datetime]
    place: Mapped[str | None]
    cancellation: Mapped[Cancellation | None]
