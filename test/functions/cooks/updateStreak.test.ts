import {randomUUID} from 'node:crypto';
import {DateTime} from 'luxon';
import {defineUpdateStreak} from '../../../functions/src/cooks/updateStreak';
import {buildCompletedCook, buildCook, getDocumentFields} from '../../support/builders';
import {setUpServerContext} from '../../support/serverContext';
import {captureWriteEvent} from '../../support/writeEvent';

const {firestore, createUser, readDocument} = setUpServerContext();
const updateStreak = defineUpdateStreak(firestore);
const SUNDAY = '2027-01-10T12:00Z';

function createUserWithStreak(current_streak, last_streak_week) {
    return createUser('user-1', {profile: {current_streak, best_streak: current_streak, last_streak_week}});
}

/** Stores `cook` and returns the event of that write at `time`. */
async function writeCook(cook, time) {
    const reference = firestore.doc(`cooks/${randomUUID()}`);
    return {...(await captureWriteEvent(reference, getDocumentFields(cook))), time};
}

function writeCompletedCook(localTime, receivedTime = localTime) {
    const dateTime = DateTime.fromISO(localTime, {setZone: true});
    const cook = buildCompletedCook({completed_at: dateTime.toMillis(), utc_offset_minutes: dateTime.offset});
    return writeCook(cook, receivedTime);
}

test.each([
    ['a first cook', 0, null, SUNDAY, SUNDAY, 1, '2027-01-09'],
    ['the following week', 3, '2027-01-02', SUNDAY, SUNDAY, 4, '2027-01-09'],
    ['a week that is already counted', 3, '2027-01-09', SUNDAY, SUNDAY, 3, '2027-01-09'],
    ['Friday 23:50, received on Sunday', 3, '2026-12-26', '2027-01-08T23:50-08:00', SUNDAY, 4, '2027-01-02'],
    ['00:05 after a clock change', 3, '2027-03-13', '2027-03-20T00:05-04:00', undefined, 4, '2027-03-20'],
    ['a clock that is a year ahead', 3, '2027-01-02', '2028-01-10T12:00Z', SUNDAY, 4, '2027-01-09'],
    ['a cook received 31 days late', 3, '2026-11-28', '2026-12-10T12:00Z', SUNDAY, 3, '2026-11-28'],
])(
    'updateStreak stores the streak and the week for %s',
    async (_, storedStreak, storedWeek, localTime, receivedTime, current_streak, last_streak_week) => {
        await createUserWithStreak(storedStreak, storedWeek);

        await updateStreak.run(await writeCompletedCook(localTime, receivedTime));

        expect(await readDocument('profiles/user-1')).toMatchObject({current_streak, last_streak_week});
    },
);

test('updateStreak restarts at 1 after a missed week and keeps the best streak', async () => {
    await createUserWithStreak(5, '2026-12-26');

    await updateStreak.run(await writeCompletedCook(SUNDAY));

    expect(await readDocument('profiles/user-1')).toMatchObject({current_streak: 1, best_streak: 5});
});

test('updateStreak keeps 5 when Saturday in Tokyo is followed by Friday in Honolulu', async () => {
    await createUserWithStreak(4, '2027-01-02');

    await updateStreak.run(await writeCompletedCook('2027-01-09T09:00+09:00'));
    await updateStreak.run(await writeCompletedCook('2027-01-08T23:30-10:00'));

    expect(await readDocument('profiles/user-1')).toMatchObject({current_streak: 5, last_streak_week: '2027-01-09'});
});

test('updateStreak counts an event that is delivered twice once', async () => {
    await createUserWithStreak(3, '2027-01-02');
    const event = await writeCompletedCook(SUNDAY);

    await updateStreak.run(event);
    await updateStreak.run(event);

    expect(await readDocument('profiles/user-1')).toMatchObject({current_streak: 4});
});

test('updateStreak joins two streaks when the week between them arrives late', async () => {
    await createUserWithStreak(3, '2026-12-26');

    await updateStreak.run(await writeCompletedCook(SUNDAY));
    await updateStreak.run(await writeCompletedCook('2027-01-05T12:00Z', SUNDAY));

    expect(await readDocument('profiles/user-1')).toMatchObject({current_streak: 5});
});

test('updateStreak counts no back-dated cook from before the account was created', async () => {
    await createUser('user-1', {profile: {created_at: Date.parse('2027-01-10T11:00Z')}});

    for (const time of ['2026-12-20T12:00Z', '2026-12-27T12:00Z', '2027-01-03T12:00Z', SUNDAY]) {
        await updateStreak.run(await writeCompletedCook(time, SUNDAY));
    }

    expect(await readDocument('accounts/user-1')).toMatchObject({counted_weeks: ['2027-01-09']});
});

test("updateStreak counts no cook from before its challenge's release", async () => {
    await createUser('user-1');
    await firestore.doc('challenges/flatbread').set({release_at: new Date('2027-01-08T00:00Z')});

    await updateStreak.run(await writeCompletedCook('2027-01-03T12:00Z', SUNDAY));
    await updateStreak.run(await writeCompletedCook(SUNDAY));

    expect(await readDocument('accounts/user-1')).toMatchObject({counted_weeks: ['2027-01-09']});
});

test.each(['in_progress', 'abandoned'])('updateStreak counts no week for a cook that is %s', async status => {
    await createUser('user-1');

    await updateStreak.run(await writeCook(buildCook({status}), SUNDAY));

    expect(await readDocument('accounts/user-1')).toMatchObject({counted_weeks: []});
});

test('updateStreak resolves for a deleted cook', async () => {
    const event = await captureWriteEvent(firestore.doc('cooks/deleted'), null);

    await expect(updateStreak.run(event)).resolves.toBeUndefined();
});

test('updateStreak does not recreate the profile of a deleted account', async () => {
    await createUser('user-1', {account: {deleted_at: Date.now()}});
    await firestore.doc('profiles/user-1').delete();

    await updateStreak.run(await writeCompletedCook(SUNDAY));

    expect(await readDocument('profiles/user-1')).toBeUndefined();
});

test('updateStreak does not recreate a purged account', async () => {
    await updateStreak.run(await writeCompletedCook(SUNDAY));

    expect(await readDocument('accounts/user-1')).toBeUndefined();
});
