"""The HTTP client of the verification provider, driven entirely by KycSettings."""

import asyncio
from collections.abc import AsyncIterator, Iterator, Mapping
from contextlib import asynccontextmanager, contextmanager
from typing import NamedTuple
from urllib.parse import quote
from uuid import UUID

import httpx2
import structlog
from pydantic import JsonValue

from weighpoint.kyc.errors import KycProviderUnavailableError
from weighpoint.kyc.schemas import KycSession
from weighpoint.kyc.settings import KycSettings, ProviderState
from weighpoint.settings import check_secure_url

MAX_CONCURRENT_CREATION_COUNT = 2
MAX_REASON_LENGTH = 500

logger = structlog.get_logger()


class SessionResult(NamedTuple):
    state: ProviderState
    reason: str | None


class UnexpectedResponseError(Exception):
    """The response does not match the settings. The message holds no personal data."""


def fill_template(template: JsonValue, values: Mapping[str, str]) -> JsonValue:
    """Replace each `{name}` in the strings of a JSON value."""
    if isinstance(template, dict):
        return {key: fill_template(item, values) for key, item in template.items()}
    if isinstance(template, list):
        return [fill_template(item, values) for item in template]
    if isinstance(template, str):
        for name, value in values.items():
            template = template.replace(f"{{{name}}}", value)
    return template


def find_text(document: JsonValue, path: str) -> str | None:
    """Return the string or integer at a dotted `path`, such as `checks.0.reason`."""
    value = document
    for key in path.split("."):
        if isinstance(value, list):
            value = {str(index): item for index, item in enumerate(value)}
        value = value.get(key) if isinstance(value, dict) else None
    if not isinstance(value, str | int):
        return None
    # PostgreSQL can store neither NUL nor a lone surrogate.
    return str(value).replace("\x00", "").encode(errors="replace").decode() or None


def require_text(document: JsonValue, path: str) -> str:
    text = find_text(document, path)
    if text is None:
        raise UnexpectedResponseError(f"the response has no value at {path}")
    return text


def build_session_url(url_template: str, session_id: str) -> str:
    return url_template.replace("{session_id}", quote(session_id, safe=""))


@contextmanager
def convert_failures(operation: str) -> Iterator[None]:
    """Log a failed call, without its URL or body, and raise KycProviderUnavailableError."""
    try:
        yield
    except (httpx2.HTTPError, TimeoutError, ValueError, UnexpectedResponseError) as error:
        cause = str(error) if isinstance(error, UnexpectedResponseError) else type(error).__name__
        logger.warning("kyc_provider_failed", operation=operation, cause=cause)
        raise KycProviderUnavailableError from error


class KycProvider:
    """Each method raises KycProviderUnavailableError on any failure."""

    def __init__(self, settings: KycSettings, client: httpx2.AsyncClient) -> None:
        self.settings = settings
        self.client = client
        # A creation holds a database connection, so a slow provider could exhaust the pool.
        self.creation_semaphore = asyncio.Semaphore(MAX_CONCURRENT_CREATION_COUNT)

    async def create_session(self, agent_id: UUID, return_url: str) -> KycSession:
        settings = self.settings
        values = {"agent_id": str(agent_id), "return_url": return_url}
        with convert_failures("create"):
            body = fill_template(settings.kyc_create_body, values)
            document = (await self._send_request("POST", settings.kyc_create_url, body)).json()
            url = require_text(document, settings.kyc_session_url_path)
            try:
                check_secure_url(
                    settings.kyc_session_url_path, url, allow_insecure=settings.allow_insecure_urls
                )
            except ValueError as error:
                raise UnexpectedResponseError("the hosted page's URL is not HTTPS") from error
            session_id = require_text(document, settings.kyc_session_id_path)
            return KycSession(session_id=session_id, url=url)

    async def fetch_result(self, session_id: str) -> SessionResult:
        settings = self.settings
        with convert_failures("fetch"):
            url = build_session_url(settings.kyc_fetch_url, session_id)
            document = (await self._send_request("GET", url)).json()
            status = require_text(document, settings.kyc_status_path)
            if status not in settings.kyc_status_map:
                raise UnexpectedResponseError(f"status {status[:50]!r} is not in KYC_STATUS_MAP")
            reason = find_text(document, settings.kyc_reason_path)
            return SessionResult(
                settings.kyc_status_map[status], reason and reason[:MAX_REASON_LENGTH]
            )

    async def erase_session(self, session_id: str) -> None:
        """Succeed also if the provider has already erased the session."""
        with convert_failures("erase"):
            url = build_session_url(self.settings.kyc_erase_url, session_id)
            await self._send_request(
                self.settings.kyc_erase_method, url, accepted_error_statuses=(404, 410)
            )

    async def _send_request(
        self,
        method: str,
        url: str,
        body: JsonValue = None,
        accepted_error_statuses: tuple[int, ...] = (),
    ) -> httpx2.Response:
        # The client's own timeouts apply to each read, not to the whole call.
        async with asyncio.timeout(self.settings.kyc_timeout_seconds):
            response = await self.client.request(method, url, json=body, timeout=None)
        if not response.is_success and response.status_code not in accepted_error_statuses:
            raise UnexpectedResponseError(f"the response has HTTP status {response.status_code}")
        return response


@asynccontextmanager
async def open_kyc_provider(settings: KycSettings) -> AsyncIterator[KycProvider]:
    headers = {name: value.get_secret_value() for name, value in settings.kyc_headers.items()}
    async with httpx2.AsyncClient(headers=headers) as client:
        yield KycProvider(settings, client)
