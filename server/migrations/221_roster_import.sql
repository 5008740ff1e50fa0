ALTER TABLE students
    -- An import never withdraws a student who was entered by hand and that no roster has listed.
    ADD COLUMN is_imported boolean NOT NULL DEFAULT false,
    -- Equals withdrawn_at if an import withdrew the student, in which case an import may undo it.
    ADD COLUMN import_withdrawn_at timestamptz;

CREATE TABLE platform_connections (
    school_id uuid PRIMARY KEY REFERENCES schools,
    base_url text NOT NULL,
    version text NOT NULL CHECK (version IN ('1.1', '1.2')),
    auth_method text NOT NULL CHECK (auth_method IN ('client_credentials', 'bearer_token')),
    token_url text,
    oauth_client text,
    scope text,
    encrypted_secret text NOT NULL
);

-- A school's latest import. Its personal data is cleared when it is applied.
CREATE TABLE roster_imports (
    school_id uuid PRIMARY KEY REFERENCES schools,
    -- Changes with every new preview, so that Apply names exactly what the admin saw.
    preview_id uuid NOT NULL UNIQUE,
    source text NOT NULL CHECK (source IN ('file', 'platform')),
    status text NOT NULL CHECK (status IN ('reading', 'failed', 'ready', 'applied')),
    updated_at timestamptz NOT NULL,
    file_name text,
    options jsonb NOT NULL,
    progress jsonb,
    failure_message text,
    -- The file as uploaded. Once parsed it is replaced by document, which holds no passwords.
    upload bytea,
    document text,
    preview jsonb,
    entries jsonb,
    plan jsonb,
    -- Hash of the school's data from which plan was computed.
    snapshot_hash text
);
