"""Invalid console input gives an error that names its cause."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest

from tests.administration.console import (
    EXAMPLE_AGENT_ID,
    EXAMPLE_RECYCLER_ID,
    SQL_BY_HEADING,
    ConsoleError,
)
from weighpoint.deletion.models import DeletionRequest

UNKNOWN_AGENT_ID = str(uuid4())


def find_headings(text):
    return [heading for heading, sql in SQL_BY_HEADING.items() if text in sql]


@pytest.mark.parametrize("heading", find_headings("require_agent"))
def test_mistyped_agent_id_is_named(run_psql, heading):
    with pytest.raises(ConsoleError, match=f"No agent has the ID {UNKNOWN_AGENT_ID}"):
        run_psql(SQL_BY_HEADING[heading].replace(EXAMPLE_AGENT_ID, UNKNOWN_AGENT_ID))


@pytest.mark.parametrize("heading", find_headings(EXAMPLE_RECYCLER_ID))
def test_mistyped_recycler_id_is_named(run_psql, heading):
    with pytest.raises(ConsoleError, match="No recycler has the ID ABCDEFGHIJKM"):
        run_psql(SQL_BY_HEADING[heading].replace(EXAMPLE_RECYCLER_ID, "ABCDEFGHIJKM"))


@pytest.mark.parametrize(
    ("heading", "value", "mistyped_value", "expected"),
    [
        ("Suspend an agent", "suspended", "suspeded", "status_must_be_active_or_suspended"),
        ("Override a verification", "approved", "verified", "kyc_status_must_be"),
        ("Block a recycler", "blocked", "suspended", "status_must_be_active_or_blocked"),
        ("Change a rate now", "12", "-12", "points_per_kg_must_be_between_0_and_10000"),
        ("Change a rate now", "plastic", "plastics", "waste_type_must_be"),
        ("Schedule a rate", "+ 7", "- 7", "effective_from cannot be in the past"),
        ("Cancel scheduled rates", ">", "<", "cannot be changed or deleted"),
        ("Request deletion for an agent", "14 days", "41 days", "due_at_must_be_within_28_days"),
    ],
)
def test_mistyped_value_names_the_rule(run_psql, heading, value, mistyped_value, expected):
    with pytest.raises(ConsoleError, match=expected):
        run_psql(SQL_BY_HEADING[heading].replace(value, mistyped_value))


@pytest.mark.parametrize(
    ("sql", "expected"),
    [
        (f"SELECT adjust_balance('{EXAMPLE_RECYCLER_ID}', 5, '')", "adjustment_must_have_a_reason"),
        ("UPDATE point_rates SET points_per_kg = 12", "run: INSERT INTO point_rates"),
        ("UPDATE points_ledger SET delta = 0", "the ledger is append-only"),
        ("UPDATE collections SET total_points = 0", "collections are final"),
        ("UPDATE deletion_requests SET state = 'done'", "set_to_done_by_the_erasure_job"),
        ("DELETE FROM deletion_requests", "the provider has yet to erase"),
    ],
)
async def test_direct_edit_names_the_rule(run_psql, factory, agent, sql, expected):
    await factory.save(
        DeletionRequest(agent_id=agent.id, due_at=datetime.now(UTC), provider_session_ids=["1"])
    )

    with pytest.raises(ConsoleError, match=expected):
        run_psql(sql)


def test_erased_agent_cannot_be_edited(run_psql, run_section):
    run_psql("UPDATE agents SET erased_at = now()")

    with pytest.raises(ConsoleError, match="has been erased"):
        run_section("Assign an area")
