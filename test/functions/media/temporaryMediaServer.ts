import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {startMediaServer} from '../../../dev/media/mediaServer';

/** Starts the media fake on a free port, with a directory that `close` deletes. */
export async function startTemporaryMediaServer() {
    const directory = await mkdtemp(join(tmpdir(), 'sauteday-media-'));
    const server = await startMediaServer({port: 0, directory});
    return {...server, close: () => server.close().then(() => rm(directory, {recursive: true}))};
}
