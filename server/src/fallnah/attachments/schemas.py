import datetime as dt
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from fallnah.models.attachments import AttachmentKind
from fallnah.pagination import Page
from fallnah.schemas import ApiModel, constrain_text


class AttachmentRequest(ApiModel):
    id: UUID
    case_id: UUID
    entry_id: UUID | None = None
    caption: Annotated[str, constrain_text(500, min_length=0)] = ""
    file: UploadFile


class AttachmentResponse(ApiModel):
    id: UUID
    case_id: UUID
    entry_id: UUID | None
    kind: AttachmentKind
    file_key: UUID
    thumbnail_file_key: UUID | None = Field(description="A JPEG. Null for a document.")
    file_name: str
    content_type: str
    caption: str
    size_bytes: int
    confidential: bool = Field(
        description="Whether its entry has been confidential at any time since the upload."
    )
    uploaded_by_id: UUID
    uploaded_at: dt.datetime


class AttachmentPage(Page[AttachmentResponse]):
    pass
