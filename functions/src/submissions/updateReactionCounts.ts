import {type Firestore} from 'firebase-admin/firestore';
import {onDocumentWritten} from 'firebase-functions/firestore';
import {REACTION_KINDS} from '../../../src/entities/reaction';
import {writeCount} from './writeCount';

const TRIGGER_OPTIONS = {document: 'submissions/{submissionId}/reactions/{reactionId}', retry: true} as const;

/** Recounts the kind of reaction that was added or removed. */
export function defineUpdateReactionCounts(
    firestore: Firestore,
): ReturnType<typeof onDocumentWritten<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentWritten(TRIGGER_OPTIONS, async ({params}) => {
        const kind = REACTION_KINDS.find(candidate => params.reactionId.endsWith(`_${candidate}`));
        if (kind !== undefined) {
            const reference = firestore.doc(`submissions/${params.submissionId}`);
            const query = reference.collection('reactions').where('kind', '==', kind);
            await writeCount(reference, `reaction_counts.${kind}`, query);
        }
    });
}
