import {type DocumentReference, type Firestore, type Query} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {REACTION_KINDS} from '../../../src/entities/reaction';
import {updateIfUnchanged} from '../common/writes';

const COMMENT_TRIGGER_OPTIONS = {document: 'submissions/{submissionId}/comments/{commentId}', retry: true} as const;
const REACTION_TRIGGER_OPTIONS = {document: 'submissions/{submissionId}/reactions/{reactionId}', retry: true} as const;

/**
 * Sets `fieldPath` of a submission to the size of `query` with at most one write, unless the submission has been deleted.
 *
 * An increment drifts when an event is delivered twice, and a transaction aborts under contention. A conditional write
 * keeps an older count from replacing a newer one. `counted_at` holds the time of each count, so an invocation that
 * loses the race stops once a stored count includes its event.
 */
export async function writeCount(reference: DocumentReference, fieldPath: string, query: Query): Promise<void> {
    const timePath = `counted_at.${fieldPath}`;
    let snapshot = await reference.get();
    const startTime = snapshot.readTime;
    while (snapshot.exists && !(snapshot.get(timePath) >= startTime)) {
        const result = await query.count().get();
        const fields = {[fieldPath]: result.data().count, [timePath]: result.readTime};
        if (await updateIfUnchanged(snapshot, fields)) {
            return;
        }
        snapshot = await reference.get();
    }
}

/** Counts every comment, whatever its audience, so a reader who gets fewer can tell that some are private. */
export function defineUpdateCommentCount(
    firestore: Firestore,
): ReturnType<typeof onDocumentWritten<typeof COMMENT_TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(COMMENT_TRIGGER_OPTIONS, async ({data, params}) => {
        const isUpdate = data?.before.exists && data.after.exists;
        if (!isUpdate) {
            const reference = firestore.doc(`submissions/${params.submissionId}`);
            await writeCount(reference, 'comment_count', reference.collection('comments'));
        }
    });
}

/** Recounts the kind of reaction that was added or removed. */
export function defineUpdateReactionCounts(
    firestore: Firestore,
): ReturnType<typeof onDocumentWritten<typeof REACTION_TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(REACTION_TRIGGER_OPTIONS, async ({params}) => {
        const kind = REACTION_KINDS.find(candidate => params.reactionId.endsWith(`_${candidate}`));
        if (kind !== undefined) {
            const reference = firestore.doc(`submissions/${params.submissionId}`);
            const query = reference.collection('reactions').where('kind', '==', kind);
            await writeCount(reference, `reaction_counts.${kind}`, query);
        }
    });
}
