import {once} from 'node:events';
import {createServer, type IncomingMessage} from 'node:http';
import {type AddressInfo} from 'node:net';
import {json} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {type MediaSettings} from '../../functions/src/media/mediaSettings';
import {BACKEND_HOST} from '../backend';
import {MEDIA_FAULTS_PATH, type MediaFaults, mediaFaultsSchema} from './faults';
import {buildErrorResponse, handleS3Request, type HttpResponse} from './s3Requests';
import {getMediaSettings} from './settings';

/** The browser preview is served from another port. */
const CORS_HEADERS = {
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET, HEAD, PUT',
    'Access-Control-Allow-Headers': 'Content-Type',
};

interface MediaServerOptions {
    /** 0 selects a free port. */
    port: number;
    /** Holds one subdirectory for each bucket. */
    directory: string;
}

interface MediaServer {
    port: number;
    settings: MediaSettings;
    /** Replaces the faults. `setFaults({})` clears them. */
    setFaults(faults: Partial<MediaFaults>): void;
    close(): Promise<void>;
}

/** Starts a fake S3 server on the loopback address. Rejects if `port` is in use. */
export async function startMediaServer({port, directory}: MediaServerOptions): Promise<MediaServer> {
    const server = createServer().listen(port, BACKEND_HOST);
    await once(server, 'listening');
    const boundPort = (server.address() as AddressInfo).port;
    const settings = getMediaSettings(boundPort);
    let faults = mediaFaultsSchema.parse({});

    function setFaults(newFaults: unknown): void {
        faults = mediaFaultsSchema.parse(newFaults);
    }

    async function handleRequest(request: IncomingMessage): Promise<HttpResponse> {
        if (request.method === 'OPTIONS') {
            return {status: 204};
        }
        if (request.url === MEDIA_FAULTS_PATH) {
            if (request.method === 'PUT') {
                setFaults(await json(request));
            }
            return {status: 200, headers: {'Content-Type': 'application/json'}, body: JSON.stringify(faults)};
        }
        await setTimeout(faults.delayMs, undefined, {ref: false});
        return faults.isFailing
            ? buildErrorResponse(503, 'ServiceUnavailable', 'The fault isFailing is set')
            : handleS3Request(request, settings, directory);
    }

    server.on('request', async (request, response) => {
        const {status, headers, body} = await handleRequest(request).catch(error =>
            buildErrorResponse(500, 'InternalError', String(error)),
        );
        response.writeHead(status, {...CORS_HEADERS, ...headers}).end(body);
    });

    async function closeServer(): Promise<void> {
        server.close().closeAllConnections();
        await once(server, 'close');
    }

    return {port: boundPort, settings, setFaults, close: closeServer};
}
