import {type Notification} from '../../entities/notification';
import {type Page} from '../../entities/paging';
import {fetchPage, watchFirstPage} from '../../services/firestorePages';
import {buildInboxList, markInboxEntriesRead} from '../../services/notifications';
import {api} from '../api';
import {defineLiveQuery} from '../queries/liveQuery';
import {defineDeletionCheck, definePagedQuery, type DeletionCheck} from '../queries/pagedQuery';
import {inboxEntriesRead} from './notificationsSlice';

export const notificationsApi = api.injectEndpoints({
    endpoints: build => ({
        /** Shares its Firestore target with `startInboxSync`, so it adds no reads. */
        getNewestInboxEntries: build.query(
            defineLiveQuery<Page<Notification>, null>((_argument, observer, {firebase, userId}) =>
                watchFirstPage(buildInboxList(firebase, userId), observer),
            ),
        ),
        getOlderInboxEntries: build.infiniteQuery(
            definePagedQuery<Notification, null>((_argument, cursor, {firebase, userId}) =>
                fetchPage(buildInboxList(firebase, userId), cursor),
            ),
        ),
        getDeletedInboxEntryIds: build.query<string[], DeletionCheck<null>>(
            defineDeletionCheck((_argument, {firebase, userId}) => buildInboxList(firebase, userId)),
        ),
        /** Applies at once. If the write is lost, the inbox's next snapshot shows the entries as unread again. */
        markEntriesRead: build.mutation<void, string[]>({
            query: entryIds => context => markInboxEntriesRead(context.firebase, context.userId, entryIds),
            onQueryStarted(entryIds, {dispatch}) {
                dispatch(inboxEntriesRead({entryIds, readAtMs: Date.now()}));
            },
        }),
    }),
});

export const inboxEndpoints = {
    getNewestPage: notificationsApi.endpoints.getNewestInboxEntries,
    getOlderPages: notificationsApi.endpoints.getOlderInboxEntries,
    getDeletedIds: notificationsApi.endpoints.getDeletedInboxEntryIds,
};
export const {useMarkEntriesReadMutation} = notificationsApi;
