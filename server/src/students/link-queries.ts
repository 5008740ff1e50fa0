import type { GuardianLink, LinkedGuardian } from '../../../contract/students';
import type { Context } from '../context';
import { sql } from '../database/database';

export type LinkKey = Pick<GuardianLink, 'studentId' | 'guardianId'>;

export function listLinkedGuardians(
    { database }: Context,
    studentId: string,
): Promise<LinkedGuardian[]> {
    return database.query(sql`
        SELECT links.student_id, links.guardian_id, links.relation, links.is_primary AS "primary",
            users.name, users.email, users.phone, build_photo_url(users.photo_id) AS photo_url,
            users.auth_id IS NOT NULL AS has_joined,
            CASE
                WHEN NOT users.active THEN 'deactivated'
                WHEN access.may_collect THEN 'collects'
                WHEN NOT access.may_collect THEN 'view_only'
                ELSE 'barred'
            END AS access
        FROM guardian_links links
        JOIN users ON users.id = links.guardian_id AND users.erased_at IS NULL
        LEFT JOIN guardian_access access USING (student_id, guardian_id)
        WHERE links.student_id = ${studentId} AND links.unlinked_at IS NULL
        ORDER BY links.is_primary DESC, users.name
    `);
}

export async function clearPrimaryGuardian(
    { database }: Context,
    studentId: string,
): Promise<void> {
    await database.query(
        sql`UPDATE guardian_links SET is_primary = false WHERE student_id = ${studentId} AND is_primary`,
    );
}

export async function upsertLink(
    { database }: Context,
    { studentId, guardianId, relation, primary }: GuardianLink,
): Promise<void> {
    await database.query(sql`
        INSERT INTO guardian_links (student_id, guardian_id, relation, is_primary)
        VALUES (${studentId}, ${guardianId}, ${relation}, ${primary})
        ON CONFLICT (student_id, guardian_id) DO UPDATE
        SET relation = excluded.relation, is_primary = excluded.is_primary, source = 'office', unlinked_at = NULL
    `);
}

/** Returns nothing if the two were never linked. */
export function markUnlinked(
    { database, clock }: Context,
    { studentId, guardianId }: LinkKey,
): Promise<LinkKey | undefined> {
    return database.queryFirst(sql`
        UPDATE guardian_links
        SET unlinked_at = coalesce(unlinked_at, ${clock.now()}), is_primary = false, source = 'office'
        WHERE student_id = ${studentId} AND guardian_id = ${guardianId}
        RETURNING student_id, guardian_id
    `);
}
