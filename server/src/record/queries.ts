import type {
    DateRange,
    FailedAttempt,
    RecordedEmergency,
    RecordRow,
} from '../../../contract/record';
import { addDays, toInstant } from '../../../contract/school-time';
import type { Context } from '../context';
import { emptySql, sql, type Sql } from '../database/database';
import type { Actor } from '../session/authenticate';

export type RecordFilter = DateRange & { studentId?: string };

export async function findStudentName(
    { database }: Context,
    schoolId: string,
    studentId: string,
): Promise<string | undefined> {
    const student = await database.queryFirst<{ name: string }>(sql`
        SELECT name FROM students WHERE id = ${studentId} AND school_id = ${schoolId}
    `);
    return student?.name;
}

/** A gate release has a row in `releases`. A boarding or a walker's sign-out is on the pickup alone. */
export function listRecordRows(
    { database }: Context,
    schoolId: string,
    { fromDate, toDate, studentId }: RecordFilter,
): Promise<RecordRow[]> {
    return database.query(sql`
        SELECT pickups.id, pickups.student_id, pickups.date, pickups.status, pickups.outcome,
            pickups.released_at, students.name AS student_name, classes.label AS class_label,
            hand_over.method, releases.gate,
            coalesce(releases.collector_name, CASE WHEN hand_over.method = 'bus' THEN releaser.name END)
                AS collector_name,
            coalesce(releases.collector_relation, CASE WHEN hand_over.method = 'bus' THEN routes.name END)
                AS collector_relation,
            CASE WHEN hand_over.method IS NOT NULL THEN authority.name END AS authorised_by_name,
            releases.is_restricted IS TRUE AS is_restricted_release,
            releaser.name AS released_by_name
        FROM pickups
        JOIN students ON students.id = pickups.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        LEFT JOIN routes ON routes.id = pickups.route_id
        LEFT JOIN releases ON releases.pickup_id = pickups.id AND releases.undone_at IS NULL
        LEFT JOIN users authority ON authority.id = coalesce(releases.authorised_by, pickups.authorised_by)
        LEFT JOIN users releaser ON releaser.id = coalesce(releases.released_by, pickups.released_by)
        CROSS JOIN LATERAL (
            SELECT CASE
                WHEN pickups.released_at IS NULL THEN NULL
                WHEN releases.id IS NOT NULL THEN releases.method
                WHEN pickups.outcome = 'walked_home' THEN 'walk'
                ELSE 'bus'
            END AS method
        ) hand_over
        WHERE pickups.school_id = ${schoolId} AND pickups.date BETWEEN ${fromDate} AND ${toDate}
            ${studentId ? sql`AND pickups.student_id = ${studentId}` : emptySql}
        ORDER BY pickups.date, students.name
    `);
}

function selectFailedAttempts(filter: Sql): Sql {
    return sql`
        SELECT attempts.id, attempts.pickup_id, attempts.staff_id, users.name AS staff_name,
            attempts.method, attempts.success, attempts.refusal, attempts.at
        FROM verification_attempts attempts
        JOIN users ON users.id = attempts.staff_id
        WHERE NOT attempts.success AND ${filter}
        ORDER BY attempts.at
    `;
}

export function listFailedAttempts(
    { database }: Context,
    pickupIds: string[],
): Promise<FailedAttempt[]> {
    return database.query(selectFailedAttempts(sql`attempts.pickup_id = ANY (${pickupIds})`));
}

export function listUnattributedAttempts(
    { database }: Context,
    { schoolId, timezone }: Actor,
    date: string,
): Promise<FailedAttempt[]> {
    const dayStart = toInstant(date, '00:00', timezone);
    const dayEnd = toInstant(addDays(date, 1), '00:00', timezone);
    return database.query(
        selectFailedAttempts(sql`
            attempts.pickup_id IS NULL AND users.school_id = ${schoolId} AND users.role <> 'guardian'
            AND attempts.at >= ${dayStart} AND attempts.at < ${dayEnd}
        `),
    );
}

export function listEmergencies(
    { database }: Context,
    pickupId: string,
): Promise<RecordedEmergency[]> {
    return database.query(sql`
        SELECT emergencies.id, fetchers.name AS fetcher_name, emergencies.reason,
            users.name AS raised_by_name, emergencies.raised_at, emergencies.withdrawn_at
        FROM emergencies
        JOIN fetchers ON fetchers.id = emergencies.fetcher_id
        JOIN users ON users.id = emergencies.raised_by
        WHERE emergencies.pickup_id = ${pickupId} AND NOT EXISTS (
            SELECT FROM releases
            WHERE pickup_id = emergencies.pickup_id AND method = 'paper' AND holder_id = fetchers.id
        )
        ORDER BY emergencies.raised_at
    `);
}

/** Who entered the pickup's arrangement, if not the guardian on whose authority it was made. */
export async function findPlanAuthorName(
    { database }: Context,
    pickupId: string,
): Promise<string | null> {
    const author = await database.queryFirst<{ name: string }>(sql`
        SELECT users.name
        FROM pickups
        JOIN arrangements USING (student_id, date)
        JOIN users ON users.id = arrangements.created_by AND users.id <> arrangements.guardian_id
        WHERE pickups.id = ${pickupId} AND pickups.plan_source = 'arrangement' AND arrangements.state = 'active'
    `);
    return author?.name ?? null;
}
