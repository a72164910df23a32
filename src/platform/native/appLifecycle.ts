import {AppState} from 'react-native';
import {type AppLifecycle} from '../system';

// iOS reports `inactive` under a system prompt or the notification centre, where the app is still on screen.
export const appLifecycle: AppLifecycle = {
    isForeground: () => AppState.currentState !== 'background',
    subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', state => listener(state !== 'background'));
        return () => subscription.remove();
    },
};
