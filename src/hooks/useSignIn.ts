import {useState} from 'react';
import {useDependencies} from './useDependencies';

interface SignInControl {
    startSignIn(): Promise<void>;
    isPending: boolean;
    /** Null unless the last attempt failed. */
    errorMessage: string | null;
}

export function useSignIn(): SignInControl {
    const {signIn} = useDependencies();
    const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');

    async function startSignIn(): Promise<void> {
        setStatus('pending');
        try {
            await signIn();
            setStatus('idle');
        } catch (error) {
            console.warn('Sign-in failed', error);
            setStatus('failed');
        }
    }

    return {
        startSignIn,
        isPending: status === 'pending',
        errorMessage: status === 'failed' ? "We couldn't sign you in. Check your connection and try again." : null,
    };
}
