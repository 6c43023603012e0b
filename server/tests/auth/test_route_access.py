"""Every HTTP route against every kind of caller. tests/events covers WS /events."""

import secrets
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from tests.responses import get_error
from weighpoint.main import build_api

PUBLIC_ROUTES = [
    "POST /auth/start",
    "GET /auth/callback",
    "POST /auth/session",
    "GET /kyc/return",
    "GET /privacy",
    "GET /health",
]
SIGNED_IN_ROUTES = [
    "POST /auth/refresh",
    "GET /me",
    "GET /point-rates",
    "POST /deletion-requests",
    "DELETE /auth/session",
]
ACTIVE_AGENT_ROUTES = ["POST /kyc/session"]
APPROVED_AGENT_ROUTES = [
    "GET /recyclers/{recycler_id}",
    "POST /collections",
    "POST /collections/batch",
    "POST /collections/{collection_id}/void",
    "GET /collections",
]
PROTECTED_ROUTES = APPROVED_AGENT_ROUTES + ACTIVE_AGENT_ROUTES + SIGNED_IN_ROUTES
ALL_UNAUTHORIZED = dict.fromkeys(PROTECTED_ROUTES, (401, "unauthorized"))


@pytest.fixture
def get_refusals(client):
    """Call each route. Return the (status, code) of those that answer 401 or 403, by route."""

    async def call_routes(routes, token):
        refusals = {}
        for route in routes:
            method, path = route.format(recycler_id="ABCDEFGHIJKL", collection_id=uuid4()).split()
            response = await client.request(
                method,
                path,
                headers={"Authorization": f"Bearer {token}"} if token else None,
                json={"returnUrl": "weighpoint://return"},
            )
            assert response.status_code < 500, route
            if response.status_code in (401, 403):
                refusals[route] = get_error(response)
        return refusals

    return call_routes


@pytest.fixture
async def token(factory, agent):
    return await factory.create_token(agent)


def decode_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def test_tables_list_every_route():
    paths = build_api().openapi()["paths"]

    routes = [f"{method.upper()} {path}" for path in paths for method in paths[path]]

    assert sorted(routes) == sorted(PUBLIC_ROUTES + PROTECTED_ROUTES)


@pytest.mark.parametrize("token", [None, "not-a-jwt"])
async def test_missing_or_malformed_token_reaches_only_public_routes(get_refusals, token):
    refusals = await get_refusals(PUBLIC_ROUTES + PROTECTED_ROUTES, token)

    assert refusals == ALL_UNAUTHORIZED


async def test_token_signed_with_another_key_is_refused(get_refusals, token):
    other_key = jwt.Key.load(secrets.token_hex(32), "HS256")
    forged_token = jwt.encode(decode_claims(token), other_key, "HS256")

    assert await get_refusals(PROTECTED_ROUTES, forged_token) == ALL_UNAUTHORIZED


async def test_unsigned_token_is_refused(get_refusals, token):
    unsigned_token = jwt.encode(decode_claims(token), None, "none")

    assert await get_refusals(PROTECTED_ROUTES, unsigned_token) == ALL_UNAUTHORIZED


async def test_expired_token_is_refused(get_refusals, token, advance_clock):
    advance_clock(timedelta(days=30, seconds=1))

    assert await get_refusals(PROTECTED_ROUTES, token) == ALL_UNAUTHORIZED


async def test_token_that_expires_after_its_first_use_is_refused(
    get_refusals, token, advance_clock
):
    await get_refusals(["GET /me"], token)
    advance_clock(timedelta(days=30, seconds=1))

    assert await get_refusals(PROTECTED_ROUTES, token) == ALL_UNAUTHORIZED


async def test_revoked_token_is_refused(get_refusals, token):
    await get_refusals(["DELETE /auth/session"], token)

    assert await get_refusals(PROTECTED_ROUTES, token) == ALL_UNAUTHORIZED


async def test_approved_agent_reaches_every_route(get_refusals, token):
    assert await get_refusals(PROTECTED_ROUTES, token) == {}


@pytest.mark.parametrize("kyc_status", ["approved", "not_started"])
async def test_suspended_agent_reaches_only_their_account(get_refusals, factory, kyc_status):
    agent = await factory.create_agent(status="suspended", kyc_status=kyc_status)

    refusals = await get_refusals(PROTECTED_ROUTES, await factory.create_token(agent))

    assert refusals == dict.fromkeys(
        APPROVED_AGENT_ROUTES + ACTIVE_AGENT_ROUTES, (403, "agent_suspended")
    )


@pytest.mark.parametrize("kyc_status", ["not_started", "pending", "declined"])
async def test_unapproved_agent_reaches_no_recycler_or_collection(
    get_refusals, factory, kyc_status
):
    agent = await factory.create_agent(kyc_status=kyc_status)

    refusals = await get_refusals(PROTECTED_ROUTES, await factory.create_token(agent))

    assert refusals == dict.fromkeys(APPROVED_AGENT_ROUTES, (403, "agent_not_approved"))
