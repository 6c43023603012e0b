import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from tests.processes import wait_until
from tests.responses import get_error

LOCAL_VALUES = {
    "name": "Amina Yusuf",
    "phone": "+201001234567",
    "area": "Maadi",
    "subject": "subject-of-amina",
    "decline reason": "Passport A1234 has expired",
    "hosted page": "verify.example.org",
    "latitude": "29.960123",
    "longitude": "31.257456",
    "accuracy": "12.345678",
    "void reason": "Wrong bag, says my sister Salma",
}
PROVIDER_VALUES = {"first session": "770001", "second session": "770002"}
PERSONAL_VALUES = LOCAL_VALUES | PROVIDER_VALUES


@pytest.fixture
async def agent(factory):
    return await factory.create_agent(kyc_status="declined", auth_subject=LOCAL_VALUES["subject"])


@pytest.fixture(autouse=True)
async def personal_data(agent, agent_client, factory, fake_provider, recycler):
    """Give `agent` two declined verifications and a voided collection with coordinates."""
    for _ in range(2):
        response = await agent_client.post(
            "/kyc/session", json={"returnUrl": "weighpoint://return"}
        )
        session_id = response.json()["sessionId"]
        fake_provider.set_state(session_id, "declined", LOCAL_VALUES["decline reason"])
        await agent_client.get("/me")
    await factory.create_collection(
        agent,
        recycler,
        lat=float(LOCAL_VALUES["latitude"]),
        lng=float(LOCAL_VALUES["longitude"]),
        accuracy_m=float(LOCAL_VALUES["accuracy"]),
        status="voided",
        voided_at=datetime.now(UTC),
        void_reason=LOCAL_VALUES["void reason"],
    )


@pytest.fixture
def find_personal_values(run_sql):
    """Search every column of every table. UUIDs and times are skipped: digits match by chance."""

    async def find_personal_values():
        columns = await run_sql("""
            SELECT table_name, column_name FROM information_schema.columns
            WHERE table_schema = 'public' AND udt_name NOT IN ('uuid', 'timestamptz')
                AND table_name IN (SELECT tablename FROM pg_tables)
        """)
        queries = (f"SELECT {column}::text FROM {table}" for table, column in columns)
        rows = await run_sql(" UNION ".join(queries))
        return {label for label, value in PERSONAL_VALUES.items() if value in str(rows)}

    return find_personal_values


@pytest.fixture
def get_request_state(run_sql):
    async def get_request_state():
        return (await run_sql("SELECT state FROM deletion_requests"))[0].state

    return get_request_state


@pytest.fixture
def count_completion_mails(run_sql):
    async def count_completion_mails():
        return len(await run_sql("SELECT id FROM mail_outbox WHERE subject LIKE '%complete'"))

    return count_completion_mails


async def test_nothing_is_erased_before_the_due_time(
    agent_client, advance_clock, run_erasure_job, find_personal_values
):
    await agent_client.post("/deletion-requests")
    advance_clock(timedelta(days=13, hours=23))

    await run_erasure_job()

    assert await find_personal_values() == set(PERSONAL_VALUES)


async def test_no_personal_value_remains_in_any_column(
    due_request, run_erasure_job, find_personal_values
):
    await run_erasure_job()

    assert await find_personal_values() == set()


async def test_every_session_is_erased_at_the_provider(due_request, run_erasure_job, fake_provider):
    await run_erasure_job()

    assert fake_provider.sessions == {}


async def test_request_is_done(due_request, run_erasure_job, get_request_state):
    await run_erasure_job()

    assert await get_request_state() == "done"


async def test_token_is_revoked(due_request, run_erasure_job, agent_client):
    await run_erasure_job()

    assert get_error(await agent_client.get("/me")) == (401, "unauthorized")


async def test_collections_ledger_and_balances_stay(due_request, run_erasure_job, run_sql):
    await run_erasure_job()

    assert await run_sql(
        "SELECT total_points, delta, points_balance FROM collections, points_ledger, recyclers"
    ) == [(19, 19, 19)]


async def test_other_agents_are_untouched(due_request, run_erasure_job, factory, recycler):
    colleague = await factory.create_agent(full_name="Omar Adel")
    collection = await factory.create_collection(colleague, recycler, lat=30.0, lng=31.0)

    await run_erasure_job()

    assert (await factory.reload(colleague)).full_name == "Omar Adel"
    assert (await factory.reload(collection)).lat == 30.0


async def test_provider_outage_delays_only_the_providers_part(
    due_request, run_erasure_job, fake_provider, find_personal_values
):
    fake_provider.failure_status = 503

    await run_erasure_job()

    assert await find_personal_values() == set(PROVIDER_VALUES)


async def test_request_stays_open_until_the_provider_recovers(
    due_request, run_erasure_job, fake_provider, get_request_state
):
    states = []
    for failure_status in (503, None):
        fake_provider.failure_status = failure_status
        await run_erasure_job()
        states.append(await get_request_state())

    assert states == ["open", "done"]


async def test_concurrent_and_repeated_runs_complete_once(
    due_request, run_erasure_job, count_completion_mails
):
    await asyncio.gather(*(run_erasure_job() for _ in range(4)))
    await run_erasure_job()

    assert await count_completion_mails() == 1


async def test_run_interrupted_in_its_transaction_is_finished_by_the_next(
    due_request, run_erasure_job, fake_provider, engine, run_sql
):
    async with engine.begin() as connection:
        await connection.exec_driver_sql("LOCK TABLE kyc_attempts")
        interrupted_run = asyncio.create_task(run_erasure_job())
        await wait_until(
            lambda: run_sql(
                "SELECT pid FROM pg_locks WHERE relation = 'kyc_attempts'::regclass AND NOT granted"
            )
        )
        interrupted_run.cancel()
        await asyncio.wait([interrupted_run])

    await run_erasure_job()

    assert fake_provider.sessions == {}


async def test_upload_that_commits_after_the_erasure_is_erased_by_the_next_run(
    due_request, run_erasure_job, factory, agent, recycler
):
    await run_erasure_job()
    collection = await factory.create_collection(agent, recycler, lat=30.0, lng=31.0)

    await run_erasure_job()

    assert (await factory.reload(collection)).lat is None
