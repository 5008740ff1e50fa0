-- An address has one live code. Both are stored as keyed hashes.
CREATE TABLE sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    remaining_attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- For an address that is over its limit. A later request or a wrong guess leaves the row as it is.
CREATE TABLE fallback_sign_in_codes (
    email_hash bytea PRIMARY KEY,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
