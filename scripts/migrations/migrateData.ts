import {type App} from 'firebase-admin/app';
import {type Auth, getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {commentAudienceStep, inboxEntryStep} from './audienceSteps';
import {groupSummaryStep, memberStreakStep} from './groupSteps';
import {buildAvatarStep, sortNameStep} from './profileSteps';
import {type MigrationStep, runMigration} from './runMigration';

/** Every run applies every step, in this order. */
export function listMigrationSteps(auth: Auth): MigrationStep[] {
    return [
        commentAudienceStep,
        inboxEntryStep,
        memberStreakStep,
        groupSummaryStep,
        sortNameStep,
        buildAvatarStep(auth),
    ];
}

/** Upgrades the documents that earlier versions wrote, and prints one line a step. Rejects if any document failed. */
export async function migrateData(app: App, {isDryRun}: {isDryRun: boolean}): Promise<void> {
    const results = await runMigration(getFirestore(app), listMigrationSteps(getAuth(app)), {isDryRun});
    for (const {description, changeCount, documentCount} of results) {
        console.log(`${description}: ${isDryRun ? 'would change' : 'changed'} ${changeCount} of ${documentCount}`);
    }
    const failures = results.flatMap(result => result.failures);
    if (failures.length > 0) {
        throw new Error(['These documents were not migrated:', ...failures].join('\n'));
    }
}
