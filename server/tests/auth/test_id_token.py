import pytest
from joserfc.jwk import RSAKey

from tests.auth.fake_provider import KEY_PARAMETERS


@pytest.mark.parametrize(
    "claims",
    [
        {"nonce": "another-nonce"},
        {"iss": "https://other.test"},
        {"aud": "another-client"},
        {"aud": "another-client", "azp": "weighpoint"},
        {"exp": 1},
        {"name": "NUL \x00"},
    ],
    ids=str,
)
async def test_id_token_with_an_invalid_claim_is_refused(flow, provider, claims):
    provider.id_token_claims |= claims

    assert await flow.return_to_app() == {"error": "sign_in_failed"}


async def test_id_token_signed_with_another_key_is_refused(flow, provider):
    provider.signing_key = RSAKey.generate_key(2048, KEY_PARAMETERS)

    assert await flow.return_to_app() == {"error": "sign_in_failed"}


async def test_id_token_may_list_the_client_as_its_only_audience(flow, provider):
    provider.id_token_claims["aud"] = ["weighpoint"]

    assert "code" in await flow.return_to_app()


async def test_profile_claims_missing_from_the_id_token_come_from_userinfo(flow, provider):
    provider.id_token_claims = {"sub": "amina"}
    provider.userinfo_claims = {"sub": "amina", "name": "From Userinfo"}

    agent = (await flow.sign_in())["agent"]

    assert (agent["fullName"], agent["phone"]) == ("From Userinfo", "")


async def test_userinfo_of_another_subject_is_refused(flow, provider):
    provider.id_token_claims = {"sub": "amina"}
    provider.userinfo_claims = {"sub": "karim"}

    assert await flow.return_to_app() == {"error": "sign_in_failed"}
