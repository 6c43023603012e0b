from fastapi import APIRouter, Request

from weighpoint.auth.dependencies import Credentials, authenticate_request, check_approval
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
    request: Request, credentials: Credentials, recycler_id: RecyclerId
) -> RecyclerProfile:
    """Look up a recycler, active or blocked."""
    # Unlike ApprovedCaller, this authenticates without a second checkout from the pool.
    async with connect_for_reading(request) as connection:
        check_approval(await authenticate_request(request, connection, credentials))
        return await service.get_recycler(connection, recycler_id)
