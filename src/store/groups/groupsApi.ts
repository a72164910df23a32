import {
    type CreateGroupRequest,
    type CreateGroupResult,
    type Group,
    type GroupInvite,
    type GroupRequest,
    type MemberRequest,
    type RemoveMemberResult,
    type UpdateGroupRequest,
} from '../../entities/group';
import {type GroupPreviewResult, type InviteCodeRequest, type JoinGroupResult} from '../../entities/groupJoin';
import {callFunction} from '../../services/callable';
import {fetchDiscoverableGroups} from '../../services/groups';
import {api} from '../api';
import {type SessionContext} from '../types';

function buildCallableQuery(name: string): (request: object) => (context: SessionContext) => Promise<unknown> {
    return request => context => callFunction(context.firebase, name, request);
}

const groupsApi = api.injectEndpoints({
    endpoints: build => ({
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
