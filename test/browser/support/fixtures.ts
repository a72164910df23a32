import {test as baseTest, expect} from '@playwright/test';
import {EMULATOR_FIREBASE_OPTIONS} from '../../../dev/connectEmulators';
import {DEVICE_SETTINGS_KEY} from '../../../dev/preview/deviceSettings';
import {fetchAuthUser} from './backend';
import {PreviewApp} from './PreviewApp';

export {expect};

export const PHONE_VIEWPORT = {width: 390, height: 844};

/** Any other console error, such as a React warning, is a defect. */
const EXPECTED_CONSOLE_ERRORS = [
    // Network faults.
    'Failed to load resource',
    'blob:offline',
    'Could not reach Cloud Firestore backend',
    // The action sheet library listens for Android's back button.
    'BackHandler is not supported on web',
];

async function buildStorageState(user, settings) {
    const items = {[DEVICE_SETTINGS_KEY]: JSON.stringify({camera: 'granted', notifications: 'granted', ...settings})};
    if (user !== null) {
        const authUser = await fetchAuthUser(user.googleId ?? user);
        items[`firebase:authUser:${EMULATOR_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`] = JSON.stringify(authUser);
        items.signed_in_user_id = authUser.uid;
    }
    const localStorage = Object.entries(items).map(([name, value]) => ({name, value}));
    return {cookies: [], origins: [{origin: process.env.PREVIEW_URL, localStorage}]};
}

export const test = baseTest.extend({
    /**
     * Opens the app on a new phone. `user` is the id of a test login, a result of `createUser`, or null for signed out.
     * `settings` are the phone's `DeviceSettings`, `link` launches the app, and `beforeLaunch(app)` can inject faults.
     * `locale` selects the 12- or 24-hour clock.
     */
    async openApp({browser}, provideFixture) {
        const contexts = [];
        const errorMessages = [];

        await provideFixture(async (user, {settings, link, beforeLaunch, locale = 'en-GB'} = {}) => {
            const context = await browser.newContext({
                viewport: PHONE_VIEWPORT,
                locale,
                reducedMotion: 'reduce',
                permissions: ['clipboard-read', 'clipboard-write'],
                storageState: await buildStorageState(user, settings),
            });
            contexts.push(context);
            const app = new PreviewApp(await context.newPage());
            app.page.on('pageerror', error => errorMessages.push(error.stack || error.message));
            app.page.on('console', message => {
                if (
                    message.type() === 'error' &&
                    !EXPECTED_CONSOLE_ERRORS.some(text => message.text().includes(text))
                ) {
                    errorMessages.push(message.text());
                }
            });
            await beforeLaunch?.(app);
            await app.launch(link);
            return app;
        });

        await Promise.all(contexts.map(context => context.close()));
        expect(errorMessages, 'page errors and React warnings').toEqual([]);
    },
});
