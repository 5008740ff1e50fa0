import type { Context } from '../context';
import { sql } from '../database/database';
import { ERASED_FETCHER_NAME, ERASED_NAME_BY_ROLE, type ErasureSubject } from './subject';

/** Also deletes the alerts by which others heard of the subject's messages and join requests. */
async function deleteNotifications(
    { database }: Context,
    { id, name, schoolId }: ErasureSubject,
): Promise<void> {
    await database.query(sql`DELETE FROM notifications WHERE user_id = ${id}`);
    await database.query(sql`
        WITH own_threads AS (
            SELECT * FROM threads WHERE id IN (SELECT thread_id FROM messages WHERE sender_id = ${id})
        )
        DELETE FROM notifications
        WHERE user_id = ANY (ARRAY(
                SELECT unnest(ARRAY[guardian_id, peer_id]) FROM own_threads
                UNION SELECT id FROM users WHERE school_id = ${schoolId} AND role <> 'guardian'
            ))
            AND CASE kind
                WHEN 'join_request' THEN subject_id = ${id}
                WHEN 'message' THEN subject_id IN (SELECT id FROM own_threads) AND body ^@ ANY (
                    ${name}::text || ARRAY(SELECT name FROM former_names WHERE user_id = ${id} AND NOT is_fetcher)
                )
            END
    `);
}

/** A guardian's threads with the school go whole. In any other, the other side keeps their messages. */
async function deleteMessages({ database }: Context, { id }: ErasureSubject): Promise<void> {
    await database.query(sql`DELETE FROM threads WHERE guardian_id = ${id} AND kind <> 'guardian'`);
    await database.query(sql`DELETE FROM messages WHERE sender_id = ${id}`);
}

async function deletePhotos({ database }: Context, { id }: ErasureSubject): Promise<void> {
    await database.query(sql`
        DELETE FROM photos WHERE id IN (
            SELECT photo_id FROM users WHERE id = ${id}
            UNION SELECT photo_id FROM fetchers WHERE guardian_id = ${id}
            UNION SELECT id FROM photos WHERE uploaded_by = ${id} AND attached_at IS NULL
        )
    `);
}

async function deleteGrants(
    { database }: Context,
    { id, holderIds }: ErasureSubject,
): Promise<void> {
    await database.query(sql`DELETE FROM passes WHERE holder_id = ANY (${holderIds})`);
    await database.query(sql`DELETE FROM car_line_entries WHERE holder_id = ANY (${holderIds})`);
    await database.query(sql`DELETE FROM fetcher_approvals WHERE fetcher_id = ANY (${holderIds})`);
    await database.query(sql`DELETE FROM guardian_links WHERE guardian_id = ${id}`);
    await database.query(sql`DELETE FROM invites WHERE user_id = ${id}`);
}

/** The history refers to these rows, so they stay, with nothing that identifies anyone. */
async function anonymizePeople(
    { database, clock }: Context,
    { id, role, holderIds }: ErasureSubject,
): Promise<void> {
    const erasedName = ERASED_NAME_BY_ROLE[role];
    await database.query(sql`
        UPDATE releases
        SET collector_name = CASE holder_id WHEN ${id} THEN ${erasedName} ELSE ${ERASED_FETCHER_NAME} END,
            collector_relation = 'Details erased'
        WHERE holder_id = ANY (${holderIds})
    `);
    await database.query(sql`
        UPDATE fetchers SET name = ${ERASED_FETCHER_NAME}, relation = 'Details erased', active = false
        WHERE guardian_id = ${id}
    `);
    await database.query(sql`
        UPDATE users
        SET name = ${erasedName}, auth_id = NULL, email = NULL, phone = NULL, platform_user_id = NULL,
            shares_phone = false, is_listed = false, deletion_requested_at = NULL, erased_at = ${clock.now()}
        WHERE id = ${id}
    `);
    // Last, because the updates above have just recorded the names that they replaced.
    await database.query(sql`DELETE FROM former_names WHERE user_id = ${id}`);
}

/** A restriction that is in force protects the child, and keeps the name that it matches by. */
async function anonymizeLiftedRestrictions(
    { database }: Context,
    { id, role, name, studentIds }: ErasureSubject,
): Promise<void> {
    await database.query(sql`
        UPDATE custody_restrictions SET person_name = ${ERASED_NAME_BY_ROLE[role]}, note = ''
        WHERE student_id = ANY (${studentIds}) AND lifted_at IS NOT NULL
            AND (guardian_id = ${id} OR name_words = split_name_words(${name}))
    `);
}

export async function eraseOwnRows(transaction: Context, subject: ErasureSubject): Promise<void> {
    await deleteNotifications(transaction, subject);
    await deleteMessages(transaction, subject);
    await deletePhotos(transaction, subject);
    await deleteGrants(transaction, subject);
    await anonymizeLiftedRestrictions(transaction, subject);
    await anonymizePeople(transaction, subject);
}
