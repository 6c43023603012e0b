"""Behavior that all routes share: error bodies, the body limit, CORS and commit order."""

import json

import pytest

from tests.factories import build_collection_input
from tests.responses import get_error
from tests.servers import open_client, start_app

BODY_LIMIT_BYTES = 256 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
ORIGIN_HEADERS = {"Origin": "https://app.example.org"}


async def test_unknown_path_returns_our_error_body(client):
    assert get_error(await client.get("/unknown")) == (404, "not_found")


async def test_unknown_method_returns_our_error_body(client):
    assert get_error(await client.put("/me")) == (405, "method_not_allowed")


async def test_responses_are_not_cacheable(agent_client):
    assert (await agent_client.get("/me")).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize(
    ("size_bytes", "expected"),
    [(BODY_LIMIT_BYTES, (201, None)), (BODY_LIMIT_BYTES + 1, (413, "payload_too_large"))],
)
async def test_body_limit_is_256_kb(agent_client, recycler, size_bytes, expected):
    body = json.dumps(build_collection_input(recycler)).ljust(size_bytes)

    response = await agent_client.post("/collections", content=body, headers=JSON_HEADERS)

    assert get_error(response) == expected


@pytest.mark.parametrize(
    ("headers", "expected_chunk_count"), [({"Content-Length": "1024000"}, 0), ({}, 257)]
)
async def test_oversized_body_is_not_read_past_the_limit(client, headers, expected_chunk_count):
    chunk_count = 0

    async def generate_chunks():
        nonlocal chunk_count
        while chunk_count < 1000:
            chunk_count += 1
            yield b" " * 1024

    response = await client.post("/collections", content=generate_chunks(), headers=headers)

    assert (get_error(response), chunk_count) == ((413, "payload_too_large"), expected_chunk_count)


async def test_cors_is_closed_by_default(client):
    response = await client.get("/health", headers=ORIGIN_HEADERS)

    assert "Access-Control-Allow-Origin" not in response.headers


async def test_configured_origin_can_read_errors_and_their_date(
    settings, session_factory, monkeypatch
):
    monkeypatch.setenv("CORS_ORIGINS", ORIGIN_HEADERS["Origin"])

    async with start_app() as app, open_client(app) as client:
        response = await client.get("/me", headers=ORIGIN_HEADERS)

    assert response.headers["Access-Control-Allow-Origin"] == ORIGIN_HEADERS["Origin"]
    assert "Date, Retry-After" in response.headers["Access-Control-Expose-Headers"]


@pytest.fixture
async def failing_commits(run_sql):
    """Make the commit of a ledger entry or a deletion request fail."""
    await run_sql("""
        CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE EXCEPTION 'commit refused'; END $$
    """)
    for table_name in ("points_ledger", "deletion_requests"):
        await run_sql(f"""
            CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON {table_name}
            INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
        """)
    yield
    await run_sql("DROP FUNCTION fail_commit CASCADE")


@pytest.mark.usefixtures("failing_commits")
@pytest.mark.parametrize("path", ["/collections", "/deletion-requests"])
async def test_failed_commit_is_not_reported_as_success(agent_client, recycler, path):
    response = await agent_client.post(path, json=build_collection_input(recycler))

    assert get_error(response) == (500, "internal_error")
