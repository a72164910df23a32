import {type Profile} from '../../entities/profile';
import {fetchPage} from '../../services/firestorePages';
import {buildTagFollowerList, fetchProfile} from '../../services/people';
import {api} from '../api';
import {definePagedQuery} from '../queries/pagedQuery';

const peopleApi = api.injectEndpoints({
    endpoints: build => ({
        getProfile: build.query<Profile | null, string>({
            query: userId => context => fetchProfile(context.firebase, userId),
        }),
        getTagFollowers: build.infiniteQuery(
            definePagedQuery<Profile, string>((tag, cursor, {firebase}) =>
                fetchPage(buildTagFollowerList(firebase, tag), cursor),
            ),
        ),
    }),
});

export const {getTagFollowers} = peopleApi.endpoints;
export const {useGetProfileQuery} = peopleApi;
