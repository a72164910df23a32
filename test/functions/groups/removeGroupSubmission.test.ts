import {defineRemoveGroupSubmission} from '../../../functions/src/groups/removeGroupSubmission';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const {firestore, readDocument, seedGroup, seedSubmissions} = setUpGroupContext();

const removeSubmission = () =>
    invokeCallable(defineRemoveGroupSubmission(firestore), 'maya', {group_id: 'bakers', submission_id: 'soup'});

beforeEach(() => seedGroup(['maya', 'tom']));

test.each([
    [['bakers'], {visibility: 'private', audience_ids: []}],
    [['bakers', 'family'], {visibility: 'groups', audience_ids: ['family']}],
    [['family'], {visibility: 'groups', audience_ids: ['family']}],
    [[], {visibility: 'public', audience_ids: ['public']}],
])('removeGroupSubmission leaves a submission in the groups %j with %j', async (group_ids, expectedFields) => {
    await seedSubmissions(['soup'], {user_id: 'tom', group_ids});

    await removeSubmission();

    expect(await readDocument('submissions/soup')).toMatchObject(expectedFields);
});

test('removeGroupSubmission increments the revision once when repeated', async () => {
    await seedSubmissions(['soup'], {user_id: 'tom', revision: 4});

    await removeSubmission();
    await removeSubmission();

    expect(await readDocument('submissions/soup')).toMatchObject({revision: 5});
});

test('removeGroupSubmission succeeds for a deleted submission', async () => {
    await expect(removeSubmission()).resolves.toBeUndefined();
});
