import {join} from 'node:path';
import {expect} from '@playwright/test';
import {PROJECT_DIRECTORY} from '../../../dev/directories';
import {PORTS} from './backend';

/** `target` is `auth`, `firestore`, `functions`, `media`, or the name of one callable. */
function buildUrlMatcher(target) {
    return url => (target in PORTS ? Number(url.port) === PORTS[target] : url.pathname.endsWith(`/${target}`));
}

/** One phone: the preview in a browser context of its own. */
export class PreviewApp {
    constructor(page) {
        this.page = page;
        /** The visible screen and its top bar. Covered screens stay in `page`. */
        this.screen = page.getByRole('main');
        this.alert = page.getByRole('alertdialog');
        this.shareSheet = page.getByRole('dialog', {name: 'Share', exact: true});
    }

    /** Starts the app, or kills and restarts it. `link` is the URL that launches it. */
    async launch(link) {
        const query = link === undefined ? '' : `?${new URLSearchParams({link})}`;
        await this.page.goto(`${process.env.PREVIEW_URL}/phone.html${query}`);
    }

    /** Restarts the app while Firebase Auth answers 503, after which Auth drops its user. */
    async expireSignIn() {
        await this.page.route(/accounts:lookup/, route =>
            route.fulfill({status: 503, json: {error: {message: 'UNAVAILABLE'}}}),
        );
        await this.launch();
    }

    /** A string `name` must match exactly. */
    pressButton(name) {
        return this.page.getByRole('button', {name, exact: true}).click();
    }

    /** The action sheet ignores a press until its opening animation has ended. */
    async chooseMenuAction(name) {
        const button = this.page.getByRole('dialog').getByRole('button', {name, exact: true});
        await button.waitFor();
        await expect
            .poll(async () => {
                await button.evaluateAll(elements => elements[0]?.click());
                return button.count();
            })
            .toBe(0);
    }

    pressAlertButton(name) {
        return this.alert.getByRole('button', {name, exact: true}).click();
    }

    selectTab(name) {
        return this.page.getByRole('tab', {name, exact: true}).click();
    }

    /** Goes from the last step to the form. */
    async finishCook() {
        await this.pressButton('Finish');
        await this.pressAlertButton('Finish');
        await this.pressButton('Say how it went');
    }

    /** The field's label is the challenge's question. */
    typeReflection(text) {
        return this.screen.getByRole('textbox', {name: /\?$/}).fill(text);
    }

    /** Picks the pictures of the bundled challenges `challengeIds` as the user's photos. */
    async choosePhotos(...challengeIds) {
        const fileChooser = this.page.waitForEvent('filechooser');
        await this.pressButton('Library');
        await (
            await fileChooser
        ).setFiles(challengeIds.map(id => join(PROJECT_DIRECTORY, `content/challenges/${id}.jpg`)));
    }

    /** Needs Cook Mode, with at most one timer in its bar. */
    async startCustomTimer(label, minutes) {
        await this.pressButton('Add a timer');
        await this.screen.getByRole('textbox', {name: 'Minutes'}).fill(String(minutes));
        await this.screen.getByRole('textbox', {name: 'Name (optional)'}).fill(label);
        await this.pressButton('Start new timer');
    }

    updateSettings(changes) {
        return this.page.evaluate(settings => window.device.updateSettings(settings), changes);
    }

    setOffline(isOffline) {
        return this.updateSettings({isOffline});
    }

    openLink(url) {
        return this.page.evaluate(link => window.device.openLink(link), url);
    }

    pressHardwareBack() {
        return this.page.evaluate(() => window.device.pressBackButton());
    }

    /** Holds new requests to `target`. Resolves to a function that releases them. */
    async stallRequests(target) {
        let releaseRequests;
        const released = new Promise(resolve => {
            releaseRequests = resolve;
        });
        await this.page.route(buildUrlMatcher(target), route => released.then(() => route.fallback()));
        return releaseRequests;
    }

    /** Ends new requests to `target` with a network error. Resolves to a function that removes the fault. */
    async failRequests(target) {
        const urlMatcher = buildUrlMatcher(target);
        await this.page.route(urlMatcher, route => route.abort());
        return () => this.page.unroute(urlMatcher);
    }
}
