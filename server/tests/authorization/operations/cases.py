from tests.authorization.table import MANAGERS, allow_callers
from tests.cases.bodies import build_case_body
from tests.factories import create_goal


@allow_callers("POST /cases", MANAGERS)
async def create_case(scenario):
    return {"url": "/cases", "json": build_case_body(scenario.case)}


@allow_callers("PUT /cases/{case_id}", MANAGERS)
async def update_case(scenario):
    return {"url": f"/cases/{scenario.case.id}", "json": build_case_body(scenario.case, version=1)}


@allow_callers("PATCH /cases/{case_id}/goals/{goal_id}", MANAGERS)
async def set_goal_achieved(scenario):
    goal = await create_goal(scenario.case)
    return {"url": f"/cases/{scenario.case.id}/goals/{goal.id}", "json": {"achieved": True}}


@allow_callers("POST /archive/search", MANAGERS | {"foreign_admin"})
async def search_archive(scenario):
    return {"url": "/archive/search", "json": {}}


@allow_callers("GET /cases/{case_id}/access-log", MANAGERS)
async def list_accesses(scenario):
    return {"url": f"/cases/{scenario.case.id}/access-log"}


@allow_callers("POST /cases/{case_id}/close", MANAGERS)
async def close_case(scenario):
    return {"url": f"/cases/{scenario.case.id}/close"}


@allow_callers("POST /cases/{case_id}/reopen", MANAGERS)
async def reopen_case(scenario):
    return {"url": f"/cases/{scenario.case.id}/reopen"}


@allow_callers("POST /cases/{case_id}/archive", MANAGERS)
async def archive_case(scenario):
    return {"url": f"/cases/{scenario.case.id}/archive"}


@allow_callers("POST /cases/{case_id}/restore", MANAGERS)
async def restore_case(scenario):
    return {"url": f"/cases/{scenario.case.id}/restore"}
