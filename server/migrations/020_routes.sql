CREATE TABLE routes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    name text NOT NULL,
    -- The default mode of the route's riders.
    kind text NOT NULL DEFAULT 'bus' CHECK (kind IN ('bus', 'cab')),
    driver_id uuid NOT NULL REFERENCES users,
    vehicle text NOT NULL,
    -- Past pickups and runs still name a deleted route.
    deleted_at timestamptz
);
CREATE INDEX ON routes (school_id);

CREATE TABLE route_stops (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    route_id uuid NOT NULL REFERENCES routes,
    stop_order integer NOT NULL,
    label text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    UNIQUE (route_id, stop_order) DEFERRABLE INITIALLY DEFERRED
);

-- A row is created when the date's runs are first listed, or when a substitute is named.
CREATE TABLE runs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    route_id uuid NOT NULL REFERENCES routes,
    date date NOT NULL,
    status text NOT NULL DEFAULT 'not_started' CHECK (status IN ('not_started', 'active', 'ended')),
    started_by uuid REFERENCES users,
    started_at timestamptz,
    ended_at timestamptz,
    -- When an ended run last became active again.
    resumed_at timestamptz,
    substitute_driver_id uuid REFERENCES users,
    substitute_vehicle text,
    delay_minutes integer,
    -- The device on which the driver last acted. Another of theirs may not be in the vehicle.
    driver_session_id uuid,
    is_location_denied boolean NOT NULL DEFAULT false,
    is_silence_reported boolean NOT NULL DEFAULT false,
    is_overdue_reported boolean NOT NULL DEFAULT false,
    UNIQUE (route_id, date)
);
CREATE INDEX ON runs (date) WHERE status = 'active';

-- The one rule for who drives a route on a date.
CREATE FUNCTION get_route_driver_id(target_route_id uuid, target_date date) RETURNS uuid
LANGUAGE sql STABLE
RETURN coalesce(
    (SELECT substitute_driver_id FROM runs WHERE route_id = target_route_id AND date = target_date),
    (SELECT driver_id FROM routes WHERE id = target_route_id)
);
