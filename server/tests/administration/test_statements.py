from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest

from tests.administration.console import SQL_BY_HEADING, ConsoleError
from tests.factories import build_collection_input
from tests.responses import get_error
from weighpoint.deletion.models import DeletionRequest


@pytest.fixture
def record_collection(agent_client, recycler):
    return lambda: agent_client.post("/collections", json=build_collection_input(recycler))


@pytest.fixture
def import_recyclers(run_section, tmp_path):
    def import_rows(rows):
        # Excel starts a UTF-8 file with a byte order mark and ends lines with CRLF.
        content = "\r\n".join(["id,display_name", *rows, ""])
        (tmp_path / "recyclers.csv").write_bytes(content.encode("utf-8-sig"))
        run_section("Import recyclers")

    return import_rows


def test_every_documented_statement_has_a_test():
    sources = "".join(path.read_text() for path in Path(__file__).parent.glob("test_*.py"))

    assert [
        heading for heading in SQL_BY_HEADING if f'run_section("{heading}"' not in sources
    ] == []


def test_list_shows_the_default_rates(run_section):
    rates = {row["waste_type"]: row["points_per_kg"] for row in run_section("List the rates")}

    assert rates == {"glass": "4", "metal": "15", "paper": "5", "plastic": "10"}


async def test_changed_rate_applies_to_the_next_collection(run_section, record_collection):
    run_section("Change a rate now")

    assert (await record_collection()).json()["totalPoints"] == 23


async def test_scheduled_rate_is_sent_to_phones_in_advance(run_section, agent_client):
    run_section("Schedule a rate")

    rates = (await agent_client.get("/point-rates")).json()

    [rate] = [rate for rate in rates if rate["pointsPerKg"] == 18.5]
    assert datetime.fromisoformat(rate["effectiveFrom"]) > datetime.now(UTC) + timedelta(days=5)


def test_cancelling_leaves_the_rates_in_force(run_section):
    rates = run_section("List the rates")
    run_section("Schedule a rate")

    run_section("Cancel scheduled rates")

    assert run_section("List the rates") == rates


async def test_search_finds_only_the_matching_agent(run_section, factory, agent):
    await factory.create_agent(full_name="Omar Adel", phone="+201007654321")

    assert [row["id"] for row in run_section("Find an agent")] == [str(agent.id)]


async def test_suspended_agent_cannot_record(run_section, record_collection):
    run_section("Suspend an agent")

    assert get_error(await record_collection()) == (403, "agent_suspended")


async def test_reinstated_agent_can_record(run_section, record_collection):
    run_section("Suspend an agent")

    run_section("Reinstate an agent")

    assert (await record_collection()).status_code == 201


async def test_assigned_area_is_in_the_profile(run_section, agent_client):
    run_section("Assign an area")

    assert (await agent_client.get("/me")).json()["area"] == "Zamalek"


async def test_signed_out_agent_gets_401(run_section, agent_client):
    run_section("Sign an agent out everywhere")

    assert get_error(await agent_client.get("/me")) == (401, "unauthorized")


async def test_approved_agent_can_record(run_section, run_sql, record_collection):
    await run_sql("UPDATE agents SET kyc_status = 'declined'")

    run_section("Override a verification")

    assert (await record_collection()).status_code == 201


async def test_added_recycler_can_be_looked_up(run_section, agent_client):
    run_section("Add a recycler")

    response = await agent_client.get("/recyclers/MNOPQRSTUVWX")

    assert response.json()["displayName"] == "Laila Mansour"


async def test_import_adds_recyclers(import_recyclers, run_sql):
    import_recyclers([' mnopqrstuvwx ,"منصور, ليلى"'])

    rows = await run_sql("SELECT display_name FROM recyclers WHERE id = 'MNOPQRSTUVWX'")
    assert rows == [("منصور, ليلى",)]


async def test_import_renames_a_known_recycler_and_keeps_the_balance(
    import_recyclers, factory, agent, recycler, run_sql
):
    await factory.create_collection(agent, recycler)

    import_recyclers([f"{recycler.id},Karim H."])

    assert await run_sql("SELECT display_name, points_balance FROM recyclers") == [("Karim H.", 19)]


async def test_import_with_an_invalid_row_adds_nothing(import_recyclers, run_sql, recycler):
    with pytest.raises(ConsoleError, match="id_must_be_12_characters"):
        import_recyclers(["MNOPQRSTUVWX,Laila", "MNOPQRSTUVW0,Zero instead of O"])

    assert await run_sql("SELECT id FROM recyclers") == [(recycler.id,)]


async def test_blocked_recycler_gets_no_collection(run_section, record_collection):
    run_section("Block a recycler")

    assert get_error(await record_collection()) == (422, "recycler_blocked")


async def test_correction_returns_the_new_balance(run_section, factory, agent, recycler):
    await factory.create_collection(agent, recycler)

    assert run_section("Correct a balance") == [{"adjust_balance": "4"}]


def test_correction_is_in_the_ledger_with_its_reason(run_section):
    run_section("Correct a balance")

    [entry] = run_section("Show a recycler's ledger")
    assert (entry["kind"], entry["delta"], entry["reason"]) == (
        "adjustment",
        "-15",
        "Weight entered as 2.5 kg instead of 0.5 kg",
    )


async def test_reset_restores_the_ledger_balance(run_section, factory, agent, recycler, run_sql):
    await factory.create_collection(agent, recycler)
    await run_sql("UPDATE recyclers SET points_balance = 500")

    run_section("Reset balances to the ledger")

    assert (await factory.reload(recycler)).points_balance == 19


async def test_requested_deletion_is_in_the_profile(run_section, agent_client):
    run_section("Request deletion for an agent")

    assert (await agent_client.get("/me")).json()["deletionDueAt"] is not None


def test_withdrawn_request_is_no_longer_open(run_section):
    run_section("Request deletion for an agent")

    run_section("Withdraw a deletion request")

    assert run_section("List open deletion requests") == []


async def test_confirmation_clears_the_provider_sessions(run_section, factory, agent):
    request = await factory.save(
        DeletionRequest(agent_id=agent.id, due_at=datetime.now(UTC), provider_session_ids=["1"])
    )

    run_section("Confirm a manual erasure at the provider")

    assert (await factory.reload(request)).provider_session_ids == []
