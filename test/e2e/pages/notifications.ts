import type { Page } from '@playwright/test';

/**
 * Grants the notification permission and records the banners that the open page shows from now on.
 * They are still constructed by the browser's own Notification API.
 */
export async function observeNotifications(page: Page) {
    await page.context().grantPermissions(['notifications']);
    const banners = await page.evaluateHandle(() => {
        const shown: Notification[] = [];
        window.Notification = class extends Notification {
            constructor(title: string, options?: NotificationOptions) {
                super(title, options);
                shown.push(this);
            }
        };
        return shown;
    });
    return {
        listBodies: () => banners.evaluate((shown) => shown.map(({ body }) => body)),
        listUrgentBodies: () =>
            banners.evaluate((shown) =>
                shown.filter((banner) => banner.requireInteraction).map(({ body }) => body),
            ),
        pressLatest: () =>
            banners.evaluate((shown) => shown.at(-1)!.dispatchEvent(new Event('click'))),
    };
}
