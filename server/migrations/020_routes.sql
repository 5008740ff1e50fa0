CREATE TABLE routes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    name text NOT NULL,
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
