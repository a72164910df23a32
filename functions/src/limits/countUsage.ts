import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentCreated} from 'firebase-functions/firestore';
import {type UsageKind} from '../../../src/entities/dailyLimit';
import {isRestoredDocument} from '../accounts/quarantine';
import {countAction} from './usageCounter';

/** The actions that consist of creating a document. */
const COUNTED_DOCUMENTS = {
    submission: {pathPattern: 'submissions/{submission_id}', userField: 'user_id'},
    comment: {pathPattern: 'submissions/{submission_id}/comments/{comment_id}', userField: 'user_id'},
    step_note: {pathPattern: 'challenges/{challenge_id}/step_notes/{note_id}', userField: 'user_id'},
    report: {pathPattern: 'reports/{report_id}', userField: 'reporter_id'},
} satisfies Partial<Record<UsageKind, object>>;

/** Counts each new document of `usageKind` toward its writer's daily limit. */
export function defineCountUsage(
    firestore: Firestore,
    usageKind: keyof typeof COUNTED_DOCUMENTS,
): ReturnType<typeof onDocumentCreated<string>> {
    const {pathPattern, userField} = COUNTED_DOCUMENTS[usageKind];
    return onDocumentCreated(pathPattern, async ({data, id}) => {
        if (data !== undefined && !isRestoredDocument(data)) {
            await countAction(firestore, {userId: data.get(userField), usageKind, actionId: id});
        }
    });
}
