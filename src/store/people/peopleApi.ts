import {type Profile} from '../../entities/profile';
import {fetchProfile, fetchTagFollowers, FOLLOWER_PAGE_SIZE} from '../../services/people';
import {api} from '../api';

const peopleApi = api.injectEndpoints({
    endpoints: build => ({
        getProfile: build.query<Profile | null, string>({
            query: userId => context => fetchProfile(context.firebase, userId),
        }),
        getTagFollowers: build.infiniteQuery<Profile[], string, Profile | null>({
            // Only a full page has an item at this index.
            infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page[FOLLOWER_PAGE_SIZE - 1]},
            query:
                ({queryArg: tag, pageParam}) =>
                context =>
                    fetchTagFollowers(context.firebase, tag, pageParam),
        }),
    }),
});

export const {useGetProfileQuery, useGetTagFollowersInfiniteQuery} = peopleApi;
