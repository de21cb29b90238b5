from tests.authorization.operations.organisations import ALL_MANAGERS
from tests.authorization.table import AUTHENTICATED, MANAGERS, allow_callers


@allow_callers("POST /invites", ALL_MANAGERS)
async def create_invite(scenario):
    return {"url": "/invites", "json": {"displayName": "Jonas Weber", "role": "worker"}}


@allow_callers("POST /members/{user_id}/sign-in-code", MANAGERS)
async def replace_sign_in_code(scenario):
    return {"url": f"/members/{scenario.worker.id}/sign-in-code"}


@allow_callers("GET /me/hours", AUTHENTICATED)
async def get_own_hours(scenario):
    return {"url": "/me/hours?month=2026-10"}


@allow_callers("GET /team/hours", ALL_MANAGERS)
async def get_team_hours(scenario):
    return {"url": "/team/hours?month=2026-10"}


@allow_callers("GET /team/unattended-visits", ALL_MANAGERS)
async def list_unattended_visits(scenario):
    return {"url": "/team/unattended-visits"}


@allow_callers("GET /team", ALL_MANAGERS)
async def get_team(scenario):
    return {"url": "/team?month=2026-10"}


@allow_callers("GET /members/{user_id}", MANAGERS)
async def get_member(scenario):
    return {"url": f"/members/{scenario.worker.id}"}


@allow_callers("GET /members/{user_id}/hours", MANAGERS)
async def get_member_hours(scenario):
    return {"url": f"/members/{scenario.worker.id}/hours?month=2026-10"}


@allow_callers("GET /members/{user_id}/undocumented-visits", MANAGERS)
async def list_member_undocumented_visits(scenario):
    return {"url": f"/members/{scenario.worker.id}/undocumented-visits"}


@allow_callers("PATCH /members/{user_id}", MANAGERS)
async def update_member(scenario):
    return {"url": f"/members/{scenario.worker.id}", "json": {"hourlyRateCents": 3200}}


@allow_callers("PUT /members/{user_id}/role", {"admin"})
async def change_role(scenario):
    return {"url": f"/members/{scenario.worker.id}/role", "json": {"role": "manager"}}


@allow_callers("POST /members/{user_id}/deactivate", MANAGERS)
async def deactivate_member(scenario):
    return {"url": f"/members/{scenario.worker.id}/deactivate"}


@allow_callers("POST /members/{user_id}/reactivate", MANAGERS)
async def reactivate_member(scenario):
    return {"url": f"/members/{scenario.worker.id}/reactivate"}


@allow_callers("POST /members/{user_id}/targets", MANAGERS)
async def save_target(scenario):
    return {"url": f"/members/{scenario.worker.id}/targets", "json": {"weeklyMinutes": 2340}}


@allow_callers("DELETE /members/{user_id}/targets/{target_id}", MANAGERS)
async def delete_target(scenario):
    request = await save_target(scenario)
    [target] = (await scenario.manager_client.post(**request)).json()["targets"]
    return {"url": f"{request['url']}/{target['id']}"}
