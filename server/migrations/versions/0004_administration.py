"""Create the functions and views of the administrator's console: see docs/administration.md."""

from alembic import op

revision = "0004"
down_revision = "0003"

REQUIRE_AGENT = """
CREATE FUNCTION require_agent(agent_id uuid) RETURNS uuid LANGUAGE plpgsql STABLE AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM agents WHERE id = agent_id) THEN
        RAISE EXCEPTION 'No agent has the ID %', agent_id USING ERRCODE = 'no_data_found';
    END IF;
    IF EXISTS (SELECT FROM agents WHERE id = agent_id AND erased_at IS NOT NULL) THEN
        RAISE EXCEPTION 'Agent % has been erased', agent_id USING ERRCODE = 'no_data_found';
    END IF;
    RETURN agent_id;
END $$
"""

REQUIRE_RECYCLER = """
CREATE FUNCTION require_recycler(recycler_id text) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM recyclers WHERE id = recycler_id) THEN
        RAISE EXCEPTION 'No recycler has the ID %', recycler_id USING ERRCODE = 'no_data_found';
    END IF;
    RETURN recycler_id;
END $$
"""

ADJUST_BALANCE = """
CREATE FUNCTION adjust_balance(recycler_id text, delta integer, reason text) RETURNS bigint
LANGUAGE sql
BEGIN ATOMIC
    INSERT INTO points_ledger (recycler_id, kind, delta, reason)
    VALUES (require_recycler(recycler_id), 'adjustment', delta, reason);
    UPDATE recyclers SET points_balance = points_balance + delta WHERE id = recycler_id
    RETURNING points_balance;
END
"""

# In all views, a day follows the time zone of the console's session.
DAILY_AGENT_TOTALS = """
CREATE VIEW daily_agent_totals AS
SELECT totals.day, totals.agent_id, agents.full_name, agents.area,
    totals.collection_count, totals.total_kg, totals.total_points
FROM (
    SELECT captured_at::date AS day, agent_id, count(*) AS collection_count,
        sum(total_kg) AS total_kg, sum(total_points) AS total_points
    FROM collections WHERE status = 'synced'
    GROUP BY day, agent_id
) AS totals
JOIN agents ON agents.id = totals.agent_id
"""

DAILY_AREA_TOTALS = """
CREATE VIEW daily_area_totals AS
SELECT day, area, count(*) AS agent_count, sum(collection_count)::bigint AS collection_count,
    sum(total_kg) AS total_kg, sum(total_points)::bigint AS total_points
FROM daily_agent_totals
GROUP BY day, area
"""

DAILY_MATERIAL_TOTALS = """
CREATE VIEW daily_material_totals AS
SELECT captured_at::date AS day, waste_type,
    sum(weight_kg) AS total_kg, sum(points) AS total_points
FROM collections JOIN collection_lines ON collection_id = collections.id
WHERE status = 'synced'
GROUP BY day, waste_type
"""

BALANCE_MISMATCHES = """
CREATE VIEW balance_mismatches AS
SELECT recyclers.id AS recycler_id, points_balance, coalesce(ledger.total, 0) AS ledger_balance
FROM recyclers
LEFT JOIN (
    SELECT recycler_id, sum(delta) AS total FROM points_ledger GROUP BY recycler_id
) AS ledger ON ledger.recycler_id = recyclers.id
WHERE points_balance <> coalesce(ledger.total, 0)
"""

FLAGGED_COLLECTIONS = """
CREATE VIEW flagged_collections AS
WITH agent_days AS (
    SELECT agent_id, captured_at::date AS day, count(*) AS collection_count,
        count(*) FILTER (WHERE status = 'voided') AS void_count,
        sum(total_kg) FILTER (WHERE status = 'synced') AS day_kg
    FROM collections
    GROUP BY agent_id, day
), agent_day_flags AS (
    SELECT agent_id, day, void_count >= 5 AS has_frequent_voids,
        collection_count > 300 OR (
            count(day_kg) OVER earlier_days >= 5 AND day_kg > 3 * avg(day_kg) OVER earlier_days
        ) AS has_unusual_volume
    FROM agent_days
    WINDOW earlier_days AS (
        PARTITION BY agent_id ORDER BY day
        RANGE BETWEEN interval '28 days' PRECEDING AND interval '1 day' PRECEDING
    )
)
SELECT collections.id, captured_at::date AS day, collections.agent_id, recycler_id,
    captured_at, synced_at, total_kg, total_points, status, flags
FROM collections
JOIN agent_day_flags ON agent_day_flags.agent_id = collections.agent_id AND day = captured_at::date
CROSS JOIN LATERAL (
    SELECT array_remove(ARRAY[
        CASE WHEN total_kg > 100 THEN 'very_heavy' END,
        CASE WHEN synced_at - captured_at > interval '48 hours' THEN 'backdated' END,
        CASE WHEN captured_at <> submitted_captured_at THEN 'clock_replaced' END,
        CASE WHEN has_unusual_volume THEN 'unusual_daily_volume' END,
        CASE WHEN has_frequent_voids AND status = 'voided' THEN 'frequent_voids' END
    ], NULL) AS flags
) AS collection_flags
WHERE flags <> '{}'
"""

OPEN_DELETION_REQUESTS = """
CREATE VIEW open_deletion_requests AS
SELECT deletion_requests.id, agent_id, full_name, requested_at, due_at, erased_at,
    provider_session_ids, due_at < now() - interval '1 hour' AS is_overdue
FROM deletion_requests JOIN agents ON agents.id = agent_id
WHERE state = 'open'
"""


def upgrade() -> None:
    for statement in (
        REQUIRE_AGENT,
        REQUIRE_RECYCLER,
        ADJUST_BALANCE,
        DAILY_AGENT_TOTALS,
        DAILY_AREA_TOTALS,
        DAILY_MATERIAL_TOTALS,
        BALANCE_MISMATCHES,
        FLAGGED_COLLECTIONS,
        OPEN_DELETION_REQUESTS,
    ):
        op.execute(statement)
