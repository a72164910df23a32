import {type DocumentSnapshot, type Firestore} from 'firebase-admin/firestore';
import {type CallableFunction, type CallableRequest, HttpsError, onCall} from 'firebase-functions/https';
import {z} from 'zod';
import {type Account, accountSchema} from '../../../src/entities/account';
import {parseDocument} from '../../../src/entities/document';

export type Callable<Result> = CallableFunction<unknown, Promise<Result>>;

type AuthData = NonNullable<CallableRequest['auth']>;

export function requireAuth(request: CallableRequest<unknown>): AuthData {
    if (request.auth === undefined) {
        throw new HttpsError('unauthenticated', 'The request has no ID token');
    }
    return request.auth;
}

export function parseInput<Input>(schema: z.ZodType<Input>, request: CallableRequest<unknown>): Input {
    const result = schema.safeParse(request.data ?? {});
    if (!result.success) {
        throw new HttpsError('invalid-argument', z.prettifyError(result.error));
    }
    return result.data;
}

/** Refuses a deleted account too, because its ID token stays valid for up to an hour. */
export function parseActiveAccount(snapshot: DocumentSnapshot): Account {
    if (!snapshot.exists || snapshot.get('deleted_at') !== null) {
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
