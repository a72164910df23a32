import {buildCommentList} from '../../src/services/comments';
import {fetchDeletedIds} from '../../src/services/firestorePages';
import * as firestoreRequests from '../../src/services/firestoreRequests';
import {buildInboxList} from '../../src/services/notifications';
import {buildStepNoteList} from '../../src/services/stepNotes';
import {setUpRulesContext} from './rulesContext';

const {getClient, writeDocuments} = setUpRulesContext();

const INBOX_PATH = 'accounts/maya/notifications';

/** Newest first. Each two share their `created_at`. */
const ITEMS = [7, 6, 5, 4, 3, 2, 1, 0].map(index => ({
    id: `item-${index}`,
    created_at: Date.UTC(2027, 0, 2) + Math.floor(index / 2),
}));

function writeItems(path, items) {
    const entries = items.map(({id, created_at}) => [
        `${path}/${id}`,
        {audience_ids: ['public'], step_id: 'knead', created_at: new Date(created_at)},
    ]);
    return writeDocuments(Object.fromEntries(entries));
}

beforeEach(() => writeDocuments({'submissions/cook-1': {user_id: 'omar', audience_ids: ['public']}}));

test.each([
    [INBOX_PATH, buildInboxList, 'maya'],
    ['submissions/cook-1/comments', buildCommentList, {submissionId: 'cook-1', audienceIds: ['public', 'family']}],
    ['challenges/flatbread/step_notes', buildStepNoteList, {challengeId: 'flatbread', stepId: 'knead'}],
])('fetchDeletedIds finds the 3 of 8 items that %s no longer has', async (path, buildSource, argument) => {
    const expectedIds = ['item-7', 'item-4', 'item-0'];
    await writeItems(
        path,
        ITEMS.filter(({id}) => !expectedIds.includes(id)),
    );

    expect(await fetchDeletedIds(buildSource(getClient('maya'), argument), ITEMS)).toEqual(expectedIds);
});

test('fetchDeletedIds sends one count when nothing is deleted', async () => {
    await writeItems(INBOX_PATH, ITEMS);
    const fetchCount = jest.spyOn(firestoreRequests, 'fetchCount');

    await fetchDeletedIds(buildInboxList(getClient('maya'), 'maya'), ITEMS);

    expect(fetchCount).toHaveBeenCalledTimes(1);
});
