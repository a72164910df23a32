import {type Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {type MediaClient} from '../../functions/src/media/MediaClient';
import {idSchema} from '../../src/entities/document';
import {formatCount} from '../../src/entities/text';
import {listHiddenSubmissions, listOpenReports, listPhotoUrls} from './listing';
import {dismissReports, setSubmissionHidden} from './moderation';

const USAGE = `Usage: npm run reports:review -- [COMMAND]

  list                    List the open reports (the default)
  list-hidden             List the hidden posts
  photos SUBMISSION_ID    Print signed URLs of a post's photos (needs the variables in functions/.env.dist)
  hide SUBMISSION_ID      Hide a post from everyone but its author, and close its reports
  restore SUBMISSION_ID   Show a hidden post to its audience again
  dismiss SUBMISSION_ID   Close a post's open reports and leave the post as it is`;

const reviewCommandSchema = z.union([
    z.tuple([z.enum(['list', 'list-hidden'])]),
    z.tuple([z.enum(['photos', 'hide', 'restore', 'dismiss']), idSchema]),
]);

type ReviewCommand = z.infer<typeof reviewCommandSchema>;

export function parseReviewCommand(args: string[]): ReviewCommand {
    const result = reviewCommandSchema.safeParse(args.length === 0 ? ['list'] : args);
    if (!result.success) {
        throw new Error(`Invalid arguments: ${args.join(' ')}\n\n${USAGE}`);
    }
    return result.data;
}

/** Returns the text to print. */
export async function runReviewCommand(
    firestore: Firestore,
    mediaClient: MediaClient,
    [name, submissionId]: ReviewCommand,
): Promise<string> {
    switch (name) {
        case 'list':
            return listOpenReports(firestore);
        case 'list-hidden':
            return listHiddenSubmissions(firestore);
        case 'photos':
            return listPhotoUrls(firestore, mediaClient, submissionId);
        case 'hide': {
            const reportCount = await setSubmissionHidden(firestore, submissionId, true);
            return `Hid ${submissionId} and upheld ${formatCount(reportCount, 'report')}`;
        }
        case 'restore': {
            const reportCount = await setSubmissionHidden(firestore, submissionId, false);
            return `Restored ${submissionId} and dismissed ${formatCount(reportCount, 'report')}`;
        }
        case 'dismiss':
            return `Dismissed ${formatCount(await dismissReports(firestore, submissionId), 'report')}`;
    }
}
