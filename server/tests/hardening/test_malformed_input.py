"""Seeded property tests: each example corrupts one field of an otherwise valid request."""

import copy
import json
from typing import NamedTuple
from urllib.parse import quote, urlencode

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.factories import build_line
from tests.responses import get_error
from weighpoint.main import build_api

UUID = "3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b"
TIME = "2026-01-01T12:00:00Z"
COLLECTION = {
    "id": UUID,
    "recyclerId": "ABCDEFGHIJKL",
    "capturedAt": TIME,
    "lines": [build_line()],
    "lat": 30,
    "lng": 31,
    "accuracyM": 8,
}
HISTORY_QUERY = {"from": TIME, "to": TIME, "updatedAfter": TIME, "type": "glass", "limit": "1"}


class Request(NamedTuple):
    method: str
    path: str
    # The path parameters, the query and the body.
    parts: dict


REQUESTS = [
    Request("POST", "/auth/start", {"body": {"returnUrl": "weighpoint://unlisted"}}),
    Request("GET", "/auth/callback", {"query": {"state": "a", "code": "b", "error": "c"}}),
    Request("POST", "/auth/session", {"body": {"code": "a", "codeVerifier": "b"}}),
    Request("GET", "/recyclers/{recycler_id}", {"path": {"recycler_id": "ABCDEFGHIJKL"}}),
    Request("POST", "/collections", {"body": COLLECTION}),
    Request("POST", "/collections/batch", {"body": {"collections": [COLLECTION]}}),
    Request("GET", "/collections", {"query": {**HISTORY_QUERY, "cursor": ""}}),
    Request(
        "POST",
        "/collections/{collection_id}/void",
        {"path": {"collection_id": UUID}, "body": {"reason": "Wrong weight", "voidedAt": TIME}},
    ),
    Request("POST", "/kyc/session", {"body": {"returnUrl": "weighpoint://return"}}),
    Request("GET", "/kyc/return", {"query": {"attempt": UUID}}),
    Request("GET", "/privacy", {"query": {"language": "en"}}),
]
# No field accepts these, or, as free text, they match no stored value.
MALFORMED_VALUES = [
    "a\x00b",
    "x" * 5000,
    float("nan"),
    float("inf"),
    10**400,
    -1e308,
    "1e999999999",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "\ud800",
    json.loads("[" * 100 + "]" * 100),
]
MALFORMED_BODIES = {
    "deep nesting": b"[" * 100_000,
    "invalid UTF-8": b'{"a": "\xff"}',
    "truncated": b'{"a":',
    "5,000 digits": b"9" * 5000,
    "surrogate key": b'{"\\ud800": 1}',
    "empty": b"",
}
ARBITRARY_VALUES = st.recursive(
    st.none()
    | st.booleans()
    | st.integers()
    | st.floats()
    | st.text(st.characters())
    | st.datetimes().map(lambda time: f"{time.isoformat()}Z")
    | st.decimals().map(str),
    lambda children: st.lists(children) | st.dictionaries(st.text(st.characters()), children),
    max_leaves=4,
)

for_each_request = pytest.mark.parametrize(
    "valid_request", REQUESTS, ids=lambda request: f"{request.method} {request.path}"
)


@pytest.fixture
async def recycler_client(agent_client, factory):
    """A signed-in client for which the valid collection is acceptable."""
    await factory.create_recycler(id=COLLECTION["recyclerId"])
    return agent_client


def list_field_paths(value, prefix=()):
    if not isinstance(value, dict | list):
        return []
    paths = []
    for key, child in value.items() if isinstance(value, dict) else enumerate(value):
        paths += [(*prefix, key), *list_field_paths(child, (*prefix, key))]
    # A path of length 1 names a part of the request, not a field.
    return [path for path in paths if len(path) > 1]


def replace_field(parts, field_path, value):
    parent = parts = copy.deepcopy(parts)
    for key in field_path[:-1]:
        parent = parent[key]
    parent[field_path[-1]] = value
    return parts


async def send_request(client, request, parts):
    path_parameters = {
        name: quote(str(value), safe="", errors="surrogatepass").replace(".", "%2E")
        for name, value in parts.get("path", {}).items()
    }
    query = urlencode(parts.get("query", {}), errors="surrogatepass")
    return await client.request(
        request.method,
        f"{request.path.format(**path_parameters)}?{query}",
        content=json.dumps(parts["body"]) if "body" in parts else None,
        headers={"Content-Type": "application/json"},
    )


def is_refusal(response):
    """Whether the response, or the only item of a batch response, is our error body."""
    if response.is_client_error:
        return response.json().keys() == {"code", "message"}
    return response.url.path == "/collections/batch" and bool(
        response.json()["results"][0]["error"]
    )


def test_table_lists_every_route_with_input():
    routes_with_input = {
        (method.upper(), path)
        for path, operations in build_api().openapi()["paths"].items()
        for method, operation in operations.items()
        if operation.keys() & {"parameters", "requestBody"}
    }

    assert routes_with_input == {(request.method, request.path) for request in REQUESTS}


@for_each_request
async def test_malformed_field_is_refused(recycler_client, valid_request):
    for field_path in list_field_paths(valid_request.parts):
        for value in MALFORMED_VALUES:
            parts = replace_field(valid_request.parts, field_path, value)

            response = await send_request(recycler_client, valid_request, parts)

            assert is_refusal(response), (field_path, ascii(value)[:40], response.status_code)


@for_each_request
@settings(
    max_examples=60,
    derandomize=True,
    deadline=None,
    database=None,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
@given(data=st.data())
async def test_arbitrary_field_is_accepted_or_refused(recycler_client, valid_request, data):
    field_path = data.draw(st.sampled_from(list_field_paths(valid_request.parts)))
    parts = replace_field(valid_request.parts, field_path, data.draw(ARBITRARY_VALUES))

    response = await send_request(recycler_client, valid_request, parts)

    assert response.is_success or is_refusal(response)


@pytest.mark.parametrize("body", MALFORMED_BODIES.values(), ids=MALFORMED_BODIES)
async def test_malformed_body_is_refused(agent_client, body):
    for request in (request for request in REQUESTS if "body" in request.parts):
        response = await agent_client.post(
            request.path.format(collection_id=UUID),
            content=body,
            headers={"Content-Type": "application/json"},
        )

        assert get_error(response) == (422, "validation_error")


@pytest.mark.parametrize("authorization", [b"Bearer", b"Basic YTpi", b"Bearer \xff.\xfe.\xfd"])
async def test_malformed_authorization_header_is_refused(client, authorization):
    response = await client.get("/me", headers={b"Authorization": authorization})

    assert get_error(response) == (401, "unauthorized")
