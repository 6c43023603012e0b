import json
import socket

import pytest

from tests.events.sockets import INSERT_RATE, receive_event, subscribe, wait_for_listeners
from tests.factories import build_collection_input
from tests.processes import start_api_process, wait_until
from tests.responses import get_error

HSTS = "max-age=31536000"
MAX_BODY_SIZE_BYTES = 256 * 1024
MAX_REQUEST_COUNT = 1000


async def send_until_limited(send_request):
    """Return the number of accepted requests, and the first 429 response."""
    for accepted_count in range(MAX_REQUEST_COUNT):
        response = await send_request()
        if response.status_code == 429:
            return accepted_count, response
    pytest.fail(f"No 429 in {MAX_REQUEST_COUNT} requests")


@pytest.fixture
async def limited_sign_in(proxy_client):
    return await send_until_limited(lambda: proxy_client.get("/auth/callback?code=sign-in-code"))


class TestWithTwoWorkerProcesses:
    @pytest.fixture
    async def upstream_address(self, settings, run_sql):
        async with start_api_process("--workers", "2", "--ws-max-size", "8192") as address:
            await wait_for_listeners(run_sql, 2)
            yield address

    async def test_collection_is_awarded_over_tls(self, proxy_client, factory, agent, recycler):
        response = await proxy_client.post(
            "/collections",
            json=build_collection_input(recycler),
            headers=await factory.create_headers(agent),
        )

        assert (response.status_code, response.json()["totalPoints"]) == (201, 19)

    async def test_event_arrives_over_a_secure_websocket(self, proxy, factory, agent, run_sql):
        url, token = f"wss://{proxy.address}/events", await factory.create_token(agent)

        async with subscribe(url, token, ssl=proxy.ssl_context) as websocket:
            await run_sql(INSERT_RATE)

            assert await receive_event(websocket) == "rates_changed"


class TestWithTheApiDown:
    @pytest.fixture
    def upstream_address(self):
        """A reserved port that refuses connections."""
        with socket.socket() as reservation:
            reservation.bind(("127.0.0.1", 0))
            yield f"127.0.0.1:{reservation.getsockname()[1]}"

    async def test_answer_is_503_with_the_error_body(self, proxy_client):
        assert get_error(await proxy_client.post("/collections")) == (503, "service_unavailable")

    async def test_logs_hold_no_code_token_or_recycler_id(self, proxy_client, proxy):
        await proxy_client.get("/auth/callback?code=SECRET")
        await proxy_client.get("/recyclers/SECRET", headers={"Authorization": "Bearer SECRET"})

        await wait_until(lambda: "/recyclers/" in proxy.read_logs())
        assert "SECRET" not in proxy.read_logs()


@pytest.mark.parametrize("path", ["/health", "/me"])
async def test_response_has_hsts(proxy_client, path):
    assert (await proxy_client.get(path)).headers["Strict-Transport-Security"] == HSTS


async def test_plain_http_is_refused(proxy_client, proxy):
    assert (await proxy_client.get(f"http://{proxy.address}/health")).status_code == 400


async def test_error_of_the_api_passes_through(proxy_client, factory, fake_provider):
    fake_provider.failure_status = 500
    headers = await factory.create_headers(await factory.create_agent(kyc_status="not_started"))

    response = await proxy_client.post(
        "/kyc/session", json={"returnUrl": "weighpoint://return"}, headers=headers
    )

    assert get_error(response) == (502, "kyc_provider_unavailable")


async def test_body_at_the_limit_reaches_the_api(proxy_client):
    response = await proxy_client.post("/auth/start", content=b" " * MAX_BODY_SIZE_BYTES)

    assert get_error(response) == (422, "validation_error")


async def test_larger_body_is_refused_by_nginx_with_the_error_body(proxy_client):
    response = await proxy_client.post("/collections", content=b" " * (MAX_BODY_SIZE_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")
    assert "X-Request-ID" not in response.headers


def test_20_agents_behind_one_address_can_sign_in_at_once(limited_sign_in):
    accepted_count, _ = limited_sign_in

    assert accepted_count >= 20 * 3


def test_rate_limit_answers_like_the_api(limited_sign_in):
    _, response = limited_sign_in

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Content-Type"] == "application/json"
    assert response.headers["Retry-After"] == "30"
    assert response.headers["Strict-Transport-Security"] == HSTS


async def test_sign_in_limit_leaves_other_routes_open(limited_sign_in, proxy_client):
    assert (await proxy_client.get("/health")).status_code == 200


async def test_rate_limited_request_is_logged_without_its_code(limited_sign_in, proxy):
    await wait_until(lambda: "REJECTED" in proxy.read_logs())

    assert "sign-in-code" not in proxy.read_logs()


async def test_limit_of_one_token_spares_other_phones_at_the_address(proxy_client):
    def send_as(token):
        return proxy_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    await send_until_limited(lambda: send_as("first"))

    assert (await send_as("second")).status_code == 401


async def test_access_log_has_the_request_id_of_the_api(proxy_client, proxy):
    response = await proxy_client.get("/health")

    await wait_until(proxy.read_logs)
    assert json.loads(proxy.read_logs())["request_id"] == response.headers["X-Request-ID"]
