import {randomUUID} from 'node:crypto';
import {DateTime} from 'luxon';
import {type CreateGroupResult} from '../../src/entities/group';
import {type SeedGroup} from './data/groups';
import {callSeedFunction, type SeedContext} from './seedContext';

/** Resolves to the group's id. */
export async function seedGroup({clients}: SeedContext, group: SeedGroup): Promise<string> {
    const {name, tags, ownerId, memberIds, requesterIds = [], getCookTime} = group;
    const {group_id, invite_code} = await callSeedFunction<CreateGroupResult>(clients[ownerId], 'createGroup', {
        request_id: randomUUID(),
        name,
        tags,
    });
    for (const memberId of memberIds) {
        await callSeedFunction(clients[memberId], 'joinGroup', {invite_code});
    }
    for (const requesterId of requesterIds) {
        await callSeedFunction(clients[requesterId], 'requestToJoinGroup', {group_id});
    }
    if (getCookTime !== undefined) {
        const cook_at_ms = getCookTime(DateTime.now()).toMillis();
        await callSeedFunction(clients[ownerId], 'setGroupCookTime', {group_id, cook_at_ms});
    }
    return group_id;
}
