const moduleNameMapper = {
    '/sound-files$': '<rootDir>/test/phone/sound-files.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/test'];

/** As for a phone, whose engine needs little rewritten. */
const babelFor = (platform) => [
    'babel-jest',
    { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } },
];
/** Every library but React Native's own, which are written in Flow. */
const LIBRARY = '/node_modules/(?!react-native/|@react-native/).*\\.[jt]sx?$';

/** Screens are rendered under each phone's preset. */
const screensOn = (platform) => {
    const { transformIgnorePatterns } = require('jest-expo/jest-preset');
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots,
        moduleNameMapper,
        testMatch: ['**/*.test.tsx'],
        transform: {
            [LIBRARY]: ['<rootDir>/test/compile-library.js', { platform }],
            '\\.[jt]sx?$': babelFor(platform),
        },
        resolver: 'react-native-worklets/jest/resolver',
        setupFiles: ['react-native-unistyles/mocks', '<rootDir>/src/theme/register.ts'],
        transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
            pattern.replace('(?!(', '(?!(nanoid|'),
        ),
    };
};

module.exports = {
    // The first test of a screen also compiles React Native, which takes minutes on a cold cache.
    testTimeout: 360_000,
    projects: [
        {
            displayName: 'logic',
            roots,
            moduleNameMapper,
            transform: { '\\.[jt]s$': babelFor('ios') },
            testMatch: ['**/*.test.ts'],
            testEnvironment: '<rootDir>/test/time-zone-environment.js',
            transformIgnorePatterns: ['/node_modules/(?!nanoid|expo/)'],
        },
        screensOn('ios'),
        screensOn('android'),
    ],
};
