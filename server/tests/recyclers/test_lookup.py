import pytest

from tests.responses import get_error


async def test_lookup_returns_the_recycler(agent_client, factory):
    await factory.create_recycler(id="ABCDEFGHIJKL", display_name="كريم حسن", points_balance=340)

    response = await agent_client.get("/recyclers/ABCDEFGHIJKL")

    assert response.json() == {
        "id": "ABCDEFGHIJKL",
        "displayName": "كريم حسن",
        "pointsBalance": 340,
        "lastVisitAt": None,
        "status": "active",
    }


async def test_lookup_returns_a_blocked_recycler(agent_client, factory):
    recycler = await factory.create_recycler(status="blocked")

    response = await agent_client.get(f"/recyclers/{recycler.id}")

    assert response.json()["status"] == "blocked"


async def test_lookup_of_an_unknown_id_returns_404(agent_client):
    response = await agent_client.get("/recyclers/ABCDEFGHIJKL")

    assert get_error(response) == (404, "recycler_not_found")


@pytest.mark.parametrize("recycler_id", ["ABCDEFGHIJK", "abcdefghijkl", "ABCDEFGHIJKL%0A"])
async def test_lookup_of_a_malformed_id_returns_422(agent_client, recycler_id):
    response = await agent_client.get(f"/recyclers/{recycler_id}")

    assert get_error(response) == (422, "validation_error")
