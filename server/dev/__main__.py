"""Development server: `python -m dev`. Prepares the database, then serves the API."""

import asyncio
import signal
import sys
import tempfile
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from dev.databases import create_temporary_database, get_database_url, prepare_database
from dev.demo import seed_demo_data
from dev.demo.provider import LENA
from dev.settings import DATA_DIRECTORY, export_settings
from fallnah.auth.service import create_sign_in_code
from fallnah.cli import print_sign_in_code
from fallnah.config import Settings
from fallnah.database import begin_standalone_transaction


async def prepare_demo(settings: Settings) -> None:
    async with begin_standalone_transaction(settings.database_url) as session:
        await seed_demo_data(session, settings)
        typer.echo(f"To sign in on a phone as {LENA.display_name}:")
        print_sign_in_code(
            await create_sign_in_code(session, LENA.id, revokes_sessions_on_use=False)
        )


def main(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    temporary: Annotated[
        bool, typer.Option(help="Use an empty database and drop it on exit.")
    ] = False,
    demo_data: Annotated[bool, typer.Option(help="Seed the demo provider.")] = True,
) -> None:
    def serve_api(database_url: str, data_directory: Path) -> None:
        settings = export_settings(database_url, data_directory)
        if demo_data:
            asyncio.run(prepare_demo(settings))
        uvicorn.run(
            "dev.app:create_dev_app",
            factory=True,
            host=host,
            port=port,
            reload=not temporary,
            access_log=False,
        )

    # uvicorn raises SIGTERM again after its shutdown, which would skip dropping the database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    if temporary:
        with (
            create_temporary_database("fallnah_temporary") as database_url,
            tempfile.TemporaryDirectory() as data_directory,
        ):
            serve_api(database_url, Path(data_directory))
    else:
        prepare_database(get_database_url())
        serve_api(get_database_url(), DATA_DIRECTORY)


if __name__ == "__main__":
    typer.run(main)
