import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {
    createGroupRequestSchema,
    type CreateGroupResult,
    hasReachedGroupLimit,
    isDiscoverable,
    MAX_GROUP_COUNT,
} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {assignInviteCode, readInviteCode} from './inviteCodes';
import {createMembership} from './memberships';
import {readProfile, runCallerTransaction, type TransactionContext} from './transaction';

/** Matches `owner_id` as well, so that knowing a `request_id` gives nobody but the owner the invite code. */
async function findCreatedGroup(
    context: TransactionContext,
    ownerId: string,
    requestId: string,
): Promise<CreateGroupResult | null> {
    const ownedGroups = context.firestore.collection('groups').where('owner_id', '==', ownerId);
    const [group] = (await context.transaction.get(ownedGroups.where('request_id', '==', requestId).limit(1))).docs;
    return group === undefined ? null : {group_id: group.id, invite_code: await readInviteCode(context, group.id)};
}

/** Creates a group that the caller owns. A repeated `request_id` returns the group that the first call created. */
export function defineCreateGroup(firestore: Firestore): Callable<CreateGroupResult> {
    return defineCallable(firestore, createGroupRequestSchema, ({id: callerId}, {request_id, name, tags}) =>
        runCallerTransaction(firestore, callerId, async (context, caller) => {
            const createdGroup = await findCreatedGroup(context, callerId, request_id);
            if (createdGroup !== null) {
                return createdGroup;
            }
            if (hasReachedGroupLimit(caller.group_ids)) {
                throw new HttpsError('failed-precondition', `user_id ${callerId} is in ${MAX_GROUP_COUNT} groups`);
            }

            const owner = await readProfile(context, callerId);
            const groupReference = firestore.collection('groups').doc();
            const inviteCode = await assignInviteCode(context, groupReference.id);
            context.transaction.create(groupReference, {
                request_id,
                name,
                tags,
                is_discoverable: isDiscoverable(tags),
                owner_id: callerId,
                owner_name: owner.display_name,
                member_count: 1,
                created_at: FieldValue.serverTimestamp(),
            });
            createMembership(context, groupReference.id, owner, {role: 'owner'});
            return {group_id: groupReference.id, invite_code: inviteCode};
        }),
    );
}
