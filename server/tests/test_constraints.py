"""The database refuses inconsistent rows and changes to history, whoever sends them."""

import re

import pytest
from sqlalchemy.exc import IntegrityError

from tests.factories import get_time_ago

VALID_LINE = {"waste_type": "paper", "weight_kg": 1, "grade": "A", "points": 5}
INSERT_RATE = "INSERT INTO point_rates VALUES ('paper', DEFAULT, {})"
COPY_AWARD = """
INSERT INTO points_ledger (recycler_id, collection_id, kind, delta)
SELECT recycler_id, collection_id, {} FROM points_ledger
"""


@pytest.mark.parametrize(
    ("statement", "expected_message"),
    [
        ("INSERT INTO recyclers VALUES ('ABCDEFGHIJK0', 'Karim')", "id_must_be_12_characters"),
        ("INSERT INTO recyclers VALUES ('ABCDEFGHIJKL', ' ')", "display_name_must_not_be_blank"),
        (INSERT_RATE.format("5, 1, 0.755, 0.5"), "at_most_2_decimals"),
        (INSERT_RATE.format("5, 100, 75, 50"), "multipliers_must_be_between_0_and_10"),
        (INSERT_RATE.format("'NaN', 1, 1, 1"), "points_per_kg_must_be_between"),
        ("DELETE FROM point_rates", "cannot be changed or deleted"),
        ("TRUNCATE point_rates", "rates are append-only"),
        ("DELETE FROM points_ledger", "the ledger is append-only"),
        (COPY_AWARD.format("'award', delta"), "points_ledger_collection_id_kind_key"),
        (COPY_AWARD.format("'void', delta"), "void_must_have_a_collection_and_no_positive_delta"),
        ("DELETE FROM collections", "collections are final"),
        ("UPDATE collections SET status = 'voided'", "voided_at_must_be_set"),
        ("UPDATE collections SET lat = 30", "lat_and_lng_must_be_set_together"),
    ],
)
async def test_invalid_statement_names_its_rule(
    run_sql, factory, agent, recycler, statement, expected_message
):
    await factory.create_collection(agent, recycler)

    with pytest.raises(IntegrityError, match=expected_message):
        await run_sql(statement)


@pytest.mark.parametrize(
    "lines",
    [
        [],
        [VALID_LINE] * 9,
        [{}],
        [VALID_LINE | {"waste_type": "wood"}],
        [VALID_LINE | {"weight_kg": 0}],
        [VALID_LINE | {"weight_kg": "1"}],
        [VALID_LINE | {"grade": "D"}],
        [VALID_LINE | {"points": -1}],
    ],
)
async def test_invalid_lines_are_refused(factory, agent, recycler, lines):
    with pytest.raises(IntegrityError, match=r'check constraint "line'):
        await factory.create_collection(agent, recycler, lines=lines)


async def test_void_cannot_be_undone(run_sql, factory, agent, recycler):
    await factory.create_collection(
        agent, recycler, status="voided", voided_at=get_time_ago(minutes=1)
    )

    with pytest.raises(IntegrityError, match="a void is final"):
        await run_sql("UPDATE collections SET status = 'synced', voided_at = NULL")


async def test_refused_rate_edit_suggests_an_insert_that_applies_it(run_sql):
    with pytest.raises(IntegrityError) as raised:
        await run_sql("UPDATE point_rates SET points_per_kg = 12 WHERE waste_type = 'plastic'")

    await run_sql(re.search(r"run: (INSERT .*);", str(raised.value))[1])

    rates = await run_sql(
        "SELECT points_per_kg FROM point_rates WHERE waste_type = 'plastic' ORDER BY effective_from"
    )
    assert rates == [(10,), (12,)]
