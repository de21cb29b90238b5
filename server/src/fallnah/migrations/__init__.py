"""Alembic migrations. They are part of the package so that an installed wheel can run them."""

from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str) -> None:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "fallnah:migrations")
    command.upgrade(config, "head")
