import {randomUUID} from 'node:crypto';
import {type MediaSettings} from '../../functions/src/media/mediaSettings';
import {S3MediaClient} from '../../functions/src/media/S3MediaClient';
import {getPhotoKey, PHOTO_CONTENT_TYPE} from '../../src/entities/photo';
import {type CheckResult, runCheck, sendRequest} from './runCheck';

const PROBE_CONTENT = 'deploy:check';

/** Constant, so that repeated checks leave one object in the public bucket. */
const PUBLIC_PROBE_KEY = 'deploy-check/probe.jpg';

function buildPutRequest(body: string): RequestInit {
    return {method: 'PUT', headers: {'Content-Type': PHOTO_CONTENT_TYPE}, body};
}

/** The error leaves out the query of `url`, which can hold a signature. */
async function assertOutcome(
    expectedOutcome: 'accepted' | 'refused',
    remedy: string,
    url: string,
    init?: RequestInit,
): Promise<void> {
    const {status, ok} = await sendRequest(url, init);
    const isExpected = expectedOutcome === 'accepted' ? ok : status >= 400 && status < 500;
    if (!isExpected) {
        throw new Error(`${init?.method ?? 'GET'} ${url.split('?')[0]} answered with status ${status}. ${remedy}`);
    }
}

/** Uploads an object to the photo bucket as a phone does, and deletes it. */
export async function checkPhotoBucket(settings: MediaSettings): Promise<CheckResult[]> {
    const client = new S3MediaClient(() => settings);
    const bucketUrl = `${settings.endpointUrl}/${settings.photoBucket}`;
    const objectKey = getPhotoKey({user_id: 'deploy-check', cook_id: 'probe', photo_id: randomUUID()});
    const uploadUrl = await client.signUploadUrl(objectKey, PROBE_CONTENT.length);
    const downloadUrl = await client.signDownloadUrl(objectKey, Date.now());
    const keyRemedy = 'Check the access key, its permissions and MEDIA_REGION.';
    const privacyRemedy = 'Remove all anonymous access from MEDIA_PHOTO_BUCKET.';

    const uploadResult = await runCheck('A signed upload works', async () => {
        // Rejects for a missing bucket, which some stores would create for the upload.
        await client.hasObject(objectKey);
        await assertOutcome('accepted', keyRemedy, uploadUrl, buildPutRequest(PROBE_CONTENT));
    });
    if (uploadResult.problem !== null) {
        return [uploadResult];
    }
    return [
        uploadResult,
        await runCheck('A signed download works', () => assertOutcome('accepted', keyRemedy, downloadUrl)),
        await runCheck('An upload of the wrong length fails', () =>
            assertOutcome(
                'refused',
                'Use a store that verifies a signed Content-Length.',
                uploadUrl,
                buildPutRequest(PROBE_CONTENT.repeat(2)),
            ),
        ),
        await runCheck('The photo bucket is private', async () => {
            await assertOutcome('refused', privacyRemedy, `${bucketUrl}/${objectKey}`);
            await assertOutcome('refused', privacyRemedy, `${bucketUrl}?list-type=2`);
            await assertOutcome('refused', privacyRemedy, `${bucketUrl}/${objectKey}`, buildPutRequest(PROBE_CONTENT));
        }),
        await runCheck('A photo can be deleted', () => client.deleteObject(objectKey)),
    ];
}

export function checkPublicBucket(settings: MediaSettings): Promise<CheckResult> {
    return runCheck('Anyone can read the public bucket, but not write to it', async () => {
        const url = await new S3MediaClient(() => settings).putPublicImage(
            PUBLIC_PROBE_KEY,
            Buffer.from(PROBE_CONTENT),
        );
        await assertOutcome('accepted', 'Allow anonymous reads, and check MEDIA_PUBLIC_BASE_URL.', url);
        await assertOutcome(
            'refused',
            'Remove anonymous write access from MEDIA_PUBLIC_BUCKET.',
            `${settings.endpointUrl}/${settings.publicBucket}/${PUBLIC_PROBE_KEY}`,
            buildPutRequest(PROBE_CONTENT),
        );
    });
}
