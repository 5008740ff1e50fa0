import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['test/{server,contract,native}/**/*.test.ts'],
        setupFiles: ['test/support/seed-properties.ts'],
        // The database is emptied after each file, so a worker can load the modules once.
        isolate: false,
        maxWorkers: '100%',
        execArgv: ['--max-semi-space-size=64'],
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    },
});
