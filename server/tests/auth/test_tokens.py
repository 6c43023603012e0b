from datetime import UTC, datetime, timedelta

import pytest


async def refresh_token(client):
    token = (await client.post("/auth/refresh")).json()["token"]
    return {"Authorization": f"Bearer {token}"}


async def test_refreshed_token_outlives_the_original(agent_client, advance_clock):
    advance_clock(timedelta(days=20))
    new_headers = await refresh_token(agent_client)
    advance_clock(timedelta(days=20))

    assert (await agent_client.get("/me", headers=new_headers)).status_code == 200


async def test_original_token_stays_valid_after_a_refresh(agent_client):
    await refresh_token(agent_client)

    assert (await agent_client.get("/me")).status_code == 200


async def test_refresh_is_due_after_half_the_lifetime(agent_client):
    response = await agent_client.post("/auth/refresh")

    delay = datetime.fromisoformat(response.json()["refreshAfter"]) - datetime.now(UTC)
    assert delay / timedelta(days=1) == pytest.approx(15, abs=0.01)


async def test_refresh_extends_the_stored_session(agent_client, advance_clock, run_sql):
    advance_clock(timedelta(days=20))

    await refresh_token(agent_client)

    [(expires_at,)] = await run_sql("SELECT expires_at FROM auth_sessions")
    assert expires_at > datetime.now(UTC) + timedelta(days=29)


async def test_sign_out_revokes_every_token_of_the_session(agent_client):
    new_headers = await refresh_token(agent_client)

    await agent_client.delete("/auth/session")

    assert (await agent_client.get("/me", headers=new_headers)).status_code == 401


async def test_sign_out_leaves_other_devices_signed_in(agent_client, factory, agent):
    other_device_headers = await factory.create_headers(agent)

    await agent_client.delete("/auth/session")

    assert (await agent_client.get("/me", headers=other_device_headers)).status_code == 200
