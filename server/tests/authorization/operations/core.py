from uuid import uuid4

from fallnah.auth.service import create_sign_in_code
from tests.authorization.table import (
    AUTHENTICATED,
    CASE_MEMBERS,
    EVERYONE,
    ORGANISATION_MEMBERS,
    allow_callers,
)
from tests.factories import build_entry_body, create_entry, session_factory


@allow_callers("GET /health", EVERYONE)
async def check_health(scenario):
    return {"url": "/health"}


@allow_callers("POST /auth/exchange", EVERYONE)
async def exchange_code(scenario):
    async with session_factory.begin() as session:
        invite = await create_sign_in_code(session, scenario.worker.id)
    return {"url": "/auth/exchange", "json": {"code": invite.code}}


@allow_callers("DELETE /auth/session", AUTHENTICATED)
async def delete_session(scenario):
    return {"url": "/auth/session"}


@allow_callers("GET /sync/snapshot", AUTHENTICATED)
async def get_snapshot(scenario):
    return {"url": "/sync/snapshot"}


@allow_callers("POST /cases/{case_id}/views", ORGANISATION_MEMBERS)
async def log_offline_view(scenario):
    body = {"id": str(uuid4()), "at": "2026-10-05T10:00:00Z"}
    return {"url": f"/cases/{scenario.case.id}/views", "json": body}


@allow_callers("GET /cases/{case_id}", CASE_MEMBERS)
async def get_case(scenario):
    return {"url": f"/cases/{scenario.case.id}"}


@allow_callers("GET /cases/{case_id}/entries", CASE_MEMBERS)
async def list_entries(scenario):
    return {"url": f"/cases/{scenario.case.id}/entries"}


@allow_callers("PUT /entries/{entry_id}", CASE_MEMBERS)
async def save_entry(scenario):
    return {"url": f"/entries/{uuid4()}", "json": build_entry_body(scenario.case)}


@allow_callers("DELETE /entries/{entry_id}", CASE_MEMBERS)
async def delete_entry(scenario):
    entry = await create_entry(scenario.case, scenario.worker)
    return {"url": f"/entries/{entry.id}?version=1"}


@allow_callers("GET /entries/{entry_id}/history", CASE_MEMBERS)
async def get_entry_history(scenario):
    entry = await create_entry(scenario.case, scenario.worker)
    return {"url": f"/entries/{entry.id}/history"}


@allow_callers("PUT /appointments/{appointment_id}", CASE_MEMBERS)
async def save_appointment(scenario):
    body = {
        "caseId": str(scenario.case.id),
        "workerId": str(scenario.worker.id),
        "start": "2026-10-05T10:00:00Z",
        "end": "2026-10-05T11:00:00Z",
    }
    return {"url": f"/appointments/{uuid4()}", "json": body}


@allow_callers("GET /cases/{case_id}/appointments", CASE_MEMBERS)
async def list_case_appointments(scenario):
    return {"url": f"/cases/{scenario.case.id}/appointments"}
