import {FieldValue} from 'firebase-admin/firestore';
import {parseDocument} from '../../../src/entities/document';
import {
    buildSubmissionPreviews,
    type SubmissionPreview,
    SUMMARY_SUBMISSION_COUNT,
} from '../../../src/entities/groupSummary';
import {submissionSchema} from '../../../src/entities/submission';
import {type WeekDate} from '../../../src/entities/week';
import {getSummaryReference} from './references';
import {type TransactionContext} from './transaction';

/** Merges without a read, so its cost does not depend on the size of the group. */
export function setSummaryMember(
    {firestore, transaction}: TransactionContext,
    groupId: string,
    userId: string,
    lastStreakWeek: WeekDate | null | FieldValue,
): void {
    const fields = {last_streak_weeks_by_user_id: {[userId]: lastStreakWeek}};
    transaction.set(getSummaryReference(firestore, groupId), fields, {merge: true});
}

export function deleteSummaryMember(context: TransactionContext, groupId: string, userId: string): void {
    setSummaryMember(context, groupId, userId, FieldValue.delete());
}

/** Returns the value that the summary's `latest_submissions` must have. */
export async function readLatestSubmissions(
    {firestore, transaction}: TransactionContext,
    groupId: string,
): Promise<SubmissionPreview[]> {
    const query = firestore
        .collection('submissions')
        .where('audience_ids', 'array-contains', groupId)
        .orderBy('created_at', 'desc')
        .limit(SUMMARY_SUBMISSION_COUNT);
    const {docs} = await transaction.get(query);
    return buildSubmissionPreviews(docs.map(snapshot => parseDocument(submissionSchema, snapshot)));
}
