import {FieldValue, type Firestore, type Query} from 'firebase-admin/firestore';
import {accountSchema} from '../../../src/entities/account';
import {parseDocument} from '../../../src/entities/document';
import {type Group, groupRequestSchema, type MemberRequest} from '../../../src/entities/group';
import {getJoinEligibility} from '../../../src/entities/groupJoin';
import {
    type JoinAnswerResult,
    joinAnswerSchema,
    type JoinRequest,
    type JoinRequestRefusal,
    type JoinRequestResult,
    MAX_PENDING_REQUESTS_PER_GROUP,
    MAX_PENDING_REQUESTS_PER_USER,
} from '../../../src/entities/groupJoinRequest';
import {getAuthor} from '../../../src/entities/profile';
import {type Callable, defineCallable, isActiveAccount} from '../common/callable';
import {admitUser, runAdmissionTransaction} from './admission';
import {getJoinRequestsReference} from './references';
import {readGroup, readOwnedGroup, readProfile, runCallerTransaction, type TransactionContext} from './transaction';

async function readRequestStatus(
    {firestore, transaction}: TransactionContext,
    {group_id, user_id}: MemberRequest,
): Promise<JoinRequest['status'] | null> {
    return (await transaction.get(getJoinRequestsReference(firestore, group_id).doc(user_id))).get('status') ?? null;
}

/** Stops `user_id` from asking to join `group_id`, and erases the name in their pending request. */
export function closeJoinRequest(
    {firestore, transaction}: TransactionContext,
    {group_id, user_id}: MemberRequest,
    status: Exclude<JoinRequest['status'], 'pending'>,
): void {
    const fields = {group_id, user_id, status, created_at: FieldValue.serverTimestamp()};
    transaction.set(getJoinRequestsReference(firestore, group_id).doc(user_id), fields);
}

async function countPendingRequests({transaction}: TransactionContext, requests: Query): Promise<number> {
    return (await transaction.get(requests.where('status', '==', 'pending').count())).data().count;
}

async function findRefusal(
    context: TransactionContext,
    group: Group,
    userId: string,
): Promise<JoinRequestRefusal | null> {
    const {firestore, transaction} = context;
    if ((await transaction.get(firestore.doc(`accounts/${group.owner_id}/blocked_users/${userId}`))).exists) {
        return 'declined';
    }
    const userRequests = firestore.collectionGroup('join_requests').where('user_id', '==', userId);
    if ((await countPendingRequests(context, userRequests)) >= MAX_PENDING_REQUESTS_PER_USER) {
        return 'too_many_user_requests';
    }
    const groupRequestCount = await countPendingRequests(context, getJoinRequestsReference(firestore, group.id));
    return groupRequestCount >= MAX_PENDING_REQUESTS_PER_GROUP ? 'too_many_group_requests' : null;
}

/** Asks to join a discoverable group. A repeated call returns the status of the stored request. */
export function defineRequestToJoinGroup(firestore: Firestore): Callable<JoinRequestResult> {
    return defineCallable(firestore, groupRequestSchema, ({id: user_id}, {group_id}) =>
        runCallerTransaction<JoinRequestResult>(firestore, user_id, async (context, caller) => {
            const group = await readGroup(context, group_id);
            if (!group?.is_discoverable) {
                return {status: 'not_found'};
            }
            const eligibility = getJoinEligibility(group, caller.group_ids);
            const status =
                (await readRequestStatus(context, {group_id, user_id})) ??
                (eligibility === 'joinable' ? await findRefusal(context, group, user_id) : eligibility);
            if (status !== null) {
                return {status};
            }
            const author = getAuthor(await readProfile(context, user_id));
            context.transaction.create(getJoinRequestsReference(firestore, group_id).doc(user_id), {
                ...author,
                group_id,
                group_name: group.name,
                status: 'pending',
                created_at: FieldValue.serverTimestamp(),
            });
            return {status: 'pending'};
        }),
    );
}

/** Deletes the caller's request if it is still pending, and otherwise succeeds without a change. */
export function defineWithdrawJoinRequest(firestore: Firestore): Callable<void> {
    return defineCallable(firestore, groupRequestSchema, ({id: user_id}, {group_id}) =>
        runCallerTransaction(firestore, user_id, async context => {
            if ((await readRequestStatus(context, {group_id, user_id})) === 'pending') {
                context.transaction.delete(getJoinRequestsReference(firestore, group_id).doc(user_id));
            }
        }),
    );
}

/** Approves or declines the pending request of `user_id`. A refused approval leaves the request pending. */
export function defineAnswerJoinRequest(firestore: Firestore): Callable<JoinAnswerResult> {
    return defineCallable(firestore, joinAnswerSchema, (caller, answer) =>
        runAdmissionTransaction<JoinAnswerResult>(firestore, caller.id, async context => {
            const group = await readOwnedGroup(context, answer.group_id, caller.id);
            const accountSnapshot = await context.transaction.get(firestore.doc(`accounts/${answer.user_id}`));
            if (!isActiveAccount(accountSnapshot)) {
                return {status: 'not_pending'};
            }
            const account = parseDocument(accountSchema, accountSnapshot);
            if (account.group_ids.includes(group.id)) {
                return {status: 'approved'};
            }
            const storedStatus = await readRequestStatus(context, answer);
            if (storedStatus !== 'pending') {
                return {status: storedStatus === 'declined' && !answer.is_approved ? 'declined' : 'not_pending'};
            }
            if (!answer.is_approved) {
                closeJoinRequest(context, answer, 'declined');
                return {status: 'declined'};
            }
            const status = await admitUser(context, group, account, 'join_request');
            return {status: status === 'joined' || status === 'already_member' ? 'approved' : status};
        }),
    );
}
