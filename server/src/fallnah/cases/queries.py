"""Builds case responses in a fixed number of queries, whatever the number of cases."""

import datetime as dt
from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import ColumnElement, Date, DateTime, cast, func, null, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.caller import Caller
from fallnah.access.policy import build_case_filter
from fallnah.cases.schemas import ApprovalPeriodResponse, CaseResponse, GoalResponse
from fallnah.database import build_id_filter
from fallnah.dates import format_month
from fallnah.models.cases import ApprovalPeriod, Case, CaseAssignment, Goal
from fallnah.models.entries import Entry
from fallnah.models.organisations import WelfareOffice
from fallnah.rows import convert_to_dicts

CasesById = Mapping[UUID, CaseResponse]


async def load_cases(
    session: AsyncSession,
    caller: Caller,
    condition: ColumnElement[bool],
    usage_start_date: dt.date = dt.date.min,
) -> list[CaseResponse]:
    """Return the cases that match condition and that caller may open. Writes no access log."""
    rows = await session.execute(
        select(Case.__table__, WelfareOffice.name.label("welfare_office"))
        .join_from(Case, WelfareOffice)
        .where(build_case_filter(caller), condition)
        .order_by(Case.name, Case.id)
    )
    cases = {
        row["id"]: CaseResponse(
            **row, assigned_worker_ids=[], approval_periods=[], goals=[], used_minutes_by_month={}
        )
        for row in convert_to_dicts(rows)
    }
    await add_assignments(session, cases)
    await add_approval_periods(session, cases, include_rates=caller.is_manager)
    await add_goals(session, cases)
    await add_used_minutes(session, cases, usage_start_date)
    return list(cases.values())


async def add_assignments(session: AsyncSession, cases: CasesById) -> None:
    rows = await session.execute(
        select(CaseAssignment.case_id, CaseAssignment.worker_id)
        .where(build_id_filter(CaseAssignment.case_id, cases))
        .order_by(CaseAssignment.worker_id)
    )
    for case_id, worker_id in rows:
        cases[case_id].assigned_worker_ids.append(worker_id)


async def add_approval_periods(
    session: AsyncSession, cases: CasesById, *, include_rates: bool
) -> None:
    rows = await session.execute(
        select(
            ApprovalPeriod.id,
            ApprovalPeriod.case_id,
            ApprovalPeriod.start_date,
            ApprovalPeriod.end_date,
            ApprovalPeriod.granted_minutes_per_month,
            (ApprovalPeriod.rate_cents if include_rates else null()).label("rate_cents"),
        )
        .where(build_id_filter(ApprovalPeriod.case_id, cases))
        .order_by(ApprovalPeriod.start_date)
    )
    for row in convert_to_dicts(rows):
        cases[row["case_id"]].approval_periods.append(ApprovalPeriodResponse(**row))


async def add_goals(session: AsyncSession, cases: CasesById) -> None:
    rows = await session.execute(
        select(Goal.id, Goal.case_id, Goal.text, Goal.achieved)
        .where(build_id_filter(Goal.case_id, cases), ~Goal.deleted)
        .order_by(Goal.sort_index, Goal.id)
    )
    for row in convert_to_dicts(rows):
        cases[row["case_id"]].goals.append(GoalResponse(**row))


async def add_used_minutes(session: AsyncSession, cases: CasesById, start_date: dt.date) -> None:
    month_start = cast(func.date_trunc("month", cast(Entry.date, DateTime)), Date).label("month")
    rows = await session.execute(
        select(Entry.case_id, month_start, func.sum(Entry.duration_minutes))
        .where(build_id_filter(Entry.case_id, cases), Entry.date >= start_date, ~Entry.deleted)
        .group_by(Entry.case_id, month_start)
        .order_by(month_start)
    )
    for case_id, first_day, used_minutes in rows:
        cases[case_id].used_minutes_by_month[format_month(first_day)] = used_minutes
