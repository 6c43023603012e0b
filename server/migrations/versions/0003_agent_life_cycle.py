"""Create the tables of verification, deletion and mail, and the triggers behind WS /events."""

from alembic import op

revision = "0003"
down_revision = "0002"

SCHEMA = (
    """
    CREATE TABLE kyc_attempts (
        id uuid PRIMARY KEY,
        agent_id uuid NOT NULL REFERENCES agents,
        provider_session_id text NOT NULL,
        provider_session_url text NOT NULL,
        return_url text NOT NULL,
        created_at timestamptz NOT NULL
    )
    """,
    "CREATE INDEX ix_kyc_attempts_agent_id ON kyc_attempts (agent_id)",
    # The extra hour allows for a change from daylight saving time.
    """
    CREATE TABLE deletion_requests (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        agent_id uuid NOT NULL REFERENCES agents,
        requested_at timestamptz NOT NULL DEFAULT now(),
        due_at timestamptz NOT NULL,
        state text NOT NULL DEFAULT 'open',
        provider_session_ids text[] NOT NULL DEFAULT '{}',
        completed_at timestamptz,
        CONSTRAINT due_at_must_be_within_28_days_of_requested_at
            CHECK (due_at - requested_at <= interval '28 days 1 hour'),
        CONSTRAINT state_must_be_open_or_done CHECK (state IN ('open', 'done')),
        CONSTRAINT state_must_be_set_to_done_by_the_erasure_job
            CHECK ((state = 'done') = (completed_at IS NOT NULL))
    )
    """,
    """
    CREATE UNIQUE INDEX agent_must_have_at_most_one_open_deletion_request
    ON deletion_requests (agent_id) WHERE state = 'open'
    """,
    """
    CREATE TRIGGER refuse_deletion BEFORE DELETE ON deletion_requests
    FOR EACH ROW WHEN (OLD.provider_session_ids <> '{}')
    EXECUTE FUNCTION refuse_change('the provider has yet to erase provider_session_ids.')
    """,
    "CREATE TABLE suspended_subjects (subject_hash text PRIMARY KEY)",
    """
    CREATE TABLE mail_outbox (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        subject text NOT NULL,
        body text NOT NULL,
        created_at timestamptz NOT NULL DEFAULT now()
    )
    """,
)

# The arguments are the event type and, optionally, the column with the ID to append to it.
PUBLISH_EVENT = """
CREATE FUNCTION publish_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(
        'weighpoint_events',
        concat_ws(':', TG_ARGV[0], to_jsonb(coalesce(NEW, OLD)) ->> TG_ARGV[1])
    );
    RETURN NULL;
END $$
"""

EVENT_TRIGGERS = (
    # GET /me writes kyc_checked_at, so an event for that column would cause a refetch loop.
    """
    CREATE TRIGGER publish_changes AFTER UPDATE ON agents
    FOR EACH ROW WHEN (to_jsonb(OLD) - 'kyc_checked_at' <> to_jsonb(NEW) - 'kyc_checked_at')
    EXECUTE FUNCTION publish_event('agent_changed', 'id')
    """,
    """
    CREATE TRIGGER publish_changes AFTER INSERT OR UPDATE OR DELETE ON deletion_requests
    FOR EACH ROW EXECUTE FUNCTION publish_event('agent_changed', 'agent_id')
    """,
    """
    CREATE TRIGGER publish_changes AFTER DELETE ON auth_sessions
    FOR EACH ROW EXECUTE FUNCTION publish_event('auth_session_ended', 'id')
    """,
    """
    CREATE TRIGGER publish_changes AFTER INSERT OR UPDATE OR DELETE ON point_rates
    FOR EACH ROW EXECUTE FUNCTION publish_event('rates_changed')
    """,
)


def upgrade() -> None:
    for statement in (*SCHEMA, PUBLISH_EVENT, *EVENT_TRIGGERS):
        op.execute(statement)
