import type { RosterRow } from '../../../contract/attendance';
import { redactRestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { emptySql, sql } from '../database/database';
import { PICKUP_ROWS } from '../pickups/queries';
import type { Actor } from '../session/authenticate';

/** Today's rows for `studentIds`, or for the whole school. */
export async function listRosterRows(
    { database }: Context,
    actor: Actor,
    studentIds?: readonly string[],
): Promise<RosterRow[]> {
    const rows = await database.query<RosterRow>(sql`
        SELECT pickups.*, build_photo_url(students.photo_id) AS photo_url, classes.label AS class_label,
            teams.name AS team_name, teams.gate, routes.name AS route_name,
            EXISTS (
                SELECT FROM custody_restrictions WHERE student_id = students.id AND lifted_at IS NULL
            ) AS has_custody_warning
        FROM ${PICKUP_ROWS} pickups
        JOIN students ON students.id = pickups.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        LEFT JOIN teams ON teams.id = coalesce(students.team_id, classes.team_id)
        LEFT JOIN routes ON routes.id = pickups.route_id
        WHERE pickups.school_id = ${actor.schoolId} AND pickups.date = ${actor.today}
            ${studentIds ? sql`AND pickups.student_id = ANY (${studentIds})` : emptySql}
        ORDER BY students.name, students.id
    `);
    return redactRestricted(actor, rows);
}

export async function listOwnClassLabels({ database }: Context, userId: string): Promise<string[]> {
    const classes = await database.query<{ label: string }>(sql`
        SELECT label FROM classes JOIN class_teachers ON class_id = classes.id WHERE user_id = ${userId}
    `);
    return classes.map(({ label }) => label);
}
