import {type IncomingMessage} from 'node:http';
import {AwsV4Signer} from 'aws4fetch';
import {DateTime} from 'luxon';
import {type MediaSettings} from '../../functions/src/media/mediaSettings';
import {MINUTE_MS, SECOND_MS} from '../../src/entities/time';

/** The tolerance of S3. */
const MAX_CLOCK_SKEW_MS = 15 * MINUTE_MS;

interface SignatureParameters {
    signature: string;
    datetime: string;
    /** Header names, separated by semicolons. */
    signedHeaders: string;
    lifetimeMs: number;
}

function parseQuerySignature({searchParams}: URL): SignatureParameters {
    return {
        signature: searchParams.get('X-Amz-Signature') ?? '',
        datetime: searchParams.get('X-Amz-Date') ?? '',
        signedHeaders: searchParams.get('X-Amz-SignedHeaders') ?? '',
        lifetimeMs: Number(searchParams.get('X-Amz-Expires')) * SECOND_MS,
    };
}

function parseHeaderSignature({headers}: IncomingMessage): SignatureParameters {
    const match = /SignedHeaders=([^,]+), ?Signature=(\w+)/.exec(headers.authorization ?? '');
    const [, signedHeaders = '', signature = ''] = match ?? [];
    return {signature, datetime: String(headers['x-amz-date']), signedHeaders, lifetimeMs: MAX_CLOCK_SKEW_MS};
}

/** Signs the request as it was received, and compares the result with its unexpired query or header signature. */
export async function hasValidSignature(request: IncomingMessage, url: URL, settings: MediaSettings): Promise<boolean> {
    const isPresigned = url.searchParams.has('X-Amz-Signature');
    const {signature, datetime, signedHeaders, lifetimeMs} = isPresigned
        ? parseQuerySignature(url)
        : parseHeaderSignature(request);

    const ageMs = Date.now() - DateTime.fromISO(datetime).toMillis();
    const isCurrent = ageMs >= -MAX_CLOCK_SKEW_MS && ageMs <= lifetimeMs;
    if (!isCurrent) {
        return false;
    }

    const unsignedUrl = new URL(url);
    unsignedUrl.searchParams.delete('X-Amz-Signature');
    const signer = new AwsV4Signer({
        method: request.method,
        url: unsignedUrl.href,
        headers: Object.entries(request.headers)
            .filter(([name]) => signedHeaders.split(';').includes(name))
            .map(([name, value]): [string, string] => [name, String(value)]),
        accessKeyId: settings.accessKeyId,
        secretAccessKey: settings.secretAccessKey,
        region: settings.region,
        service: 's3',
        datetime,
        signQuery: isPresigned,
        allHeaders: true,
    });
    return signature === (await signer.signature());
}
