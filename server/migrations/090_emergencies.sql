CREATE TABLE emergencies (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    pickup_id uuid NOT NULL REFERENCES pickups,
    fetcher_id uuid NOT NULL REFERENCES fetchers,
    reason text NOT NULL,
    raised_by uuid NOT NULL REFERENCES users,
    raised_at timestamptz NOT NULL,
    withdrawn_by uuid REFERENCES users,
    withdrawn_at timestamptz
);
CREATE UNIQUE INDEX ON emergencies (pickup_id) WHERE withdrawn_at IS NULL;
CREATE INDEX ON emergencies (pickup_id);

-- Guardians whose own pass is suspended while the emergency stands.
CREATE TABLE emergency_exclusions (
    emergency_id uuid REFERENCES emergencies,
    guardian_id uuid REFERENCES users,
    PRIMARY KEY (emergency_id, guardian_id)
);
