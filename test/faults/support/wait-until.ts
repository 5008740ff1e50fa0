import { vi } from 'vitest';

/** Longer than a killed process's job takes to expire and run again. */
const TIMEOUT_MS = 120_000;

export function waitUntil(description: string, isSatisfied: () => boolean | Promise<boolean>) {
    return vi.waitFor(
        async () => {
            if (!(await isSatisfied())) throw new Error(`Timed out waiting until ${description}`);
        },
        { timeout: TIMEOUT_MS, interval: 100 },
    );
}
