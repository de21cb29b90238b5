"""Validates and stores an uploaded file. These functions block: call them in the thread pool."""

from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from fallnah.attachments import rules
from fallnah.attachments.images import decode_image, encode_jpeg, encode_png
from fallnah.errors import RuleViolationError
from fallnah.media import store_file
from fallnah.models.attachments import AttachmentKind

MAX_PHOTO_PIXEL_COUNT = 65_000_000
THUMBNAIL_SIZE = (400, 400)


@dataclass(frozen=True, slots=True)
class StoredUpload:
    kind: AttachmentKind
    file_key: UUID
    thumbnail_file_key: UUID | None
    file_name: str
    content_type: str
    size_bytes: int


def store_upload(media_directory: Path, content: bytes, uploaded_name: str) -> StoredUpload:
    file_type = validate_content(content)
    thumbnail_file_key = None
    if file_type in rules.PHOTO_TYPES:
        image = decode_image(content, MAX_PHOTO_PIXEL_COUNT)
        if file_type == rules.PNG:
            content = encode_png(image)
        else:
            file_type, content = rules.JPEG, encode_jpeg(image)
        image.thumbnail(THUMBNAIL_SIZE)
        thumbnail_file_key = store_file(media_directory, encode_jpeg(image))
    return StoredUpload(
        kind="photo" if file_type in rules.PHOTO_TYPES else "document",
        file_key=store_file(media_directory, content),
        thumbnail_file_key=thumbnail_file_key,
        file_name=rules.build_file_name(uploaded_name, file_type),
        content_type=file_type.content_type,
        size_bytes=len(content),
    )


def validate_content(content: bytes) -> rules.FileType:
    if not content:
        raise RuleViolationError("file_empty", "file must not be empty")
    if len(content) > rules.MAX_FILE_BYTES:
        message = f"file must have at most {rules.MAX_FILE_BYTES} bytes, got {len(content)}"
        raise RuleViolationError("file_too_large", message)
    file_type = rules.detect_file_type(content)
    if file_type is None:
        message = "file must be JPEG, PNG, HEIC, PDF, Office, OpenDocument or text"
        raise RuleViolationError("file_type_unsupported", message)
    return file_type
