"""Creates development and test databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from fallnah.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql:///fallnah_dev"
CONNECT_TIMEOUT_SECONDS = 5


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    """Connect to the maintenance database. On failure, exit with the address and the cause."""
    try:
        with psycopg.connect(
            replace_database_name(database_url, "postgres"),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(f"Cannot use PostgreSQL at {make_url(database_url)}: {cause}") from None


def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, then migrate it."""
    database_name = str(make_url(database_url).database)
    with connect_to_server(database_url) as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if rows.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))
    upgrade_database(database_url)


@contextmanager
def create_temporary_database(name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database and drop it afterwards."""
    database_name = f"{name_prefix}_{uuid4().hex[:12]}"
    database_url = replace_database_name(get_database_url(), database_name)
    try:
        prepare_database(database_url)
        yield database_url
    finally:
        with connect_to_server(database_url) as connection:
            statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(database_name)))
