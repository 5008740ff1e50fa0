import type { Pickup } from '../../../contract/pickups';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Actor } from '../session/authenticate';

/** The ids among `pickupIds` that `actionId` has already moved. */
export async function listReplayedPickupIds(
    { database }: Context,
    pickupIds: readonly string[],
    actionId: string,
): Promise<string[]> {
    const events = await database.query<{ pickupId: string }>(sql`
        SELECT pickup_id FROM pickup_events WHERE pickup_id = ANY (${pickupIds}) AND action_id = ${actionId}
    `);
    return events.map(({ pickupId }) => pickupId);
}

/** Today's pickups that the actor has moved since `since`. */
export async function listRecentlyMovedPickupIds(
    { database }: Context,
    { schoolId, today, userId }: Actor,
    since: Date,
): Promise<string[]> {
    // A scalar subquery always probes by pickup_id, where EXISTS could scan every past event.
    const pickups = await database.query<{ id: string }>(sql`
        SELECT id FROM pickups
        WHERE school_id = ${schoolId} AND date = ${today} AND updated_at >= ${since}
            AND ${since} <= (
                SELECT max(server_time) FROM pickup_events WHERE pickup_id = pickups.id AND actor_id = ${userId}
            )
    `);
    return pickups.map(({ id }) => id);
}

export async function hasWalkerConsent({ database }: Context, studentId: string): Promise<boolean> {
    const rows = await database.query(
        sql`SELECT FROM valid_walker_consents WHERE student_id = ${studentId}`,
    );
    return rows.length > 0;
}

export async function deleteReportedAbsence(
    { database }: Context,
    { studentId, date }: Pickup,
): Promise<void> {
    await database.query(
        sql`DELETE FROM absences WHERE student_id = ${studentId} AND date = ${date}`,
    );
}

export async function markReleaseUndone(
    { database, clock }: Context,
    pickupId: string,
): Promise<void> {
    await database.query(sql`
        UPDATE releases SET undone_at = ${clock.now()} WHERE pickup_id = ${pickupId} AND undone_at IS NULL
    `);
}
