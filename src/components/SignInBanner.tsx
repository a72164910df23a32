import {type ReactElement} from 'react';
import {useSignIn} from '../hooks/useSignIn';
import {useAppSelector} from '../hooks/useStore';
import {selectIsAuthenticated} from '../store/connection/connectionSlice';
import {Notice} from './Notice';

export function SignInBanner(): ReactElement | null {
    const isAuthenticated = useAppSelector(selectIsAuthenticated);
    const {startSignIn, isPending, errorMessage} = useSignIn();
    if (isAuthenticated) {
        return null;
    }
    return (
        <Notice
            title="Sign in again to sync"
            message={errorMessage}
            actions={[{label: 'Sign in', isLoading: isPending, onPress: startSignIn}]}
        />
    );
}
