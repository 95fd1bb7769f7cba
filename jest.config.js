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
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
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

module.exports = {
    projects: [
        {
            ...nodeOptions,
            displayName: 'core',
            testMatch: ['<rootDir>/{engine,sync,api,util,scripts}/**/*.test.ts'],
            testPathIgnorePatterns: ['\\.integration\\.test\\.ts$'],
        },
        {
            ...nodeOptions,
            displayName: 'integration',
            testMatch: ['<rootDir>/**/*.integration.test.ts'],
        },
    ],
};
