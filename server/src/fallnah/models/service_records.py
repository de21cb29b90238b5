import datetime as dt
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey


class ServiceRecord(Base):
    __tablename__ = "service_records"
    __table_args__ = (UniqueConstraint("case_id", "month", "supplement_number"),)

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"))
    month: Mapped[str]
    # 0 for the month's first record, then 1, 2 and so on for its supplementary records.
    supplement_number: Mapped[int] = mapped_column(default=0)
    total_minutes: Mapped[int]
    signature_file_key: Mapped[UUID] = mapped_column(unique=True)
    pdf_file_key: Mapped[UUID] = mapped_column(unique=True)
    pdf_sha256: Mapped[str]
    signer_name: Mapped[str]
    signed_at: Mapped[dt.datetime]
    created_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
