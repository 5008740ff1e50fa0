CREATE TABLE fetchers (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    -- Null for a person whom staff named in an emergency.
    guardian_id uuid REFERENCES users,
    name text NOT NULL,
    name_words text[] NOT NULL GENERATED ALWAYS AS (split_name_words(name)) STORED,
    relation text NOT NULL,
    kind text NOT NULL CHECK (kind IN ('approved', 'cab', 'one_time')),
    photo_id uuid REFERENCES photos ON DELETE SET NULL,
    active boolean NOT NULL DEFAULT true,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON fetchers (guardian_id);
CREATE INDEX ON fetchers (photo_id);

CREATE TABLE fetcher_approvals (
    fetcher_id uuid REFERENCES fetchers ON DELETE CASCADE,
    student_id uuid REFERENCES students,
    PRIMARY KEY (fetcher_id, student_id)
);
CREATE INDEX ON fetcher_approvals (student_id);

-- Fetchers whom a plan may name. An approval lapses with its guardian's right to collect.
CREATE VIEW fetcher_access AS
SELECT approvals.student_id, approvals.fetcher_id, fetchers.guardian_id
FROM fetcher_approvals approvals
JOIN fetchers ON fetchers.id = approvals.fetcher_id AND fetchers.active
WHERE (
        fetchers.guardian_id IS NULL
        OR (
            SELECT access.may_collect
            FROM guardian_access access
            WHERE access.student_id = approvals.student_id AND access.guardian_id = fetchers.guardian_id
        )
    )
    AND NOT EXISTS (
        SELECT FROM custody_restrictions custody
        WHERE custody.student_id = approvals.student_id
            AND custody.lifted_at IS NULL
            AND is_custody_match(custody, fetchers.id, fetchers.name_words)
    );
