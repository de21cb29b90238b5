import hashlib
from typing import Annotated
from uuid import UUID

import brotli
from fastapi import APIRouter, Header, Response
from fastapi.concurrency import run_in_threadpool

from fallnah.access.log import log_access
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
    body = snapshot.model_dump_json(by_alias=True).encode()
    headers = {"ETag": f'W/"{hashlib.sha256(body).hexdigest()}"'}
    if if_none_match == headers["ETag"]:
        return Response(status_code=304, headers=headers)
    if "br" in map(str.strip, accept_encoding.split(",")):
        body = await run_in_threadpool(brotli.compress, body, quality=BROTLI_QUALITY)
        headers |= {"Content-Encoding": "br", "Vary": "Accept-Encoding"}
    await log_access(session, caller, service.collect_case_ids(snapshot), "sync")
    return Response(body, headers=headers, media_type="application/json")


@router.post("/cases/{case_id}/views")
async def log_offline_view(
    case_id: UUID, body: OfflineViewRequest, session: DatabaseSession, caller: CurrentCaller
) -> OfflineViewResponse:
    await service.log_offline_view(session, caller, case_id, body)
    return OfflineViewResponse(id=body.id)
