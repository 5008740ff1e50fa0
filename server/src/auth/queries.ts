import type { Context } from '../context';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { createSession } from '../session/queries';

const MAX_ATTEMPT_COUNT = 5;

export type HashedCode = { emailHash: Buffer; codeHash: Buffer };

export async function replaceSignInCode(
    { database }: Context,
    { emailHash, codeHash }: HashedCode,
    expiresAt: Date,
): Promise<void> {
    await database.query(sql`
        INSERT INTO sign_in_codes (email_hash, code_hash, remaining_attempt_count, expires_at)
        VALUES (${emailHash}, ${codeHash}, ${MAX_ATTEMPT_COUNT}, ${expiresAt})
        ON CONFLICT (email_hash) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at,
            remaining_attempt_count = excluded.remaining_attempt_count
    `);
}

/**
 * Compares and counts in one statement, so that concurrent guesses take turns on the row.
 * A match uses up every attempt. Returns nothing when the address has no live code.
 */
export function consumeCodeAttempt(
    { database, clock }: Context,
    { emailHash, codeHash }: HashedCode,
): Promise<{ isMatch: boolean } | undefined> {
    return database.queryFirst(sql`
        UPDATE sign_in_codes
        SET remaining_attempt_count = CASE WHEN code_hash = ${codeHash} THEN 0 ELSE remaining_attempt_count - 1 END
        WHERE email_hash = ${emailHash} AND remaining_attempt_count > 0 AND expires_at > ${clock.now()}
        RETURNING code_hash = ${codeHash} AS is_match
    `);
}

/** Returns false, and changes nothing, while the address has a live fallback code. */
export async function insertFallbackCode(
    { database, clock }: Context,
    { emailHash, codeHash }: HashedCode,
    expiresAt: Date,
): Promise<boolean> {
    const rows = await database.query(sql`
        INSERT INTO fallback_sign_in_codes AS codes (email_hash, code_hash, expires_at)
        VALUES (${emailHash}, ${codeHash}, ${expiresAt})
        ON CONFLICT (email_hash) DO UPDATE
        SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
        WHERE codes.expires_at <= ${clock.now()}
        RETURNING expires_at
    `);
    return rows.length > 0;
}

/** Returns whether a live fallback code matched. */
export async function deleteFallbackCode(
    { database, clock }: Context,
    { emailHash, codeHash }: HashedCode,
): Promise<boolean> {
    const rows = await database.query(sql`
        DELETE FROM fallback_sign_in_codes
        WHERE email_hash = ${emailHash} AND code_hash = ${codeHash} AND expires_at > ${clock.now()}
        RETURNING expires_at
    `);
    return rows.length > 0;
}

export async function deleteExpiredSignInCodes({ database, clock }: Context): Promise<void> {
    await database.query(sql`DELETE FROM sign_in_codes WHERE expires_at <= ${clock.now()}`);
    await database.query(
        sql`DELETE FROM fallback_sign_in_codes WHERE expires_at <= ${clock.now()}`,
    );
}

/** Opens a session for the owner of `verifiedEmail`, whose first sign-in creates the account. */
export function signInAccount(
    context: Context,
    verifiedEmail: string,
    deviceName: string,
): Promise<{ token: string }> {
    return runTransaction(context, async (transaction) => {
        const account = await transaction.database.queryOne<{ id: string }>(sql`
            INSERT INTO accounts (email) VALUES (${verifiedEmail})
            ON CONFLICT (email) DO UPDATE SET email = excluded.email
            RETURNING id
        `);
        return { token: await createSession(transaction, account.id, deviceName) };
    });
}
