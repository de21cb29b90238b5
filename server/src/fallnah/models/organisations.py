from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey

FederalState = Literal[
    "BB", "BE", "BW", "BY", "HB", "HE", "HH", "MV", "NI", "NW", "RP", "SH", "SL", "SN", "ST", "TH"
]


class Organisation(Base):
    __tablename__ = "organisations"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    state: Mapped[FederalState]
    timezone: Mapped[str] = mapped_column(default="Europe/Berlin")
    weekly_break_rule_minutes: Mapped[int] = mapped_column(default=30)
    address: Mapped[str | None]
    tax_number: Mapped[str | None]
    iban: Mapped[str | None]
    vat_exemption_note: Mapped[str] = mapped_column(default="Umsatzsteuerfrei nach § 4 Nr. 25 UStG")
    payment_term_days: Mapped[int] = mapped_column(default=30)


class WelfareOffice(Base):
    __tablename__ = "welfare_offices"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    address: Mapped[str | None]
    email: Mapped[str | None]
