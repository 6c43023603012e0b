import pytest

from tests.auth.fake_provider import FakeProvider, SignInFlow
from tests.servers import serve_on_loopback


@pytest.fixture
async def provider():
    provider = FakeProvider()
    async with serve_on_loopback(provider.app) as provider.issuer:
        yield provider


@pytest.fixture
def environment(environment, provider):
    return environment | {"OIDC_ISSUER": provider.issuer}


@pytest.fixture
def flow(client, provider):
    return SignInFlow(client, provider)
