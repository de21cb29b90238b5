import datetime as dt
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.provider import (
    LENA,
    MIRIAM,
    ORGANISATION_ID,
    PAUL,
    PETRA,
    SABINE,
    TAREK,
    TIMEZONE,
    get_history_start,
)
from dev.demo.rows import build_demo_id, insert_missing_rows
from fallnah.access.caller import Caller
from fallnah.dates import get_start_of_day
from fallnah.models.cases import ApprovalPeriod, Case, CaseAssignment, CaseStatus, Goal, HelpType


@dataclass(frozen=True)
class DemoCase:
    name: str
    client_ref: str
    help_type: HelpType
    members: list[Caller]  # The first one is the case lead.
    granted_hours: int
    goals: list[str]
    status: CaseStatus = "active"

    @property
    def id(self) -> UUID:
        return build_demo_id(self.name)


YILMAZ = DemoCase(
    "Familie Yılmaz",
    "N-51.3-0412",
    "sgb8_31",
    [LENA, TAREK],
    18,
    ["Verlässliche Morgenroutine", "Anträge selbst stellen"],
)
NOWAK = DemoCase(
    "Familie Nowak",
    "N-51.3-0388",
    "sgb8_31",
    [LENA, MIRIAM],
    12,
    ["Post regelmäßig öffnen", "Wohnung sichern"],
)
KOVALENKO = DemoCase(
    "Familie Kovalenko",
    "S-51.2-1107",
    "sgb8_31",
    [MIRIAM, LENA],
    24,
    ["Kitaplatz finden", "Kontakte im Stadtteil"],
)
ALBRECHT = DemoCase(
    "Jonas Albrecht",
    "N-51.3-0455",
    "sgb8_30",
    [LENA],
    12,
    ["Täglich zur Schule", "Sportverein finden"],
)
SCHROEDER = DemoCase(
    "Mia Schröder", "S-51.2-1163", "sgb8_35a", [PETRA, LENA], 10, ["Allein Bus fahren"]
)
MUELLER = DemoCase(
    "Familie Müller-Lüdenscheidt",
    "S-51.2-0974",
    "sgb8_31",
    [TAREK, PAUL],
    20,
    ["Streit ruhig klären"],
)
NGUYEN = DemoCase(
    "Linh Nguyễn",
    "N-51.3-0501",
    "sgb8_41",
    [PAUL, SABINE],
    14,
    ["Ausbildung halten", "Haushaltsbuch führen"],
)
BECKER = DemoCase(
    "Familie Becker", "N-51.3-0290", "sgb8_18", [TAREK], 8, ["Umgang ohne Begleitung"], "closed"
)
WAGNER = DemoCase(
    "Tim Wagner", "S-51.2-0811", "sgb8_30", [MIRIAM], 8, ["Schulabschluss"], "archived"
)
CASES = [YILMAZ, NOWAK, KOVALENKO, ALBRECHT, SCHROEDER, MUELLER, NGUYEN, BECKER, WAGNER]


def get_closing_date() -> dt.date:
    return get_history_start() + dt.timedelta(days=45)


async def seed_cases(session: AsyncSession) -> None:
    for case in CASES:
        if await session.get(Case, case.id) is None:
            await seed_case(session, case)


async def seed_case(session: AsyncSession, case: DemoCase) -> None:
    office_name = "Jugendamt Nord" if case.client_ref.startswith("N") else "Jugendamt Süd"
    session.add(
        Case(
            id=case.id,
            org_id=ORGANISATION_ID,
            name=case.name,
            client_ref=case.client_ref,
            help_type=case.help_type,
            welfare_office_id=build_demo_id(office_name),
            case_lead_id=case.members[0].id,
            status=case.status,
            closed_at=None
            if case.status == "active"
            else get_start_of_day(get_closing_date(), TIMEZONE),
        )
    )
    await session.flush()
    start_date = get_history_start()
    session.add(
        ApprovalPeriod(
            case_id=case.id,
            start_date=start_date,
            end_date=start_date.replace(year=start_date.year + 1) - dt.timedelta(days=1),
            granted_minutes_per_month=case.granted_hours * 60,
            rate_cents=6850 if case.help_type == "sgb8_31" else 6200,
        )
    )
    session.add_all(CaseAssignment(case_id=case.id, worker_id=member.id) for member in case.members)
    goals = [
        {
            "id": build_demo_id(case.name, text),
            "case_id": case.id,
            "text": text,
            "sort_index": index,
            "achieved": case.status != "active",
        }
        for index, text in enumerate(case.goals)
    ]
    await insert_missing_rows(session, Goal, goals)
