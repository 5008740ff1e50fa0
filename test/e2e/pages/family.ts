import type { Page } from '@playwright/test';
import { fillField, pressButton } from '../support/actions';

/** A ward's card on Guardian home. */
export function getWardCard(page: Page, wardName: string) {
    return page.getByTestId('ward-card').filter({ hasText: wardName });
}

/** The status and plan at the top of Ward Detail. */
export function getWardSummary(page: Page) {
    return page.getByTestId('ward-summary');
}

export function openWard(page: Page, wardName: string) {
    return getWardCard(page, wardName).click();
}

/** A pressable list row, whose accessible name continues with its subtitle. */
export function getRow(page: Page, title: string) {
    return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

export function pressRow(page: Page, title: string) {
    return getRow(page, title).click();
}

export function chooseOption(page: Page, title: string) {
    return page.getByRole('radio', { name: new RegExp(`^${title}`) }).click();
}

/** From Ward Detail, arranges a one-time picker for today. It ends on the picker's pass. */
export async function arrangeOneTimePicker(page: Page, name: string, relation: string) {
    await pressButton(page, 'Arrange pickup');
    await chooseOption(page, 'One-time picker');
    await fillField(page, 'Full name', name);
    await fillField(page, 'Relation', relation);
    await pressButton(page, 'Confirm pickup');
}
