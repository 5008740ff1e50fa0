import type {
    AffectedPerson,
    CustodyRestriction,
    CustodyTarget,
    CustodyWarning,
    NewRestriction,
} from '../../../contract/custody';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Actor } from '../session/authenticate';

/** The restrictions in force, bars first. The caller has checked that the reader is staff. */
export function listCustodyWarnings(
    { database }: Context,
    studentIds: readonly string[],
): Promise<CustodyWarning[]> {
    return database.query(sql`
        SELECT id, student_id, kind, person_name, note
        FROM custody_restrictions
        WHERE student_id = ANY (${studentIds}) AND lifted_at IS NULL
        ORDER BY kind, created_at
    `);
}

export function listRestrictions(
    { database }: Context,
    studentId: string,
): Promise<CustodyRestriction[]> {
    return database.query(sql`
        SELECT custody.id, custody.student_id, custody.kind, custody.guardian_id, custody.person_name,
            custody.note, custody.created_at, custody.lifted_at,
            creator.name AS created_by_name, lifter.name AS lifted_by_name
        FROM custody_restrictions custody
        JOIN users creator ON creator.id = custody.created_by
        LEFT JOIN users lifter ON lifter.id = custody.lifted_by
        WHERE custody.student_id = ${studentId}
        ORDER BY custody.lifted_at DESC NULLS FIRST, custody.created_at DESC
    `);
}

export function listAffectedPeople(
    { database }: Context,
    { studentIds, guardianId, personName }: CustodyTarget,
): Promise<AffectedPerson[]> {
    return database.query(sql`
        WITH guardians AS (
            SELECT links.student_id, users.id, users.name, 'guardian' AS cause
            FROM guardian_links links
            JOIN users ON users.id = links.guardian_id
            WHERE links.student_id = ANY (${studentIds}) AND links.unlinked_at IS NULL
                AND (users.id = ${guardianId} OR is_name_match(split_name_words(${personName}), users.name_words))
        ), candidates AS (
            TABLE guardians
            UNION ALL
            SELECT access.student_id, fetchers.id, fetchers.name, CASE
                WHEN is_name_match(split_name_words(${personName}), fetchers.name_words) THEN 'fetcher'
                WHEN (access.student_id, access.guardian_id) IN (SELECT student_id, id FROM guardians)
                    THEN 'issued_fetcher'
            END
            FROM fetcher_access access
            JOIN fetchers ON fetchers.id = access.fetcher_id
            WHERE access.student_id = ANY (${studentIds})
            UNION ALL
            SELECT DISTINCT students.id, employee.id, employee.name, 'employee'
            FROM students
            JOIN users person ON person.school_id = students.school_id
            JOIN users employee ON employee.auth_id = person.auth_id AND employee.school_id = person.school_id
            WHERE students.id = ANY (${studentIds}) AND employee.role <> 'guardian' AND employee.active
                AND (person.id = ${guardianId} OR is_name_match(split_name_words(${personName}), person.name_words))
        )
        SELECT candidates.id AS person_id, candidates.name, candidates.cause,
            array_agg(students.name ORDER BY students.name) AS student_names
        FROM candidates
        JOIN students ON students.id = candidates.student_id
        WHERE candidates.cause IS NOT NULL
        GROUP BY candidates.id, candidates.name, candidates.cause
        ORDER BY array_position('{guardian,fetcher,issued_fetcher,employee}', candidates.cause), candidates.name
    `);
}

/** Records who matches now, so that a rename which commits at the same moment changes nothing. */
export async function insertRestrictions(
    { database, clock }: Context,
    actor: Actor,
    { studentIds, kind, guardianId, personName, note }: NewRestriction,
): Promise<void> {
    const isMatch = sql`
        school_id = ${actor.schoolId} AND is_name_match(split_name_words(${personName}), name_words)
    `;
    await database.query(sql`
        INSERT INTO custody_restrictions
            (student_id, kind, guardian_id, person_name, note, created_by, created_at, matched_ids)
        SELECT students.id, ${kind}, ${guardianId}, ${personName}, ${note}, ${actor.userId}, ${clock.now()},
            ARRAY(
                SELECT id FROM users WHERE ${isMatch}
                UNION ALL
                SELECT id FROM fetchers WHERE ${isMatch}
                    AND id IN (SELECT fetcher_id FROM fetcher_approvals WHERE student_id = ANY (${studentIds}))
            )
        FROM students
        WHERE students.id = ANY (${studentIds}) AND NOT EXISTS (
            SELECT FROM custody_restrictions
            WHERE student_id = students.id AND lifted_at IS NULL AND kind = ${kind}
                AND guardian_id IS NOT DISTINCT FROM ${guardianId}
                AND person_name = ${personName} AND note = ${note}
        )
    `);
}

export function findRestriction(
    { database }: Context,
    schoolId: string,
    restrictionId: string,
): Promise<{ studentId: string } | undefined> {
    return database.queryFirst(sql`
        SELECT custody.student_id
        FROM custody_restrictions custody
        JOIN students ON students.id = custody.student_id
        WHERE custody.id = ${restrictionId} AND students.school_id = ${schoolId}
    `);
}

export async function markRestrictionLifted(
    { database, clock }: Context,
    actor: Actor,
    restrictionId: string,
): Promise<void> {
    await database.query(sql`
        UPDATE custody_restrictions SET lifted_by = ${actor.userId}, lifted_at = ${clock.now()}
        WHERE id = ${restrictionId} AND lifted_at IS NULL
    `);
}
