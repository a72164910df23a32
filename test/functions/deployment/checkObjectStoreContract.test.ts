import {S3MediaClient} from '../../../functions/src/media/S3MediaClient';
import {checkPhotoBucket, checkPublicBucket} from '../../../scripts/checkDeployment/checkObjectStore';
import {openContractObjectStore} from '../media/contractObjectStore';
import {runWithStubServer} from './stubServer';

let objectStore;
let settings;

async function listPhotoBucketProblems(overrides) {
    const results = await checkPhotoBucket({...settings, ...overrides});
    return results.flatMap(({problem}) => problem ?? []);
}

beforeAll(async () => {
    objectStore = await openContractObjectStore();
    settings = objectStore.settings;
});
afterAll(() => objectStore.close());

test('checkPhotoBucket finds no problem in a working store', async () => {
    expect(await listPhotoBucketProblems()).toEqual([]);
});

test('checkPhotoBucket leaves no object', async () => {
    expect(await listPhotoBucketProblems()).toEqual([]);

    const pages = new S3MediaClient(() => settings).listObjectKeys('users/deploy-check/');
    expect(await pages.next()).toEqual({done: true});
});

test('checkPhotoBucket reports a wrong secret key', async () => {
    expect(await listPhotoBucketProblems({secretAccessKey: 'wrong-key'})).toEqual([
        expect.stringContaining('MEDIA_SECRET_ACCESS_KEY'),
    ]);
});

test('checkPhotoBucket reports a missing bucket', async () => {
    expect(await listPhotoBucketProblems({photoBucket: 'missing-bucket'})).toEqual([
        expect.stringContaining('MEDIA_PHOTO_BUCKET missing-bucket does not exist'),
    ]);
});

test('checkPhotoBucket reports a bucket that anyone can read', async () => {
    expect(await listPhotoBucketProblems({photoBucket: settings.publicBucket})).toEqual([
        expect.stringContaining('Remove all anonymous access'),
    ]);
});

test('checkPhotoBucket reports a store that accepts any length', async () => {
    const problems = await runWithStubServer(200, endpointUrl => listPhotoBucketProblems({endpointUrl}));

    expect(problems).toContainEqual(expect.stringContaining('verifies a signed Content-Length'));
});

test('checkPublicBucket finds no problem in a working store', async () => {
    expect((await checkPublicBucket(settings)).problem).toBeNull();
});

test('checkPublicBucket reports a private bucket', async () => {
    const {endpointUrl, photoBucket} = settings;

    const result = await checkPublicBucket({
        ...settings,
        publicBucket: photoBucket,
        publicBaseUrl: `${endpointUrl}/${photoBucket}`,
    });

    expect(result.problem).toContain('Allow anonymous reads');
});

test('checkPublicBucket reports a bucket that anyone can write to', async () => {
    const result = await runWithStubServer(200, url =>
        checkPublicBucket({...settings, endpointUrl: url, publicBaseUrl: url}),
    );

    expect(result.problem).toContain('Remove anonymous write access');
});
