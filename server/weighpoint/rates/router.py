from fastapi import APIRouter, Request

from weighpoint.auth.dependencies import SignedInCaller
from weighpoint.auth.errors import UnauthorizedError
from weighpoint.dependencies import connect_for_reading
from weighpoint.errors import document_errors
from weighpoint.rates import service
from weighpoint.rates.schemas import PublishedRate

router = APIRouter(tags=["rates"])


@router.get("/point-rates", responses=document_errors(UnauthorizedError))
async def list_point_rates(request: Request, _caller: SignedInCaller) -> list[PublishedRate]:
    """List past, current and future rates, oldest first, so an offline phone switches on time."""
    async with connect_for_reading(request) as connection:
        rates = await service.list_rates(connection)
    return [PublishedRate.model_validate(rate._asdict()) for rate in rates]
