"""Runs the migrations against DATABASE_URL, in one transaction."""

import asyncio
from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import Connection

import weighpoint
from weighpoint.database import Base, create_engine
from weighpoint.settings import DatabaseSettings

MIGRATION_STATEMENT_TIMEOUT_SECONDS = 3600


def import_models() -> None:
    """Register every package's tables, for `alembic check` and `--autogenerate`."""
    for path in Path(weighpoint.__file__).parent.glob("*/models.py"):
        import_module(f"weighpoint.{path.parent.name}.models")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database() -> None:
    engine = create_engine(DatabaseSettings(), MIGRATION_STATEMENT_TIMEOUT_SECONDS)
    try:
        async with engine.begin() as connection:
            await connection.run_sync(run_migrations)
    finally:
        await engine.dispose()


import_models()
asyncio.run(migrate_database())
