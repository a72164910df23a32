import {getAuth} from 'firebase-admin/auth';
import {defineDeleteAccount} from '../../functions/src/accounts/deleteAccount';
import {defineLeaveGroup} from '../../functions/src/groups/leaveGroup';
import {parseReviewCommand} from '../../scripts/reports/parseReviewCommand';
import {fetchSubmission} from '../../src/services/submissionQueries';
import {FakeMediaClient} from '../fakes/FakeMediaClient';
import {getDocumentFields} from '../support/builders';
import {buildGroupDocuments} from '../support/groupBuilders';
import {invokeCallable} from '../support/serverContext';
import {buildSubmission} from '../support/submissionBuilders';
import {setUpRulesContext} from './rulesContext';

const {app, firestore, getClient, writeDocuments} = setUpRulesContext();
const auth = getAuth(app);

function hideSubmission() {
    return parseReviewCommand(['hide', 'cook-1'])({firestore, auth, mediaClient: new FakeMediaClient()});
}

function leaveGroup() {
    return invokeCallable(defineLeaveGroup(firestore), 'omar', {group_id: 'family'});
}

async function deleteAccount() {
    await auth.createUser({uid: 'omar'});
    await invokeCallable(defineDeleteAccount(firestore, auth), 'omar');
}

beforeEach(() =>
    writeDocuments({
        ...buildGroupDocuments('family', ['maya', 'omar']),
        'submissions/cook-1': getDocumentFields(buildSubmission({user_id: 'omar', group_ids: ['family']})),
    }),
);

test("fetchSubmission resolves to another member's group submission", async () => {
    expect(await fetchSubmission(getClient('maya'), 'cook-1')).toMatchObject({user_id: 'omar'});
});

test.each([
    ['staff hide the submission', hideSubmission],
    ['its author leaves the group', leaveGroup],
    ['its author deletes their account', deleteAccount],
])('fetchSubmission resolves to null after %s', async (_name, changeServer) => {
    await changeServer();

    expect(await fetchSubmission(getClient('maya'), 'cook-1')).toBeNull();
});
