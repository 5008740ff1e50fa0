-- A pending invite was redeemed from another address than its person's, and waits for the office.
CREATE TABLE invites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    role text NOT NULL CHECK (role IN ('guardian', 'staff', 'admin', 'driver')),
    -- The person on the roster. Null when anyone may redeem the code.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    code_hash bytea NOT NULL UNIQUE,
    state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'pending', 'accepted', 'declined')),
    is_mailed boolean NOT NULL,
    -- Made on the admin's device, so that a retried request is recognised.
    request_id uuid,
    -- Null for the invite that the server command prints.
    created_by uuid REFERENCES users,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    redeemed_by uuid REFERENCES accounts ON DELETE CASCADE,
    redeemed_at timestamptz,
    CHECK ((redeemed_by IS NULL) = (state = 'open'))
);
CREATE INDEX ON invites (school_id, state);
CREATE INDEX ON invites (user_id);
CREATE INDEX ON invites (redeemed_by);
