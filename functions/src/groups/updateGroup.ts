import {type Firestore} from 'firebase-admin/firestore';
import {isDiscoverable, updateGroupRequestSchema} from '../../../src/entities/group';
import {type Callable, defineCallable} from '../common/callable';
import {getGroupReference} from './references';
import {readOwnedGroup, runCallerTransaction} from './transaction';

export function defineUpdateGroup(firestore: Firestore): Callable<void> {
    return defineCallable(firestore, updateGroupRequestSchema, (caller, {group_id, name, tags}) =>
        runCallerTransaction(firestore, caller.id, async context => {
            await readOwnedGroup(context, group_id, caller.id);
            const changes = {name, tags, is_discoverable: isDiscoverable(tags)};
            context.transaction.update(getGroupReference(firestore, group_id), changes);
        }),
    );
}
