-- A change keeps the id, and stores the earlier version as a withdrawn copy.
CREATE TABLE emergencies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    pickup_id uuid NOT NULL REFERENCES pickups,
    fetcher_id uuid NOT NULL REFERENCES fetchers,
    reason text NOT NULL,
    raised_by uuid NOT NULL REFERENCES users,
    raised_at timestamptz NOT NULL,
    -- False for a row that is only a record: no screen shows it as an alert.
    has_alert boolean NOT NULL DEFAULT false,
    -- When to check that a guardian has seen the alert. Null once checked.
    follow_up_at timestamptz,
    withdrawn_by uuid REFERENCES users,
    withdrawn_at timestamptz
);
CREATE UNIQUE INDEX ON emergencies (pickup_id) WHERE withdrawn_at IS NULL;
CREATE INDEX ON emergencies (pickup_id);
CREATE INDEX ON emergencies (raised_at) WHERE has_alert;
CREATE INDEX ON emergencies (follow_up_at) WHERE follow_up_at IS NOT NULL;

-- Guardians whose own pass is suspended while the emergency stands.
CREATE TABLE emergency_exclusions (
    emergency_id uuid REFERENCES emergencies,
    guardian_id uuid REFERENCES users,
    PRIMARY KEY (emergency_id, guardian_id)
);

CREATE TABLE emergency_responses (
    emergency_id uuid REFERENCES emergencies,
    guardian_id uuid REFERENCES users,
    -- A change of the emergency clears seen_at and keeps objected_at.
    seen_at timestamptz,
    objected_at timestamptz,
    PRIMARY KEY (emergency_id, guardian_id)
);
