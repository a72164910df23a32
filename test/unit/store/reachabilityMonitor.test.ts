import {MINUTE_MS} from '../../../src/entities/time';
import {restartConnection} from '../../../src/services/firestoreRequests';
import {watchServerReachability} from '../../../src/services/users';
import {startReachabilityMonitor} from '../../../src/store/connection/connectionMonitor';
import {connectionChanged} from '../../../src/store/connection/connectionSlice';
import {createStore} from '../../../src/store/createStore';
import {FakeStorage} from '../../fakes/FakeStorage';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';

jest.mock('../../../src/services/firestoreRequests');
jest.mock('../../../src/services/users');

let stopMonitor;
let store;

function reportReachability(isReachable) {
    watchServerReachability.mock.lastCall[2](isReachable);
}

beforeEach(() => {
    installFakeClock(0);
    restartConnection.mockReset();
    watchServerReachability.mockReturnValue(() => {});
    const context = {firebase: {}, storage: new FakeStorage(), userId: 'user-1'};
    store = createStore(context);
    stopMonitor = startReachabilityMonitor(store, context);
    registerCleanup(stopMonitor);
    reportReachability(false);
});

test('startReachabilityMonitor reconnects every 20 s while Firestore is unreachable', () => {
    jest.advanceTimersByTime(MINUTE_MS);

    expect(restartConnection).toHaveBeenCalledTimes(3);
});

test.each([
    ['Firestore is reachable again', () => reportReachability(true)],
    ['the phone has no network', () => store.dispatch(connectionChanged({isNetworkConnected: false}))],
    ['the app is in the background', () => store.dispatch(connectionChanged({isForeground: false}))],
    ['it is stopped', () => stopMonitor()],
])('startReachabilityMonitor does not reconnect once %s', (_name, changeState) => {
    changeState();

    jest.advanceTimersByTime(MINUTE_MS);

    expect(restartConnection).not.toHaveBeenCalled();
});
