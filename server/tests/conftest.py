import secrets

import pytest
from httpx import ASGITransport, AsyncClient

from dev.databases import create_temporary_database
from fallnah.auth.tokens import encode_token
from fallnah.config import Settings
from fallnah.main import create_app
from fallnah.models.accounts import UserSession
from fallnah.schemas import MAX_INSTANT
from tests.factories import (
    create_case,
    create_organisation,
    create_user,
    insert_row,
    session_factory,
)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database("fallnah_test") as database_url:
        yield Settings(
            database_url=database_url,
            jwt_secret=secrets.token_hex(32),
            media_directory=tmp_path_factory.mktemp("media"),
        )


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings)
    async with app.router.lifespan_context(app):
        session_factory.configure(bind=app.state.engine)
        yield app


@pytest.fixture
def anonymous_client(app):
    return AsyncClient(transport=ASGITransport(app), base_url="http://localhost")


@pytest.fixture
def client_factory(app, settings):
    async def create_client(user):
        # MAX_INSTANT keeps the session valid in tests that move the clock.
        session = await insert_row(UserSession(user_id=user.id, last_seen_at=MAX_INSTANT))
        headers = {"Authorization": f"Bearer {encode_token(session.id, settings.jwt_secret)}"}
        return AsyncClient(
            transport=ASGITransport(app), base_url="http://localhost", headers=headers
        )

    return create_client


@pytest.fixture
async def organisation(app):
    return await create_organisation()


@pytest.fixture
async def admin(organisation):
    return await create_user(organisation, display_name="Sabine Krüger", role="admin")


@pytest.fixture
async def manager(organisation):
    return await create_user(organisation, display_name="Petra Vogel", role="manager")


@pytest.fixture
async def case_lead(organisation):
    return await create_user(organisation, display_name="Miriam Okafor")


@pytest.fixture
async def worker(organisation):
    return await create_user(organisation, display_name="Lena Brandt")


@pytest.fixture
async def other_worker(organisation):
    return await create_user(organisation, display_name="Tarek Haddad")


@pytest.fixture
async def case(case_lead, worker, other_worker):
    return await create_case(case_lead, [worker, other_worker])


@pytest.fixture
async def admin_client(client_factory, admin):
    return await client_factory(admin)


@pytest.fixture
async def manager_client(client_factory, manager):
    return await client_factory(manager)


@pytest.fixture
async def case_lead_client(client_factory, case_lead):
    return await client_factory(case_lead)


@pytest.fixture
async def worker_client(client_factory, worker):
    return await client_factory(worker)


@pytest.fixture
async def other_worker_client(client_factory, other_worker):
    return await client_factory(other_worker)
