import {type Firestore} from 'firebase-admin/firestore';
import {canReadSubmission} from '../../../src/entities/audience';
import {
    createDownloadUrlsRequestSchema,
    type CreateDownloadUrlsResult,
    DOWNLOAD_URL_LIFETIME_MS,
    getDownloadSigningTimeMs,
} from '../../../src/entities/photo';
import {type Callable, defineCallable} from '../common/callable';
import {type MediaClient} from './MediaClient';
import {readSubmissionsByKey} from './objectAccess';

/** Signs those of `object_keys` that a submission lists and the caller can read. The others do not fail the batch. */
export function defineCreateDownloadUrls(
    firestore: Firestore,
    mediaClient: MediaClient,
): Callable<CreateDownloadUrlsResult> {
    return defineCallable(firestore, createDownloadUrlsRequestSchema, async (caller, {object_keys}) => {
        const submissionsByKey = await readSubmissionsByKey(firestore, object_keys);
        const readableKeys = object_keys.filter(objectKey => {
            const submission = submissionsByKey.get(objectKey);
            return submission !== undefined && canReadSubmission(submission, caller);
        });
        const signedAtMs = getDownloadSigningTimeMs(Date.now());
        const entries = await Promise.all(
            readableKeys.map(async objectKey => [objectKey, await mediaClient.signDownloadUrl(objectKey, signedAtMs)]),
        );
        return {urls_by_key: Object.fromEntries(entries), expires_at_ms: signedAtMs + DOWNLOAD_URL_LIFETIME_MS};
    });
}
