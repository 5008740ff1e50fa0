import { ApiError } from '../../../contract/errors';
import { isAboard } from '../../../contract/runs';
import { formatCount, formatList } from '../../../contract/text';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { learnFromRun } from '../eta/learn';
import { toFix } from '../eta/legs';
import { requireFound } from '../http/errors';
import { notifyRecipients } from '../notifications/send';
import { rooms } from '../realtime/commands';
import type { Actor } from '../session/authenticate';
import { invalidateRun } from './audience';
import { getRouteModel, listPings, upsertRouteModel } from './location-queries';
import { listRiderGuardians, listRiders } from './rider-queries';
import {
    lockRun,
    markRunEnded,
    markRunStarted,
    reopenRun,
    updateDelay,
    updateDriverSession,
    type RunRow,
} from './run-queries';

/** Runs `work` under the lock of a run that the actor drives today. */
export function withDriverRun<Result>(
    { context, actor, input }: { context: Context; actor: Actor; input: { runId: string } },
    work: (transaction: Context, run: RunRow) => Promise<Result>,
): Promise<Result> {
    return runTransaction(context, async (transaction) => {
        const schoolRun = await lockRun(transaction, actor.schoolId, input.runId);
        const run = requireFound(schoolRun?.driverId === actor.userId ? schoolRun : null, 'run');
        if (run.date !== actor.today)
            throw new ApiError('conflict', 'This run is for another day.');
        return work(transaction, run);
    });
}

export function isOnOtherDevice({ driverSessionId }: RunRow, { sessionId }: Actor): boolean {
    return driverSessionId !== null && driverSessionId !== sessionId;
}

export async function moveRunToDevice(
    transaction: Context,
    run: RunRow,
    actor: Actor,
): Promise<void> {
    if (run.driverSessionId === actor.sessionId) return;
    await updateDriverSession(transaction, run.id, actor.sessionId);
    transaction.realtime.invalidate([rooms.forUser(actor.userId)], ['runs']);
}

export async function startRun(transaction: Context, run: RunRow): Promise<void> {
    if (run.status === 'active') return;
    if (run.status === 'ended') await reopenRun(transaction, run.routeId, run.date);
    else await markRunStarted(transaction, run.id, run.driverId);
    await invalidateRun(transaction, run);
}

export async function listAboardNames(context: Context, run: RunRow): Promise<string[]> {
    const riders = await listRiders(context, [run.routeId], run.date);
    return riders.filter(isAboard).map(({ name }) => name);
}

async function updateRouteModel(transaction: Context, run: RunRow): Promise<void> {
    const model = await getRouteModel(transaction, run.routeId);
    const fixes = (await listPings(transaction, run.id)).map(toFix);
    await upsertRouteModel(transaction, run.routeId, learnFromRun(model, run.stops, fixes));
}

export async function endRun(transaction: Context, run: RunRow): Promise<void> {
    if (run.status === 'ended') return;
    if (run.status === 'not_started') throw new ApiError('conflict', 'This run has not started.');
    const aboardNames = await listAboardNames(transaction, run);
    if (aboardNames.length > 0) {
        throw new ApiError(
            'conflict',
            `The run cannot end with ${formatList(aboardNames)} still on board.`,
        );
    }
    await markRunEnded(transaction, run.id);
    // A resumed run was learned when it first ended.
    if (!run.resumedAt) await updateRouteModel(transaction, run);
    await invalidateRun(transaction, run);
}

export async function reportDelay(
    transaction: Context,
    run: RunRow,
    delayMinutes: number,
): Promise<void> {
    if (run.status === 'ended') throw new ApiError('conflict', 'This run has ended.');
    if (run.delayMinutes === delayMinutes) return;
    await updateDelay(transaction, run.id, delayMinutes);
    const guardians = await listRiderGuardians(transaction, run);
    const wardIdsByGuardianId = new Map(guardians.map((row) => [row.guardianId, row.studentId]));
    const recipients = [...wardIdsByGuardianId].map(([userId, studentId]) => ({
        userId,
        studentId,
    }));
    await notifyRecipients(transaction, recipients, {
        kind: 'bus_delay',
        body: `${run.routeName} is running about ${formatCount(delayMinutes, 'minute')} late.`,
        subjectId: run.id,
    });
    await invalidateRun(transaction, run);
}
