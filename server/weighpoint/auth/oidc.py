"""The confidential OpenID Connect client of the sign-in service."""

import asyncio
import json
from collections.abc import AsyncIterator, Mapping
from contextlib import asynccontextmanager
from typing import Any

import httpx2
import structlog
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App
from pydantic import BaseModel

from weighpoint.auth.errors import SignInUnavailableError
from weighpoint.schemas import InputText
from weighpoint.settings import Settings, check_secure_url

PROVIDER_TIMEOUT_SECONDS = 8
ENDPOINT_NAMES = ("authorization_endpoint", "token_endpoint", "jwks_uri", "userinfo_endpoint")
PROFILE_CLAIM_NAMES = {"name", "phone_number"}

logger = structlog.get_logger()


class AuthorizationRequest(BaseModel):
    url: str
    state: str
    nonce: str
    code_verifier: str


class Identity(BaseModel):
    sub: InputText
    name: InputText | None = None
    phone_number: InputText | None = None
    is_eligible: bool


def matches_eligibility_rule(claims: Mapping[str, Any], rule: str) -> bool:
    """Apply AGENT_ELIGIBILITY. A claim that is a list matches if it contains the value."""
    if rule == "everyone":
        return True
    claim_name, expected_value = rule.split("=", 1)
    claim = claims.get(claim_name, [])
    values = claim if isinstance(claim, list) else [claim]
    return expected_value in (
        value if isinstance(value, str) else json.dumps(value) for value in values
    )


class OidcClient:
    """Caches the provider's metadata and keys, so create one per process."""

    def __init__(self, settings: Settings) -> None:
        self.settings = settings
        self.callback_url = f"{settings.public_url}/auth/callback"
        self.provider: StarletteOAuth2App = OAuth().register(
            "provider",
            client_id=settings.oidc_client_id,
            client_secret=settings.oidc_client_secret.get_secret_value(),
            server_metadata_url=(
                f"{settings.oidc_issuer.rstrip('/')}/.well-known/openid-configuration"
            ),
            client_kwargs={"scope": settings.oidc_scope, "code_challenge_method": "S256"},
        )

    @asynccontextmanager
    async def call_provider(self) -> AsyncIterator[dict[str, Any]]:
        """Yield the checked metadata. Raise SignInUnavailableError if the block fails."""
        try:
            async with asyncio.timeout(PROVIDER_TIMEOUT_SECONDS):
                metadata = await self.provider.load_server_metadata()
                for name in metadata.keys() & ENDPOINT_NAMES:
                    check_secure_url(
                        name, metadata[name], allow_insecure=self.settings.allow_insecure_urls
                    )
                yield metadata
        except (AuthlibBaseError, httpx2.HTTPError, TimeoutError, ValueError) as error:
            logger.warning(
                "sign_in_provider_failed",
                error_type=type(error).__name__,
                oauth_error=getattr(error, "error", None),
            )
            raise SignInUnavailableError from error

    async def create_authorization_request(self) -> AuthorizationRequest:
        async with self.call_provider():
            # prompt=login keeps a shared phone from reusing the previous agent's browser session.
            request = await self.provider.create_authorization_url(
                self.callback_url, prompt="login"
            )
            return AuthorizationRequest.model_validate(request)

    async def fetch_identity(self, code: str, code_verifier: str, nonce: str) -> Identity:
        """Exchange the provider's `code` and validate the ID token."""
        async with self.call_provider() as metadata:
            token = await self.provider.fetch_access_token(
                self.callback_url, code=code, code_verifier=code_verifier
            )
            claims = await self.provider.parse_id_token(
                token,
                nonce,
                claims_options={
                    "iss": {"essential": True, "value": self.settings.oidc_issuer},
                    "aud": {"essential": True, "value": self.settings.oidc_client_id},
                },
            )
            if claims is None:
                raise ValueError("The token response has no id_token")
            is_eligible = matches_eligibility_rule(claims, self.settings.agent_eligibility)
            if PROFILE_CLAIM_NAMES - claims.keys() and "userinfo_endpoint" in metadata:
                # authlib compares the subject of the response with that of token["userinfo"].
                claims.update(await self.provider.userinfo(token={**token, "userinfo": claims}))
            return Identity.model_validate({**claims, "is_eligible": is_eligible})
