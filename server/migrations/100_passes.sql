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

-- The pickups to lock, and to log an attempt against, when this holder's pass is used. It grants
-- nothing: a barred parent's attempt belongs on the child's record too.
CREATE FUNCTION list_holder_pickup_ids(target_holder_id uuid, target_date date) RETURNS uuid[]
LANGUAGE sql STABLE
RETURN ARRAY(
    SELECT id FROM pickups
    WHERE date = target_date AND student_id = ANY (ARRAY(
        SELECT student_id FROM guardian_links WHERE guardian_id = target_holder_id AND unlinked_at IS NULL
        UNION ALL
        SELECT student_id FROM fetcher_approvals WHERE fetcher_id = target_holder_id
    ))
);

-- Each device issues its own pass for a holder and date, since only that device knows the PIN.
CREATE TABLE passes (
    id uuid PRIMARY KEY DEFAULT create_ordered_id(),
    school_id uuid NOT NULL REFERENCES schools,
    date date NOT NULL,
    guardian_id uuid REFERENCES users,
    fetcher_id uuid REFERENCES fetchers ON DELETE CASCADE,
    holder_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(guardian_id, fetcher_id)) STORED,
    qr_nonce bytea NOT NULL UNIQUE,
    -- The QR payload's pickupId. Null when the date had no pickups yet.
    qr_pickup_id uuid,
    pin_hash bytea NOT NULL,
    issued_by uuid NOT NULL REFERENCES users,
    session_id uuid REFERENCES sessions ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    revoked_at timestamptz,
    -- A guardian's own pass ends with the device's session. A shared pass has left the device.
    is_revoked boolean NOT NULL GENERATED ALWAYS AS (
        revoked_at IS NOT NULL OR (guardian_id IS NOT NULL AND session_id IS NULL)
    ) STORED,
    CHECK (num_nonnulls(guardian_id, fetcher_id) = 1),
    UNIQUE (school_id, pin_hash, date)
);
CREATE INDEX ON passes (holder_id, date);
CREATE INDEX ON passes (fetcher_id) WHERE fetcher_id IS NOT NULL;
CREATE INDEX ON passes (session_id, date);
CREATE INDEX ON passes (issued_by, date) WHERE fetcher_id IS NOT NULL;

CREATE FUNCTION is_unrestricted_admin(target_user_id uuid, target_pickup_id uuid) RETURNS boolean
LANGUAGE sql STABLE
RETURN (SELECT role = 'admin' FROM users WHERE id = target_user_id) AND NOT EXISTS (
    SELECT FROM restricted_employees JOIN pickups USING (student_id)
    WHERE user_id = target_user_id AND pickups.id = target_pickup_id
);

-- Whoever issued a pass knows its codes, so it covers only children whom the issuing guardian may
-- collect too. Returns on whose authority the holder collects, or no row if they may not.
CREATE FUNCTION find_pass_authority(pass passes, target_pickup_id uuid) RETURNS TABLE (authorised_by uuid)
LANGUAGE sql STABLE ROWS 1
AS $$
    WITH collectors AS (SELECT * FROM pickup_collectors WHERE pickup_id = target_pickup_id)
    SELECT authorised_by
    FROM collectors
    WHERE holder_id = pass.holder_id AND (
        pass.issued_by IN (SELECT holder_id FROM collectors)
        OR is_unrestricted_admin(pass.issued_by, target_pickup_id)
    )
$$;

-- One accepted scan or PIN, shown to staff as one match card.
CREATE TABLE verifications (
    id uuid PRIMARY KEY DEFAULT create_ordered_id(),
    pass_id uuid NOT NULL REFERENCES passes ON DELETE CASCADE,
    staff_id uuid NOT NULL REFERENCES users,
    method text NOT NULL CHECK (method IN ('qr', 'pin')),
    pickup_ids uuid[] NOT NULL,
    at timestamptz NOT NULL,
    -- Set by "Not this person".
    rejected_at timestamptz
);
CREATE INDEX ON verifications (pass_id);

-- The pickups that a match card can still release. A change of plan or a later move deletes the row.
CREATE TABLE open_verifications (
    pickup_id uuid REFERENCES pickups ON DELETE CASCADE,
    verification_id uuid REFERENCES verifications ON DELETE CASCADE,
    PRIMARY KEY (pickup_id, verification_id)
);

CREATE TABLE verification_attempts (
    id uuid PRIMARY KEY DEFAULT create_ordered_id(),
    pickup_id uuid REFERENCES pickups ON DELETE SET NULL,
    staff_id uuid NOT NULL REFERENCES users,
    method text NOT NULL CHECK (method IN ('qr', 'pin', 'emergency')),
    success boolean NOT NULL,
    refusal text CHECK ((refusal IS NULL) = success),
    at timestamptz NOT NULL
);
CREATE INDEX ON verification_attempts (pickup_id) WHERE pickup_id IS NOT NULL;
CREATE INDEX ON verification_attempts (staff_id, at);

CREATE TABLE pin_locks (
    id uuid PRIMARY KEY DEFAULT create_ordered_id(),
    pickup_id uuid NOT NULL REFERENCES pickups ON DELETE CASCADE,
    locked_at timestamptz NOT NULL,
    lifted_by uuid REFERENCES users,
    lifted_at timestamptz
);
CREATE UNIQUE INDEX ON pin_locks (pickup_id) WHERE lifted_at IS NULL;
CREATE INDEX ON pin_locks (pickup_id);

-- Names are copied, so that a later edit of a fetcher or team does not rewrite the record.
CREATE TABLE releases (
    id uuid PRIMARY KEY DEFAULT create_ordered_id(),
    pickup_id uuid NOT NULL REFERENCES pickups,
    method text NOT NULL CHECK (method IN ('qr', 'pin', 'emergency', 'paper')),
    -- The verification or emergency behind the release, by which a retried request is recognised.
    source_id uuid,
    holder_id uuid,
    collector_name text NOT NULL,
    collector_relation text NOT NULL,
    -- A hand-over on paper to someone whom a custody restriction names.
    is_restricted boolean NOT NULL DEFAULT false,
    authorised_by uuid NOT NULL REFERENCES users,
    gate text NOT NULL,
    released_by uuid NOT NULL REFERENCES users,
    released_at timestamptz NOT NULL,
    undone_at timestamptz
);
CREATE UNIQUE INDEX ON releases (pickup_id) WHERE undone_at IS NULL;
CREATE INDEX ON releases (pickup_id);
CREATE INDEX ON releases (holder_id);
