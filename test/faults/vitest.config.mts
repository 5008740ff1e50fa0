import { defineConfig } from 'vitest/config';

export default defineConfig({
    esbuild: { jsx: 'automatic' },
    test: {
        include: ['test/faults/*.test.ts'],
        globalSetup: ['test/faults/support/build-server.ts'],
        fileParallelism: false,
        reporters: 'verbose',
        testTimeout: 180_000,
        hookTimeout: 300_000,
        expect: { requireAssertions: true, poll: { timeout: 60_000, interval: 500 } },
    },
});
