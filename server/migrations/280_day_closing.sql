ALTER TABLE opened_days
    -- Null until the date has passed and its pickups have been counted.
    ADD COLUMN ended_unresolved boolean,
    ADD COLUMN closed_by uuid REFERENCES users,
    ADD COLUMN closed_at timestamptz;
CREATE INDEX ON opened_days (ended_unresolved, school_id);

CREATE TABLE late_alerts (
    pickup_id uuid REFERENCES pickups,
    audience text CHECK (audience IN ('guardians', 'office')),
    raised_at timestamptz NOT NULL,
    PRIMARY KEY (pickup_id, audience)
);
