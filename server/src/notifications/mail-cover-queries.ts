import type { Context } from '../context';
import { sql } from '../database/database';
import { selectRecentNotifications } from './queries';

/** The notifications of one account that go into one mail. */
export type CoverBatch = { authId: string; sequences: number[] };

export type CoveredNotification = {
    email: string;
    body: string;
    sentAt: string;
    schoolName: string;
    timezone: string;
};

/** One process at a time settles notifications, so that an account's are never split between two. */
export async function tryLockMailCover({ database }: Context): Promise<boolean> {
    const { isLocked } = await database.queryOne<{ isLocked: boolean }>(sql`
        SELECT pg_try_advisory_xact_lock(hashtext('mail-cover')) AS is_locked
    `);
    return isLocked;
}

/**
 * Settles every notification sent by `deadline`, and returns those to mail. An account's newer
 * unacknowledged notifications join its batch, which puts siblings in one mail.
 */
export function settleMailCover({ database }: Context, deadline: Date): Promise<CoverBatch[]> {
    return database.query(sql`
        WITH unsettled AS MATERIALIZED (
            SELECT user_id, sequence, kind, pickup_id, delivered, sent_at <= ${deadline} AS is_due
            FROM notifications
            WHERE has_mail_cover(kind) AND NOT is_cover_settled
        ),
        unacknowledged AS (
            SELECT user_id, sequence, users.auth_id,
                bool_or(is_due) OVER (PARTITION BY users.auth_id) AS is_batch_due
            FROM unsettled
            JOIN users ON users.id = unsettled.user_id AND users.auth_id IS NOT NULL
            WHERE NOT delivered AND (
                kind <> 'correction'
                OR EXISTS (
                    SELECT FROM ${selectRecentNotifications(sql`unsettled.user_id`)} corrected
                    WHERE corrected.pickup_id = unsettled.pickup_id
                        AND corrected.sequence < unsettled.sequence
                        AND corrected.kind IN ('release', 'boarding', 'drop_off', 'late_pickup')
                )
            )
        ),
        settled AS (
            UPDATE notifications SET is_cover_settled = true
            WHERE (user_id, sequence) IN (
                SELECT user_id, sequence FROM unsettled WHERE is_due
                UNION
                SELECT user_id, sequence FROM unacknowledged WHERE is_batch_due
            )
        )
        SELECT auth_id, json_agg(sequence) AS sequences
        FROM unacknowledged WHERE is_batch_due GROUP BY auth_id
    `);
}

/** Oldest first, without those that the account may no longer see. */
export function listCoveredNotifications(
    { database }: Context,
    { authId, sequences }: CoverBatch,
): Promise<CoveredNotification[]> {
    return database.query(sql`
        SELECT accounts.email, body, sent_at, schools.name AS school_name, schools.timezone
        FROM visible_notifications
        JOIN accounts ON accounts.id = auth_id
        JOIN schools ON schools.id = school_id
        WHERE auth_id = ${authId} AND sequence = ANY (${sequences})
        ORDER BY sequence
    `);
}
