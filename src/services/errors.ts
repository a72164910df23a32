import {FirebaseError} from 'firebase/app';

/** A request that got no usable reply. The server may still have carried it out. */
export class NetworkError extends Error {}

/** A document that does not match its schema. */
export class InvalidDocumentError extends Error {}

/** A refusal whose `reason` the phone has determined, because the rules report none. */
export class RefusalError extends Error {
    constructor(
        message: string,
        readonly reason: string,
    ) {
        super(message);
    }
}

/** A failed request in a form that the store can hold. */
export interface RequestError {
    /** A gRPC status name such as `permission-denied`, `network`, `invalid-document`, or `unexpected`. */
    code: string;
    /** True when the same request may succeed later. */
    isTransient: boolean;
    /** The `details` of a callable's HttpsError, the `reason` of a RefusalError, or null. */
    details: unknown;
}

/** Every other Firebase code is transient. */
const REFUSAL_CODES = ['already-exists', 'failed-precondition', 'invalid-argument', 'not-found', 'permission-denied'];

/** The Functions SDK reports both a lost reply and HTTP 500 as `internal`. Its message ends with the HTTP status. */
function isCallableWithoutReply(error: unknown): boolean {
    return error instanceof FirebaseError && error.code === 'functions/internal' && error.message.endsWith('[0]');
}

export function toRequestError(error: unknown): RequestError {
    if (error instanceof FirebaseError && !isCallableWithoutReply(error)) {
        const code = error.code.replace('functions/', '');
        const details = 'details' in error ? error.details : null;
        return {code, isTransient: !REFUSAL_CODES.includes(code), details: details ?? null};
    }
    if (error instanceof NetworkError || isCallableWithoutReply(error)) {
        return {code: 'network', isTransient: true, details: null};
    }
    if (error instanceof InvalidDocumentError) {
        return {code: 'invalid-document', isTransient: false, details: null};
    }
    if (error instanceof RefusalError) {
        return {code: 'failed-precondition', isTransient: false, details: error.reason};
    }
    console.error('A request failed with an unexpected error', error);
    return {code: 'unexpected', isTransient: false, details: null};
}

export function isPermissionDenied(error: unknown): boolean {
    return toRequestError(error).code === 'permission-denied';
}
