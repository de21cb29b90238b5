from fallnah.auth.service import create_sign_in_code
from tests.factories import session_factory


async def create_code(user):
    async with session_factory.begin() as session:
        return (await create_sign_in_code(session, user.id)).code


async def exchange_code(client, code, attempt_id=None):
    return await client.post("/auth/exchange", json={"code": code, "attemptId": attempt_id})


async def sign_in(client, user):
    """Exchange a new code, set the token on client and return the response body."""
    body = (await exchange_code(client, await create_code(user))).json()
    client.headers["Authorization"] = f"Bearer {body['token']}"
    return body


async def get_snapshot_status(client):
    return (await client.get("/sync/snapshot")).status_code
