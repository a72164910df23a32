import {type Firestore} from 'firebase-admin/firestore';
import {parseDocument} from '../../../src/entities/document';
import {cookTimeRequestSchema, type CookTimeResult, getCookTimeRefusal} from '../../../src/entities/groupCookTime';
import {groupSummarySchema} from '../../../src/entities/groupSummary';
import {type Callable, defineCallable} from '../common/callable';
import {getSummaryReference} from './references';
import {readOwnedGroup, runCallerTransaction} from './transaction';

/** Sets or cancels the group's time to cook together. A request for the stored time writes nothing. */
export function defineSetGroupCookTime(firestore: Firestore): Callable<CookTimeResult> {
    return defineCallable(firestore, cookTimeRequestSchema, (caller, {group_id, cook_at_ms}) =>
        runCallerTransaction<CookTimeResult>(firestore, caller.id, async context => {
            await readOwnedGroup(context, group_id, caller.id);
            const refusal = cook_at_ms === null ? null : getCookTimeRefusal(cook_at_ms, Date.now());
            if (refusal !== null) {
                return {status: refusal};
            }
            const reference = getSummaryReference(firestore, group_id);
            const summary = parseDocument(groupSummarySchema, await context.transaction.get(reference));
            if (summary.cook_at_ms !== cook_at_ms) {
                const cook_time_revision = summary.cook_time_revision + 1;
                context.transaction.set(reference, {cook_at_ms, cook_time_revision}, {merge: true});
            }
            return {status: 'saved'};
        }),
    );
}
