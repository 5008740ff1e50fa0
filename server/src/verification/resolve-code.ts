import { QR_PERIOD_MS } from '../../../contract/passes';
import type { Refusal } from '../../../contract/refusals';
import type { PassHolder } from '../../../contract/verification';
import type { Context } from '../context';
import { sql, type Sql } from '../database/database';
import { hashPin, PIN_RESERVATION_DAYS } from '../passes/pin';
import { decodeQrCode } from '../passes/qr-code';
import type { Actor } from '../session/authenticate';

export type PresentedPass = {
    id: string;
    schoolId: string;
    date: string;
    isRevoked: boolean;
    holder: Omit<PassHolder, 'relation'>;
    /** Today's pickups that are connected with the holder, whether or not the pass covers them. */
    pickupIds: string[];
};

export type CodeResolution =
    { pass: PresentedPass; refusal?: undefined } | { pass?: PresentedPass; refusal: Refusal };

/** `filter` refers to the `passes` table. Of several matches, the one nearest today is returned. */
export function findPass(
    { database }: Context,
    { today, timezone }: Actor,
    filter: Sql,
): Promise<PresentedPass | undefined> {
    return database.queryFirst(sql`
        SELECT passes.id, passes.school_id, passes.date, passes.is_revoked,
            list_holder_pickup_ids(passes.holder_id, ${today}) AS pickup_ids,
            json_build_object(
                'id', passes.holder_id,
                'kind', coalesce(fetchers.kind, 'guardian'),
                'name', coalesce(fetchers.name, users.name),
                'photoUrl', build_photo_url(photos.id),
                'hasNewPhoto', ((photos.attached_at AT TIME ZONE ${timezone})::date = ${today}) IS TRUE,
                'isNew', NOT EXISTS (
                    SELECT FROM releases WHERE holder_id = passes.holder_id AND undone_at IS NULL
                )
            ) AS holder
        FROM passes
        LEFT JOIN users ON users.id = passes.guardian_id
        LEFT JOIN fetchers ON fetchers.id = passes.fetcher_id
        LEFT JOIN photos ON photos.id = coalesce(fetchers.photo_id, users.photo_id)
        WHERE ${filter}
        ORDER BY abs(passes.date - ${today}::date)
        LIMIT 1
    `);
}

function checkPassDay(pass: PresentedPass, today: string): CodeResolution {
    if (pass.date !== today)
        return { pass, refusal: { reason: 'another_day', passDate: pass.date } };
    return pass.isRevoked ? { pass, refusal: { reason: 'revoked' } } : { pass };
}

export async function resolveQrCode(
    context: Context,
    actor: Actor,
    code: string,
): Promise<CodeResolution> {
    const scannedAt = context.clock.now();
    const payload = decodeQrCode(context.settings, code);
    if (!payload) return { refusal: { reason: 'unknown_code' } };
    const pass = await findPass(context, actor, sql`passes.qr_nonce = ${payload.nonce}`);
    // A signed code has no row once its holder has been erased.
    if (!pass) return { refusal: { reason: 'revoked' } };
    if (pass.schoolId !== actor.schoolId) return { refusal: { reason: 'another_school' } };

    const resolution = checkPassDay(pass, actor.today);
    if (resolution.refusal) return resolution;
    const remainingMs = payload.expiresAt.getTime() - scannedAt.getTime();
    if (remainingMs <= 0) return { pass, refusal: { reason: 'expired' } };
    const isEarly = pass.holder.kind === 'guardian' && remainingMs > QR_PERIOD_MS;
    return isEarly ? { pass, refusal: { reason: 'not_yet_valid' } } : { pass };
}

export async function resolvePin(
    context: Context,
    actor: Actor,
    pin: string,
): Promise<CodeResolution> {
    const filter = sql`passes.school_id = ${actor.schoolId}
        AND passes.pin_hash = ${hashPin(context, actor.schoolId, pin)}
        AND abs(passes.date - ${actor.today}::date) <= ${PIN_RESERVATION_DAYS}`;
    const pass = await findPass(context, actor, filter);
    return pass ? checkPassDay(pass, actor.today) : { refusal: { reason: 'wrong_pin' } };
}
