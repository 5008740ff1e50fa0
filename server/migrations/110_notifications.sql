CREATE TABLE notifications (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    -- Orders the feed, since notifications of one transaction share sent_at.
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    kind text NOT NULL,
    -- These three only tell the app which screen to open, so they have no foreign keys.
    pickup_id uuid,
    student_id uuid,
    subject_id uuid,
    body text NOT NULL,
    sent_at timestamptz NOT NULL,
    delivered boolean NOT NULL DEFAULT false,
    read_at timestamptz,
    PRIMARY KEY (user_id, sequence)
);
