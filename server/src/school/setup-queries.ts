import type { OptionalSetupStep, SetupStatus } from '../../../contract/school';
import type { Context } from '../context';
import { sql } from '../database/database';

/** Looks guardians up for each student, because a join planned on stale statistics is cubic. */
export function getSetupStatus({ database }: Context, schoolId: string): Promise<SetupStatus> {
    return database.queryOne(sql`
        WITH enrolled AS (
            SELECT id FROM students WHERE school_id = ${schoolId} AND withdrawn_at IS NULL
        ),
        guardian_ids AS MATERIALIZED (
            SELECT DISTINCT unnest(ARRAY(SELECT guardian_id FROM guardian_access WHERE student_id = enrolled.id)) AS id
            FROM enrolled
        ),
        guardians AS (
            SELECT (SELECT auth_id IS NOT NULL FROM users WHERE id = guardian_ids.id)
                OR EXISTS (SELECT FROM invites WHERE user_id = guardian_ids.id) AS is_invited
            FROM guardian_ids
        )
        SELECT
            office_phone IS NOT NULL AS has_office_phone,
            (SELECT count(*) FROM calendar_days WHERE school_id = schools.id) AS calendar_day_count,
            (SELECT count(*) FROM enrolled) AS student_count,
            (
                SELECT count(DISTINCT teams.id)
                FROM teams
                JOIN team_members ON team_members.team_id = teams.id
                JOIN users ON users.id = team_members.user_id AND users.active
                WHERE teams.school_id = schools.id
            ) AS staffed_team_count,
            (SELECT count(*) FROM routes WHERE school_id = schools.id AND deleted_at IS NULL) AS route_count,
            (SELECT count(*) FROM guardians) AS guardian_count,
            (SELECT count(*) FROM guardians WHERE is_invited) AS invited_guardian_count,
            ARRAY(SELECT step FROM skipped_setup_steps WHERE school_id = schools.id) AS skipped_steps
        FROM schools
        WHERE id = ${schoolId}
    `);
}

export async function insertSkippedStep(
    { database }: Context,
    schoolId: string,
    step: OptionalSetupStep,
): Promise<void> {
    await database.query(sql`
        INSERT INTO skipped_setup_steps (school_id, step) VALUES (${schoolId}, ${step})
        ON CONFLICT DO NOTHING
    `);
}
