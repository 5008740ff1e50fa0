const UNTRANSPILED_PACKAGES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'standard-navigation',
    '@shopify/flash-list',
    'react-error-boundary',
];

// Every screen, and all code that branches on the platform, runs under both presets.
const TEST_FILES_BY_PLATFORM = { ios: '*', android: '{screens,account,bus,device-*}' };

module.exports = {
    // The first test of a cold run also waits for React Native to be transformed.
    testTimeout: 120_000,
    // Jest's default leaves one core idle, which is half of a two-core machine.
    maxWorkers: '100%',
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: [`<rootDir>/test/app/${TEST_FILES_BY_PLATFORM[platform]}.test.{ts,tsx}`],
        setupFilesAfterEnv: [
            '<rootDir>/test/app/support/setup.ts',
            '<rootDir>/test/support/seed-properties.ts',
        ],
        transform: {
            '\\.[jt]sx?$': [
                'babel-jest',
                {
                    configFile: require.resolve('./test/app/support/babel.config.js'),
                    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
                },
            ],
        },
        transformIgnorePatterns: [
            `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
            // React Native's largest files are already compiled.
            'react-native/Libraries/Renderer/implementations/',
        ],
    })),
};
