import {type BackendPorts} from '../backend';

declare global {
    /** Defined by previewServer.ts. */
    const BACKEND_PORTS: BackendPorts;
}
