import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import { ROOT_DIRECTORY } from '../../scripts/expo-cli';

/** String literals and property names of development code, which minification keeps. */
const DEVELOPMENT_MARKERS = [
    'Test logins',
    '/test-logins/',
    'sample_schools',
    'Sofia Marchetti',
    'Grace Okafor',
    'Bellward mail inbox',
    'local-push-token',
    'This dialog stands in for',
    'Sample ID',
    'sample-platform-secret',
    'loopback-only-secret-key',
    'pressBanner',
    'Invalid secure storage key',
];

function readScripts(directory: string) {
    const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
    return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
        .filter((file) => /\.(js|html|map)$/.test(file))
        .map((file) => readFileSync(path.join(absoluteDirectory, file), 'utf8'))
        .join('\n');
}

function listMarkers(code: string) {
    return DEVELOPMENT_MARKERS.filter((marker) => code.includes(marker));
}

/** esbuild writes the path of each bundled module in a comment above it. */
function listSourceDirectories(code: string) {
    return [...new Set(code.match(/(?<=^\/\/ (\.\.\/)?)\w+(?=\/\S+\.tsx?$)/gm))].sort();
}

function bundleEntries(entryPoints: string[]) {
    const { outputFiles } = buildSync({
        absWorkingDir: ROOT_DIRECTORY,
        entryPoints,
        bundle: true,
        platform: 'node',
        packages: 'external',
        loader: { '.png': 'empty' },
        outdir: 'unwritten',
        write: false,
        logLevel: 'error',
    });
    return outputFiles.map(({ text }) => text).join('\n');
}

test('The production web bundle holds no development code', () => {
    const code = readScripts('dist/web');

    expect(code.includes('Connect to verify'), 'dist/web holds the app').toBe(true);
    expect(listMarkers(code)).toEqual([]);
});

test('The server build holds no development code', () => {
    expect(listMarkers(readScripts('server/dist'))).toEqual([]);
});

test("The server build is made of the server's source and the contract alone", () => {
    expect(listSourceDirectories(readScripts('server/dist'))).toEqual(['contract', 'src']);
});

test('The marker check finds every marker in a development build', () => {
    const code = bundleEntries(['dev/index.ts', 'dev/start.ts', 'test/app/support/phone.tsx']);

    expect(listMarkers(code)).toEqual(DEVELOPMENT_MARKERS);
});

test('The source check finds dev/ in a development build', () => {
    expect(listSourceDirectories(bundleEntries(['dev/start.ts']))).toContain('dev');
});
