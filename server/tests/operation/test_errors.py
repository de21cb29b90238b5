from contextlib import contextmanager
from unittest.mock import AsyncMock
from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import make_url, select, text

from dev.databases import replace_database_name
from fallnah.database import begin_standalone_transaction, create_database_engine
from fallnah.entries import service as entry_service
from fallnah.models.entries import Entry
from fallnah.request_limits import MAX_JSON_BYTES
from tests.entries.requests import put_entry
from tests.factories import fetch_all

CASE_CONTENT = "Verdacht auf Vernachlässigung"
DEFERRED_CONSTRAINT_VIOLATION = [
    "CREATE TEMPORARY TABLE duplicates (value text UNIQUE DEFERRABLE INITIALLY DEFERRED)",
    f"INSERT INTO duplicates VALUES ('{CASE_CONTENT}'), ('{CASE_CONTENT}')",
]


def assert_error_response(response, expected_status, expected_code):
    assert response.status_code == expected_status
    assert set(response.json()) == {"code", "message"}
    assert response.json()["code"] == expected_code
    assert response.headers["Cache-Control"] == "no-store"
    assert response.headers["X-Request-Id"]


@contextmanager
def replace_engine(app, database_url):
    original_engine, app.state.engine = app.state.engine, create_database_engine(database_url)
    try:
        yield
    finally:
        app.state.engine = original_engine


def execute_after_save(monkeypatch, statements):
    """Append statements to the transaction of `PUT /entries/{id}`."""
    save_entry = entry_service.save_entry

    async def save_entry_and_execute(session, *arguments):
        entry = await save_entry(session, *arguments)
        for statement in statements:
            await session.execute(text(statement))
        return entry

    monkeypatch.setattr(entry_service, "save_entry", save_entry_and_execute)


@pytest.mark.parametrize("path", ["/health", "/sync/snapshot"])
async def test_successful_response_is_not_cacheable(worker_client, path):
    response = await worker_client.get(path)

    assert (response.status_code, response.headers["Cache-Control"]) == (200, "no-store")


async def test_missing_token_is_401(anonymous_client):
    assert_error_response(await anonymous_client.get("/sync/snapshot"), 401, "unauthenticated")


async def test_unknown_id_is_403(manager_client):
    assert_error_response(await manager_client.get(f"/cases/{uuid4()}"), 403, "no_access")


async def test_unknown_path_is_404(worker_client):
    assert_error_response(await worker_client.get("/unknown"), 404, "not_found")


async def test_unknown_method_is_405(worker_client):
    assert_error_response(await worker_client.post("/health"), 405, "method_not_allowed")


async def test_oversized_content_length_is_413(worker_client):
    response = await worker_client.put(f"/entries/{uuid4()}", content=bytes(MAX_JSON_BYTES + 1))

    assert_error_response(response, 413, "content_too_large")


async def test_oversized_chunked_body_is_413(worker_client):
    async def generate_chunks():
        yield bytes(MAX_JSON_BYTES)
        yield bytes(1)

    response = await worker_client.put(f"/entries/{uuid4()}", content=generate_chunks())

    assert_error_response(response, 413, "content_too_large")


@pytest.mark.parametrize("content", ["", "{", "[]", '{"lat": NaN}', '{"caseId": "\\ud83d"}'])
async def test_malformed_body_is_422(worker_client, content):
    response = await worker_client.put(
        f"/entries/{uuid4()}", content=content, headers={"Content-Type": "application/json"}
    )

    assert_error_response(response, 422, "invalid_input")


async def test_validation_message_names_a_numeric_value(worker_client, case):
    response = await put_entry(worker_client, uuid4(), case, durationMinutes=50)

    assert response.json()["message"].endswith("multiple of 15, got 50")


@pytest.mark.parametrize(
    "fields",
    [
        {"text": "4711" * 2501},
        {"text": "4711\x00"},
        {"text": ["4711"]},
        {"text": 4711},
        {"text": "4711", "durationMinutes": 50},
        {"place": "4711" * 51},
    ],
)
async def test_validation_message_never_echoes_text(worker_client, case, fields):
    response = await put_entry(worker_client, uuid4(), case, **fields)

    assert response.status_code == 422
    assert "4711" not in response.text


async def test_missing_field_does_not_echo_the_body(worker_client):
    response = await worker_client.put(f"/entries/{uuid4()}", json={"text": CASE_CONTENT})

    assert response.status_code == 422
    assert CASE_CONTENT not in response.text


@pytest.mark.parametrize("path", ["/health", "/sync/snapshot"])
async def test_unreachable_database_is_503(app, worker_client, tmp_path, path):
    with replace_engine(app, f"postgresql:///absent?host={tmp_path}"):
        response = await worker_client.get(path)

    assert_error_response(response, 503, "unavailable")


async def test_refused_database_connection_is_503(app, worker_client, settings):
    database_url = replace_database_name(settings.database_url, f"fallnah_test_{uuid4().hex}")
    with replace_engine(app, database_url):
        response = await worker_client.get("/sync/snapshot")

    assert_error_response(response, 503, "unavailable")


async def test_connection_lost_during_a_write_is_503(worker_client, case, monkeypatch):
    execute_after_save(monkeypatch, ["SELECT pg_terminate_backend(pg_backend_pid())"])

    assert_error_response(await put_entry(worker_client, uuid4(), case), 503, "unavailable")


async def test_constraint_violation_at_commit_is_500(worker_client, case, monkeypatch):
    execute_after_save(monkeypatch, DEFERRED_CONSTRAINT_VIOLATION)

    assert_error_response(
        await put_entry(worker_client, uuid4(), case), 500, "internal_server_error"
    )
    assert await fetch_all(select(Entry).where(Entry.case_id == case.id)) == []


async def test_database_error_is_logged_without_row_values(
    worker_client, case, monkeypatch, caplog
):
    execute_after_save(monkeypatch, DEFERRED_CONSTRAINT_VIOLATION)

    await put_entry(worker_client, uuid4(), case)

    assert "SQLSTATE 23505" in caplog.text
    assert CASE_CONTENT not in caplog.text


async def test_unexpected_exception_is_500(app, worker_client, case, monkeypatch):
    monkeypatch.setattr(entry_service, "save_entry", AsyncMock(side_effect=RuntimeError))
    client = AsyncClient(
        transport=ASGITransport(app, raise_app_exceptions=False),
        base_url="http://localhost",
        headers=worker_client.headers,
    )

    assert_error_response(await put_entry(client, uuid4(), case), 500, "internal_server_error")


async def test_database_url_may_contain_sslmode(settings):
    url = make_url(settings.database_url).update_query_dict({"sslmode": "prefer"})

    async with begin_standalone_transaction(url.render_as_string(hide_password=False)) as session:
        assert await session.scalar(select(1)) == 1
