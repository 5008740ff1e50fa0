CREATE DOMAIN pickup_mode AS text
    CHECK (VALUE IN ('guardian', 'fetcher', 'bus', 'cab', 'one_time', 'walk'));

-- guardian_id is on whose authority; created_by differs when the office acts for the family.
CREATE TABLE arrangements (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    student_id uuid NOT NULL REFERENCES students,
    date date NOT NULL,
    -- After the change cut-off, a row can also stand for a weekly or default plan: an active row
    -- keeps the previous plan in effect, and a pending row holds the new one for the office.
    source text NOT NULL DEFAULT 'arrangement' CHECK (source IN ('arrangement', 'weekly', 'default')),
    mode pickup_mode NOT NULL,
    fetcher_id uuid REFERENCES fetchers ON DELETE CASCADE,
    guardian_id uuid REFERENCES users CHECK (guardian_id IS NOT NULL OR source = 'default'),
    state text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'pending', 'declined', 'withdrawn')),
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON arrangements (student_id, date) WHERE state = 'active';
CREATE UNIQUE INDEX ON arrangements (date, student_id) WHERE state = 'pending';
CREATE INDEX ON arrangements (student_id, date);
CREATE INDEX ON arrangements (fetcher_id);

-- A null mode sets only a club and leaves the student's default mode.
CREATE TABLE weekly_plans (
    student_id uuid REFERENCES students,
    weekday smallint CHECK (weekday BETWEEN 1 AND 7),
    mode pickup_mode,
    fetcher_id uuid REFERENCES fetchers ON DELETE CASCADE,
    guardian_id uuid NOT NULL REFERENCES users,
    club_name text,
    club_end_time time CHECK ((club_end_time IS NULL) = (club_name IS NULL)),
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (student_id, weekday)
);
CREATE INDEX ON weekly_plans (fetcher_id);

CREATE TABLE walker_consents (
    student_id uuid REFERENCES students,
    guardian_id uuid REFERENCES users,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (student_id, guardian_id)
);

-- A consent lapses with its guardian's right to collect.
CREATE VIEW valid_walker_consents AS
SELECT consents.*
FROM walker_consents consents
JOIN guardian_access access USING (student_id, guardian_id)
WHERE access.may_collect;

CREATE TABLE absences (
    student_id uuid REFERENCES students,
    date date,
    guardian_id uuid NOT NULL REFERENCES users,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (student_id, date)
);

-- A plan lapses with its guardian's right to collect, or with the approval, route or consent that
-- it needs. It returns a table so that the planner inlines it.
CREATE FUNCTION validate_plan(
    plan_student_id uuid, plan_mode text, plan_fetcher_id uuid, plan_guardian_id uuid
)
RETURNS TABLE (is_valid boolean)
LANGUAGE sql STABLE ROWS 1
AS $$
    SELECT CASE
        WHEN plan_mode IS NULL THEN false
        WHEN plan_guardian_id IS NOT NULL AND (
            SELECT access.may_collect FROM guardian_access access
            WHERE access.student_id = plan_student_id AND access.guardian_id = plan_guardian_id
        ) IS NOT TRUE THEN false
        WHEN plan_fetcher_id IS NOT NULL THEN plan_fetcher_id IN (
            SELECT access.fetcher_id FROM fetcher_access access WHERE access.student_id = plan_student_id
        )
        WHEN plan_mode IN ('bus', 'cab') THEN (
            SELECT students.route_id IS NOT NULL FROM students WHERE students.id = plan_student_id
        )
        WHEN plan_mode = 'walk' THEN 0 < (
            SELECT count(*) FROM valid_walker_consents consents WHERE consents.student_id = plan_student_id
        )
        ELSE plan_mode = 'guardian'
    END
$$;

-- The family's plan for one date: the first still valid of the arrangement, the weekly plan and
-- the default mode. An emergency overrides it on the pickup itself.
-- A route leaves before a club ends. So a club replaces a default route with a guardian, and a
-- route that was chosen for the date replaces the club.
CREATE FUNCTION resolve_plan(target_student_id uuid, target_date date)
RETURNS TABLE (
    source text,
    mode text,
    fetcher_id uuid,
    guardian_id uuid,
    route_id uuid,
    club_name text,
    dismissal_at timestamptz
)
LANGUAGE sql STABLE ROWS 1
AS $$
    SELECT
        coalesce(chosen.source, 'default'),
        effective.mode,
        chosen.fetcher_id,
        chosen.guardian_id,
        CASE WHEN effective.mode IN ('bus', 'cab') AND chosen.fetcher_id IS NULL THEN students.route_id END,
        club.name,
        (target_date + coalesce(
            half_day.dismissal_time, club.end_time, classes.dismissal_time, schools.dismissal_time
        )) AT TIME ZONE schools.timezone
    FROM students
    JOIN schools ON schools.id = students.school_id
    LEFT JOIN classes ON classes.id = students.class_id
    LEFT JOIN calendar_days half_day
        ON half_day.school_id = schools.id AND half_day.date = target_date AND half_day.kind = 'half_day'
    LEFT JOIN weekly_plans weekly
        ON weekly.student_id = students.id AND weekly.weekday = extract(isodow FROM target_date)::smallint
    LEFT JOIN arrangements
        ON arrangements.student_id = students.id AND arrangements.date = target_date AND arrangements.state = 'active'
    LEFT JOIN LATERAL (
        SELECT candidate.*
        FROM (VALUES
            (1, arrangements.source, arrangements.mode::text, arrangements.fetcher_id, arrangements.guardian_id),
            (2, 'weekly', weekly.mode::text, weekly.fetcher_id, weekly.guardian_id)
        ) candidate (precedence, source, mode, fetcher_id, guardian_id)
        CROSS JOIN LATERAL validate_plan(students.id, candidate.mode, candidate.fetcher_id, candidate.guardian_id)
        WHERE is_valid
        ORDER BY candidate.precedence
        LIMIT 1
    ) chosen ON true
    LEFT JOIN LATERAL (SELECT weekly.club_name, weekly.club_end_time) club (name, end_time)
        ON half_day.date IS NULL AND (chosen.mode IN ('bus', 'cab') AND chosen.fetcher_id IS NULL) IS NOT TRUE
    CROSS JOIN LATERAL (
        SELECT CASE
            WHEN chosen.mode IS NOT NULL THEN chosen.mode
            WHEN students.route_id IS NULL AND students.default_mode = 'bus' THEN 'guardian'
            WHEN students.route_id IS NOT NULL AND club.name IS NOT NULL THEN 'guardian'
            ELSE students.default_mode
        END AS mode
    ) effective
    WHERE students.id = target_student_id
    -- Keeps the planner from flattening this into a scan of every student.
    OFFSET 0
$$;
