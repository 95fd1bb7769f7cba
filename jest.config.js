/** Packages that ship only ES modules or untranspiled source, matched by name prefix. */
const TRANSFORMED_PACKAGES = [
    '@expo',
    '@formatjs',
    '@lodev09',
    '@react-native',
    'expo',
    'fast-check',
    'immer',
    'intl-messageformat',
    'lucide-react-native',
    'point-in-polygon-hao',
    'pure-rand',
    'quickselect',
    'rbush',
    'react-intl',
    'react-native',
    'reanimated-color-picker',
    'robust-predicates',
    'standard-navigation',
    'uuid',
];

const sharedOptions = {
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(bench|server|dist|android|ios)/'],
    transformIgnorePatterns: [
        `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
        '/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/',
    ],
};

const nodeOptions = {
    ...sharedOptions,
    testEnvironment: 'node',
    transform: {
        '\\.m?[jt]sx?$': [
            'babel-jest',
            {
                configFile: false,
                presets: ['@babel/preset-typescript'],
                plugins: ['@babel/plugin-transform-modules-commonjs'],
            },
        ],
    },
};

const createPhoneProject = (platform) => {
    const preset = require(`jest-expo/${platform}/jest-preset`);

    return {
        ...sharedOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        resolver: 'react-native-reanimated/jest/resolver',
        transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
        moduleNameMapper: {
            '\\.svg$': '<rootDir>/testing/SvgFile.tsx',
            ...sharedOptions.moduleNameMapper,
        },
        setupFiles: ['<rootDir>/testing/hermesGlobals.ts'],
        setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
        testMatch: [
            '<rootDir>/{components,context,dev,hooks,services,sheets,testing}/**/*.test.{ts,tsx}',
        ],
    };
};

module.exports = {
    // The first test of a file waits while Babel transforms the screens that it loads.
    testTimeout: 180_000,
    // Restarts a worker that has grown, since each screen test file loads the whole app.
    workerIdleMemoryLimit: '1GB',
    projects: [
        {
            ...nodeOptions,
            displayName: 'core',
            testMatch: [
                '<rootDir>/{engine,sync,api,util,scripts}/**/*.test.ts',
                '<rootDir>/*.test.ts',
            ],
            testPathIgnorePatterns: ['\\.integration\\.test\\.ts$'],
        },
        {
            ...nodeOptions,
            displayName: 'integration',
            testMatch: ['<rootDir>/**/*.integration.test.ts'],
        },
        createPhoneProject('ios'),
        createPhoneProject('android'),
    ],
};
