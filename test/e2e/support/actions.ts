import type { Locator, Page } from '@playwright/test';

export function getButton(scope: Page | Locator, name: string | RegExp) {
    return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
    return getButton(scope, name).click();
}

export function fillField(scope: Page | Locator, name: string, text: string) {
    return scope.getByRole('textbox', { name, exact: true }).fill(text);
}

export function getListRow(page: Page, text: string) {
    return page.getByTestId('list-row').filter({ hasText: text, visible: true });
}

/** A bottom tab, or at desk width any entry of the side rail. */
export function openTab(page: Page, name: string) {
    return page.getByRole('tab', { name: new RegExp(`^${name}( \\d+\\+?)?$`) }).click();
}

/** Screens lower in the stack stay in the document, so a text query must skip hidden matches. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
    return scope.getByText(text).filter({ visible: true }).first();
}
