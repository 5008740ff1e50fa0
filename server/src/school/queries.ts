import type { SchoolDetails } from '../../../contract/school';
import type { School } from '../../../contract/session';
import type { Context } from '../context';
import { sql } from '../database/database';

type DatabaseContext = Pick<Context, 'database'>;

type NewSchool = Pick<School, 'name' | 'timezone' | 'dismissalTime' | 'weekdays'>;

export function insertSchool(
    { database }: DatabaseContext,
    { name, timezone, dismissalTime, weekdays }: NewSchool,
): Promise<School> {
    return database.queryOne(sql`
        INSERT INTO schools (name, timezone, dismissal_time, weekdays)
        VALUES (${name}, ${timezone}, ${dismissalTime}, ${weekdays})
        RETURNING *
    `);
}

export function findSchools({ database }: DatabaseContext, idOrName: string): Promise<School[]> {
    return database.query(sql`
        SELECT * FROM schools WHERE lower(${idOrName}) IN (id::text, lower(name)) ORDER BY id
    `);
}

export async function updateSchoolDetails(
    { database }: Context,
    schoolId: string,
    details: SchoolDetails,
): Promise<void> {
    await database.query(sql`
        UPDATE schools
        SET name = ${details.name}, timezone = ${details.timezone},
            dismissal_time = ${details.dismissalTime}, office_phone = ${details.officePhone},
            change_cutoff_time = ${details.changeCutoffTime},
            late_after_minutes = ${details.lateAfterMinutes}
        WHERE id = ${schoolId}
    `);
}

export async function updateWeekdays(
    { database }: Context,
    schoolId: string,
    weekdays: number[],
): Promise<void> {
    await database.query(sql`
        UPDATE schools SET weekdays = ${[...new Set(weekdays)].toSorted()} WHERE id = ${schoolId}
    `);
}

export async function listDatabaseTimezones({ database }: DatabaseContext): Promise<string[]> {
    const rows = await database.query<{ name: string }>(
        sql`SELECT name FROM pg_timezone_names ORDER BY name`,
    );
    return rows.map(({ name }) => name);
}

export async function hasPickupsInProgress(
    { database }: Context,
    schoolId: string,
    date: string,
): Promise<boolean> {
    const row = await database.queryFirst(sql`
        SELECT FROM pickups
        WHERE school_id = ${schoolId} AND date = ${date}
            AND status IN ('clocked_in', 'awaiting', 'verified', 'on_bus')
        LIMIT 1
    `);
    return row !== undefined;
}
