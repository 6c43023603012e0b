"""Refuse console edits that would rewrite history: rates in force, collections, the ledger."""

from alembic import op

revision = "0002"
down_revision = "0001"

REFUSE_CHANGE = """
CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % is not allowed: %', TG_OP, TG_TABLE_NAME, TG_ARGV[0]
        USING ERRCODE = 'check_violation';
END $$
"""

GUARD_POINT_RATE = """
CREATE FUNCTION guard_point_rate() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    rate point_rates := coalesce(NEW, OLD);
    problem text;
BEGIN
    IF OLD.effective_from <= now() THEN
        problem := 'A rate that has taken effect cannot be changed or deleted';
    ELSIF NEW.effective_from < now() THEN
        problem := 'effective_from cannot be in the past';
    ELSE
        RETURN rate;
    END IF;
    RAISE EXCEPTION '%. To apply a rate from now on, run: INSERT INTO point_rates '
        '(waste_type, points_per_kg, multiplier_a, multiplier_b, multiplier_c) '
        'VALUES (%, %, %, %, %);',
        problem, quote_literal(rate.waste_type),
        rate.points_per_kg, rate.multiplier_a, rate.multiplier_b, rate.multiplier_c
        USING ERRCODE = 'check_violation';
END $$
"""

TRIGGERS = (
    """
    CREATE TRIGGER guard_rows BEFORE INSERT OR UPDATE OR DELETE ON point_rates
    FOR EACH ROW EXECUTE FUNCTION guard_point_rate()
    """,
    """
    CREATE TRIGGER refuse_truncation BEFORE TRUNCATE ON point_rates
    EXECUTE FUNCTION refuse_change('rates are append-only. Insert a new rate instead.')
    """,
    """
    CREATE TRIGGER refuse_changes BEFORE UPDATE OR DELETE OR TRUNCATE ON points_ledger
    EXECUTE FUNCTION refuse_change('the ledger is append-only. Add an adjustment instead.')
    """,
    # Voiding and erasure change only the columns that are not listed here.
    """
    CREATE TRIGGER refuse_changes
    BEFORE DELETE OR TRUNCATE OR UPDATE OF
        id, agent_id, recycler_id, lines, total_kg, total_points,
        captured_at, submitted_captured_at, synced_at
    ON collections
    EXECUTE FUNCTION refuse_change('collections are final. Add a ledger adjustment instead.')
    """,
    """
    CREATE TRIGGER refuse_restoration BEFORE UPDATE OF status ON collections
    FOR EACH ROW WHEN (OLD.status = 'voided' AND NEW.status <> 'voided')
    EXECUTE FUNCTION refuse_change('a void is final. Add a ledger adjustment instead.')
    """,
)


def upgrade() -> None:
    for statement in (REFUSE_CHANGE, GUARD_POINT_RATE, *TRIGGERS):
        op.execute(statement)
