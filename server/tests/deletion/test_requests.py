import asyncio
from collections import Counter
from datetime import datetime, timedelta

import pytest
from pydantic import ValidationError

from weighpoint.deletion.settings import DeletionSettings


async def test_request_is_created_open(agent_client, agent):
    response = await agent_client.post("/deletion-requests")

    body = response.json()
    assert (response.status_code, body["agentId"], body["state"]) == (201, str(agent.id), "open")


async def test_request_is_due_after_14_days(agent_client):
    body = (await agent_client.post("/deletion-requests")).json()

    delay = datetime.fromisoformat(body["dueAt"]) - datetime.fromisoformat(body["requestedAt"])
    assert delay == timedelta(days=14)


async def test_repeat_returns_the_open_request(agent_client):
    first_response = await agent_client.post("/deletion-requests")

    response = await agent_client.post("/deletion-requests")

    assert (response.status_code, response.json()) == (200, first_response.json())


async def test_concurrent_requests_create_one(agent_client):
    responses = await asyncio.gather(*(agent_client.post("/deletion-requests") for _ in range(20)))

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 19}


async def test_me_states_the_due_time(agent_client):
    body = (await agent_client.post("/deletion-requests")).json()

    assert (await agent_client.get("/me")).json()["deletionDueAt"] == body["dueAt"]


async def test_suspended_unverified_agent_can_request_deletion(agent_client, run_sql):
    await run_sql("UPDATE agents SET status = 'suspended', kyc_status = 'not_started'")

    assert (await agent_client.post("/deletion-requests")).status_code == 201


async def test_administrator_gets_one_mail_per_request(agent_client, run_sql):
    await agent_client.post("/deletion-requests")
    await agent_client.post("/deletion-requests")

    assert await run_sql("SELECT subject FROM mail_outbox") == [
        ("Weighpoint: an agent requested data deletion",)
    ]


def test_delay_over_28_days_is_refused(settings, monkeypatch):
    monkeypatch.setenv("DELETION_DELAY_DAYS", "29")

    with pytest.raises(ValidationError, match="DELETION_DELAY_DAYS"):
        DeletionSettings()
