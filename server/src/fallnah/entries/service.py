"""Versioned, idempotent writes. The app repeats a request until it has seen the response."""

import datetime as dt
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase, authorize_case, require_active_case
from fallnah.access.caller import Caller
from fallnah.database import execute_core
from fallnah.dates import get_current_date, get_current_instant
from fallnah.entries.creation import authorize_and_insert
from fallnah.entries.queries import ENTRY_RESPONSE_COLUMNS
from fallnah.entries.schemas import (
    TOMBSTONE_VALUES,
    EntryRequest,
    EntryResponse,
    EntryRevisionResponse,
)
from fallnah.errors import NoAccessError, RuleViolationError, VersionConflictError
from fallnah.models.accounts import User
from fallnah.models.attachments import Attachment
from fallnah.models.entries import Entry, EntryRevision
from fallnah.rows import validate_rows

ColumnValues = Mapping[str, object]

# These statements take their column values from the parameters of each execution.
UPDATE_ENTRY = (
    update(Entry).where(Entry.id == bindparam("entry_id")).returning(*ENTRY_RESPONSE_COLUMNS)
)
INSERT_REVISION = insert(EntryRevision)
DELETION_VALUES = {"deleted": True}


async def save_entry(
    session: AsyncSession, caller: Caller, entry_id: UUID, request: EntryRequest
) -> EntryResponse:
    """Create or edit the entry.

    A new entry may have any version: after a database restore, a phone can hold the only copy of
    an entry that the server once had.
    """
    require_past_date(caller, request.date)
    new_entry = build_requested_entry(caller, entry_id, request)
    case, is_created = await authorize_and_insert(session, caller, new_entry)
    return new_entry if is_created else await edit_entry(session, case, entry_id, request)


async def edit_entry(
    session: AsyncSession, case: AuthorizedCase, entry_id: UUID, request: EntryRequest
) -> EntryResponse:
    values = extract_values(request)
    entry = await lock_editable_entry(session, case.caller, entry_id)
    if entry is None:
        require_active_case(case)
        raise NoAccessError(f"no access to entryId {entry_id}")
    changes_case = entry.case_id != case.id
    if changes_case:
        await authorize_case(session, case.caller, entry.case_id, "edit")
    if await find_replayed_revision(session, case.caller, entry, request.version, values):
        return entry
    require_current_unlocked_version(entry, request.version)
    if changes_case or entry.deleted:
        require_active_case(case)
    if changes_case:
        await session.execute(
            update(Attachment).where(Attachment.entry_id == entry_id).values(case_id=case.id)
        )
    return await write_next_version(session, case.caller, entry, values)


async def acknowledge_replay(
    session: AsyncSession, caller: Caller, entry_id: UUID, request: EntryRequest
) -> EntryResponse | None:
    """Return the version that an equal request of caller stored, or None.

    caller may have lost access since, so the result repeats request and shows no later change.
    """
    entry = await load_unauthorized_entry(session, entry_id)
    if entry is None:
        return None
    values = extract_values(request)
    revision = await find_replayed_revision(session, caller, entry, request.version, values)
    if revision is None:
        return None
    return build_requested_entry(caller, entry_id, request).model_copy(
        update={"worker_id": entry.worker_id, "updated_at": revision.updated_at}
    )


async def acknowledge_deletion(
    session: AsyncSession, caller: Caller, entry_id: UUID, base_version: int
) -> EntryResponse | None:
    """Return a tombstone if caller already deleted base_version of the entry, or None.

    caller may have lost access since, so every field of the case file has a constant value.
    """
    entry = await load_unauthorized_entry(session, entry_id)
    if entry is None:
        return None
    revision = await find_replayed_revision(session, caller, entry, base_version, DELETION_VALUES)
    if revision is None:
        return None
    return EntryResponse(
        **TOMBSTONE_VALUES,
        id=entry_id,
        version=revision.version,
        updated_at=revision.updated_at,
        updated_by_id=caller.id,
    )


async def load_unauthorized_entry(session: AsyncSession, entry_id: UUID) -> EntryResponse | None:
    """Load the entry without an access check. The result must not be included in a response."""
    result = await session.execute(select(*ENTRY_RESPONSE_COLUMNS).where(Entry.id == entry_id))
    return next(iter(validate_rows(EntryResponse, result)), None)


async def delete_entry(
    session: AsyncSession, case: AuthorizedCase, entry_id: UUID, base_version: int
) -> EntryResponse:
    entry = await lock_editable_entry(session, case.caller, entry_id)
    if entry is None:
        raise NoAccessError(f"no access to entryId {entry_id}")
    if entry.case_id != case.id:
        await authorize_case(session, case.caller, entry.case_id, "edit")
    if entry.deleted or await find_replayed_revision(
        session, case.caller, entry, base_version, DELETION_VALUES
    ):
        return entry
    require_current_unlocked_version(entry, base_version)
    return await write_next_version(session, case.caller, entry, DELETION_VALUES)


def require_past_date(caller: Caller, date: dt.date) -> None:
    today = get_current_date(caller.timezone)
    if date > today:
        raise RuleViolationError("future_date", f"date must not be after {today}, got {date}")


def extract_values(request: EntryRequest) -> dict[str, Any]:
    return request.model_dump(exclude={"version"}) | {"deleted": False}


def build_version_values(caller: Caller, base_version: int) -> dict[str, Any]:
    return {
        "version": base_version + 1,
        "updated_at": get_current_instant(),
        "updated_by_id": caller.id,
    }


def build_requested_entry(caller: Caller, entry_id: UUID, request: EntryRequest) -> EntryResponse:
    """Return the entry that request produces if entry_id is new."""
    values = extract_values(request) | build_version_values(caller, request.version)
    values |= {"id": entry_id, "worker_id": caller.id, "lock_reason": None}
    return EntryResponse.model_construct(**values)


async def lock_editable_entry(
    session: AsyncSession, caller: Caller, entry_id: UUID
) -> EntryResponse | None:
    """Take the row lock of an entry, deleted or not, if caller is its author or a manager."""
    may_edit = User.org_id == caller.org_id if caller.is_manager else Entry.worker_id == caller.id
    result = await session.execute(
        select(*ENTRY_RESPONSE_COLUMNS)
        # A join to Case would lose the row if the entry changes its case during the lock wait.
        .join_from(Entry, User, User.id == Entry.worker_id)
        .where(Entry.id == entry_id, may_edit)
        .with_for_update(of=Entry)
    )
    return next(iter(validate_rows(EntryResponse, result)), None)


async def find_replayed_revision(
    session: AsyncSession,
    caller: Caller,
    entry: EntryResponse,
    base_version: int,
    values: ColumnValues,
) -> EntryResponse | EntryRevision | None:
    """Return the version after base_version if caller already produced it with these values."""
    if base_version >= entry.version:
        return None
    revision = (
        entry
        if entry.version == base_version + 1
        else await session.get(EntryRevision, (entry.id, base_version + 1))
    )
    is_replay = (
        revision is not None
        and revision.updated_by_id == caller.id
        and all(getattr(revision, column) == value for column, value in values.items())
    )
    return revision if is_replay else None


def require_current_unlocked_version(entry: EntryResponse, base_version: int) -> None:
    if entry.lock_reason:
        raise RuleViolationError("entry_locked", f"entryId {entry.id} is {entry.lock_reason}")
    if base_version != entry.version:
        raise VersionConflictError(base_version, entry.version, entry, entry.case_id)


async def write_next_version(
    session: AsyncSession, caller: Caller, entry: EntryResponse, values: ColumnValues
) -> EntryResponse:
    revision_values = entry.model_dump(include=set(EntryRevisionResponse.model_fields))
    await execute_core(session, INSERT_REVISION, {"entry_id": entry.id, **revision_values})
    parameters = {"entry_id": entry.id, **values} | build_version_values(caller, entry.version)
    [updated_entry] = validate_rows(
        EntryResponse, await execute_core(session, UPDATE_ENTRY, parameters)
    )
    return updated_entry
