import {BACKEND_HOST} from '../../dev/backend';
import {MEDIA_FAULTS_PATH} from '../../dev/media/faults';
import {adminFirestore, createUser, PORTS} from './support/backend';
import {expect, test} from './support/fixtures';

function requestUrls(page, urls) {
    return page.evaluate(async ({dataUrl, imageUrl}) => {
        const waitForLoad = target =>
            new Promise((resolve, reject) => Object.assign(target, {onload: resolve, onerror: reject}));
        const request = new XMLHttpRequest();
        request.open('GET', dataUrl);
        request.send();
        const image = Object.assign(new window.Image(), {src: imageUrl});
        const results = await Promise.allSettled([fetch(dataUrl), waitForLoad(request), waitForLoad(image)]);
        return results.map(result => result.status);
    }, urls);
}

test('the offline setting fails fetch, XMLHttpRequest and a new image until it is cleared', async ({openApp}) => {
    const app = await openApp(null, {settings: {isOffline: true}});
    const urls = {
        dataUrl: `http://${BACKEND_HOST}:${PORTS.media}${MEDIA_FAULTS_PATH}`,
        imageUrl: (await adminFirestore.doc('challenges/tarka-dal').get()).get('hero_image_url'),
    };

    expect(await requestUrls(app.page, urls)).toEqual(['rejected', 'rejected', 'rejected']);
    await app.setOffline(false);
    expect(await requestUrls(app.page, urls)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});

test('the offline setting ends an open Firestore stream', async ({openApp}) => {
    const app = await openApp(await createUser());
    await expect(app.screen.getByText('Shakshuka with feta')).toBeVisible();
    const failedRequest = app.page.waitForEvent('requestfailed', request => request.url().includes('RID=rpc'));

    await app.setOffline(true);

    expect((await failedRequest).url()).toContain('Firestore/Listen/channel');
});
