import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest

from tests.responses import get_error
from tests.servers import open_client, start_app


@pytest.fixture
async def first_attempt_time(start_verification, fake_provider, time_machine):
    """Use up the attempts, one an hour, and stop the clock an hour after the third."""
    fake_provider.initial_state = "declined"
    start_time = datetime.now(UTC)
    time_machine.move_to(start_time, tick=False)
    for _ in range(3):
        await start_verification()
        time_machine.shift(timedelta(hours=1))
    return start_time


@pytest.fixture
async def start_concurrently(app, factory, agent):
    """Send 20 requests at once to two API workers."""
    headers = await factory.create_headers(agent)
    body = {"returnUrl": "weighpoint://return"}
    async with (
        start_app() as second_app,
        open_client(app, headers) as first_client,
        open_client(second_app, headers) as second_client,
    ):
        clients = [first_client, second_client] * 10
        yield lambda: asyncio.gather(
            *(client.post("/kyc/session", json=body) for client in clients)
        )


async def test_start_counts_one_attempt(session_id, get_profile):
    profile = await get_profile()

    assert (profile["kycRemainingAttemptCount"], profile["kycRetryAt"]) == (2, None)


async def test_resuming_counts_no_attempt(session_id, start_verification, get_profile):
    await start_verification()

    assert (await get_profile())["kycRemainingAttemptCount"] == 2


async def test_fourth_attempt_returns_429(first_attempt_time, start_verification):
    assert get_error(await start_verification()) == (429, "kyc_attempts_exceeded")


async def test_retry_after_ends_with_the_oldest_attempts_window(
    first_attempt_time, start_verification
):
    assert (await start_verification()).headers["Retry-After"] == str(21 * 3600)


async def test_profile_states_the_retry_time(first_attempt_time, get_profile):
    retry_at = datetime.fromisoformat((await get_profile())["kycRetryAt"])

    assert retry_at == first_attempt_time + timedelta(hours=24)


async def test_window_frees_one_attempt_at_a_time(
    first_attempt_time, start_verification, time_machine
):
    time_machine.move_to(first_attempt_time + timedelta(hours=24), tick=False)

    responses = [await start_verification(), await start_verification()]

    assert [response.status_code for response in responses] == [200, 429]


async def test_third_session_can_still_be_resumed(
    first_attempt_time, start_verification, fake_provider
):
    fake_provider.set_state("770003", "open")

    assert (await start_verification()).json()["sessionId"] == "770003"


async def test_limit_is_per_agent(first_attempt_time, factory, client):
    headers = await factory.create_headers(await factory.create_agent(kyc_status="not_started"))

    assert (await client.get("/me", headers=headers)).json()["kycRemainingAttemptCount"] == 3


async def test_concurrent_requests_share_one_session(start_concurrently):
    responses = await start_concurrently()

    assert Counter(response.json()["sessionId"] for response in responses) == {"770001": 20}


async def test_concurrent_requests_cannot_exceed_the_limit(start_concurrently, fake_provider):
    fake_provider.initial_state = "declined"

    for _ in range(5):
        await start_concurrently()

    assert fake_provider.created_count == 3
