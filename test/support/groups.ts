import {randomUUID} from 'node:crypto';
import {callFunction} from '../../src/services/callable';
import {createUser} from './backend';

/** Creates Saturday Bakers through the callables, with Maya as its owner and a member for each of `memberNames`. */
export async function createGroup({memberNames = [], name = 'Saturday Bakers', tags = []} = {}) {
    const owner = await createUser();
    const {group_id, invite_code} = await callFunction(owner.firebase, 'createGroup', {
        request_id: randomUUID(),
        name,
        tags,
    });
    const members = [];
    for (const display_name of memberNames) {
        const member = await createUser({profile: {display_name}});
        await callFunction(member.firebase, 'joinGroup', {invite_code});
        members.push(member);
    }
    return {groupId: group_id, inviteCode: invite_code, owner, members};
}
