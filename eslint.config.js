const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**'];

/** Top-level directories from the highest layer to the lowest. Imports only point downwards. */
const LAYERS = [
    ['dev', 'e2e', 'cluster', 'bench', 'testing'],
    ['app'],
    ['sheets'],
    ['components'],
    ['hooks'],
    ['context'],
    ['services', 'api', 'util'],
    ['sync'],
    ['engine'],
];

const layerZones = LAYERS.slice(1).flatMap((directories, index) =>
    LAYERS.slice(0, index + 1)
        .flat()
        .map((higherDirectory) => ({
            target: directories.map((directory) => `./${directory}`),
            from: `./${higherDirectory}`,
            // The generated wire types have no runtime code, so every layer may import them.
            except: ['./schema.generated.ts'],
        })),
);

/** Each of these package indexes adds over a thousand modules to the bundle. */
const PACKAGE_INDEXES = ['lucide-react-native', 'date-fns'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the single module instead of the package index.',
}));

module.exports = defineConfig([
    globalIgnores([
        '**/.cache',
        '.expo',
        'android',
        'ios',
        'dist',
        'server',
        'test-results',
        '**/*.generated.ts',
    ]),
    expoConfig,
    prettierConfig,
    {
        files: ['**/*.{ts,tsx}'],
        rules: {
            '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/no-explicit-any': 'error',
            // tsc checks imports, and these rules parse every imported package again.
            'import/default': 'off',
            'import/export': 'off',
            'import/namespace': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
            'import/no-unresolved': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TEST_FILES,
        rules: {
            '@typescript-eslint/explicit-function-return-type': [
                'error',
                { allowExpressions: true },
            ],
            'import/no-restricted-paths': ['error', { zones: layerZones }],
            'no-restricted-imports': ['error', { paths: PACKAGE_INDEXES }],
        },
    },
    {
        files: ['engine/**', 'sync/**'],
        ignores: TEST_FILES,
        rules: {
            'no-restricted-globals': ['error', 'fetch', 'setInterval', 'setTimeout'],
            'no-restricted-imports': [
                'error',
                {
                    patterns: [
                        'react*',
                        '@react*',
                        'expo',
                        'expo-*',
                        'expo/*',
                        'node:*',
                        'socket.io*',
                    ],
                },
            ],
            'no-restricted-properties': [
                'error',
                { object: 'Date', property: 'now' },
                { object: 'Math', property: 'random' },
            ],
        },
    },
]);
