import {randomUUID} from 'node:crypto';
import {initializeApp} from 'firebase/app';
import {getFunctions} from 'firebase/functions';
import {callFunction} from '../../../src/services/callable';
import {toRequestError} from '../../../src/services/errors';

afterEach(() => jest.restoreAllMocks());

// The SDK reports both as `internal`, and only its message tells them apart, so an upgrade can break this.
test.each([
    ['no reply', 'network', () => Promise.reject(new TypeError('Network request failed'))],
    ['HTTP 500', 'internal', async () => new Response('', {status: 500})],
])('toRequestError gives a callable with %s the code %s', async (_name, expectedCode, sendRequest) => {
    jest.spyOn(global, 'fetch').mockImplementation(sendRequest);
    const functions = getFunctions(initializeApp({projectId: 'demo-test'}, randomUUID()), 'http://127.0.0.1');

    const error = await callFunction({functions}, 'createGroup').catch(toRequestError);

    expect(error.code).toBe(expectedCode);
});
