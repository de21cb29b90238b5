import datetime as dt
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey

AccessAction = Literal["view", "edit", "export", "sync"]


class AccessLog(Base):
    """Append-only: a trigger rejects UPDATE, DELETE and TRUNCATE."""

    __tablename__ = "access_log"
    __table_args__ = (Index(None, "case_id", "at"),)

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    action: Mapped[AccessAction]
    at: Mapped[dt.datetime]
    # Set only for an offline view, whose `at` is the device's time.
    received_at: Mapped[dt.datetime | None]
