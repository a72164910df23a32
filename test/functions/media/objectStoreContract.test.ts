import {randomUUID} from 'node:crypto';
import {S3MediaClient} from '../../../functions/src/media/S3MediaClient';
import {HOUR_MS} from '../../../src/entities/time';
import {openContractObjectStore} from './contractObjectStore';

const CONTENT = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0x00, 0xff, 0xd9]);

let objectStore;
let settings;
let prefix;
let objectKey;
const client = new S3MediaClient(() => settings);

function putContent(url, {body = CONTENT, contentType = 'image/jpeg'} = {}) {
    return fetch(url, {method: 'PUT', headers: {'Content-Type': contentType}, body});
}

async function uploadObject(key, options) {
    return putContent(await client.signUploadUrl(key, CONTENT.length), options);
}

async function downloadContent(url) {
    return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function listPages(keyPrefix) {
    const pages = [];
    for await (const page of client.listObjectKeys(keyPrefix)) {
        pages.push(page);
    }
    return pages;
}

beforeAll(async () => {
    objectStore = await openContractObjectStore();
    settings = objectStore.settings;
});
afterAll(() => objectStore.close());
beforeEach(() => {
    prefix = `users/${randomUUID()}/`;
    objectKey = `${prefix}cook-1/photo-1.jpg`;
});

test.each([
    ['another length', {body: Buffer.concat([CONTENT, CONTENT])}],
    ['another content type', {contentType: 'text/html'}],
])('an upload URL refuses %s', async (_, options) => {
    expect((await uploadObject(objectKey, options)).status).toBe(403);
});

test('an upload URL refuses another key', async () => {
    const url = await client.signUploadUrl(objectKey, CONTENT.length);

    expect((await putContent(url.replace('photo-1', 'photo-2'))).status).toBe(403);
});

test('deleteObject resolves for a missing object', async () => {
    await expect(client.deleteObject(objectKey)).resolves.toBeUndefined();
});

test.each(['hasObject', 'deleteObject'])('%s rejects and names a missing bucket', async methodName => {
    const otherClient = new S3MediaClient(() => ({...settings, photoBucket: 'missing-bucket'}));

    await expect(otherClient[methodName](objectKey)).rejects.toThrow(
        'MEDIA_PHOTO_BUCKET missing-bucket does not exist',
    );
});

test('hasObject rejects when the secret key is wrong', async () => {
    const otherClient = new S3MediaClient(() => ({...settings, secretAccessKey: 'wrong-key'}));

    await expect(otherClient.hasObject(objectKey)).rejects.toThrow('failed with status 403');
});

test('listObjectKeys yields all 101 objects while each page is being deleted', async () => {
    // Sequential, because a new SeaweedFS server fails concurrent uploads until it has created its first volume.
    for (let index = 0; index < 101; index++) {
        await uploadObject(`${prefix}cook-1/photo-${index}.jpg`);
    }

    const pageSizes = [];
    for await (const page of client.listObjectKeys(prefix)) {
        pageSizes.push(page.length);
        await Promise.all(page.map(key => client.deleteObject(key)));
    }

    expect(pageSizes).toEqual([100, 1]);
});

describe('an uploaded photo', () => {
    beforeEach(() => uploadObject(objectKey));

    test('a download URL signed 47 hours ago returns its bytes', async () => {
        const url = await client.signDownloadUrl(objectKey, Date.now() - 47 * HOUR_MS);

        expect(await downloadContent(url)).toEqual(CONTENT);
    });

    test('a download URL signed 49 hours ago is refused', async () => {
        const url = await client.signDownloadUrl(objectKey, Date.now() - 49 * HOUR_MS);

        expect((await fetch(url)).status).toBe(403);
    });

    test('a download URL refuses a PUT', async () => {
        expect((await putContent(await client.signDownloadUrl(objectKey, Date.now()))).status).toBe(403);
    });

    test('an unsigned download is refused', async () => {
        expect((await fetch(`${settings.endpointUrl}/${settings.photoBucket}/${objectKey}`)).status).toBe(403);
    });

    test('an unsigned listing is refused', async () => {
        expect((await fetch(`${settings.endpointUrl}/${settings.photoBucket}?list-type=2`)).status).toBe(403);
    });

    test('hasObject returns true', async () => {
        expect(await client.hasObject(objectKey)).toBe(true);
    });

    test('hasObject returns false after deleteObject', async () => {
        await client.deleteObject(objectKey);

        expect(await client.hasObject(objectKey)).toBe(false);
    });

    test('listObjectKeys yields its key', async () => {
        expect(await listPages(prefix)).toEqual([[objectKey]]);
    });

    test('listObjectKeys yields no page for another prefix', async () => {
        expect(await listPages(`${prefix}cook-2/`)).toEqual([]);
    });
});

describe('the public bucket', () => {
    test('the URL from putPublicImage returns its bytes without a signature', async () => {
        const url = await client.putPublicImage('contract-test/image.jpg', CONTENT);

        expect(await downloadContent(url)).toEqual(CONTENT);
    });

    test('an unsigned upload is refused', async () => {
        expect((await putContent(client.getPublicUrl('contract-test/image.jpg'))).status).toBe(403);
    });
});
