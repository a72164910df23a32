const {availableParallelism} = require('node:os');

/** Packages that publish ES modules or untranspiled source, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
    '@?react-native',
    '@notifee',
    '@reduxjs',
    '@rneui',
    '@sayem314',
    'immer',
    'react-error-boundary',
    'react-redux',
    'uuid',
];

/** Tests that load React Native. */
const appProject = {
    displayName: 'app',
    testMatch: ['<rootDir>/test/{unit,screens,acceptance}/**/*.test.{ts,tsx}', '!**/unit/entities/**'],
    preset: '@react-native/jest-preset',
    testEnvironment: '<rootDir>/test/support/CorruptFrameEnvironment.ts',
    testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
    transform: {
        '\\.(m?js|tsx?)$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    // A global is slow to look up in Jest's sandbox, and React looks these up for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'Symbol', 'WeakMap'],
    setupFiles: ['<rootDir>/test/support/mockLibraries.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts', '<rootDir>/test/support/setUpCorruptFrameRecovery.ts'],
};

/** Tests that load only Node code. */
const nodeProject = {
    displayName: 'node',
    testMatch: ['<rootDir>/test/{unit/entities,rules,functions}/**/*.test.ts'],
    testEnvironment: '<rootDir>/test/support/TimeoutClearingEnvironment.ts',
    transform: {
        '\\.ts$': [
            'babel-jest',
            {
                configFile: false,
                presets: [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'],
            },
        ],
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
};

module.exports = {
    // `runWithTestBackends.ts` starts a backend for each worker.
    maxWorkers: Math.min(3, availableParallelism()),
    workerIdleMemoryLimit: '1GB',
    testTimeout: 120_000,
    projects: [appProject, nodeProject],
};
