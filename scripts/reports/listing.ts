import {type Firestore} from 'firebase-admin/firestore';
import {type MediaClient} from '../../functions/src/media/MediaClient';
import {parseDocument, parseValidDocuments} from '../../src/entities/document';
import {describeTarget, getTargetKey, type Report, reportSchema, type ReportTarget} from '../../src/entities/report';
import {type Submission, submissionSchema} from '../../src/entities/submission';
import {formatTags} from '../../src/entities/tag';
import {findAuthorId, findTargetDocument} from './targets';

/**
 * Replaces control characters and escapes quotes, with which a user's text could rewrite the terminal, or forge an
 * output line or another user's id.
 */
function quoteText(text: string): string {
    return JSON.stringify(text.replace(/[\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]+/gu, ' '));
}

function quoteTextWithTags(text: string, tags: string[]): string {
    return `${quoteText(text)} ${formatTags(tags)}`.trimEnd();
}

function formatSubmission(submission: Submission): string {
    const {id, visibility, hidden, challenge_title, display_name, user_id, reflection, tags} = submission;
    return [
        `${id} (${hidden ? 'hidden' : visibility}): ${challenge_title} by ${quoteText(display_name)} (user:${user_id})`,
        `  Reflection: ${quoteTextWithTags(reflection, tags)}`,
    ].join('\n');
}

async function formatTarget(firestore: Firestore, target: ReportTarget, authorId: string | undefined): Promise<string> {
    const {kind, key} = describeTarget(target);
    const document = await findTargetDocument(firestore, target, authorId);
    if (document === null) {
        return `${key} (deleted)${authorId === undefined || kind === 'user' ? '' : ` by user:${authorId}`}`;
    }
    const {fields, isQuarantined} = document;
    const heading = isQuarantined ? `${key} (suspended)` : key;
    switch (kind) {
        case 'submission':
            return formatSubmission(submissionSchema.parse({...fields, id: key}));
        case 'user':
            return [
                heading,
                `  Profile: ${quoteTextWithTags(fields.display_name, fields.followed_tags)}`,
                ...(fields.avatar_url === null ? [] : [`  Picture: ${quoteText(fields.avatar_url)}`]),
            ].join('\n');
        case 'comment':
        case 'note':
            return [
                `${heading} by ${quoteText(fields.display_name)} (user:${fields.user_id})`,
                `  ${kind === 'note' ? `Note on step ${fields.step_id}` : 'Comment'}: ${quoteText(fields.body)}`,
            ].join('\n');
    }
}

function formatReport({created_at, reporter_id, reason}: Report): string {
    return `  Reported ${new Date(created_at).toISOString()} by ${reporter_id}: ${quoteText(reason)}`;
}

/** Describes each target that has open reports, starting with the one that was reported first. */
export async function listOpenReports(firestore: Firestore): Promise<string> {
    const {docs} = await firestore.collection('reports').where('status', '==', 'open').get();
    const reports = parseValidDocuments(reportSchema, docs).sort(
        (first, second) => first.created_at - second.created_at,
    );
    const targetsByKey = new Map<string, ReportTarget>(reports.map(report => [getTargetKey(report), report]));
    const sections = await Promise.all(
        [...targetsByKey].map(async ([key, target]) => {
            const targetReports = reports.filter(report => getTargetKey(report) === key);
            const description = await formatTarget(firestore, target, findAuthorId(targetReports));
            return [description, ...targetReports.map(formatReport)].join('\n');
        }),
    );
    return sections.join('\n\n') || 'No open reports';
}

/** Omits the submissions that only a suspension hides. */
export async function listHiddenSubmissions(firestore: Firestore): Promise<string> {
    const {docs} = await firestore.collection('submissions').where('hidden', '==', true).get();
    const snapshots = docs.filter(snapshot => !snapshot.get('is_hidden_by_suspension'));
    return parseValidDocuments(submissionSchema, snapshots).map(formatSubmission).join('\n\n') || 'No hidden posts';
}

export async function listSuspendedAccounts(firestore: Firestore): Promise<string> {
    // Only a document that has the field is in its order.
    const {docs} = await firestore.collection('accounts').orderBy('suspended_at').get();
    const userIds = docs.filter(account => account.get('deleted_at') === null).map(({id}) => id);
    const sections = await Promise.all(userIds.map(user_id => formatTarget(firestore, {user_id}, user_id)));
    return sections.join('\n\n') || 'No suspended accounts';
}

export async function listPhotoUrls(
    firestore: Firestore,
    mediaClient: MediaClient,
    submissionId: string,
): Promise<string> {
    const snapshot = await firestore.doc(`submissions/${submissionId}`).get();
    if (!snapshot.exists) {
        throw new Error(`submission_id ${submissionId} does not exist`);
    }
    const {photos} = parseDocument(submissionSchema, snapshot);
    const urls = await Promise.all(photos.map(photo => mediaClient.signDownloadUrl(photo.object_key, Date.now())));
    return urls.join('\n');
}
