"""Immutable files under MEDIA_DIRECTORY. These functions block: call them in the thread pool."""

import os
from pathlib import Path
from uuid import UUID, uuid4


def get_file_path(media_directory: Path, file_key: UUID) -> Path:
    return media_directory / file_key.hex[:2] / file_key.hex


def store_file(media_directory: Path, content: bytes) -> UUID:
    """Write content durably and return its key.

    Call this before the row that references the key is committed, so that no row lacks its file.
    """
    file_key = uuid4()
    path = get_file_path(media_directory, file_key)
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    try:
        path.write_bytes(content)
        for written_path in (path, path.parent, media_directory):
            flush_to_disk(written_path)
    except OSError:
        path.unlink(missing_ok=True)
        raise
    return file_key


def store_files(media_directory: Path, contents: list[bytes]) -> list[UUID]:
    """Store all contents or none, so that retries on a full disk leave no files behind."""
    file_keys: list[UUID] = []
    try:
        for content in contents:
            file_keys.append(store_file(media_directory, content))
    except OSError:
        for file_key in file_keys:
            get_file_path(media_directory, file_key).unlink()
        raise
    return file_keys


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
