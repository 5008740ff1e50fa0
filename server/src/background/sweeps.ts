import type { Context } from '../context';

/** Periodic work. It must be idempotent, and safe when several processes run it at once. */
export type Sweep = {
    name: string;
    intervalMs: number;
    run: (context: Context) => Promise<unknown>;
};

export type SweepRunner = {
    /** Runs the sweep once more, after any run in progress. Rejects if that run fails. */
    runNow: () => Promise<unknown>;
    stop: () => Promise<unknown>;
};

export function startSweep(context: Context, sweep: Sweep): SweepRunner {
    let lastRun: Promise<unknown> = Promise.resolve();
    let pendingRunCount = 0;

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

    const timer = setInterval(() => {
        if (pendingRunCount === 0) void runNow();
    }, sweep.intervalMs);

    function stop(): Promise<unknown> {
        clearInterval(timer);
        return lastRun;
    }

    return { runNow, stop };
}
