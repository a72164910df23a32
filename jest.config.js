/** Packages that publish ES modules or untranspiled source, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
    '@?react-native',
    '@notifee',
    '@reduxjs',
    '@rneui',
    '@sayem314',
    '@shopify',
    'immer',
    'react-error-boundary',
    'react-redux',
    'uuid',
];

/** A suite that runs the phone's code. */
function defineAppSuite(name, setupFilesAfterEnv = []) {
    return {
        displayName: name,
        testMatch: [`<rootDir>/test/${name}/**/*.test.{ts,tsx}`],
        preset: '@react-native/jest-preset',
        testEnvironment: 'node',
        testEnvironmentOptions: {customExportConditions: ['node', 'require', 'react-native']},
        transform: {
            '\\.(m?js|tsx?)$': 'babel-jest',
            '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
        },
        transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
        setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts', ...setupFilesAfterEnv],
    };
}

/** A suite that runs only Node code. */
function defineNodeSuite(name) {
    const presets = [['@babel/preset-env', {targets: {node: 'current'}}], '@babel/preset-typescript'];
    return {
        displayName: name,
        testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
        transform: {'\\.ts$': ['babel-jest', {configFile: false, presets}]},
        setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
    };
}

module.exports = {
    testTimeout: 60_000,
    projects: [
        defineAppSuite('unit'),
        defineAppSuite('screens', ['<rootDir>/test/support/setUpScreens.ts']),
        defineNodeSuite('rules'),
        defineNodeSuite('functions'),
        defineAppSuite('acceptance', ['<rootDir>/test/support/setUpScreens.ts']),
    ],
};
