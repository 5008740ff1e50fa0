import type { PaperRow, PaperTeamMember } from '../../../contract/paper';
import { PAPER_RELEASE_REASON } from '../../../contract/pickups';
import { CLASS_ORDER } from '../classes/queries';
import type { Context } from '../context';
import { sql } from '../database/database';
import { PICKUP_ROWS } from '../pickups/queries';

/** `userId` is the admin who enters the hand-over. */
type PaperCollector = { pickupId: string; fetcherId: string; userId: string };

export function listPaperRows(
    { database }: Context,
    schoolId: string,
    scope: { date: string } | { pickupId: string },
): Promise<PaperRow[]> {
    return database.query(sql`
        SELECT pickups.*, classes.label AS class_label,
            ARRAY(
                SELECT coalesce(
                    (
                        SELECT json_build_object('name', name, 'relation', links.relation, 'phone', phone)
                        FROM users JOIN guardian_links links ON links.guardian_id = users.id
                        WHERE users.id = collectors.holder_id AND links.student_id = pickups.student_id
                    ),
                    (
                        SELECT json_build_object('name', name, 'relation', relation, 'phone', NULL)
                        FROM fetchers WHERE id = collectors.holder_id
                    )
                )
                FROM pickup_collectors collectors
                WHERE collectors.pickup_id = pickups.id
            ) AS collectors,
            ARRAY(
                SELECT person_name FROM custody_restrictions
                WHERE student_id = pickups.student_id AND lifted_at IS NULL
            ) AS restricted_names
        FROM ${PICKUP_ROWS} pickups
        JOIN students ON students.id = pickups.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        WHERE pickups.school_id = ${schoolId}
            AND ${'date' in scope ? sql`pickups.date = ${scope.date}` : sql`pickups.id = ${scope.pickupId}`}
        ORDER BY ${CLASS_ORDER}, students.name
    `);
}

/** A member of several teams is listed with all of their gates. */
export function listTeamMembers(
    { database }: Context,
    schoolId: string,
): Promise<PaperTeamMember[]> {
    return database.query(sql`
        SELECT users.id, users.name, string_agg(DISTINCT teams.gate, ' or ') AS gate
        FROM teams
        JOIN team_members ON team_members.team_id = teams.id
        JOIN users ON users.id = team_members.user_id AND users.active
        WHERE teams.school_id = ${schoolId}
        GROUP BY users.id
        ORDER BY users.name
    `);
}

export function withdrawOpenEmergency(
    { database, clock }: Context,
    pickupId: string,
    userId: string,
): Promise<{ id: string } | undefined> {
    return database.queryFirst(sql`
        UPDATE emergencies SET withdrawn_by = ${userId}, withdrawn_at = ${clock.now()}, follow_up_at = NULL
        WHERE pickup_id = ${pickupId} AND withdrawn_at IS NULL
        RETURNING id
    `);
}

export async function restoreEmergency({ database }: Context, emergencyId: string): Promise<void> {
    await database.query(sql`
        UPDATE emergencies SET withdrawn_by = NULL, withdrawn_at = NULL WHERE id = ${emergencyId}
    `);
}

export async function insertPaperEmergency(
    { database, clock }: Context,
    { pickupId, fetcherId, userId }: PaperCollector,
): Promise<void> {
    await database.query(sql`
        INSERT INTO emergencies (pickup_id, fetcher_id, reason, raised_by, raised_at)
        VALUES (${pickupId}, ${fetcherId}, ${PAPER_RELEASE_REASON}, ${userId}, ${clock.now()})
    `);
}

export async function isFetcherRestricted(
    { database }: Context,
    fetcherId: string,
): Promise<boolean> {
    return !(await database.queryFirst(
        sql`SELECT fetcher_id FROM fetcher_access WHERE fetcher_id = ${fetcherId}`,
    ));
}

/** Sets the plan that `replanPickups` refuses to, since it never chooses a restricted fetcher. */
export async function assignRestrictedFetcher(
    { database }: Context,
    { pickupId, fetcherId, userId }: PaperCollector,
): Promise<void> {
    await database.query(sql`
        UPDATE pickups
        SET plan_source = 'emergency', mode = 'one_time', fetcher_id = ${fetcherId},
            authorised_by = ${userId}, route_id = NULL
        WHERE id = ${pickupId}
    `);
}

/** Copies the collector, authority and time from the pickup that has just been released. */
export async function insertPaperRelease(
    { database }: Context,
    pickupId: string,
    teamMember: PaperTeamMember,
    isRestricted: boolean,
): Promise<void> {
    await database.query(sql`
        INSERT INTO releases (pickup_id, method, holder_id, collector_name, collector_relation,
            authorised_by, gate, released_by, released_at, is_restricted)
        SELECT pickups.id, 'paper', fetchers.id, fetchers.name, fetchers.relation,
            pickups.authorised_by, ${teamMember.gate}, ${teamMember.id}, pickups.released_at, ${isRestricted}
        FROM pickups JOIN fetchers ON fetchers.id = pickups.fetcher_id
        WHERE pickups.id = ${pickupId}
    `);
}
