import {type IconName} from '../components/Icon';
import {selectIsAuthenticated, selectIsOnline} from '../store/connection/connectionSlice';
import {useAppSelector} from './useStore';

export interface OfflineCause {
    icon: IconName;
    title: string;
    /** Starts a sentence that goes on with its purpose: "… to see more." */
    remedy: string;
    /** False when only `SignInBanner`'s button helps. */
    isRetryable: boolean;
}

const NO_CONNECTION: OfflineCause = {
    icon: 'wifi',
    title: 'This needs a connection',
    remedy: 'Go online',
    isRetryable: true,
};
const EXPIRED_SIGN_IN: OfflineCause = {
    icon: 'lock',
    title: 'Your sign-in has expired',
    remedy: 'Sign in again',
    isRetryable: false,
};

/** Returns why the server cannot be reached, in the user's words, or null while it can. */
export function useOfflineCause(): OfflineCause | null {
    const isOnline = useAppSelector(selectIsOnline);
    const isAuthenticated = useAppSelector(selectIsAuthenticated);
    if (isOnline) {
        return null;
    }
    return isAuthenticated ? NO_CONNECTION : EXPIRED_SIGN_IN;
}
