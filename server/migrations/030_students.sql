CREATE TABLE teams (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    name text NOT NULL,
    gate text NOT NULL,
    lead_id uuid REFERENCES users
);
CREATE INDEX ON teams (school_id);

CREATE TABLE team_members (
    team_id uuid REFERENCES teams ON DELETE CASCADE,
    user_id uuid REFERENCES users,
    PRIMARY KEY (team_id, user_id)
);
CREATE INDEX ON team_members (user_id);

CREATE TABLE classes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    label text NOT NULL,
    -- Null follows the school's dismissal time.
    dismissal_time time,
    team_id uuid REFERENCES teams ON DELETE SET NULL
);
CREATE UNIQUE INDEX classes_label_key ON classes (school_id, lower(label));

CREATE TABLE class_teachers (
    class_id uuid REFERENCES classes ON DELETE CASCADE,
    user_id uuid REFERENCES users,
    source text NOT NULL DEFAULT 'office' CHECK (source IN ('office', 'import')),
    PRIMARY KEY (class_id, user_id)
);
CREATE INDEX ON class_teachers (user_id);

CREATE TABLE students (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    name text NOT NULL,
    class_id uuid REFERENCES classes ON DELETE SET NULL,
    -- Null follows the class's team.
    team_id uuid REFERENCES teams ON DELETE SET NULL,
    photo_id uuid REFERENCES photos ON DELETE SET NULL,
    platform_student_id text,
    route_id uuid REFERENCES routes,
    stop_id uuid REFERENCES route_stops,
    must_be_met boolean NOT NULL DEFAULT false,
    default_mode text NOT NULL DEFAULT 'guardian' CHECK (default_mode IN ('guardian', 'bus', 'cab')),
    withdrawn_at timestamptz,
    UNIQUE (school_id, platform_student_id)
);
CREATE INDEX ON students (class_id);
CREATE INDEX ON students (team_id);
CREATE INDEX ON students (route_id);
CREATE INDEX ON students (photo_id);

-- Access checks read the guardian_access view, which also applies custody bars.
CREATE TABLE guardian_links (
    student_id uuid REFERENCES students,
    guardian_id uuid REFERENCES users,
    relation text NOT NULL,
    is_primary boolean NOT NULL DEFAULT false,
    source text NOT NULL DEFAULT 'office' CHECK (source IN ('office', 'import')),
    -- The row outlives an unlink so that a roster import does not restore the link.
    unlinked_at timestamptz,
    PRIMARY KEY (student_id, guardian_id)
);
CREATE INDEX ON guardian_links (guardian_id);
