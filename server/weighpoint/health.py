from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from weighpoint.dependencies import SessionDep
from weighpoint.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: SessionDep) -> Health:
    """Report whether this worker can reach the database."""
    await session.execute(select(1))
    return Health(status="ok")
