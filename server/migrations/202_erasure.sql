-- Keyed hashes of erased people's roster identifiers, so that an import does not add them again.
CREATE TABLE erased_identifiers (
    school_id uuid REFERENCES schools,
    identifier_hash text,
    PRIMARY KEY (school_id, identifier_hash)
);

-- The same hashes as of the day a person joined, before they could edit their name and phone.
CREATE TABLE joined_identifiers (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    identifier_hash text,
    PRIMARY KEY (user_id, identifier_hash)
);

CREATE INDEX ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;
