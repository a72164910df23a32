import {NativeModules} from 'react-native';
import {timerSound} from '../../../src/platform/native/timerSound';
import {registerCleanup} from '../../support/cleanup';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

// The library's JavaScript runs against a mock of its iOS module.
jest.mock('react-native-sound', () => {
    const methodNames = [
        'addListener',
        'removeListeners',
        'setCategory',
        'setActive',
        'prepare',
        'setNumberOfLoops',
        'play',
        'release',
    ];
    require('react-native').NativeModules.RNSound = {
        ...Object.fromEntries(methodNames.map(name => [name, jest.fn()])),
        getDirectories: () => ({MainBundlePath: '/Sauteday.app'}),
    };
    return jest.requireActual('react-native-sound');
});

const {RNSound} = NativeModules;

/** Returns the key of the player that the `prepare` call at `callIndex` created. */
function finishLoading(callIndex = 0) {
    const [, key, , callback] = RNSound.prepare.mock.calls[callIndex];
    callback(null, {});
    return key;
}

beforeEach(() => jest.clearAllMocks());

test('timerSound selects the category that ignores the silent switch', () => {
    registerCleanup(timerSound.acquireLease());

    expect(RNSound.setCategory).toHaveBeenCalledWith('Playback', true);
});

test('timerSound loops once the file has loaded', () => {
    registerCleanup(timerSound.acquireLease());

    const key = finishLoading();

    expect(RNSound.setNumberOfLoops).toHaveBeenCalledWith(key, -1);
});

test('timerSound deactivates the audio session when its lease is released', () => {
    const releaseLease = timerSound.acquireLease();
    finishLoading();

    releaseLease();

    expect(RNSound.setActive).toHaveBeenCalledWith(false);
});

describe('when timerSound is stopped and started again while its file loads', () => {
    let firstKey;
    let secondKey;

    beforeEach(() => {
        timerSound.acquireLease()();
        registerCleanup(timerSound.acquireLease());
        firstKey = finishLoading(0);
        secondKey = finishLoading(1);
    });

    test('the first player is released', () => {
        expect(RNSound.release.mock.calls).toEqual([[firstKey]]);
    });

    test('only the second player plays', () => {
        expect(RNSound.play.mock.calls.map(([key]) => key)).toEqual([secondKey]);
    });
});
