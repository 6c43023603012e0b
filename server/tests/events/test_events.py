import json

import pytest
from websockets.asyncio.client import connect

from tests.events.sockets import (
    INSERT_RATE,
    receive_close_code,
    receive_event,
    subscribe,
    wait_for_listeners,
)
from tests.processes import start_api_process, wait_until


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE agents SET status = 'suspended'",
        "UPDATE agents SET kyc_status = 'declined'",
        "UPDATE agents SET area = 'Zamalek'",
        "INSERT INTO deletion_requests (agent_id, due_at) SELECT id, now() FROM agents",
    ],
)
async def test_console_edit_sends_agent_changed(socket, run_sql, statement):
    await run_sql(statement)

    assert await receive_event(socket) == "agent_changed"


async def test_new_rate_sends_rates_changed(socket, run_sql):
    await run_sql(INSERT_RATE)

    assert await receive_event(socket) == "rates_changed"


async def test_suspended_agent_hears_of_reinstatement(events_url, token, run_sql):
    await run_sql("UPDATE agents SET status = 'suspended'")

    async with subscribe(events_url, token) as socket:
        await run_sql("UPDATE agents SET status = 'active'")

        assert await receive_event(socket) == "agent_changed"


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE agents SET status = 'suspended' WHERE full_name = 'Omar Adel'",
        "UPDATE agents SET kyc_checked_at = now()",
        "UPDATE agents SET status = status",
    ],
)
async def test_irrelevant_update_sends_nothing(socket, factory, run_sql, statement):
    await factory.create_agent(full_name="Omar Adel")

    await run_sql(statement)
    await run_sql(INSERT_RATE)

    assert await receive_event(socket) == "rates_changed"


async def test_change_reaches_the_sockets_of_every_worker_process(token, run_sql):
    async with start_api_process() as first_address, start_api_process() as second_address:
        await wait_for_listeners(run_sql, 2)
        async with (
            subscribe(f"ws://{first_address}/events", token) as first_socket,
            subscribe(f"ws://{second_address}/events", token) as second_socket,
        ):
            await run_sql("UPDATE agents SET status = 'suspended'")

            events = [await receive_event(first_socket), await receive_event(second_socket)]

    assert events == ["agent_changed", "agent_changed"]


@pytest.mark.parametrize(
    "frame", ['{"token": "forged"}', '{"token": 1}', '{"token": "\\ud800"}', "[]", "text", b"\xff"]
)
async def test_bad_first_frame_closes_with_4401(events_url, frame):
    async with connect(events_url) as socket:
        await socket.send(frame)

        assert await receive_close_code(socket) == 4401


async def test_revoked_token_closes_with_4401(events_url, token, run_sql):
    await run_sql("DELETE FROM auth_sessions")

    async with connect(events_url) as socket:
        await socket.send(json.dumps({"token": token}))

        assert await receive_close_code(socket) == 4401


async def test_late_token_closes_with_try_again_later(events_url, monkeypatch):
    monkeypatch.setattr("weighpoint.events.router.TOKEN_TIMEOUT_SECONDS", 0.05)

    async with connect(events_url) as socket:
        assert await receive_close_code(socket) == 1013


async def test_sign_out_closes_its_socket(socket, client, token):
    await client.delete("/auth/session", headers={"Authorization": f"Bearer {token}"})

    assert await receive_close_code(socket) == 4401


async def test_sign_out_on_another_phone_keeps_the_socket(socket, agent_client, run_sql):
    await agent_client.delete("/auth/session")
    await run_sql(INSERT_RATE)

    assert await receive_event(socket) == "rates_changed"


async def test_closed_socket_is_unsubscribed(socket, app):
    assert app.state.event_hub.queues_by_topic

    await socket.close()

    await wait_until(lambda: not app.state.event_hub.queues_by_topic)
