import {addDoc, collection, doc, serverTimestamp, setDoc} from 'firebase/firestore';
import {PUBLIC_AUDIENCE_ID} from '../../src/entities/audience';
import {getReactionId, REACTION_KINDS} from '../../src/entities/reaction';
import {MINUTE_MS} from '../../src/entities/time';
import {type SeedSubmission} from './data/submissions';
import {getCompletionMs} from './people';
import {seedPhoto} from './photos';
import {backdateDocument, callSeedFunction, getCookId, getLoginAuthor, type SeedContext} from './seedContext';

const COMMENT_INTERVAL_MS = 20 * MINUTE_MS;

async function seedReactions(
    {clients}: SeedContext,
    {authorId, challengeId, reactions}: SeedSubmission,
): Promise<void> {
    const submissionId = getCookId(authorId, challengeId);
    for (const kind of REACTION_KINDS) {
        for (const userId of reactions?.[kind] ?? []) {
            const path = `submissions/${submissionId}/reactions/${getReactionId(userId, kind)}`;
            await setDoc(doc(clients[userId].firestore, path), {
                user_id: userId,
                submission_id: submissionId,
                kind,
                created_at: serverTimestamp(),
            });
        }
    }
}

async function seedComments(context: SeedContext, submission: SeedSubmission, audienceId: string): Promise<void> {
    const collectionPath = `submissions/${getCookId(submission.authorId, submission.challengeId)}/comments`;
    let createdAtMs = getCompletionMs(context, submission.authorId, submission.challengeId);
    for (const [authorId, body] of submission.comments ?? []) {
        const {path} = await addDoc(collection(context.clients[authorId].firestore, collectionPath), {
            ...getLoginAuthor(authorId),
            body,
            audience_ids: [audienceId],
            created_at: serverTimestamp(),
        });
        createdAtMs = Math.min(createdAtMs + COMMENT_INTERVAL_MS, Date.now());
        await backdateDocument(context, path, createdAtMs);
    }
}

/** Shares with the group `groupId`, or publicly when it is undefined. */
export async function seedSubmission(
    context: SeedContext,
    submission: SeedSubmission,
    groupId: string | undefined,
): Promise<void> {
    const {authorId, challengeId, photoCount = 1, reflection} = submission;
    const cookId = getCookId(authorId, challengeId);
    await callSeedFunction(context.clients[authorId], 'createSubmission', {
        cook_id: cookId,
        reflection,
        tags: context.challengeFiles[challengeId].content.tags,
        visibility: groupId === undefined ? 'public' : 'groups',
        group_ids: groupId === undefined ? [] : [groupId],
        photos: await Promise.all(
            Array.from({length: photoCount}, (_, index) => seedPhoto(context, submission, index)),
        ),
    });
    await backdateDocument(context, `submissions/${cookId}`, getCompletionMs(context, authorId, challengeId));
    await seedReactions(context, submission);
    await seedComments(context, submission, groupId ?? PUBLIC_AUDIENCE_ID);
}
