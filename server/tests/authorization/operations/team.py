from tests.authorization.operations.organisations import ALL_MANAGERS
from tests.authorization.table import MANAGERS, allow_callers


@allow_callers("POST /invites", ALL_MANAGERS)
async def create_invite(scenario):
    return {"url": "/invites", "json": {"displayName": "Jonas Weber", "role": "worker"}}


@allow_callers("POST /members/{user_id}/sign-in-code", MANAGERS)
async def replace_sign_in_code(scenario):
    return {"url": f"/members/{scenario.worker.id}/sign-in-code"}
