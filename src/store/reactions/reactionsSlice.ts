import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
    type Reaction,
    type ReactionChange,
    type ReactionKind,
    type ReactionSummary,
    summarizeChangedReaction,
    summarizeReaction,
} from '../../entities/reaction';
import {type Submission} from '../../entities/submission';
import {feedCacheRestored} from '../feed/feedCacheSlice';
import {type RootState} from '../rootReducer';
import {countsRefreshed} from '../submissions/submissionsSlice';
import {matchJobOfKind, selectJobsOfKind, writeCompleted} from '../writeQueue/writeQueueSlice';

interface ReactionsState {
    /** The user's reactions as the server holds them, by submission id. */
    ownKindsById: Record<string, ReactionKind[]>;
    /** The submissions whose reactions have been requested. */
    requestedIds: string[];
    /** The saved toggles that a submission's counts may not include yet, oldest first. */
    recentChanges: ReactionChange[];
}

const initialState: ReactionsState = {ownKindsById: {}, requestedIds: [], recentChanges: []};

function applyChange({ownKindsById}: ReactionsState, {submission_id, kind, is_active}: ReactionChange): void {
    const otherKinds = (ownKindsById[submission_id] ?? []).filter(otherKind => otherKind !== kind);
    ownKindsById[submission_id] = is_active ? [...otherKinds, kind] : otherKinds;
}

export const reactionsSlice = createSlice({
    name: 'reactions',
    initialState,
    reducers: {
        ownReactionsRequested(state, {payload: submissionIds}: PayloadAction<string[]>) {
            state.requestedIds.push(...submissionIds);
        },
        ownReactionsReceived(state, {payload}: PayloadAction<{submissionIds: string[]; reactions: Reaction[]}>) {
            for (const id of payload.submissionIds) {
                state.ownKindsById[id] = payload.reactions
                    .filter(({submission_id}) => submission_id === id)
                    .map(({kind}) => kind);
            }
            // The reply can predate a toggle.
            state.recentChanges.forEach(change => applyChange(state, change));
        },
        ownReactionsExpired(state) {
            state.requestedIds = [];
        },
    },
    extraReducers: builder =>
        builder
            .addCase(feedCacheRestored, (state, {payload: cards}) => {
                for (const {submission, own_reaction_kinds} of cards) {
                    state.ownKindsById[submission.id] = own_reaction_kinds;
                }
            })
            .addCase(countsRefreshed, state => {
                state.recentChanges = [];
            })
            .addMatcher(matchJobOfKind(writeCompleted, 'reaction'), (state, {payload: {write}}) => {
                applyChange(state, write.change);
                state.recentChanges.push(write.change);
            }),
    selectors: {
        selectOwnReactionKinds: state => state.ownKindsById,
        selectRecentChanges: state => state.recentChanges,
        selectRequestedReactionIds: state => state.requestedIds,
    },
});

export const {ownReactionsExpired, ownReactionsReceived, ownReactionsRequested} = reactionsSlice.actions;
export const {selectOwnReactionKinds, selectRequestedReactionIds} = reactionsSlice.selectors;

/** The recent and the queued toggles, newest first. */
const selectChanges = createSelector(
    [reactionsSlice.selectors.selectRecentChanges, (state: RootState) => selectJobsOfKind(state, 'reaction')],
    (recentChanges, jobs) => [...recentChanges, ...jobs.map(({write}) => write.change)].reverse(),
);

export function selectReactionSummary(
    state: RootState,
    {id, reaction_counts}: Submission,
    kind: ReactionKind,
): ReactionSummary {
    const lastChange = selectChanges(state).find(change => change.submission_id === id && change.kind === kind);
    return lastChange === undefined
        ? summarizeReaction(reaction_counts[kind], selectOwnReactionKinds(state)[id]?.includes(kind) ?? false)
        : summarizeChangedReaction(reaction_counts[kind], lastChange);
}
