"""Engine creation and the per-request transaction."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from asyncpg import InterfaceError, PostgresError
from fastapi import Depends, Request
from sqlalchemy import URL, make_url
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

POOL_SIZE = 10
POOL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 10

# SQLAlchemy does not wrap the exceptions that asyncpg raises while it connects.
STORAGE_ERRORS = (DBAPIError, InterfaceError, OSError, PoolTimeoutError, PostgresError)


def build_driver_url(database_url: str, driver: str) -> URL:
    return make_url(database_url).set(drivername=f"postgresql+{driver}")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg accepts libpq parameters such as sslmode only as part of a DSN.
        connect_args={"dsn": database_url, "timeout": CONNECT_TIMEOUT_SECONDS},
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound parameters contain entry text, which must not appear in exception messages.
        hide_parameters=True,
    )


@asynccontextmanager
async def begin_transaction(engine: AsyncEngine) -> AsyncIterator[AsyncSession]:
    async with AsyncSession(engine, expire_on_commit=False) as session, session.begin():
        yield session


@asynccontextmanager
async def begin_standalone_transaction(database_url: str) -> AsyncIterator[AsyncSession]:
    """Run one transaction on a temporary engine, for commands and background tasks."""
    engine = create_database_engine(database_url)
    try:
        async with begin_transaction(engine) as session:
            yield session
    finally:
        await engine.dispose()


async def begin_request_transaction(request: Request) -> AsyncIterator[AsyncSession]:
    async with begin_transaction(request.app.state.engine) as session:
        yield session


# scope="function" commits before the response is sent. With the default scope a failed commit
# would still return 200, and the app would remove an unsaved entry from its outbox.
DatabaseSession = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
