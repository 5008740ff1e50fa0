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

module.exports = {
    // The first test of a cold run also waits for React Native to be transformed.
    testTimeout: 120_000,
    projects: ['ios', 'android'].map((platform) => ({
        displayName: platform,
        preset: `jest-expo/${platform}`,
        testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
        setupFilesAfterEnv: [
            '<rootDir>/test/app/support/setup.ts',
            '<rootDir>/test/support/seed-properties.ts',
        ],
        transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    })),
};
