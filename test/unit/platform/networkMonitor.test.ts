import NetInfo from '@react-native-community/netinfo';
import {networkMonitor} from '../../../src/platform/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({addEventListener: jest.fn()}));

const STATES = {
    unknown: {type: 'unknown', isConnected: null},
    none: {type: 'none', isConnected: false},
    wifi: {type: 'wifi', isConnected: true},
    cellular: {type: 'cellular', isConnected: true},
};

test.each([
    [['wifi', 'wifi'], []],
    [['unknown'], []],
    [['none'], [false]],
    [
        ['wifi', 'none', 'wifi'],
        [false, true],
    ],
    [['wifi', 'cellular'], [true]],
])('networkMonitor reports the states %j as %j', (stateNames, expectedReports) => {
    const reports = [];
    networkMonitor.subscribeToNetwork(isConnected => reports.push(isConnected));
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    stateNames.forEach(stateName => emitState(STATES[stateName]));

    expect(reports).toEqual(expectedReports);
});
