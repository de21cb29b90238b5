from dataclasses import dataclass
from uuid import UUID

from fallnah.models.accounts import Role


@dataclass(frozen=True, slots=True)
class Caller:
    """The authenticated user of a request."""

    id: UUID
    session_id: UUID
    org_id: UUID
    display_name: str
    role: Role
    timezone: str

    @property
    def is_manager(self) -> bool:
        return self.role in ("manager", "admin")
