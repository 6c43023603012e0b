from fastapi import APIRouter, Request

from weighpoint.auth.dependencies import ApprovedCaller
from weighpoint.auth.errors import APPROVED_CALLER_ERRORS
from weighpoint.dependencies import connect_for_reading
from weighpoint.errors import InvalidInputError, document_errors
from weighpoint.recyclers import service
from weighpoint.recyclers.errors import RecyclerNotFoundError
from weighpoint.recyclers.schemas import RecyclerId, RecyclerProfile

router = APIRouter(tags=["recyclers"])


@router.get(
    "/recyclers/{recycler_id}",
    responses=document_errors(*APPROVED_CALLER_ERRORS, RecyclerNotFoundError, InvalidInputError),
)
async def get_recycler(
    request: Request, _caller: ApprovedCaller, recycler_id: RecyclerId
) -> RecyclerProfile:
    """Look up a recycler, active or blocked."""
    async with connect_for_reading(request) as connection:
        return await service.get_recycler(connection, recycler_id)
