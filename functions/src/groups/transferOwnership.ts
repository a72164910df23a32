import {type Firestore} from 'firebase-admin/firestore';
import {memberRequestSchema} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {changeOwner} from './memberships';
import {readGroup, readOwnedGroup, runCallerTransaction} from './transaction';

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
            await changeOwner(context, await readOwnedGroup(context, group_id, callerId), user_id);
        }),
    );
}
