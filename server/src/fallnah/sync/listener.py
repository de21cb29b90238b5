"""Distributes PostgreSQL notifications to the WebSockets of this process."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from uuid import UUID

import asyncpg

from fallnah.changes import CHANGE_CHANNEL, Change
from fallnah.database import CONNECT_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

APPLICATION_NAME = "fallnah_listener"
PING_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 1
MAX_PENDING_CHANGES = 1000


class SubscriptionClosedError(Exception):
    """The subscription delivers no further changes, and may have dropped some."""


class Subscription:
    """A bounded buffer of one organisation's changes, in commit order."""

    def __init__(self) -> None:
        self._pending_changes: list[Change] = []
        self._readable = asyncio.Event()
        self._closed = False
        self._recipient_id: UUID | None = None

    def restrict_to_recipient(self, user_id: UUID | None) -> None:
        """Ignore changes for users other than user_id, until the next `team` change."""
        if not self._pending_changes:
            self._recipient_id = user_id

    def add_change(self, change: Change) -> None:
        if change.topic == "team":
            # It can be a promotion, after which the subscriber receives every change.
            self._recipient_id = None
        if self._recipient_id and not change.is_addressed_to(self._recipient_id):
            return
        if len(self._pending_changes) >= MAX_PENDING_CHANGES:
            self.close()
            return
        self._pending_changes.append(change)
        self._readable.set()

    def close(self) -> None:
        self._closed = True
        self._readable.set()

    async def receive_changes(self, deadline: float) -> list[Change]:
        """Return the pending changes, or an empty list at deadline (event loop time)."""
        with suppress(TimeoutError):
            async with asyncio.timeout_at(deadline):
                await self._readable.wait()
        if self._closed:
            raise SubscriptionClosedError
        changes, self._pending_changes = self._pending_changes, []
        self._readable.clear()
        return changes


class ChangeListener:
    """Holds one LISTEN connection outside the pool.

    PostgreSQL does not store notifications for a disconnected listener, so losing the connection
    closes every subscription.
    """

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._listening = asyncio.Event()

    @asynccontextmanager
    async def open_subscription(self, org_id: UUID) -> AsyncIterator[Subscription]:
        """Raise TimeoutError unless the listener is connected within CONNECT_TIMEOUT_SECONDS."""
        async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
            while not self._listening.is_set():
                await self._listening.wait()
        subscription = Subscription()
        self._subscriptions[org_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[org_id].remove(subscription)

    async def maintain_connection(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except Exception as error:
                # Any exception that ended this task would disable live updates until a restart.
                logger.error("change listener failed: %s", type(error).__name__)
            self._listening.clear()
            for subscriptions in self._subscriptions.values():
                for subscription in subscriptions:
                    subscription.close()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await asyncpg.connect(
            self._database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=CONNECT_TIMEOUT_SECONDS,
            server_settings={"application_name": APPLICATION_NAME},
        )
        terminated = asyncio.Event()
        connection.add_termination_listener(lambda _: terminated.set())
        try:
            await connection.add_listener(CHANGE_CHANNEL, self._dispatch_notification)
            self._listening.set()
            while True:
                with suppress(TimeoutError):
                    async with asyncio.timeout(PING_INTERVAL_SECONDS):
                        await terminated.wait()
                # Raises on a terminated connection, and times out on a half-open one.
                await connection.execute("SELECT 1")
        finally:
            connection.terminate()

    def _dispatch_notification(
        self, _connection: object, _process_id: int, _channel: str, payload: str
    ) -> None:
        change = Change.model_validate_json(payload)
        for subscription in self._subscriptions[change.org_id]:
            subscription.add_change(change)


@asynccontextmanager
async def run_change_listener(database_url: str) -> AsyncIterator[ChangeListener]:
    """Run a listener in the background. The database need not be reachable yet."""
    listener = ChangeListener(database_url)
    task = asyncio.create_task(listener.maintain_connection())
    try:
        yield listener
    finally:
        task.cancel()
        await asyncio.wait([task])
