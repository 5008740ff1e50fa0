import { MODE_BY_FETCHER_KIND, type Fetcher, type FetcherKind } from '../../../contract/fetchers';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Authority } from '../plans/authority';
import { queryStudentIds } from '../plans/family-queries';

export type FetcherInput = {
    fetcherId: string;
    name: string;
    relation: string;
    kind: FetcherKind;
    studentIds: string[];
};

export type FetcherRow = Pick<FetcherInput, 'name' | 'relation' | 'kind'> & {
    photoId: string | null;
};

/** Approved fetchers and cabs that a plan may name. `studentIds` of each is a subset of the argument. */
export function listApprovedFetchers(
    { database }: Context,
    studentIds: string[],
): Promise<Fetcher[]> {
    return database.query(sql`
        SELECT fetchers.id, fetchers.guardian_id, users.name AS guardian_name, fetchers.name,
            fetchers.relation, fetchers.kind, build_photo_url(fetchers.photo_id) AS photo_url,
            fetchers.active, array_agg(access.student_id) AS student_ids
        FROM fetcher_access access
        JOIN fetchers ON fetchers.id = access.fetcher_id AND fetchers.kind <> 'one_time'
        JOIN users ON users.id = fetchers.guardian_id
        WHERE access.student_id = ANY (${studentIds})
        GROUP BY fetchers.id, users.id
        ORDER BY fetchers.kind, fetchers.name
    `);
}

export function lockOwnFetcher(
    { database }: Context,
    guardianId: string,
    fetcherId: string,
): Promise<FetcherRow | undefined> {
    return database.queryFirst(sql`
        SELECT name, relation, kind, photo_id FROM fetchers WHERE id = ${fetcherId} AND guardian_id = ${guardianId}
        FOR NO KEY UPDATE
    `);
}

/** Returns nothing if the id is another guardian's, was removed, or would change to or from one-time. */
export function upsertFetcher(
    { database, clock }: Context,
    { actor, guardianId }: Authority,
    { fetcherId, name, relation, kind }: FetcherInput,
): Promise<{ id: string } | undefined> {
    return database.queryFirst(sql`
        INSERT INTO fetchers (id, school_id, guardian_id, name, relation, kind, created_by, created_at)
        VALUES (${fetcherId}, ${actor.schoolId}, ${guardianId}, ${name}, ${relation}, ${kind},
            ${actor.userId}, ${clock.now()})
        ON CONFLICT (id) DO UPDATE SET name = excluded.name, relation = excluded.relation, kind = excluded.kind
        WHERE fetchers.guardian_id = excluded.guardian_id AND fetchers.active
            AND (fetchers.kind = 'one_time') = (excluded.kind = 'one_time')
        RETURNING id
    `);
}

export async function deactivateFetcher({ database }: Context, fetcherId: string): Promise<void> {
    await database.query(sql`UPDATE fetchers SET active = false WHERE id = ${fetcherId}`);
}

/** Returns the students who are newly approved. */
export function insertApprovals(
    context: Context,
    { fetcherId, studentIds }: FetcherInput,
): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`
        INSERT INTO fetcher_approvals (fetcher_id, student_id)
        SELECT ${fetcherId}, unnest(${studentIds}::uuid[])
        ON CONFLICT DO NOTHING
        RETURNING student_id
    `,
    );
}

export async function deleteApprovals(
    { database }: Context,
    fetcherId: string,
    studentIds: string[],
): Promise<void> {
    await database.query(sql`
        DELETE FROM fetcher_approvals WHERE fetcher_id = ${fetcherId} AND student_id = ANY (${studentIds})
    `);
}

/** Includes approvals that have lapsed. */
export function listApprovedStudentIds(context: Context, fetcherId: string): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`SELECT student_id FROM fetcher_approvals WHERE fetcher_id = ${fetcherId}`,
    );
}

export function listAccessibleStudentIds(context: Context, fetcherId: string): Promise<string[]> {
    return queryStudentIds(
        context,
        sql`SELECT student_id FROM fetcher_access WHERE fetcher_id = ${fetcherId}`,
    );
}

/** Keeps the mode of the plans that name a fetcher in line with the fetcher's kind. */
export async function updatePlanModes(
    { database }: Context,
    { fetcherId, kind }: FetcherInput,
    firstDate: string,
): Promise<void> {
    const mode = MODE_BY_FETCHER_KIND[kind];
    await database.query(sql`
        WITH weekly AS (UPDATE weekly_plans SET mode = ${mode} WHERE fetcher_id = ${fetcherId})
        UPDATE arrangements SET mode = ${mode} WHERE fetcher_id = ${fetcherId} AND date >= ${firstDate}
    `);
}

/** Revokes the fetcher's passes from `firstDate` on, except for dates on which a plan still names them. */
export async function revokeUnplannedPasses(
    { database, clock }: Context,
    fetcherId: string,
    firstDate: string,
): Promise<void> {
    await database.query(sql`
        UPDATE passes SET revoked_at = ${clock.now()}
        WHERE holder_id = ${fetcherId} AND date >= ${firstDate} AND revoked_at IS NULL AND NOT EXISTS (
            SELECT FROM fetcher_approvals approvals, resolve_plan(approvals.student_id, passes.date) plan
            WHERE approvals.fetcher_id = passes.holder_id AND plan.fetcher_id = passes.holder_id
        )
    `);
}
