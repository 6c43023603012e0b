import pytest

from tests.factories import build_collection_input, get_time_ago
from tests.responses import get_error


@pytest.fixture
def record_batch(agent_client):
    async def post_batch(*collections):
        return await agent_client.post("/collections/batch", json={"collections": collections})

    return post_batch


def build_visits(recycler, count):
    return [build_collection_input(recycler, get_time_ago(hours=index)) for index in range(count)]


def summarize_results(response):
    return [
        (result["id"], result["error"]["code"] if result["error"] else "stored")
        for result in response.json()["results"]
    ]


async def test_batch_answers_each_item_in_request_order(record_batch, factory, recycler):
    items_and_outcomes = [
        (build_collection_input(recycler, lines=[]), "validation_error"),
        (build_collection_input(recycler), "stored"),
        (build_collection_input(recycler), "duplicate"),
        (build_collection_input(recycler, recyclerId="AAAAAAAAAAAA"), "recycler_not_found"),
        (
            build_collection_input(await factory.create_recycler(status="blocked")),
            "recycler_blocked",
        ),
        (build_collection_input(await factory.create_recycler()), "stored"),
    ]

    response = await record_batch(*(item for item, _ in items_and_outcomes))

    assert summarize_results(response) == [
        (item["id"], outcome) for item, outcome in items_and_outcomes
    ]


@pytest.mark.parametrize("item", [None, "text", [], {"id": "not-a-uuid"}])
async def test_item_without_a_valid_id_fails_alone(record_batch, recycler, item):
    valid_item = build_collection_input(recycler)

    response = await record_batch(item, valid_item)

    assert summarize_results(response) == [(None, "validation_error"), (valid_item["id"], "stored")]


async def test_batch_of_only_invalid_items_has_results(record_batch):
    assert summarize_results(await record_batch({})) == [(None, "validation_error")]


async def test_full_batch_for_one_recycler_adds_every_award(record_batch, factory, recycler):
    await record_batch(*build_visits(recycler, 50))

    assert (await factory.reload(recycler)).points_balance == 50 * 19


async def test_id_repeated_within_a_batch_is_awarded_once(record_batch, recycler, get_ledger):
    item = build_collection_input(recycler)

    response = await record_batch(item, item)

    assert summarize_results(response) == [(item["id"], "stored")] * 2
    assert await get_ledger() == [("award", 19)]


async def test_replayed_batch_returns_the_same_results(record_batch, recycler):
    items = build_visits(recycler, 3)
    first_response = await record_batch(*items)

    assert (await record_batch(*items)).json() == first_response.json()


@pytest.mark.parametrize("item_count", [0, 51])
async def test_batch_size_must_be_between_1_and_50(record_batch, recycler, item_count):
    response = await record_batch(*build_visits(recycler, item_count))

    assert get_error(response) == (422, "validation_error")
