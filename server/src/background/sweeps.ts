import type { Context } from '../context';

/** A Node timer can fire a millisecond early. */
const TIMER_MARGIN_MS = 2;

/** Periodic work. It must be idempotent, and safe when several processes run it at once. */
export type Sweep = {
    name: string;
    intervalMs: number;
    /** Runs on the clock's own multiples of `intervalMs`, for a deadline that falls on one. */
    isAligned?: boolean;
    run: (context: Context) => Promise<unknown>;
};

type SweepRunner = {
    /** Runs the sweep once more, after any run in progress. Rejects if that run fails. */
    runNow: () => Promise<unknown>;
    stop: () => Promise<unknown>;
};

export function startSweep(context: Context, sweep: Sweep): SweepRunner {
    let lastRun: Promise<unknown> = Promise.resolve();
    let pendingRunCount = 0;
    let timer = scheduleRun();

    function runNow(): Promise<unknown> {
        pendingRunCount++;
        const run = lastRun.then(() => sweep.run(context));
        lastRun = run
            .catch((error: unknown) =>
                context.logger.error({ error, sweep: sweep.name }, 'Sweep failed'),
            )
            .finally(() => pendingRunCount--);
        return run;
    }

    function scheduleRun(): NodeJS.Timeout {
        const elapsedMs = sweep.isAligned ? context.clock.now().getTime() % sweep.intervalMs : 0;
        return setTimeout(
            () => {
                timer = scheduleRun();
                if (pendingRunCount === 0) void runNow();
            },
            sweep.intervalMs - elapsedMs + TIMER_MARGIN_MS,
        );
    }

    function stop(): Promise<unknown> {
        clearTimeout(timer);
        return lastRun;
    }

    return { runNow, stop };
}
