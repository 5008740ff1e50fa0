import { EMERGENCY_FOLLOW_UP_MINUTES, type EmergencyFields } from '../../../contract/emergencies';
import { addMinutes } from '../../../contract/school-time';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Actor } from '../session/authenticate';

type EmergencyVersion = EmergencyFields & {
    emergencyId: string;
    pickupId: string;
    fetcherId: string;
};

export async function insertEmergencyFetcher(
    { database, clock }: Context,
    actor: Actor,
    studentId: string,
    { fetcherName, fetcherRelation }: EmergencyFields,
): Promise<string> {
    const { fetcherId } = await database.queryOne<{ fetcherId: string }>(sql`
        WITH fetcher AS (
            INSERT INTO fetchers (school_id, name, relation, kind, created_by, created_at)
            VALUES (${actor.schoolId}, ${fetcherName}, ${fetcherRelation}, 'one_time', ${actor.userId}, ${clock.now()})
            RETURNING id
        )
        INSERT INTO fetcher_approvals (fetcher_id, student_id)
        SELECT id, ${studentId} FROM fetcher
        RETURNING fetcher_id
    `);
    return fetcherId;
}

/** Inserts or updates the emergency. Returns false if `emergencyId` belongs to another pickup. */
export async function saveEmergency(
    { database, clock }: Context,
    actor: Actor,
    { emergencyId, pickupId, fetcherId, reason, excludedGuardianIds }: EmergencyVersion,
): Promise<boolean> {
    const now = clock.now();
    const saved = await database.queryFirst(sql`
        INSERT INTO emergencies (id, pickup_id, fetcher_id, reason, raised_by, raised_at, has_alert, follow_up_at)
        VALUES (${emergencyId}, ${pickupId}, ${fetcherId}, ${reason}, ${actor.userId}, ${now}, true,
            ${addMinutes(now, EMERGENCY_FOLLOW_UP_MINUTES)})
        ON CONFLICT (id) DO UPDATE
        SET fetcher_id = excluded.fetcher_id, reason = excluded.reason, raised_by = excluded.raised_by,
            raised_at = excluded.raised_at, follow_up_at = excluded.follow_up_at
        WHERE emergencies.pickup_id = excluded.pickup_id AND emergencies.withdrawn_at IS NULL
        RETURNING id
    `);
    if (!saved) return false;
    await database.query(sql`DELETE FROM emergency_exclusions WHERE emergency_id = ${emergencyId}`);
    await database.query(sql`
        INSERT INTO emergency_exclusions (emergency_id, guardian_id)
        SELECT DISTINCT ${emergencyId}::uuid, unnest(${excludedGuardianIds}::uuid[])
    `);
    return true;
}

/** Keeps the current version on the record, and marks the next one as unseen. */
export async function archiveEmergencyVersion(
    { database, clock }: Context,
    actor: Actor,
    emergencyId: string,
): Promise<void> {
    await database.query(sql`
        WITH unseen AS (UPDATE emergency_responses SET seen_at = NULL WHERE emergency_id = ${emergencyId})
        INSERT INTO emergencies (pickup_id, fetcher_id, reason, raised_by, raised_at, withdrawn_by, withdrawn_at)
        SELECT pickup_id, fetcher_id, reason, raised_by, raised_at, ${actor.userId}, ${clock.now()}
        FROM emergencies WHERE id = ${emergencyId}
    `);
}

export async function markEmergencyWithdrawn(
    { database, clock }: Context,
    actor: Actor,
    emergencyId: string,
): Promise<void> {
    await database.query(sql`
        UPDATE emergencies SET withdrawn_by = ${actor.userId}, withdrawn_at = ${clock.now()}, follow_up_at = NULL
        WHERE id = ${emergencyId}
    `);
}

export async function saveResponse(
    { database, clock }: Context,
    emergencyId: string,
    guardianId: string,
    isObjection: boolean,
): Promise<void> {
    const now = clock.now();
    await database.query(sql`
        INSERT INTO emergency_responses AS responses (emergency_id, guardian_id, seen_at, objected_at)
        VALUES (${emergencyId}, ${guardianId}, ${now}, ${isObjection ? now : null})
        ON CONFLICT (emergency_id, guardian_id) DO UPDATE
        SET seen_at = coalesce(responses.seen_at, excluded.seen_at),
            objected_at = coalesce(responses.objected_at, excluded.objected_at)
    `);
}

/** Of several server processes, only one gets each id. */
export async function claimDueFollowUps({ database, clock }: Context): Promise<string[]> {
    const rows = await database.query<{ id: string }>(
        sql`UPDATE emergencies SET follow_up_at = NULL WHERE follow_up_at <= ${clock.now()} RETURNING id`,
    );
    return rows.map(({ id }) => id);
}
