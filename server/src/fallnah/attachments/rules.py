"""Identifies a file's type from its content. The client's name and MIME type are never used."""

import codecs
import re
from dataclasses import dataclass
from io import BytesIO
from pathlib import PurePosixPath
from urllib.parse import unquote
from zipfile import BadZipFile, ZipFile

MAX_FILE_BYTES = 15 * 1024 * 1024
MAX_FILE_STEM_LENGTH = 100


@dataclass(frozen=True, slots=True)
class FileType:
    extension: str
    content_type: str


OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument"
OPEN_DOCUMENT_PREFIX = "application/vnd.oasis.opendocument"

JPEG = FileType("jpg", "image/jpeg")
PNG = FileType("png", "image/png")
HEIC = FileType("heic", "image/heic")
PDF = FileType("pdf", "application/pdf")
TEXT = FileType("txt", "text/plain")
PHOTO_TYPES = (JPEG, PNG, HEIC)

TYPES_BY_SIGNATURE = {
    rb"\xff\xd8\xff": JPEG,
    rb"\x89PNG\r\n\x1a\n": PNG,
    rb"(?s).{4}ftyp(heic|heix|mif1|msf1)": HEIC,
    rb"%PDF-": PDF,
}
TYPES_BY_ZIP_MEMBER = {
    "word/document.xml": FileType("docx", f"{OFFICE_PREFIX}.wordprocessingml.document"),
    "xl/workbook.xml": FileType("xlsx", f"{OFFICE_PREFIX}.spreadsheetml.sheet"),
    "ppt/presentation.xml": FileType("pptx", f"{OFFICE_PREFIX}.presentationml.presentation"),
}
TYPES_BY_OLE_STREAM = {
    "WordDocument": FileType("doc", "application/msword"),
    "PowerPoint Document": FileType("ppt", "application/vnd.ms-powerpoint"),
    "Workbook": FileType("xls", "application/vnd.ms-excel"),
}
OPEN_DOCUMENT_TYPES = (
    FileType("odt", f"{OPEN_DOCUMENT_PREFIX}.text"),
    FileType("ods", f"{OPEN_DOCUMENT_PREFIX}.spreadsheet"),
    FileType("odp", f"{OPEN_DOCUMENT_PREFIX}.presentation"),
)
ZIP_SIGNATURE = b"PK\x03\x04"
ZIP_HEADER_BYTES = 30
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
BINARY_BYTE = re.compile(rb"[\x00-\x08\x0e-\x1f]")


def detect_file_type(content: bytes) -> FileType | None:
    """Return None for a type that is not accepted."""
    for signature, file_type in TYPES_BY_SIGNATURE.items():
        if re.match(signature, content):
            return file_type
    if content.startswith(ZIP_SIGNATURE):
        return detect_zip_type(content)
    if content.startswith(OLE_SIGNATURE):
        return detect_ole_type(content)
    is_utf16 = content.startswith((codecs.BOM_UTF16_LE, codecs.BOM_UTF16_BE))
    return TEXT if is_utf16 or not BINARY_BYTE.search(content) else None


def detect_zip_type(content: bytes) -> FileType | None:
    # An OpenDocument file starts with an uncompressed member named `mimetype`.
    for file_type in OPEN_DOCUMENT_TYPES:
        if content.startswith(f"mimetype{file_type.content_type}".encode(), ZIP_HEADER_BYTES):
            return file_type
    try:
        with ZipFile(BytesIO(content)) as archive:
            member_names = archive.namelist()
    except (BadZipFile, NotImplementedError, ValueError):
        return None
    for member_name, file_type in TYPES_BY_ZIP_MEMBER.items():
        if member_name in member_names:
            return file_type
    return None


def detect_ole_type(content: bytes) -> FileType | None:
    for stream_name, file_type in TYPES_BY_OLE_STREAM.items():
        if stream_name.encode("utf-16-le") in content:
            return file_type
    return None


def build_file_name(uploaded_name: str, file_type: FileType) -> str:
    """Return a name without directories whose extension matches the stored content."""
    # React Native's FormData percent-encodes file names.
    path = PurePosixPath(unquote(uploaded_name).replace("\\", "/"))
    stem = path.stem if path.suffix[1:].isalpha() else path.name
    printable_stem = "".join(filter(str.isprintable, stem)).strip(". ")
    return f"{printable_stem[:MAX_FILE_STEM_LENGTH] or 'Anhang'}.{file_type.extension}"
