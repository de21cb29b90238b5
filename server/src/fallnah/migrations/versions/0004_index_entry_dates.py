"""Let billing read a month's entries without scanning the table."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index("ix_entries_date", "entries", ["date"], postgresql_where="NOT deleted")
