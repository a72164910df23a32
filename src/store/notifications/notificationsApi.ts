import {markInboxEntriesRead} from '../../services/notifications';
import {api} from '../api';
import {inboxEntriesRead} from './notificationsSlice';

export const notificationsApi = api.injectEndpoints({
    endpoints: build => ({
        /** Applies at once. If the write is lost, the inbox's next snapshot shows the entries as unread again. */
        markEntriesRead: build.mutation<void, string[]>({
            query: entryIds => context => markInboxEntriesRead(context.firebase, context.userId, entryIds),
            onQueryStarted(entryIds, {dispatch}) {
                dispatch(inboxEntriesRead({entryIds, readAtMs: Date.now()}));
            },
        }),
    }),
});

export const {useMarkEntriesReadMutation} = notificationsApi;
