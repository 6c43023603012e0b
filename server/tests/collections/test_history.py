from datetime import timedelta

import pytest

from tests.factories import build_line, get_time_ago
from tests.responses import get_error


@pytest.fixture
def create_collections(factory, agent, recycler):
    """Store a collection for each capture time and return their IDs."""

    async def create_collections(*capture_times):
        return [
            str((await factory.create_collection(agent, recycler, captured_at)).id)
            for captured_at in capture_times
        ]

    return create_collections


@pytest.fixture
def list_ids(agent_client):
    async def get_ids(query=None):
        response = await agent_client.get("/collections", params=query)
        return [collection["id"] for collection in response.json()["items"]]

    return get_ids


async def test_new_agent_has_an_empty_history(agent_client):
    assert (await agent_client.get("/collections")).json() == {"items": [], "nextCursor": None}


async def test_listed_collection_equals_the_recorded_one(agent_client, record):
    collection = (await record(lat=30.04, lng=31.2, accuracyM=8)).json()

    assert (await agent_client.get("/collections")).json()["items"] == [collection]


async def test_history_is_newest_first(create_collections, list_ids):
    ids = await create_collections(*(get_time_ago(days=age) for age in (2, 1, 3)))

    assert await list_ids() == [ids[1], ids[0], ids[2]]


async def test_history_omits_other_agents(factory, recycler, list_ids):
    await factory.create_collection(await factory.create_agent(), recycler)

    assert await list_ids() == []


async def test_from_is_inclusive_and_to_is_exclusive(create_collections, list_ids):
    start, end = get_time_ago(days=2), get_time_ago(days=1)
    ids = await create_collections(start - timedelta(milliseconds=1), start, end)

    assert await list_ids({"from": start.isoformat(), "to": end.isoformat()}) == [ids[1]]


async def test_type_matches_any_line(record, list_ids):
    await record(get_time_ago(hours=1))
    mixed = (await record(lines=[build_line(), build_line(wasteType="glass")])).json()

    assert await list_ids({"type": "glass"}) == [mixed["id"]]


async def test_updated_after_includes_a_void_of_an_older_collection(
    agent_client, create_collections, list_ids
):
    ids = await create_collections(get_time_ago(minutes=10), get_time_ago(minutes=5))
    await agent_client.post(f"/collections/{ids[0]}/void", json={"reason": "Wrong weight"})

    assert await list_ids({"updatedAfter": get_time_ago(minutes=1).isoformat()}) == [ids[0]]


async def test_pages_cover_equal_capture_times_once(agent_client, create_collections):
    ids = await create_collections(*[get_time_ago(days=1)] * 4)

    first_page = (await agent_client.get("/collections", params={"limit": 2})).json()
    query = {"limit": 2, "cursor": first_page["nextCursor"]}
    last_page = (await agent_client.get("/collections", params=query)).json()

    listed_ids = [collection["id"] for collection in first_page["items"] + last_page["items"]]
    assert (listed_ids, last_page["nextCursor"]) == (sorted(ids, reverse=True), None)


@pytest.mark.parametrize(
    "query",
    [{"limit": 0}, {"limit": 501}, {"type": "wood"}, {"from": "yesterday"}, {"cursor": "bad"}],
    ids=str,
)
async def test_invalid_query_returns_422(agent_client, query):
    response = await agent_client.get("/collections", params=query)

    assert get_error(response) == (422, "validation_error")
