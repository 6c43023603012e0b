import csv
import io
import os
import subprocess
from uuid import UUID

import pytest

from tests.administration.console import (
    EXAMPLE_AGENT_ID,
    EXAMPLE_RECYCLER_ID,
    SQL_BY_HEADING,
    ConsoleError,
)


@pytest.fixture
async def agent(factory):
    return await factory.create_agent(id=UUID(EXAMPLE_AGENT_ID))


@pytest.fixture
async def recycler(factory):
    return await factory.create_recycler(id=EXAMPLE_RECYCLER_ID)


@pytest.fixture
def run_psql(database_url, agent, recycler, tmp_path):
    """Run SQL in psql, beside the example agent and recycler. Return rows of strings."""

    def run_in_psql(sql, time_zone="UTC"):
        result = subprocess.run(
            ["psql", "--no-psqlrc", "--quiet", "--csv", "--set=ON_ERROR_STOP=1", database_url],
            input=sql,
            cwd=tmp_path,
            env={**os.environ, "PGTZ": time_zone},
            capture_output=True,
            text=True,
        )
        if result.returncode:
            raise ConsoleError(result.stderr)
        return list(csv.DictReader(io.StringIO(result.stdout)))

    return run_in_psql


@pytest.fixture
def run_section(run_psql):
    """Run the SQL under a heading of docs/administration.md."""
    return lambda heading, **options: run_psql(SQL_BY_HEADING[heading], **options)
