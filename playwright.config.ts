import {defineConfig} from '@playwright/test';
import {BACKEND_HOST} from './dev/backend';
import {getChromiumPath} from './dev/launcher/prerequisites';

// Playwright empties its output directory at the start, so each run has its own. The workers inherit this variable.
process.env.BROWSER_RUN_ID ??= String(process.pid);

export default defineConfig({
    projects: [
        {name: 'browser', testDir: 'test/browser'},
        {name: 'screenshots', testDir: 'test/screenshots', timeout: 180_000},
    ],
    globalSetup: './test/browser/support/globalSetup.ts',
    outputDir: `test-results/${process.env.BROWSER_RUN_ID}`,
    preserveOutput: 'failures-only',
    reporter: 'list',
    timeout: 90_000,
    expect: {timeout: 15_000},
    use: {
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: getChromiumPath(),
            args: [
                '--disable-background-networking',
                '--disable-component-update',
                '--disable-sync',
                '--no-first-run',
                // After a network error, the Firestore SDK requests an image from google.com.
                `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${BACKEND_HOST}`,
                '--no-proxy-server',
            ],
        },
    },
});
