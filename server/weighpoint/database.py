"""The SQLAlchemy engine and the declarative base of all models."""

from datetime import datetime
from functools import partial
from typing import Literal

import asyncpg
from sqlalchemy import DateTime, Text
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

from weighpoint.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 2
POOL_TIMEOUT_SECONDS = 5
STATEMENT_TIMEOUT_SECONDS = 5
IDLE_TRANSACTION_TIMEOUT_SECONDS = 30

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    """Models declare columns and keys. Checks and triggers are in the migrations."""

    registry = registry(
        type_annotation_map={str: Text, Literal: Text, datetime: DateTime(timezone=True)}
    )


def create_engine(
    settings: DatabaseSettings,
    statement_timeout_seconds: float | None = None,
    isolation_level: Literal["READ COMMITTED", "AUTOCOMMIT"] = "READ COMMITTED",
) -> AsyncEngine:
    statement_timeout_seconds = statement_timeout_seconds or STATEMENT_TIMEOUT_SECONDS
    # asyncpg parses DATABASE_URL itself, so libpq options such as sslmode apply.
    connect = partial(
        asyncpg.connect,
        settings.database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        # The client-side timeout covers a server that cannot report its own.
        command_timeout=statement_timeout_seconds + 1,
        server_settings={
            "application_name": "weighpoint",
            "statement_timeout": f"{statement_timeout_seconds}s",
            "idle_in_transaction_session_timeout": f"{IDLE_TRANSACTION_TIMEOUT_SECONDS}s",
        },
    )
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        isolation_level=isolation_level,
        skip_autocommit_rollback=True,
        hide_parameters=True,
    )


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, expire_on_commit=False)
