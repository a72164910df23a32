import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {createSharedResource} from '../sharedResource';
import {TIMER_SOUND_FILE_NAME} from './notifeeContent';

/** `Playback` ignores the iPhone's silent switch, and `Alarm` uses Android's alarm volume. */
const AUDIO_CATEGORIES = {ios: 'Playback', default: 'Alarm'} as const;
const MIXES_WITH_OTHER_APPS = true;
const INFINITE_LOOP_COUNT = -1;

let currentSound: Sound | null = null;

function releaseSound(sound: Sound): void {
    sound.release();
    if (currentSound === null) {
        // iOS lowers the volume of other apps until the audio session is deactivated.
        Sound.setActive(false);
    }
}

function startSound(): void {
    // Android reads the category when it loads the file.
    Sound.setCategory(Platform.select(AUDIO_CATEGORIES), MIXES_WITH_OTHER_APPS);
    const sound = new Sound(TIMER_SOUND_FILE_NAME, Sound.MAIN_BUNDLE, error => {
        if (error) {
            console.warn(`Loading the sound ${TIMER_SOUND_FILE_NAME} failed`, error);
        } else if (sound === currentSound) {
            sound.setNumberOfLoops(INFINITE_LOOP_COUNT).play();
        } else {
            // `stopSound` ran while the file was loading, when `release` does nothing.
            releaseSound(sound);
        }
    });
    currentSound = sound;
}

function stopSound(): void {
    const sound = currentSound;
    currentSound = null;
    if (sound !== null) {
        releaseSound(sound);
    }
}

export const timerSound = createSharedResource(isEnabled => (isEnabled ? startSound() : stopSound()));
