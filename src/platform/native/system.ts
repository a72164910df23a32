import {AppState, Linking} from 'react-native';
import {type AppLifecycle, type Links} from '../system';

// iOS reports `inactive` under a system prompt or the notification centre, where the app is still on screen.
export const appLifecycle: AppLifecycle = {
    isForeground: () => AppState.currentState !== 'background',
    subscribeToForeground(listener) {
        const subscription = AppState.addEventListener('change', state => listener(state !== 'background'));
        return () => subscription.remove();
    },
};

export const links: Links = {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribeToUrls(listener) {
        const subscription = Linking.addEventListener('url', ({url}) => listener(url));
        return () => subscription.remove();
    },
    openUrl: url => Linking.openURL(url),
};
