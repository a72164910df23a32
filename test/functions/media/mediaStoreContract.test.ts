import {randomUUID} from 'node:crypto';
import {defineCreateDownloadUrls} from '../../../functions/src/media/createDownloadUrls';
import {defineCreateUploadUrl} from '../../../functions/src/media/createUploadUrl';
import {defineDeleteMediaObject} from '../../../functions/src/media/deleteMediaObject';
import {S3MediaClient} from '../../../functions/src/media/S3MediaClient';
import {callFunction} from '../../../src/services/callable';
import {createMediaStore} from '../../../src/services/mediaStore';
import {FakeFileStore} from '../../fakes/FakeFileStore';
import {buildCompletedCook, getDocumentFields} from '../../support/builders';
import {invokeCallable, setUpServerContext} from '../../support/serverContext';
import {buildSubmission} from '../../support/submissionBuilders';
import {openContractObjectStore} from './contractObjectStore';

// The app's MediaStore reaches the real callables in-process, so that they can sign for any object store.
jest.mock('../../../src/services/callable', () => ({callFunction: jest.fn()}));

const CONTENT = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
const FILE = {name: 'photo.jpg', width: 40, height: 30, byte_count: CONTENT.length};

const {firestore, createUser, writeDocuments} = setUpServerContext();
let mediaClient;
let mediaStore;
let objectKey;
let objectStore;
let submission;

beforeAll(async () => {
    objectStore = await openContractObjectStore();
    mediaClient = new S3MediaClient(() => objectStore.settings);
    const callables = {
        createUploadUrl: defineCreateUploadUrl(firestore, mediaClient),
        createDownloadUrls: defineCreateDownloadUrls(firestore, mediaClient),
        deleteMediaObject: defineDeleteMediaObject(firestore, mediaClient),
    };
    callFunction.mockImplementation((_firebase, name, input) => invokeCallable(callables[name], 'user-1', input));
    const fileStore = new FakeFileStore(new Map(), {mode: 'online'});
    fileStore.files.set(FILE.name, CONTENT);
    mediaStore = createMediaStore(null, fileStore);
});

afterAll(() => objectStore.close());

beforeEach(async () => {
    submission = buildSubmission({id: randomUUID()});
    objectKey = submission.photos[0].object_key;
    await createUser('user-1');
    await writeDocuments({[`cooks/${submission.id}`]: getDocumentFields(buildCompletedCook())});
});

test('upload resolves to the key and the size', async () => {
    expect(await mediaStore.upload(FILE, objectKey)).toEqual({object_key: objectKey, width: 40, height: 30});
});

test('urlFor resolves to a URL of the uploaded bytes once a submission lists the key', async () => {
    await mediaStore.upload(FILE, objectKey);
    await writeDocuments({[`submissions/${submission.id}`]: getDocumentFields(submission)});

    const {url} = await mediaStore.urlFor(objectKey);

    expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(CONTENT);
});

test('urlFor resolves to null for an upload that no submission lists', async () => {
    await mediaStore.upload(FILE, objectKey);

    expect(await mediaStore.urlFor(objectKey)).toBeNull();
});

test('remove deletes an upload', async () => {
    await mediaStore.upload(FILE, objectKey);

    await mediaStore.remove(objectKey);

    expect(await mediaClient.hasObject(objectKey)).toBe(false);
});
