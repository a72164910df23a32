import {type Firestore} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import {memberRequestSchema} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {changeOwner, isActiveMember} from './memberships';
import {readAuthor, readGroup, readOwnedGroup, runCallerTransaction} from './transaction';

/**
 * Makes `user_id` the owner. The caller of a repeated request is an ordinary member by then, so a member's request
 * that names the current owner succeeds and writes nothing.
 */
export function defineTransferOwnership(firestore: Firestore): Callable<void> {
    return defineCallable(firestore, memberRequestSchema, ({id: callerId}, {group_id, user_id}) =>
        runCallerTransaction(firestore, callerId, async (context, caller) => {
            const currentOwnerId = (await readGroup(context, group_id))?.owner_id;
            if (currentOwnerId === user_id && caller.group_ids.includes(group_id)) {
                return;
            }
            const group = await readOwnedGroup(context, group_id, callerId);
            if (!(await isActiveMember(context, group_id, user_id))) {
                throw new HttpsError('failed-precondition', `user_id ${user_id} is not in group_id ${group_id}`);
            }
            changeOwner(context, group, await readAuthor(context, user_id));
        }),
    );
}
