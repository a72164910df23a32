import {combineSlices} from '@reduxjs/toolkit';
import {alertAccessSlice} from './alerts/alertAccessSlice';
import {api} from './api';
import {calendarSlice} from './calendar/calendarSlice';
import {challengeCacheSlice} from './challenges/challengeCacheSlice';
import {challengeRefreshSlice} from './challenges/challengeRefreshSlice';
import {challengeSettingsSlice} from './challenges/challengeSettingsSlice';
import {challengesSlice} from './challenges/challengesSlice';
import {connectionSlice} from './connection/connectionSlice';
import {cooksSlice, remoteEndingsSlice} from './cooks/cooksSlice';
import {getReadySlice} from './cooks/getReadySlice';
import {draftsSlice} from './drafts/draftsSlice';
import {uploadProgressSlice} from './drafts/uploadProgressSlice';
import {feedCacheSlice} from './feed/feedCacheSlice';
import {groupsSlice} from './groups/groupsSlice';
import {historySlice} from './history/historySlice';
import {deletedMessagesSlice} from './messages/deletedMessagesSlice';
import {moderationSlice} from './moderation/moderationSlice';
import {notificationsSlice} from './notifications/notificationsSlice';
import {photoUrlsSlice} from './photoUrls/photoUrlsSlice';
import {presenceSlice} from './presence/presenceSlice';
import {visibleRequestsSlice} from './queries/visibleRequestsSlice';
import {reactionsSlice} from './reactions/reactionsSlice';
import {stepNotesSlice} from './stepNotes/stepNotesSlice';
import {storageStatusSlice} from './storageStatusSlice';
import {submissionsSlice} from './submissions/submissionsSlice';
import {textDraftsSlice} from './textDrafts/textDraftsSlice';
import {timersSlice} from './timers/timersSlice';
import {userSlice} from './user/userSlice';
import {writeQueueReducer} from './writeQueue/jobOrder';

export const rootReducer = combineSlices(
    api,
    visibleRequestsSlice,
    connectionSlice,
    storageStatusSlice,
    userSlice,
    {writeQueue: writeQueueReducer},
    groupsSlice,
    calendarSlice,
    challengesSlice,
    challengeRefreshSlice,
    challengeCacheSlice,
    challengeSettingsSlice,
    cooksSlice,
    remoteEndingsSlice,
    getReadySlice,
    timersSlice,
    alertAccessSlice,
    historySlice,
    textDraftsSlice,
    presenceSlice,
    stepNotesSlice,
    deletedMessagesSlice,
    draftsSlice,
    uploadProgressSlice,
    submissionsSlice,
    feedCacheSlice,
    photoUrlsSlice,
    reactionsSlice,
    moderationSlice,
    notificationsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/** The slices that outlast the process, in the order they are saved. The queue is first: it holds unsent changes. */
export const PERSISTED_SLICE_NAMES: (keyof RootState)[] = [
    'writeQueue',
    'user',
    'groups',
    'challenges',
    'challengeRefresh',
    'challengeCache',
    'challengeSettings',
    'cooks',
    'timers',
    'alertAccess',
    'history',
    'stepNotes',
    'textDrafts',
    'drafts',
    'feedCache',
    'moderation',
    'notifications',
];
