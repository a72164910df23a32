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
export function readMediaSettings(environment: Record<string, string | undefined> = process.env): MediaSettings {
    function readVariable(name: string): string {
        const value = environment[name]?.trim();
        if (!value) {
            throw new Error(`The environment variable ${name} is not set; see functions/.env.dist`);
        }
        return value;
    }

    function readUrlVariable(name: string): string {
        const url = readVariable(name);
        if (!/^https?:\/\//.test(url)) {
            throw new Error(`The environment variable ${name} is not an http or https URL: ${url}`);
        }
        return url.replace(/\/+$/, '');
    }

    const settings = {
        endpointUrl: readUrlVariable('MEDIA_ENDPOINT_URL'),
        region: readVariable('MEDIA_REGION'),
        accessKeyId: readVariable('MEDIA_ACCESS_KEY_ID'),
        secretAccessKey: readVariable(MEDIA_SECRET_NAME),
        photoBucket: readVariable('MEDIA_PHOTO_BUCKET'),
        publicBucket: readVariable('MEDIA_PUBLIC_BUCKET'),
        publicBaseUrl: readUrlVariable('MEDIA_PUBLIC_BASE_URL'),
    };
    if (settings.photoBucket === settings.publicBucket) {
        throw new Error('MEDIA_PHOTO_BUCKET equals MEDIA_PUBLIC_BUCKET, which would make every photo public');
    }
    return settings;
}
