"""FastAPI dependencies that every domain package uses.

They are all `async`, because FastAPI runs a plain function in a thread pool.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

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
