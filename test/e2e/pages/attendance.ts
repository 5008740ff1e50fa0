import type { Page } from '@playwright/test';
import { getListRow, pressButton } from '../support/actions';

/** A student's row on the roster, or a car's in the car line. */
export function openStudentDay(page: Page, name: string) {
    return getListRow(page, name).getByText(name).click();
}

/** Completes the open dialog that asks for a reason. */
export async function submitReason(page: Page, reason: string, submitLabel: string) {
    await page.getByRole('radio', { name: reason }).click();
    await pressButton(page.getByRole('dialog'), submitLabel);
}

export function openJoinDialog(page: Page) {
    return pressButton(page, /^I'm here/);
}
