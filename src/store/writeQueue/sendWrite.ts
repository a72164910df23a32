import {saveCook} from '../../services/cooks';
import {saveProfile} from '../../services/users';
import {cookReceived} from '../cooks/cooksSlice';
import {type AppThunk} from '../types';
import {type Write} from './write';

/** Every branch is safe to repeat, because a write that timed out may have been committed. */
export function sendWrite(write: Write): AppThunk<Promise<void>> {
    return async (dispatch, _getState, {firebase, userId}) => {
        switch (write.kind) {
            case 'profile':
                return saveProfile(firebase, userId, write.changes);
            case 'cook':
                dispatch(cookReceived(await saveCook(firebase, write.cook)));
                return;
        }
    };
}
