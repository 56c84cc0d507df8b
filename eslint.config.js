const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** From the top down. A layer imports only from itself and from the layers after it. */
const LAYERS = [
    'routes',
    'screens',
    'components',
    'services',
    'stores',
    'storage',
    'theme',
    'locale',
    'domain',
];
const TESTS = ['**/*.test.{ts,tsx}'];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
}));

const LUCIDE_INDEX = {
    name: 'lucide-react-native',
    message: 'The index adds over 2 MB. Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
};

const SHEET_ON_TEXT = {
    selector:
        'JSXOpeningElement[name.name=/^(AppText|ProblemLine)$/] MemberExpression[object.name="styles"]',
    message: "A sheet's style does not reach this text in a browser. Pass a plain object.",
};

const NO_CLOCK = 'The domain never reads the clock: pass `now` in.';

module.exports = defineConfig([
    { ignores: ['dist', '.expo', 'ios', 'android', 'test-results', 'expo-env.d.ts'] },
    expo,
    {
        // tsc checks what is imported from a library, and parsing each one again is slow.
        settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    },
    {
        files: ['*.config.js'],
        languageOptions: { globals: { __dirname: 'readonly' } },
    },
    {
        files: ['src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
        ignores: TESTS,
        rules: {
            'import/no-restricted-paths': ['error', { zones: upwardImports }],
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            '@typescript-eslint/no-restricted-imports': ['error', { paths: [LUCIDE_INDEX] }],
            'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
            'no-restricted-syntax': ['error', SHEET_ON_TEXT],
        },
    },
    {
        files: ['src/domain/**/*.ts'],
        ignores: TESTS,
        rules: {
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        {
                            regex: '^@?(react|expo|zustand)',
                            message: 'The domain is plain TypeScript.',
                        },
                    ],
                },
            ],
            'no-restricted-syntax': [
                'error',
                { selector: 'MemberExpression[property.name="now"]', message: NO_CLOCK },
                {
                    selector: '[callee.name=/^(Date|dayjs)$/][arguments.length=0]',
                    message: NO_CLOCK,
                },
            ],
        },
    },
]);
