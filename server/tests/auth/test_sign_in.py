import asyncio
import socket
from datetime import timedelta

import pytest

from tests.auth.fake_provider import SignInFlow, parse_query
from tests.responses import get_error
from tests.servers import open_client, start_app
from weighpoint.auth import oidc


async def test_first_sign_in_creates_an_unverified_agent_from_the_claims(flow):
    agent = (await flow.sign_in())["agent"]

    assert (agent["fullName"], agent["phone"], agent["status"], agent["kycStatus"]) == (
        "Amina Yusuf",
        "+20100555",
        "active",
        "not_started",
    )


async def test_token_from_sign_in_authenticates_its_agent(flow, client):
    session = await flow.sign_in()

    response = await client.get("/me", headers={"Authorization": f"Bearer {session['token']}"})

    assert response.json() == session["agent"]


async def test_later_sign_in_refreshes_the_name_of_the_same_agent(flow, factory):
    agent = await factory.create_agent(auth_subject="amina", full_name="Former Name")

    profile = (await flow.sign_in())["agent"]

    assert (profile["id"], profile["fullName"]) == (str(agent.id), "Amina Yusuf")


async def test_sign_in_does_not_lift_a_suspension(flow, factory):
    await factory.create_agent(auth_subject="amina", status="suspended")

    assert (await flow.sign_in())["agent"]["status"] == "suspended"


async def test_same_subject_of_another_issuer_is_another_agent(flow, factory):
    other_agent = await factory.create_agent(auth_subject="amina", auth_issuer="https://other.test")

    assert (await flow.sign_in())["agent"]["id"] != str(other_agent.id)


async def test_authorization_request_uses_pkce_and_forces_a_login(flow):
    query = parse_query((await flow.start()).json()["authorizationUrl"])

    assert (query["code_challenge_method"], query["prompt"], query["redirect_uri"]) == (
        "S256",
        "login",
        "https://api.example.org/auth/callback",
    )


async def test_callback_may_reach_another_worker(flow, provider):
    callback_query = await flow.authorize()

    async with start_app() as other_app, open_client(other_app) as other_client:
        redirect = await SignInFlow(other_client, provider).send_callback(callback_query)

    assert (await flow.exchange_code(redirect["code"])).status_code == 200


@pytest.mark.parametrize(
    "return_url", ["https://other.test/return", "weighpoint://return/x", "weighpoint://return?a=1"]
)
async def test_unlisted_return_url_is_refused(flow, return_url):
    assert get_error(await flow.start(return_url)) == (422, "return_url_not_allowed")


async def test_unknown_state_is_refused_without_a_redirect(client):
    response = await client.get("/auth/callback", params={"state": "unknown", "code": "code"})

    assert get_error(response) == (400, "login_expired")


async def test_replayed_state_is_refused(flow):
    callback_query = await flow.authorize()
    await flow.send_callback(callback_query)

    assert await flow.send_callback(callback_query) == {"error": "login_expired"}


async def test_callback_after_10_minutes_is_refused(flow, advance_clock):
    callback_query = await flow.authorize()
    advance_clock(timedelta(minutes=10, seconds=1))

    assert await flow.send_callback(callback_query) == {"error": "login_expired"}


@pytest.mark.parametrize(
    ("provider_error", "expected_error"),
    [("access_denied", "access_denied"), ("server_error", "sign_in_failed")],
)
async def test_provider_error_returns_to_the_app(flow, provider_error, expected_error):
    state = (await flow.authorize())["state"]

    redirect = await flow.send_callback({"state": state, "error": provider_error})

    assert redirect == {"error": expected_error}


async def test_provider_code_of_another_login_is_refused(flow):
    first_query, second_query = await flow.authorize(), await flow.authorize()

    redirect = await flow.send_callback({**second_query, "code": first_query["code"]})

    assert redirect == {"error": "sign_in_failed"}


async def test_replayed_login_code_is_refused(flow):
    code = (await flow.return_to_app())["code"]
    await flow.exchange_code(code)

    assert get_error(await flow.exchange_code(code)) == (400, "invalid_login_code")


async def test_concurrent_exchanges_of_one_code_create_one_session(flow):
    code = (await flow.return_to_app())["code"]

    responses = await asyncio.gather(*(flow.exchange_code(code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


async def test_login_code_with_a_wrong_verifier_is_refused(flow):
    code = (await flow.return_to_app())["code"]
    flow.code_verifier = "wrong"

    assert get_error(await flow.exchange_code(code)) == (400, "invalid_login_code")


async def test_login_code_after_60_seconds_is_refused(flow, advance_clock):
    code = (await flow.return_to_app())["code"]
    advance_clock(timedelta(seconds=61))

    assert get_error(await flow.exchange_code(code)) == (400, "invalid_login_code")


async def test_provider_with_a_plain_http_endpoint_is_refused(flow, provider):
    provider.metadata_overrides = {"authorization_endpoint": "http://login.example.org/authorize"}

    assert get_error(await flow.start()) == (502, "sign_in_unavailable")


async def test_provider_that_never_answers_times_out(settings, session_factory, monkeypatch):
    monkeypatch.setattr(oidc, "PROVIDER_TIMEOUT_SECONDS", 0.2)
    with socket.create_server(("127.0.0.1", 0)) as listener:
        monkeypatch.setenv("OIDC_ISSUER", f"http://127.0.0.1:{listener.getsockname()[1]}")
        async with start_app() as app, open_client(app) as client:
            response = await SignInFlow(client, None).start()

    assert get_error(response) == (502, "sign_in_unavailable")


async def test_sign_in_logs_no_credential_or_personal_data(flow, capsys):
    callback_query = await flow.authorize()
    code = (await flow.send_callback(callback_query))["code"]
    token = (await flow.exchange_code(code)).json()["token"]

    output = capsys.readouterr().out
    sensitive_values = [*callback_query.values(), code, flow.code_verifier, token, "Amina", "+2010"]
    assert "/auth/callback" in output
    assert [value for value in sensitive_values if value in output] == []
