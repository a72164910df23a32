import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {createHiddenNotification, deleteHiddenNotification} from '../../functions/src/reports/hiddenSubmissions';
import {REVISION_INCREMENT} from '../../functions/src/submissions/revisions';
import {getAudienceFields} from '../../src/entities/audience';
import {parseDocument} from '../../src/entities/document';
import {getTargetKey, type ReportStatus, type ReportTarget} from '../../src/entities/report';
import {submissionSchema} from '../../src/entities/submission';
import {findAuthorId, findTargetDocument, readTargetReports} from './targets';

/** Hides a submission and tells its author, or restores it. */
export function setSubmissionHidden(firestore: Firestore, submissionId: string, hidden: boolean): Promise<void> {
    return firestore.runTransaction(async transaction => {
        const snapshot = await transaction.get(firestore.doc(`submissions/${submissionId}`));
        if (!snapshot.exists) {
            throw new Error(`submission_id ${submissionId} does not exist`);
        }
        const submission = parseDocument(submissionSchema, snapshot);
        const account = await transaction.get(firestore.doc(`accounts/${submission.user_id}`));
        if (hidden) {
            createHiddenNotification(firestore, transaction, submission);
        } else if (!submission.hidden) {
            throw new Error(`submission_id ${submissionId} is not hidden`);
        } else if (account.get('deleted_at') !== null) {
            throw new Error(`submission_id ${submissionId} belongs to a deleted account`);
        } else if (account.get('suspended_at')) {
            throw new Error(`submission_id ${submissionId} belongs to user:${account.id}, who is suspended`);
        } else {
            deleteHiddenNotification(firestore, transaction, submission);
        }
        transaction.update(snapshot.ref, {
            ...getAudienceFields({...submission, hidden}),
            ...REVISION_INCREMENT,
            // A submission that is hidden during its author's suspension stays hidden after it.
            is_hidden_by_suspension: FieldValue.delete(),
        });
    });
}

/** Deletes a comment or a step note. Triggers update the count and the notifications of a comment. */
export async function removeMessage(firestore: Firestore, target: ReportTarget): Promise<void> {
    const authorId = findAuthorId(await readTargetReports(firestore, target));
    const document = await findTargetDocument(firestore, target, authorId);
    if (document === null) {
        throw new Error(`${getTargetKey(target)} does not exist`);
    }
    await document.reference.delete();
}

/** Gives `status` to the reports of `target` that have `previousStatus`. Resolves to their number. */
export async function setReportStatus(
    firestore: Firestore,
    target: ReportTarget,
    previousStatus: ReportStatus,
    status: ReportStatus,
): Promise<number> {
    const reports = (await readTargetReports(firestore, target)).filter(report => report.status === previousStatus);
    await Promise.all(reports.map(({id}) => firestore.doc(`reports/${id}`).update({status})));
    return reports.length;
}
