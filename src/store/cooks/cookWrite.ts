import {type Cook, mergeCooks} from '../../entities/cook';
import {saveCook} from '../../services/cooks';
import {selectChallengeSummary} from '../challenges/challengesSlice';
import {type RootState} from '../rootReducer';
import {selectIsCurrentWeekUnsent} from '../streak/streakSelectors';
import {type AppThunk} from '../types';
import {type WriteDefinition} from '../writeQueue/write';
import {selectJobsOfKind} from '../writeQueue/writeQueueSlice';
import {selectServerCooksById} from './cooksSlice';
import {receiveCook} from './cookSync';

export interface CookWrite {
    kind: 'cook';
    /** Creates the cook if the server has none. Otherwise only the fields with a newer change time take effect. */
    cook: Cook;
}

/** A cook's submission shares the key, because the server accepts it only after the cook is completed. */
export function getCookOrderingKey(cookId: string): string {
    return `cook/${cookId}`;
}

function sendCook({cook}: CookWrite): AppThunk<Promise<void>> {
    return async (dispatch, getState, {firebase}) => {
        const savedCook = await saveCook(firebase, cook);
        // A snapshot with another phone's later change can precede the reply.
        dispatch(receiveCook(mergeCooks(savedCook, selectServerCooksById(getState())[cook.id] ?? savedCook)));
    };
}

/** After Start over, the new cook follows the stopped one, so that no phone sees two in progress and abandons it. */
function selectIsStopQueued(state: RootState, {cook}: CookWrite): boolean {
    return (
        cook.status === 'in_progress' &&
        selectJobsOfKind(state, 'cook').some(
            ({write, error}) =>
                error === null && write.cook.is_stopped && write.cook.challenge_id === cook.challenge_id,
        )
    );
}

function describeCook(cook: Cook, state: RootState): string {
    const title = selectChallengeSummary(state, cook.challenge_id)?.title ?? 'a recipe';
    switch (cook.status) {
        case 'completed':
            return `Your finished cook of ${title}`;
        case 'in_progress':
            return `Your place in ${title}`;
        case 'abandoned':
            return `Stopping your cook of ${title}`;
    }
}

export const cookWrite: WriteDefinition<'cook'> = {
    getOrderingKey: write => getCookOrderingKey(write.cook.id),
    mergeWrites: (_earlierWrite, laterWrite) => laterWrite,
    sendWrite: sendCook,
    selectIsDeferred: selectIsStopQueued,
    refusalPolicy: 'block',
    failureMessage: "Your cooking progress wasn't saved",
    describeUnsent: (writes, state) => [
        ...(selectIsCurrentWeekUnsent(state) ? ["This week's streak"] : []),
        ...writes.map(write => describeCook(write.cook, state)),
    ],
};
