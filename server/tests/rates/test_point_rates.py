from datetime import UTC, datetime, timedelta

import pytest

from tests.factories import build_collection_input, get_time_ago


@pytest.fixture
def schedule_plastic_rate(run_sql):
    async def insert_rate(points_per_kg, effective_from):
        await run_sql(
            "INSERT INTO point_rates VALUES ('plastic', :effective_from, :points, 1, 0.8, 0.5)",
            effective_from=effective_from,
            points=points_per_kg,
        )

    return insert_rate


async def test_default_rates_are_listed(agent_client):
    response = await agent_client.get("/point-rates")

    assert response.json() == [
        {
            "wasteType": waste_type,
            "pointsPerKg": points_per_kg,
            "gradeMultipliers": {"A": 1, "B": 0.75, "C": 0.5},
            "effectiveFrom": "1970-01-01T00:00:00Z",
        }
        for waste_type, points_per_kg in [
            ("glass", 4),
            ("metal", 15),
            ("paper", 5),
            ("plastic", 10),
        ]
    ]


async def test_superseded_and_future_rates_are_listed(
    agent_client, schedule_plastic_rate, advance_clock
):
    await schedule_plastic_rate(20, datetime.now(UTC) + timedelta(hours=1))
    await schedule_plastic_rate(30, datetime.now(UTC) + timedelta(hours=3))
    advance_clock(timedelta(hours=2))

    rates = (await agent_client.get("/point-rates")).json()

    assert [rate["pointsPerKg"] for rate in rates if rate["wasteType"] == "plastic"] == [10, 20, 30]


async def test_each_collection_of_a_batch_gets_the_rate_in_force_at_its_capture(
    agent_client, factory, schedule_plastic_rate, advance_clock
):
    change_time = datetime.now(UTC) + timedelta(hours=1)
    await schedule_plastic_rate(20, change_time)
    await schedule_plastic_rate(30, change_time + timedelta(hours=1))
    advance_clock(timedelta(hours=3))
    collections = [
        build_collection_input(await factory.create_recycler(), captured_at)
        for captured_at in (change_time - timedelta(seconds=1), change_time, datetime.now(UTC))
    ]

    response = await agent_client.post("/collections/batch", json={"collections": collections})

    points = [result["collection"]["totalPoints"] for result in response.json()["results"]]
    assert points == [19, 40, 60]


async def test_collection_with_a_replaced_time_gets_the_rate_in_force_at_receipt(
    agent_client, recycler, schedule_plastic_rate
):
    await schedule_plastic_rate(20, datetime.now(UTC) + timedelta(hours=1))
    collection = build_collection_input(recycler, get_time_ago(days=-1))

    response = await agent_client.post("/collections", json=collection)

    assert response.json()["totalPoints"] == 19
