"""Refusals that services raise. `message` never contains case content, a code or a token."""

from uuid import UUID

from pydantic import BaseModel


class ApiError(Exception):
    def __init__(self, status_code: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body: dict[str, object] = {"code": code, "message": message}


class UnauthenticatedError(ApiError):
    """Signs the app out, so it is raised only when the session is definitely invalid."""

    def __init__(self) -> None:
        super().__init__(401, "unauthenticated", "bearer token is missing, invalid or revoked")


class NoAccessError(ApiError):
    """Also raised for an unknown id, so that a response does not reveal which ids exist."""

    def __init__(self, message: str) -> None:
        super().__init__(403, "no_access", message)


class VersionConflictError(ApiError):
    """The only use of status 409. The body carries the server's version as `current`."""

    def __init__(
        self, base_version: int, current_version: int, current: BaseModel, case_id: UUID
    ) -> None:
        message = f"version must be {current_version}, got {base_version}"
        super().__init__(409, "version_conflict", message)
        self.body["current"] = current.model_dump(mode="json", by_alias=True)
        self.case_id = case_id


class RuleViolationError(ApiError):
    """A well-formed request that a business rule refuses. The app translates `code`."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message)
