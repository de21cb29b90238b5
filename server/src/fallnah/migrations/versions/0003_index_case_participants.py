"""Cover the search for the users that a case's entries and appointments refer to."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.drop_index("ix_entries_case_id_date_start_time_id")
    op.create_index(
        "ix_entries_case_id_date_start_time_id",
        "entries",
        ["case_id", "date", "start_time", "id"],
        postgresql_include=["duration_minutes", "worker_id", "updated_by_id"],
        postgresql_where="NOT deleted",
    )
    op.drop_index("ix_appointments_case_id_start")
    op.create_index(
        "ix_appointments_case_id_start",
        "appointments",
        ["case_id", "start"],
        postgresql_include=["id", "worker_id", "end", "place", "cancellation"],
    )
    op.create_index(
        "ix_entry_revisions_case_id_updated_by_id", "entry_revisions", ["case_id", "updated_by_id"]
    )
