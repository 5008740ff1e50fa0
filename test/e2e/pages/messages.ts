import type { Page } from '@playwright/test';
import { fillField, pressButton } from '../support/actions';

export function getBubble(page: Page, text: string) {
    return page.getByTestId('message').filter({ hasText: text });
}

/** A row of the thread list, the contact list or the Alerts feed. */
export async function writeMessage(page: Page, text: string) {
    await fillField(page, 'Message', text);
    await pressButton(page, 'Send');
}
