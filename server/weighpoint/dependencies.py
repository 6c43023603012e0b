"""Gives endpoints the settings and the database.

Dependencies are `async`, because FastAPI runs a plain function in a thread pool. An endpoint that
needs no ORM opens a Core connection, which costs less CPU time than SessionDep.
"""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, AsyncSession

from weighpoint.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session. Commit it unless the endpoint raises."""
    async with request.app.state.session_factory() as session:
        yield session
        await session.commit()


SettingsDep = Annotated[Settings, Depends(get_settings)]
# With the default scope, FastAPI would send the response before the commit.
SessionDep = Annotated[AsyncSession, Depends(open_session, scope="function")]


def begin_transaction(request: Request) -> AbstractAsyncContextManager[AsyncConnection]:
    """Open a connection that commits when its block ends, unless the block raises."""
    engine: AsyncEngine = request.app.state.engine
    return engine.begin()


def connect_for_reading(request: HTTPConnection) -> AsyncConnection:
    """Open a connection in autocommit mode, which saves the BEGIN and COMMIT round trips."""
    engine: AsyncEngine = request.app.state.autocommit_engine
    return engine.connect()
