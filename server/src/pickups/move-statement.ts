import type { UserNotification } from '../../../contract/notification';
import {
    OPEN_STATUSES,
    PICKUP_MOVES,
    type CancelOutcome,
    type PickupMove,
} from '../../../contract/pickup-status';
import type { Pickup } from '../../../contract/pickups';
import { emptySql, sql, type Sql } from '../database/database';
import { getMoveNotification } from './move-notification';

/** Who moves which pickups. */
export type MoveAction = {
    pickupIds: readonly string[];
    /** Null when the server makes the move. */
    actorId: string | null;
    /** A pickup that has already had this move under this id is left alone. */
    actionId?: string;
    deviceTime?: string;
};

export type MoveDetails = {
    move: PickupMove;
    schoolId: string;
    /** Pickups of any other date are left alone, so that a stale screen cannot move yesterday's. */
    date: string;
    /** Recorded for staff. */
    reason?: string;
    /** Replaces the move's own predicate in the guardians' sentence. */
    predicate?: string;
    /** Continues the guardians' sentence, as in "with Ana Ruiz at North gate". */
    detail?: string;
    /** A sentence added to every guardian's notification. */
    postscript?: string;
    /** For a `release` to a guardian, which takes the child off any other plan. */
    collectingGuardianId?: string;
    /** Required by `cancel`, and only by it. */
    outcome?: CancelOutcome;
    /** Makes a `cancel` a hand-over. The office's later answer that a child walked home is none. */
    isWalkerSignOut?: boolean;
};

export type MoveRequest = MoveDetails & MoveAction;

export type MovedPickup = Pick<
    Pickup,
    'id' | 'studentId' | 'routeId' | 'dismissalAt' | 'updatedAt'
>;

export type MoveResult = {
    pickups: (MovedPickup & { actionIndex: number })[];
    notifications: Pick<UserNotification, 'id' | 'userId' | 'sequence' | 'pickupId' | 'body'>[];
};

const HAS_VALID_VERIFICATION = sql`
    AND EXISTS (
        SELECT FROM open_verifications
        JOIN verifications ON verifications.id = open_verifications.verification_id
        JOIN passes ON passes.id = verifications.pass_id AND NOT passes.is_revoked
        CROSS JOIN LATERAL find_pass_authority(passes, pickups.id)
        WHERE open_verifications.pickup_id = pickups.id
    )`;

const HAS_VALID_EMERGENCY = sql`
    AND pickups.plan_source = 'emergency'
    AND pickups.fetcher_id = ANY (ARRAY(
        SELECT holder_id FROM pickup_collectors WHERE pickup_id = pickups.id
    ))`;

/** Only a paper entry gives a pickup this plan, to record a hand-over that has already happened. */
const HAS_RESTRICTED_FETCHER = sql`
    AND pickups.plan_source = 'emergency'
    AND NOT EXISTS (SELECT FROM fetcher_access WHERE fetcher_id = pickups.fetcher_id)`;

/** The release rule is enforced here as well as by callers, so that no new caller can skip it. */
const GUARD_BY_MOVE: Partial<Record<PickupMove, Sql>> = {
    verify: HAS_VALID_VERIFICATION,
    release: HAS_VALID_VERIFICATION,
    emergency_release: HAS_VALID_EMERGENCY,
    restricted_release: HAS_RESTRICTED_FETCHER,
};

/** Every other move voids the match cards that are open for the pickup. */
const MOVES_TOWARDS_RELEASE: readonly PickupMove[] = ['clock_in', 'reinstate', 'dismiss', 'verify'];

const HAND_OVER_MOVES: readonly PickupMove[] = [
    'release',
    'emergency_release',
    'restricted_release',
    'board',
];

function buildReleaseAssignments({ move, isWalkerSignOut }: MoveDetails): Sql {
    if (HAND_OVER_MOVES.includes(move) || isWalkerSignOut) {
        return sql`, released_by = movable.actor_id, released_at = movable.occurred_at`;
    }
    const isBackWithSchool = OPEN_STATUSES.includes(PICKUP_MOVES[move].to);
    return isBackWithSchool ? sql`, released_by = NULL, released_at = NULL` : emptySql;
}

/** An early sign-out moves the pickup's dismissal time. Undoing it resolves the plan again. */
function buildDismissalAssignment({ move }: MoveDetails): Sql {
    if (PICKUP_MOVES[move].to !== 'released') return emptySql;
    return sql`, dismissal_at = least(dismissal_at, movable.occurred_at)`;
}

function buildPlanAssignments({ collectingGuardianId }: MoveDetails): Sql {
    if (!collectingGuardianId) return emptySql;
    return sql`, mode = 'guardian', plan_source = 'default', fetcher_id = NULL, route_id = NULL,
        authorised_by = ${collectingGuardianId}`;
}

/** One row for each pickup of each action. */
function buildRequestedRows(actions: readonly MoveAction[]): Sql {
    const rows = actions.flatMap((action, actionIndex) =>
        action.pickupIds.map((pickupId) => ({ pickupId, actionIndex, action })),
    );
    return sql`unnest(
        ${rows.map(({ pickupId }) => pickupId)}::uuid[],
        ${rows.map(({ actionIndex }) => actionIndex)}::integer[],
        ${rows.map(({ action }) => action.actorId)}::uuid[],
        ${rows.map(({ action }) => action.actionId)}::uuid[],
        ${rows.map(({ action }) => action.deviceTime)}::timestamptz[]
    ) requested (id, action_index, actor_id, action_id, device_time)`;
}

export function buildMoveStatement(
    details: MoveDetails,
    actions: readonly MoveAction[],
    now: Date,
): Sql {
    const { move, outcome, detail } = details;
    const { from, to } = PICKUP_MOVES[move];
    const { kind, predicate } = getMoveNotification(move, outcome);
    const ending = details.postscript ? `. ${details.postscript}` : '.';
    const voidVerifications = MOVES_TOWARDS_RELEASE.includes(move)
        ? emptySql
        : sql`voided AS (DELETE FROM open_verifications WHERE pickup_id IN (SELECT id FROM moved)),`;

    return sql`
        WITH movable AS (
            SELECT requested.*, pickups.status AS from_status, pickups.route_id,
                coalesce(requested.device_time, ${now}) AS occurred_at
            FROM ${buildRequestedRows(actions)}
            JOIN pickups USING (id)
            WHERE pickups.school_id = ${details.schoolId}
                AND pickups.date = ${details.date}
                AND pickups.status = ANY (${from})
                AND NOT EXISTS (
                    SELECT FROM pickup_events
                    WHERE pickup_id = pickups.id AND action_id = requested.action_id AND move = ${move}
                )
                ${GUARD_BY_MOVE[move] ?? emptySql}
            ORDER BY pickups.id
            FOR NO KEY UPDATE OF pickups
        ),
        moved AS (
            UPDATE pickups
            SET status = ${to}, outcome = ${outcome},
                updated_at = greatest(${now}, updated_at + interval '1 millisecond')
                ${buildReleaseAssignments(details)}
                ${buildDismissalAssignment(details)}
                ${buildPlanAssignments(details)}
            FROM movable
            WHERE pickups.id = movable.id
            RETURNING movable.*, student_id, dismissal_at, updated_at
        ),
        ${voidVerifications}
        recorded AS (
            INSERT INTO pickup_events (pickup_id, move, from_status, to_status, outcome, actor_id,
                action_id, reason, detail, device_time, server_time)
            SELECT id, ${move}, from_status, ${to}, ${outcome}, actor_id,
                action_id, ${details.reason}, ${detail}, device_time, ${now}
            FROM moved
        ),
        notified AS (
            INSERT INTO notifications (user_id, kind, pickup_id, student_id, sent_at,
                is_for_collectors, body)
            SELECT access.guardian_id, ${kind}, moved.id, moved.student_id, ${now},
                access.may_collect AND ${detail !== undefined},
                concat_ws(' ', students.name, ${details.predicate ?? predicate}::text,
                    CASE WHEN access.may_collect THEN ${detail}::text END) || ${ending}::text
            FROM moved
            JOIN students ON students.id = moved.student_id
            JOIN guardian_access access ON access.student_id = moved.student_id
            RETURNING id, user_id AS "userId", sequence, pickup_id AS "pickupId", body
        )
        SELECT
            to_json(ARRAY(
                SELECT json_build_object('id', id, 'studentId', student_id, 'routeId', route_id,
                    'dismissalAt', dismissal_at, 'updatedAt', updated_at, 'actionIndex', action_index)
                FROM moved
            )) AS pickups,
            to_json(ARRAY(SELECT notified FROM notified)) AS notifications`;
}
