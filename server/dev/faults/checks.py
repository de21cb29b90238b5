"""Compares the database and the media directory with the acknowledged writes."""

from collections import Counter
from collections.abc import Hashable, Iterable
from dataclasses import dataclass
from hashlib import sha256
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.faults.workload import AcknowledgedWrites
from fallnah.cleanup import MEDIA_FILE_PATTERN, load_referenced_file_keys
from fallnah.models.entries import Entry, EntryRevision


@dataclass(frozen=True)
class Comparison:
    name: str
    expected_count: int
    missing_count: int
    # Includes duplicates.
    unexpected_count: int


def compare_items(
    name: str, expected: Iterable[Hashable], actual: Iterable[Hashable]
) -> Comparison:
    expected_items, actual_items = Counter(expected), Counter(actual)
    return Comparison(
        name,
        expected_count=expected_items.total(),
        missing_count=(expected_items - actual_items).total(),
        unexpected_count=(actual_items - expected_items).total(),
    )


async def compare_rows(session: AsyncSession, writes: AcknowledgedWrites) -> list[Comparison]:
    comparisons = []
    for model, expected_ids in writes.ids_by_model.items():
        ids = await session.scalars(select(model.__table__.c.id))
        comparisons.append(compare_items(model.__tablename__, expected_ids, map(str, ids)))
    rows = await session.execute(
        select(Entry.id, Entry.version, Entry.text).union_all(
            select(EntryRevision.entry_id, EntryRevision.version, EntryRevision.text)
        )
    )
    entry_versions = [(str(entry_id), version, text) for entry_id, version, text in rows]
    return [*comparisons, compare_items("entry versions", writes.entry_versions, entry_versions)]


def hash_media_files(media_directory: Path) -> dict[str, str]:
    return {
        str(UUID(path.name)): sha256(path.read_bytes()).hexdigest()
        for path in media_directory.glob(MEDIA_FILE_PATTERN)
    }


async def compare_files(
    session: AsyncSession, writes: AcknowledgedWrites, media_directory: Path
) -> list[Comparison]:
    """Ignore files without a row: a fault before the commit leaves one for the cleanup task."""
    referenced_keys = set(map(str, await load_referenced_file_keys(session)))
    hashes = hash_media_files(media_directory)
    expected_hashes = writes.sha256_by_file_key.items()
    return [
        compare_items("referenced files", referenced_keys, referenced_keys & hashes.keys()),
        compare_items("file hashes", expected_hashes, expected_hashes & hashes.items()),
    ]
