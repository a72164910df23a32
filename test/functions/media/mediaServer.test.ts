import {MEDIA_FAULTS_PATH} from '../../../dev/media/faults';
import {S3MediaClient} from '../../../functions/src/media/S3MediaClient';
import {HOUR_MS} from '../../../src/entities/time';
import {startTemporaryMediaServer} from './temporaryMediaServer';

const OBJECT_KEY = 'users/user-1/cook-1/photo-1.jpg';

let server;
const client = new S3MediaClient(() => server.settings);

beforeEach(async () => {
    server = await startTemporaryMediaServer();
});
afterEach(() => server.close());

test('S3MediaClient names the status of a failed request', async () => {
    await fetch(`${server.settings.endpointUrl}${MEDIA_FAULTS_PATH}`, {method: 'PUT', body: '{"isFailing": true}'});

    await expect(client.hasObject(OBJECT_KEY)).rejects.toThrow('failed with status 503');
});

test('the media fake allows a cross-origin upload', async () => {
    const {headers} = await fetch(await client.signUploadUrl(OBJECT_KEY, 1), {method: 'OPTIONS'});

    expect(Object.fromEntries(headers)).toMatchObject({
        'access-control-allow-origin': '*',
        'access-control-allow-methods': 'GET, HEAD, PUT',
        'access-control-allow-headers': 'Content-Type',
    });
});

test('S3MediaClient rejects with TimeoutError when the response is delayed beyond timeoutMs', async () => {
    server.setFaults({delayMs: HOUR_MS});

    await expect(new S3MediaClient(() => server.settings, 50).hasObject(OBJECT_KEY)).rejects.toMatchObject({
        name: 'TimeoutError',
    });
});
