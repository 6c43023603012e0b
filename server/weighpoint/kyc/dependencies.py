from typing import Annotated

from fastapi import Depends, Request

from weighpoint.kyc.provider import KycProvider


async def get_kyc_provider(request: Request) -> KycProvider:
    provider: KycProvider = request.app.state.kyc_provider
    return provider


KycProviderDep = Annotated[KycProvider, Depends(get_kyc_provider)]
