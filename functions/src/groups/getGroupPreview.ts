import {type Firestore} from 'firebase-admin/firestore';
import {getJoinEligibility, type GroupPreviewResult, inviteCodeRequestSchema} from '../../../src/entities/groupJoin';
import {type Callable, defineCallable} from '../common/callable';
import {resolveInviteCode} from './resolveInviteCode';
import {runCallerTransaction} from './transaction';

/** Describes the group of `invite_code` without joining it. Only a member receives `group_id`. */
export function defineGetGroupPreview(firestore: Firestore): Callable<GroupPreviewResult> {
    return defineCallable(firestore, inviteCodeRequestSchema, ({id: callerId}, {invite_code}) =>
        runCallerTransaction<GroupPreviewResult>(firestore, callerId, async (context, caller) => {
            const resolution = await resolveInviteCode(context, callerId, invite_code);
            if (resolution.status !== 'found') {
                return resolution;
            }
            const {group} = resolution;
            const preview = {name: group.name, owner_name: group.owner_name, member_count: group.member_count};
            const status = getJoinEligibility(group, caller.group_ids);
            return status === 'already_member' ? {status, ...preview, group_id: group.id} : {status, ...preview};
        }),
    );
}
