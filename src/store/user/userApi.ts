import {type CreateProfileRequest} from '../../entities/profile';
import {createProfile, deleteAccount} from '../../services/users';
import {api} from '../api';
import {type AppThunk} from '../types';

/** The `fixedCacheKey` by which `completeAccountDeletion` finds the request that a screen has sent. */
export const DELETION_CACHE_KEY = 'deleteAccount';

const userApi = api.injectEndpoints({
    endpoints: build => ({
        createProfile: build.mutation<void, CreateProfileRequest>({
            query: request => context => createProfile(context.firebase, request),
        }),
        deleteAccount: build.mutation<void, void>({
            query: () => context => deleteAccount(context.firebase),
        }),
    }),
});

export const {useCreateProfileMutation, useDeleteAccountMutation} = userApi;

/**
 * Awaits this phone's `deleteAccount` request, or sends one, because the request that set `deleted_at` may have been
 * interrupted. Never rejects: after a failure, a schedule on the server completes the deletion.
 */
export function completeAccountDeletion(): AppThunk<Promise<unknown>> {
    return dispatch =>
        dispatch(userApi.util.getRunningMutationThunk('deleteAccount', DELETION_CACHE_KEY)) ??
        dispatch(userApi.endpoints.deleteAccount.initiate());
}
