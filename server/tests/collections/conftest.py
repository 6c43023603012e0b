import pytest

from tests.factories import build_collection_input


@pytest.fixture
def record(agent_client, recycler):
    """POST a collection of `agent` for `recycler`."""

    async def post_collection(captured_at=None, **overrides):
        collection = build_collection_input(recycler, captured_at, **overrides)
        return await agent_client.post("/collections", json=collection)

    return post_collection


@pytest.fixture
def get_ledger(run_sql):
    async def list_entries():
        return await run_sql("SELECT kind, delta FROM points_ledger ORDER BY id")

    return list_entries
