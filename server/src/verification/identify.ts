import type { Refusal } from '../../../contract/refusals';
import type { Context } from '../context';
import { sql } from '../database/database';
import { listPickups, type NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { buildRefusedAttempts, logAttempts, toRefusalError } from './attempts';
import { resolveQrCode, type PresentedPass } from './resolve-code';

type IdentifiedPass = { holderId: string; holderName: string; pickups: NamedPickup[] };

function listCoveredPickups(context: Context, pass: PresentedPass): Promise<NamedPickup[]> {
    const filter = sql`id = ANY (${pass.pickupIds}) AND EXISTS (
        SELECT FROM passes, find_pass_authority(passes, pickups.id) WHERE passes.id = ${pass.id}
    )`;
    return listPickups(context, filter);
}

/**
 * Finds whose QR `code` is and which of today's pickups it covers, in any status. It authorises
 * nothing. A refusal is logged and thrown as a 409, so call this outside a transaction.
 */
export async function identifyScannedPass(
    context: Context,
    actor: Actor,
    code: string,
): Promise<IdentifiedPass> {
    const { pass, refusal: codeRefusal } = await resolveQrCode(context, actor, code);
    const pickups = codeRefusal ? [] : await listCoveredPickups(context, pass);
    if (pass && pickups.length > 0) {
        return { holderId: pass.holder.id, holderName: pass.holder.name, pickups };
    }
    const refusal: Refusal = codeRefusal ?? {
        reason: 'not_allowed',
        holderName: pass?.holder.name,
    };
    await logAttempts(context, actor, 'qr', buildRefusedAttempts(refusal, pass?.pickupIds));
    throw toRefusalError(actor, [refusal]);
}
