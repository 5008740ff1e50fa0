import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { VIEWPORTS } from './test/e2e/support/fixtures';

export default defineConfig({
    testDir: 'test/e2e',
    fullyParallel: true,
    forbidOnly: !!process.env.CI,
    workers: Math.min(availableParallelism(), 4),
    timeout: 180_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        actionTimeout: 15_000,
        viewport: VIEWPORTS[(process.env.VIEWPORT ?? 'phone') as keyof typeof VIEWPORTS],
        locale: 'en-US',
        // Far from the school's zone, so that a time shown in the device's zone fails a test.
        timezoneId: 'Asia/Tokyo',
    },
});
