import datetime as dt
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from fallnah.models.base import Base, PrimaryKey

AttachmentKind = Literal["photo", "document"]


class Attachment(Base):
    __tablename__ = "attachments"
    __table_args__ = (Index(None, "case_id", "uploaded_at", "id"),)

    id: Mapped[PrimaryKey]
    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id"))
    entry_id: Mapped[UUID | None] = mapped_column(ForeignKey("entries.id"), index=True)
    kind: Mapped[AttachmentKind]
    file_key: Mapped[UUID] = mapped_column(unique=True)
    thumbnail_file_key: Mapped[UUID | None] = mapped_column(unique=True)
    file_name: Mapped[str]
    content_type: Mapped[str]
    caption: Mapped[str]
    size_bytes: Mapped[int]
    # The hash of the bytes as uploaded, before a photo loses its metadata. It identifies a retry.
    upload_sha256: Mapped[str]
    uploaded_by_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    uploaded_at: Mapped[dt.datetime]
    deleted: Mapped[bool] = mapped_column(default=False)
