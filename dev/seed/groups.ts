import {randomUUID} from 'node:crypto';
import {type CreateGroupResult} from '../../src/entities/group';
import {type SeedGroup} from './data/groups';
import {callSeedFunction, type SeedContext} from './seedContext';

/** Resolves to the group's id. */
export async function seedGroup({clients}: SeedContext, {name, tags, ownerId, memberIds}: SeedGroup): Promise<string> {
    const {group_id, invite_code} = await callSeedFunction<CreateGroupResult>(clients[ownerId], 'createGroup', {
        request_id: randomUUID(),
        name,
        tags,
    });
    for (const memberId of memberIds) {
        await callSeedFunction(clients[memberId], 'joinGroup', {invite_code});
    }
    return group_id;
}
