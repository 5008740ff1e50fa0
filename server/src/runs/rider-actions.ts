import { ApiError } from '../../../contract/errors';
import type { PickupStatus } from '../../../contract/pickup-status';
import type { RiderAction } from '../../../contract/runs';
import { isRestricted } from '../access/restricted-employees';
import { findDeviceTimeProblem } from '../attendance/device-time';
import { listReplayedPickupIds } from '../attendance/queries';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { notifyOffice } from '../notifications/send';
import { lockPickups, type NamedPickup } from '../pickups/queries';
import type { Actor } from '../session/authenticate';
import { moveRunToDevice } from './lifecycle';
import { insertRefusal, isAssignedToRoute } from './rider-queries';
import { lockRun, type RunRow } from './run-queries';

/** The run and the pickup are locked. */
export type RiderRequest = { actor: Actor; input: RiderAction; run: RunRow; pickup: NamedPickup };

/** An action of a driver that the offline queue may replay. */
export type RiderActionRule = {
    /** The button's label, for the office's alert. */
    label: string;
    allowedStatuses: readonly PickupStatus[];
    apply: (transaction: Context, request: RiderRequest) => Promise<void>;
    /** True when the record already says what the driver reports, as after a double tap. */
    isRedundant: (transaction: Context, request: RiderRequest) => Promise<boolean>;
};

const NOT_A_RIDER = 'This child is not on this run today.';

const PREDICATE_BY_STATUS: Record<PickupStatus, string> = {
    scheduled: 'is not recorded as on board',
    clocked_in: 'is not recorded as on board',
    awaiting: 'is not recorded as on board',
    verified: 'is being collected at the gate',
    released: 'was already released at the gate',
    on_bus: 'is already on board',
    arrived_home: 'is already recorded as home',
    cancelled: 'is recorded as absent or signed out',
};

async function lockDrivenRun(transaction: Context, actor: Actor, runId: string): Promise<RunRow> {
    const run = await lockRun(transaction, actor.schoolId, runId);
    // A driver who was replaced while offline may have children aboard, so the office must hear of it.
    const driverIds = [run?.driverId, run?.usualDriverId, run?.startedBy];
    return requireFound(driverIds.includes(actor.userId) ? run : null, 'run');
}

async function findPlanRefusal(
    transaction: Context,
    { actor, input, run, pickup }: RiderRequest,
): Promise<ApiError | null> {
    if (pickup.routeId !== run.routeId || pickup.date !== run.date) {
        return (await isAssignedToRoute(transaction, pickup.studentId, run.routeId))
            ? new ApiError('conflict', `${pickup.studentName} is going home another way today.`)
            : new ApiError('not_found', NOT_A_RIDER);
    }
    if (run.driverId !== actor.userId) {
        return new ApiError('conflict', `Another driver has ${run.routeName} today.`);
    }
    if (isRestricted(actor, pickup.studentId)) {
        return new ApiError(
            'conflict',
            `A custody restriction on ${pickup.studentName} names this driver.`,
        );
    }
    if (run.date !== actor.today) return new ApiError('conflict', 'This run is for another day.');
    const timeProblem = findDeviceTimeProblem(transaction, actor, input.deviceTime);
    return timeProblem ? new ApiError('conflict', timeProblem) : null;
}

/** Returns the refusal instead of throwing it, so that the transaction can commit the office's alert. */
async function attemptAction(
    transaction: Context,
    rule: RiderActionRule,
    request: RiderRequest,
): Promise<ApiError | null> {
    const { pickup, input } = request;
    const replayedIds = await listReplayedPickupIds(transaction, [pickup.id], input.actionId);
    if (replayedIds.length > 0) return null;
    const planRefusal = await findPlanRefusal(transaction, request);
    if (planRefusal) return planRefusal;
    if (await rule.isRedundant(transaction, request)) return null;
    if (!rule.allowedStatuses.includes(pickup.status)) {
        return new ApiError(
            'conflict',
            `${pickup.studentName} ${PREDICATE_BY_STATUS[pickup.status]}.`,
        );
    }
    await moveRunToDevice(transaction, request.run, request.actor);
    await rule.apply(transaction, request);
    return null;
}

async function alertOfficeOnce(
    transaction: Context,
    { label }: RiderActionRule,
    { actor, input, run, pickup }: Omit<RiderRequest, 'pickup'> & { pickup?: NamedPickup },
    refusal: ApiError,
): Promise<void> {
    if (!(await insertRefusal(transaction, run.id, input.actionId))) return;
    const studentName = pickup?.studentName ?? 'a child who has left the roster';
    await notifyOffice(transaction, actor.schoolId, {
        kind: 'bus_problem',
        body:
            `${actor.name} tapped ${label} for ${studentName} on ${run.routeName}, and it was not saved. ` +
            `${refusal.message} Call the driver to check where the child is.`,
        pickupId: pickup?.id,
        studentId: pickup?.studentId,
        subjectId: run.id,
    });
}

/** A replay is a success. A refusal alerts the office, because the record and the driver now disagree. */
export async function performRiderAction(
    { context, actor, input }: { context: Context; actor: Actor; input: RiderAction },
    rule: RiderActionRule,
): Promise<void> {
    const error = await runTransaction(context, async (transaction) => {
        const [pickup] = await lockPickups(transaction, actor.schoolId, [input.pickupId]);
        const run = await lockDrivenRun(transaction, actor, input.runId);
        // Withdrawing a student deletes their untouched pickup, which an offline driver still lists.
        const refusal = pickup
            ? await attemptAction(transaction, rule, { actor, input, run, pickup })
            : new ApiError('not_found', NOT_A_RIDER);
        if (refusal)
            await alertOfficeOnce(transaction, rule, { actor, input, run, pickup }, refusal);
        return refusal;
    });
    if (error) throw error;
}
