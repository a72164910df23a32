import {FirebaseError} from 'firebase/app';
import {MINUTE_MS} from '../../../src/entities/time';
import {NetworkError} from '../../../src/services/errors';
import {api} from '../../../src/store/api';
import {connectionChanged} from '../../../src/store/connection/connectionSlice';
import {createStore} from '../../../src/store/createStore';
import {loadPhotoUrls} from '../../../src/store/photoUrls/photoUrlsApi';
import {selectPhotoUrls} from '../../../src/store/photoUrls/photoUrlsSlice';
import {startQueryRetry} from '../../../src/store/queries/queryRetry';
import {FakeStorage} from '../../fakes/FakeStorage';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';

let sendRequest;
let store;

const {getValue} = api.injectEndpoints({
    endpoints: build => ({getValue: build.query({query: () => sendRequest})}),
}).endpoints;

beforeEach(() => {
    installFakeClock(0);
    sendRequest = jest.fn().mockRejectedValue(new NetworkError());
    store = createStore({mediaStore: {urlFor: sendRequest}, storage: new FakeStorage(), userId: 'user-1'});
    registerCleanup(startQueryRetry(store));
});

test('a query that keeps failing is sent 4 times in 10 s', async () => {
    store.dispatch(getValue.initiate());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(sendRequest).toHaveBeenCalledTimes(4);
});

test('a refused query is not repeated', async () => {
    sendRequest.mockRejectedValue(new FirebaseError('permission-denied', ''));

    store.dispatch(getValue.initiate());
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('a query that nothing uses any more is not repeated', async () => {
    store.dispatch(getValue.initiate()).unsubscribe();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(sendRequest).toHaveBeenCalledTimes(1);
});

test('a query that failed offline is repeated once, at the reconnect', async () => {
    store.dispatch(connectionChanged({isNetworkConnected: false}));
    store.dispatch(getValue.initiate());
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    store.dispatch(connectionChanged({isNetworkConnected: true}));
    await jest.advanceTimersByTimeAsync(0);

    expect(sendRequest).toHaveBeenCalledTimes(2);
});

test('a photo URL arrives within 10 s of the end of a fault of 10 minutes', async () => {
    store.dispatch(loadPhotoUrls(['photo-1']));
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    sendRequest.mockResolvedValue({url: 'signed-url'});
    await jest.advanceTimersByTimeAsync(10_000);

    expect(selectPhotoUrls(store.getState())).toEqual({'photo-1': {url: 'signed-url'}});
});
