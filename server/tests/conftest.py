"""Fixtures for a migrated PostgreSQL database and an in-process API."""

import secrets
from datetime import UTC, datetime

import pytest
from sqlalchemy import text

from tests.databases import create_migrated_database
from tests.factories import Factory
from tests.kyc.fake_providers import serve_fake_provider
from tests.servers import open_client, start_app
from weighpoint.database import create_engine, create_session_factory
from weighpoint.settings import DatabaseSettings, Settings

# The replica role skips the triggers that protect history, and foreign key checks.
RESET_DATABASE = text("""
DO $$
DECLARE table_name text;
BEGIN
    SET LOCAL session_replication_role = replica;
    DELETE FROM point_rates WHERE effective_from > 'epoch';
    FOR table_name IN
        SELECT tablename FROM pg_tables
        WHERE schemaname = 'public' AND tablename NOT IN ('alembic_version', 'point_rates')
    LOOP
        EXECUTE format('DELETE FROM %I', table_name);
    END LOOP;
END $$
""")


@pytest.fixture(scope="session")
async def database_url():
    async with create_migrated_database("weighpoint_test") as url:
        yield url


@pytest.fixture(scope="session")
async def shared_fake_provider():
    async with serve_fake_provider() as fake_provider:
        yield fake_provider


@pytest.fixture
def fake_provider(shared_fake_provider):
    """The verification provider that `environment` points at, without sessions."""
    yield shared_fake_provider
    shared_fake_provider.is_responding.set()
    shared_fake_provider.reset()


@pytest.fixture
def environment(database_url, fake_provider):
    """The server's environment variables. A test module overrides this fixture to change them."""
    return {
        "DATABASE_URL": database_url,
        "DATABASE_POOL_SIZE": "5",
        "PUBLIC_URL": "https://api.example.org",
        "TOKEN_SECRET": secrets.token_hex(32),
        "SUBJECT_HASH_KEY": secrets.token_hex(32),
        "OIDC_ISSUER": "http://127.0.0.1:1",
        "OIDC_CLIENT_ID": "weighpoint",
        "OIDC_CLIENT_SECRET": secrets.token_hex(16),
        "AGENT_ELIGIBILITY": "everyone",
        "RETURN_URLS": "weighpoint://return",
        "PRIVACY_OPERATOR_NAME": "Green & Clean",
        "PRIVACY_CONTACT_EMAIL": "privacy@example.org",
        **fake_provider.environment,
    }


@pytest.fixture
def settings(environment, monkeypatch):
    for name, value in environment.items():
        monkeypatch.setenv(name, value)
    return Settings()


@pytest.fixture(scope="session")
async def engine(database_url):
    engine = create_engine(DatabaseSettings(database_url=database_url, database_pool_size=5))
    yield engine
    await engine.dispose()


@pytest.fixture
async def session_factory(engine):
    """Sessions on a database that holds only the default rates."""
    async with engine.begin() as connection:
        await connection.execute(RESET_DATABASE)
    return create_session_factory(engine)


@pytest.fixture
def run_sql(engine, session_factory):
    """Run and commit one statement, as an administrator's console does. Return its rows."""

    async def execute_statement(statement, **parameters):
        async with engine.begin() as connection:
            result = await connection.execute(text(statement), parameters)
            return result.all() if result.returns_rows else None

    return execute_statement


@pytest.fixture
def factory(session_factory, settings):
    return Factory(session_factory, settings)


@pytest.fixture
async def app(settings, session_factory):
    async with start_app() as app:
        yield app


@pytest.fixture
async def client(app):
    """An HTTP client without a token."""
    async with open_client(app) as client:
        yield client


@pytest.fixture
async def agent(factory):
    """An approved, active agent."""
    return await factory.create_agent()


@pytest.fixture
async def agent_client(app, factory, agent):
    """An HTTP client that is signed in as `agent`."""
    async with open_client(app, await factory.create_headers(agent)) as client:
        yield client


@pytest.fixture
async def recycler(factory):
    return await factory.create_recycler()


@pytest.fixture
def advance_clock(time_machine):
    """Move Python's clock forward. PostgreSQL's clock is not affected."""
    return lambda duration: time_machine.move_to(datetime.now(UTC) + duration)
