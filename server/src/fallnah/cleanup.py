"""Periodic removal of expired rows and of files that no row references."""

import asyncio
import datetime as dt
import logging
from pathlib import Path
from uuid import UUID

from sqlalchemy import Boolean, column, delete, func, select, table, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.auth.service import EXCHANGE_RETRY_WINDOW
from fallnah.auth.tokens import SESSION_IDLE_TIMEOUT
from fallnah.config import StorageSettings
from fallnah.database import begin_standalone_transaction
from fallnah.dates import get_current_instant
from fallnah.models.accounts import Invite, SignInFailureWindow, UserSession
from fallnah.models.base import Base

logger = logging.getLogger(__name__)

# A file is written before its row commits, so a recent file without a row is not an orphan.
MIN_ORPHAN_AGE = dt.timedelta(days=7)
MEDIA_FILE_PATTERN = "[0-9a-f]" * 2 + "/" + "[0-9a-f]" * 32
BROKER_MESSAGES = table("kombu_message", column("visible", Boolean))


async def run_cleanup(settings: StorageSettings) -> None:
    async with begin_standalone_transaction(settings.database_url) as session:
        await delete_expired_credentials(session)
        await delete_delivered_broker_messages(session)
        referenced_keys = await load_referenced_file_keys(session)
    await asyncio.to_thread(delete_orphaned_files, settings.media_directory, referenced_keys)


async def delete_expired_credentials(session: AsyncSession) -> None:
    now = get_current_instant()
    await session.execute(delete(Invite).where(Invite.expires_at < now - EXCHANGE_RETRY_WINDOW))
    await session.execute(
        delete(UserSession).where(UserSession.last_seen_at < now - SESSION_IDLE_TIMEOUT)
    )
    await session.execute(delete(SignInFailureWindow).where(SignInFailureWindow.ends_at < now))


async def delete_delivered_broker_messages(session: AsyncSession) -> None:
    """Celery's PostgreSQL transport only hides delivered messages. Other brokers have no table."""
    if await session.scalar(select(func.to_regclass(BROKER_MESSAGES.name).is_not(None))):
        await session.execute(delete(BROKER_MESSAGES).where(~BROKER_MESSAGES.c.visible))


async def load_referenced_file_keys(session: AsyncSession) -> set[UUID]:
    """Return the values of every column whose name ends in `file_key`."""
    queries = [
        select(key_column).where(key_column.is_not(None))
        for model_table in Base.metadata.tables.values()
        for key_column in model_table.columns
        if key_column.name.endswith("file_key")
    ]
    return set(await session.scalars(union_all(*queries)))


def delete_orphaned_files(media_directory: Path, referenced_keys: set[UUID]) -> None:
    paths = {UUID(path.name): path for path in media_directory.glob(MEDIA_FILE_PATTERN)}
    if paths and referenced_keys.isdisjoint(paths):
        # With an empty or a wrong database, as during a restore, every file looks orphaned.
        logger.warning(
            "DATABASE_URL references no file in MEDIA_DIRECTORY %s; no file is deleted",
            media_directory,
        )
        return
    max_modified_at = (get_current_instant() - MIN_ORPHAN_AGE).timestamp()
    for file_key, path in paths.items():
        if file_key not in referenced_keys and path.stat().st_mtime < max_modified_at:
            path.unlink(missing_ok=True)
