import {appendFileSync, existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {MEDIA_SECRET_NAME} from '../../functions/src/media/mediaSettings';
import {DEV_SECRET_ACCESS_KEY} from '../media/settings';

/**
 * Adds the media fake's secret key to the `.secret.local` file at `path`, and keeps the file's other lines. Without
 * that entry, the Functions emulator requests the secret from Secret Manager.
 */
export function writeLocalSecret(path: string): void {
    const secrets: NodeJS.Dict<string> = existsSync(path) ? {...parseEnv(readFileSync(path, 'utf8'))} : {};
    if (!secrets[MEDIA_SECRET_NAME]) {
        appendFileSync(path, `\n${MEDIA_SECRET_NAME}=${DEV_SECRET_ACCESS_KEY}\n`);
    } else if (secrets[MEDIA_SECRET_NAME] !== DEV_SECRET_ACCESS_KEY) {
        throw new Error(`${path} sets ${MEDIA_SECRET_NAME} to a key that the media fake refuses. Remove that line.`);
    }
}
