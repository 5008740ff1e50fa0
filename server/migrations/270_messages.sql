-- A thread is between one guardian and a ward's teachers, or one other person: peer_id.
CREATE TABLE threads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL CHECK (kind IN ('teachers', 'staff', 'driver', 'guardian')),
    guardian_id uuid NOT NULL REFERENCES users,
    peer_id uuid REFERENCES users CHECK ((peer_id IS NULL) = (kind = 'teachers')),
    student_id uuid REFERENCES students CHECK ((student_id IS NULL) = (kind = 'guardian')),
    -- Two guardians have one thread, whichever of them starts it.
    CHECK (kind <> 'guardian' OR guardian_id < peer_id)
);
CREATE UNIQUE INDEX ON threads (guardian_id, coalesce(peer_id, guardian_id), coalesce(student_id, guardian_id));
CREATE INDEX ON threads (peer_id);
CREATE INDEX ON threads (student_id);

CREATE TABLE messages (
    -- Made on the device, so that a retried send is recognised.
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    sequence bigint GENERATED ALWAYS AS IDENTITY,
    sender_id uuid NOT NULL REFERENCES users,
    body text NOT NULL,
    sent_at timestamptz NOT NULL
);
CREATE INDEX ON messages (thread_id, sequence);
CREATE INDEX ON messages (sender_id);

-- A message's readBy is everyone whose mark has reached it.
CREATE TABLE thread_reads (
    thread_id uuid REFERENCES threads ON DELETE CASCADE,
    user_id uuid REFERENCES users,
    through_sequence bigint NOT NULL,
    PRIMARY KEY (thread_id, user_id)
);

-- A teacher who has not joined yet cannot read a message, and so does not count.
CREATE VIEW active_student_teachers AS
SELECT students.id AS student_id, user_id
FROM students
JOIN class_teachers USING (class_id)
JOIN users ON users.id = user_id AND users.active AND users.role IN ('staff', 'admin')
WHERE users.auth_id IS NOT NULL
    AND NOT EXISTS (SELECT FROM restricted_employees WHERE user_id = users.id AND student_id = students.id);

-- Whom "Message teacher" reaches: the class's teachers, or the office when it has none.
CREATE VIEW student_teachers AS
SELECT student_id, user_id, false AS is_office FROM active_student_teachers
UNION ALL
SELECT students.id, admins.id, true
FROM students
JOIN users admins ON admins.school_id = students.school_id AND admins.role = 'admin' AND admins.active
WHERE NOT EXISTS (SELECT FROM active_student_teachers WHERE student_id = students.id)
    AND NOT EXISTS (SELECT FROM restricted_employees WHERE user_id = admins.id AND student_id = students.id);

-- The regular driver of the student's route, and the substitute on the local date of instant.
CREATE FUNCTION list_student_drivers(target_student_id uuid, instant timestamptz)
RETURNS TABLE (user_id uuid, route_name text)
LANGUAGE sql STABLE ROWS 1
AS $$
    SELECT users.id, routes.name
    FROM students
    JOIN schools ON schools.id = students.school_id
    JOIN routes ON routes.id = students.route_id AND routes.deleted_at IS NULL
    JOIN users ON users.active AND users.role = 'driver' AND users.id = ANY (ARRAY[
        routes.driver_id, get_route_driver_id(routes.id, (instant AT TIME ZONE schools.timezone)::date)
    ])
    WHERE students.id = target_student_id AND students.withdrawn_at IS NULL
        AND NOT EXISTS (SELECT FROM restricted_employees WHERE user_id = users.id AND student_id = students.id)
$$;

-- Guardians who may message each other, once for each ward of guardian_id that connects them.
CREATE VIEW guardian_contacts AS
SELECT own.guardian_id, peer.id AS peer_id, ward.id AS student_id, classmate.id = ward.id AS is_co_guardian
FROM guardian_access own
JOIN users guardian ON guardian.id = own.guardian_id
JOIN students ward ON ward.id = own.student_id AND ward.withdrawn_at IS NULL
JOIN students classmate
    ON (classmate.id = ward.id OR classmate.class_id = ward.class_id) AND classmate.withdrawn_at IS NULL
CROSS JOIN LATERAL (
    SELECT users.id, users.is_listed, users.name_words
    FROM guardian_access JOIN users ON users.id = guardian_id
    WHERE student_id = classmate.id AND may_collect
    -- Keeps this a look-up for each classmate. The planner would otherwise scan every school's links.
    OFFSET 0
) peer
WHERE own.may_collect AND peer.id <> guardian.id
    AND (classmate.id = ward.id OR (guardian.is_listed AND peer.is_listed))
    -- A restriction on one of them, for any ward of the other, separates the two on every path.
    AND NOT EXISTS (
        SELECT
        FROM (VALUES
            (guardian.id, peer.id, peer.name_words),
            (peer.id, guardian.id, guardian.name_words)
        ) pair (protected_id, restricted_id, restricted_words)
        JOIN guardian_access access ON access.guardian_id = pair.protected_id
        JOIN custody_restrictions custody ON custody.student_id = access.student_id AND custody.lifted_at IS NULL
        WHERE is_custody_match(custody, pair.restricted_id, pair.restricted_words)
    );

-- The one rule for who is in a thread. Members are never stored, so a change applies at once.
-- Staff keep a thread whose guardian has lost access, but can no longer send to it.
CREATE FUNCTION list_thread_members(
    thread_kind text, thread_guardian_id uuid, thread_peer_id uuid, thread_student_id uuid, instant timestamptz
)
RETURNS TABLE (user_id uuid)
LANGUAGE sql STABLE ROWS 2
AS $$
    SELECT guardian_id FROM guardian_access
    WHERE thread_kind IN ('teachers', 'staff') AND student_id = thread_student_id AND guardian_id = thread_guardian_id
    UNION ALL
    SELECT user_id FROM student_teachers WHERE thread_kind = 'teachers' AND student_id = thread_student_id
    UNION ALL
    SELECT id FROM users WHERE thread_kind = 'staff' AND id = thread_peer_id AND active AND role IN ('staff', 'admin')
        AND NOT EXISTS (SELECT FROM restricted_employees WHERE user_id = users.id AND student_id = thread_student_id)
    UNION ALL
    SELECT id FROM (VALUES (thread_guardian_id), (thread_peer_id)) pair (id)
    WHERE CASE thread_kind
        WHEN 'driver' THEN 0 < (
            SELECT count(*) FROM guardian_access, list_student_drivers(thread_student_id, instant) drivers
            WHERE student_id = thread_student_id AND guardian_id = thread_guardian_id AND may_collect
                AND drivers.user_id = thread_peer_id
        )
        WHEN 'guardian' THEN 0 < (
            SELECT count(*) FROM guardian_contacts WHERE guardian_id = thread_guardian_id AND peer_id = thread_peer_id
        )
    END
$$;
