import pytest

from tests.factories import create_entry


@pytest.fixture
async def entry(case, worker):
    return await create_entry(case, worker, text="Original")
