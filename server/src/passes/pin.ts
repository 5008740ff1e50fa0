import { randomInt } from 'node:crypto';
import { ApiError } from '../../../contract/errors';
import type { Context } from '../context';
import { sql } from '../database/database';
import { computeKeyedHash } from '../security/secrets';
import type { Actor } from '../session/authenticate';

/** A PIN is unique in its school for this many days either side of its date. */
export const PIN_RESERVATION_DAYS = 7;

/**
 * Random candidates almost never repeat the caller's own PINs. A list padded with them would make
 * the reply depend on whether the remaining candidates are someone else's PINs.
 */
const MAX_OWN_CANDIDATE_COUNT = 3;

type ReservedPin = { pinHash: Buffer; issuedBy: string };

export function hashPin({ settings }: Context, schoolId: string, pin: string): Buffer {
    return computeKeyedHash(settings, 'pin', `${schoolId}:${pin}`);
}

/** Holds a lock on each of `pinHashes` until commit, so that a free one stays free. */
async function lockReservedPins(
    { database }: Context,
    schoolId: string,
    date: string,
    pinHashes: Buffer[],
): Promise<ReservedPin[]> {
    await database.query(sql`
        SELECT pg_advisory_xact_lock(hashtextextended(pin_hash::text, 0))
        FROM unnest(${pinHashes}::bytea[]) pin_hash
        ORDER BY pin_hash
    `);
    return database.query(sql`
        SELECT pin_hash, issued_by FROM passes
        WHERE school_id = ${schoolId} AND pin_hash = ANY (${pinHashes})
            AND abs(date - ${date}::date) <= ${PIN_RESERVATION_DAYS}
    `);
}

/** Picks at random one of `candidates` that is free in the actor's school around `date`. */
export async function chooseFreePin(
    transaction: Context,
    { schoolId, userId }: Actor,
    date: string,
    candidates: string[],
): Promise<string> {
    const hashed = candidates.map((pin) => ({ pin, hash: hashPin(transaction, schoolId, pin) }));
    const hashes = hashed.map(({ hash }) => hash);
    const reserved = await lockReservedPins(transaction, schoolId, date, hashes);
    const freeCandidates = hashed.filter(
        ({ hash }) => !reserved.some(({ pinHash }) => pinHash.equals(hash)),
    );
    const ownCount = reserved.filter(({ issuedBy }) => issuedBy === userId).length;
    const chosen =
        freeCandidates.length > 0 ? freeCandidates[randomInt(freeCandidates.length)] : undefined;
    if (!chosen || ownCount > MAX_OWN_CANDIDATE_COUNT) {
        throw new ApiError('conflict', 'The pass could not be issued. Try again.');
    }
    return chosen.pin;
}
