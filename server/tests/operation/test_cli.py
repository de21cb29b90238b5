import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select
from typer.testing import CliRunner

from fallnah.cli import cli
from fallnah.models.organisations import Organisation
from tests.auth.sign_in import create_code, exchange_code, get_snapshot_status
from tests.factories import create_user, fetch_all, update_row

CREATE_ORGANISATION = ["create-organisation", "--name=Brücke", "--admin-name=Ayşe", "--state=NW"]


@pytest.fixture
def command_runner(app, settings):
    async def run_command(*arguments, database_url=settings.database_url):
        # Commands call asyncio.run, which requires a thread without a running event loop.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env={"DATABASE_URL": database_url}
        )

    return run_command


async def exchange_printed_code(client, result):
    return (await exchange_code(client, result.stdout.splitlines()[-1])).json()


async def test_create_organisation_prints_the_admins_code_last(command_runner, anonymous_client):
    result = await command_runner(*CREATE_ORGANISATION)

    body = await exchange_printed_code(anonymous_client, result)
    assert body["organisation"]["name"] == "Brücke"
    assert (body["user"]["displayName"], body["user"]["role"]) == ("Ayşe", "admin")


async def test_create_organisation_prints_a_qr_code(command_runner):
    assert "█" in (await command_runner(*CREATE_ORGANISATION)).stdout


async def test_create_organisation_accepts_a_lowercase_state(command_runner):
    name = str(uuid4())

    await command_runner(*CREATE_ORGANISATION, f"--name={name}", "--state=by")

    assert await fetch_all(select(Organisation.state).where(Organisation.name == name)) == ["BY"]


@pytest.mark.parametrize("option", ["--state=XX", "--name= ", "--admin-name="])
async def test_create_organisation_refuses_an_invalid_option(command_runner, option):
    assert (await command_runner(*CREATE_ORGANISATION, option)).exit_code == 2


async def test_create_sign_in_code_finds_a_user_by_name(
    command_runner, anonymous_client, organisation
):
    user = await create_user(organisation, display_name=f"Lena {uuid4()}")

    result = await command_runner("create-sign-in-code", f"--name= {user.display_name.upper()} ")

    assert (await exchange_printed_code(anonymous_client, result))["user"]["id"] == str(user.id)


async def test_create_sign_in_code_revokes_sessions(command_runner, worker_client, worker):
    await command_runner("create-sign-in-code", f"--user-id={worker.id}")

    assert await get_snapshot_status(worker_client) == 401


async def test_create_sign_in_code_revokes_unused_codes(command_runner, anonymous_client, worker):
    code = await create_code(worker)

    await command_runner("create-sign-in-code", f"--user-id={worker.id}")

    assert (await exchange_code(anonymous_client, code)).status_code == 400


async def test_create_sign_in_code_lists_the_ids_of_equal_names(command_runner, organisation):
    name = str(uuid4())
    users = [await create_user(organisation, display_name=name) for _ in range(2)]

    result = await command_runner("create-sign-in-code", f"--name={name}")

    assert result.exit_code == 2
    assert all(f"--user-id {user.id}" in result.stderr for user in users)


async def test_create_sign_in_code_refuses_a_deactivated_user(command_runner, worker):
    await update_row(worker, active=False)

    assert (await command_runner("create-sign-in-code", f"--user-id={worker.id}")).exit_code == 2


async def test_migrate_accepts_a_current_database(command_runner):
    assert (await command_runner("migrate")).exit_code == 0


@pytest.mark.parametrize(
    "arguments", [["migrate"], CREATE_ORGANISATION, ["create-sign-in-code", "--name=Lena"]]
)
async def test_unreachable_database_is_reported_in_one_line(command_runner, tmp_path, arguments):
    result = await command_runner(*arguments, database_url=f"postgresql:///absent?host={tmp_path}")

    [line] = result.stderr.splitlines()
    assert line.startswith("Cannot use PostgreSQL at postgresql:///absent")
    assert result.exit_code == 1
