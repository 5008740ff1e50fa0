import { computeKeyedHash } from '../security/secrets';
import type { Settings } from '../settings';

type KeySettings = Pick<Settings, 'SECRET_KEY'>;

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

export function hashIdentifiers(settings: KeySettings, person: RosterIdentity): string[] {
    return listIdentifiers(person).map((identifier) =>
        computeKeyedHash(settings, 'roster-identifier', identifier).toString('base64url'),
    );
}

/**
 * Returns a predicate for the people whom an import must not create. Apply it only to those who
 * match no existing user, because two guardians may share an address.
 */
export function createErasedPersonMatcher(
    settings: KeySettings,
    hashes: string[],
): (person: RosterIdentity) => boolean {
    if (hashes.length === 0) return () => false;
    const erasedHashes = new Set(hashes);
    return (person) => hashIdentifiers(settings, person).some((hash) => erasedHashes.has(hash));
}
