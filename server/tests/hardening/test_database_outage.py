import asyncio

import pytest
from sqlalchemy import text

from tests.factories import build_collection_input
from tests.processes import find_free_port, wait_until
from tests.responses import get_error
from tests.servers import open_client, start_app
from tests.tcp_proxy import proxy_database
from weighpoint import database

UNAVAILABLE = (503, "service_unavailable")
SHORT_TIMEOUT_SECONDS = 0.5
SELECT_BLOCKED_LEDGER_LOCK = text(
    "SELECT 1 FROM pg_locks WHERE relation = 'points_ledger'::regclass AND NOT granted"
)


@pytest.fixture
async def proxy(database_url):
    async with proxy_database(database_url) as proxy:
        yield proxy


@pytest.fixture
def environment(environment, proxy):
    return environment | {"DATABASE_URL": proxy.url}


@pytest.fixture
def short_timeouts(monkeypatch):
    monkeypatch.setattr(database, "STATEMENT_TIMEOUT_SECONDS", SHORT_TIMEOUT_SECONDS)


async def test_health_is_ok_with_a_database(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_pooled_and_new_connections_answer_503_in_an_outage(agent_client, proxy, path):
    await agent_client.get(path)
    proxy.disconnect()

    errors = [get_error(await agent_client.get(path)) for _ in range(3)]

    assert errors == [UNAVAILABLE] * 3


async def test_api_recovers_after_an_outage(agent_client, proxy, recycler):
    await asyncio.gather(*(agent_client.get("/me") for _ in range(5)))
    proxy.disconnect()
    await agent_client.get("/me")
    proxy.restore()

    response = await agent_client.post("/collections", json=build_collection_input(recycler))

    assert response.status_code == 201


async def test_api_starts_without_a_database(settings, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{find_free_port()}/weighpoint")

    async with start_app() as app, open_client(app) as client:
        assert get_error(await client.get("/health")) == UNAVAILABLE


@pytest.mark.usefixtures("short_timeouts")
@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_database_that_stops_answering_times_out(agent_client, proxy, path):
    await agent_client.get(path)
    proxy.freeze()

    async with asyncio.timeout(20):
        assert get_error(await agent_client.get(path)) == UNAVAILABLE


@pytest.mark.usefixtures("short_timeouts")
async def test_api_replaces_a_connection_that_stopped_answering(agent_client, proxy):
    await agent_client.get("/me")
    proxy.freeze()
    await agent_client.get("/me")

    assert (await agent_client.get("/me")).status_code == 200


@pytest.mark.usefixtures("short_timeouts")
async def test_statement_that_waits_for_a_console_lock_times_out(agent_client, recycler, engine):
    async with engine.begin() as console:
        await console.execute(text("SELECT FROM recyclers FOR UPDATE"))

        response = await agent_client.post("/collections", json=build_collection_input(recycler))

    assert get_error(response) == UNAVAILABLE


async def test_connection_lost_during_an_award_stores_nothing(
    agent_client, recycler, engine, proxy, run_sql
):
    async with engine.begin() as console:
        await console.execute(text("LOCK points_ledger"))
        upload = asyncio.create_task(
            agent_client.post("/collections", json=build_collection_input(recycler))
        )
        await wait_until(lambda: console.scalar(SELECT_BLOCKED_LEDGER_LOCK))
        proxy.disconnect()
        response = await upload

    assert get_error(response) == UNAVAILABLE
    assert await run_sql("SELECT id FROM collections") == []
