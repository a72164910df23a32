import {createSlice, current, type PayloadAction} from '@reduxjs/toolkit';
import {
    appendPage,
    buildPage,
    createFeed,
    type Feed,
    type FeedEntry,
    type FeedFilter,
    type FeedPage,
    getFeedKey,
    mergePendingPage,
    receiveFirstPage,
    SUBMISSION_PAGE_SIZE,
    toEntryPage,
} from '../../entities/feed';
import {type Submission} from '../../entities/submission';
import {isSameJson} from '../observers';
import {accountReceived} from '../user/userSlice';
import {feedCacheRestored} from './feedCacheSlice';

interface FeedsState {
    feedsByKey: Record<string, Feed>;
    /** Every feed and the detail screen share these, so a change shows in all of them. */
    submissionsById: Record<string, Submission>;
    /** The groups in the account's last snapshot. */
    groupIds: string[] | undefined;
}

interface ReceivedPage {
    filter: FeedFilter;
    page: FeedPage<Submission>;
}

const initialState: FeedsState = {feedsByKey: {}, submissionsById: {}, groupIds: undefined};

/** An unchanged post keeps its identity, so its card does not render again. */
function storeSubmissions(state: FeedsState, submissions: Submission[]): void {
    const previousById = current(state.submissionsById);
    for (const submission of submissions) {
        if (!isSameJson(submission, previousById[submission.id])) {
            state.submissionsById[submission.id] = submission;
        }
    }
}

function updateFeed(state: FeedsState, filter: FeedFilter, update: (feed: Feed) => Feed): void {
    const feed = state.feedsByKey[getFeedKey(filter)];
    if (feed !== undefined) {
        state.feedsByKey[getFeedKey(filter)] = update(current(feed));
    }
}

export const feedsSlice = createSlice({
    name: 'feeds',
    initialState,
    reducers: {
        firstPageReceived(state, {payload: {filter, page}}: PayloadAction<ReceivedPage>) {
            storeSubmissions(state, page.entries);
            updateFeed(state, filter, feed => receiveFirstPage(feed, toEntryPage(page)));
            state.feedsByKey[getFeedKey(filter)] ??= createFeed(toEntryPage(page));
        },
        pendingPageMerged(state, {payload: filter}: PayloadAction<FeedFilter>) {
            updateFeed(state, filter, mergePendingPage);
        },
        nextPageReceived(state, {payload: {filter, page, cursor}}: PayloadAction<ReceivedPage & {cursor: FeedEntry}>) {
            storeSubmissions(state, page.entries);
            updateFeed(state, filter, feed => appendPage(feed, cursor, toEntryPage(page)));
        },
        feedReplaced(state, {payload: {filter, page}}: PayloadAction<ReceivedPage>) {
            storeSubmissions(state, page.entries);
            state.feedsByKey[getFeedKey(filter)] = createFeed(toEntryPage(page));
        },
        submissionReceived(state, {payload: submission}: PayloadAction<Submission>) {
            storeSubmissions(state, [submission]);
        },
        submissionRemoved(state, {payload: submissionId}: PayloadAction<string>) {
            delete state.submissionsById[submissionId];
        },
    },
    extraReducers: builder =>
        builder
            .addCase(feedCacheRestored, (state, {payload: cards}) => {
                const page = buildPage([cards.map(card => card.submission)], SUBMISSION_PAGE_SIZE);
                storeSubmissions(state, page.entries);
                state.feedsByKey[getFeedKey({})] = {...createFeed(toEntryPage(page)), isStale: true};
            })
            // The user may have joined a group whose posts belong between the loaded ones.
            .addCase(accountReceived, (state, {payload: account}) => {
                for (const feed of Object.values(state.feedsByKey)) {
                    feed.isStale ||= !isSameJson(account?.group_ids, state.groupIds);
                }
                state.groupIds = account?.group_ids;
            }),
    selectors: {
        selectFeed: (state, filter: FeedFilter): Feed | undefined => state.feedsByKey[getFeedKey(filter)],
        selectSubmissionsById: state => state.submissionsById,
    },
});

export const {
    feedReplaced,
    firstPageReceived,
    nextPageReceived,
    pendingPageMerged,
    submissionReceived,
    submissionRemoved,
} = feedsSlice.actions;
export const {selectFeed, selectSubmissionsById} = feedsSlice.selectors;
