import timerSoundUrl from '../../../ios/Sauteday/timer_alarm.wav';
import {createSharedResource} from '../../../src/platform/sharedResource';

const timerAudio = Object.assign(new Audio(), {preload: 'none', src: timerSoundUrl, loop: true});

export const keepAwake = createSharedResource(isEnabled => document.body.toggleAttribute('data-keep-awake', isEnabled));

export const vibration = createSharedResource(isEnabled => document.body.toggleAttribute('data-vibrating', isEnabled));

export const timerSound = createSharedResource(isEnabled => {
    document.body.toggleAttribute('data-ringing', isEnabled);
    if (isEnabled) {
        timerAudio.currentTime = 0;
        // A browser refuses to play before the first click on the page.
        timerAudio.play().catch(error => console.info('The timer sound did not play', error));
    } else {
        timerAudio.pause();
    }
});
