import datetime as dt
from typing import Annotated
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, Json

from fallnah.schemas import ApiModel, LocalTime, Month, Name, Version

MAX_ROW_COUNT = 3000


class ServiceRecordRequest(ApiModel):
    id: UUID
    case_id: UUID
    month: Month
    signer_name: Name
    entry_versions: Json[Annotated[dict[UUID, Version], Field(max_length=MAX_ROW_COUNT)]] = Field(
        description="A JSON object that maps the entryId of each unsigned row to its version."
    )
    signature: UploadFile


class ServiceRow(ApiModel):
    entry_id: UUID
    version: int
    date: dt.date
    start_time: LocalTime
    end_time: LocalTime
    duration_minutes: int
    worker_name: str | None = Field(description="Null for a confidential entry.")
    text: str | None = Field(description="Null for a confidential entry.")


class ServiceRecordResponse(ApiModel):
    id: UUID
    case_id: UUID
    month: str
    supplement_number: int = Field(description="0 for the month's first record.")
    total_minutes: int
    signer_name: str
    signed_at: dt.datetime
    pdf_file_key: UUID
    pdf_sha256: str
    entry_ids: list[UUID]
    rows: list[ServiceRow]


class ServiceMonthResponse(ApiModel):
    unsigned_rows: list[ServiceRow] = Field(description="What the next signature covers.")
    unsigned_minutes: int
    records: list[ServiceRecordResponse] = Field(description="Signed records, oldest first.")
