"""Orders concurrent requests by observable state, so that no test depends on timing."""

import asyncio

from sqlalchemy import text

from tests.factories import fetch_all, session_factory

# Ends a test that would otherwise hang.
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.01

BLOCKED_PROCESSES = text(
    "SELECT pid FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if await predicate():
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def send_during_transaction(statement, *requests):
    """Execute statement, commit once all requests wait for a lock, and return their responses.

    Each request starts when the previous one is blocked, so they reach their locks in order.
    """
    tasks = []

    async def are_requests_blocked():
        return len(await fetch_all(BLOCKED_PROCESSES)) == len(tasks)

    async with session_factory.begin() as session:
        await session.execute(statement)
        for request in requests:
            tasks.append(asyncio.ensure_future(request))
            await wait_until(are_requests_blocked)
    return await asyncio.gather(*tasks)
