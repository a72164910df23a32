import {DocumentReference, Query, Transaction} from 'firebase-admin/firestore';
import {defineGetGroupPreview} from '../../../functions/src/groups/getGroupPreview';
import {defineJoinGroup} from '../../../functions/src/groups/joinGroup';
import {buildIds, INVITE_CODE} from '../../support/groupBuilders';
import {invokeCallable} from '../../support/serverContext';
import {setUpGroupContext} from './groupContext';

const {firestore, createUser, readDocument, writeDocuments, seedGroup, readGroupState} = setUpGroupContext();
const getGroupPreview = defineGetGroupPreview(firestore);
const joinGroup = defineJoinGroup(firestore);
const request = {invite_code: INVITE_CODE};

function seedFailures(failureCount, timeMs) {
    return writeDocuments({'join_attempts/tom': {failure_times_ms: Array(failureCount).fill(timeMs)}});
}

/** Returns the number of document reads that `action` makes. An empty query result counts as one. */
async function countReads(action) {
    const spies = [DocumentReference, Query, Transaction].map(({prototype}) => jest.spyOn(prototype, 'get'));
    await action();
    const snapshots = await Promise.all(spies.flatMap(spy => spy.mock.results.map(result => result.value)));
    return snapshots.reduce((readCount, snapshot) => readCount + (snapshot.size || 1), 0);
}

beforeEach(() => createUser('tom', {profile: {display_name: 'Tom'}}));

describe('in a group of one', () => {
    beforeEach(() => seedGroup(['maya']));

    test('joinGroup returns joined for a code typed in lower case', async () => {
        const result = await invokeCallable(joinGroup, 'tom', {invite_code: ' k7qm-4xwd\n'});

        expect(result).toEqual({status: 'joined', group_id: 'bakers'});
    });

    test("joinGroup stores the caller's name with the member role", async () => {
        await invokeCallable(joinGroup, 'tom', {...request, role: 'owner'});

        expect(await readDocument('groups/bakers/members/tom')).toMatchObject({display_name: 'Tom', role: 'member'});
    });

    test('joinGroup returns already_member to a member', async () => {
        expect(await invokeCallable(joinGroup, 'maya', request)).toEqual({
            status: 'already_member',
            group_id: 'bakers',
        });
    });

    test('joinGroup adds the caller once for two concurrent calls', async () => {
        await Promise.all([invokeCallable(joinGroup, 'tom', request), invokeCallable(joinGroup, 'tom', request)]);

        expect(await readGroupState()).toMatchObject({
            memberIds: ['maya', 'tom'],
            accountIds: ['maya', 'tom'],
            memberCount: 2,
        });
    });

    test('getGroupPreview describes the group to an outsider without its id', async () => {
        expect(await invokeCallable(getGroupPreview, 'tom', request)).toEqual({
            status: 'joinable',
            name: 'Saturday Bakers',
            owner_name: 'Maya',
            member_count: 1,
        });
    });

    test('getGroupPreview returns already_member and group_id to a member', async () => {
        const result = await invokeCallable(getGroupPreview, 'maya', request);

        expect(result).toMatchObject({status: 'already_member', group_id: 'bakers'});
    });

    describe.each([
        ['joinGroup', joinGroup],
        ['getGroupPreview', getGroupPreview],
    ])('%s', (_name, callable) => {
        test.each(['AAAA2222', '', 'a/b'])('returns invalid_code for %j', async invite_code => {
            expect(await invokeCallable(callable, 'tom', {invite_code})).toEqual({status: 'invalid_code'});
        });

        test('returns too_many_groups to a caller who is in 25 groups', async () => {
            await createUser('tom', {account: {group_ids: buildIds('other', 25)}});

            expect(await invokeCallable(callable, 'tom', request)).toMatchObject({status: 'too_many_groups'});
        });

        test('returns rate_limited after a tenth wrong code, despite a valid code before it', async () => {
            await seedFailures(9, Date.now());
            await invokeCallable(callable, 'tom', request);
            await invokeCallable(callable, 'tom', {invite_code: 'AAAA2222'});

            expect(await invokeCallable(callable, 'tom', request)).toMatchObject({status: 'rate_limited'});
        });

        test('counts a repeated wrong code once', async () => {
            await seedFailures(8, Date.now());
            await invokeCallable(callable, 'tom', {invite_code: 'AAAA2222'});

            await invokeCallable(callable, 'tom', {invite_code: 'sauteday://join/aaaa2222'});

            expect((await readDocument('join_attempts/tom')).failure_times_ms).toHaveLength(9);
        });

        test('counts a wrong code again once its failure has expired', async () => {
            await writeDocuments({'join_attempts/tom': {failed_codes: ['AAAA2222'], failure_times_ms: [0]}});

            await invokeCallable(callable, 'tom', {invite_code: 'AAAA2222'});

            expect((await readDocument('join_attempts/tom')).failure_times_ms[0]).toBeGreaterThan(0);
        });

        test('returns the time until the oldest of 10 failures expires', async () => {
            const nowMs = Date.now();
            await seedFailures(10, nowMs - 600_000);
            jest.spyOn(Date, 'now').mockReturnValue(nowMs);

            expect(await invokeCallable(callable, 'tom', request)).toEqual({
                status: 'rate_limited',
                retry_after_ms: 3_000_000,
            });
        });
    });

    test('joinGroup returns joined an hour after 10 wrong codes', async () => {
        await seedFailures(10, Date.now() - 3_600_000);

        expect(await invokeCallable(joinGroup, 'tom', request)).toMatchObject({status: 'joined'});
    });
});

describe('in a group of 99', () => {
    beforeEach(() => seedGroup(buildIds('member', 99)));

    test('joinGroup reads 7 documents', async () => {
        expect(await countReads(() => invokeCallable(joinGroup, 'tom', request))).toBe(7);
    });

    test('joinGroup admits one of five concurrent callers', async () => {
        const userIds = buildIds('user', 5);
        await Promise.all(userIds.map(userId => createUser(userId)));

        const results = await Promise.all(userIds.map(userId => invokeCallable(joinGroup, userId, request)));

        expect(results.map(result => result.status).sort()).toEqual([...Array(4).fill('group_full'), 'joined']);
        expect((await readGroupState()).memberIds).toHaveLength(100);
    });
});
