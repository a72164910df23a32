import {randomUUID} from 'node:crypto';
import fc from 'fast-check';
import {defineCreateGroup} from '../../../functions/src/groups/createGroup';
import {defineJoinGroup} from '../../../functions/src/groups/joinGroup';
import {defineLeaveGroup} from '../../../functions/src/groups/leaveGroup';
import {defineRegenerateInviteCode} from '../../../functions/src/groups/regenerateInviteCode';
import {defineRemoveMember} from '../../../functions/src/groups/removeMember';
import {defineTransferOwnership} from '../../../functions/src/groups/transferOwnership';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const {firestore, createUser, readGroupState} = setUpGroupContext();
const createGroup = defineCreateGroup(firestore);

const callables = {
    join: defineJoinGroup(firestore),
    leave: defineLeaveGroup(firestore),
    remove: defineRemoveMember(firestore),
    transfer: defineTransferOwnership(firestore),
    regenerate: defineRegenerateInviteCode(firestore),
};

const USER_IDS = ['maya', 'tom', 'priya'];
const REFUSAL_CODES = ['permission-denied', 'failed-precondition'];

/** A null `callerId` stands for the current owner, so that most owner-only commands are accepted. */
const commandArbitrary = fc.oneof(
    fc.record({name: fc.constantFrom('join', 'join', 'leave'), callerId: fc.constantFrom(...USER_IDS)}),
    fc.record({
        name: fc.constantFrom('remove', 'transfer', 'regenerate'),
        callerId: fc.option(fc.constantFrom(...USER_IDS), {freq: 2}),
        userId: fc.constantFrom(...USER_IDS),
    }),
);

async function createGroupWithAllUsers() {
    await Promise.all(USER_IDS.map(userId => createUser(userId)));
    const request = {request_id: randomUUID(), name: 'Saturday Bakers', tags: []};
    const {group_id, invite_code} = await invokeCallable(createGroup, USER_IDS[0], request);
    for (const userId of USER_IDS.slice(1)) {
        await invokeCallable(callables.join, userId, {invite_code});
    }
    return group_id;
}

async function runCommand({name, callerId, userId}, groupId, state) {
    const request = {group_id: groupId, user_id: userId, invite_code: state.inviteCode};
    try {
        await invokeCallable(callables[name], callerId ?? state.ownerId, request);
    } catch (error) {
        if (!REFUSAL_CODES.includes(error.code)) {
            throw error;
        }
    }
}

/** Calls `assertState` with the group's state after each command of each random sequence. */
async function assertInvariant(assertState) {
    const ownerIds = new Set();
    const memberCounts = new Set();
    const property = fc.asyncProperty(fc.array(commandArbitrary, {minLength: 10, maxLength: 14}), async commands => {
        const groupId = await createGroupWithAllUsers();
        let state = await readGroupState(groupId);
        for (const command of commands) {
            await runCommand(command, groupId, state);
            state = await readGroupState(groupId);
            assertState(state);
            ownerIds.add(state.ownerId);
            memberCounts.add(state.memberCount);
        }
    });
    await fc.assert(property, {numRuns: 6, endOnFailure: true});
    // The initial state has every invariant, so the commands must have changed it.
    expect({ownerIds, memberCounts}).toEqual({ownerIds: new Set(USER_IDS), memberCounts: new Set([1, 2, 3])});
}

test('a group has one owner after any sequence of commands', () =>
    assertInvariant(state => expect(state.ownerRoleIds).toEqual([state.ownerId])));

test('a group has one valid code after any sequence of commands', () =>
    assertInvariant(state => expect(state.validCodes).toEqual([state.inviteCode])));

test('members, member_count and group_ids agree after any sequence of commands', () =>
    assertInvariant(state =>
        expect(state).toMatchObject({memberCount: state.memberIds.length, accountIds: state.memberIds}),
    ));
