"""Builds case responses in one query, whatever the number of cases."""

import datetime as dt
from functools import cache
from typing import Any

from sqlalchemy import JSON, DateTime, Label, Select, bindparam, cast, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.access.caller import Caller, CallerPlaceholder
from fallnah.access.policy import build_case_filter
from fallnah.cases.schemas import CaseResponse
from fallnah.models.cases import ApprovalPeriod, Case, CaseAssignment, Goal
from fallnah.models.entries import Entry
from fallnah.models.organisations import WelfareOffice
from fallnah.rows import validate_rows

Query = Select[*tuple[Any, ...]]

ASSIGNED_WORKER_IDS = (
    select(CaseAssignment.worker_id)
    .where(CaseAssignment.case_id == Case.id)
    .order_by(CaseAssignment.worker_id)
)
GOALS = (
    select(Goal.id, Goal.text, Goal.achieved)
    .where(Goal.case_id == Case.id, ~Goal.deleted)
    .order_by(Goal.sort_index, Goal.id)
)


def build_json_list(name: str, query: Query) -> Label[Any]:
    """Select the rows of query, which refers to Case, as a list of dicts in their order."""
    rows = query.correlate(Case).subquery(name)
    array = func.array(select(rows.table_valued()).scalar_subquery())
    return func.to_json(array, type_=JSON).label(name)


def build_periods_query(*, include_rates: bool) -> Query:
    return (
        select(
            ApprovalPeriod.start_date,
            ApprovalPeriod.end_date,
            ApprovalPeriod.granted_minutes_per_month,
            (ApprovalPeriod.rate_cents if include_rates else null()).label("rate_cents"),
        )
        .where(ApprovalPeriod.case_id == Case.id)
        .order_by(ApprovalPeriod.start_date)
    )


def build_used_minutes_column() -> Label[Any]:
    month = func.date_trunc("month", cast(Entry.date, DateTime)).label("month")
    months = (
        select(month, func.sum(Entry.duration_minutes).label("minutes"))
        .where(
            Entry.case_id == Case.id, Entry.date >= bindparam("usage_start_date"), ~Entry.deleted
        )
        .group_by(month)
        .correlate(Case)
        .subquery("months")
    )
    # jsonb sorts its keys, which keeps the snapshot's ETag stable.
    minutes_by_month = select(
        func.jsonb_object_agg(func.to_char(months.c.month, "YYYY-MM"), months.c.minutes)
    )
    return func.coalesce(
        minutes_by_month.scalar_subquery(), func.jsonb_build_object(), type_=JSON
    ).label("used_minutes_by_month")


def build_cases_query(caller: CallerPlaceholder) -> Query:
    return (
        select(
            Case.__table__,
            WelfareOffice.name.label("welfare_office"),
            func.array(ASSIGNED_WORKER_IDS.scalar_subquery()).label("assigned_worker_ids"),
            build_json_list(
                "approval_periods", build_periods_query(include_rates=caller.is_manager)
            ),
            build_json_list("goals", GOALS),
            build_used_minutes_column(),
        )
        .join_from(Case, WelfareOffice)
        .where(build_case_filter(caller))
    )


@cache
def build_case_query(caller: CallerPlaceholder) -> Query:
    return build_cases_query(caller).where(Case.id == bindparam("case_id"))


@cache
def build_unarchived_cases_query(caller: CallerPlaceholder) -> Query:
    return build_cases_query(caller).where(Case.status != "archived").order_by(Case.name, Case.id)


async def get_case(session: AsyncSession, case: AuthorizedCase) -> CaseResponse:
    parameters = case.caller.parameters | {"case_id": case.id, "usage_start_date": dt.date.min}
    result = await session.execute(build_case_query(case.caller.placeholder), parameters)
    [response] = validate_rows(CaseResponse, result)
    return response


async def load_unarchived_cases(
    session: AsyncSession, caller: Caller, usage_start_date: dt.date
) -> list[CaseResponse]:
    """Return the unarchived cases that caller may open. Writes no access log."""
    parameters = caller.parameters | {"usage_start_date": usage_start_date}
    result = await session.execute(build_unarchived_cases_query(caller.placeholder), parameters)
    return validate_rows(CaseResponse, result)
