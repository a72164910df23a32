import {type Environment, readUrlVariable, readVariable} from '../common/environment';

/** The one variable that the functions receive from Secret Manager. */
export const MEDIA_SECRET_NAME = 'MEDIA_SECRET_ACCESS_KEY';

export interface MediaSettings {
    /** The S3 API's base URL, without a bucket. Phones must be able to reach it. */
    endpointUrl: string;
    region: string;
    accessKeyId: string;
    secretAccessKey: string;
    /** Holds users' photos and refuses unsigned requests. */
    photoBucket: string;
    /** Holds only challenge pictures. */
    publicBucket: string;
    /** The URL at which anyone can read the objects of `publicBucket`. */
    publicBaseUrl: string;
}

/** Throws an error that names the first variable of `environment` that is missing or malformed. */
export function readMediaSettings(environment: Environment = process.env): MediaSettings {
    const settings = {
        endpointUrl: readUrlVariable(environment, 'MEDIA_ENDPOINT_URL'),
        region: readVariable(environment, 'MEDIA_REGION'),
        accessKeyId: readVariable(environment, 'MEDIA_ACCESS_KEY_ID'),
        secretAccessKey: readVariable(environment, MEDIA_SECRET_NAME),
        photoBucket: readVariable(environment, 'MEDIA_PHOTO_BUCKET'),
        publicBucket: readVariable(environment, 'MEDIA_PUBLIC_BUCKET'),
        publicBaseUrl: readUrlVariable(environment, 'MEDIA_PUBLIC_BASE_URL'),
    };
    if (settings.photoBucket === settings.publicBucket) {
        throw new Error('MEDIA_PHOTO_BUCKET equals MEDIA_PUBLIC_BUCKET, which would make every photo public');
    }
    return settings;
}
