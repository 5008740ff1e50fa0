-- Holds only the cars that are waiting now: an entry is deleted once it has no live call.
CREATE TABLE car_line_entries (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    school_id uuid NOT NULL REFERENCES schools,
    date date NOT NULL,
    gate text NOT NULL,
    -- The arrival order.
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    -- A guardian's or a fetcher's id, as in pickup_collectors.
    holder_id uuid NOT NULL,
    joined_at timestamptz NOT NULL,
    UNIQUE (holder_id, date)
);
CREATE INDEX ON car_line_entries (school_id, date, gate, sequence);

CREATE TABLE car_line_calls (
    entry_id uuid REFERENCES car_line_entries ON DELETE CASCADE,
    pickup_id uuid REFERENCES pickups ON DELETE CASCADE,
    PRIMARY KEY (entry_id, pickup_id)
);
CREATE INDEX ON car_line_calls (pickup_id);

-- A call lapses when the child leaves or the holder loses the right to collect them.
CREATE VIEW live_car_line_calls AS
SELECT calls.entry_id, calls.pickup_id, entries.gate, entries.sequence
FROM car_line_calls calls
JOIN car_line_entries entries ON entries.id = calls.entry_id
WHERE (SELECT status FROM pickups WHERE id = calls.pickup_id) IN ('scheduled', 'clocked_in', 'awaiting', 'verified')
    AND entries.holder_id = ANY (ARRAY(SELECT holder_id FROM pickup_collectors WHERE pickup_id = calls.pickup_id));

CREATE TABLE classroom_marks (
    pickup_id uuid PRIMARY KEY REFERENCES pickups ON DELETE CASCADE,
    -- The gate, route or club that the teacher sent the child to.
    sent_to text,
    -- The pickups.plan_changed_at that the teacher has seen.
    seen_plan_changed_at timestamptz
);
