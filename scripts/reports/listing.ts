import {type Firestore} from 'firebase-admin/firestore';
import {type MediaClient} from '../../functions/src/media/MediaClient';
import {parseDocument} from '../../src/entities/document';
import {type Report, reportSchema} from '../../src/entities/report';
import {type Submission, submissionSchema} from '../../src/entities/submission';

/** Replaces control characters, with which a user's text could rewrite the terminal or forge an output line. */
function quoteText(text: string): string {
    return `"${text.replace(/[\p{Control}\p{Bidi_Control}]+/gu, ' ')}"`;
}

function formatSubmission(submission: Submission): string {
    const {id, visibility, hidden, challenge_title, display_name, user_id, reflection, tags} = submission;
    return [
        `${id} (${hidden ? 'hidden' : visibility}): ${challenge_title} by ${quoteText(display_name)} (${user_id})`,
        `  Reflection: ${[quoteText(reflection), ...tags.map(tag => `#${tag}`)].join(' ')}`,
    ].join('\n');
}

function formatReport({created_at, reporter_id, reason}: Report): string {
    return `  Reported ${new Date(created_at).toISOString()} by ${reporter_id}: ${quoteText(reason)}`;
}

async function readSubmission(firestore: Firestore, submissionId: string): Promise<Submission | null> {
    const snapshot = await firestore.doc(`submissions/${submissionId}`).get();
    return snapshot.exists ? parseDocument(submissionSchema, snapshot) : null;
}

/** Describes each submission that has open reports, starting with the one that was reported first. */
export async function listOpenReports(firestore: Firestore): Promise<string> {
    const {docs} = await firestore.collection('reports').where('status', '==', 'open').get();
    const reports = docs
        .map(snapshot => parseDocument(reportSchema, snapshot))
        .sort((first, second) => first.created_at - second.created_at);
    const submissionIds = [...new Set(reports.map(report => report.submission_id))];
    const sections = await Promise.all(
        submissionIds.map(async submissionId => {
            const submission = await readSubmission(firestore, submissionId);
            return [
                submission === null ? `${submissionId} (deleted)` : formatSubmission(submission),
                ...reports.filter(report => report.submission_id === submissionId).map(formatReport),
            ].join('\n');
        }),
    );
    return sections.join('\n\n') || 'No open reports';
}

export async function listHiddenSubmissions(firestore: Firestore): Promise<string> {
    const {docs} = await firestore.collection('submissions').where('hidden', '==', true).get();
    const sections = docs.map(snapshot => formatSubmission(parseDocument(submissionSchema, snapshot)));
    return sections.join('\n\n') || 'No hidden posts';
}

export async function listPhotoUrls(
    firestore: Firestore,
    mediaClient: MediaClient,
    submissionId: string,
): Promise<string> {
    const submission = await readSubmission(firestore, submissionId);
    if (submission === null) {
        throw new Error(`submission_id ${submissionId} does not exist`);
    }
    const urls = await Promise.all(
        submission.photos.map(photo => mediaClient.signDownloadUrl(photo.object_key, Date.now())),
    );
    return urls.join('\n');
}
