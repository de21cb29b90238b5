"""Validates and stores an uploaded file. These functions block: call them in the thread pool."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from fallnah.attachments import rules
from fallnah.attachments.images import (
    decode_image,
    depends_on_metadata,
    encode_jpeg,
    encode_png,
    encode_thumbnail,
    open_image,
)
from fallnah.attachments.jpeg import remove_metadata
from fallnah.errors import RuleViolationError
from fallnah.media import store_files
from fallnah.models.attachments import AttachmentKind

MAX_PHOTO_PIXEL_COUNT = 65_000_000
# Converting a photo takes about 8 bytes per pixel. A single thread bounds that to one photo; with a
# lock, each thread's malloc arena could retain its own freed pixel buffers.
DECODING_EXECUTOR = ThreadPoolExecutor(max_workers=1)


@dataclass(frozen=True, slots=True)
class StoredUpload:
    kind: AttachmentKind
    file_key: UUID
    thumbnail_file_key: UUID | None
    file_name: str
    content_type: str
    size_bytes: int


def store_upload(media_directory: Path, content: bytes, uploaded_name: str) -> StoredUpload:
    detected_type, contents = DECODING_EXECUTOR.submit(convert_upload, content).result()
    file_type = rules.select_variant(detected_type, uploaded_name)
    file_keys = store_files(media_directory, contents)
    is_photo = file_type in rules.PHOTO_TYPES
    return StoredUpload(
        kind="photo" if is_photo else "document",
        file_key=file_keys[0],
        thumbnail_file_key=file_keys[1] if is_photo else None,
        file_name=rules.build_file_name(uploaded_name, file_type),
        content_type=file_type.content_type,
        size_bytes=len(contents[0]),
    )


def convert_upload(content: bytes) -> tuple[rules.FileType, list[bytes]]:
    """Return the stored type and the contents to store: the file, then a photo's thumbnail."""
    file_type = validate_content(content)
    if file_type not in rules.PHOTO_TYPES:
        return file_type, [content]
    if file_type == rules.JPEG and (contents := copy_jpeg(content)):
        return file_type, contents
    image = decode_image(content, MAX_PHOTO_PIXEL_COUNT)
    if file_type == rules.PNG:
        content = encode_png(image)
    else:
        file_type, content = rules.JPEG, encode_jpeg(image)
    return file_type, [content, encode_thumbnail(image)]


def copy_jpeg(content: bytes) -> list[bytes] | None:
    """Return content without metadata and its thumbnail, or None if it must be re-encoded."""
    with open_image(content, MAX_PHOTO_PIXEL_COUNT) as image:
        copy = None if depends_on_metadata(image) else remove_metadata(content)
    if copy is None:
        return None
    with open_image(copy, MAX_PHOTO_PIXEL_COUNT) as image:
        # Decodes at a reduced scale, but reads the whole scan and so detects a damaged copy.
        return [copy, encode_thumbnail(image)]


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
