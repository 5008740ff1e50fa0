import type { NotificationSettings } from '../../../contract/notification';
import type { Context } from '../context';
import { sql } from '../database/database';

type StoredSettings = NotificationSettings & { readThroughSequence: number };

const DEFAULT_SETTINGS: StoredSettings = { isMailCoverEnabled: true, readThroughSequence: 0 };

export async function getNotificationSettings(
    { database }: Context,
    authId: string,
): Promise<StoredSettings> {
    const settings = await database.queryFirst<StoredSettings>(sql`
        SELECT is_mail_cover_enabled, read_through_sequence FROM notification_settings WHERE auth_id = ${authId}
    `);
    return settings ?? DEFAULT_SETTINGS;
}

export async function saveNotificationSettings(
    { database }: Context,
    authId: string,
    { isMailCoverEnabled }: NotificationSettings,
): Promise<void> {
    await database.query(sql`
        INSERT INTO notification_settings (auth_id, is_mail_cover_enabled) VALUES (${authId}, ${isMailCoverEnabled})
        ON CONFLICT (auth_id) DO UPDATE SET is_mail_cover_enabled = excluded.is_mail_cover_enabled
    `);
}

export async function saveReadThroughSequence(
    { database }: Context,
    authId: string,
    sequence: number,
): Promise<void> {
    await database.query(sql`
        INSERT INTO notification_settings (auth_id, read_through_sequence) VALUES (${authId}, ${sequence})
        ON CONFLICT (auth_id) DO UPDATE SET read_through_sequence = excluded.read_through_sequence
    `);
}

export async function savePushToken(
    { database }: Context,
    sessionId: string,
    pushToken: string,
): Promise<void> {
    await database.query(
        sql`UPDATE sessions SET push_token = ${pushToken} WHERE id = ${sessionId}`,
    );
}
