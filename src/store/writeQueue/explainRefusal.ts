import {getReachedLimit} from '../../entities/dailyLimit';
import {type RequestError} from '../../services/errors';
import {fetchAccount} from '../../services/users';
import {getServerNowMs} from '../calendar/calendarSlice';
import {type AppThunk} from '../types';
import {type Write} from './write';
import {getWriteDefinition} from './writeDefinitions';

/**
 * Resolves to `error`, with the reached limit as its `details` if a daily limit has caused it. The rules report no
 * reason, and the stored account can be stale after a reconnect, so this fetches the account.
 */
export function explainRefusal(write: Write, error: RequestError): AppThunk<Promise<RequestError>> {
    return async (_dispatch, getState, {firebase, userId}) => {
        const usageKind = getWriteDefinition(write).getUsageKind?.(write) ?? null;
        if (error.isTransient || usageKind === null) {
            return error;
        }
        const account = await fetchAccount(firebase, userId);
        return {...error, details: getReachedLimit(account, usageKind, getServerNowMs(getState())) ?? error.details};
    };
}
