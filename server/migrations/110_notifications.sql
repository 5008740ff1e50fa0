CREATE TABLE notifications (
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    -- Orders the feed, since notifications of one transaction share sent_at.
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    kind text NOT NULL,
    -- These three have no foreign keys, which every status move would have to check.
    pickup_id uuid,
    student_id uuid,
    subject_id uuid,
    body text NOT NULL,
    -- The body may name a collector or a stop, so it is hidden once its guardian may not collect.
    is_for_collectors boolean NOT NULL DEFAULT false,
    sent_at timestamptz NOT NULL,
    delivered boolean NOT NULL DEFAULT false,
    read_at timestamptz,
    -- Set once the mail cover has either queued a mail or found that none is needed.
    is_cover_settled boolean NOT NULL DEFAULT false,
    PRIMARY KEY (user_id, sequence)
);

CREATE FUNCTION has_mail_cover(notification_kind text) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN notification_kind IN (
    'release', 'boarding', 'drop_off', 'correction', 'pass_rejected', 'late_pickup',
    'bus_problem', 'emergency_objection', 'day_unresolved'
);

-- Holds about one minute of rows. A clock-in or a bell adds no entry to it.
CREATE INDEX ON notifications (sent_at) WHERE has_mail_cover(kind) AND NOT is_cover_settled;

-- An account without a row has the defaults.
CREATE TABLE notification_settings (
    auth_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
    is_mail_cover_enabled boolean NOT NULL DEFAULT true,
    -- Where the last "mark all read" ended, so that the next one does not scan the history.
    read_through_sequence bigint NOT NULL DEFAULT 0
);

-- The one rule for which stored notifications their recipient may still see.
CREATE VIEW visible_notifications AS
SELECT notifications.*, users.auth_id, users.school_id
FROM notifications
JOIN users ON users.id = notifications.user_id AND users.active
WHERE users.role <> 'guardian'
    OR notifications.student_id IS NULL
    OR (
        SELECT access.may_collect OR NOT notifications.is_for_collectors
        FROM guardian_access access
        WHERE access.student_id = notifications.student_id AND access.guardian_id = users.id
    );
