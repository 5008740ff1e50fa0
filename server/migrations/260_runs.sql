CREATE INDEX ON pickups (route_id, date) WHERE route_id IS NOT NULL;

-- The latest boarding of a pickup. The stop is copied, so that a reassignment applies from the next run.
CREATE TABLE boardings (
    pickup_id uuid PRIMARY KEY REFERENCES pickups,
    stop_id uuid REFERENCES route_stops ON DELETE SET NULL,
    is_near_alert_sent boolean NOT NULL DEFAULT false,
    -- Nobody met the child at the stop, so they ride back to school.
    is_unmet boolean NOT NULL DEFAULT false
);
CREATE INDEX ON boardings (stop_id);

-- Board and Drop actions whose refusal the office has been told of.
CREATE TABLE refused_run_actions (
    run_id uuid REFERENCES runs,
    action_id uuid,
    PRIMARY KEY (run_id, action_id)
);

CREATE TABLE location_pings (
    run_id uuid REFERENCES runs,
    at timestamptz,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    PRIMARY KEY (run_id, at)
);
CREATE INDEX ON location_pings (at);

-- The newest ping of an active run, with the predictor's state and output for it.
CREATE TABLE run_locations (
    run_id uuid PRIMARY KEY REFERENCES runs,
    -- Null from a denied permission or a change of driver until the next ping.
    location json,
    progress json NOT NULL
);

-- What the predictor has learned. Its size depends on the route's length, not on its run count.
CREATE TABLE route_models (
    route_id uuid PRIMARY KEY REFERENCES routes,
    model json NOT NULL
);
