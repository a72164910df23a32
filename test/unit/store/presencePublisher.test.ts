import {MINUTE_MS} from '../../../src/entities/time';
import {createPresence, deletePresence, sendHeartbeat} from '../../../src/services/presence';
import {challengeListReceived} from '../../../src/store/challenges/challengesSlice';
import {connectionChanged} from '../../../src/store/connection/connectionSlice';
import {createStore} from '../../../src/store/createStore';
import {startPresencePublisher} from '../../../src/store/presence/presencePublisher';
import {cookingPositionChanged, selectPresenceViewer} from '../../../src/store/presence/presenceSlice';
import {profileReceived} from '../../../src/store/user/userSlice';
import {FakeStorage} from '../../fakes/FakeStorage';
import {buildProfile} from '../../support/builders';
import {registerCleanup} from '../../support/cleanup';
import {installFakeClock} from '../../support/clock';

jest.mock('../../../src/services/presence');

let store;

async function moveToStep(stepIndex, durationMs = 0) {
    store.dispatch(cookingPositionChanged({challengeId: 'flatbread', stepIndex}));
    await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
    installFakeClock(0);
    [createPresence, deletePresence, sendHeartbeat].forEach(sendRequest => sendRequest.mockReset().mockResolvedValue());
    const context = {storage: new FakeStorage(), userId: 'user-1'};
    store = createStore(context);
    store.dispatch(profileReceived(buildProfile()));
    registerCleanup(startPresencePublisher(store, context));
    await moveToStep(0);
});

test('the presence publisher sends a heartbeat every 20 s', async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(sendHeartbeat).toHaveBeenCalledTimes(3);
});

test('the presence publisher sends one heartbeat, with the latest step, after ten minutes offline', async () => {
    store.dispatch(connectionChanged({isNetworkConnected: false}));
    await moveToStep(1, 5 * MINUTE_MS);
    await moveToStep(2, 5 * MINUTE_MS);

    store.dispatch(connectionChanged({isNetworkConnected: true}));

    expect(sendHeartbeat.mock.calls.map(([, , position]) => position.stepIndex)).toEqual([2]);
});

test('the presence publisher adds no heartbeat while one is unacknowledged', async () => {
    sendHeartbeat.mockReturnValue(new Promise(() => {}));

    await moveToStep(1, 10 * MINUTE_MS);

    expect(sendHeartbeat).toHaveBeenCalledTimes(1);
});

describe("the viewer's join time", () => {
    function getJoinedAtMs() {
        return selectPresenceViewer(store.getState(), 'user-1').joinedAtMs;
    }

    test('does not change with a heartbeat', async () => {
        await moveToStep(1, MINUTE_MS);

        expect(getJoinedAtMs()).toBe(0);
    });

    test('changes when a refused heartbeat creates the entry again', async () => {
        sendHeartbeat.mockRejectedValueOnce(new Error('permission-denied'));

        await jest.advanceTimersByTimeAsync(MINUTE_MS);

        expect(getJoinedAtMs()).toBe(20_000);
    });

    test("is by the server's clock", () => {
        const list = {challenges: [], upcoming_week_dates: [], server_time_ms: 5000};

        store.dispatch(challengeListReceived({list, isComplete: true, receivedAtMs: 0}));

        expect(getJoinedAtMs()).toBe(5000);
    });

    test('is null after a return to Cook Mode until the new entry is acknowledged', async () => {
        createPresence.mockReturnValue(new Promise(() => {}));
        store.dispatch(cookingPositionChanged(null));

        await moveToStep(0);

        expect(getJoinedAtMs()).toBeNull();
    });
});
