"""Live updates: a WebSocket that names changed topics and carries no content.

The client sends `{"token": ...}`. The server answers `{"type": "ready"}`, then sends
`{"type": "change", "topic": ...}` and `{"type": "heartbeat"}`. Changes from before `ready` are not
delivered, so the client refetches on `ready`.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from fastapi.websockets import WebSocketState
from pydantic import ValidationError

from fallnah.access.caller import Caller
from fallnah.auth.tokens import authenticate_token
from fallnah.changes import Change
from fallnah.database import STORAGE_ERRORS, begin_transaction
from fallnah.errors import UnauthenticatedError
from fallnah.schemas import ApiModel
from fallnah.sync.listener import ChangeListener, Subscription, SubscriptionClosedError

router = APIRouter()

TOKEN_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
# Signs the app out, like status 401.
CLOSE_CODE_UNAUTHENTICATED = 4401


class TokenMessage(ApiModel):
    token: str


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.accept()
        token = await receive_token(websocket)
        try:
            await serve_subscription(websocket, token)
        except UnauthenticatedError:
            await close_websocket(websocket, CLOSE_CODE_UNAUTHENTICATED)
        except (SubscriptionClosedError, *STORAGE_ERRORS):
            await close_websocket(websocket, status.WS_1013_TRY_AGAIN_LATER)


async def receive_token(websocket: WebSocket) -> str:
    try:
        async with asyncio.timeout(TOKEN_TIMEOUT_SECONDS):
            message = await websocket.receive()
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return TokenMessage.model_validate_json(message.get("text") or "").token
    except (TimeoutError, ValidationError):
        reason = f"expected a JSON object with token within {TOKEN_TIMEOUT_SECONDS} s"
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, reason) from None


async def serve_subscription(websocket: WebSocket, token: str) -> None:
    caller = await load_caller(websocket, token)
    listener: ChangeListener = websocket.app.state.change_listener
    async with listener.open_subscription(caller.org_id) as subscription:
        disconnect_task = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect_task.add_done_callback(lambda _: subscription.close())
        try:
            await websocket.send_json({"type": "ready"})
            await forward_changes(websocket, subscription, token, caller)
        finally:
            disconnect_task.cancel()


async def forward_changes(
    websocket: WebSocket, subscription: Subscription, token: str, caller: Caller
) -> None:
    """Send changes and heartbeats. The session and the role are reloaded before each send."""
    loop = asyncio.get_running_loop()
    while True:
        heartbeat_deadline = loop.time() + HEARTBEAT_INTERVAL_SECONDS
        while loop.time() < heartbeat_deadline:
            subscription.restrict_to_recipient(None if caller.is_manager else caller.id)
            changes = await subscription.receive_changes(heartbeat_deadline)
            # A `team` change can be a promotion, which makes caller one of its recipients.
            if any(change.topic == "team" or is_recipient(caller, change) for change in changes):
                caller = await load_caller(websocket, token)
            for change in changes:
                if is_recipient(caller, change):
                    await websocket.send_json({"type": "change", "topic": change.topic})
        caller = await load_caller(websocket, token)
        await websocket.send_json({"type": "heartbeat"})


def is_recipient(caller: Caller, change: Change) -> bool:
    return caller.is_manager or change.is_addressed_to(caller.id)


async def load_caller(websocket: WebSocket, token: str) -> Caller:
    """Authenticate in a transaction of its own, so that an idle socket holds no connection."""
    state = websocket.app.state
    async with begin_transaction(state.engine) as session:
        return await authenticate_token(session, token, state.settings.jwt_secret)


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while websocket.client_state == WebSocketState.CONNECTED:
        await websocket.receive()


async def close_websocket(websocket: WebSocket, close_code: int) -> None:
    if websocket.client_state == WebSocketState.CONNECTED:
        await websocket.close(close_code)
