import {isDeepStrictEqual} from 'node:util';
import {type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {onDocumentUpdated} from 'firebase-functions/firestore';
import {parseDocument} from '../../../src/entities/document';
import {type Author, getAuthor, profileSchema} from '../../../src/entities/profile';
import {listAuthorUpdates} from '../accounts/userCollections';
import {updateIfExists, updateQueryResults} from '../common/writes';
import {countAction} from '../limits/usageCounter';
import {getSortName} from './sortName';

const TRIGGER_OPTIONS = {document: 'profiles/{user_id}', retry: true, timeoutSeconds: 540} as const;

function parseAuthor(profileSnapshot: DocumentSnapshot): Author | null {
    return profileSnapshot.exists ? getAuthor(parseDocument(profileSchema, profileSnapshot)) : null;
}

/**
 * Copies the stored profile, never an event's, and repeats until the profile is unchanged after a pass. So the last
 * write to each copy holds the current name, however events are repeated, reordered or run concurrently.
 */
export async function copyAuthor(firestore: Firestore, userId: string): Promise<void> {
    const profileReference = firestore.doc(`profiles/${userId}`);
    let copiedAuthor: Author | null = null;
    let author = parseAuthor(await profileReference.get());
    while (author !== null && !isDeepStrictEqual(author, copiedAuthor)) {
        for (const {query, fields} of listAuthorUpdates(firestore, author)) {
            await updateQueryResults(query, fields);
        }
        await updateIfExists(profileReference, {sort_name: getSortName(author.display_name)});
        copiedAuthor = author;
        author = parseAuthor(await profileReference.get());
    }
}

export function defineSyncAuthorName(
    firestore: Firestore,
): ReturnType<typeof onDocumentUpdated<typeof TRIGGER_OPTIONS.document>> {
    return onDocumentUpdated(TRIGGER_OPTIONS, async ({data, id, params}) => {
        if (data !== undefined && !isDeepStrictEqual(parseAuthor(data.before), parseAuthor(data.after))) {
            await countAction(firestore, {userId: params.user_id, usageKind: 'rename', actionId: id});
            await copyAuthor(firestore, params.user_id);
        }
    });
}
