from datetime import UTC, datetime, timedelta, timezone

import pytest

from tests.factories import get_time_ago
from tests.responses import get_error

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)


@pytest.mark.parametrize("age", [timedelta(minutes=-4), timedelta(days=300)], ids=str)
async def test_plausible_capture_time_is_kept(record, age):
    captured_at = (datetime.now(UTC) - age).astimezone(timezone(timedelta(hours=2)))

    collection = (await record(captured_at)).json()

    assert datetime.fromisoformat(collection["capturedAt"]) == captured_at


@pytest.mark.parametrize("age", [timedelta(minutes=-6), timedelta(days=366)], ids=str)
async def test_time_in_the_future_or_before_the_agents_creation_becomes_the_receipt_time(
    record, age
):
    collection = (await record(datetime.now(UTC) - age)).json()

    assert collection["capturedAt"] == collection["syncedAt"]


async def test_submitted_time_is_stored_when_it_is_replaced(record, run_sql):
    await record(EPOCH)

    assert await run_sql("SELECT submitted_captured_at FROM collections") == [(EPOCH,)]


async def test_visits_with_replaced_times_do_not_collide(record):
    await record(EPOCH)

    assert (await record(EPOCH + timedelta(minutes=10))).status_code == 201


async def test_duplicate_with_a_replaced_time_is_rejected(record):
    await record(EPOCH)

    assert get_error(await record(EPOCH + timedelta(minutes=1))) == (409, "duplicate")


async def test_future_capture_time_does_not_extend_voidable_until(record):
    collection = (await record(get_time_ago(days=-1))).json()

    voidable_until, synced_at = (
        datetime.fromisoformat(collection[name]) for name in ("voidableUntil", "syncedAt")
    )
    assert voidable_until - synced_at == timedelta(minutes=15)
