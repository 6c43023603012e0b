import asyncio
from uuid import uuid4

import pytest

from tests.processes import wait_until
from tests.responses import get_error


@pytest.fixture
def environment(environment):
    return environment | {"RETURN_URLS": "weighpoint://return,weighpoint-beta://return"}


async def test_start_returns_the_hosted_page(start_verification):
    response = await start_verification()

    assert response.json() == {"sessionId": "770001", "url": "https://verify.example.org/770001"}


async def test_started_agent_is_pending_and_can_resume(session_id, get_profile):
    profile = await get_profile()

    assert (profile["kycStatus"], profile["kycCanResume"]) == ("pending", True)


async def test_open_session_is_resumed(session_id, start_verification):
    assert (await start_verification()).json()["sessionId"] == session_id


async def test_expired_session_is_replaced(session_id, start_verification, fake_provider):
    fake_provider.set_state(session_id, "expired")

    assert (await start_verification()).json()["sessionId"] != session_id


async def test_retry_clears_the_decline_reason(
    session_id, start_verification, fake_provider, factory, agent
):
    fake_provider.set_state(session_id, "declined", "Blurry photo")

    await start_verification()

    assert (await factory.reload(agent)).kyc_decline_reason is None


@pytest.mark.parametrize(
    ("state", "code"), [("approved", "kyc_already_approved"), ("in_review", "kyc_in_review")]
)
async def test_submitted_session_returns_409(
    session_id, start_verification, fake_provider, state, code
):
    fake_provider.set_state(session_id, state)

    assert get_error(await start_verification()) == (409, code)


async def test_suspended_agent_gets_403(start_verification, run_sql):
    await run_sql("UPDATE agents SET status = 'suspended'")

    assert get_error(await start_verification()) == (403, "agent_suspended")


async def test_unlisted_return_url_is_refused(start_verification):
    response = await start_verification("https://other.example.org")

    assert get_error(response) == (422, "return_url_not_allowed")


async def test_provider_failure_returns_502(start_verification, fake_provider):
    fake_provider.failure_status = 500

    assert get_error(await start_verification()) == (502, "kyc_provider_unavailable")


async def test_provider_failure_changes_nothing(start_verification, fake_provider, get_profile):
    profile = await get_profile()
    fake_provider.failure_status = 500

    await start_verification()

    assert await get_profile() == profile


async def test_silent_provider_leaves_connections_for_other_requests(
    client, factory, fake_provider, settings
):
    fake_provider.is_responding.clear()
    requests = []
    for _ in range(settings.database_pool_size * 2):
        headers = await factory.create_headers(await factory.create_agent(kyc_status="declined"))
        request = client.post(
            "/kyc/session", json={"returnUrl": "weighpoint://return"}, headers=headers
        )
        requests.append(asyncio.create_task(request))
    await wait_until(lambda: fake_provider.request_count >= 2)

    response = await client.get("/health")
    is_any_request_done = any(request.done() for request in requests)
    fake_provider.is_responding.set()
    await asyncio.gather(*requests)

    assert (response.status_code, is_any_request_done) == (200, False)


async def test_return_redirects_to_the_app(session_id, fake_provider, client):
    response = await client.get(fake_provider.sessions[session_id].return_url)

    assert (response.status_code, response.headers["Location"]) == (303, "weighpoint://return")


async def test_return_redirects_to_the_app_that_resumed(
    session_id, start_verification, fake_provider, client
):
    await start_verification("weighpoint-beta://return")

    response = await client.get(fake_provider.sessions[session_id].return_url)

    assert response.headers["Location"] == "weighpoint-beta://return"


async def test_return_of_an_unknown_attempt_returns_404(client):
    response = await client.get("/kyc/return", params={"attempt": str(uuid4())})

    assert get_error(response) == (404, "not_found")
