import {buildUserDocuments, getDocumentFields} from '../../support/builders';
import {buildGroupDocuments} from '../../support/groupBuilders';
import {setUpServerContext} from '../../support/serverContext';
import {buildSubmission} from '../../support/submissionBuilders';

/** Extends the server context with helpers for the group `bakers`. */
export function setUpGroupContext() {
    const serverContext = setUpServerContext();
    const {firestore, writeDocuments, readDocument} = serverContext;

    afterEach(() => jest.restoreAllMocks());

    async function readIds(query) {
        return (await query.get()).docs.map(document => document.id);
    }

    /** Writes the group and its members' accounts. `memberIds[0]` is the owner; a display name is an id in capitals. */
    function seedGroup(memberIds, groupOverrides) {
        const userDocuments = memberIds.map(userId =>
            buildUserDocuments(userId, {
                profile: {display_name: userId.toUpperCase()},
                account: {group_ids: ['bakers']},
            }),
        );
        return writeDocuments(
            Object.assign(buildGroupDocuments('bakers', memberIds, groupOverrides), ...userDocuments),
        );
    }

    function seedSubmissions(submissionIds, overrides) {
        const fields = getDocumentFields(buildSubmission({group_ids: ['bakers'], ...overrides}));
        return writeDocuments(Object.fromEntries(submissionIds.map(id => [`submissions/${id}`, fields])));
    }

    /** Reads every stored copy of the group's membership, ownership and code. Id lists are sorted. */
    async function readGroupState(groupId = 'bakers') {
        const [group, invite, members, accountIds, validCodes] = await Promise.all([
            readDocument(`groups/${groupId}`),
            readDocument(`groups/${groupId}/private/invite`),
            firestore.collection(`groups/${groupId}/members`).get(),
            readIds(firestore.collection('accounts').where('group_ids', 'array-contains', groupId)),
            readIds(firestore.collection('invite_codes').where('group_id', '==', groupId)),
        ]);
        return {
            memberIds: members.docs.map(member => member.id),
            memberCount: group?.member_count,
            accountIds,
            ownerId: group?.owner_id,
            ownerRoleIds: members.docs.filter(member => member.get('role') === 'owner').map(member => member.id),
            inviteCode: invite?.invite_code,
            validCodes,
        };
    }

    return {...serverContext, readIds, seedGroup, seedSubmissions, readGroupState};
}
