import {type Migration} from '../storedState';
import {migrateChallengeCache, migrateChallengeRefresh, migrateChallenges} from './challenges';
import {migrateDrafts} from './drafts';
import {migrateFeedCache} from './feedCache';
import {migrateGroups} from './groups';
import {migrateHistory} from './history';
import {migrateModeration} from './moderation';
import {migrateWriteQueue} from './writeQueue';

/** Upgrades version 1 to version 2. Each slice's step is in a file of this directory that is named after the slice. */
export const VERSION_2_MIGRATION: Migration = {
    challenges: migrateChallenges,
    challengeCache: migrateChallengeCache,
    challengeRefresh: migrateChallengeRefresh,
    drafts: migrateDrafts,
    feedCache: migrateFeedCache,
    history: migrateHistory,
    groups: migrateGroups,
    moderation: migrateModeration,
    writeQueue: migrateWriteQueue,
};
