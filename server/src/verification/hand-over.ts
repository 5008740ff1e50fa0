import type { CodeMethod } from '../../../contract/verification';
import type { Context } from '../context';
import { sql } from '../database/database';
import { advanceToAwaiting, movePickups, type MoveRequest } from '../pickups/move';
import type { Actor } from '../session/authenticate';

type HandOver = {
    method: CodeMethod | 'emergency';
    /** The verification or emergency that allows it. */
    sourceId: string;
    collector: { id: string; name: string; isGuardian: boolean };
    gate: string;
    pickups: { id: string; holderRelation: string; authorisedBy: string }[];
};

export function buildMoveScope(
    { schoolId, today, userId }: Actor,
    pickups: { id: string }[],
): Pick<MoveRequest, 'schoolId' | 'date' | 'actorId' | 'pickupIds'> {
    return { schoolId, date: today, actorId: userId, pickupIds: pickups.map(({ id }) => id) };
}

/** The gate of `teamId` if the user is on it, else of another of their teams. Undefined for none. */
export async function findReleaseGate(
    { database }: Context,
    userId: string,
    teamId: string | undefined,
): Promise<string | undefined> {
    const team = await database.queryFirst<{ gate: string }>(sql`
        SELECT gate FROM team_members JOIN teams ON teams.id = team_members.team_id
        WHERE user_id = ${userId}
        ORDER BY teams.id = ${teamId} DESC, gate
        LIMIT 1
    `);
    return team?.gate;
}

/** Makes, in order, each move that the pickups lack before `awaiting`. */
export async function signOutEarly(
    transaction: Context,
    actor: Actor,
    pickups: { id: string }[],
    reason: string,
): Promise<void> {
    const request = { ...buildMoveScope(actor, pickups), reason };
    await movePickups(transaction, { ...request, move: 'reinstate' });
    await advanceToAwaiting(transaction, request);
}

/** Moves the pickups to `released` and records who took them. The caller holds their locks. */
export async function recordHandOver(
    transaction: Context,
    actor: Actor,
    { method, sourceId, collector, gate, pickups }: HandOver,
): Promise<void> {
    const scope = buildMoveScope(actor, pickups);
    const moved = await movePickups(transaction, {
        ...scope,
        move: method === 'emergency' ? 'emergency_release' : 'release',
        detail: `with ${collector.name} at ${gate}`,
        collectingGuardianId: collector.isGuardian ? collector.id : undefined,
    });
    if (moved.length !== pickups.length) {
        throw new Error(
            `movePickups released ${moved.length} of ${pickups.length} for sourceId ${sourceId}`,
        );
    }
    await transaction.database.query(sql`
        INSERT INTO releases (pickup_id, collector_relation, authorised_by, method, source_id,
            holder_id, collector_name, gate, released_by, released_at)
        SELECT released.*, ${method}, ${sourceId}, ${collector.id}, ${collector.name}, ${gate},
            pickups.released_by, pickups.released_at
        FROM unnest(
            ${scope.pickupIds}::uuid[],
            ${pickups.map(({ holderRelation }) => holderRelation)}::text[],
            ${pickups.map(({ authorisedBy }) => authorisedBy)}::uuid[]
        ) released (pickup_id, collector_relation, authorised_by)
        JOIN pickups ON pickups.id = released.pickup_id
    `);
}
