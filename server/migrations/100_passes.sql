-- The one rule for who may take a child now. holder_id is a guardian's or a fetcher's id.
CREATE VIEW pickup_collectors AS
SELECT pickups.id AS pickup_id, access.guardian_id AS holder_id, access.guardian_id AS authorised_by
FROM pickups
JOIN guardian_access access ON access.student_id = pickups.student_id AND access.may_collect
WHERE NOT EXISTS (
    SELECT FROM emergencies
    JOIN emergency_exclusions exclusions ON exclusions.emergency_id = emergencies.id
    WHERE emergencies.pickup_id = pickups.id
        AND emergencies.withdrawn_at IS NULL
        AND exclusions.guardian_id = access.guardian_id
)
UNION ALL
SELECT pickups.id, access.fetcher_id, pickups.authorised_by
FROM pickups
JOIN fetcher_access access ON access.student_id = pickups.student_id AND access.fetcher_id = pickups.fetcher_id;

CREATE TABLE passes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    date date NOT NULL,
    guardian_id uuid REFERENCES users,
    fetcher_id uuid REFERENCES fetchers ON DELETE CASCADE,
    holder_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(guardian_id, fetcher_id)) STORED,
    qr_nonce bytea NOT NULL UNIQUE,
    pin_hash bytea,
    created_at timestamptz NOT NULL,
    revoked_at timestamptz,
    CHECK (num_nonnulls(guardian_id, fetcher_id) = 1),
    UNIQUE (school_id, pin_hash, date)
);
CREATE INDEX ON passes (holder_id, date);

-- One accepted scan or PIN, shown to staff as one match card.
CREATE TABLE verifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    pass_id uuid NOT NULL REFERENCES passes ON DELETE CASCADE,
    staff_id uuid NOT NULL REFERENCES users,
    method text NOT NULL CHECK (method IN ('qr', 'pin')),
    at timestamptz NOT NULL
);

-- The pickups that a match card can still release. A change of plan or a later move deletes the row.
CREATE TABLE open_verifications (
    pickup_id uuid REFERENCES pickups ON DELETE CASCADE,
    verification_id uuid REFERENCES verifications ON DELETE CASCADE,
    PRIMARY KEY (pickup_id, verification_id)
);

CREATE TABLE verification_attempts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    pickup_id uuid REFERENCES pickups ON DELETE SET NULL,
    staff_id uuid NOT NULL REFERENCES users,
    method text NOT NULL CHECK (method IN ('qr', 'pin')),
    success boolean NOT NULL,
    refusal text CHECK ((refusal IS NULL) = success),
    at timestamptz NOT NULL
);
CREATE INDEX ON verification_attempts (pickup_id);
CREATE INDEX ON verification_attempts (staff_id, at);

-- Names are copied, so that a later edit of a fetcher or team does not rewrite the record.
CREATE TABLE releases (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    pickup_id uuid NOT NULL REFERENCES pickups,
    method text NOT NULL CHECK (method IN ('qr', 'pin', 'emergency', 'paper')),
    holder_id uuid,
    collector_name text NOT NULL,
    collector_relation text NOT NULL,
    authorised_by uuid NOT NULL REFERENCES users,
    gate text NOT NULL,
    released_by uuid NOT NULL REFERENCES users,
    released_at timestamptz NOT NULL,
    undone_at timestamptz
);
CREATE UNIQUE INDEX ON releases (pickup_id) WHERE undone_at IS NULL;
CREATE INDEX ON releases (pickup_id);
