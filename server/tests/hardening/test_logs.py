import json

import httpx2
import pytest

from tests.factories import build_collection_input
from tests.servers import serve_on_loopback
from weighpoint.logs import configure_logging


@pytest.fixture
def read_log(capsys, app):
    """Return the records that were logged since start-up."""
    capsys.readouterr()
    return lambda: [json.loads(line) for line in capsys.readouterr().out.splitlines()]


async def test_request_is_logged_under_the_id_in_its_response(agent_client, agent, read_log):
    response = await agent_client.get("/recyclers/ABCDEFGHIJKL")

    [record] = read_log()
    assert record.items() >= {
        ("request_id", response.headers["X-Request-ID"]),
        ("agent_id", str(agent.id)),
        ("route", "/recyclers/{recycler_id}"),
        ("status", 404),
        ("error_code", "recycler_not_found"),
    }


async def test_log_of_a_rejection_holds_no_coordinates(agent_client, factory, read_log):
    recycler = await factory.create_recycler(status="blocked")
    collection = build_collection_input(recycler, lat=30.0444196, lng=31.2357116)

    await agent_client.post("/collections", json=collection)

    log = str(read_log())
    assert collection["id"] in log
    assert "0444196" not in log


@pytest.fixture
async def failing_inserts(run_sql):
    """Make PostgreSQL refuse collections with an error that quotes the row."""
    await run_sql("ALTER TABLE collections ADD CONSTRAINT always_false CHECK (false)")
    yield
    await run_sql("ALTER TABLE collections DROP CONSTRAINT always_false")


@pytest.mark.usefixtures("failing_inserts")
async def test_log_of_a_database_error_names_it_without_the_row(agent_client, recycler, read_log):
    collection = build_collection_input(recycler, lat=30.0444196, lng=31.2357116)

    await agent_client.post("/collections", json=collection)

    log = str(read_log())
    assert "CheckViolationError" in log
    assert "0444196" not in log


async def test_uvicorn_and_the_http_client_log_no_query_string(app, settings, read_log):
    configure_logging(settings.log_level)

    async with serve_on_loopback(app) as url, httpx2.AsyncClient(trust_env=False) as client:
        await client.get(f"{url}/auth/callback?state=unknown&code=provider-code")

    log = str(read_log())
    assert "/auth/callback" in log
    assert "provider-code" not in log
