"""Attachments, and signed service records for the past months."""

import datetime as dt
import json
from dataclasses import asdict
from hashlib import sha256
from io import BytesIO
from zoneinfo import ZoneInfo

from fastapi import UploadFile
from reportlab.platypus import Spacer
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo import cases
from dev.demo.pictures import draw_family_picture, draw_signature, draw_week_plan
from dev.demo.provider import PETRA, TIMEZONE, get_history_start
from dev.demo.rows import build_demo_id
from fallnah.access.authorization import authorize_case
from fallnah.attachments.uploads import store_upload
from fallnah.config import Settings
from fallnah.dates import format_month, get_current_date, get_previous_month_start, get_start_of_day
from fallnah.models.attachments import Attachment
from fallnah.pdf.document import render_document
from fallnah.pdf.styles import HEADING, TITLE
from fallnah.pdf.text import build_paragraph
from fallnah.service_records.queries import get_service_month
from fallnah.service_records.schemas import ServiceRecordRequest
from fallnah.service_records.service import create_record

SIGNERS = [
    (cases.YILMAZ, "Ayşe Yılmaz"),
    (cases.NOWAK, "Łucja Nowak"),
    (cases.KOVALENKO, "Olena Kovalenko"),
    (cases.ALBRECHT, "Jonas Albrecht"),
    (cases.SCHROEDER, "Katrin Schröder"),
    (cases.MUELLER, "Dirk Müller"),
    (cases.NGUYEN, "Linh Nguyễn"),
    (cases.BECKER, "Sven Becker"),
    (cases.WAGNER, "Tim Wagner"),
]
UNSIGNED_LAST_MONTH = [cases.NOWAK, cases.SCHROEDER, cases.MUELLER]


async def seed_files(session: AsyncSession, settings: Settings) -> None:
    """Runs once per database, so that a restart signs nothing that was written in the app."""
    if await session.scalar(select(exists().where(Attachment.case_id == cases.YILMAZ.id))):
        return
    seed_attachments(session, settings)
    last_month_start = get_previous_month_start(get_current_date(TIMEZONE))
    for case, signer_name in SIGNERS:
        month_starts = [get_history_start(), get_previous_month_start(last_month_start)]
        if case not in UNSIGNED_LAST_MONTH:
            month_starts.append(last_month_start)
        for month_start in month_starts:
            await sign_month(session, settings, case, format_month(month_start), signer_name)


def render_care_plan(case: cases.DemoCase) -> bytes:
    flowables = [
        build_paragraph("Hilfeplan nach § 36 SGB VIII", TITLE),
        build_paragraph(f"{case.name}, Aktenzeichen {case.client_ref}"),
        Spacer(0, 20),
        build_paragraph("Vereinbarte Ziele", HEADING),
        *(build_paragraph(f"{number}. {goal}") for number, goal in enumerate(case.goals, 1)),
        Spacer(0, 20),
        build_paragraph("Umfang der Hilfe", HEADING),
        build_paragraph(f"{case.granted_hours} Fachleistungsstunden im Monat"),
    ]
    return render_document(flowables, title="Hilfeplan", author="Jugendamt", footer=case.client_ref)


def seed_attachments(session: AsyncSession, settings: Settings) -> None:
    morning_plan = draw_week_plan(["Aufstehen", "Frühstücken", "Zähne putzen", "Ranzen packen"])
    school_plan = draw_week_plan(["Pünktlich sein", "Hausaufgaben", "Bewegung", "Handy aus"])
    files = [
        (cases.YILMAZ, "Wochenplan", "Wochenplan für den Morgen", morning_plan),
        (cases.ALBRECHT, "Wochenplan", "Plan für die Schulwoche", school_plan),
        (cases.YILMAZ, "Familienbild", "Gemeinsam gemaltes Familienbild", draw_family_picture()),
        *(
            (case, "Hilfeplan", "Aktueller Hilfeplan", render_care_plan(case))
            for case in cases.CASES
            if case.status == "active"
        ),
    ]
    start_of_today = get_start_of_day(get_current_date(TIMEZONE), TIMEZONE)
    for index, (case, file_name, caption, content) in enumerate(files):
        session.add(
            Attachment(
                id=build_demo_id(case.name, file_name),
                case_id=case.id,
                caption=caption,
                upload_sha256=sha256(content).hexdigest(),
                uploaded_by_id=case.members[0].id,
                uploaded_at=start_of_today - dt.timedelta(days=2 + 5 * index, hours=9),
                **asdict(store_upload(settings.media_directory, content, file_name)),
            )
        )


async def sign_month(
    session: AsyncSession,
    settings: Settings,
    demo_case: cases.DemoCase,
    month: str,
    signer_name: str,
) -> None:
    """Sign the month's entries at the end of its last visit."""
    case = await authorize_case(session, PETRA, demo_case.id, "edit", allow_archived_edit=True)
    rows = (await get_service_month(session, case, month)).unsigned_rows
    if not rows:
        return
    signature_png = draw_signature(signer_name)
    request = ServiceRecordRequest.model_validate(
        {
            "id": build_demo_id(demo_case.name, month, "service record"),
            "caseId": case.id,
            "month": month,
            "signerName": signer_name,
            "entryVersions": json.dumps({str(row.entry_id): row.version for row in rows}),
            "signature": UploadFile(BytesIO(signature_png)),
        }
    )
    signed_at = dt.datetime.combine(rows[-1].date, rows[-1].end_time, ZoneInfo(TIMEZONE))
    await create_record(
        session, case, request, signature_png, settings.media_directory, signed_at=signed_at
    )
