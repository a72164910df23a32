import {type Firestore} from 'firebase-admin/firestore';
import {buildChallengeListItem, type ChallengeList, listChallengesRequestSchema} from '../../../src/entities/challenge';
import {type Callable, defineCallable} from '../common/callable';
import {DEFAULT_PAGE_SIZE, readPages} from '../common/paging';
import {parseChallengeDocument} from './parseChallengeDocument';

/** Lists up to `limit` released challenges. Of an unreleased one it reveals only the week. */
export function defineListChallenges(firestore: Firestore): Callable<ChallengeList> {
    return defineCallable(firestore, listChallengesRequestSchema, async (_caller, input) => {
        const limit = input.limit ?? Infinity;
        const list: ChallengeList = {challenges: [], upcoming_week_dates: [], server_time_ms: Date.now()};
        const query = firestore.collection('challenges').orderBy('week_date', 'desc');

        for await (const page of readPages(query, Math.min(limit, DEFAULT_PAGE_SIZE))) {
            for (const challenge of page.flatMap(snapshot => parseChallengeDocument(snapshot) ?? [])) {
                if (challenge.release_at > list.server_time_ms) {
                    list.upcoming_week_dates.unshift(challenge.week_date);
                } else {
                    list.challenges.push(buildChallengeListItem(challenge));
                }
                if (list.challenges.length === limit) {
                    return list;
                }
            }
        }
        return list;
    });
}
