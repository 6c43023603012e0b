import pytest


@pytest.fixture
async def agent(factory):
    return await factory.create_agent(kyc_status="not_started")


@pytest.fixture
async def session_id(start_verification):
    """The provider's ID of a session that `agent` has just started."""
    return (await start_verification()).json()["sessionId"]


@pytest.fixture
def start_verification(agent_client):
    return lambda return_url="weighpoint://return": agent_client.post(
        "/kyc/session", json={"returnUrl": return_url}
    )


@pytest.fixture
def get_profile(agent_client):
    async def get_agent_profile():
        return (await agent_client.get("/me")).json()

    return get_agent_profile
