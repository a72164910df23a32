import {checkReleaseContent} from '../../../scripts/checkNative/releaseContent';

const entryModule = {relativePath: 'index.js', source: ''};

test('checkReleaseContent accepts application code and assets', () => {
    const modules = [
        entryModule,
        {relativePath: 'src/services/auth.ts', source: 'GoogleAuthProvider.credential(idToken);'},
        {relativePath: 'assets/icons/bell.png', source: ''},
    ];

    expect(() => checkReleaseContent(modules)).not.toThrow();
});

test('checkReleaseContent rejects a module list without the entry point', () => {
    expect(() => checkReleaseContent([])).toThrow('modules does not include the entry point index.js');
});

test.each(['dev/backend.ts', 'test/support/builders.ts', 'functions/src/index.ts'])(
    'checkReleaseContent rejects the module %s',
    relativePath => {
        const modules = [entryModule, {relativePath, source: ''}];

        expect(() => checkReleaseContent(modules)).toThrow(`${relativePath} is not a release module`);
    },
);

test.each([
    ['the emulator project id', "projectId: 'demo-sauteday'"],
    ['a loopback address', "'http://127.0.0.1:9099'"],
    ['an emulator connection', 'connectFirestoreEmulator(firestore, host, port)'],
    ['a test login', 'JSON.stringify({sub: userId})'],
    ['a private key', '-----BEGIN PRIVATE KEY-----'],
    ['an OAuth client secret', 'authorize({clientSecret})'],
    ['an object store credential', 'Config.MEDIA_SECRET_ACCESS_KEY'],
])('checkReleaseContent rejects a module that contains %s', (description, source) => {
    const modules = [entryModule, {relativePath: 'src/settings.ts', source}];

    expect(() => checkReleaseContent(modules)).toThrow(`src/settings.ts contains ${description}`);
});
