import { raw } from 'sql-template-tag';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Actor } from '../session/authenticate';

export type PhotoOwner = { table: 'students' | 'users' | 'fetchers'; id: string };

export function insertPhoto(
    { database, clock }: Context,
    uploader: Actor,
    jpeg: Buffer,
): Promise<{ photoId: string }> {
    return database.queryOne(sql`
        INSERT INTO photos (school_id, uploaded_by, jpeg, created_at)
        VALUES (${uploader.schoolId}, ${uploader.userId}, ${jpeg}, ${clock.now()})
        RETURNING id AS photo_id
    `);
}

export function lockPhotoOwner(
    { database }: Context,
    { table, id }: PhotoOwner,
): Promise<{ schoolId: string; photoId: string | null }> {
    return database.queryOne(
        sql`SELECT school_id, photo_id FROM ${raw(table)} WHERE id = ${id} FOR NO KEY UPDATE`,
    );
}

/** Returns nothing unless the account `authId` uploaded the photo and it is still unattached. */
export function markPhotoAttached(
    { database, clock }: Context,
    { photoId, authId, schoolId }: { photoId: string; authId: string; schoolId: string },
): Promise<{ id: string } | undefined> {
    return database.queryFirst(sql`
        UPDATE photos SET attached_at = ${clock.now()}, school_id = ${schoolId}
        WHERE id = ${photoId}
            AND attached_at IS NULL
            AND uploaded_by IN (SELECT id FROM users WHERE auth_id = ${authId})
        RETURNING id
    `);
}

export async function setOwnerPhoto(
    { database }: Context,
    { table, id }: PhotoOwner,
    photoId: string | null,
): Promise<void> {
    await database.query(sql`UPDATE ${raw(table)} SET photo_id = ${photoId} WHERE id = ${id}`);
}

export async function deletePhoto({ database }: Context, photoId: string): Promise<void> {
    await database.query(sql`DELETE FROM photos WHERE id = ${photoId}`);
}

export async function deleteAbandonedPhotos({ database, clock }: Context): Promise<void> {
    await database.query(sql`
        DELETE FROM photos
        WHERE attached_at IS NULL AND created_at < ${clock.now()}::timestamptz - interval '1 day'
    `);
}
