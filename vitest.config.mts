import { defineConfig } from 'vitest/config';

export default defineConfig({
    test: {
        include: ['test/{server,contract,native}/**/*.test.ts'],
        setupFiles: ['test/support/seed-properties.ts'],
        // `test.extend` mutates the test that it extends, so files must not share loaded modules.
        isolate: true,
        maxWorkers: '100%',
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    },
});
