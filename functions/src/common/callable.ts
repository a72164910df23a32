import {type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {type CallableFunction, type CallableRequest, HttpsError, onCall} from 'firebase-functions/https';
import {z} from 'zod';
import {type Account, accountSchema} from '../../../src/entities/account';
import {parseDocument} from '../../../src/entities/document';

export type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

type AuthData = NonNullable<CallableRequest['auth']>;

/** The largest valid input, the 100 keys of `createDownloadUrls`, has about 13,000 characters. */
const MAX_INPUT_LENGTH = 32_000;
const MAX_ISSUE_COUNT = 10;

export function requireAuth(request: CallableRequest<unknown>): AuthData {
    if (request.auth === undefined) {
        throw new HttpsError('unauthenticated', 'The request has no ID token');
    }
    return request.auth;
}

/** Checks the size of the input first, so that neither the work of `schema` nor the error grows with it. */
export function parseInput<Input>(schema: z.ZodType<Input>, request: CallableRequest<unknown>): Input {
    const input = request.data ?? {};
    const inputLength = JSON.stringify(input).length;
    if (inputLength > MAX_INPUT_LENGTH) {
        throw new HttpsError(
            'invalid-argument',
            `The input has ${inputLength} characters of JSON; the limit is ${MAX_INPUT_LENGTH}`,
        );
    }
    const result = schema.safeParse(input);
    if (!result.success) {
        throw new HttpsError(
            'invalid-argument',
            z.prettifyError({issues: result.error.issues.slice(0, MAX_ISSUE_COUNT)}),
        );
    }
    return result.data;
}

/** False for a missing, deleted or suspended account. */
export function isActiveAccount(snapshot: DocumentSnapshot): boolean {
    return snapshot.get('deleted_at') === null && snapshot.get('suspended_at') === undefined;
}

/** Refuses a deleted account too, because its ID token stays valid for up to an hour. */
export function parseActiveAccount(snapshot: DocumentSnapshot): Account {
    if (!isActiveAccount(snapshot)) {
        throw new HttpsError('permission-denied', `user_id ${snapshot.id} has no active account`);
    }
    return parseDocument(accountSchema, snapshot);
}

/** Defines a callable that passes `handler` the caller's active account and the input parsed with `schema`. */
export function defineCallable<Input, Result>(
    firestore: Firestore,
    schema: z.ZodType<Input>,
    handler: (caller: Account, input: Input) => Promise<Result>,
): Callable<Result> {
    return onCall(async request => {
        const {uid} = requireAuth(request);
        const input = parseInput(schema, request);
        const caller = parseActiveAccount(await firestore.doc(`accounts/${uid}`).get());
        return handler(caller, input);
    });
}
