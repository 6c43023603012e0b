from datetime import timedelta

import pytest

from weighpoint.deletion.tasks import process_due_deletions


@pytest.fixture
def run_erasure_job(app, settings):
    return lambda: process_due_deletions(
        app.state.session_factory, settings, app.state.kyc_provider
    )


@pytest.fixture
async def due_request(agent_client, advance_clock):
    """A deletion request of `agent` whose 14 days have passed."""
    await agent_client.post("/deletion-requests")
    advance_clock(timedelta(days=14))
