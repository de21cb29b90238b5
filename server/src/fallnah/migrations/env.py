from alembic import context
from sqlalchemy import NullPool, create_engine

from fallnah.config import DatabaseSettings
from fallnah.database import build_driver_url
from fallnah.models.base import Base

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(build_driver_url(database_url, "psycopg"), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
