import {type Firestore} from 'firebase-admin/firestore';
import {commentAudienceStep, inboxEntryStep} from './audienceSteps';
import {groupSummaryStep, memberStreakStep} from './groupSteps';
import {type MigrationStep, runMigration} from './runMigration';

/** Every run applies every step, in this order. */
export const MIGRATION_STEPS: MigrationStep[] = [
    commentAudienceStep,
    inboxEntryStep,
    memberStreakStep,
    groupSummaryStep,
];

/** Upgrades the documents that earlier versions wrote, and prints one line a step. Rejects if any document failed. */
export async function migrateData(firestore: Firestore, {isDryRun}: {isDryRun: boolean}): Promise<void> {
    const results = await runMigration(firestore, MIGRATION_STEPS, {isDryRun});
    for (const {description, changeCount, documentCount} of results) {
        console.log(`${description}: ${isDryRun ? 'would change' : 'changed'} ${changeCount} of ${documentCount}`);
    }
    const failures = results.flatMap(result => result.failures);
    if (failures.length > 0) {
        throw new Error(['These documents were not migrated:', ...failures].join('\n'));
    }
}
