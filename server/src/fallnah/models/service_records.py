import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey


class ServiceRecord(Base):
    __tablename__ = "service_records"

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"), index=True)
    month: Mapped[str]
    total_minutes: Mapped[int]
    signature_file_key: Mapped[UUID] = mapped_column(unique=True)
    pdf_file_key: Mapped[UUID] = mapped_column(unique=True)
    signed_at: Mapped[dt.datetime]
