import {waitFor} from '@testing-library/react-native';
import {selectCookById} from '../../src/store/cooks/cooksSlice';
import {startCookSync} from '../../src/store/cooks/cookSync';
import {finishCook, moveCookToStep, startCook, stopCook} from '../../src/store/cooks/cookThunks';
import {createStore} from '../../src/store/createStore';
import {startQueueProcessor} from '../../src/store/writeQueue/queueProcessor';
import {selectJobs} from '../../src/store/writeQueue/writeQueueSlice';
import {launchApp} from '../support/app';
import {assertDocument, assertQueueEmpty, assertStoredState, sendQueuedWrites} from '../support/assertions';
import {createUser, readDocument, replaceChallenges, writeDocuments} from '../support/backend';
import {registerCleanup} from '../support/cleanup';
import {buildWeeklyChallenge} from '../support/cooking';
import {createPhone} from '../support/phone';
import {findText, pressBarButton, pressButton, typeText} from '../support/screen';

/** Runs the user's other phone without screens, because a test can render only one app. */
function startOtherPhone(user) {
    const context = {...createPhone(), firebase: user.firebase, userId: user.id};
    const store = createStore(context);
    [startCookSync, startQueueProcessor].forEach(startEffect => registerCleanup(startEffect(store, context)));
    return store;
}

beforeAll(() => replaceChallenges([buildWeeklyChallenge()]));

describe('with Cook Mode open and a timer running', () => {
    let app;
    let cookId;
    let otherStore;
    let user;

    async function sendFromOtherPhone(...actions) {
        actions.forEach(action => otherStore.dispatch(action));
        await waitFor(() => expect(selectJobs(otherStore.getState())).toEqual([]));
    }

    beforeEach(async () => {
        user = await createUser();
        otherStore = startOtherPhone(user);
        cookId = otherStore.dispatch(startCook('flatbread', 4));
        app = await launchApp(user);
        await pressButton('Resume cooking');
        await pressButton('Start timer: Knead');
        await assertQueueEmpty(app, user);
    });

    test('a Finish on the other phone takes this one out of cook-along', async () => {
        const presencePath = `challenges/flatbread/presence/${user.id}`;
        await assertDocument(presencePath, {step: 0});

        await sendFromOtherPhone(finishCook(selectCookById(otherStore.getState(), cookId)));

        await findText('Finished on your other phone');
        await waitFor(async () => expect(await readDocument(presencePath)).toBeUndefined());
    });

    test('Stop cooking on the other phone stops the timer, and says why', async () => {
        await sendFromOtherPhone(stopCook(cookId));

        await findText('Stopped on your other phone');
        await assertStoredState(app, user, {timers: []});
    });

    test('a Next made offline does not undo a Start over on the other phone', async () => {
        app.networkMonitor.setMode('offline');
        await sendFromOtherPhone(stopCook(cookId), startCook('flatbread', 4));
        await pressButton('Next');

        await sendQueuedWrites(app, user);

        expect((await readDocument(`cooks/${cookId}`)).status).toBe('abandoned');
        expect(await findText('Started over on your other phone')).toBeOnTheScreen();
    });

    test("a step change that arrives late does not replace the other phone's newer one", async () => {
        app.networkMonitor.setMode('offline');
        await pressButton('Next');
        await sendFromOtherPhone(moveCookToStep(cookId, 2));

        await sendQueuedWrites(app, user);

        expect((await readDocument(`cooks/${cookId}`)).current_step).toBe(2);
    });
});

test('following a tag offline does not bring back one that the other phone unfollowed', async () => {
    const user = await createUser({profile: {followed_tags: ['bread']}});
    const app = await launchApp(user);
    await pressBarButton('Profile tab');
    await pressButton('Edit tags');
    app.networkMonitor.setMode('offline');
    await writeDocuments({[`profiles/${user.id}`]: {followed_tags: []}});
    await typeText('Tags you follow', 'rice');
    await pressButton('Done');

    await sendQueuedWrites(app, user);

    expect((await readDocument(`profiles/${user.id}`)).followed_tags).toEqual(['rice']);
});
