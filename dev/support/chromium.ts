import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * The first three each start an extra renderer for every page. Passing the switch replaces
 * Playwright's own list, so the rest repeat the entries of it that matter here.
 */
const DISABLED_FEATURES = [
    'SpareRendererForSitePerProcess',
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'AimEnabled',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
];

function findChromium(): string {
    const candidates = (process.env.PATH ?? '')
        .split(path.delimiter)
        .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
    if (!executablePath)
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    return executablePath;
}

export function getLaunchOptions(extraArgs: string[] = []): LaunchOptions {
    return {
        executablePath: findChromium(),
        args: [
            '--disable-gpu',
            '--disable-quic',
            `--disable-features=${DISABLED_FEATURES.join(',')}`,
            // Chromium's own background requests must not leave loopback either.
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
            ...extraArgs,
        ],
    };
}
