import {type CompletedCook} from '../../entities/cook';
import {type HistoryEntry} from '../../entities/history';
import {type Submission} from '../../entities/submission';
import {fetchHistoryPage, fetchLastReflection, HISTORY_PAGE_SIZE} from '../../services/history';
import {api} from '../api';

const historyApi = api.injectEndpoints({
    endpoints: build => ({
        getHistory: build.infiniteQuery<HistoryEntry[], void, CompletedCook | null>({
            // Only a full page has an item at this index.
            infiniteQueryOptions: {initialPageParam: null, getNextPageParam: page => page[HISTORY_PAGE_SIZE - 1]?.cook},
            query:
                ({pageParam}) =>
                context =>
                    fetchHistoryPage(context.firebase, context.userId, pageParam),
            providesTags: ['Submission'],
        }),
        getLastReflection: build.query<Submission | null, string>({
            query: challengeId => context => fetchLastReflection(context.firebase, context.userId, challengeId),
            providesTags: ['Submission'],
        }),
    }),
});

export const {useGetHistoryInfiniteQuery, useGetLastReflectionQuery} = historyApi;
