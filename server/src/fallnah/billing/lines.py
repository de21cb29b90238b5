"""Derives a month's lines from its uninvoiced entries, in a fixed number of queries."""

import datetime as dt
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from fallnah.access.authorization import AuthorizedCase
from fallnah.access.caller import Caller
from fallnah.access.log import log_access
from fallnah.access.policy import build_case_filter, build_entry_filter
from fallnah.appointments.queries import build_open_documentation_filter
from fallnah.billing import rules
from fallnah.billing.schemas import (
    BillingEntryList,
    BillingEntryResponse,
    BillingLineResponse,
    BillingMonthResponse,
    PositionResponse,
)
from fallnah.dates import get_month_bounds, get_start_of_day
from fallnah.entries.queries import ENTRY_RESPONSE_COLUMNS, build_month_filter
from fallnah.models.accounts import User
from fallnah.models.appointments import Appointment
from fallnah.models.billing import BillingReview
from fallnah.models.cases import ApprovalPeriod, Case
from fallnah.models.entries import Entry
from fallnah.models.organisations import Organisation, WelfareOffice
from fallnah.rows import convert_to_dicts, validate_rows

IS_UNBILLED = Entry.invoice_id.is_(None)
IS_IN_PERIOD = and_(
    ApprovalPeriod.case_id == Entry.case_id,
    Entry.date.between(ApprovalPeriod.start_date, ApprovalPeriod.end_date),
)
ENTRY_HASH = func.uuid_hash_extended(
    Entry.id, func.hashint4extended(ApprovalPeriod.rate_cents, Entry.duration_minutes)
)
# Identifies a set of entries with their durations and rates, independent of their order.
FINGERPRINT = func.sum(ENTRY_HASH)

LINE_CASES_QUERY = (
    select(
        Case.id.label("case_id"),
        Case.name.label("case_name"),
        Case.status.label("case_status"),
        Case.client_ref,
        Case.help_type,
        Case.welfare_office_id,
        WelfareOffice.name.label("welfare_office"),
        WelfareOffice.address.label("office_address"),
        Organisation.address,
        Organisation.tax_number,
        Organisation.iban,
        BillingReview.fingerprint.label("reviewed_fingerprint"),
    )
    .join_from(Case, WelfareOffice)
    .join(Organisation, Organisation.id == Case.org_id)
    .outerjoin(
        BillingReview,
        and_(BillingReview.case_id == Case.id, BillingReview.month == bindparam("month")),
    )
    .where(Case.id == any_(bindparam("case_ids", type_=ARRAY(Uuid))))
    .order_by(Case.name, Case.id)
)


class BillingLine(BillingLineResponse):
    """Adds the values that only the server needs."""

    fingerprint: str
    office_address: str | None


@dataclass
class UnbilledHours:
    hash_sum: int = 0
    positions: list[PositionResponse] = field(default_factory=list)
    over_grant_minutes: int = 0
    unsigned_minutes: int = 0
    outside_period_minutes: int = 0

    @property
    def fingerprint(self) -> str:
        return str(self.hash_sum)

    def is_reviewed(self, reviewed_fingerprint: str | None) -> bool:
        return reviewed_fingerprint == self.fingerprint


async def get_billing_month(
    session: AsyncSession, caller: Caller, month: str
) -> BillingMonthResponse:
    lines = await load_lines(session, caller, month)
    await log_access(session, caller, [line.case_id for line in lines], "view")
    reviewed_lines = [line for line in lines if line.reviewed]
    return BillingMonthResponse(
        month=month,
        lines=lines,
        billable_count=sum(1 for line in lines if line.positions),
        reviewed_count=len(reviewed_lines),
        amount_cents=sum(line.amount_cents for line in lines),
        reviewed_amount_cents=sum(line.amount_cents for line in reviewed_lines),
    )


async def load_lines(
    session: AsyncSession,
    caller: Caller,
    month: str,
    *case_conditions: ColumnElement[bool],
    is_unbilled: ColumnElement[bool] = IS_UNBILLED,
) -> list[BillingLine]:
    """Return a line per case with unbilled hours or undocumented appointments. Writes no log."""
    case_filter = and_(build_case_filter(caller), *case_conditions)
    hours_by_case = await load_unbilled_hours(session, month, case_filter, is_unbilled)
    undocumented_counts = await count_undocumented_appointments(session, caller, month, case_filter)
    lines = []
    for row in await load_line_cases(session, month, {*hours_by_case, *undocumented_counts}):
        hours = hours_by_case.get(row["case_id"]) or UnbilledHours()
        line = BillingLine(
            **row,
            **vars(hours),
            month=month,
            minutes=sum(position.minutes for position in hours.positions),
            amount_cents=sum(position.amount_cents for position in hours.positions),
            fingerprint=hours.fingerprint,
            reviewed=hours.is_reviewed(row["reviewed_fingerprint"]),
            undocumented_appointment_count=undocumented_counts.get(row["case_id"], 0),
            missing_details=rules.find_missing_details(
                row["address"], row["tax_number"], row["iban"], row["office_address"]
            ),
        )
        lines.append(line)
    return lines


async def load_line_cases(
    session: AsyncSession, month: str, case_ids: Iterable[UUID]
) -> list[dict[str, Any]]:
    parameters = {"month": month, "case_ids": list(case_ids)}
    return convert_to_dicts(await session.execute(LINE_CASES_QUERY, parameters))


async def load_unbilled_hours(
    session: AsyncSession,
    month: str,
    scope_filter: ColumnElement[bool],
    is_unbilled: ColumnElement[bool],
) -> dict[UUID, UnbilledHours]:
    first_day, last_day = get_month_bounds(month)
    # IS_IN_PERIOD implies this. It keeps each entry from being compared with every past period.
    overlaps_month = and_(
        ApprovalPeriod.start_date <= last_day, ApprovalPeriod.end_date >= first_day
    )
    used_minutes = func.sum(Entry.duration_minutes)
    unbilled_minutes = used_minutes.filter(is_unbilled)
    unsigned_minutes = used_minutes.filter(is_unbilled, Entry.service_record_id.is_(None))
    rows = await session.execute(
        select(
            Entry.case_id,
            ApprovalPeriod.start_date,
            ApprovalPeriod.end_date,
            ApprovalPeriod.rate_cents,
            ApprovalPeriod.granted_minutes_per_month,
            used_minutes.label("used_minutes"),
            unbilled_minutes.label("unbilled_minutes"),
            func.coalesce(unsigned_minutes, 0).label("unsigned_minutes"),
            FINGERPRINT.filter(is_unbilled).label("hash_sum"),
        )
        .join_from(Entry, Case)
        .outerjoin(ApprovalPeriod, and_(IS_IN_PERIOD, overlaps_month))
        .where(scope_filter, build_month_filter(month))
        .group_by(Entry.case_id, ApprovalPeriod.id)
        .having(unbilled_minutes > 0)
        .order_by(ApprovalPeriod.start_date)
    )
    hours_by_case: dict[UUID, UnbilledHours] = defaultdict(UnbilledHours)
    for row in convert_to_dicts(rows):
        hours, minutes = hours_by_case[row["case_id"]], row["unbilled_minutes"]
        if row["start_date"] is None:
            hours.outside_period_minutes = minutes
            continue
        position = PositionResponse(
            start_date=max(row["start_date"], first_day),
            end_date=min(row["end_date"], last_day),
            minutes=minutes,
            rate_cents=row["rate_cents"],
            amount_cents=rules.calculate_amount_cents(row["rate_cents"], minutes),
        )
        hours.positions.append(position)
        hours.hash_sum += int(row["hash_sum"])
        hours.unsigned_minutes += row["unsigned_minutes"]
        hours.over_grant_minutes += rules.calculate_over_grant_minutes(
            row["granted_minutes_per_month"], row["used_minutes"], minutes
        )
    return hours_by_case


async def count_undocumented_appointments(
    session: AsyncSession, caller: Caller, month: str, case_filter: ColumnElement[bool]
) -> dict[UUID, int]:
    first_day, last_day = get_month_bounds(month)
    rows = await session.execute(
        select(Appointment.case_id, func.count().label("appointment_count"))
        .join_from(Appointment, Case)
        .where(
            case_filter,
            build_open_documentation_filter(),
            Appointment.start >= get_start_of_day(first_day, caller.timezone),
            Appointment.start < get_start_of_day(last_day + dt.timedelta(days=1), caller.timezone),
        )
        .group_by(Appointment.case_id)
    )
    return {row.case_id: row.appointment_count for row in rows}


async def list_line_entries(
    session: AsyncSession, case: AuthorizedCase, month: str
) -> BillingEntryList:
    rows = await session.execute(
        select(
            *ENTRY_RESPONSE_COLUMNS,
            User.display_name.label("worker_name"),
            exists().where(IS_IN_PERIOD).label("billable"),
        )
        .join_from(Entry, Case)
        .join(User, User.id == Entry.worker_id)
        .where(
            Case.id == case.id,
            build_entry_filter(case.caller),
            build_month_filter(month),
            IS_UNBILLED,
        )
        .order_by(Entry.date, Entry.start_time, Entry.id)
    )
    return BillingEntryList(items=validate_rows(BillingEntryResponse, rows))
