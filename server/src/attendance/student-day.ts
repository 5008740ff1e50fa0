import type { StudentDay } from '../../../contract/student-day';
import type { Context } from '../context';
import { listCustodyWarnings } from '../custody/queries';
import { sql } from '../database/database';
import { requireFound } from '../http/errors';
import { listPickupEvents } from '../pickups/queries';
import type { Actor } from '../session/authenticate';

function findStudent(
    { database }: Context,
    { schoolId, today }: Actor,
    studentId: string,
): Promise<{ name: string; pickupId: string | null } | undefined> {
    return database.queryFirst(sql`
        SELECT name, (SELECT id FROM pickups WHERE student_id = students.id AND date = ${today}) AS pickup_id
        FROM students
        WHERE id = ${studentId} AND school_id = ${schoolId}
    `);
}

function listCollectors(
    { database }: Context,
    studentId: string,
    pickupId: string,
): Promise<StudentDay['collectors']> {
    return database.query(sql`
        SELECT collectors.holder_id AS id, coalesce(fetchers.name, users.name) AS name,
            build_photo_url(coalesce(fetchers.photo_id, users.photo_id)) AS photo_url,
            coalesce(fetchers.relation, (
                SELECT relation FROM guardian_access WHERE student_id = ${studentId} AND guardian_id = users.id
            )) AS relation
        FROM pickup_collectors collectors
        LEFT JOIN fetchers ON fetchers.id = collectors.holder_id
        LEFT JOIN users ON users.id = collectors.holder_id
        WHERE collectors.pickup_id = ${pickupId}
        ORDER BY fetchers.id NULLS LAST, users.name
    `);
}

function listGuardians({ database }: Context, studentId: string): Promise<StudentDay['guardians']> {
    return database.query(sql`
        SELECT users.id, users.name, users.phone, build_photo_url(users.photo_id) AS photo_url, access.relation
        FROM guardian_access access
        JOIN users ON users.id = access.guardian_id
        WHERE access.student_id = ${studentId}
        ORDER BY access.is_primary DESC, users.name
    `);
}

export async function getStudentDay(
    context: Context,
    actor: Actor,
    studentId: string,
): Promise<StudentDay> {
    const { name, pickupId } = requireFound(
        await findStudent(context, actor, studentId),
        'student',
    );
    return {
        studentName: name,
        custodyWarnings: await listCustodyWarnings(context, [studentId]),
        collectors: pickupId ? await listCollectors(context, studentId, pickupId) : [],
        guardians: await listGuardians(context, studentId),
        events: pickupId ? await listPickupEvents(context, [pickupId]) : [],
    };
}
