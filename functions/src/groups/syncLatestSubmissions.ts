import {isDeepStrictEqual} from 'node:util';
import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {PUBLIC_AUDIENCE_ID} from '../../../src/entities/audience';
import {getSummaryReference} from './references';
import {readLatestSubmissions} from './summary';
import {readGroup, type TransactionContext} from './transaction';

const TRIGGER_OPTIONS = {document: 'submissions/{submission_id}', retry: true} as const;

/** The other fields of a `SubmissionPreview` never change. */
const OBSERVED_FIELDS = ['audience_ids', 'created_at', 'photos'];

async function updateLatestSubmissions(context: TransactionContext, groupId: string): Promise<void> {
    if ((await readGroup(context, groupId)) !== null) {
        const latest_submissions = await readLatestSubmissions(context, groupId);
        context.transaction.set(getSummaryReference(context.firestore, groupId), {latest_submissions}, {merge: true});
    }
}

/**
 * Queries the latest submissions of each group that a submission enters or leaves, so the order of events does not
 * matter.
 */
export function defineSyncLatestSubmissions(
    firestore: Firestore,
): ReturnType<typeof onDocumentWritten<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(TRIGGER_OPTIONS, async ({data}) => {
        if (OBSERVED_FIELDS.every(field => isDeepStrictEqual(data?.before.get(field), data?.after.get(field)))) {
            return;
        }
        const groupIds = new Set<string>(
            [data?.before, data?.after].flatMap(submission => submission?.get('audience_ids') ?? []),
        );
        groupIds.delete(PUBLIC_AUDIENCE_ID);
        for (const groupId of groupIds) {
            await firestore.runTransaction(transaction => updateLatestSubmissions({firestore, transaction}, groupId));
        }
    });
}
