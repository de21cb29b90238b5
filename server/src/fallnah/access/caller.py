from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Uuid, bindparam

from fallnah.models.accounts import Role


@dataclass(frozen=True)
class CallerPlaceholder:
    """Replaces a Caller in a statement that is built once and run with `Caller.parameters`.

    Building a statement takes longer than executing it, so the most frequent requests reuse theirs.
    """

    id = bindparam("caller_id", type_=Uuid)
    org_id = bindparam("caller_org_id", type_=Uuid)

    is_manager: bool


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

    @property
    def placeholder(self) -> CallerPlaceholder:
        return CallerPlaceholder(self.is_manager)

    @property
    def parameters(self) -> dict[str, object]:
        return {"caller_id": self.id, "caller_org_id": self.org_id}
