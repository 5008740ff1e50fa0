const { withGradleProperties, withInfoPlist } = require('expo/config-plugins');
const { version } = require('./package.json');

const NAVY = '#061B33';
const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.bellward';
const CAMERA_PERMISSION =
    'Bellward uses the camera to scan pickup passes, and to photograph children and the people who collect them.';

/** expo-task-manager adds the `fetch` mode, and the app has no task that uses it. */
function withoutBackgroundFetch(config) {
    return withInfoPlist(config, (plistConfig) => {
        const infoPlist = plistConfig.modResults;
        infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter(
            (mode) => mode !== 'fetch',
        );
        return plistConfig;
    });
}

/** AsyncStorage's default limit on Android is 6 MB, and a roster of 5,000 students takes about 4. */
function withLargerAsyncStorage(config) {
    return withGradleProperties(config, (gradleConfig) => {
        const key = 'AsyncStorage_db_size_in_MB';
        gradleConfig.modResults = [
            ...gradleConfig.modResults.filter((property) => property.key !== key),
            { type: 'property', key, value: '32' },
        ];
        return gradleConfig;
    });
}

/** `root` is the path from the Expo project's directory to the repository's. */
module.exports = ({ root = '.' }) => ({
    name: 'Bellward',
    slug: 'bellward',
    scheme: 'bellward',
    version,
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'light',
    backgroundColor: NAVY,
    icon: `${root}/assets/branding/icon.png`,
    ios: {
        bundleIdentifier: APPLICATION_ID,
        supportsTablet: true,
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        infoPlist: {
            // A debug build reaches the bundler and the API over loopback.
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
            // The share sheet's "Save Image" runs in this app's process, and requires this key.
            NSPhotoLibraryAddUsageDescription:
                'Bellward saves a pickup pass to your photos when you choose Save Image.',
        },
    },
    android: {
        package: APPLICATION_ID,
        // The offline roster must not be copied to a cloud backup.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: `${root}/assets/branding/adaptive-icon.png`,
            backgroundColor: NAVY,
        },
        blockedPermissions: [
            'SYSTEM_ALERT_WINDOW',
            'ACCESS_WIFI_STATE',
            'RECORD_AUDIO',
            'READ_EXTERNAL_STORAGE',
            'WRITE_EXTERNAL_STORAGE',
        ].map((permission) => `android.permission.${permission}`),
    },
    web: { output: 'single', favicon: `${root}/assets/branding/mark.png`, themeColor: NAVY },
    plugins: [
        [
            'expo-splash-screen',
            { image: `${root}/assets/branding/mark.png`, imageWidth: 160, backgroundColor: NAVY },
        ],
        [
            'expo-camera',
            {
                cameraPermission: CAMERA_PERMISSION,
                microphonePermission: false,
                recordAudioAndroid: false,
            },
        ],
        [
            'expo-image-picker',
            {
                cameraPermission: CAMERA_PERMISSION,
                photosPermission:
                    'Bellward uses the photo that you choose, so that staff can recognise a child or the person who collects them.',
                microphonePermission: false,
            },
        ],
        [
            'expo-local-authentication',
            { faceIDPermission: 'Bellward uses Face ID to unlock the app.' },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission:
                    'Bellward shares the position of the bus during a run, and can mark a stop where you stand.',
                locationAlwaysPermission: false,
                locationAlwaysAndWhenInUsePermission: false,
                motionUsagePermission: false,
                isIosBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
            },
        ],
        // The app's text is English, so a right-to-left device locale must not mirror the layout.
        ['expo-localization', { supportsRTL: false }],
        [
            'expo-notifications',
            { icon: `${root}/assets/branding/notification-icon.png`, color: NAVY },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
        'expo-secure-store',
        'expo-web-browser',
        withoutBackgroundFetch,
        withLargerAsyncStorage,
    ],
    extra: { hasAndroidMapsKey: Boolean(process.env.ANDROID_MAPS_API_KEY) },
    experiments: { reactCompiler: true },
});
