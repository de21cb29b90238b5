"""Counts failed sign-in attempts per client network, in PostgreSQL so that processes share it.

A valid code is accepted even past the limit. An office or a mobile carrier puts many phones behind
one address, and one of them must not lock the others out. Its 100 random bits protect a code
against guessing.
"""

import datetime as dt
import math
from ipaddress import IPv6Address, ip_address, ip_network

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.dates import get_current_instant
from fallnah.errors import ApiError
from fallnah.models.accounts import SignInFailureWindow

MAX_FAILURE_COUNT = 10
WINDOW_SECONDS = 60


class TooManyAttemptsError(ApiError):
    def __init__(self) -> None:
        message = f"more than {MAX_FAILURE_COUNT} invalid codes within {WINDOW_SECONDS} s"
        super().__init__(429, "too_many_attempts", message)


def get_client_network(client_host: str) -> str:
    """Return an IPv4 address, or the /64 within which an IPv6 client chooses its address."""
    try:
        address = ip_address(client_host)
    except ValueError:
        return "unknown"
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address.packed, 64), strict=False))
    return str(address)


async def record_failure(session: AsyncSession, client_host: str) -> int | None:
    """Count one failure. Past MAX_FAILURE_COUNT, return the seconds until the window ends."""
    now = get_current_instant()
    new_ends_at = now + dt.timedelta(seconds=WINDOW_SECONDS)
    has_ended = SignInFailureWindow.ends_at <= now
    result = await session.execute(
        insert(SignInFailureWindow)
        .values(network=get_client_network(client_host), ends_at=new_ends_at, failure_count=1)
        .on_conflict_do_update(
            index_elements=[SignInFailureWindow.network],
            set_={
                "ends_at": case((has_ended, new_ends_at), else_=SignInFailureWindow.ends_at),
                "failure_count": case((has_ended, 1), else_=SignInFailureWindow.failure_count + 1),
            },
        )
        .returning(SignInFailureWindow.ends_at, SignInFailureWindow.failure_count)
    )
    ends_at, failure_count = result.one()
    if failure_count <= MAX_FAILURE_COUNT:
        return None
    return math.ceil((ends_at - now).total_seconds())
