import {
    type CreateGroupRequest,
    type CreateGroupResult,
    type Group,
    type GroupInvite,
    type GroupRequest,
    MAX_MEMBER_COUNT,
    type Member,
    type MemberRequest,
    type RemoveMemberResult,
    type UpdateGroupRequest,
} from '../../entities/group';
import {type GroupPreviewResult, type InviteCodeRequest, type JoinGroupResult} from '../../entities/groupJoin';
import {callFunction} from '../../services/callable';
import {fetchDiscoverableGroups, watchGroupInvite, watchMembers} from '../../services/groups';
import {api} from '../api';
import {defineLiveQuery} from '../queries/liveQuery';
import {type SessionContext} from '../types';
import {groupEntryChanged} from './groupsSlice';

function buildCallableQuery(name: string): (request: object) => (context: SessionContext) => Promise<unknown> {
    return request => context => callFunction(context.firebase, name, request);
}

const groupsApi = api.injectEndpoints({
    endpoints: build => ({
        getFirstMembers: build.query(
            defineLiveQuery<Member[], {groupId: string; maxCount: number}>(
                ({groupId, maxCount}, observer, {firebase}) => watchMembers(firebase, groupId, maxCount, observer),
            ),
        ),
        /** Stores the members for offline use. */
        getAllMembers: build.query(
            defineLiveQuery<Member[], string>((groupId, {onData, onError}, {dispatch, firebase}) =>
                watchMembers(firebase, groupId, MAX_MEMBER_COUNT, {
                    onData(members) {
                        dispatch(groupEntryChanged({groupId, members}));
                        onData(members);
                    },
                    onError,
                }),
            ),
        ),
        /** Stores the code for offline use. */
        getGroupInvite: build.query(
            defineLiveQuery<GroupInvite | null, string>((groupId, {onData, onError}, {dispatch, firebase}) =>
                watchGroupInvite(firebase, groupId, {
                    onData(invite) {
                        dispatch(groupEntryChanged({groupId, invite_code: invite?.invite_code ?? null}));
                        onData(invite);
                    },
                    onError,
                }),
            ),
        ),
        getDiscoverableGroups: build.query<Group[], string | null>({
            query: tag => context => fetchDiscoverableGroups(context.firebase, tag),
        }),
        getGroupPreview: build.query<GroupPreviewResult, InviteCodeRequest>({
            query: buildCallableQuery('getGroupPreview'),
            keepUnusedDataFor: 0,
        }),
        createGroup: build.mutation<CreateGroupResult, CreateGroupRequest>({query: buildCallableQuery('createGroup')}),
        joinGroup: build.mutation<JoinGroupResult, InviteCodeRequest>({query: buildCallableQuery('joinGroup')}),
        updateGroup: build.mutation<null, UpdateGroupRequest>({query: buildCallableQuery('updateGroup')}),
        regenerateInviteCode: build.mutation<GroupInvite, GroupRequest>({
            query: buildCallableQuery('regenerateInviteCode'),
        }),
        removeMember: build.mutation<RemoveMemberResult, MemberRequest>({query: buildCallableQuery('removeMember')}),
        transferOwnership: build.mutation<null, MemberRequest>({query: buildCallableQuery('transferOwnership')}),
        leaveGroup: build.mutation<null, GroupRequest>({query: buildCallableQuery('leaveGroup')}),
        deleteGroup: build.mutation<null, GroupRequest>({query: buildCallableQuery('deleteGroup')}),
    }),
});

export const {getAllMembers, getFirstMembers, getGroupInvite} = groupsApi.endpoints;
export const {
    useCreateGroupMutation,
    useDeleteGroupMutation,
    useGetDiscoverableGroupsQuery,
    useGetGroupPreviewQuery,
    useJoinGroupMutation,
    useLeaveGroupMutation,
    useRegenerateInviteCodeMutation,
    useRemoveMemberMutation,
    useTransferOwnershipMutation,
    useUpdateGroupMutation,
} = groupsApi;
