import type { Thread, ThreadKind } from '../../../contract/messages';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import type { Actor } from '../session/authenticate';

/** A badge shows "99+", so counting further would only make a long thread slower. */
const MAX_UNREAD_COUNT = 100;

/** The columns that identify a thread. */
export type ThreadKey = {
    kind: ThreadKind;
    guardianId: string;
    peerId: string | null;
    studentId: string | null;
};

export type Counterpart = { id: string; name: string; phone: string | null; sharesPhone: boolean };

export type ThreadRow = Omit<Thread, 'counterpartIds' | 'title' | 'callTarget'> & {
    counterparts: Counterpart[];
    isWithOffice: boolean;
    officePhone: string | null;
};

/** A subquery of the users in the array expression `userIds`, as JSON. */
export function selectCounterparts(userIds: Sql): Sql {
    return sql`(
        SELECT coalesce(json_agg(
            json_build_object('id', id, 'name', name, 'phone', phone, 'sharesPhone', shares_phone) ORDER BY name
        ), '[]')
        FROM users WHERE id = ANY (${userIds})
    )`;
}

/** `candidates` selects `(thread_id, viewer_id)`. A pair whose viewer is no member is dropped. */
function selectThreads(candidates: Sql, now: Date): Sql {
    const counterpartIds = sql`CASE
        WHEN viewer_id <> threads.guardian_id THEN ARRAY[threads.guardian_id]
        WHEN threads.kind = 'teachers' THEN array_remove(member_ids, viewer_id)
        ELSE ARRAY[threads.peer_id]
    END`;
    return sql`
        SELECT threads.id, threads.kind, threads.student_id, students.name AS student_name, viewer_id,
            member_ids, schools.office_phone, latest.last_message,
            threads.guardian_id = ANY (member_ids) AND cardinality(member_ids) > 1 AS can_send,
            ${selectCounterparts(counterpartIds)} AS counterparts,
            threads.kind = 'teachers' AND viewer_id = threads.guardian_id AND (
                SELECT bool_or(is_office) IS NOT FALSE FROM student_teachers WHERE student_id = threads.student_id
            ) AS is_with_office,
            (
                SELECT count(*) FROM (
                    SELECT FROM messages
                    WHERE thread_id = threads.id AND sender_id <> viewer_id
                        AND sequence > coalesce(thread_reads.through_sequence, 0)
                    LIMIT ${MAX_UNREAD_COUNT}
                ) unread
            ) AS unread_count
        FROM (${candidates}) candidate (thread_id, viewer_id)
        JOIN threads ON threads.id = candidate.thread_id
        JOIN users viewer ON viewer.id = viewer_id
        JOIN schools ON schools.id = viewer.school_id
        LEFT JOIN students ON students.id = threads.student_id
        LEFT JOIN thread_reads ON thread_reads.thread_id = threads.id AND thread_reads.user_id = viewer_id
        CROSS JOIN LATERAL (
            SELECT array_agg(user_id) AS member_ids
            FROM list_thread_members(threads.kind, threads.guardian_id, threads.peer_id, threads.student_id, ${now})
        ) members
        LEFT JOIN LATERAL (
            SELECT sequence, json_build_object('senderId', sender_id, 'body', body, 'sentAt', sent_at) AS last_message
            FROM messages WHERE thread_id = threads.id ORDER BY sequence DESC LIMIT 1
        ) latest ON true
        WHERE viewer_id = ANY (member_ids)
        ORDER BY latest.sequence DESC`;
}

export function findThread(
    { database, clock }: Context,
    viewerId: string,
    threadId: string,
): Promise<ThreadRow | undefined> {
    const candidate = sql`SELECT ${threadId}::uuid, ${viewerId}::uuid`;
    return database.queryFirst(selectThreads(candidate, clock.now()));
}

export function listThreads({ database, clock }: Context, actor: Actor): Promise<ThreadRow[]> {
    const candidates = sql`
        SELECT own.id, users.id
        FROM users
        CROSS JOIN LATERAL (
            SELECT id FROM threads WHERE guardian_id = users.id OR peer_id = users.id
            UNION
            SELECT id FROM threads
            WHERE kind = 'teachers'
                AND student_id = ANY (ARRAY(SELECT student_id FROM student_teachers WHERE user_id = users.id))
        ) own
        WHERE users.auth_id = ${actor.authId} AND users.role = ${actor.role} AND users.active`;
    return database.query(selectThreads(candidates, clock.now()));
}

export async function listMemberIds(
    { database, clock }: Context,
    key: ThreadKey,
): Promise<string[]> {
    const members = await database.query<{ userId: string }>(sql`
        SELECT user_id
        FROM list_thread_members(${key.kind}, ${key.guardianId}, ${key.peerId}, ${key.studentId}, ${clock.now()})
    `);
    return members.map(({ userId }) => userId);
}

/** Returns the id of the new or existing thread. Its kind follows a change of the peer's role. */
export async function upsertThread({ database }: Context, key: ThreadKey): Promise<string> {
    const { id } = await database.queryOne<{ id: string }>(sql`
        INSERT INTO threads (kind, guardian_id, peer_id, student_id)
        VALUES (${key.kind}, ${key.guardianId}, ${key.peerId}, ${key.studentId})
        ON CONFLICT (guardian_id, coalesce(peer_id, guardian_id), coalesce(student_id, guardian_id))
        DO UPDATE SET kind = excluded.kind
        RETURNING id
    `);
    return id;
}

/** Makes a thread's messages commit in sequence order, so that a read mark never skips one. */
export async function lockThread({ database }: Context, threadId: string): Promise<void> {
    await database.query(sql`SELECT FROM threads WHERE id = ${threadId} FOR NO KEY UPDATE`);
}
