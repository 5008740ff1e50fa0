import { ApiError } from '../../../contract/errors';
import type { Pickup } from '../../../contract/pickups';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Actor } from '../session/authenticate';

/** True when the actor is at work, and a custody restriction on this student names them. */
export function isRestricted({ restrictedStudentIds }: Actor, studentId: string): boolean {
    return restrictedStudentIds.includes(studentId);
}

export function isRestrictedInSchool({ restrictedStudentIds }: Actor): boolean {
    return restrictedStudentIds.length > 0;
}

export function assertUnrestricted(actor: Actor, studentIds: readonly string[]): void {
    if (studentIds.some((studentId) => isRestricted(actor, studentId))) {
        throw new ApiError(
            'forbidden',
            'This involves a child whose custody restriction names you, so a colleague must do it.',
        );
    }
}

/**
 * For a request that covers every student, such as an export, or that could evade a restriction
 * through a second sign-in or a second record of the child.
 */
export function assertUnrestrictedInSchool(actor: Actor): void {
    if (isRestrictedInSchool(actor)) {
        throw new ApiError(
            'forbidden',
            'A custody restriction names you, so another admin must do this.',
        );
    }
}

export function omitRestricted<Row extends { studentId: string }>(
    actor: Actor,
    rows: Row[],
): Row[] {
    return rows.filter(({ studentId }) => !isRestricted(actor, studentId));
}

/** For a list that must count every child: the pickup stays, without who collects. */
export function redactRestricted<Row extends Pickup>(actor: Actor, pickups: Row[]): Row[] {
    return pickups.map((pickup) =>
        isRestricted(actor, pickup.studentId)
            ? { ...pickup, collectorName: null, fetcherId: null, emergencyReason: null }
            : pickup,
    );
}

/**
 * The users whose contact details the actor must not get: the guardians of the actor's restricted
 * students, in every role that they have at the school.
 */
export async function listWithheldUserIds({ database }: Context, actor: Actor): Promise<string[]> {
    if (!isRestrictedInSchool(actor)) return [];
    const users = await database.query<{ id: string }>(sql`
        SELECT users.id
        FROM guardian_links links
        JOIN users guardians ON guardians.id = links.guardian_id
        JOIN users ON users.school_id = guardians.school_id
            AND (users.id = guardians.id OR users.auth_id = guardians.auth_id OR users.email = guardians.email)
        WHERE links.student_id = ANY (${actor.restrictedStudentIds}) AND links.unlinked_at IS NULL
            AND users.id <> ${actor.userId}
    `);
    return users.map(({ id }) => id);
}
