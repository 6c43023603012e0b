import asyncio
from datetime import timedelta

import pytest

from tests.processes import wait_until
from weighpoint.kyc.tasks import poll_pending_verifications


@pytest.fixture
def run_polling_job(app):
    return lambda: poll_pending_verifications(app.state.session_factory, app.state.kyc_provider)


@pytest.mark.parametrize(
    ("state", "kyc_status", "can_resume"),
    [
        ("open", "pending", True),
        ("in_review", "pending", False),
        ("approved", "approved", False),
        ("declined", "declined", False),
        ("expired", "not_started", False),
        ("a status word that is not mapped", "pending", True),
    ],
)
async def test_me_applies_the_provider_state(
    session_id, fake_provider, get_profile, state, kyc_status, can_resume
):
    fake_provider.set_state(session_id, state)

    profile = await get_profile()

    assert (profile["kycStatus"], profile["kycCanResume"]) == (kyc_status, can_resume)


async def test_me_shows_the_decline_reason(session_id, fake_provider, get_profile):
    fake_provider.set_state(session_id, "declined", "Blurry photo")

    assert (await get_profile())["kycDeclineReason"] == "Blurry photo"


async def test_me_answers_while_the_provider_is_down(session_id, fake_provider, get_profile):
    fake_provider.failure_status = 503

    assert (await get_profile())["kycStatus"] == "pending"


async def test_concurrent_polls_make_one_provider_call(session_id, fake_provider, get_profile):
    fake_provider.request_count = 0

    await asyncio.gather(*(get_profile() for _ in range(10)))

    assert fake_provider.request_count == 1


async def test_me_asks_again_at_the_next_poll(
    session_id, fake_provider, get_profile, advance_clock
):
    await get_profile()
    fake_provider.set_state(session_id, "approved")
    advance_clock(timedelta(seconds=5))

    assert (await get_profile())["kycStatus"] == "approved"


async def test_return_from_the_hosted_page_lifts_the_throttle(
    session_id, fake_provider, get_profile, client
):
    await get_profile()
    fake_provider.set_state(session_id, "approved")

    await client.get(fake_provider.sessions[session_id].return_url)

    assert (await get_profile())["kycStatus"] == "approved"


async def test_session_reopened_after_review_can_be_resumed(
    session_id, fake_provider, get_profile, start_verification
):
    fake_provider.set_state(session_id, "in_review")
    await get_profile()
    fake_provider.set_state(session_id, "open")

    assert (await start_verification()).json()["url"] == "https://verify.example.org/770001"


@pytest.mark.parametrize(
    ("assignment", "expected"),
    [("kyc_status = 'declined'", "declined"), ("kyc_session_id = 'newer'", "pending")],
)
async def test_result_is_dropped_if_the_agent_changed_during_the_call(
    session_id, fake_provider, get_profile, run_sql, assignment, expected
):
    fake_provider.set_state(session_id, "approved")
    fake_provider.is_responding.clear()
    poll = asyncio.create_task(get_profile())
    await wait_until(lambda: fake_provider.request_count == 2)

    await run_sql(f"UPDATE agents SET {assignment}")
    fake_provider.is_responding.set()

    assert (await poll)["kycStatus"] == expected


async def test_pending_agent_without_a_session_is_not_polled(fake_provider, get_profile, run_sql):
    await run_sql("UPDATE agents SET kyc_status = 'pending'")

    await get_profile()

    assert fake_provider.request_count == 0


async def test_job_applies_a_result(session_id, fake_provider, run_polling_job, factory, agent):
    fake_provider.set_state(session_id, "approved")

    await run_polling_job()

    assert (await factory.reload(agent)).kyc_status == "approved"


async def test_job_continues_after_a_failing_session(
    session_id, fake_provider, get_profile, run_polling_job, factory, agent, advance_clock
):
    await get_profile()
    await factory.create_agent(kyc_status="pending", kyc_session_id="unknown to the provider")
    fake_provider.set_state(session_id, "approved")
    advance_clock(timedelta(minutes=1))

    await run_polling_job()

    assert (await factory.reload(agent)).kyc_status == "approved"
