import {type Firestore, type Query} from 'firebase-admin/firestore';
import {REVISION_INCREMENT} from '../../functions/src/submissions/revisions';
import {getAudienceFields} from '../../src/entities/audience';
import {parseDocument} from '../../src/entities/document';
import {type ReportStatus} from '../../src/entities/report';
import {submissionSchema} from '../../src/entities/submission';

function queryReports(firestore: Firestore, submissionId: string, status: ReportStatus): Query {
    return firestore.collection('reports').where('submission_id', '==', submissionId).where('status', '==', status);
}

/**
 * Hides a submission and upholds its open reports, or restores it and dismisses its upheld ones. Returns the number of
 * reports changed.
 */
export function setSubmissionHidden(firestore: Firestore, submissionId: string, hidden: boolean): Promise<number> {
    return firestore.runTransaction(async transaction => {
        const snapshot = await transaction.get(firestore.doc(`submissions/${submissionId}`));
        if (!snapshot.exists) {
            throw new Error(`submission_id ${submissionId} does not exist`);
        }
        const submission = parseDocument(submissionSchema, snapshot);
        const account = await transaction.get(firestore.doc(`accounts/${submission.user_id}`));
        if (!hidden && account.get('deleted_at') !== null) {
            throw new Error(`submission_id ${submissionId} belongs to a deleted account`);
        }
        const reports = await transaction.get(queryReports(firestore, submissionId, hidden ? 'open' : 'upheld'));
        const status: ReportStatus = hidden ? 'upheld' : 'dismissed';

        transaction.update(snapshot.ref, {...getAudienceFields({...submission, hidden}), ...REVISION_INCREMENT});
        reports.forEach(report => transaction.update(report.ref, {status}));
        return reports.size;
    });
}

/** Dismisses the open reports of a submission, which may have been deleted. Returns their number. */
export function dismissReports(firestore: Firestore, submissionId: string): Promise<number> {
    return firestore.runTransaction(async transaction => {
        const reports = await transaction.get(queryReports(firestore, submissionId, 'open'));
        if (reports.empty) {
            throw new Error(`submission_id ${submissionId} has no open report`);
        }
        reports.forEach(report => transaction.update(report.ref, {status: 'dismissed'}));
        return reports.size;
    });
}
