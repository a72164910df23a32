import {useCallback} from 'react';
import {useDependencies} from './useDependencies';

/** Returns a function that opens the public profile of `userId` on the selected tab. */
export function useOpenProfile(): (userId: string) => void {
    const {router} = useDependencies();
    return useCallback(userId => router.push({name: 'Profile/Public', userId}), [router]);
}
