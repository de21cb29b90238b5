"""The API plus unauthenticated routes for the preview's scanner and for tests."""

from fastapi import APIRouter, FastAPI
from sqlalchemy import make_url, select

from dev.demo.provider import ORGANISATION_ID
from fallnah.auth.service import create_sign_in_code
from fallnah.config import CurrentSettings
from fallnah.database import DatabaseSession
from fallnah.main import create_app
from fallnah.models.accounts import User
from fallnah.models.time_tracking import Site

router = APIRouter(prefix="/dev")


@router.post("/sign-in-codes")
async def create_demo_sign_in_codes(session: DatabaseSession) -> list[dict[str, str]]:
    users = await session.scalars(
        select(User)
        .where(User.org_id == ORGANISATION_ID, User.active)
        .order_by(User.role.desc(), User.display_name)
    )
    demo_codes = []
    for user in users.all():
        invite = await create_sign_in_code(session, user.id, revokes_sessions_on_use=False)
        demo_codes.append({"label": f"{user.display_name} · {user.role}", "code": invite.code})
    return demo_codes


@router.post("/site-codes")
async def list_demo_site_codes(session: DatabaseSession) -> list[dict[str, str]]:
    sites = await session.scalars(select(Site).where(Site.org_id == ORGANISATION_ID))
    return [{"label": site.name, "code": site.qr_token} for site in sites]


@router.get("/database-name")
async def get_database_name(settings: CurrentSettings) -> str:
    """Let a test run operator commands on this server's temporary database."""
    return str(make_url(settings.database_url).database)


def create_dev_app() -> FastAPI:
    app = create_app()
    app.include_router(router)
    return app
