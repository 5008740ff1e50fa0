import type { Context } from '../context';
import { sql } from '../database/database';
import { computeKeyedHash } from '../security/secrets';

/** What a roster knows a person by. */
export type RosterIdentity = {
    name: string;
    email?: string | null;
    phone?: string | null;
    platformUserId?: string | null;
};

/** A name without a phone number counts only when nothing else does, since people share names. */
function listIdentifiers({ name, email, phone, platformUserId }: RosterIdentity): string[] {
    const identifiers: string[] = [];
    if (platformUserId) identifiers.push(`platform:${platformUserId}`);
    if (email) identifiers.push(`email:${email.toLowerCase()}`);
    if (phone || identifiers.length === 0) {
        const nameLetters = name.normalize('NFKD').replace(/\P{L}/gu, '').toLowerCase();
        identifiers.push(`name:${nameLetters}:${phone?.replace(/\D/g, '') ?? ''}`);
    }
    return identifiers;
}

function hashIdentifiers({ settings }: Context, person: RosterIdentity): string[] {
    return listIdentifiers(person).map((identifier) =>
        computeKeyedHash(settings, 'roster-identifier', identifier).toString('base64url'),
    );
}

export async function recordJoinedIdentifiers(
    context: Context,
    userId: string,
    person: RosterIdentity,
): Promise<void> {
    await context.database.query(sql`
        INSERT INTO joined_identifiers (user_id, identifier_hash)
        SELECT ${userId}, unnest(${hashIdentifiers(context, person)}::text[])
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
        SELECT ${user.schoolId}, unnest(${hashIdentifiers(context, user)}::text[] || ARRAY(TABLE joined))
        ON CONFLICT DO NOTHING
    `);
}

/**
 * Returns a predicate for the people whom an import must not create. Apply it only to those who
 * match no existing user, because two guardians may share an address.
 */
export async function loadErasedPersonMatcher(
    context: Context,
    schoolId: string,
): Promise<(person: RosterIdentity) => boolean> {
    const rows = await context.database.query<{ identifierHash: string }>(
        sql`SELECT identifier_hash FROM erased_identifiers WHERE school_id = ${schoolId}`,
    );
    const erasedHashes = new Set(rows.map(({ identifierHash }) => identifierHash));
    if (erasedHashes.size === 0) return () => false;
    return (person) => hashIdentifiers(context, person).some((hash) => erasedHashes.has(hash));
}
