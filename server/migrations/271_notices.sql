CREATE TABLE notices (
    -- Made on the device, so that a retried send is recognised.
    id uuid PRIMARY KEY,
    school_id uuid NOT NULL REFERENCES schools,
    sender_id uuid NOT NULL REFERENCES users,
    audience text NOT NULL CHECK (audience IN ('student', 'class', 'route', 'school')),
    -- Copied, so that the notice outlives its class or route.
    audience_name text NOT NULL,
    body text NOT NULL,
    sent_at timestamptz NOT NULL
);
CREATE INDEX ON notices (school_id, sent_at);
CREATE INDEX ON notices (sender_id, sent_at);

-- A guardian has read a notice when they have read its notification.
CREATE TABLE notice_recipients (
    notice_id uuid REFERENCES notices ON DELETE CASCADE,
    guardian_id uuid,
    notification_sequence bigint NOT NULL UNIQUE,
    PRIMARY KEY (notice_id, guardian_id),
    FOREIGN KEY (guardian_id, notification_sequence) REFERENCES notifications ON DELETE CASCADE
);
