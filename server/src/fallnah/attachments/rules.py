"""Identifies a file's type from its content. Its name only selects among that type's variants."""

import codecs
import re
from dataclasses import dataclass, replace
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
    # Types with the same signature, which only the extension distinguishes.
    variants: tuple["FileType", ...] = ()


OFFICE_PREFIX = "application/vnd.openxmlformats-officedocument"
OPEN_DOCUMENT_PREFIX = "application/vnd.oasis.opendocument"

JPEG = FileType("jpg", "image/jpeg")
PNG = FileType("png", "image/png")
HEIC = FileType("heic", "image/heic")
PDF = FileType("pdf", "application/pdf")
RTF = FileType("rtf", "application/rtf")
TEXT = FileType("txt", "text/plain", variants=(FileType("csv", "text/csv"),))
DOCX = FileType(
    "docx",
    f"{OFFICE_PREFIX}.wordprocessingml.document",
    variants=(
        FileType("docm", "application/vnd.ms-word.document.macroEnabled.12"),
        FileType("dotx", f"{OFFICE_PREFIX}.wordprocessingml.template"),
        FileType("dotm", "application/vnd.ms-word.template.macroEnabled.12"),
    ),
)
XLSX = FileType(
    "xlsx",
    f"{OFFICE_PREFIX}.spreadsheetml.sheet",
    variants=(
        FileType("xlsm", "application/vnd.ms-excel.sheet.macroEnabled.12"),
        FileType("xltx", f"{OFFICE_PREFIX}.spreadsheetml.template"),
        FileType("xltm", "application/vnd.ms-excel.template.macroEnabled.12"),
    ),
)
PPTX = FileType(
    "pptx",
    f"{OFFICE_PREFIX}.presentationml.presentation",
    variants=(
        FileType("pptm", "application/vnd.ms-powerpoint.presentation.macroEnabled.12"),
        FileType("potx", f"{OFFICE_PREFIX}.presentationml.template"),
        FileType("ppsx", f"{OFFICE_PREFIX}.presentationml.slideshow"),
    ),
)
ENCRYPTED_OFFICE = replace(
    DOCX, variants=(*DOCX.variants, XLSX, *XLSX.variants, PPTX, *PPTX.variants)
)
PHOTO_TYPES = (JPEG, PNG, HEIC)

TYPES_BY_SIGNATURE = {
    rb"\xff\xd8\xff": JPEG,
    rb"\x89PNG\r\n\x1a\n": PNG,
    rb"(?s).{4}ftyp(heic|heix|mif1|msf1)": HEIC,
    rb"%PDF-": PDF,
    rb"\{\\rtf": RTF,
}
TYPES_BY_ZIP_MEMBER_PREFIX = {
    # Word Online names this member `word/document2.xml`.
    "word/document": DOCX,
    "xl/workbook.xml": XLSX,
    "ppt/presentation.xml": PPTX,
}
TYPES_BY_OLE_STREAM = {
    "WordDocument": FileType("doc", "application/msword"),
    "PowerPoint Document": FileType("ppt", "application/vnd.ms-powerpoint"),
    "Workbook": FileType("xls", "application/vnd.ms-excel"),
    "EncryptedPackage": ENCRYPTED_OFFICE,
}
OPEN_DOCUMENT_TYPES = (
    FileType("odt", f"{OPEN_DOCUMENT_PREFIX}.text"),
    FileType("ods", f"{OPEN_DOCUMENT_PREFIX}.spreadsheet"),
    FileType("odp", f"{OPEN_DOCUMENT_PREFIX}.presentation"),
)
ZIP_SIGNATURE = b"PK\x03\x04"
ZIP_HEADER_BYTES = 30
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"
# PDF readers accept leading bytes before a header within this range.
PDF_HEADER_SEARCH_BYTES = 1024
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
    if b"%PDF-" in content[:PDF_HEADER_SEARCH_BYTES] and b"%%EOF" in content:
        return PDF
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
    for prefix, file_type in TYPES_BY_ZIP_MEMBER_PREFIX.items():
        if any(name.startswith(prefix) for name in member_names):
            return file_type
    return None


def detect_ole_type(content: bytes) -> FileType | None:
    for stream_name, file_type in TYPES_BY_OLE_STREAM.items():
        if stream_name.encode("utf-16-le") in content:
            return file_type
    return None


def select_variant(file_type: FileType, uploaded_name: str) -> FileType:
    for variant in file_type.variants:
        if uploaded_name.lower().endswith(f".{variant.extension}"):
            return variant
    return file_type


def build_file_name(uploaded_name: str, file_type: FileType) -> str:
    """Return a name without directories whose extension matches the stored content."""
    # React Native's FormData percent-encodes file names.
    path = PurePosixPath(unquote(uploaded_name).replace("\\", "/"))
    stem = path.stem if path.suffix[1:].isalpha() else path.name
    printable_stem = "".join(filter(str.isprintable, stem)).strip(". ")
    return f"{printable_stem[:MAX_FILE_STEM_LENGTH] or 'Anhang'}.{file_type.extension}"
