const moduleNameMapper = {
    '/sound-files$': '<rootDir>/test/phone/sound-files.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
};
const roots = ['<rootDir>/src', '<rootDir>/test'];

/** Screens are rendered under each phone's preset. */
const screensOn = (platform) => {
    const { transformIgnorePatterns } = require('jest-expo/jest-preset');
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots,
        moduleNameMapper,
        testMatch: ['**/*.test.tsx'],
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
            transform: { '\\.[jt]s$': 'babel-jest' },
            testMatch: ['**/*.test.ts'],
            testEnvironment: '<rootDir>/test/time-zone-environment.js',
            transformIgnorePatterns: ['/node_modules/(?!nanoid|expo/)'],
        },
        screensOn('ios'),
        screensOn('android'),
    ],
};
