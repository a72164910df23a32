import {defineCreateGroup} from '../../../functions/src/groups/createGroup';
import {defineDeleteGroup} from '../../../functions/src/groups/deleteGroup';
import {defineGetGroupPreview} from '../../../functions/src/groups/getGroupPreview';
import {defineJoinGroup} from '../../../functions/src/groups/joinGroup';
import {
    defineAnswerJoinRequest,
    defineRequestToJoinGroup,
    defineWithdrawJoinRequest,
} from '../../../functions/src/groups/joinRequests';
import {defineLeaveGroup} from '../../../functions/src/groups/leaveGroup';
import {defineRegenerateInviteCode} from '../../../functions/src/groups/regenerateInviteCode';
import {defineRemoveGroupSubmission} from '../../../functions/src/groups/removeGroupSubmission';
import {defineRemoveMember} from '../../../functions/src/groups/removeMember';
import {defineSetGroupCookTime} from '../../../functions/src/groups/setGroupCookTime';
import {defineTransferOwnership} from '../../../functions/src/groups/transferOwnership';
import {defineUpdateGroup} from '../../../functions/src/groups/updateGroup';
import {INVITE_CODE} from '../../support/groupBuilders';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const {firestore, createUser, seedGroup} = setUpGroupContext();

const ownerCallables = {
    answerJoinRequest: defineAnswerJoinRequest(firestore),
    deleteGroup: defineDeleteGroup(firestore),
    regenerateInviteCode: defineRegenerateInviteCode(firestore),
    removeGroupSubmission: defineRemoveGroupSubmission(firestore),
    removeMember: defineRemoveMember(firestore),
    setGroupCookTime: defineSetGroupCookTime(firestore),
    transferOwnership: defineTransferOwnership(firestore),
    updateGroup: defineUpdateGroup(firestore),
};

const allCallables = {
    ...ownerCallables,
    createGroup: defineCreateGroup(firestore),
    getGroupPreview: defineGetGroupPreview(firestore),
    joinGroup: defineJoinGroup(firestore),
    leaveGroup: defineLeaveGroup(firestore),
    requestToJoinGroup: defineRequestToJoinGroup(firestore),
    withdrawJoinRequest: defineWithdrawJoinRequest(firestore),
};

/** Valid input for every callable, since each ignores the fields that it does not declare. */
const request = {
    group_id: 'bakers',
    user_id: 'priya',
    request_id: 'request-1',
    name: 'Supper Club',
    tags: [],
    invite_code: INVITE_CODE,
    submission_id: 'soup',
    cook_at_ms: null,
    is_approved: true,
};

beforeEach(() => seedGroup(['maya', 'tom', 'priya']));

describe.each(Object.entries(ownerCallables))('%s', (_name, callable) => {
    test('refuses a member', async () => {
        await expect(invokeCallable(callable, 'tom', request)).rejects.toMatchObject({code: 'permission-denied'});
    });

    test('refuses an outsider', async () => {
        await createUser('sam');

        await expect(invokeCallable(callable, 'sam', request)).rejects.toMatchObject({code: 'permission-denied'});
    });
});

describe.each(Object.entries(allCallables))('%s', (_name, callable) => {
    test('refuses a signed-out caller', async () => {
        await expect(invokeCallable(callable, null, request)).rejects.toMatchObject({code: 'unauthenticated'});
    });

    test('refuses an account that is deleted just before the transaction', async () => {
        jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async handler => {
            await firestore.doc('accounts/maya').update({deleted_at: new Date()});
            return firestore.runTransaction(handler);
        });

        await expect(invokeCallable(callable, 'maya', request)).rejects.toMatchObject({code: 'permission-denied'});
    });
});
