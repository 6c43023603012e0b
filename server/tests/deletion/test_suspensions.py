import pytest

from weighpoint.auth.logins import upsert_agent
from weighpoint.auth.oidc import Identity


@pytest.fixture
def sign_up_again(session_factory, settings, agent, run_sql):
    """Create an agent with the subject of `agent`, and return their status."""

    async def sign_up():
        identity = Identity(sub=agent.auth_subject, is_eligible=True)
        async with session_factory.begin() as session:
            await upsert_agent(session, settings, identity)
        return (await run_sql("SELECT status FROM agents WHERE erased_at IS NULL"))[0].status

    return sign_up


@pytest.mark.parametrize("status", ["active", "suspended"])
async def test_new_sign_up_keeps_the_status(
    due_request, run_sql, run_erasure_job, sign_up_again, status
):
    await run_sql("UPDATE agents SET status = :status", status=status)
    await run_erasure_job()

    assert await sign_up_again() == status


async def test_active_agent_leaves_no_hash(due_request, run_erasure_job, run_sql):
    await run_erasure_job()

    assert await run_sql("SELECT subject_hash FROM suspended_subjects") == []


async def test_hash_is_deleted_when_the_reinstated_agent_is_erased(
    due_request, run_sql, run_erasure_job, sign_up_again
):
    await run_sql("UPDATE agents SET status = 'suspended'")
    await run_erasure_job()
    await sign_up_again()
    await run_sql("UPDATE agents SET status = 'active'")
    await run_sql("""
        INSERT INTO deletion_requests (agent_id, due_at)
        SELECT id, now() FROM agents WHERE erased_at IS NULL
    """)

    await run_erasure_job()

    assert await run_sql("SELECT subject_hash FROM suspended_subjects") == []
