"""Concurrent requests, spread over two processes: this one and a uvicorn worker."""

import asyncio
from collections import Counter
from itertools import cycle
from uuid import uuid4

import httpx2
import pytest

from tests.factories import build_collection_input, get_time_ago
from tests.processes import start_api_process

REQUEST_COUNT = 50


@pytest.fixture
async def post_concurrently(client):
    """POST each (headers, body) to a path at once. Return the count of each response status."""
    async with (
        start_api_process() as address,
        httpx2.AsyncClient(base_url=f"http://{address}", timeout=30) as other_client,
    ):

        async def post_requests(path, requests):
            responses = await asyncio.gather(
                *(
                    worker.post(path, headers=headers, json=body)
                    for worker, (headers, body) in zip(cycle([client, other_client]), requests)
                )
            )
            return Counter(response.status_code for response in responses)

        yield post_requests


@pytest.fixture
async def headers(factory, agent):
    return await factory.create_headers(agent)


async def test_copies_of_one_uuid_give_one_ledger_entry(
    post_concurrently, headers, recycler, get_ledger
):
    requests = [(headers, build_collection_input(recycler))] * REQUEST_COUNT

    assert await post_concurrently("/collections", requests) == {201: 1, 200: REQUEST_COUNT - 1}
    assert await get_ledger() == [("award", 19)]


async def test_uuids_for_one_agent_and_recycler_give_one_award(
    post_concurrently, headers, recycler, get_ledger
):
    requests = [(headers, build_collection_input(recycler)) for _ in range(REQUEST_COUNT)]

    assert await post_concurrently("/collections", requests) == {201: 1, 409: REQUEST_COUNT - 1}
    assert await get_ledger() == [("award", 19)]


async def test_agents_on_one_recycler_give_the_exact_balance(post_concurrently, factory, recycler):
    requests = [
        (
            await factory.create_headers(await factory.create_agent()),
            build_collection_input(recycler),
        )
        for _ in range(REQUEST_COUNT)
    ]

    assert await post_concurrently("/collections", requests) == {201: REQUEST_COUNT}
    assert (await factory.reload(recycler)).points_balance == REQUEST_COUNT * 19


async def test_one_uuid_for_different_recyclers_gives_one_award(
    post_concurrently, headers, factory, run_sql
):
    collection_id = str(uuid4())
    requests = [
        (headers, build_collection_input(await factory.create_recycler(), id=collection_id))
        for _ in range(REQUEST_COUNT)
    ]

    assert await post_concurrently("/collections", requests) == {201: 1, 200: REQUEST_COUNT - 1}
    assert await run_sql("SELECT sum(points_balance) FROM recyclers") == [(19,)]


async def test_batches_in_opposite_recycler_order_do_not_deadlock(
    post_concurrently, headers, factory, run_sql
):
    recyclers = [await factory.create_recycler() for _ in range(10)]
    requests = []
    for index in range(REQUEST_COUNT):
        recyclers.reverse()
        items = [build_collection_input(each, get_time_ago(hours=index)) for each in recyclers]
        requests.append((headers, {"collections": items}))

    assert await post_concurrently("/collections/batch", requests) == {200: REQUEST_COUNT}
    assert await run_sql("SELECT DISTINCT points_balance FROM recyclers") == [(REQUEST_COUNT * 19,)]


async def test_concurrent_voids_reverse_once(
    post_concurrently, headers, factory, agent, recycler, get_ledger
):
    collection = await factory.create_collection(agent, recycler)
    requests = [(headers, {"reason": "Wrong weight"})] * REQUEST_COUNT

    status_counts = await post_concurrently(f"/collections/{collection.id}/void", requests)

    assert status_counts == {200: REQUEST_COUNT}
    assert await get_ledger() == [("award", 19), ("void", -19)]
