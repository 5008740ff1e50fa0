import { EMERGENCY_FOLLOW_UP_MINUTES, type Emergency } from '../../../contract/emergencies';
import { addMinutes, toInstant } from '../../../contract/school-time';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import { requireFound } from '../http/errors';
import { lockPickups } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { DEPARTURE_COLUMNS, type DepartureColumns } from '../verification/departures';

export type EmergencyRow = Emergency &
    DepartureColumns & { schoolId: string; raisedBy: string; releasedBy: string | null };

const ALERTED_GUARDIANS = sql`ARRAY(
    SELECT json_build_object(
        'id', users.id, 'name', users.name, 'phone', users.phone,
        'relation', access.relation, 'mayCollect', access.may_collect,
        'seenAt', responses.seen_at, 'objectedAt', responses.objected_at,
        'isExcluded', EXISTS (
            SELECT FROM emergency_exclusions WHERE emergency_id = emergencies.id AND guardian_id = users.id
        )
    )
    FROM guardian_access access
    JOIN users ON users.id = access.guardian_id
    LEFT JOIN emergency_responses responses
        ON responses.emergency_id = emergencies.id AND responses.guardian_id = users.id
    WHERE access.student_id = pickups.student_id
    ORDER BY access.is_primary DESC, users.name
)`;

/** `filter` refers to `emergencies` and `pickups`. The caller has checked access. Newest first. */
export function listEmergencies(
    { database, clock }: Context,
    filter: Sql,
): Promise<EmergencyRow[]> {
    const now = clock.now();
    return database.query(sql`
        SELECT emergencies.id, emergencies.pickup_id, emergencies.fetcher_id, emergencies.reason,
            emergencies.raised_by, emergencies.raised_at, raiser.name AS raised_by_name,
            pickups.school_id, pickups.student_id, pickups.released_by, students.name AS student_name,
            build_photo_url(students.photo_id) AS student_photo_url,
            fetchers.name AS fetcher_name, fetchers.relation AS fetcher_relation,
            CASE
                WHEN emergencies.withdrawn_at IS NOT NULL THEN 'withdrawn'
                WHEN pickups.released_at IS NOT NULL THEN 'departed'
                WHEN pickups.date <> (${now}::timestamptz AT TIME ZONE schools.timezone)::date THEN 'expired'
                WHEN emergencies.fetcher_id <> ALL (ARRAY(
                    SELECT holder_id FROM pickup_collectors WHERE pickup_id = pickups.id
                )) THEN 'blocked'
                ELSE 'open'
            END AS state,
            emergencies.withdrawn_at IS NULL
                AND emergencies.raised_at <= ${addMinutes(now, -EMERGENCY_FOLLOW_UP_MINUTES)}
                AND NOT EXISTS (
                    SELECT FROM emergency_responses WHERE emergency_id = emergencies.id AND seen_at IS NOT NULL
                ) AS needs_calls,
            ${ALERTED_GUARDIANS} AS guardians,
            ${DEPARTURE_COLUMNS}
        FROM emergencies
        JOIN pickups ON pickups.id = emergencies.pickup_id
        JOIN schools ON schools.id = pickups.school_id
        JOIN students ON students.id = pickups.student_id
        JOIN fetchers ON fetchers.id = emergencies.fetcher_id
        JOIN users raiser ON raiser.id = emergencies.raised_by
        WHERE emergencies.has_alert AND ${filter}
        ORDER BY emergencies.raised_at DESC
    `);
}

export function listTodayEmergencies(context: Context, actor: Actor): Promise<EmergencyRow[]> {
    const filter = sql`emergencies.raised_at >= ${toInstant(actor.today, '00:00', actor.timezone)}
        AND emergencies.withdrawn_at IS NULL
        AND pickups.school_id = ${actor.schoolId} AND pickups.date = ${actor.today}`;
    return listEmergencies(context, filter);
}

export async function requireEmergency(
    context: Context,
    actor: Actor,
    emergencyId: string,
): Promise<EmergencyRow> {
    const filter = sql`emergencies.id = ${emergencyId} AND pickups.school_id = ${actor.schoolId}`;
    const [schoolEmergency] = await listEmergencies(context, filter);
    const emergency = requireFound(schoolEmergency, 'emergency pickup');
    assertUnrestricted(actor, [emergency.studentId]);
    return emergency;
}

/** Every change to an emergency holds its pickup's lock, so the result stays true until commit. */
export async function lockEmergency(
    transaction: Context,
    actor: Actor,
    emergencyId: string,
): Promise<EmergencyRow> {
    const { pickupId } = await requireEmergency(transaction, actor, emergencyId);
    await lockPickups(transaction, actor.schoolId, [pickupId]);
    return requireEmergency(transaction, actor, emergencyId);
}
