import {type DocumentData, type DocumentReference, type Firestore, type Query} from 'firebase-admin/firestore';
import {findQuarantineEntry} from '../../functions/src/accounts/quarantine';
import {idSchema, parseValidDocuments} from '../../src/entities/document';
import {describeTarget, getTargetKey, type Report, reportSchema, type ReportTarget} from '../../src/entities/report';

interface TargetDocument {
    /** Where the document is stored now: deleting this deletes it for good. */
    reference: DocumentReference;
    fields: DocumentData;
    isQuarantined: boolean;
}

/** The inverse of `getTargetKey`. Returns null for an invalid `key`. */
export function parseTargetKey(key: string): ReportTarget | null {
    const segments = key.split(':');
    const [, firstId = '', secondId = ''] = segments;
    const candidates: ReportTarget[] = [
        {submission_id: firstId, comment_id: secondId},
        {challenge_id: firstId, note_id: secondId},
        {user_id: firstId},
    ];
    if (!segments.every(segment => idSchema.safeParse(segment).success)) {
        return null;
    }
    return segments.length === 1
        ? {submission_id: key}
        : (candidates.find(target => getTargetKey(target) === key) ?? null);
}

export async function readTargetReports(firestore: Firestore, target: ReportTarget): Promise<Report[]> {
    const query = Object.entries(target).reduce<Query>(
        (result, [fieldName, id]) => result.where(fieldName, '==', id),
        firestore.collection('reports'),
    );
    // The query of a submission also matches the reports of its comments.
    return parseValidDocuments(reportSchema, (await query.get()).docs).filter(
        report => getTargetKey(report) === getTargetKey(target),
    );
}

/** Also looks in the quarantine of `authorId`. Resolves to null when the document is deleted. */
export async function findTargetDocument(
    firestore: Firestore,
    target: ReportTarget,
    authorId: string | undefined,
): Promise<TargetDocument | null> {
    const reference = firestore.doc(describeTarget(target).path);
    const fields = (await reference.get()).data();
    if (fields !== undefined) {
        return {reference, fields, isQuarantined: false};
    }
    const entry = authorId === undefined ? null : await findQuarantineEntry(reference, authorId);
    return entry && {reference: entry.entryReference, fields: entry.fields, isQuarantined: true};
}

export function findAuthorId(reports: Report[]): string | undefined {
    return reports.find(report => report.author_id !== undefined)?.author_id;
}
