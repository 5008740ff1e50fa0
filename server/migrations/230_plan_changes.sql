-- Who changed a student's plans or fetchers, and on which guardian's authority. Append-only.
CREATE TABLE plan_changes (
    id bigint GENERATED ALWAYS AS IDENTITY,
    student_id uuid NOT NULL REFERENCES students,
    kind text NOT NULL,
    date date,
    weekdays smallint[] NOT NULL,
    mode pickup_mode,
    fetcher_id uuid REFERENCES fetchers ON DELETE SET NULL,
    has_club boolean NOT NULL,
    guardian_id uuid NOT NULL REFERENCES users,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (student_id, id)
);
CREATE INDEX ON plan_changes (fetcher_id);
