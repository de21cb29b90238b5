"""An API client that retries like the app's outbox."""

import asyncio
from collections import Counter
from typing import Any

import httpx

REQUEST_TIMEOUT_SECONDS = 15
RETRY_DELAY_SECONDS = 0.1
RECOVERY_TIMEOUT_SECONDS = 120

JsonObject = dict[str, Any]


class RetryingClient:
    """Repeats a request after a network error or a 503. Any other failure, 401 included, raises."""

    def __init__(self, origin: str, result_counts: Counter[str]) -> None:
        self.http = httpx.AsyncClient(
            base_url=origin, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        )
        self.result_counts = result_counts

    async def send_request(
        self,
        method: str,
        path: str,
        body: JsonObject | None = None,
        files: dict[str, bytes] | None = None,
    ) -> httpx.Response:
        content: JsonObject = {"data": body, "files": files} if files else {"json": body}
        async with asyncio.timeout(RECOVERY_TIMEOUT_SECONDS):
            while True:
                try:
                    response = await self.http.request(method, path, **content)
                except httpx.TransportError:
                    self.result_counts["network error"] += 1
                else:
                    self.result_counts[str(response.status_code)] += 1
                    if response.status_code != 503:
                        break
                await asyncio.sleep(RETRY_DELAY_SECONDS)
        if not response.is_success:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response

    async def fetch_json(
        self,
        method: str,
        path: str,
        body: JsonObject | None = None,
        files: dict[str, bytes] | None = None,
    ) -> JsonObject:
        return dict((await self.send_request(method, path, body, files)).json())

    async def sign_in(self, code: str) -> str:
        """Exchange code for the token of all later requests and return the user's id."""
        body = await self.fetch_json("POST", "/auth/exchange", {"code": code, "attemptId": "1"})
        self.http.headers["Authorization"] = f"Bearer {body['token']}"
        return str(body["user"]["id"])
