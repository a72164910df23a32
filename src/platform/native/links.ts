import {Linking} from 'react-native';
import {type Links} from '../system';

export const links: Links = {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribeToUrls(listener) {
        const subscription = Linking.addEventListener('url', ({url}) => listener(url));
        return () => subscription.remove();
    },
    openUrl: url => Linking.openURL(url),
};
