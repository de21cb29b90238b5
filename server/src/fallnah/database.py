"""Engine creation and the per-request transaction."""

import asyncio
from collections.abc import AsyncIterator, Iterable, Mapping
from contextlib import asynccontextmanager
from typing import Annotated, Any
from uuid import UUID
from weakref import WeakKeyDictionary

from asyncpg import InterfaceError, PostgresError
from fastapi import Depends, Request
from pydantic_core import from_json
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    CursorResult,
    Executable,
    SQLColumnExpression,
    Uuid,
    any_,
    literal,
    make_url,
)
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 10
# The API has more distinct statements than the default of 100 per connection.
PREPARED_STATEMENT_COUNT = 300

# SQLAlchemy does not wrap the exceptions that asyncpg raises while it connects.
STORAGE_ERRORS = (DBAPIError, InterfaceError, OSError, PoolTimeoutError, PostgresError)

POOL_SEMAPHORES: WeakKeyDictionary[AsyncEngine, asyncio.Semaphore] = WeakKeyDictionary()


def build_driver_url(database_url: str, driver: str) -> URL:
    return make_url(database_url).set(drivername=f"postgresql+{driver}")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        connect_args={
            # asyncpg accepts libpq parameters such as sslmode only as part of a DSN.
            "dsn": database_url,
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "prepared_statement_cache_size": PREPARED_STATEMENT_COUNT,
        },
        json_deserializer=from_json,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_use_lifo=True,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound parameters contain entry text, which must not appear in exception messages.
        hide_parameters=True,
    )


async def acquire_pool_semaphore(engine: AsyncEngine) -> asyncio.Semaphore:
    """Admit POOL_SIZE transactions at a time, in arrival order.

    The pool's own queue lets a new request overtake waiting ones, which then time out under load.
    """
    semaphore = POOL_SEMAPHORES.setdefault(engine, asyncio.Semaphore(POOL_SIZE))
    async with asyncio.timeout(POOL_TIMEOUT_SECONDS if semaphore.locked() else None):
        await semaphore.acquire()
    return semaphore


@asynccontextmanager
async def begin_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    """Commit on exit, which releases the connection, or roll back after an exception."""
    semaphore = await acquire_pool_semaphore(engine)
    session = AsyncSession(engine, expire_on_commit=False)
    try:
        yield session
        await session.commit()
    except BaseException:
        # Exiting the session's context starts a task, so a successful request avoids it.
        async with session:
            raise
    finally:
        semaphore.release()


@asynccontextmanager
async def begin_standalone_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Run one transaction on a temporary engine, for commands and background tasks."""
    engine = create_database_engine(database_url)
    try:
        async with begin_transaction(engine) as session:
            yield session
    finally:
        await engine.dispose()


def build_id_filter(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Match ids through one array parameter. IN would prepare a new statement for each length."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


async def execute_core(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> CursorResult[*tuple[Any, ...]]:
    """Execute in session's transaction without the ORM layer: no entities and no autoflush."""
    return await session.run_sync(
        lambda sync_session: sync_session.connection().execute(statement, parameters)
    )


async def begin_request_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with begin_transaction(request.app.state.engine) as session:
        yield session


# scope="function" commits before the response is sent. With the default scope a failed commit
# would still return 200, and the app would remove an unsaved entry from its outbox.
DatabaseSession = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
