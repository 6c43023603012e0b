"""The same client, given only different settings, works with both fake providers."""

from uuid import uuid4

import pytest

from tests.kyc.fake_providers import add_flat_dialect, add_nested_dialect, serve_fake_provider
from weighpoint.kyc.errors import KycProviderUnavailableError
from weighpoint.kyc.provider import find_text, open_kyc_provider
from weighpoint.kyc.settings import KycSettings

AGENT_ID = uuid4()
RETURN_URL = "https://api.example.org/kyc/return?attempt=1"


@pytest.fixture(scope="module", params=[add_flat_dialect, add_nested_dialect])
async def shared_fake_provider(request):
    async with serve_fake_provider(request.param) as fake_provider:
        yield fake_provider


@pytest.fixture
async def provider(settings):
    async with open_kyc_provider(KycSettings()) as provider:
        yield provider


@pytest.fixture
async def session_id(provider):
    return (await provider.create_session(AGENT_ID, RETURN_URL)).session_id


async def test_create_returns_the_session_id_and_hosted_page(provider):
    session = await provider.create_session(AGENT_ID, RETURN_URL)

    assert (session.session_id, session.url) == ("770001", "https://verify.example.org/770001")


async def test_create_fills_the_body_template(fake_provider, session_id):
    session = fake_provider.sessions[session_id]

    assert (session.reference, session.return_url) == (str(AGENT_ID), RETURN_URL)


async def test_create_refuses_a_hosted_page_without_https(provider, fake_provider):
    fake_provider.page_origin = "http://verify.example.org"

    with pytest.raises(KycProviderUnavailableError):
        await provider.create_session(AGENT_ID, RETURN_URL)


@pytest.mark.parametrize("state", ["open", "in_review", "approved", "declined", "expired"])
async def test_fetch_maps_the_status_word(provider, fake_provider, session_id, state):
    fake_provider.set_state(session_id, state)

    assert await provider.fetch_result(session_id) == (state, None)


async def test_fetch_returns_the_reason(provider, fake_provider, session_id):
    fake_provider.set_state(session_id, "declined", "الصورة غير واضحة")

    assert (await provider.fetch_result(session_id)).reason == "الصورة غير واضحة"


async def test_fetch_truncates_a_long_reason(provider, fake_provider, session_id):
    fake_provider.set_state(session_id, "declined", "x" * 10_000)

    assert (await provider.fetch_result(session_id)).reason == "x" * 500


async def test_erase_removes_the_session(provider, fake_provider, session_id):
    await provider.erase_session(session_id)

    assert fake_provider.sessions == {}


async def test_erase_of_an_erased_session_succeeds(provider, fake_provider):
    await provider.erase_session("770001")

    assert fake_provider.request_count == 1


# The fake's 200 has an error body, in which no configured path exists.
@pytest.mark.parametrize("status", [200, 302, 401, 429, 500])
async def test_unexpected_response_is_a_failure(provider, fake_provider, session_id, status):
    fake_provider.failure_status = status

    with pytest.raises(KycProviderUnavailableError):
        await provider.fetch_result(session_id)


async def test_silent_provider_times_out(provider, fake_provider, session_id):
    provider.settings.kyc_timeout_seconds = 0.05
    fake_provider.is_responding.clear()

    with pytest.raises(KycProviderUnavailableError):
        await provider.fetch_result(session_id)


@pytest.mark.parametrize(
    ("document", "expected"),
    [
        ({"a": [{"b": "text"}]}, "text"),
        ({"a": [{"b": 7}]}, "7"),
        ({"a": [{"b": "x\x00y\ud800"}]}, "xy?"),
        ({"a": [{"b": {}}]}, None),
        ({"a": []}, None),
        ({"a": "text"}, None),
        (None, None),
    ],
)
def test_find_text(document, expected):
    assert find_text(document, "a.0.b") == expected
