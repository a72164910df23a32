import {type MediaSettings, readMediaSettings} from '../../functions/src/media/mediaSettings';
import {BACKEND_HOST} from '../backend';

export const DEV_SECRET_ACCESS_KEY = 'dev-secret-key';

const PUBLIC_BUCKET = 'sauteday-public';

/** The environment variables that direct the functions and the staff commands to the media fake on `port`. */
export function getMediaEnvironment(port: number): Record<string, string> {
    const endpointUrl = `http://${BACKEND_HOST}:${port}`;
    return {
        MEDIA_ENDPOINT_URL: endpointUrl,
        MEDIA_REGION: 'us-east-1',
        MEDIA_ACCESS_KEY_ID: 'dev-access-key',
        MEDIA_SECRET_ACCESS_KEY: DEV_SECRET_ACCESS_KEY,
        MEDIA_PHOTO_BUCKET: 'sauteday-photos',
        MEDIA_PUBLIC_BUCKET: PUBLIC_BUCKET,
        MEDIA_PUBLIC_BASE_URL: `${endpointUrl}/${PUBLIC_BUCKET}`,
    };
}

export function getMediaSettings(port: number): MediaSettings {
    return readMediaSettings(getMediaEnvironment(port));
}
