import {defineGetPresencePage} from '../../../functions/src/cooks/getPresencePage';
import {buildChallenge, getDocumentFields} from '../../support/builders';
import {invokeCallable, setUpServerContext} from '../../support/serverContext';

const {firestore, writeDocuments} = setUpServerContext();

let getPresencePage;

function requestPage(challenge_id = 'flatbread') {
    return invokeCallable(getPresencePage, 'viewer', {challenge_id});
}

function writeEntries(idPrefix, entryCount, overrides = {}) {
    const fields = {
        display_name: 'Jo',
        avatar_url: null,
        step: 0,
        joined_at: new Date(),
        lastBeat: new Date(),
        ...overrides,
    };
    const userIds = Array.from({length: entryCount}, (_, index) => `${idPrefix}-${index}`);
    return writeDocuments(
        Object.fromEntries(userIds.map(user_id => [`challenges/flatbread/presence/${user_id}`, {...fields, user_id}])),
    );
}

beforeEach(async () => {
    getPresencePage = defineGetPresencePage(firestore);
    await writeDocuments({'challenges/flatbread': getDocumentFields(buildChallenge({release_at: 0}))});
});

afterEach(() => jest.restoreAllMocks());

test('getPresencePage lists the 21 newest entries and counts the others by step', async () => {
    await writeEntries('older', 4, {step: 1, joined_at: new Date(0)});
    await writeEntries('newer', 23);

    const {entries, overflow_counts} = await requestPage();

    expect([entries.length, ...overflow_counts.slice(0, 2)]).toEqual([21, 2, 4]);
});

test('getPresencePage neither lists nor counts expired entries', async () => {
    await writeEntries('live', 1, {joined_at: new Date(0)});
    await writeEntries('expired', 25, {lastBeat: new Date(Date.now() - 61_000)});

    const {entries, overflow_counts} = await requestPage();

    expect([entries.map(({user_id}) => user_id), overflow_counts[0]]).toEqual([['live-0'], 0]);
});

test.each([
    [9_000, 0],
    [11_000, 1],
])('getPresencePage, called again after %d ms, lists %d new entries', async (elapsedMs, expectedCount) => {
    const nowMs = Date.now();
    const getNow = jest.spyOn(Date, 'now').mockReturnValue(nowMs);
    await requestPage();
    await writeEntries('cook', 1);
    getNow.mockReturnValue(nowMs + elapsedMs);

    expect((await requestPage()).entries).toHaveLength(expectedCount);
});

test('getPresencePage does not cache a refusal', async () => {
    await expect(requestPage('focaccia')).rejects.toMatchObject({code: 'not-found'});
    await writeDocuments({'challenges/focaccia': getDocumentFields(buildChallenge({release_at: 0}))});

    expect(await requestPage('focaccia')).toMatchObject({entries: []});
});

test('getPresencePage refuses a signed-out caller, although the page is cached', async () => {
    await requestPage();

    await expect(invokeCallable(getPresencePage, null, {challenge_id: 'flatbread'})).rejects.toMatchObject({
        code: 'unauthenticated',
    });
});
