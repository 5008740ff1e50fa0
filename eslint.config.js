const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_PATHS = ['./index.ts', './app', './components', './hooks', './src'];
const TOOLING_PATHS = ['./dev', './test', './bench', './scripts'];

const importZones = [
    {
        target: './contract',
        from: [...APP_PATHS, './server'],
        message: 'The contract imports no other module of this repository.',
    },
    { target: APP_PATHS, from: './server', message: 'Share code through contract/.' },
    { target: './server', from: APP_PATHS, message: 'Share code through contract/.' },
    {
        target: [...APP_PATHS, './server', './contract'],
        from: TOOLING_PATHS,
        message: 'Shipped code receives stand-ins as arguments from a dev or test entry.',
    },
];

module.exports = defineConfig([
    globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'test-results/', 'playwright-report/']),
    expoConfig,
    {
        rules: {
            'import/no-restricted-paths': ['error', { zones: importZones }],
            // These parse every dependency to repeat checks that tsc makes.
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'no-nested-ternary': 'error',
            // Vitest and Playwright read a fixture's dependencies from its parameter pattern.
            'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['test/**'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-non-null-assertion': 'error',
            '@typescript-eslint/ban-ts-comment': 'error',
        },
    },
]);
