import {type IncomingMessage} from 'node:http';
import {join} from 'node:path';
import {buffer} from 'node:stream/consumers';
import {XMLBuilder} from 'fast-xml-parser';
import {type MediaSettings} from '../../functions/src/media/mediaSettings';
import {PHOTO_CONTENT_TYPE} from '../../src/entities/photo';
import {DirectoryBucket} from './DirectoryBucket';
import {hasValidSignature} from './signature';

const DEFAULT_MAX_KEY_COUNT = 1000;

export interface HttpResponse {
    status: number;
    headers?: Record<string, string>;
    body?: string | Buffer;
}

function buildXmlResponse(status: number, document: object): HttpResponse {
    return {status, headers: {'Content-Type': 'application/xml'}, body: new XMLBuilder().build(document)};
}

export function buildErrorResponse(status: number, code: string, message: string): HttpResponse {
    return buildXmlResponse(status, {Error: {Code: code, Message: message}});
}

function buildListResponse(bucket: DirectoryBucket, query: URLSearchParams): HttpResponse {
    const previousKey = query.get('continuation-token') ?? '';
    const objectKeys = bucket.listObjectKeys(query.get('prefix') ?? '').filter(objectKey => objectKey > previousKey);
    const page = objectKeys.slice(0, Number(query.get('max-keys') ?? DEFAULT_MAX_KEY_COUNT));
    const isTruncated = page.length < objectKeys.length;
    return buildXmlResponse(200, {
        ListBucketResult: {
            IsTruncated: isTruncated,
            NextContinuationToken: isTruncated ? page.at(-1) : undefined,
            Contents: page.map(objectKey => ({Key: objectKey})),
        },
    });
}

function buildObjectResponse(bucket: DirectoryBucket, objectKey: string): HttpResponse {
    const body = bucket.readObject(objectKey);
    if (body === null) {
        return buildErrorResponse(404, 'NoSuchKey', `The key ${objectKey} does not exist`);
    }
    return {status: 200, headers: {'Content-Type': PHOTO_CONTENT_TYPE, 'Content-Length': String(body.length)}, body};
}

/** Answers the part of the S3 protocol that `S3MediaClient` and its signed URLs use. Every object is a JPEG. */
export async function handleS3Request(
    request: IncomingMessage,
    settings: MediaSettings,
    directory: string,
): Promise<HttpResponse> {
    const url = new URL(`${settings.endpointUrl}${request.url}`);
    const [, bucketName, ...keySegments] = decodeURIComponent(url.pathname).split('/');
    const objectKey = keySegments.join('/');
    if (bucketName !== settings.photoBucket && bucketName !== settings.publicBucket) {
        return buildErrorResponse(404, 'NoSuchBucket', `The bucket ${bucketName} does not exist`);
    }

    const operation = `${request.method} ${objectKey === '' ? 'bucket' : 'object'}`;
    const isPublic = bucketName === settings.publicBucket && ['GET object', 'HEAD object'].includes(operation);
    if (!isPublic && !(await hasValidSignature(request, url, settings))) {
        return buildErrorResponse(403, 'AccessDenied', 'The signature is missing, wrong or expired');
    }

    const bucket = new DirectoryBucket(join(directory, bucketName));
    switch (operation) {
        case 'HEAD bucket':
            return {status: 200};
        case 'GET bucket':
            return buildListResponse(bucket, url.searchParams);
        case 'GET object':
        case 'HEAD object':
            return buildObjectResponse(bucket, objectKey);
        case 'PUT object':
            bucket.writeObject(objectKey, await buffer(request));
            return {status: 200};
        case 'DELETE object':
            bucket.deleteObject(objectKey);
            return {status: 204};
        default:
            return buildErrorResponse(405, 'MethodNotAllowed', `${operation} is not supported`);
    }
}
