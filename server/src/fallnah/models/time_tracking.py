from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey


class Site(Base):
    __tablename__ = "sites"

    id: Mapped[PrimaryKey]
    org_id: Mapped[UUID] = mapped_column(ForeignKey("organisations.id"), index=True)
    name: Mapped[str]
    qr_token: Mapped[str] = mapped_column(unique=True)
    lat: Mapped[float]
    lng: Mapped[float]
    radius_m: Mapped[int] = mapped_column(default=150)
