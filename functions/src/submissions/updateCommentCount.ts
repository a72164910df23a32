import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {writeCount} from './writeCount';

const TRIGGER_OPTIONS = {document: 'submissions/{submissionId}/comments/{commentId}', retry: true} as const;

/** Counts every comment, whatever its audience, so a reader who gets fewer can tell that some are private. */
export function defineUpdateCommentCount(
    firestore: Firestore,
): ReturnType<typeof onDocumentWritten<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(TRIGGER_OPTIONS, async ({data, params}) => {
        const isUpdate = data?.before.exists && data.after.exists;
        if (!isUpdate) {
            const reference = firestore.doc(`submissions/${params.submissionId}`);
            await writeCount(reference, 'comment_count', reference.collection('comments'));
        }
    });
}
