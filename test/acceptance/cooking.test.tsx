import {waitFor} from '@testing-library/react-native';
import {MINUTE_MS} from '../../src/entities/time';
import {launchApp} from '../support/app';
import {assertDocument, assertQueueEmpty, assertStoredState, sendQueuedWrites} from '../support/assertions';
import {createUser, createUserWithStreak, readDocument, replaceChallenges, writeDocuments} from '../support/backend';
import {buildCook, getDocumentFields} from '../support/builders';
import {buildWeeklyChallenge, cookChallenge, moveToLastStep} from '../support/cooking';
import {findText, pressBarButton, pressButton, pullToRefresh} from '../support/screen';

const EMPTY_MESSAGE = 'First challenge arrives Saturday morning';

/** Stores a cook of `user` at its last step, as another phone would. Resolves to its path. */
async function writeCookAtLastStep(user, overrides) {
    const path = `cooks/cook-${user.id}`;
    await writeDocuments({[path]: getDocumentFields(buildCook({user_id: user.id, current_step: 2, ...overrides}))});
    return path;
}

async function resumeCookAtLastStep() {
    const user = await createUserWithStreak();
    const cookPath = await writeCookAtLastStep(user);
    const app = await launchApp(user);
    await pressButton('Resume cooking');
    await findText('Season and serve.');
    return {app, user, cookPath};
}

function assertServerProfile(user, expectedFields) {
    return assertDocument(`profiles/${user.id}`, expectedFields);
}

test('This Week shows the empty message when there is no challenge', async () => {
    await replaceChallenges([]);

    await launchApp(await createUser());

    expect(await findText(EMPTY_MESSAGE)).toBeOnTheScreen();
});

test('Archive is empty when there is no challenge', async () => {
    await replaceChallenges([]);
    await launchApp(await createUser());

    await pressBarButton('Archive tab');

    expect(await findText('No past challenges yet')).toBeOnTheScreen();
});

test('a pull to refresh shows a challenge once its release_at has passed', async () => {
    await replaceChallenges([buildWeeklyChallenge({release_at: Date.now() + MINUTE_MS})]);
    await launchApp(await createUser());
    await findText(EMPTY_MESSAGE);
    // The emulator's clock cannot be advanced, so release_at moves instead.
    await writeDocuments({'challenges/flatbread': {release_at: new Date()}});

    await pullToRefresh();

    expect(await findText('Skillet flatbread')).toBeOnTheScreen();
});

describe('with a current and a past challenge', () => {
    beforeAll(() =>
        replaceChallenges([buildWeeklyChallenge(), buildWeeklyChallenge({id: 'soup', title: 'Squash soup'}, -3)]),
    );

    test('500 g shows as 18 oz after Imperial is chosen and the app restarts', async () => {
        const user = await createUser();
        const app = await launchApp(user);
        await pressButton('Start cooking');
        await pressButton('Imperial', 'radio');
        await findText('18 oz');

        await app.relaunch();
        await pressButton('Start cooking');

        expect(await findText('18 oz')).toBeOnTheScreen();
        await assertServerProfile(user, {units: 'imperial'});
    });

    test('a cook from the Archive raises a streak of 3 to 4', async () => {
        const user = await createUserWithStreak();
        await launchApp(user);
        await pressBarButton('Archive tab');
        await pressButton(/Squash soup/);
        await pressButton('Start');
        await pressButton('Go to step 1');
        await moveToLastStep();

        await pressButton('Finish');

        expect(await findText('4-week streak')).toBeOnTheScreen();
        await assertServerProfile(user, {current_streak: 4});
    });

    test('finishing a past challenge that another phone started raises a streak of 3 to 4', async () => {
        const user = await createUserWithStreak();
        await writeCookAtLastStep(user, {challenge_id: 'soup'});
        await launchApp(user);
        await pressButton(/Squash soup/);

        await pressButton('Finish');

        expect(await findText('4-week streak')).toBeOnTheScreen();
        await assertServerProfile(user, {current_streak: 4});
    });

    test('an unopened recipe is cooked offline, and counts after a restart and a reconnect', async () => {
        const user = await createUserWithStreak();
        const app = await launchApp(user);
        await assertStoredState(app, user, {challengeCache: [{id: 'flatbread'}]});
        app.networkMonitor.setMode('offline');
        await cookChallenge();

        await app.relaunch();
        app.networkMonitor.setMode('online');

        await assertServerProfile(user, {current_streak: 4});
    });

    test('a Finish whose reply was lost is sent again without an error', async () => {
        const {app, user, cookPath} = await resumeCookAtLastStep();
        // Opening Firestore's write stream needs a reply, so an earlier write opens it.
        await pressButton('Back');
        await pressButton('Next');
        await assertQueueEmpty(app, user);
        app.networkMonitor.setMode('dropping_replies');
        await pressButton('Finish');
        await waitFor(async () => expect((await readDocument(cookPath)).status).toBe('completed'));

        await app.relaunch();
        await sendQueuedWrites(app, user);

        await assertServerProfile(user, {current_streak: 4});
    });

    test('a Finish of a cook that another phone completed counts as done', async () => {
        const {app, user, cookPath} = await resumeCookAtLastStep();
        app.networkMonitor.setMode('offline');
        await writeDocuments({[cookPath]: {status: 'completed', completed_at: new Date(), utc_offset_minutes: 0}});
        await pressButton('Finish');

        await sendQueuedWrites(app, user);

        await assertServerProfile(user, {current_streak: 4});
    });

    test('a cook that the server abandons while Cook Mode is open can be finished', async () => {
        const {app, user, cookPath} = await resumeCookAtLastStep();
        await writeDocuments({[cookPath]: {status: 'abandoned'}});
        await assertStoredState(app, user, {cooks: {[`cook-${user.id}`]: {status: 'abandoned'}}});

        await pressButton('Finish');

        await assertServerProfile(user, {current_streak: 4});
    });
});
