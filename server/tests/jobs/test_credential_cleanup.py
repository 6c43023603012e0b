from datetime import UTC, datetime, timedelta

import pytest

from weighpoint.auth.models import AuthSession, Login
from weighpoint.auth.tasks import delete_expired_credentials

EXPIRY_CASES = [(timedelta(minutes=-1), 0), (timedelta(minutes=1), 1)]


@pytest.mark.parametrize(("remaining_time", "expected_count"), EXPIRY_CASES)
async def test_only_expired_logins_are_deleted(
    factory, session_factory, run_sql, remaining_time, expected_count
):
    await factory.save(
        Login(
            state="state",
            nonce="nonce",
            provider_code_verifier="verifier",
            app_code_verifier_hash="hash",
            return_url="weighpoint://return",
            expires_at=datetime.now(UTC) + remaining_time,
        )
    )

    await delete_expired_credentials(session_factory)

    assert len(await run_sql("SELECT state FROM logins")) == expected_count


@pytest.mark.parametrize(("remaining_time", "expected_count"), EXPIRY_CASES)
async def test_only_expired_auth_sessions_are_deleted(
    factory, agent, session_factory, run_sql, remaining_time, expected_count
):
    expires_at = datetime.now(UTC) + remaining_time
    await factory.save(AuthSession(agent_id=agent.id, expires_at=expires_at))

    await delete_expired_credentials(session_factory)

    assert len(await run_sql("SELECT id FROM auth_sessions")) == expected_count
