import {type CreateProfileRequest} from '../../entities/profile';
import {createProfile} from '../../services/users';
import {api} from '../api';

const userApi = api.injectEndpoints({
    endpoints: build => ({
        createProfile: build.mutation<void, CreateProfileRequest>({
            query: request => context => createProfile(context.firebase, request),
        }),
    }),
});

export const {useCreateProfileMutation} = userApi;
