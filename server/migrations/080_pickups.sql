-- A version 7 UUID. Its time prefix keeps a day's rows together in every index on the id, so a bell
-- writes a few index pages and not one for each child.
CREATE FUNCTION create_ordered_id(created_at timestamptz DEFAULT clock_timestamp()) RETURNS uuid
LANGUAGE sql VOLATILE
RETURN (
    lpad(to_hex((date_part('epoch', created_at) * 1000)::bigint), 12, '0')
        || '7' || substr(gen_random_uuid()::text, 16)
)::uuid;

-- Marks the dates whose pickups have been created.
CREATE TABLE opened_days (
    school_id uuid REFERENCES schools,
    date date,
    synced_at timestamptz NOT NULL,
    PRIMARY KEY (school_id, date)
);

-- Only movePickups writes the status columns, and only syncPickups writes the plan columns.
CREATE TABLE pickups (
    id uuid PRIMARY KEY DEFAULT create_ordered_id(),
    school_id uuid NOT NULL REFERENCES schools,
    student_id uuid NOT NULL REFERENCES students,
    date date NOT NULL,
    updated_at timestamptz NOT NULL,

    status text NOT NULL DEFAULT 'scheduled' CHECK (status IN (
        'scheduled', 'clocked_in', 'awaiting', 'verified', 'released', 'on_bus', 'arrived_home', 'cancelled'
    )),
    outcome text CHECK (outcome IN ('absent', 'walked_home', 'other')),
    released_by uuid REFERENCES users,
    released_at timestamptz,

    plan_source text NOT NULL CHECK (plan_source IN ('emergency', 'arrangement', 'weekly', 'default')),
    mode pickup_mode NOT NULL,
    fetcher_id uuid REFERENCES fetchers ON DELETE SET NULL,
    -- The guardian behind the plan, or the staff member who raised the emergency.
    authorised_by uuid REFERENCES users,
    route_id uuid REFERENCES routes,
    club_name text,
    dismissal_at timestamptz NOT NULL,
    -- Set when the plan changes after the day has opened.
    plan_changed_at timestamptz,

    UNIQUE (student_id, date),
    CHECK ((outcome IS NOT NULL) = (status = 'cancelled'))
-- No index covers status, and pages keep free space, so that a move is a heap-only update.
) WITH (fillfactor = 70);
CREATE INDEX ON pickups (school_id, date);

-- Append-only, except that erasure anonymises rows.
CREATE TABLE pickup_events (
    id bigint GENERATED ALWAYS AS IDENTITY,
    pickup_id uuid NOT NULL REFERENCES pickups,
    move text NOT NULL,
    from_status text NOT NULL,
    to_status text NOT NULL,
    outcome text,
    -- Null when the server made the move.
    actor_id uuid REFERENCES users,
    -- Made on the device, so that a replayed action is recognised.
    action_id uuid,
    -- For staff only.
    reason text,
    -- Who collected, or where. Hidden from guardians who may not collect.
    detail text,
    device_time timestamptz,
    server_time timestamptz NOT NULL,
    PRIMARY KEY (pickup_id, id)
);
