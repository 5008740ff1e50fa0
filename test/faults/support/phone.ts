import { setTimeout as sleep } from 'node:timers/promises';
import { vi } from 'vitest';
import type { ApiError } from '../../../contract/errors';
import type { ApiCaller } from '../../../dev/support/api-client';
import type { Person } from '../../../dev/support/school-builder';
import { registerCleanup } from './cleanups';
import { mockNativeModules } from './native-modules';

const RETRY_DELAY_MS = 250;
const MAX_ATTEMPT_COUNT = 240;

export type Phone = Awaited<ReturnType<typeof startPhone>>;

/** The app keeps its state in modules, so each phone loads its own copy. Start one at a time. */
export async function startPhone(serverUrl: string, person: Person) {
    vi.resetModules();
    const { reportNetworkRestored } = mockNativeModules();
    const { startHeadlessApp } = await import('./headless-app');
    const app = await startHeadlessApp(serverUrl, person);
    registerCleanup(app.stop);

    const callWithRetries: ApiCaller = async (endpoint, input) => {
        for (let attemptCount = 1; ; attemptCount++) {
            try {
                return await app.call(endpoint, input);
            } catch (error) {
                const isTransient =
                    app.isConnectionError(error) || (error as ApiError).code === 'internal';
                if (!isTransient || attemptCount === MAX_ATTEMPT_COUNT) throw error;
                await sleep(RETRY_DELAY_MS);
            }
        }
    };

    // The phone's user repeats an action that failed, and never refreshes a screen.
    return { ...app, reportNetworkRestored, user: { ...person, call: callWithRetries } };
}
