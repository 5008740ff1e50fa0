import type { PickupMode } from '../../../contract/pickups';
import type { PlanChange } from '../../../contract/plans';
import type { Context } from '../context';
import { sql } from '../database/database';
import { notifyGuardians } from '../notifications/send';
import type { Authority } from './authority';
import {
    formatAttribution,
    formatChangeSummary,
    type ChangeKind,
    type ChangeRow,
} from './change-text';

const MAX_LISTED_COUNT = 100;

export type ChangeEntry = {
    kind: ChangeKind;
    date?: string;
    weekdays?: number[];
    mode?: PickupMode | null;
    fetcherId?: string | null;
    hasClub?: boolean;
};

type Author = Pick<Authority, 'actor' | 'guardianId'>;

/** Selects a `ChangeRow` from a relation named `changes`. Names are joined, so erasure reaches them. */
const SELECT_CHANGE_ROWS = sql`
    SELECT changes.*, students.name AS student_name, fetchers.name AS fetcher_name,
        guardians.name AS guardian_name,
        CASE WHEN actors.id <> guardians.id THEN actors.name END AS admin_name
    FROM changes
    JOIN students ON students.id = changes.student_id
    JOIN users guardians ON guardians.id = changes.guardian_id
    JOIN users actors ON actors.id = changes.created_by
    LEFT JOIN fetchers ON fetchers.id = changes.fetcher_id
    ORDER BY changes.id DESC`;

export function recordChange(
    { database, clock }: Context,
    { actor, guardianId }: Author,
    studentIds: string[],
    { kind, date, weekdays = [], mode, fetcherId, hasClub = false }: ChangeEntry,
): Promise<ChangeRow[]> {
    return database.query(sql`
        WITH changes AS (
            INSERT INTO plan_changes (student_id, kind, date, weekdays, mode, fetcher_id, has_club,
                guardian_id, created_by, created_at)
            SELECT unnest(${studentIds}::uuid[]), ${kind}, ${date}, ${weekdays}, ${mode}, ${fetcherId},
                ${hasClub}, ${guardianId}, ${actor.userId}, ${clock.now()}
            RETURNING *
        )
        ${SELECT_CHANGE_ROWS}
    `);
}

/** Records the change, and tells each guardian who may collect, except the one who made it. */
export async function recordAndNotify(
    transaction: Context,
    author: Author,
    studentIds: string[],
    entry: ChangeEntry,
): Promise<void> {
    for (const row of await recordChange(transaction, author, studentIds, entry)) {
        const body = `${formatChangeSummary(row)} ${formatAttribution(row)}`;
        await notifyGuardians(
            transaction,
            { kind: 'plan_change', studentId: row.studentId, body },
            { excludedUserId: author.actor.userId },
        );
    }
}

export async function listPlanChanges(
    { database }: Context,
    studentId: string,
): Promise<PlanChange[]> {
    const rows = await database.query<ChangeRow>(sql`
        WITH changes AS (
            SELECT * FROM plan_changes WHERE student_id = ${studentId} ORDER BY id DESC LIMIT ${MAX_LISTED_COUNT}
        )
        ${SELECT_CHANGE_ROWS}
    `);
    return rows.map((row) => ({
        ...row,
        summary: formatChangeSummary(row),
        attribution: formatAttribution(row),
    }));
}
