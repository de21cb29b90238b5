"""The first statement of every save: it authorises, checks references and inserts a new entry."""

from typing import Any
from uuid import UUID

from sqlalchemy import CTE, ColumnElement, Label, Uuid, bindparam, exists, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase, authorize_case_and_select
from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.entries.queries import STORED_COLUMNS
from fallnah.entries.schemas import EntryResponse
from fallnah.errors import RuleViolationError
from fallnah.models.appointments import Appointment
from fallnah.models.cases import Goal
from fallnah.models.entries import Entry


class InvalidReferenceError(RuleViolationError):
    def __init__(self, parameter_name: str, row_id: UUID | None, case: AuthorizedCase) -> None:
        message = f"{parameter_name} {row_id} does not belong to caseId {case.id}"
        super().__init__("invalid_reference", message)


def build_reference_check(
    case: CTE, model: type[Appointment | Goal], parameter_name: str
) -> ColumnElement[bool]:
    """Return whether the parameter is null or the id of a row of case."""
    row_id = bindparam(parameter_name, type_=Uuid)
    return or_(row_id.is_(None), exists().where(model.id == row_id, model.case_id == case.c.id))


def build_creation_columns(_: CallerPlaceholder, case: CTE) -> list[Label[Any]]:
    has_valid_appointment = build_reference_check(case, Appointment, "appointment_id")
    has_valid_goal = build_reference_check(case, Goal, "goal_id")
    values = (
        select(*(bindparam(column.key, type_=column.type) for column in STORED_COLUMNS))
        .select_from(case)
        .where(case.c.status == "active", has_valid_appointment, has_valid_goal)
    )
    created_entry = (
        insert(Entry)
        .from_select(STORED_COLUMNS, values)
        .on_conflict_do_nothing(index_elements=[Entry.id])
        .returning(Entry.id)
        .cte("created_entry")
    )
    return [
        has_valid_appointment.label("has_valid_appointment"),
        has_valid_goal.label("has_valid_goal"),
        exists(select(created_entry)).label("is_created"),
    ]


async def authorize_and_insert(
    session: AsyncSession, caller: Caller, entry: EntryResponse
) -> tuple[AuthorizedCase, bool]:
    """Return the case of entry, and whether entry was inserted.

    Nothing is inserted if entry.id exists or the case is not active.
    """
    case, row = await authorize_case_and_select(
        session, caller, entry.case_id, "edit", build_creation_columns, entry.model_dump()
    )
    if not row.has_valid_appointment:
        raise InvalidReferenceError("appointmentId", entry.appointment_id, case)
    if not row.has_valid_goal:
        raise InvalidReferenceError("goalId", entry.goal_id, case)
    return case, row.is_created
