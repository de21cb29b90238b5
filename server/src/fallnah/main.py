"""Application factory: `uvicorn --factory fallnah.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import Depends, FastAPI
from sqlalchemy import select
from starlette.middleware.gzip import GZipMiddleware

from fallnah.appointments import routes as appointment_routes
from fallnah.attachments import routes as attachment_routes
from fallnah.auth import routes as auth_routes
from fallnah.auth.dependencies import get_caller
from fallnah.billing import routes as billing_routes
from fallnah.cases import routes as case_routes
from fallnah.config import Settings, load_settings
from fallnah.database import DatabaseSession, create_database_engine
from fallnah.entries import routes as entry_routes
from fallnah.error_handlers import register_error_handlers
from fallnah.logs import configure_logging, redirect_uvicorn_logs
from fallnah.middleware import RequestContextMiddleware
from fallnah.organisations import routes as organisation_routes
from fallnah.request_limits import (
    MAX_FORM_FIELD_COUNT,
    MAX_JSON_BYTES,
    BodyLimitMiddleware,
    UploadLimitMiddleware,
)
from fallnah.schemas import ErrorResponse
from fallnah.service_records import routes as service_record_routes
from fallnah.sync import live_routes
from fallnah.sync import routes as sync_routes
from fallnah.sync.listener import run_change_listener
from fallnah.team import routes as team_routes
from fallnah.time_tracking import routes as time_tracking_routes

# At the default of 700, a long response triggers dozens of collections that free nothing.
GC_ALLOCATION_THRESHOLD = 50_000
AUTHENTICATED_ROUTERS = [
    entry_routes.router,
    sync_routes.router,
    appointment_routes.router,
    case_routes.router,
    attachment_routes.router,
    service_record_routes.router,
    time_tracking_routes.router,
    team_routes.router,
    organisation_routes.router,
    billing_routes.router,
    auth_routes.router,
]


async def check_health(session: DatabaseSession) -> dict[str, str]:
    await session.execute(select(1))
    return {"status": "ok"}


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    database_url = app.state.settings.database_url
    app.state.engine = create_database_engine(database_url)
    async with run_change_listener(database_url) as change_listener:
        app.state.change_listener = change_listener
        yield
    await app.state.engine.dispose()


def build_api() -> FastAPI:
    """Return the routes and middleware without settings, which suffices for the OpenAPI file."""
    app = FastAPI(
        title="Fallnah API",
        version=version("fallnah"),
        lifespan=lifespan,
        openapi_url=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
        form_limits={
            "max_files": 1,
            "max_fields": MAX_FORM_FIELD_COUNT,
            "max_part_size": MAX_JSON_BYTES,
        },
        # An OpenTelemetry agent on the host would otherwise receive URLs and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_caller)])
    app.include_router(auth_routes.public_router)
    app.include_router(live_routes.router)
    app.add_api_route("/health", check_health, tags=["operation"])

    app.add_middleware(UploadLimitMiddleware)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    app.add_middleware(RequestContextMiddleware)
    register_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    configure_logging()
    redirect_uvicorn_logs()
    app = build_api()
    app.state.settings = settings or load_settings(Settings)
    # Keeps full garbage collections, which block the event loop, from scanning imported modules.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
