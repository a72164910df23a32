import {setImmediate} from 'node:timers';

/** What gRPC reports when it reads a message's length or body from the wrong bytes. */
const CORRUPT_FRAME_PATTERN = /Received message larger than max|Response message parsing error/;

/** The modules are loaded here, because most test files never use Firestore. */
function restartConnections() {
    const {getApps} = require('firebase/app');
    const {getFirestore} = require('firebase/firestore');
    const {restartConnection} = require('../../src/services/firestoreRequests');
    getApps().forEach(app => restartConnection(getFirestore(app)));
}

/**
 * The Firestore emulator can corrupt a frame of a listen stream (firebase-tools issue 8654), after which the SDK would
 * back off for a minute. The SDK's other messages are dropped, because every injected network fault logs an error.
 */
function mockHandleFirestoreLog(_logger, _level, ...args) {
    const message = args.join(' ');
    if (CORRUPT_FRAME_PATTERN.test(message)) {
        global.corruptFrameMessage = message;
        setImmediate(restartConnections);
    }
}

jest.mock('@firebase/logger', () => {
    const library = jest.requireActual('@firebase/logger');
    class Logger extends library.Logger {
        constructor(name) {
            super(name);
            if (name === '@firebase/firestore') {
                this.logHandler = mockHandleFirestoreLog;
            }
        }
    }
    return {...library, Logger};
});

// `CorruptFrameEnvironment` cancels a retry unless the test has set `corruptFrameMessage`.
jest.retryTimes(2);
