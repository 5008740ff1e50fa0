import type { PlatformConnection } from '../../../../contract/school-platform';
import type { Context } from '../../context';
import { sql } from '../../database/database';

type StoredConnection = PlatformConnection & { encryptedSecret: string };

export function findConnection(
    { database }: Context,
    schoolId: string,
): Promise<StoredConnection | undefined> {
    return database.queryFirst(sql`
        SELECT base_url, version, auth_method, token_url, oauth_client, scope, encrypted_secret
        FROM platform_connections
        WHERE school_id = ${schoolId}
    `);
}

export async function upsertConnection(
    { database }: Context,
    schoolId: string,
    {
        baseUrl,
        version,
        authMethod,
        tokenUrl,
        oauthClient,
        scope,
        encryptedSecret,
    }: StoredConnection,
): Promise<void> {
    await database.query(sql`
        INSERT INTO platform_connections
            (school_id, base_url, version, auth_method, token_url, oauth_client, scope, encrypted_secret)
        VALUES (${schoolId}, ${baseUrl}, ${version}, ${authMethod}, ${tokenUrl}, ${oauthClient}, ${scope},
            ${encryptedSecret})
        ON CONFLICT (school_id) DO UPDATE
        SET base_url = excluded.base_url, version = excluded.version, auth_method = excluded.auth_method,
            token_url = excluded.token_url, oauth_client = excluded.oauth_client, scope = excluded.scope,
            encrypted_secret = excluded.encrypted_secret
    `);
}

export async function deleteConnection({ database }: Context, schoolId: string): Promise<void> {
    await database.query(sql`DELETE FROM platform_connections WHERE school_id = ${schoolId}`);
}
