import type { Context } from '../context';
import { sql } from '../database/database';
import { hashIdentifiers, type RosterIdentity } from './identifiers';

export async function recordJoinedIdentifiers(
    context: Context,
    userId: string,
    person: RosterIdentity,
): Promise<void> {
    await context.database.query(sql`
        INSERT INTO joined_identifiers (user_id, identifier_hash)
        SELECT ${userId}, unnest(${hashIdentifiers(context.settings, person)}::text[])
        ON CONFLICT DO NOTHING
    `);
}

export async function recordErasedIdentifiers(
    context: Context,
    user: RosterIdentity & { id: string; schoolId: string },
): Promise<void> {
    await context.database.query(sql`
        WITH joined AS (DELETE FROM joined_identifiers WHERE user_id = ${user.id} RETURNING identifier_hash)
        INSERT INTO erased_identifiers (school_id, identifier_hash)
        SELECT ${user.schoolId}, unnest(${hashIdentifiers(context.settings, user)}::text[] || ARRAY(TABLE joined))
        ON CONFLICT DO NOTHING
    `);
}

export async function listErasedIdentifierHashes(
    { database }: Context,
    schoolId: string,
): Promise<string[]> {
    const rows = await database.query<{ identifierHash: string }>(sql`
        SELECT identifier_hash FROM erased_identifiers WHERE school_id = ${schoolId} ORDER BY identifier_hash
    `);
    return rows.map(({ identifierHash }) => identifierHash);
}
