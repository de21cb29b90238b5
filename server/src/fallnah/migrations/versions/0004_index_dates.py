"""Read a month's entries and a user's worked minutes through indexes."""

from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_index("ix_entries_date", "entries", ["date"], postgresql_where="NOT deleted")
    op.drop_index("ix_work_sessions_user_id_date")
    op.create_index(
        "ix_work_sessions_user_id_date",
        "work_sessions",
        ["user_id", "date"],
        postgresql_include=["worked_minutes", "removed"],
    )
