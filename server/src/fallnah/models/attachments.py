from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey

AttachmentKind = Literal["photo", "document"]


class Attachment(Base):
    __tablename__ = "attachments"

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"), index=True)
    entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id"), index=True)
    kind: Mapped[AttachmentKind]
    file_key: Mapped[UUID] = mapped_column(unique=True)
    caption: Mapped[str]
    size_bytes: Mapped[int]
