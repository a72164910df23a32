import {createSelector, createSlice, lruMemoize, type PayloadAction} from '@reduxjs/toolkit';
import {type Account} from '../../entities/account';
import {type Reader} from '../../entities/audience';
import {getAuthor, type Profile} from '../../entities/profile';
import {isSameJson} from '../observers';
import {type RootState} from '../rootReducer';
import {type AppThunk} from '../types';
import {matchJobOfKind, selectJobsOfKind, writeCompleted, writeEnqueued} from '../writeQueue/writeQueueSlice';
import {type FollowedTagWrite} from './profileWrites';

/** The signed-in user's documents as the server last sent them. */
interface UserState {
    profile: Profile | null;
    account: Account | null;
    /** True once the server has reported that the user has no profile. */
    is_new_user: boolean;
}

const initialState: UserState = {profile: null, account: null, is_new_user: false};

function applyFollowedTag(tags: string[], {tag, is_followed}: FollowedTagWrite): string[] {
    return is_followed ? [...new Set([...tags, tag])] : tags.filter(otherTag => otherTag !== tag);
}

export const userSlice = createSlice({
    name: 'user',
    initialState,
    reducers: {
        profileReceived(state, {payload: profile}: PayloadAction<Profile | null>) {
            state.profile = profile;
            state.is_new_user = profile === null;
        },
        accountReceived(state, {payload: account}: PayloadAction<Account | null>) {
            state.account = account;
        },
    },
    extraReducers: builder =>
        // The acknowledgement can precede the snapshot. Without this, the old value would show between the two.
        builder
            .addMatcher(matchJobOfKind(writeCompleted, 'profile'), (state, {payload: {write}}) => {
                if (state.profile !== null) {
                    Object.assign(state.profile, write.changes);
                }
            })
            .addMatcher(matchJobOfKind(writeCompleted, 'followed_tag'), (state, {payload: {write}}) => {
                if (state.profile !== null) {
                    state.profile.followed_tags = applyFollowedTag(state.profile.followed_tags, write);
                }
            }),
    selectors: {
        selectAccount: state => state.account,
        selectHasProfile: state => state.profile !== null,
        selectIsNewUser: state => state.is_new_user,
        selectIsSuspended: state => state.account?.suspended_at !== undefined,
        selectServerProfile(state) {
            if (state.profile === null) {
                throw new Error('selectServerProfile was called while user.profile is null');
            }
            return state.profile;
        },
    },
});

export const {accountReceived, profileReceived} = userSlice.actions;
export const {selectAccount, selectHasProfile, selectIsNewUser, selectIsSuspended} = userSlice.selectors;

/** The profile with its queued changes applied. Throws unless `selectHasProfile` is true, as it is on every tab. */
export const selectProfile = createSelector(
    [
        userSlice.selectors.selectServerProfile,
        (state: RootState) => selectJobsOfKind(state, 'profile'),
        (state: RootState) => selectJobsOfKind(state, 'followed_tag'),
    ],
    (serverProfile, profileJobs, tagJobs): Profile => {
        const profile = profileJobs.reduce((result, {write}) => ({...result, ...write.changes}), serverProfile);
        const tagWrites = tagJobs.filter(job => job.error === null).map(job => job.write);
        return {...profile, followed_tags: tagWrites.reduce(applyFollowedTag, profile.followed_tags)};
    },
);

/** Queues the removals and additions that turn the followed tags into `tags`. */
export function changeFollowedTags(tags: string[]): AppThunk {
    return (dispatch, getState) => {
        const currentTags = selectProfile(getState()).followed_tags;
        const removedTags = currentTags.filter(tag => !tags.includes(tag));
        const addedTags = tags.filter(tag => !currentTags.includes(tag));
        removedTags.forEach(tag => dispatch(writeEnqueued({kind: 'followed_tag', tag, is_followed: false})));
        addedTags.forEach(tag => dispatch(writeEnqueued({kind: 'followed_tag', tag, is_followed: true})));
    };
}

/** Omits a queued rename, because the rules check a copied name against the profile that the server holds. */
export const selectServerAuthor = createSelector([userSlice.selectors.selectServerProfile], getAuthor);

/** A write that copies the user's name waits while this is true, so that it carries the new name. */
export function selectIsRenameQueued(state: RootState): boolean {
    return selectJobsOfKind(state, 'profile').some(job => job.error === null && 'display_name' in job.write.changes);
}

/** Null until the account has reached the phone. The result keeps its identity while the user's groups are the same. */
export const selectReader = createSelector(
    [selectAccount],
    (account): Reader | null => account && {id: account.id, group_ids: account.group_ids},
    {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: isSameJson}},
);
