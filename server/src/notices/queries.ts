import type { NewNotice, Notice, SentNotice, UnreadRecipient } from '../../../contract/notices';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import type { Actor } from '../session/authenticate';

const MAX_LISTED_NOTICE_COUNT = 10;

const NOTICE_COLUMNS = sql`
    notices.id, audience, audience_name, notices.body, notices.sent_at,
    (SELECT name FROM users WHERE users.id = notices.sender_id) AS sender_name`;

/** Leaves out a guardian who has lost access since, so that staff are never told to call them. */
const VISIBLE_RECIPIENTS = sql`
    notice_recipients recipients
    CROSS JOIN LATERAL (
        SELECT student_id, read_at FROM visible_notifications
        WHERE user_id = recipients.guardian_id AND sequence = recipients.notification_sequence
        LIMIT 1
    ) notification`;

/** Returns false if `noticeId` is already taken. */
export async function insertNotice(
    { database, clock }: Context,
    actor: Actor,
    notice: NewNotice,
    audienceName: string,
): Promise<boolean> {
    const rows = await database.query(sql`
        INSERT INTO notices (id, school_id, sender_id, audience, audience_name, body, sent_at)
        VALUES (${notice.noticeId}, ${actor.schoolId}, ${actor.userId}, ${notice.audience}, ${audienceName},
            ${notice.body}, ${clock.now()})
        ON CONFLICT (id) DO NOTHING
        RETURNING id
    `);
    return rows.length > 0;
}

export async function insertRecipients(
    { database }: Context,
    noticeId: string,
    notifications: { userId: string; sequence: number }[],
): Promise<void> {
    const guardianIds = notifications.map(({ userId }) => userId);
    const sequences = notifications.map(({ sequence }) => sequence);
    await database.query(sql`
        INSERT INTO notice_recipients (notice_id, guardian_id, notification_sequence)
        SELECT ${noticeId}, * FROM unnest(${guardianIds}::uuid[], ${sequences}::bigint[])
    `);
}

function selectSentNotices(actor: Actor, condition: Sql): Sql {
    const isReadable =
        actor.role === 'admin'
            ? sql`school_id = ${actor.schoolId}`
            : sql`sender_id = ${actor.userId}`;
    return sql`
        SELECT ${NOTICE_COLUMNS}, counts.*
        FROM (
            SELECT * FROM notices WHERE ${isReadable} AND ${condition}
            ORDER BY sent_at DESC LIMIT ${MAX_LISTED_NOTICE_COUNT}
        ) notices
        CROSS JOIN LATERAL (
            SELECT count(*) AS recipient_count, count(read_at) AS read_count
            FROM ${VISIBLE_RECIPIENTS} WHERE notice_id = notices.id
        ) counts
        ORDER BY notices.sent_at DESC`;
}

export function listSentNotices({ database }: Context, actor: Actor): Promise<SentNotice[]> {
    return database.query(selectSentNotices(actor, sql`true`));
}

export function findSentNotice(
    { database }: Context,
    actor: Actor,
    noticeId: string,
): Promise<SentNotice | undefined> {
    return database.queryFirst(selectSentNotices(actor, sql`id = ${noticeId}`));
}

export function listUnreadRecipients(
    { database }: Context,
    noticeId: string,
): Promise<UnreadRecipient[]> {
    return database.query(sql`
        SELECT guardian_id, users.name, users.phone, users.auth_id IS NOT NULL AS has_joined,
            students.name AS student_name
        FROM ${VISIBLE_RECIPIENTS}
        JOIN users ON users.id = guardian_id
        JOIN students ON students.id = student_id
        WHERE notice_id = ${noticeId} AND read_at IS NULL
        ORDER BY students.name, users.name
    `);
}

export function findReceivedNotice(
    { database }: Context,
    guardianId: string,
    noticeId: string,
): Promise<Notice | undefined> {
    return database.queryFirst(sql`
        SELECT ${NOTICE_COLUMNS}
        FROM ${VISIBLE_RECIPIENTS}
        JOIN notices ON notices.id = notice_id
        WHERE notice_id = ${noticeId} AND guardian_id = ${guardianId}
    `);
}
