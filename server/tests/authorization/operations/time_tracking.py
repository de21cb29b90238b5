from uuid import uuid4

from tests.authorization.table import AUTHENTICATED, MANAGERS, allow_callers
from tests.time_tracking.helpers import build_clock_in_body, build_session_body, create_site

OWNER_AND_MANAGERS = MANAGERS | {"assigned_worker"}


@allow_callers("POST /clock-events", AUTHENTICATED)
async def save_clock_event(scenario):
    site = await create_site((scenario.caller or scenario.worker).org_id)
    return {"url": "/clock-events", "json": build_clock_in_body(site, "2026-10-05 08:00")}


@allow_callers("PUT /work-sessions/{work_session_id}", OWNER_AND_MANAGERS)
async def save_work_session(scenario):
    body = build_session_body(scenario.worker, "2026-10-05 08:00", "2026-10-05 12:00")
    return {"url": f"/work-sessions/{uuid4()}", "json": body}


@allow_callers("POST /work-sessions/{work_session_id}/remove", OWNER_AND_MANAGERS)
async def remove_work_session(scenario):
    request = await save_work_session(scenario)
    await scenario.manager_client.put(**request)
    return {"url": f"{request['url']}/remove", "json": {"reason": "Wrong day"}}


@allow_callers("GET /me/time-account", AUTHENTICATED)
async def get_own_time_account(scenario):
    return {"url": "/me/time-account?month=2026-10"}


@allow_callers("GET /members/{user_id}/time-account", MANAGERS)
async def get_member_time_account(scenario):
    return {"url": f"/members/{scenario.worker.id}/time-account?month=2026-10"}


@allow_callers("GET /me/absences", AUTHENTICATED)
async def list_own_absences(scenario):
    return {"url": "/me/absences"}


@allow_callers("POST /members/{user_id}/absences", MANAGERS)
async def create_absence(scenario):
    body = {"kind": "vacation", "from": "2026-10-05", "to": "2026-10-09"}
    return {"url": f"/members/{scenario.worker.id}/absences", "json": body}


@allow_callers("DELETE /members/{user_id}/absences/{absence_id}", MANAGERS)
async def delete_absence(scenario):
    request = await create_absence(scenario)
    absence = (await scenario.manager_client.post(**request)).json()
    return {"url": f"{request['url']}/{absence['id']}"}
