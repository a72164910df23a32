import {Vibration} from 'react-native';
import {createSharedResource} from '../sharedResource';

/** Alternating pause and vibration durations. iOS fixes the vibration at 400 ms and reads each value as a pause. */
const ALARM_PATTERN_MS = [0, 700, 900];

export const vibration = createSharedResource(isEnabled =>
    isEnabled ? Vibration.vibrate(ALARM_PATTERN_MS, true) : Vibration.cancel(),
);
