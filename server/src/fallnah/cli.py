"""Operator commands. They read their settings from the environment."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

import segno
import typer
import uvicorn
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, make_url, select

from fallnah.auth import service as auth_service
from fallnah.auth.schemas import SignInCodeResponse
from fallnah.config import Settings, load_settings
from fallnah.database import STORAGE_ERRORS, begin_standalone_transaction
from fallnah.main import build_api
from fallnah.migrations import upgrade_database
from fallnah.models.accounts import User
from fallnah.models.organisations import FederalState, Organisation
from fallnah.request_limits import MAX_WEBSOCKET_MESSAGE_BYTES
from fallnah.schemas import Name

SHUTDOWN_TIMEOUT_SECONDS = 30
# On a busy machine, uvicorn's default of 5 s kills each process while it still imports modules.
HEALTH_CHECK_TIMEOUT_SECONDS = 60

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def parse_name(value: str) -> str:
    try:
        return TypeAdapter[str](Name).validate_python(value)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"]) from None


DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]
NameOption = Annotated[str, typer.Option(callback=parse_name)]


@contextmanager
def exit_on_database_error(database_url: str) -> Iterator[None]:
    """Replace the traceback with one line that names the address, without its password."""
    try:
        yield
    except STORAGE_ERRORS as error:
        address = make_url(database_url).set(query={})
        cause = str(error).partition("\n")[0] or type(error).__name__
        typer.echo(f"Cannot use PostgreSQL at {address}: {cause}", err=True)
        raise typer.Exit(1) from None


def print_sign_in_code(sign_in_code: SignInCodeResponse) -> None:
    """Print the QR code, then the code as the last line."""
    segno.make_qr(sign_in_code.code).terminal(compact=True)
    typer.echo(
        f"Single-use sign-in code, valid until {sign_in_code.expires_at:%Y-%m-%d %H:%M} UTC:"
    )
    typer.echo(sign_in_code.code)


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    process_count: Annotated[int, typer.Option("--processes", min=1)] = 1,
) -> None:
    """Serve the API with uvicorn."""
    # Reports invalid settings once, instead of once per process.
    load_settings(Settings)
    uvicorn.run(
        "fallnah.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=process_count,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=HEALTH_CHECK_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


@cli.command("migrate")
def migrate_database(database_url: DatabaseUrl) -> None:
    """Upgrade the database to this release's schema."""
    with exit_on_database_error(database_url):
        upgrade_database(database_url)


@cli.command()
def create_organisation(
    name: NameOption,
    admin_name: NameOption,
    state: Annotated[FederalState, typer.Option(case_sensitive=False, help="For public holidays.")],
    database_url: DatabaseUrl,
) -> None:
    """Create an organisation with its first admin and print the admin's sign-in code."""

    async def insert_rows() -> SignInCodeResponse:
        async with begin_standalone_transaction(database_url) as session:
            organisation = Organisation(name=name, state=state)
            session.add(organisation)
            await session.flush()
            admin = User(org_id=organisation.id, display_name=admin_name, role="admin")
            session.add(admin)
            await session.flush()
            return await auth_service.create_sign_in_code(session, admin.id)

    with exit_on_database_error(database_url):
        sign_in_code = asyncio.run(insert_rows())
    print_sign_in_code(sign_in_code)


@cli.command()
def create_sign_in_code(
    database_url: DatabaseUrl,
    name: Annotated[str | None, typer.Option(help="The user's display name.")] = None,
    user_id: Annotated[UUID | None, typer.Option(help="Selects among equal names.")] = None,
) -> None:
    """Revoke an active user's sessions and unused codes, and print a new sign-in code."""
    if user_id:
        condition = User.id == user_id
    elif name:
        condition = func.lower(User.display_name) == func.lower(name.strip())
    else:
        raise typer.BadParameter("pass --name or --user-id")

    async def replace_code() -> SignInCodeResponse:
        async with begin_standalone_transaction(database_url) as session:
            query = select(User, Organisation.name).join(Organisation).where(User.active, condition)
            rows = (await session.execute(query)).all()
            if len(rows) != 1:
                for user, organisation_name in rows:
                    typer.echo(f"--user-id {user.id}  {organisation_name}", err=True)
                raise typer.BadParameter(f"expected 1 matching active user, found {len(rows)}")
            user, _ = rows[0]
            await auth_service.revoke_access(session, user)
            return await auth_service.create_sign_in_code(session, user.id)

    with exit_on_database_error(database_url):
        sign_in_code = asyncio.run(replace_code())
    print_sign_in_code(sign_in_code)


@cli.command()
def print_openapi() -> None:
    """Print the API's OpenAPI document."""
    typer.echo(json.dumps(build_api().openapi(), indent=2, ensure_ascii=False))
