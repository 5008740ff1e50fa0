import { ApiError } from '../../../contract/errors';
import { assertUnrestricted } from '../access/restricted-employees';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { requireFound } from '../http/errors';
import { notifyGuardians, notifyOffice } from '../notifications/send';
import { advanceToAwaiting, movePickups, type MoveRequest } from '../pickups/move';
import { lockPickups } from '../pickups/queries';
import { syncPickups } from '../pickups/sync';
import type { Actor } from '../session/authenticate';
import { invalidateRun } from './audience';
import { startRun } from './lifecycle';
import type { RiderActionRule, RiderRequest } from './rider-actions';
import { listRiders, updateUnmet, upsertBoarding, type RiderRow } from './rider-queries';
import { lockRun } from './run-queries';

type RunPickup = Pick<RiderRequest, 'run' | 'pickup'>;

function buildMoveRequest({ actor, input }: RiderRequest): Omit<MoveRequest, 'move'> {
    return {
        schoolId: actor.schoolId,
        date: actor.today,
        pickupIds: [input.pickupId],
        actorId: actor.userId,
        actionId: input.actionId,
        deviceTime: input.deviceTime,
    };
}

async function findRider(
    context: Context,
    { run, pickup }: RunPickup,
): Promise<RiderRow | undefined> {
    const riders = await listRiders(context, [run.routeId], run.date);
    return riders.find(({ pickupId }) => pickupId === pickup.id);
}

async function findStopLabel(context: Context, request: RunPickup): Promise<string | undefined> {
    const rider = await findRider(context, request);
    return request.run.stops.find(({ id }) => id === rider?.stopId)?.label;
}

export const boardRule: RiderActionRule = {
    label: 'Board',
    allowedStatuses: ['scheduled', 'clocked_in', 'awaiting'],
    isRedundant: async (_transaction, { pickup }) => pickup.status === 'on_bus',
    apply: async (transaction, request) => {
        const { run, pickup } = request;
        const moveRequest = buildMoveRequest(request);
        await startRun(transaction, run);
        await advanceToAwaiting(transaction, {
            ...moveRequest,
            reason: `Boarded ${run.routeName}`,
        });
        await movePickups(transaction, {
            ...moveRequest,
            move: 'board',
            detail: `${run.routeName} (${run.vehicle})`,
        });
        await upsertBoarding(transaction, pickup.id, pickup.studentId);
    },
};

export const dropRule: RiderActionRule = {
    label: 'Drop',
    allowedStatuses: ['on_bus'],
    isRedundant: async (transaction, request) =>
        (await findRider(transaction, request))?.state === 'dropped',
    apply: async (transaction, request) => {
        const stopLabel = await findStopLabel(transaction, request);
        const detail = stopLabel && `at ${stopLabel}`;
        await movePickups(transaction, { ...buildMoveRequest(request), move: 'drop', detail });
        await updateUnmet(transaction, request.pickup.id, false);
    },
};

export const unmetRule: RiderActionRule = {
    label: 'Nobody met',
    allowedStatuses: ['on_bus'],
    isRedundant: async (transaction, request) => {
        const rider = await findRider(transaction, request);
        return rider?.state === 'unmet' || rider?.state === 'returned';
    },
    apply: async (transaction, request) => {
        const { run, pickup } = request;
        const stopLabel = (await findStopLabel(transaction, request)) ?? 'the stop';
        const content = {
            kind: 'bus_problem',
            body: `Nobody met ${pickup.studentName} at ${stopLabel}. They are staying on ${run.routeName} and going back to school.`,
            pickupId: pickup.id,
            studentId: pickup.studentId,
            subjectId: run.id,
        } as const;
        await updateUnmet(transaction, pickup.id, true);
        await notifyGuardians(transaction, content);
        await notifyOffice(transaction, run.schoolId, content);
        await invalidateRun(transaction, run);
    },
};

export function takeBackRider(
    context: Context,
    actor: Actor,
    input: { runId: string; pickupId: string },
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        const pickups = await lockPickups(transaction, actor.schoolId, [input.pickupId]);
        const run = requireFound(await lockRun(transaction, actor.schoolId, input.runId), 'run');
        const pickup = requireFound(pickups[0], 'rider');
        assertUnrestricted(actor, [pickup.studentId]);
        const rider = requireFound(await findRider(transaction, { run, pickup }), 'rider');
        if (rider.state === 'returned') return;

        const moved = await movePickups(transaction, {
            move: 'return_to_school',
            schoolId: actor.schoolId,
            date: actor.today,
            pickupIds: [pickup.id],
            actorId: actor.userId,
            reason:
                rider.state === 'unmet'
                    ? 'Nobody met the child at the stop'
                    : `Taken off ${run.routeName} at school`,
        });
        if (moved.length === 0) throw new ApiError('conflict', `${rider.name} is not on board.`);
        await updateUnmet(transaction, pickup.id, true);
        // The plan is frozen while the child is aboard, so it may have missed a change.
        await syncPickups(transaction, actor.schoolId, [pickup.studentId]);
    });
}
