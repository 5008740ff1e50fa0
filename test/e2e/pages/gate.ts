import { chromium, type Browser, type Page } from '@playwright/test';
import sharp from 'sharp';
import { QR_PERIOD_MS } from '../../../contract/passes';
import { getLaunchOptions } from '../../../dev/support/chromium';
import type { TestServer } from '../../support/test-server';
import { fillField, pressButton } from '../support/actions';
import { test as baseTest } from '../support/fixtures';

type Camera = {
    /** Pass this to `openApp` as `browser`, to give that device the camera. */
    browser: Browser;
    /** Sets what the camera sees from the next time that a page starts it. */
    showImage: (image: Buffer) => Promise<void>;
    /** Points the camera at the QR on `page`. Call it before opening the scanner. */
    showPass: (page: Page) => Promise<void>;
};

const FRAME = { width: 640, height: 480, background: 'white' };

export function getPassQr(page: Page) {
    return page.getByRole('img', { name: 'Pass QR code' });
}

/** Adds `camera`: a Chromium whose video device plays a picture. */
export const test = baseTest.extend<{ camera: Camera }>({
    camera: async ({}, provide, testInfo) => {
        const videoPath = testInfo.outputPath('camera.mjpeg');
        await sharp({ create: { ...FRAME, channels: 3 } })
            .jpeg()
            .toFile(videoPath);
        const browser = await chromium.launch(
            getLaunchOptions([
                '--use-fake-ui-for-media-stream',
                '--use-fake-device-for-media-stream',
                `--use-file-for-fake-video-capture=${videoPath}`,
            ]),
        );
        const showImage = async (image: Buffer) => {
            await sharp(image)
                .resize({ ...FRAME, fit: 'contain' })
                .jpeg()
                .toFile(videoPath);
        };
        await provide({
            browser,
            showImage,
            showPass: async (page) => showImage(await getPassQr(page).screenshot()),
        });
        await browser.close();
    },
});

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
