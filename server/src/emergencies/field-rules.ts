import type { EmergencyFields } from '../../../contract/emergencies';
import { ApiError } from '../../../contract/errors';
import { listGuardianAccess } from '../access/guardians';
import type { Context } from '../context';
import { sql } from '../database/database';
import type { Actor } from '../session/authenticate';

function createNameError(message: string): ApiError {
    return new ApiError('conflict', message, { fetcherName: message });
}

export async function requireExcludedGuardians(
    context: Context,
    studentId: string,
    excludedGuardianIds: string[],
): Promise<void> {
    const guardians = await listGuardianAccess(context, [studentId]);
    const guardianIds = guardians.map(({ guardianId }) => guardianId);
    if (excludedGuardianIds.some((id) => !guardianIds.includes(id))) {
        throw new ApiError('not_found', 'This guardian was not found.');
    }
}

/** A parent who works at the school must not overrule the emergency that excludes them. */
export async function assertActorNotExcluded(
    { database }: Context,
    { authId }: Actor,
    emergencyId: string,
): Promise<void> {
    const exclusions = await database.query(sql`
        SELECT FROM emergency_exclusions JOIN users ON users.id = guardian_id
        WHERE emergency_id = ${emergencyId} AND auth_id = ${authId}
    `);
    if (exclusions.length > 0) {
        throw new ApiError(
            'forbidden',
            'You may not collect this child, so a colleague must handle their emergency pickup.',
        );
    }
}

/** Refuses a fetcher whose name is that of a barred, view-only or excluded person. */
export async function assertFetcherAllowed(
    { database }: Context,
    fetcherId: string,
    { fetcherName, excludedGuardianIds }: EmergencyFields,
): Promise<void> {
    const fetcher = await database.queryOne<{ hasAccess: boolean; isExcluded: boolean }>(sql`
        SELECT EXISTS (SELECT FROM fetcher_access WHERE fetcher_id = fetchers.id) AS has_access,
            EXISTS (
                SELECT FROM users
                WHERE id = ANY (${excludedGuardianIds}) AND is_name_match(users.name_words, fetchers.name_words)
            ) AS is_excluded
        FROM fetchers WHERE id = ${fetcherId}
    `);
    if (!fetcher.hasAccess) {
        throw createNameError(`${fetcherName} may not collect this child. Speak to the office.`);
    }
    if (fetcher.isExcluded) {
        throw createNameError(`${fetcherName} is also excluded. Name someone else.`);
    }
}
