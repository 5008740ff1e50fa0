import type { Page } from '@playwright/test';
import { QR_PERIOD_MS } from '../../../contract/passes';
import type { TestServer } from '../../support/test-server';
import { fillField, pressButton } from '../support/actions';
import type { Camera } from '../support/camera';

export function getPassQr(page: Page) {
    return page.getByRole('img', { name: 'Pass QR code' });
}

/** Points `camera` at the QR on `page`. Call it before opening the scanner. */
export async function showPass(camera: Camera, page: Page) {
    await camera.showImage(await getPassQr(page).screenshot());
}

/** Stops the server's clock at the start of a QR period, so that a slow run cannot outlast a code. */
export function freezeQrRotation({ clock }: TestServer) {
    clock.freezeAt(new Date(Math.ceil(clock.now().getTime() / QR_PERIOD_MS) * QR_PERIOD_MS));
}

export async function revealPin(page: Page) {
    await pressButton(page, 'Show PIN');
    return (await page.getByTestId('pin').innerText()).replace(' ', '');
}

export async function enterPin(page: Page, pin: string) {
    await fillField(page, 'PIN', pin);
    await Promise.all([
        page.waitForResponse('**/verifications/pin'),
        pressButton(page, 'Check PIN'),
    ]);
}

/** The button's label counts the ticked children. */
export function pressRelease(page: Page) {
    return pressButton(page, /^Release( both| all \d+| \d+ of \d+)?$/);
}
