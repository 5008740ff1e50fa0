import type { Browser, Geolocation, Page, ViewportSize } from '@playwright/test';

export type DevicePool = ReturnType<typeof createDevicePool>;

export type DeviceOptions = {
    viewport: ViewportSize;
    /** If given, every other permission is denied. */
    permissions?: string[];
    geolocation?: Geolocation;
};

async function clearHistory(page: Page) {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Page.resetNavigationHistory');
    await devTools.detach();
}

/** Pages that are wiped and reused, because a new one spends seconds compiling the bundle. */
export function createDevicePool(browser: Browser, origin: string) {
    // Runs no script, and keeps the page in the renderer process and the storage of `origin`.
    const idleUrl = `${origin}/favicon.ico`;
    const idlePages: Page[] = [];

    async function createPage() {
        const page = await (await browser.newContext()).newPage();
        await page.goto(idleUrl);
        return page;
    }

    return {
        async acquirePage(storedValues: Record<string, string>, options: DeviceOptions) {
            const page = idlePages.pop() ?? (await createPage());
            await page.evaluate((values) => Object.assign(localStorage, values), storedValues);
            await page.setViewportSize(options.viewport);
            if (options.permissions) await page.context().grantPermissions(options.permissions);
            if (options.geolocation) await page.context().setGeolocation(options.geolocation);
            return page;
        },
        async releasePage(page: Page) {
            const context = page.context();
            if (page.isClosed()) return context.close();
            const otherTabs = context.pages().filter((tab) => tab !== page);
            await Promise.all(otherTabs.map((tab) => tab.close()));
            for (const event of ['weberror', 'console', 'request'])
                context.removeAllListeners(event);
            page.removeAllListeners('dialog');
            await page.unrouteAll({ behavior: 'ignoreErrors' });
            await context.setOffline(false);
            await context.clearPermissions();
            await context.setGeolocation(null);
            await page.goto(idleUrl);
            await page.evaluate(() => localStorage.clear());
            await clearHistory(page);
            idlePages.push(page);
        },
    };
}
