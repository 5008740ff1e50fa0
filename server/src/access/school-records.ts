import { raw } from 'sql-template-tag';
import { ApiError } from '../../../contract/errors';
import type { Role } from '../../../contract/roles';
import type { Context } from '../context';
import { sql } from '../database/database';

const SUBJECT_BY_TABLE = {
    students: 'student',
    classes: 'class',
    teams: 'team',
    routes: 'route',
    pickups: 'pickup',
} as const;

function assertAllFound(rows: unknown[], ids: readonly string[], subject: string): void {
    if (rows.length < new Set(ids).size) {
        throw new ApiError('not_found', `This ${subject} was not found.`);
    }
}

/** Answers 404 unless every id in `ids` is a row of `table` in this school. */
export async function requireSchoolRecords(
    { database }: Context,
    schoolId: string,
    table: keyof typeof SUBJECT_BY_TABLE,
    ids: readonly string[],
): Promise<void> {
    const rows = await database.query(sql`
        SELECT id FROM ${raw(table)} WHERE id = ANY (${ids}) AND school_id = ${schoolId}
    `);
    assertAllFound(rows, ids, SUBJECT_BY_TABLE[table]);
}

/** Answers 404 unless every id in `userIds` is an active user of this school in one of `roles`. */
export async function requireSchoolUsers(
    { database }: Context,
    schoolId: string,
    roles: readonly Role[],
    userIds: readonly string[],
): Promise<void> {
    const rows = await database.query(sql`
        SELECT id FROM users
        WHERE id = ANY (${userIds}) AND school_id = ${schoolId} AND role = ANY (${roles}) AND active
    `);
    assertAllFound(rows, userIds, 'person');
}
