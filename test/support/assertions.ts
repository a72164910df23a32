import {waitFor} from '@testing-library/react-native';
import {loadStoredState} from '../../src/store/persistence';
import {readCollection, readDocument} from './backend';

export function assertDocument(path, expectedFields) {
    return waitFor(async () => expect(await readDocument(path)).toMatchObject(expectedFields));
}

export function assertCollection(path, expectedDocuments) {
    return waitFor(async () => expect(await readCollection(path)).toMatchObject(expectedDocuments));
}

export function assertStoredState(app, user, expectedState) {
    return waitFor(() => expect(loadStoredState(app.storage, user.id)).toMatchObject(expectedState));
}

export function assertQueueEmpty(app, user) {
    return assertStoredState(app, user, {writeQueue: {jobs: []}});
}

/** Asserts that a write is queued, reconnects the phone, and waits until the queue is empty. */
export async function sendQueuedWrites(app, user) {
    await assertStoredState(app, user, {writeQueue: {jobs: expect.arrayContaining([expect.anything()])}});
    app.networkMonitor.setMode('online');
    await assertQueueEmpty(app, user);
}
