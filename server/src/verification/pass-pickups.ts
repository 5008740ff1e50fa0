import type { Refusal } from '../../../contract/refusals';
import type { CodeMethod } from '../../../contract/verification';
import type { Context } from '../context';
import { sql } from '../database/database';
import { lockPickups, type NamedPickup } from '../pickups/queries';
import { DEPARTURE_COLUMNS, type DepartureColumns } from './departures';
import type { PresentedPass } from './resolve-code';

type PassFacts = DepartureColumns & {
    id: string;
    classLabel: string | null;
    photoUrl: string | null;
    holderRelation: string;
    /** Null unless the pass covers the pickup. */
    authorisedBy: string | null;
    hasOtherPlan: boolean;
    isPassRevoked: boolean;
    isPinLocked: boolean;
    openVerificationIds: string[];
};

/** A pickup, with everything that decides whether one pass can release it. */
export type PassPickup = NamedPickup & PassFacts;
type CoveredPickup = PassPickup & { authorisedBy: string };

export function isCovered(pickup: PassPickup): pickup is CoveredPickup {
    return pickup.authorisedBy !== null;
}

function listPassFacts(
    { database }: Context,
    passId: string,
    pickupIds: readonly string[],
): Promise<PassFacts[]> {
    return database.query(sql`
        SELECT pickups.id, classes.label AS class_label, build_photo_url(students.photo_id) AS photo_url,
            (SELECT authorised_by FROM find_pass_authority(passes, pickups.id)),
            passes.is_revoked AS is_pass_revoked,
            coalesce(
                (SELECT relation FROM fetchers WHERE id = passes.fetcher_id),
                (SELECT relation FROM guardian_access WHERE student_id = students.id AND guardian_id = passes.guardian_id),
                ''
            ) AS holder_relation,
            passes.guardian_id IS NOT NULL AND (
                pickups.mode <> 'guardian' OR (pickups.authorised_by <> passes.guardian_id) IS TRUE
            ) AS has_other_plan,
            EXISTS (SELECT FROM pin_locks WHERE pickup_id = pickups.id AND lifted_at IS NULL) AS is_pin_locked,
            ARRAY(SELECT verification_id FROM open_verifications WHERE pickup_id = pickups.id) AS open_verification_ids,
            ${DEPARTURE_COLUMNS}
        FROM pickups
        JOIN passes ON passes.id = ${passId}
        JOIN students ON students.id = pickups.student_id
        LEFT JOIN classes ON classes.id = students.class_id
        WHERE pickups.id = ANY (${pickupIds})
    `);
}

/** Reads after taking the pickup locks, so the result stays true until commit. */
export async function lockPassPickups(
    transaction: Context,
    pass: PresentedPass,
    pickupIds: readonly string[],
): Promise<PassPickup[]> {
    const pickups = await lockPickups(transaction, pass.schoolId, pickupIds);
    const facts = await listPassFacts(transaction, pass.id, pickupIds);
    return pickups.flatMap((pickup) =>
        facts.filter(({ id }) => id === pickup.id).map((fact) => ({ ...pickup, ...fact })),
    );
}

export type PresentedCode = { pass: PresentedPass; method: CodeMethod; presentedAt: Date };

/** The per-child rule. Verify and Release both apply it, each under the pickup's lock. */
export function findPickupRefusal(
    pickup: PassPickup,
    { pass, method, presentedAt }: PresentedCode,
): Refusal | null {
    const { studentName, departure } = pickup;
    if (departure) return { reason: 'already_released', studentName, departure };
    if (pickup.isPassRevoked) return { reason: 'revoked' };
    if (!isCovered(pickup))
        return { reason: 'not_allowed', holderName: pass.holder.name, studentName };
    if (method === 'pin' && pickup.isPinLocked) return { reason: 'locked', studentName };
    // A guardian's QR has its own 60-second expiry, so it still works for a very late pickup.
    const isRotatingCode = method === 'qr' && pass.holder.kind === 'guardian';
    const isExpired = !isRotatingCode && presentedAt > new Date(pickup.codeExpiresAt);
    return isExpired ? { reason: 'expired' } : null;
}
