import type { UserNotification } from '../../../contract/notification';
import type { Context } from '../context';
import { batchCalls } from '../database/batching';
import { sql, type Sql } from '../database/database';

/** Bounds every search of a user's notifications, so that its cost does not grow with history. */
const RECENT_ROW_COUNT = 200;

export const NOTIFICATION_COLUMNS = sql`
    id, user_id, sequence, kind, pickup_id, student_id, subject_id, body, sent_at, delivered, read_at`;

export type ReadNotification = Pick<UserNotification, 'kind' | 'sequence'> & { schoolId: string };

/** A subquery of the newest visible notifications of the user that the expression `userId` names. */
export function selectRecentNotifications(userId: Sql): Sql {
    return sql`(
        SELECT * FROM visible_notifications WHERE user_id = ${userId}
        ORDER BY sequence DESC LIMIT ${RECENT_ROW_COUNT}
    )`;
}

export function listNotifications(
    { database }: Context,
    authId: string,
    rowCount: number,
    beforeSequence = Number.MAX_SAFE_INTEGER,
): Promise<UserNotification[]> {
    return database.query(sql`
        SELECT page.*
        FROM users
        CROSS JOIN LATERAL (
            SELECT ${NOTIFICATION_COLUMNS} FROM visible_notifications
            WHERE user_id = users.id AND sequence < ${beforeSequence}
            ORDER BY sequence DESC LIMIT ${rowCount}
        ) page
        WHERE users.auth_id = ${authId} AND users.active
        ORDER BY page.sequence DESC LIMIT ${rowCount}
    `);
}

export async function countUnreadNotifications(
    { database }: Context,
    authId: string,
): Promise<number> {
    const { count } = await database.queryOne<{ count: number }>(sql`
        SELECT count(*)
        FROM users
        CROSS JOIN LATERAL ${selectRecentNotifications(sql`users.id`)} recent
        WHERE users.auth_id = ${authId} AND users.active AND recent.read_at IS NULL
    `);
    return count;
}

export async function listUnreadSequences(
    { database }: Context,
    userId: string,
    subjectId: string,
): Promise<number[]> {
    const rows = await database.query<{ sequence: number }>(sql`
        SELECT sequence FROM ${selectRecentNotifications(sql`${userId}`)} recent
        WHERE subject_id = ${subjectId} AND read_at IS NULL
    `);
    return rows.map(({ sequence }) => sequence);
}

type Acknowledgement = { authId: string; sequences: number[] };

async function markAllDelivered(
    { database }: Context,
    acknowledgements: readonly Acknowledgement[],
): Promise<void[]> {
    const authIds = acknowledgements.flatMap(({ authId, sequences }) =>
        sequences.map(() => authId),
    );
    const sequences = acknowledgements.flatMap((acknowledgement) => acknowledgement.sequences);
    await database.query(sql`
        WITH acknowledged AS MATERIALIZED (
            SELECT users.id AS user_id, sequence
            FROM unnest(${authIds}::uuid[], ${sequences}::bigint[]) requested (auth_id, sequence)
            JOIN users USING (auth_id)
        )
        UPDATE notifications SET delivered = true
        FROM acknowledged
        WHERE notifications.user_id = acknowledged.user_id
            AND notifications.sequence = acknowledged.sequence AND NOT delivered
    `);
    return acknowledgements.map(() => undefined);
}

/** Every guardian's device acknowledges a bell in the same second, so these share commits. */
export const markDelivered = batchCalls(markAllDelivered);

/** Returns the account's notifications that matched `condition` and were unread until now. */
export function markReadWhere(
    { database, clock }: Context,
    authId: string,
    condition: Sql,
): Promise<ReadNotification[]> {
    return database.query(sql`
        UPDATE notifications SET delivered = true, read_at = ${clock.now()}
        FROM users
        WHERE users.auth_id = ${authId} AND user_id = users.id AND read_at IS NULL AND ${condition}
        RETURNING kind, sequence, users.school_id
    `);
}
