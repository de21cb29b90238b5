from alembic import context
from sqlalchemy import NullPool, create_engine

from fallnah.config import DatabaseSettings
from fallnah.database import build_driver_url
from fallnah.models.base import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url, "psycopg"), poolclass=NullPool)


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    """Exclude the tables that Celery's broker creates in the same database."""
    return not (object_type == "table" and str(name).startswith("kombu_"))


with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Base.metadata, include_name=is_application_object
    )
    with context.begin_transaction():
        context.run_migrations()
