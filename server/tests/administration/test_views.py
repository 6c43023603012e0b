from datetime import timedelta

import pytest

from tests.factories import get_time_ago
from weighpoint.deletion.models import DeletionRequest

NOON = get_time_ago(days=3).replace(hour=12, minute=0)
DAY = NOON.date().isoformat()
VOIDED = {"status": "voided", "voided_at": NOON}


def select_columns(rows, *names):
    return [tuple(row[name] for name in names) for row in rows]


@pytest.fixture
def create_collection(factory, agent, recycler):
    def create_collection(captured_at=NOON, **overrides):
        return factory.create_collection(agent, recycler, captured_at, **overrides)

    return create_collection


@pytest.fixture
async def working_day(create_collection, factory, recycler):
    """Two agents of one area, with three collections and a voided one."""
    lines = [
        {"waste_type": "plastic", "weight_kg": 1, "grade": "A", "points": 10},
        {"waste_type": "glass", "weight_kg": 3, "grade": "A", "points": 12},
    ]
    await create_collection()
    await create_collection(lines=lines, total_kg=4, total_points=22)
    await create_collection(**VOIDED)
    colleague = await factory.create_agent(full_name="Omar Adel")
    await factory.create_collection(colleague, recycler, NOON)


@pytest.fixture
def get_flags(run_section):
    return lambda: [row["flags"] for row in run_section("Flagged collections")]


def test_totals_per_agent(working_day, run_section):
    rows = run_section("Daily totals per agent")

    assert select_columns(rows, "day", "full_name", "collection_count", "total_kg") == [
        (DAY, "Amina Yusuf", "2", "6.50"),
        (DAY, "Omar Adel", "1", "2.50"),
    ]


def test_totals_per_area(working_day, run_section):
    rows = run_section("Daily totals per area")

    assert select_columns(rows, "area", "agent_count", "collection_count", "total_points") == [
        ("Maadi", "2", "3", "60")
    ]


def test_totals_per_material(working_day, run_section):
    rows = run_section("Daily totals per material")

    assert select_columns(rows, "waste_type", "total_kg", "total_points") == [
        ("glass", "3", "12"),
        ("plastic", "6.0", "48"),
    ]


async def test_day_follows_the_time_zone_of_the_console(create_collection, run_section):
    await create_collection((NOON - timedelta(days=1)).replace(hour=23))

    [row] = run_section("Daily totals per agent", time_zone="Africa/Cairo")

    assert row["day"] == DAY


def test_matching_balances_are_not_listed(working_day, run_section):
    run_section("Correct a balance")

    assert run_section("Balances that differ from the ledger") == []


def test_balance_without_ledger_entries_is_listed(run_psql, run_section, recycler):
    run_psql("UPDATE recyclers SET points_balance = 500")

    assert run_section("Balances that differ from the ledger") == [
        {"recycler_id": recycler.id, "points_balance": "500", "ledger_balance": "0"}
    ]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"total_kg": 100}, []),
        ({"total_kg": 100.01}, ["{very_heavy}"]),
        ({"synced_at": NOON + timedelta(hours=48)}, []),
        ({"synced_at": NOON + timedelta(hours=49)}, ["{backdated}"]),
        ({"submitted_captured_at": NOON + timedelta(days=9)}, ["{clock_replaced}"]),
        ({"total_kg": 200, "synced_at": NOON + timedelta(hours=49)}, ["{very_heavy,backdated}"]),
    ],
)
async def test_flags_of_a_single_collection(create_collection, get_flags, overrides, expected):
    await create_collection(**overrides)

    assert get_flags() == expected


@pytest.mark.parametrize(
    ("earlier_day_count", "total_kg", "expected"),
    [(5, 7.51, ["{unusual_daily_volume}"]), (5, 7.5, []), (4, 90, [])],
)
async def test_weight_is_compared_with_the_agents_earlier_days(
    create_collection, get_flags, earlier_day_count, total_kg, expected
):
    for index in range(earlier_day_count):
        await create_collection(NOON - timedelta(days=index + 1))

    await create_collection(total_kg=total_kg)

    assert get_flags() == expected


async def test_day_with_over_300_collections_is_flagged(create_collection, get_flags):
    for _ in range(301):
        await create_collection()

    assert get_flags() == ["{unusual_daily_volume}"] * 301


@pytest.mark.parametrize(("void_count", "expected"), [(4, []), (5, ["{frequent_voids}"] * 5)])
async def test_frequent_voids_are_flagged(create_collection, get_flags, void_count, expected):
    await create_collection()
    for _ in range(void_count):
        await create_collection(**VOIDED)

    assert get_flags() == expected


@pytest.mark.parametrize(("days_past_due", "expected"), [(-1, "f"), (1, "t")])
async def test_open_request_shows_whether_it_is_overdue(
    run_section, factory, agent, days_past_due, expected
):
    await factory.save(DeletionRequest(agent_id=agent.id, due_at=get_time_ago(days=days_past_due)))

    rows = run_section("List open deletion requests")

    assert select_columns(rows, "full_name", "is_overdue") == [("Amina Yusuf", expected)]


async def test_done_request_is_not_listed(run_section, factory, agent):
    await factory.save(
        DeletionRequest(agent_id=agent.id, due_at=NOON, state="done", completed_at=NOON)
    )

    assert run_section("List open deletion requests") == []
