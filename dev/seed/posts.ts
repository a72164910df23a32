import {addDoc, collection, doc, serverTimestamp, setDoc} from 'firebase/firestore';
import {PUBLIC_AUDIENCE_ID} from '../../src/entities/audience';
import {getReactionId, REACTION_KINDS} from '../../src/entities/reaction';
import {MINUTE_MS} from '../../src/entities/time';
import {type SeedPost} from './data/posts';
import {getCompletionMs} from './people';
import {seedPhoto} from './photos';
import {backdateDocument, callSeedFunction, getCookId, getLoginAuthor, type SeedContext} from './seedContext';

const COMMENT_INTERVAL_MS = 20 * MINUTE_MS;

async function seedReactions({clients}: SeedContext, {authorId, challengeId, reactions}: SeedPost): Promise<void> {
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

async function seedComments(context: SeedContext, post: SeedPost, audienceId: string): Promise<void> {
    const collectionPath = `submissions/${getCookId(post.authorId, post.challengeId)}/comments`;
    let createdAtMs = getCompletionMs(context, post.authorId, post.challengeId);
    for (const [authorId, body] of post.comments ?? []) {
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
export async function seedPost(context: SeedContext, post: SeedPost, groupId: string | undefined): Promise<void> {
    const {authorId, challengeId, photoCount = 1, reflection} = post;
    const cookId = getCookId(authorId, challengeId);
    await callSeedFunction(context.clients[authorId], 'createSubmission', {
        cook_id: cookId,
        reflection,
        tags: context.challengeFiles[challengeId].content.tags,
        visibility: groupId === undefined ? 'public' : 'groups',
        group_ids: groupId === undefined ? [] : [groupId],
        photos: await Promise.all(Array.from({length: photoCount}, (_, index) => seedPhoto(context, post, index))),
    });
    await backdateDocument(context, `submissions/${cookId}`, getCompletionMs(context, authorId, challengeId));
    await seedReactions(context, post);
    await seedComments(context, post, groupId ?? PUBLIC_AUDIENCE_ID);
}
