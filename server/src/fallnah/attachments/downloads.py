"""Resolves a file key to the row that owns it, and authorises the download through its case."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import authorize_case
from fallnah.access.caller import Caller
from fallnah.access.policy import build_case_filter
from fallnah.attachments.queries import find_attachment
from fallnah.attachments.rules import JPEG, PDF
from fallnah.billing.pdf import build_invoice_file_name
from fallnah.errors import NoAccessError
from fallnah.models.access_log import AccessAction
from fallnah.models.attachments import Attachment
from fallnah.models.billing import Invoice
from fallnah.models.cases import Case
from fallnah.models.service_records import ServiceRecord


@dataclass(frozen=True, slots=True)
class Download:
    case_id: UUID
    file_name: str
    content_type: str
    action: AccessAction = "export"


async def authorize_download(session: AsyncSession, caller: Caller, file_key: UUID) -> Download:
    download = (
        await find_attachment_download(session, caller, file_key)
        or await find_service_record_download(session, caller, file_key)
        or await find_invoice_download(session, caller, file_key)
    )
    if download is None:
        raise NoAccessError(f"no access to file key {file_key}")
    await authorize_case(session, caller, download.case_id, download.action)
    return download


async def find_attachment_download(
    session: AsyncSession, caller: Caller, file_key: UUID
) -> Download | None:
    has_key = or_(Attachment.file_key == file_key, Attachment.thumbnail_file_key == file_key)
    attachment = await find_attachment(session, caller, has_key)
    if attachment is None:
        return None
    if file_key == attachment.thumbnail_file_key:
        # Opening the attachment list loads every thumbnail, which is not an export.
        return Download(attachment.case_id, "Vorschau.jpg", JPEG.content_type, "view")
    return Download(attachment.case_id, attachment.file_name, attachment.content_type)


async def find_service_record_download(
    session: AsyncSession, caller: Caller, file_key: UUID
) -> Download | None:
    record = await session.scalar(
        select(ServiceRecord)
        .join(Case)
        .where(ServiceRecord.pdf_file_key == file_key, build_case_filter(caller))
    )
    if record is None:
        return None
    suffix = f"-Nachtrag-{record.supplement_number}" if record.supplement_number else ""
    file_name = f"Leistungsnachweis-{record.month}{suffix}.pdf"
    return Download(record.case_id, file_name, PDF.content_type)


async def find_invoice_download(
    session: AsyncSession, caller: Caller, file_key: UUID
) -> Download | None:
    if not caller.is_manager:
        return None
    invoice = await session.scalar(
        select(Invoice).where(Invoice.pdf_file_key == file_key, Invoice.org_id == caller.org_id)
    )
    if invoice is None:
        return None
    return Download(invoice.case_id, build_invoice_file_name(invoice), PDF.content_type)
