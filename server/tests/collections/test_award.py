from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tests.factories import build_collection_input, build_line, get_time_ago
from tests.responses import get_error


async def test_recording_returns_the_stored_collection(record, agent, recycler, time_machine):
    now = datetime.now(UTC).replace(microsecond=0)
    time_machine.move_to(now, tick=False)
    collection_id = str(uuid4())

    response = await record(now - timedelta(minutes=1), id=collection_id, lat=30.04, lng=31.2)

    def format_time(minute_offset):
        return f"{now + timedelta(minutes=minute_offset):%Y-%m-%dT%H:%M:%SZ}"

    assert response.status_code == 201
    assert response.json() == {
        "id": collection_id,
        "agentId": str(agent.id),
        "recyclerId": recycler.id,
        "recyclerInitial": "K",
        "lines": [{"wasteType": "plastic", "weightKg": 2.5, "grade": "B", "points": 19}],
        "totalKg": 2.5,
        "totalPoints": 19,
        "lat": 30.04,
        "lng": 31.2,
        "accuracyM": None,
        "capturedAt": format_time(-1),
        "syncedAt": format_time(0),
        "updatedAt": format_time(0),
        "status": "synced",
        "voidReason": None,
        "voidedAt": None,
        "voidableUntil": format_time(14),
    }


async def test_award_raises_the_balance(record, factory, recycler):
    await record()

    assert (await factory.reload(recycler)).points_balance == 19


async def test_award_writes_a_ledger_entry(record, get_ledger):
    await record()

    assert await get_ledger() == [("award", 19)]


async def test_totals_are_exact_sums_of_the_rounded_lines(record):
    lines = [build_line(wasteType="paper", weightKg=weight, grade="A") for weight in (0.1, 0.7)]

    collection = (await record(lines=lines)).json()

    assert (collection["totalKg"], collection["totalPoints"]) == (0.8, 1 + 4)


async def test_points_from_the_device_are_ignored(record):
    response = await record(lines=[build_line(points=999)], totalPoints=999)

    assert response.json()["totalPoints"] == 19


async def test_lines_are_readable_as_rows(record, run_sql):
    await record(lines=[build_line(), build_line(wasteType="metal", weightKg=4.1, grade="A")])

    rows = await run_sql(
        "SELECT line_number, waste_type, weight_kg::text, grade, points FROM collection_lines"
    )

    assert rows == [(1, "plastic", "2.5", "B", 19), (2, "metal", "4.1", "A", 62)]


async def test_late_upload_does_not_move_the_last_visit_back(record, factory, recycler):
    latest_visit = get_time_ago(hours=1)
    await record(latest_visit)

    await record(get_time_ago(hours=2))

    assert (await factory.reload(recycler)).last_visit_at == latest_visit


async def test_replay_returns_200_with_the_stored_result(record):
    original = (await record(lat=30.0444196, lng=31.2357116, accuracyM=12.5)).json()

    response = await record(id=original["id"], lines=[build_line(weightKg=400)])

    assert (response.status_code, response.json()) == (200, original)


async def test_replay_awards_nothing(record, get_ledger):
    collection_id = (await record()).json()["id"]

    await record(id=collection_id)

    assert await get_ledger() == [("award", 19)]


async def test_replay_succeeds_after_the_recycler_is_blocked(record, run_sql):
    collection_id = (await record()).json()["id"]
    await run_sql("UPDATE recyclers SET status = 'blocked'")

    assert (await record(id=collection_id)).status_code == 200


async def test_id_of_another_agents_collection_is_a_conflict(record, factory, recycler):
    collection = await factory.create_collection(await factory.create_agent(), recycler)

    assert get_error(await record(id=str(collection.id))) == (409, "id_conflict")


async def test_unknown_recycler_is_rejected(record):
    assert get_error(await record(recyclerId="AAAAAAAAAAAA")) == (422, "recycler_not_found")


async def test_blocked_recycler_is_rejected(record, factory):
    blocked_recycler = await factory.create_recycler(status="blocked")

    assert get_error(await record(recyclerId=blocked_recycler.id)) == (422, "recycler_blocked")


@pytest.mark.parametrize(
    ("offset_seconds", "expected"),
    [
        (60, (409, "duplicate")),
        (119.999, (409, "duplicate")),
        (-119.999, (409, "duplicate")),
        (120, (201, None)),
        (-120, (201, None)),
    ],
)
async def test_duplicate_window_is_under_120_seconds(record, offset_seconds, expected):
    first_time = get_time_ago(hours=1)
    await record(first_time)

    response = await record(first_time + timedelta(seconds=offset_seconds))

    assert get_error(response) == expected


async def test_another_agents_collection_is_no_duplicate(record, factory, recycler):
    await factory.create_collection(await factory.create_agent(), recycler)

    assert (await record()).status_code == 201


async def test_another_recyclers_collection_is_no_duplicate(record, factory, agent):
    await factory.create_collection(agent, await factory.create_recycler())

    assert (await record()).status_code == 201


async def test_rejected_collection_is_logged(record, recycler, agent_client, capsys):
    await record()
    duplicate = build_collection_input(recycler)

    await agent_client.post("/collections", json=duplicate)

    assert duplicate["id"] in capsys.readouterr().out
