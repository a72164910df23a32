import {isDeepStrictEqual} from 'node:util';
import {getMembersReference, getSummaryReference} from '../../functions/src/groups/references';
import {readLatestSubmissions} from '../../functions/src/groups/summary';
import {parseDocument} from '../../src/entities/document';
import {groupSummarySchema} from '../../src/entities/groupSummary';
import {streakSchema} from '../../src/entities/streak';
import {type MigrationStep} from './runMigration';

export const memberStreakStep: MigrationStep = {
    description: 'Copy streaks to members',
    buildQuery: firestore => firestore.collectionGroup('members'),
    async planChange(member, transaction) {
        const profile = await transaction.get(member.ref.firestore.doc(`profiles/${member.id}`));
        // An account that is being deleted loses its profile before its memberships.
        if (!profile.exists) {
            return null;
        }
        const streak = parseDocument(streakSchema, profile);
        const isCurrent = Object.entries(streak).every(([field, value]) => member.get(field) === value);
        return isCurrent ? null : () => transaction.update(member.ref, streak);
    },
};

/** Must follow `memberStreakStep`. */
export const groupSummaryStep: MigrationStep = {
    description: 'Write group summaries',
    buildQuery: firestore => firestore.collection('groups'),
    async planChange({id, ref: {firestore}}, transaction) {
        const reference = getSummaryReference(firestore, id);
        const storedSummary = parseDocument(groupSummarySchema, await transaction.get(reference));
        const members = await transaction.get(getMembersReference(firestore, id));
        const summary = {
            ...storedSummary,
            last_streak_weeks_by_user_id: Object.fromEntries(
                members.docs.map(member => [member.id, member.get('last_streak_week') ?? null]),
            ),
            latest_submissions: await readLatestSubmissions({firestore, transaction}, id),
        };
        return isDeepStrictEqual(summary, storedSummary) ? null : () => transaction.set(reference, summary);
    },
};
