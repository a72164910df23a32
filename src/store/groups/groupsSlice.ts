import {createSelector, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {type Group, type Member} from '../../entities/group';
import {EMPTY_GROUP_DRAFT, type GroupDraft} from '../../entities/groupDraft';
import {accountReceived, selectAccount} from '../user/userSlice';

export interface GroupEntry {
    group: Group;
    /** Null until the user has opened the list of members. */
    members: Member[] | null;
    /** Null unless the user owns the group and has opened it. */
    invite_code: string | null;
    /** The unsaved changes of the edit form. */
    draft: GroupDraft | null;
    /** When the user last asked to leave or delete the group, or 0. A request that times out can still commit. */
    exit_requested_at_ms: number;
}

export interface GroupCreation {
    draft: GroupDraft;
    /** Null before the first attempt. Later attempts repeat it, so that they create no second group. */
    request_id: string | null;
}

interface GroupsState {
    entries_by_id: Record<string, GroupEntry>;
    /** The state of the form for a new group. */
    creation: GroupCreation;
}

type GroupEntryChanges = {groupId: string} & Partial<Omit<GroupEntry, 'group'>>;

export const EMPTY_GROUP_CREATION: GroupCreation = {draft: EMPTY_GROUP_DRAFT, request_id: null};

const initialState: GroupsState = {entries_by_id: {}, creation: EMPTY_GROUP_CREATION};

export const groupsSlice = createSlice({
    name: 'groups',
    initialState,
    reducers: {
        groupReceived(state, {payload: group}: PayloadAction<Group>) {
            const entry = state.entries_by_id[group.id];
            state.entries_by_id[group.id] = {
                group,
                members: entry?.members ?? null,
                invite_code: entry?.group.owner_id === group.owner_id ? entry.invite_code : null,
                draft: entry?.draft ?? null,
                exit_requested_at_ms: entry?.exit_requested_at_ms ?? 0,
            };
        },
        groupEntryChanged(state, {payload: {groupId, ...changes}}: PayloadAction<GroupEntryChanges>) {
            const entry = state.entries_by_id[groupId];
            if (entry !== undefined) {
                Object.assign(entry, changes);
            }
        },
        groupCreationChanged(state, {payload: creation}: PayloadAction<GroupCreation>) {
            state.creation = creation;
        },
    },
    extraReducers: builder =>
        builder.addCase(accountReceived, (state, {payload: account}) => {
            Object.keys(state.entries_by_id)
                .filter(groupId => !account?.group_ids.includes(groupId))
                .forEach(groupId => delete state.entries_by_id[groupId]);
        }),
    selectors: {
        /** Empty once the group exists, even if the reply to its request was lost. */
        selectGroupCreation: ({creation, entries_by_id}) =>
            Object.values(entries_by_id).some(({group}) => group.request_id === creation.request_id)
                ? EMPTY_GROUP_CREATION
                : creation,
        selectGroupEntries: state => state.entries_by_id,
        selectGroupEntry: (state, groupId: string): GroupEntry | undefined => state.entries_by_id[groupId],
    },
});

export const {groupCreationChanged, groupEntryChanged, groupReceived} = groupsSlice.actions;
export const {selectGroupCreation, selectGroupEntries, selectGroupEntry} = groupsSlice.selectors;

/** The cached groups that the account lists, sorted by name. */
export const selectGroups = createSelector([selectAccount, selectGroupEntries], (account, entries): Group[] =>
    (account?.group_ids ?? [])
        .flatMap(groupId => entries[groupId]?.group ?? [])
        .sort((first, second) => first.name.localeCompare(second.name)),
);

/** False until the account and each of its groups have been received. */
export const selectAreGroupsLoaded = createSelector(
    [selectAccount, selectGroups],
    (account, groups): boolean => account?.group_ids.length === groups.length,
);
