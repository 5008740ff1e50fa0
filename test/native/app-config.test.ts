import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { dependencies } from '../../package.json';

type PermissionElement = { $: { 'android:name': string; 'tools:node'?: 'remove' } };
type NativeConfig = {
    ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
    android: {
        manifest: { manifest: { 'uses-permission': PermissionElement[] } };
        gradleProperties: unknown[];
    };
};

let nativeConfig: NativeConfig;

beforeAll(async () => {
    const { stdout } = await promisify(execFile)(
        process.execPath,
        ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
        { env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    nativeConfig = JSON.parse(stdout)._internal.modResults;
});

function listLibraryPermissions(packageName: string): string[] {
    const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
    if (!existsSync(manifestPath)) return [];
    return (
        readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ??
        []
    );
}

/** Gradle merges each library's manifest into the app's, except the entries that the app removes. */
function listAndroidPermissions(): string[] {
    const names = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions));
    for (const { $: attributes } of nativeConfig.android.manifest.manifest['uses-permission']) {
        if (attributes['tools:node'] === 'remove') names.delete(attributes['android:name']);
        else names.add(attributes['android:name']);
    }
    return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

test('Android declares only the permissions that the app uses', () => {
    expect(listAndroidPermissions()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_LOCATION',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECEIVE_BOOT_COMPLETED',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
    ]);
});

test("iOS declares only the permissions that the app uses, each with the app's own text", () => {
    const usageEntries = Object.entries(nativeConfig.ios.infoPlist).filter(([key]) =>
        key.endsWith('UsageDescription'),
    );

    const ownText = expect.stringMatching(/^Bellward /);
    expect(Object.fromEntries(usageEntries)).toEqual({
        NSCameraUsageDescription: ownText,
        NSFaceIDUsageDescription: ownText,
        NSLocationWhenInUseUsageDescription: ownText,
        NSPhotoLibraryAddUsageDescription: ownText,
        NSPhotoLibraryUsageDescription: ownText,
    });
});

test('location is the only iOS background mode', () => {
    expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('iOS allows no arbitrary plain-HTTP loads', () => {
    expect(nativeConfig.ios.infoPlist.NSAppTransportSecurity).toMatchObject({
        NSAllowsArbitraryLoads: false,
    });
});

test('iOS may show an emergency as a time-sensitive notification', () => {
    expect(nativeConfig.ios.entitlements).toMatchObject({
        'com.apple.developer.usernotifications.time-sensitive': true,
    });
});

test("Android's AsyncStorage has room for a large school's roster", () => {
    expect(nativeConfig.android.gradleProperties).toContainEqual({
        type: 'property',
        key: 'AsyncStorage_db_size_in_MB',
        value: '32',
    });
});

test('the iOS icon has no alpha channel', async () => {
    expect(await sharp('assets/branding/icon.png').metadata()).toMatchObject({ hasAlpha: false });
});
