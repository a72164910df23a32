import {type Migration} from '../storedState';
import {migrateFeedCache, migrateGroups, migrateHistory, migrateModeration} from './caches';
import {migrateChallengeCache, migrateChallengeRefresh, migrateChallenges} from './challenges';
import {migrateDrafts, migrateWriteQueue} from './unsentChanges';

/** Upgrades version 1 to version 2. */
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
