import {Vibration as NativeVibration} from 'react-native';
import {type Vibration} from '../vibration';

/** Alternating pause and vibration durations. iOS fixes the vibration at 400 ms and reads each value as a pause. */
const ALARM_PATTERN_MS = [0, 700, 900];

export const vibration: Vibration = {
    setEnabled: isEnabled => (isEnabled ? NativeVibration.vibrate(ALARM_PATTERN_MS, true) : NativeVibration.cancel()),
};
