import {readMediaSettings} from '../../../functions/src/media/mediaSettings';
import {startTemporaryMediaServer} from './temporaryMediaServer';

const VARIABLE_PREFIX = 'CONTRACT_';

/**
 * Resolves to the `settings` and `close` of a new media fake. To use a real S3 server that has both buckets, set each
 * variable of functions/.env.dist with the prefix `CONTRACT_`, as in `CONTRACT_MEDIA_ENDPOINT_URL`.
 */
export async function openContractObjectStore() {
    const variables = Object.entries(process.env)
        .filter(([name]) => name.startsWith(`${VARIABLE_PREFIX}MEDIA_`))
        .map(([name, value]) => [name.slice(VARIABLE_PREFIX.length), value]);
    if (variables.length === 0) {
        return startTemporaryMediaServer();
    }
    return {settings: readMediaSettings(Object.fromEntries(variables)), close() {}};
}
