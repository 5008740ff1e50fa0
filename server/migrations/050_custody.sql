-- view_only is "may see, may not collect". A barred person need not have a user row.
CREATE TABLE custody_restrictions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    student_id uuid NOT NULL REFERENCES students,
    kind text NOT NULL CHECK (kind IN ('view_only', 'barred')),
    guardian_id uuid REFERENCES users CHECK (guardian_id IS NOT NULL OR kind = 'barred'),
    person_name text NOT NULL,
    name_words text[] NOT NULL GENERATED ALWAYS AS (split_name_words(person_name)) STORED,
    -- Guardians and fetchers whose name has matched. They stay matched under any later name.
    matched_ids uuid[] NOT NULL DEFAULT '{}',
    note text NOT NULL DEFAULT '',
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    lifted_by uuid REFERENCES users,
    lifted_at timestamptz
);
CREATE INDEX ON custody_restrictions (student_id);

-- A title, a middle name or other spacing still matches: a false match costs a call to the office.
CREATE FUNCTION is_name_match(first_words text[], second_words text[]) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN first_words <> '{}' AND second_words <> '{}' AND (
    first_words <@ second_words
    OR second_words <@ first_words
    OR array_to_string(first_words, '') = array_to_string(second_words, '')
);

-- person_id is a guardian's or a fetcher's id.
CREATE FUNCTION is_custody_match(custody custody_restrictions, person_id uuid, person_words text[])
RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE
RETURN person_id IS NOT DISTINCT FROM custody.guardian_id
    OR person_id = ANY (custody.matched_ids)
    OR is_name_match(custody.name_words, person_words);

-- The one rule for which guardian sees which student, and whether they may collect.
CREATE VIEW guardian_access AS
SELECT
    links.student_id,
    links.guardian_id,
    links.relation,
    links.is_primary,
    restriction.kinds IS NULL AS may_collect
FROM guardian_links links
JOIN users ON users.id = links.guardian_id AND users.active AND users.role = 'guardian'
CROSS JOIN LATERAL (
    SELECT array_agg(custody.kind) AS kinds
    FROM custody_restrictions custody
    WHERE custody.student_id = links.student_id
        AND custody.lifted_at IS NULL
        AND is_custody_match(custody, users.id, users.name_words)
) restriction
WHERE links.unlinked_at IS NULL AND ('barred' = ANY (restriction.kinds)) IS NOT TRUE;
