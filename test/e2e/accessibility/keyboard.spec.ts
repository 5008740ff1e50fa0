import type { Page } from '@playwright/test';
import { getButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

/** Opens a dialog of Settings with the keyboard. */
async function openJoinDialog(page: Page) {
    const opener = getButton(page, /Join another school/);
    await opener.press('Enter');
    const dialog = page.getByRole('dialog');
    await expect(dialog.and(page.locator(':focus-within'))).toBeVisible();
    return { opener, dialog };
}

test.describe('Accessibility', () => {
    test('Tab wraps around within a dialog', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('guardian'), { path: '/settings' });
        const { dialog } = await openJoinDialog(page);

        await dialog.getByRole('button').last().press('Tab');

        await expect(dialog.getByRole('textbox')).toBeFocused();
    });

    test('Escape closes a dialog and returns the focus', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('guardian'), { path: '/settings' });
        const { opener, dialog } = await openJoinDialog(page);

        await page.keyboard.press('Escape');

        await expect(dialog).toBeHidden();
        await expect(opener).toBeFocused();
    });

    test('Space toggles a switch', async ({ school, openApp }) => {
        const page = await openApp(await school.addPerson('guardian'), { path: '/settings' });
        const toggle = page.getByRole('switch', { name: /^New messages/ });
        await expect(toggle).toBeChecked();

        await toggle.press('Space');

        await expect(toggle).not.toBeChecked();
    });
});
