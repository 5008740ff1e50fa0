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

-- Events and notifications copy names, so an erasure must also know the names that were replaced.
CREATE TABLE former_names (
    user_id uuid REFERENCES users ON DELETE CASCADE,
    name text,
    -- True for the name of one of the user's fetchers.
    is_fetcher boolean NOT NULL,
    PRIMARY KEY (user_id, name)
);

CREATE FUNCTION record_former_name() RETURNS trigger
LANGUAGE plpgsql
AS $$
BEGIN
    IF TG_TABLE_NAME = 'users' THEN
        INSERT INTO former_names VALUES (OLD.id, OLD.name, false) ON CONFLICT DO NOTHING;
    ELSE
        INSERT INTO former_names VALUES (OLD.guardian_id, OLD.name, true) ON CONFLICT DO NOTHING;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER record_former_name AFTER UPDATE OF name ON users
FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION record_former_name();

CREATE TRIGGER record_former_name AFTER UPDATE OF name ON fetchers
FOR EACH ROW WHEN (OLD.name <> NEW.name AND OLD.guardian_id IS NOT NULL) EXECUTE FUNCTION record_former_name();
