import { addMinutes } from '../../../contract/school-time';
import { formatCount } from '../../../contract/text';
import type { Sweep } from '../background/sweeps';
import type { Context } from '../context';
import { sql } from '../database/database';
import { runTransaction } from '../database/transaction';
import { estimateRunSeconds } from '../eta/legs';
import { notifyOffice } from '../notifications/send';
import { endRun, listAboardNames } from './lifecycle';
import { deleteLocationsBefore, getRouteModel } from './location-queries';
import { claimProblemReport, listRuns, lockRun, type RunProblem, type RunRow } from './run-queries';

const MAX_SILENCE_MINUTES = 5;
/** Counted from the route's usual duration plus any delay that the driver reported. */
const MAX_OVERRUN_MINUTES = 30;
const PING_RETENTION_DAYS = 30;

function getMinutesSince({ clock }: Context, timestamp: string | null): number {
    return timestamp ? (clock.now().getTime() - Date.parse(timestamp)) / 60_000 : 0;
}

function reportProblem(
    context: Context,
    run: RunRow,
    problem: RunProblem,
    predicate: string,
): Promise<void> {
    return runTransaction(context, async (transaction) => {
        if (!(await claimProblemReport(transaction, run.id, problem))) return;
        const { length: aboardCount } = await listAboardNames(transaction, run);
        await notifyOffice(transaction, run.schoolId, {
            kind: 'bus_problem',
            body: `${run.routeName} ${predicate}, with ${formatCount(aboardCount, 'child', 'children')} on board. Call the driver.`,
            subjectId: run.id,
        });
    });
}

async function checkSilence(context: Context, run: RunRow): Promise<void> {
    const silentMinutes = getMinutesSince(
        context,
        run.lastPingAt ?? run.resumedAt ?? run.startedAt,
    );
    if (run.isSilenceReported || silentMinutes < MAX_SILENCE_MINUTES) return;
    const predicate = run.isLocationDenied
        ? "has location turned off on the driver's phone"
        : `has sent no location for ${Math.floor(silentMinutes)} minutes`;
    await reportProblem(context, run, 'silence', predicate);
}

async function checkDuration(context: Context, run: RunRow): Promise<void> {
    const activeMinutes = getMinutesSince(context, run.resumedAt ?? run.startedAt);
    if (run.isOverdueReported || activeMinutes < MAX_OVERRUN_MINUTES) return;
    const model = await getRouteModel(context, run.routeId);
    const overrunMinutes = activeMinutes - estimateRunSeconds(model, run.stops) / 60;
    if (overrunMinutes < MAX_OVERRUN_MINUTES + (run.delayMinutes ?? 0)) return;
    await reportProblem(
        context,
        run,
        'overdue',
        `is ${Math.floor(overrunMinutes)} minutes overdue`,
    );
}

/** A run with a child still recorded as aboard stays active until the office resolves that child. */
function endExpiredRun(context: Context, { id, schoolId }: RunRow): Promise<void> {
    return runTransaction(context, async (transaction) => {
        const run = await lockRun(transaction, schoolId, id);
        if (run && (await listAboardNames(transaction, run)).length === 0)
            await endRun(transaction, run);
    });
}

export const runMonitorSweep: Sweep = {
    name: 'run-monitor',
    intervalMs: 30_000,
    run: async (context) => {
        for (const run of await listRuns(context, sql`runs.status = 'active'`)) {
            await checkSilence(context, run);
            await checkDuration(context, run);
            if (run.date < run.today) await endExpiredRun(context, run);
        }
    },
};

export const pingRetentionSweep: Sweep = {
    name: 'ping-retention',
    intervalMs: 600_000,
    run: (context) =>
        deleteLocationsBefore(
            context,
            addMinutes(context.clock.now(), -PING_RETENTION_DAYS * 24 * 60),
        ),
};
