import pytest
from sqlalchemy import delete

from fallnah.models.accounts import SignInFailureWindow
from tests.factories import session_factory


@pytest.fixture(autouse=True)
async def failure_windows(app):
    """All tests share one client address, so each deletes the failures that it caused."""
    yield
    async with session_factory.begin() as session:
        await session.execute(delete(SignInFailureWindow))
