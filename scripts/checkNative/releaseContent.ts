import type {ProjectModule} from './sourceMap';

const RELEASE_PATH_PATTERN = /^(src\/|assets\/|index\.js$|app\.json$)/;

const FORBIDDEN_CONTENT = [
    {description: 'the emulator project id', pattern: /demo-sauteday/},
    {description: 'a loopback address', pattern: /127\.0\.0\.1|10\.0\.2\.2|localhost/},
    {description: 'an emulator connection', pattern: /connect\w+Emulator/},
    // The Auth emulator accepts unsigned JSON claims in place of a Google ID token.
    {description: 'a test login', pattern: /\{\s*["']?sub["']?\s*:|@example\.\w+/},
    {description: 'a private key', pattern: /-----BEGIN [A-Z ]*PRIVATE KEY-----/},
    {description: 'an OAuth client secret', pattern: /GOCSPX-|client_?secret/i},
    {description: 'an object store credential', pattern: /secret_?access_?key/i},
];

function findViolations({relativePath, source}: ProjectModule): string[] {
    if (!RELEASE_PATH_PATTERN.test(relativePath)) {
        return [`${relativePath} is not a release module`];
    }
    return FORBIDDEN_CONTENT.filter(({pattern}) => pattern.test(source)).map(
        ({description}) => `${relativePath} contains ${description}`,
    );
}

/** Throws if `modules` include development, test or server code, a test login, an emulator address or a secret. */
export function checkReleaseContent(modules: ProjectModule[]): void {
    // Without this check, a source map that failed to list the project's modules would pass.
    if (!modules.some(({relativePath}) => relativePath === 'index.js')) {
        throw new Error('modules does not include the entry point index.js');
    }
    const violations = modules.flatMap(findViolations);
    if (violations.length > 0) {
        throw new Error(`The release bundle has forbidden content:\n${violations.join('\n')}`);
    }
}
