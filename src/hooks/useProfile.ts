import {type Profile, type ProfileChanges} from '../entities/profile';
import {selectProfile} from '../store/user/userSlice';
import {writeEnqueued} from '../store/writeQueue/writeQueueSlice';
import {useAppDispatch, useAppSelector} from './useStore';

/** Returns the signed-in user's profile, and a function that changes it at once and queues the write. */
export function useProfile(): [Profile, (changes: ProfileChanges) => void] {
    const dispatch = useAppDispatch();
    return [useAppSelector(selectProfile), changes => dispatch(writeEnqueued({kind: 'profile', changes}))];
}
