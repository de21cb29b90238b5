from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey

InvoiceStatus = Literal["draft", "issued", "partPaid", "paid", "cancelled"]


class Invoice(Base):
    __tablename__ = "invoices"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"))
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"), index=True)
    month: Mapped[str]
    amount_cents: Mapped[int]
    status: Mapped[InvoiceStatus]
    number: Mapped[str | None]
    pdf_file_key: Mapped[UUID | None] = mapped_column(unique=True)
