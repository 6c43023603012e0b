"""Runs the backup and restore commands of docs/deployment.md."""

import os
import subprocess

import asyncpg
import pytest

from tests.databases import create_empty_database, run_alembic, run_maintenance_sql
from tests.documents import read_code_blocks
from tests.factories import build_collection_input
from tests.servers import open_client, start_app

COMMAND_BY_HEADING = read_code_blocks("deployment.md", "sh")


def run_section(heading, database_url, directory):
    environment = {**os.environ, "DATABASE_URL": database_url}
    subprocess.run(
        COMMAND_BY_HEADING[heading], shell=True, cwd=directory, env=environment, check=True
    )


@pytest.fixture
async def headers(factory, agent):
    return await factory.create_headers(agent)


@pytest.fixture
async def restored_url(database_url, factory, agent, recycler, headers, tmp_path):
    """A restored copy of a database with one auth session and one collection."""
    await factory.create_collection(agent, recycler, agent.created_at)
    run_section("Back up", database_url, tmp_path)
    async with create_empty_database("weighpoint_restored") as url:
        run_section("Restore", url, tmp_path)
        yield url


async def test_api_continues_on_the_restored_database(restored_url, headers, recycler, monkeypatch):
    await run_alembic(restored_url, "upgrade", "head")
    monkeypatch.setenv("DATABASE_URL", restored_url)

    async with start_app() as app, open_client(app, headers) as client:
        await client.post("/collections", json=build_collection_input(recycler))
        response = await client.get(f"/recyclers/{recycler.id}")

    assert response.json()["pointsBalance"] == 19 + 19


async def test_restored_database_still_protects_the_ledger(restored_url):
    with pytest.raises(asyncpg.CheckViolationError, match="append-only"):
        await run_maintenance_sql("DELETE FROM points_ledger", restored_url)
