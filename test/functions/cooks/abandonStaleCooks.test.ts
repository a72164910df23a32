import {DEFAULT_PAGE_SIZE} from '../../../functions/src/common/paging';
import {abandonCook, defineAbandonStaleCooks} from '../../../functions/src/cooks/abandonStaleCooks';
import {buildCook, getDocumentFields} from '../../support/builders';
import {setUpServerContext} from '../../support/serverContext';

const {firestore, readDocument, writeDocuments} = setUpServerContext();
const abandonStaleCooks = defineAbandonStaleCooks(firestore);
const scheduleTime = '2027-01-08T12:00:00Z';
const staleCook = getDocumentFields(buildCook({started_at: 0, updated_at: 0}));

test.each([
    ['in_progress', '2027-01-01T11:59:59Z', 'abandoned'],
    ['in_progress', '2027-01-01T12:00:00Z', 'in_progress'],
    ['completed', '2026-01-01T12:00:00Z', 'completed'],
])('abandonStaleCooks leaves a cook that was %s at %s as %s', async (status, updatedAt, expectedStatus) => {
    await writeDocuments({'cooks/cook-1': {...staleCook, status, updated_at: new Date(updatedAt)}});

    await abandonStaleCooks.run({scheduleTime});

    expect(await readDocument('cooks/cook-1')).toMatchObject({status: expectedStatus});
});

test('abandonStaleCooks abandons more than one page of cooks', async () => {
    const entries = Array.from({length: DEFAULT_PAGE_SIZE + 1}, (_, index) => [`cooks/cook-${index}`, staleCook]);
    await writeDocuments(Object.fromEntries(entries));

    await abandonStaleCooks.run({scheduleTime});

    expect((await firestore.collection('cooks').where('status', '==', 'in_progress').get()).size).toBe(0);
});

describe('abandonCook', () => {
    let snapshot;

    beforeEach(async () => {
        await writeDocuments({'cooks/cook-1': staleCook});
        snapshot = await firestore.doc('cooks/cook-1').get();
    });

    test('keeps a completion that was written after the read', async () => {
        await snapshot.ref.update({status: 'completed'});

        await abandonCook(snapshot);

        expect(await readDocument('cooks/cook-1')).toMatchObject({status: 'completed'});
    });

    test('does not recreate a cook that was deleted after the read', async () => {
        await snapshot.ref.delete();

        await abandonCook(snapshot);

        expect(await readDocument('cooks/cook-1')).toBeUndefined();
    });
});
