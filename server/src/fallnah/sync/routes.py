import hashlib
from functools import partial
from typing import Annotated
from uuid import UUID

import brotli
from fastapi import APIRouter, Header, Response
from pydantic_core import to_json

from fallnah.access.log import log_access, log_access_and_encode
from fallnah.auth.dependencies import CurrentCaller
from fallnah.database import DatabaseSession
from fallnah.sync import service
from fallnah.sync.schemas import OfflineViewRequest, OfflineViewResponse, SnapshotResponse
from fallnah.sync.snapshot import build_snapshot

# The lowest quality that keeps a worker's snapshot under 100 kB. Other responses use the cheaper
# GZipMiddleware, which leaves an encoded body unchanged.
BROTLI_QUALITY = 5

router = APIRouter(tags=["sync"])


@router.get(
    "/sync/snapshot",
    response_model=SnapshotResponse,
    responses={304: {"description": "The snapshot still matches If-None-Match."}},
)
async def get_snapshot(
    session: DatabaseSession,
    caller: CurrentCaller,
    if_none_match: Annotated[str | None, Header()] = None,
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    snapshot = await build_snapshot(session, caller)
    body = to_json(snapshot, by_alias=True)
    headers = {"ETag": f'W/"{hashlib.sha256(body).hexdigest()}"'}
    if if_none_match == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    case_ids = service.collect_case_ids(snapshot)
    if "br" in map(str.strip, accept_encoding.split(",")):
        compress_body = partial(brotli.compress, body, quality=BROTLI_QUALITY)
        body = await log_access_and_encode(session, caller, case_ids, "sync", compress_body)
        headers |= {"Content-Encoding": "br", "Vary": "Accept-Encoding"}
    else:
        await log_access(session, caller, case_ids, "sync")
    return Response(body, headers=headers, media_type="application/json")


@router.post("/cases/{case_id}/views")
async def log_offline_view(
    case_id: UUID, body: OfflineViewRequest, session: DatabaseSession, caller: CurrentCaller
) -> OfflineViewResponse:
    await service.log_offline_view(session, caller, case_id, body)
    return OfflineViewResponse(id=body.id)
