/** Directories of `src/` from highest to lowest. A directory imports only from its own layer and those below it. */
const LAYERS = [
    ['app'],
    ['screens'],
    ['components', 'hooks'],
    ['store'],
    ['services', 'migrations'],
    ['navigation', 'platform', 'styles'],
    ['entities'],
];

function getSourcePaths(layers) {
    return layers.flat().map(directory => `./src/${directory}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
    target: getSourcePaths([layer]),
    from: getSourcePaths(LAYERS.slice(0, index + 1)),
}));

module.exports = {
    root: true,
    extends: '@react-native',
    plugins: ['import'],
    ignorePatterns: ['android/', 'ios/', 'functions/lib/', 'build/', '/screenshots/', 'test-results/'],
    settings: {'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}}},
    rules: {
        curly: 'error',
        'import/no-duplicates': 'error',
        'import/order': [
            'error',
            {groups: ['builtin', 'external', 'parent', 'sibling'], alphabetize: {order: 'asc', caseInsensitive: true}},
        ],
        'import/no-restricted-paths': [
            'error',
            {
                zones: [
                    ...layerZones,
                    {target: ['./src', './functions', './scripts', './index.js'], from: ['./dev', './test', './bench']},
                    {target: './src', from: ['./functions', './scripts']},
                    {target: ['./functions', './scripts'], from: './src', except: ['./entities']},
                ],
            },
        ],
    },
    overrides: [
        {
            files: ['{src,functions,scripts,dev}/**/*.{ts,tsx}'],
            rules: {
                '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
                '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
                '@typescript-eslint/no-explicit-any': 'error',
                '@typescript-eslint/no-non-null-assertion': 'error',
            },
        },
        {
            files: ['src/entities/**'],
            rules: {'no-restricted-imports': ['error', {patterns: ['react', 'react-*', 'firebase*', '@firebase/*']}]},
        },
        {
            files: ['{functions,scripts,dev,test,bench}/**'],
            env: {node: true},
        },
        {
            files: ['{test,bench}/**'],
            env: {jest: true},
        },
        {
            files: ['test/**'],
            rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect', 'expect.*', 'assert*']}]},
        },
    ],
};
