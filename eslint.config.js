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

/** Node and browsers have these, so no test would notice that Hermes lacks them. */
const APIS_MISSING_FROM_HERMES = [
    { property: 'toSorted' },
    { object: 'Array', property: 'fromAsync' },
    { object: 'Map', property: 'groupBy' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((api) => ({ ...api, message: 'Hermes, the JavaScript engine on phones, lacks this API.' }));
const BROWSER_GLOBALS = [
    'crypto',
    'document',
    'localStorage',
    'location',
    'navigator',
    'sessionStorage',
    'window',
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
        files: ['{app,components,contract,hooks,src}/**/*.{ts,tsx}'],
        ignores: ['**/*.web.*'],
        rules: {
            'no-restricted-properties': ['error', ...APIS_MISSING_FROM_HERMES],
            'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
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
