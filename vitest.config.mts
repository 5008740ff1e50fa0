import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['test/{server,contract,native}/**/*.test.ts'],
        setupFiles: ['test/support/seed-properties.ts'],
        // Each file has its own server and database, so a worker can load the modules once.
        isolate: false,
        maxWorkers: '100%',
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    },
});
