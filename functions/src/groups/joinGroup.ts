import {type Firestore} from 'firebase-admin/firestore';
import {inviteCodeRequestSchema, type JoinGroupResult} from '../../../src/entities/groupJoin';
import {type Callable, defineCallable} from '../common/callable';
import {admitUser, runAdmissionTransaction} from './admission';
import {resolveInviteCode} from './resolveInviteCode';

/** Adds the caller to the group of `invite_code`. */
export function defineJoinGroup(firestore: Firestore): Callable<JoinGroupResult> {
    return defineCallable(firestore, inviteCodeRequestSchema, ({id: callerId}, {invite_code}) =>
        runAdmissionTransaction<JoinGroupResult>(firestore, callerId, async (context, caller) => {
            const resolution = await resolveInviteCode(context, callerId, invite_code);
            if (resolution.status !== 'found') {
                return resolution;
            }
            const {group} = resolution;
            const status = await admitUser(context, group, caller, 'invite_code');
            return status === 'joined' || status === 'already_member' ? {status, group_id: group.id} : {status};
        }),
    );
}
