import {createSelector, createSlice, lruMemoize, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {type Group, type Member} from '../../entities/group';
import {EMPTY_GROUP_DRAFT, type GroupDraft} from '../../entities/groupDraft';
import {
    EMPTY_GROUP_SUMMARY,
    type GroupSummary,
    isSummaryComplete,
    omitFormerMembers,
} from '../../entities/groupSummary';
import {isSameJson} from '../observers';
import {accountReceived, selectAccount} from '../user/userSlice';

export interface GroupEntry {
    group: Group;
    /** Null until the server has sent it. */
    summary: GroupSummary | null;
    /** Those of the row of avatars and of the list's first page, the latest to join first. */
    members: Member[];
    /** The `created_at` up to which the user has seen the group's submissions. */
    seen_until_ms: number;
    /** Null unless the user owns the group and has opened it. */
    invite_code: string | null;
    /** The unsaved changes of the edit form. */
    draft: GroupDraft | null;
    /** When the user last asked to leave or delete the group, or 0. A request that times out can still commit. */
    exit_requested_at_ms: number;
}

interface GroupCreation {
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

interface MemberResult {
    groupId: string;
    /** The requested ids. One that `members` lacks is no longer a member. */
    userIds: string[];
    members: Member[];
}

const EMPTY_ENTRY_FIELDS: Omit<GroupEntry, 'group'> = {
    summary: null,
    members: [],
    seen_until_ms: 0,
    invite_code: null,
    draft: null,
    exit_requested_at_ms: 0,
};

export const EMPTY_GROUP_CREATION: GroupCreation = {draft: EMPTY_GROUP_DRAFT, request_id: null};

const initialState: GroupsState = {entries_by_id: {}, creation: EMPTY_GROUP_CREATION};

/** Without a complete summary, only their number shows that some of the stored members have left. */
function deleteFormerMembers(entry: GroupEntry): void {
    const {group, members, summary} = entry;
    const isOutdated = members.length > group.member_count && !isSummaryComplete(summary ?? EMPTY_GROUP_SUMMARY, group);
    entry.members = isOutdated ? [] : omitFormerMembers(members, summary, group);
}

export const groupsSlice = createSlice({
    name: 'groups',
    initialState,
    reducers: {
        groupReceived(state, {payload: group}: PayloadAction<Group>) {
            const entry = state.entries_by_id[group.id];
            const invite_code = entry?.group.owner_id === group.owner_id ? entry.invite_code : null;
            const nextEntry = {...EMPTY_ENTRY_FIELDS, ...entry, group, invite_code};
            deleteFormerMembers(nextEntry);
            state.entries_by_id[group.id] = nextEntry;
        },
        groupSummaryReceived(
            state,
            {payload: {groupId, summary}}: PayloadAction<{groupId: string; summary: GroupSummary}>,
        ) {
            const entry = state.entries_by_id[groupId];
            if (entry !== undefined && !isSameJson(entry.summary, summary)) {
                entry.summary = summary;
                deleteFormerMembers(entry);
            }
        },
        membersReceived(state, {payload: {groupId, userIds, members}}: PayloadAction<MemberResult>) {
            const entry = state.entries_by_id[groupId];
            if (entry !== undefined) {
                const otherMembers = entry.members.filter(({user_id}) => !userIds.includes(user_id));
                // With a fixed order, an unchanged result costs no storage write.
                entry.members = [...otherMembers, ...members].sort(
                    (first, second) => second.joined_at - first.joined_at || first.id.localeCompare(second.id),
                );
            }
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
        selectHasGroupSummary: (state, groupId: string) => Boolean(state.entries_by_id[groupId]?.summary),
    },
});

export const {groupCreationChanged, groupEntryChanged, groupReceived, groupSummaryReceived, membersReceived} =
    groupsSlice.actions;
export const {selectGroupCreation, selectGroupEntries, selectGroupEntry, selectHasGroupSummary} = groupsSlice.selectors;

/** The cached groups that the account lists, sorted by name. A change to another field of an entry keeps the result. */
export const selectGroups = createSelector(
    [selectAccount, selectGroupEntries],
    (account, entries): Group[] =>
        (account?.group_ids ?? [])
            .flatMap(groupId => entries[groupId]?.group ?? [])
            .sort((first, second) => first.name.localeCompare(second.name)),
    {memoize: lruMemoize, memoizeOptions: {resultEqualityCheck: shallowEqual}},
);

/** False until the account and each of its groups have been received. */
export const selectAreGroupsLoaded = createSelector(
    [selectAccount, selectGroups],
    (account, groups): boolean => account?.group_ids.length === groups.length,
);
