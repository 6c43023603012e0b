"""The socket stays open while the worker's database connections drop and return."""

import json

import pytest
from websockets.asyncio.client import connect

from tests.events.sockets import INSERT_RATE, LISTENER_FILTER, receive_close_code, receive_event
from tests.tcp_proxy import proxy_database

ALL_CHANGES = {"agent_changed", "rates_changed"}


@pytest.fixture
async def database_proxy(database_url):
    async with proxy_database(database_url) as proxy:
        yield proxy


@pytest.fixture
def environment(environment, database_proxy, monkeypatch):
    monkeypatch.setattr("weighpoint.events.listener.HEARTBEAT_INTERVAL_SECONDS", 0.2)
    return environment | {"DATABASE_URL": database_proxy.url}


async def receive_recovery_events(socket):
    return {await receive_event(socket), await receive_event(socket)}


async def test_events_resume_after_postgresql_terminates_the_listener(socket, run_sql):
    await run_sql(f"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE {LISTENER_FILTER}")
    await receive_recovery_events(socket)

    await run_sql(INSERT_RATE)

    assert await receive_event(socket) == "rates_changed"


async def test_app_is_told_to_refetch_after_an_outage(socket, database_proxy):
    database_proxy.disconnect()
    database_proxy.restore()

    assert await receive_recovery_events(socket) == ALL_CHANGES


async def test_first_refetch_returns_the_change_made_during_the_outage(
    socket, database_proxy, run_sql, agent_client
):
    database_proxy.disconnect()
    await run_sql("UPDATE agents SET status = 'suspended'")
    database_proxy.restore()

    await receive_recovery_events(socket)

    assert (await agent_client.get("/me")).json()["status"] == "suspended"


async def test_silent_connection_is_replaced(socket, database_proxy):
    database_proxy.freeze()

    assert await receive_recovery_events(socket) == ALL_CHANGES


async def test_new_socket_is_told_to_try_later_during_an_outage(events_url, token, database_proxy):
    database_proxy.disconnect()

    async with connect(events_url) as socket:
        await socket.send(json.dumps({"token": token}))

        assert await receive_close_code(socket) == 1013
