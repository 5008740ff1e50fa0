import type { Team, TeamForm, TeamStaffing } from '../../../contract/teams';
import { CLASS_ORDER } from '../classes/queries';
import type { Context } from '../context';
import { sql } from '../database/database';

export function listTeams({ database }: Context, schoolId: string): Promise<Team[]> {
    return database.query(sql`
        SELECT id, school_id, name, gate, lead_id,
            ARRAY(SELECT user_id FROM team_members WHERE team_id = teams.id ORDER BY user_id) AS member_ids,
            to_json(ARRAY(
                SELECT json_build_object('id', users.id, 'name', users.name)
                FROM team_members JOIN users ON users.id = team_members.user_id
                WHERE team_members.team_id = teams.id
                ORDER BY users.name
            )) AS members,
            to_json(ARRAY(
                SELECT json_build_object('id', id, 'label', label)
                FROM classes WHERE school_id = teams.school_id AND team_id = teams.id
                ORDER BY ${CLASS_ORDER}
            )) AS classes,
            to_json(ARRAY(
                SELECT json_build_object('id', id, 'name', name)
                FROM students WHERE team_id = teams.id AND withdrawn_at IS NULL
                ORDER BY name
            )) AS students
        FROM teams
        WHERE school_id = ${schoolId}
        ORDER BY lower(name), id
    `);
}

export function findTeamLead(
    { database }: Context,
    schoolId: string,
    teamId: string,
): Promise<Pick<Team, 'leadId'> | undefined> {
    return database.queryFirst(
        sql`SELECT lead_id FROM teams WHERE id = ${teamId} AND school_id = ${schoolId}`,
    );
}

/** Returns nothing if `teamId` belongs to another school. */
export function upsertTeam(
    { database }: Context,
    schoolId: string,
    { teamId, name, gate, leadId }: TeamForm,
): Promise<{ id: string } | undefined> {
    return database.queryFirst(sql`
        INSERT INTO teams (id, school_id, name, gate, lead_id)
        VALUES (${teamId}, ${schoolId}, ${name}, ${gate}, ${leadId})
        ON CONFLICT (id) DO UPDATE SET name = excluded.name, gate = excluded.gate, lead_id = excluded.lead_id
        WHERE teams.school_id = excluded.school_id
        RETURNING id
    `);
}

export async function replaceStaffing(
    { database }: Context,
    { teamId, gate, memberIds }: TeamStaffing,
): Promise<void> {
    await database.query(sql`
        WITH updated AS (UPDATE teams SET gate = ${gate} WHERE id = ${teamId}),
        removed AS (DELETE FROM team_members WHERE team_id = ${teamId} AND user_id <> ALL (${memberIds}))
        INSERT INTO team_members (team_id, user_id)
        SELECT ${teamId}, unnest(${memberIds}::uuid[])
        ON CONFLICT DO NOTHING
    `);
}

export async function replaceAssignments(
    { database }: Context,
    { teamId, classIds, studentIds }: TeamForm,
): Promise<void> {
    await database.query(sql`
        WITH updated_classes AS (
            UPDATE classes SET team_id = CASE WHEN id = ANY (${classIds}) THEN ${teamId}::uuid END
            WHERE id = ANY (${classIds}) OR team_id = ${teamId}
        )
        UPDATE students SET team_id = CASE WHEN id = ANY (${studentIds}) THEN ${teamId}::uuid END
        WHERE id = ANY (${studentIds}) OR team_id = ${teamId}
    `);
}

/** Students who are on the team singly or through their class. */
export async function listTeamStudentIds(
    { database }: Context,
    schoolId: string,
    teamId: string,
): Promise<string[]> {
    const students = await database.query<{ id: string }>(sql`
        SELECT students.id
        FROM students
        LEFT JOIN classes ON classes.id = students.class_id
        WHERE students.school_id = ${schoolId} AND coalesce(students.team_id, classes.team_id) = ${teamId}
    `);
    return students.map(({ id }) => id);
}

export async function deleteTeamRow({ database }: Context, teamId: string): Promise<void> {
    await database.query(sql`DELETE FROM teams WHERE id = ${teamId}`);
}
