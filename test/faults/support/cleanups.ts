const cleanups: (() => unknown)[] = [];

/** Registered as each part starts, so that a failed set-up leaves no process running. */
export function registerCleanup(cleanUp: () => unknown) {
    cleanups.push(cleanUp);
}

export async function runCleanups() {
    for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
}
