import { readFileSync } from 'node:fs';
import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { listTextDefects, runWithLargeText } from './large-text';

const MIN_TARGET_SIZE = 44;
const ANIMATION_DURATION_MS = 1000;
const CONTROL_SELECTOR =
    'input:not([type=file]), textarea, button, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';

const FONT_FILES = ['latin', 'latin-ext', 'vietnamese', 'greek', 'cyrillic'].map((subset) =>
    readFileSync(
        require.resolve(`@fontsource-variable/roboto/files/roboto-${subset}-wght-normal.woff2`),
        'base64',
    ),
);

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

/** Text is measured in Android's system font, so that a result does not depend on installed fonts. */
function loadPhoneFont(page: Page) {
    return page.evaluate(async (fontFiles) => {
        if ([...document.fonts].some(({ family }) => family === 'Roboto')) return;
        for (const base64 of fontFiles) {
            const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
            document.fonts.add(await new FontFace('Roboto', bytes, { weight: '100 900' }).load());
        }
    }, FONT_FILES);
}

async function listAxeFindings(page: Page) {
    // AxeBuilder would send and parse axe's source again for every screen.
    const isInjected = await page.evaluate(() => 'axe' in window);
    const axeSource = isInjected ? '// Already injected' : AXE_SOURCE;
    const { violations } = await new AxeBuilder({ page, axeSource })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
        );
}

function listSmallTargets(page: Page) {
    return page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(
            (controls, minSize) =>
                controls
                    // A toast can unmount between the query and this callback.
                    .filter((control) => control.isConnected)
                    .filter((control) => {
                        const { width, height } = control.getBoundingClientRect();
                        return Math.round(Math.min(width, height)) < minSize;
                    })
                    .map((control) => control.ariaLabel ?? control.textContent),
            MIN_TARGET_SIZE,
        );
}

/** Checks again after any finding, which may come from a toast that was still fading in. */
async function listStableFindings<Finding>(
    page: Page,
    listFindings: (page: Page) => Promise<Finding[]>,
) {
    if ((await listFindings(page)).length === 0) return [];
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    return listFindings(page);
}

async function saveScreenshot(page: Page, name: string) {
    const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY;
    if (!screenshotDirectory) return;
    const fileName = `${name}-${page.viewportSize()?.width}.png`;
    await page.screenshot({ path: path.join(screenshotDirectory, fileName) });
}

async function auditLargeText(page: Page, name: string) {
    const defects = await runWithLargeText(page, async () => {
        await saveScreenshot(page, `large-text/${name}`);
        return listStableFindings(page, listTextDefects);
    });
    expect.soft(defects, `text at 200% on ${name}`).toEqual([]);
}

/** Checks the open screen's accessibility. With `SCREENSHOT_DIRECTORY` set, it also saves screenshots. */
export async function auditScreen(page: Page, name: string) {
    await loadPhoneFont(page);
    await expect(page.getByRole('progressbar', { name: /^Loading/ })).toHaveCount(0);
    // Contrast is measured on what is painted, so a dialog must have finished fading in.
    for (const surface of await page.getByTestId('modal-surface').all()) {
        await expect(surface).toHaveCSS('opacity', '1');
    }
    await saveScreenshot(page, name);
    const axeFindings = await listStableFindings(page, listAxeFindings);
    expect.soft(axeFindings, `axe findings on ${name}`).toEqual([]);
    const smallTargets = await listStableFindings(page, listSmallTargets);
    expect.soft(smallTargets, `small targets on ${name}`).toEqual([]);
    await auditLargeText(page, name);
}
