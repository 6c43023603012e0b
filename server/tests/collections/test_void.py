from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories import get_time_ago
from tests.responses import get_error


@pytest.fixture
def void(agent_client):
    async def post_void(collection_id, reason="Wrong weight", voided_at=None):
        body = {"reason": reason, "voidedAt": voided_at and voided_at.isoformat()}
        return await agent_client.post(f"/collections/{collection_id}/void", json=body)

    return post_void


@pytest.fixture
async def collection(factory, agent, recycler):
    return await factory.create_collection(agent, recycler, get_time_ago(minutes=5))


async def test_void_stores_the_status_and_the_trimmed_reason(void, collection):
    result = (await void(collection.id, "  Wrong weight ")).json()

    assert (result["status"], result["voidReason"]) == ("voided", "Wrong weight")


async def test_void_writes_a_negative_ledger_entry(void, collection, get_ledger):
    await void(collection.id)

    assert await get_ledger() == [("award", 19), ("void", -19)]


async def test_void_lowers_the_balance_even_below_zero(void, collection, run_sql):
    await run_sql("UPDATE recyclers SET points_balance = 4")

    await void(collection.id)

    assert await run_sql("SELECT points_balance FROM recyclers") == [(-15,)]


async def test_void_restores_the_previous_visit(void, record, factory, recycler):
    previous_visit = get_time_ago(days=3)
    await record(previous_visit)

    await void((await record()).json()["id"])

    assert (await factory.reload(recycler)).last_visit_at == previous_visit


async def test_void_of_the_only_collection_clears_the_last_visit(void, record, factory, recycler):
    await void((await record()).json()["id"])

    assert (await factory.reload(recycler)).last_visit_at is None


async def test_repeated_void_returns_the_stored_result_even_after_the_window(
    void, collection, advance_clock
):
    first_response = await void(collection.id)
    advance_clock(timedelta(hours=1))

    assert (await void(collection.id, "Another reason")).json() == first_response.json()


async def test_void_after_15_minutes_returns_403(void, collection, advance_clock):
    advance_clock(timedelta(minutes=10, seconds=1))

    assert get_error(await void(collection.id)) == (403, "void_window_expired")


async def test_backdated_void_after_15_minutes_on_the_server_returns_403(
    void, collection, advance_clock
):
    advance_clock(timedelta(minutes=10, seconds=1))

    response = await void(collection.id, voided_at=collection.captured_at)

    assert get_error(response) == (403, "void_window_expired")


@pytest.mark.parametrize(
    ("delay", "expected"),
    [
        (timedelta(minutes=15), (200, None)),
        (timedelta(minutes=15, seconds=1), (403, "void_window_expired")),
    ],
)
async def test_offline_void_is_judged_by_its_voided_at(void, record, delay, expected):
    captured_at = get_time_ago(hours=6)
    collection_id = (await record(captured_at)).json()["id"]

    assert get_error(await void(collection_id, voided_at=captured_at + delay)) == expected


async def test_void_on_a_wrong_clock_is_stored_with_a_plausible_time(void, record):
    epoch = datetime(1970, 1, 1, tzinfo=UTC)
    collection_id = (await record(epoch)).json()["id"]

    result = (await void(collection_id, voided_at=epoch + timedelta(minutes=1))).json()

    assert result["voidedAt"] == result["capturedAt"]


async def test_voided_collection_is_no_duplicate(void, record):
    await void((await record()).json()["id"])

    assert (await record()).status_code == 201


async def test_replay_does_not_restore_a_voided_collection(void, record, collection):
    await void(collection.id)

    assert (await record(id=str(collection.id))).json()["status"] == "voided"


async def test_void_of_another_agents_collection_returns_404(void, factory, recycler):
    collection = await factory.create_collection(await factory.create_agent(), recycler)

    assert get_error(await void(collection.id)) == (404, "collection_not_found")


async def test_void_of_an_unknown_collection_returns_404(void):
    assert get_error(await void(uuid4())) == (404, "collection_not_found")


@pytest.mark.parametrize("reason", ["", "   ", "x" * 201, "a\x00b", None])
async def test_void_with_an_invalid_reason_returns_422(void, collection, reason):
    assert get_error(await void(collection.id, reason)) == (422, "validation_error")


async def test_reason_of_200_characters_stays_text(void, collection):
    reason = "'; <b>وزن</b> %s\n🙂".ljust(200, "x")

    assert (await void(collection.id, reason)).json()["voidReason"] == reason
