import {
    type CreateGroupRequest,
    type CreateGroupResult,
    type Group,
    type GroupInvite,
    type GroupRequest,
    type GroupSubmissionRequest,
    type LeaveGroupRequest,
    type MemberRequest,
    type RemoveMemberResult,
    type UpdateGroupRequest,
} from '../../entities/group';
import {type CookTimeRequest, type CookTimeResult} from '../../entities/groupCookTime';
import {type GroupPreviewResult, type InviteCodeRequest, type JoinGroupResult} from '../../entities/groupJoin';
import {
    type JoinAnswer,
    type JoinAnswerResult,
    type JoinRequest,
    type JoinRequestResult,
    type PendingJoinRequest,
} from '../../entities/groupJoinRequest';
import {type Page} from '../../entities/paging';
import {callFunction} from '../../services/callable';
import {fetchPage, watchFirstPage} from '../../services/firestorePages';
import {
    buildMemberList,
    type DatedMember,
    fetchDiscoverableGroups,
    watchGroupInvite,
    watchMembers,
    watchOwnJoinRequests,
    watchPendingJoinRequests,
} from '../../services/groups';
import {api} from '../api';
import {defineLiveQuery} from '../queries/liveQuery';
import {definePagedQuery} from '../queries/pagedQuery';
import {type SessionContext} from '../types';
import {groupEntryChanged, membersReceived} from './groupsSlice';

function buildCallableQuery(name: string): (request: object) => (context: SessionContext) => Promise<unknown> {
    return request => context => callFunction(context.firebase, name, request);
}

const groupsApi = api.injectEndpoints({
    endpoints: build => ({
        /** Keeps the members in `groupsSlice`, so its own result is null. */
        getMembers: build.query(
            defineLiveQuery<null, {groupId: string; userIds: string[]}>(
                ({groupId, userIds}, {onData, onError}, {dispatch, firebase}) =>
                    watchMembers(firebase, groupId, userIds, {
                        onData(members) {
                            dispatch(membersReceived({groupId, userIds, members}));
                            onData(null);
                        },
                        onError,
                    }),
            ),
        ),
        /** Stores its members for offline use. */
        getNewestMembers: build.query(
            defineLiveQuery<Page<DatedMember>, string>((groupId, {onData, onError}, {dispatch, firebase}) =>
                watchFirstPage(buildMemberList(firebase, groupId), {
                    onData(page) {
                        dispatch(
                            membersReceived({groupId, userIds: page.items.map(({id}) => id), members: page.items}),
                        );
                        onData(page);
                    },
                    onError,
                }),
            ),
        ),
        getOlderMembers: build.infiniteQuery(
            definePagedQuery<DatedMember, string>((groupId, cursor, {firebase}) =>
                fetchPage(buildMemberList(firebase, groupId), cursor),
            ),
        ),
        getPendingJoinRequests: build.query(
            defineLiveQuery<PendingJoinRequest[], {groupId: string; maxCount: number}>(
                ({groupId, maxCount}, observer, {firebase}) =>
                    watchPendingJoinRequests(firebase, groupId, maxCount, observer),
            ),
        ),
        getOwnJoinRequests: build.query(
            defineLiveQuery<JoinRequest[], null>((_argument, observer, {firebase, userId}) =>
                watchOwnJoinRequests(firebase, userId, observer),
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
        leaveGroup: build.mutation<null, LeaveGroupRequest>({query: buildCallableQuery('leaveGroup')}),
        deleteGroup: build.mutation<null, GroupRequest>({query: buildCallableQuery('deleteGroup')}),
        setGroupCookTime: build.mutation<CookTimeResult, CookTimeRequest>({
            query: buildCallableQuery('setGroupCookTime'),
        }),
        requestToJoinGroup: build.mutation<JoinRequestResult, GroupRequest>({
            query: buildCallableQuery('requestToJoinGroup'),
        }),
        withdrawJoinRequest: build.mutation<null, GroupRequest>({query: buildCallableQuery('withdrawJoinRequest')}),
        answerJoinRequest: build.mutation<JoinAnswerResult, JoinAnswer>({
            query: buildCallableQuery('answerJoinRequest'),
        }),
        removeGroupSubmission: build.mutation<null, GroupSubmissionRequest>({
            query: buildCallableQuery('removeGroupSubmission'),
        }),
    }),
});

export const {
    getGroupInvite,
    getMembers,
    getNewestMembers,
    getOlderMembers,
    getOwnJoinRequests,
    getPendingJoinRequests,
} = groupsApi.endpoints;
export const {
    useAnswerJoinRequestMutation,
    useCreateGroupMutation,
    useDeleteGroupMutation,
    useGetDiscoverableGroupsQuery,
    useGetGroupPreviewQuery,
    useJoinGroupMutation,
    useLeaveGroupMutation,
    useRegenerateInviteCodeMutation,
    useRemoveGroupSubmissionMutation,
    useRemoveMemberMutation,
    useRequestToJoinGroupMutation,
    useSetGroupCookTimeMutation,
    useTransferOwnershipMutation,
    useUpdateGroupMutation,
    useWithdrawJoinRequestMutation,
} = groupsApi;
