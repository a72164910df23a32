import {once} from 'node:events';
import {createServer} from 'node:http';
import {BACKEND_HOST} from '../../../dev/backend';

/** Passes `action` the URL of a server that answers every request with `status`, and closes it afterwards. */
export async function runWithStubServer(status, action) {
    const server = createServer((_request, response) => response.writeHead(status).end()).listen(0, BACKEND_HOST);
    await once(server, 'listening');
    try {
        return await action(`http://${BACKEND_HOST}:${server.address().port}`);
    } finally {
        server.close().closeAllConnections();
    }
}
