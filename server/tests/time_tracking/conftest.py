import pytest

from tests.time_tracking.helpers import create_site, parse_local_time


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to(parse_local_time("19:00"))


@pytest.fixture
async def site(organisation):
    return await create_site(organisation.id)
