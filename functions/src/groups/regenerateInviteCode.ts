import {type Firestore} from 'firebase-admin/firestore';
import {type GroupInvite, groupRequestSchema} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {replaceInviteCode} from './inviteCodes';
import {readOwnedGroup, runCallerTransaction} from './transaction';

export function defineRegenerateInviteCode(firestore: Firestore): Callable<GroupInvite> {
    return defineCallable(firestore, groupRequestSchema, (caller, {group_id}) =>
        runCallerTransaction(firestore, caller.id, async context => {
            await readOwnedGroup(context, group_id, caller.id);
            return {invite_code: await replaceInviteCode(context, group_id)};
        }),
    );
}
