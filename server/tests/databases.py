"""Temporary databases on the PostgreSQL server that POSTGRES_URL names."""

import asyncio
import os
import secrets
import subprocess
import sys
from contextlib import asynccontextmanager
from pathlib import Path
from urllib.parse import urlsplit

import asyncpg

SERVER_DIRECTORY = Path(__file__).parent.parent
POSTGRES_URL = os.environ.get("POSTGRES_URL", "postgresql://postgres@127.0.0.1:5432/postgres")


def build_database_url(database_name):
    return urlsplit(POSTGRES_URL)._replace(path=f"/{database_name}").geturl()


async def run_maintenance_sql(statement, database_url=POSTGRES_URL):
    connection = await asyncpg.connect(database_url)
    try:
        return await connection.fetch(statement)
    finally:
        await connection.close()


async def run_alembic(database_url, *arguments):
    await asyncio.to_thread(
        subprocess.run,
        [sys.executable, "-m", "alembic", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, "DATABASE_URL": database_url},
        check=True,
    )


@asynccontextmanager
async def create_empty_database(name_prefix):
    """Yield the URL of a new database, then drop it."""
    database_name = f"{name_prefix}_{secrets.token_hex(4)}"
    await run_maintenance_sql(f"CREATE DATABASE {database_name}")
    try:
        yield build_database_url(database_name)
    finally:
        await run_maintenance_sql(f"DROP DATABASE {database_name} WITH (FORCE)")


@asynccontextmanager
async def create_migrated_database(name_prefix):
    """Yield the URL of a new database at the latest revision, then drop it."""
    async with create_empty_database(name_prefix) as database_url:
        await run_alembic(database_url, "upgrade", "head")
        yield database_url
