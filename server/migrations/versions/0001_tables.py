"""Create the tables of agents, sign-in, recyclers, rates, collections and the ledger.

Check constraints are named for their rule, because PostgreSQL shows the name in its error.
"""

from alembic import op

revision = "0001"
down_revision = None

AGENTS = """
CREATE TABLE agents (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    auth_issuer text,
    auth_subject text,
    full_name text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    area text NOT NULL DEFAULT '',
    status text NOT NULL DEFAULT 'active',
    kyc_status text NOT NULL DEFAULT 'not_started',
    kyc_session_id text,
    kyc_session_url text,
    kyc_decline_reason text,
    kyc_checked_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    erased_at timestamptz,
    UNIQUE (auth_issuer, auth_subject),
    CONSTRAINT status_must_be_active_or_suspended CHECK (status IN ('active', 'suspended')),
    CONSTRAINT kyc_status_must_be_not_started_pending_approved_or_declined
        CHECK (kyc_status IN ('not_started', 'pending', 'approved', 'declined'))
)
"""

LOGINS = """
CREATE TABLE logins (
    state text PRIMARY KEY,
    nonce text NOT NULL,
    provider_code_verifier text NOT NULL,
    app_code_verifier_hash text NOT NULL,
    return_url text NOT NULL,
    callback_received_at timestamptz,
    code_hash text UNIQUE,
    agent_id uuid REFERENCES agents,
    expires_at timestamptz NOT NULL
)
"""

AUTH_SESSIONS = """
CREATE TABLE auth_sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    agent_id uuid NOT NULL REFERENCES agents,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
)
"""

# The fill factor leaves room for balance updates that touch no index.
RECYCLERS = """
CREATE TABLE recyclers (
    id text COLLATE "C" PRIMARY KEY,
    display_name text NOT NULL,
    points_balance bigint NOT NULL DEFAULT 0,
    last_visit_at timestamptz,
    status text NOT NULL DEFAULT 'active',
    CONSTRAINT id_must_be_12_characters_of_capital_a_to_z_and_2_to_7 CHECK (id ~ '^[A-Z2-7]{12}$'),
    CONSTRAINT display_name_must_not_be_blank CHECK (btrim(display_name) <> ''),
    CONSTRAINT status_must_be_active_or_blocked CHECK (status IN ('active', 'blocked'))
) WITH (fillfactor = 85)
"""

# A column with a fixed scale would silently round a third decimal.
POINT_RATES = """
CREATE TABLE point_rates (
    waste_type text NOT NULL,
    effective_from timestamptz NOT NULL DEFAULT now(),
    points_per_kg numeric NOT NULL,
    multiplier_a numeric NOT NULL,
    multiplier_b numeric NOT NULL,
    multiplier_c numeric NOT NULL,
    PRIMARY KEY (waste_type, effective_from),
    CONSTRAINT waste_type_must_be_plastic_paper_metal_or_glass
        CHECK (waste_type IN ('plastic', 'paper', 'metal', 'glass')),
    CONSTRAINT effective_from_must_be_before_the_year_3000 CHECK (effective_from < '3000-01-01Z'),
    CONSTRAINT points_per_kg_must_be_between_0_and_10000 CHECK (points_per_kg BETWEEN 0 AND 10000),
    CONSTRAINT multipliers_must_be_between_0_and_10 CHECK (
        least(multiplier_a, multiplier_b, multiplier_c) >= 0
        AND greatest(multiplier_a, multiplier_b, multiplier_c) <= 10
    ),
    CONSTRAINT rates_and_multipliers_must_have_at_most_2_decimals CHECK (
        greatest(
            min_scale(points_per_kg),
            min_scale(multiplier_a),
            min_scale(multiplier_b),
            min_scale(multiplier_c)
        ) <= 2
    )
)
"""

DEFAULT_RATES = """
INSERT INTO point_rates VALUES
    ('plastic', '1970-01-01Z', 10, 1, 0.75, 0.5),
    ('paper', '1970-01-01Z', 5, 1, 0.75, 0.5),
    ('metal', '1970-01-01Z', 15, 1, 0.75, 0.5),
    ('glass', '1970-01-01Z', 4, 1, 0.75, 0.5)
"""

COLLECTIONS = """
CREATE TABLE collections (
    id uuid PRIMARY KEY,
    agent_id uuid NOT NULL REFERENCES agents,
    recycler_id text COLLATE "C" NOT NULL REFERENCES recyclers,
    lines jsonb NOT NULL,
    total_kg numeric(6, 2) NOT NULL,
    total_points integer NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    captured_at timestamptz NOT NULL,
    submitted_captured_at timestamptz NOT NULL,
    synced_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    status text NOT NULL DEFAULT 'synced',
    void_reason text,
    voided_at timestamptz,
    CONSTRAINT line_count_must_be_between_1_and_8 CHECK (jsonb_array_length(lines) BETWEEN 1 AND 8),
    CONSTRAINT lines_must_have_valid_waste_type_weight_kg_grade_and_points CHECK (
        NOT lines @? '$[*] ? (!exists(@ ? (
            (@.waste_type == "plastic" || @.waste_type == "paper"
                || @.waste_type == "metal" || @.waste_type == "glass")
            && @.weight_kg >= 0.01 && @.weight_kg <= 500
            && (@.grade == "A" || @.grade == "B" || @.grade == "C")
            && @.points >= 0
        )))'
    ),
    CONSTRAINT total_kg_must_be_positive_and_at_most_1000 CHECK (total_kg > 0 AND total_kg <= 1000),
    CONSTRAINT total_points_must_not_be_negative CHECK (total_points >= 0),
    CONSTRAINT lat_and_lng_must_be_set_together CHECK ((lat IS NULL) = (lng IS NULL)),
    CONSTRAINT status_must_be_synced_or_voided CHECK (status IN ('synced', 'voided')),
    CONSTRAINT voided_at_must_be_set_exactly_when_voided
        CHECK ((status = 'voided') = (voided_at IS NOT NULL))
)
"""

COLLECTION_LINES = """
CREATE VIEW collection_lines AS
SELECT collections.id AS collection_id, line.*
FROM collections, ROWS FROM (
    jsonb_to_recordset(lines) AS (waste_type text, weight_kg numeric, grade text, points integer)
) WITH ORDINALITY AS line (waste_type, weight_kg, grade, points, line_number)
"""

POINTS_LEDGER = """
CREATE TABLE points_ledger (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    recycler_id text COLLATE "C" NOT NULL REFERENCES recyclers,
    collection_id uuid REFERENCES collections,
    reason text,
    kind text NOT NULL,
    delta integer NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (collection_id, kind),
    CONSTRAINT kind_must_be_award_void_or_adjustment
        CHECK (kind IN ('award', 'void', 'adjustment')),
    CONSTRAINT adjustment_must_have_a_reason_and_no_collection CHECK (
        kind <> 'adjustment' OR (collection_id IS NULL AND btrim(coalesce(reason, '')) <> '')
    ),
    CONSTRAINT award_must_have_a_collection_and_no_negative_delta
        CHECK (kind <> 'award' OR (collection_id IS NOT NULL AND delta >= 0)),
    CONSTRAINT void_must_have_a_collection_and_no_positive_delta
        CHECK (kind <> 'void' OR (collection_id IS NOT NULL AND delta <= 0))
)
"""

INDEXES = (
    "CREATE INDEX ix_auth_sessions_agent_id ON auth_sessions (agent_id)",
    "CREATE INDEX ix_points_ledger_recycler_id ON points_ledger (recycler_id)",
    "CREATE INDEX collections_by_agent_and_capture ON collections (agent_id, captured_at, id)",
    "CREATE INDEX collections_by_agent_and_update ON collections (agent_id, updated_at)",
    "CREATE INDEX collections_by_recycler ON collections (recycler_id, submitted_captured_at)",
)


def upgrade() -> None:
    for statement in (
        AGENTS,
        LOGINS,
        AUTH_SESSIONS,
        RECYCLERS,
        POINT_RATES,
        DEFAULT_RATES,
        COLLECTIONS,
        COLLECTION_LINES,
        POINTS_LEDGER,
        *INDEXES,
    ):
        op.execute(statement)
