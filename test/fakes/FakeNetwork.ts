import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {setTimeout} from 'node:timers';
import {BACKEND_HOST} from '../../dev/backend';
import {createEmitter} from '../../src/platform/subscription';

/** Lets the SDK end its streams. The emulator retains the listeners of a reset stream, which can fail a later write. */
const CLOSE_DELAY_MS = 200;

/**
 * A phone's network: a `NetworkMonitor`, and TCP proxies on 127.0.0.1 that inject faults. `mode` is one of:
 * - `online`
 * - `offline`: connections are reset, and the monitor reports it
 * - `stalled`: connections open, but no bytes pass
 * - `dropping_replies`: requests reach the server, and its replies are discarded
 */
export class FakeNetwork {
    changes = createEmitter();
    servers = [];
    sockets = new Set();
    mode = 'online';

    subscribeToNetwork = listener => {
        if (this.mode === 'offline') {
            listener(false);
        }
        return this.changes.subscribe(listener);
    };

    setMode(mode) {
        // A connection that has lost bytes cannot continue.
        if (this.mode !== 'online' || mode === 'offline') {
            this.dropConnections();
        }
        this.mode = mode;
        if (mode === 'online' || mode === 'offline') {
            this.changes.emit(mode === 'online');
        }
    }

    /** Like `setMode('online')`, but the monitor reports nothing, so the app has to notice by itself. */
    endFaultSilently() {
        this.dropConnections();
        this.mode = 'online';
    }

    dropConnections() {
        this.sockets.forEach(socket => socket.destroy());
    }

    /** Resolves to the port of a new proxy for `targetPort`. */
    async startProxy(targetPort) {
        const server = createServer({noDelay: true}, client => this.handleConnection(client, targetPort));
        this.servers.push(server.listen(0, BACKEND_HOST));
        await once(server, 'listening');
        return server.address().port;
    }

    handleConnection(client, targetPort) {
        this.trackSocket(client);
        if (this.mode === 'offline') {
            client.destroy();
        } else if (this.mode !== 'stalled') {
            const target = this.trackSocket(connect({host: BACKEND_HOST, port: targetPort, noDelay: true}));
            client.on('data', bytes => this.mode !== 'stalled' && target.write(bytes));
            target.on('data', bytes => this.mode === 'online' && client.write(bytes));
            client.on('close', () => target.destroy());
            target.on('close', () => client.end());
        }
    }

    trackSocket(socket) {
        this.sockets.add(socket);
        return socket.on('close', () => this.sockets.delete(socket)).on('error', () => socket.destroy());
    }

    close() {
        this.servers.forEach(server => server.close());
        setTimeout(() => this.dropConnections(), CLOSE_DELAY_MS);
    }
}
