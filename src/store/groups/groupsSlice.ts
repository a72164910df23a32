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
    /** The unsaved changes that the edit form held when it was closed. */
    draft: GroupDraft | null;
    /** True once the user has asked to leave or delete the group. A request that times out can still commit. */
    is_exit_requested: boolean;
}

interface GroupsState {
    entries_by_id: Record<string, GroupEntry>;
    /** What the form for a new group held when it was closed. */
    draft: GroupDraft;
}

type GroupEntryChanges = {groupId: string} & Partial<Omit<GroupEntry, 'group'>>;

const initialState: GroupsState = {entries_by_id: {}, draft: EMPTY_GROUP_DRAFT};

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
                is_exit_requested: entry?.is_exit_requested ?? false,
            };
        },
        groupEntryChanged(state, {payload: {groupId, ...changes}}: PayloadAction<GroupEntryChanges>) {
            const entry = state.entries_by_id[groupId];
            if (entry !== undefined) {
                Object.assign(entry, changes);
            }
        },
        groupDraftSaved(state, {payload: draft}: PayloadAction<GroupDraft>) {
            state.draft = draft;
        },
    },
    extraReducers: builder =>
        builder.addCase(accountReceived, (state, {payload: account}) => {
            Object.keys(state.entries_by_id)
                .filter(groupId => !account?.group_ids.includes(groupId))
                .forEach(groupId => delete state.entries_by_id[groupId]);
        }),
    selectors: {
        selectGroupDraft: state => state.draft,
        selectGroupEntries: state => state.entries_by_id,
        selectGroupEntry: (state, groupId: string): GroupEntry | undefined => state.entries_by_id[groupId],
    },
});

export const {groupDraftSaved, groupEntryChanged, groupReceived} = groupsSlice.actions;
export const {selectGroupDraft, selectGroupEntries, selectGroupEntry} = groupsSlice.selectors;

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
