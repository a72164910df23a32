import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {getObjectKeys} from '../../src/entities/photo';
import {createMediaStore} from '../../src/services/mediaStore';
import {launchApp} from '../support/app';
import {assertDocument, assertQueueEmpty, assertStoredState} from '../support/assertions';
import {createUserWithStreak, deleteCollection, readCollection} from '../support/backend';
import {addNote, NOTES_PATH} from '../support/cookAlong';
import {moveToLastStep, startCooking} from '../support/cooking';
import {buildIds} from '../support/groupBuilders';
import {resetSharedContent} from '../support/resetSharedContent';
import {pressBarButton, pressButton, typeText} from '../support/screen';
import {fillSubmitForm, setMediaFailure} from '../support/submissions';

const COOK_COUNT = 4;

/** Each cook takes four faults: before its start, its note, its Finish and its submission. */
const FAULTS_PER_COOK = 4;

const FAULTS = {
    dropConnections: app => app.networkMonitor.dropConnections(),
    loseReplies: app => app.networkMonitor.setMode('dropping_replies'),
    stallNetwork: app => app.networkMonitor.setMode('stalled'),
    goOffline: app => app.networkMonitor.setMode('offline'),
    failMediaStore: () => setMediaFailure(true),
};

const faultArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(FAULTS)),
    durationMs: fc.integer({min: 0, max: 150}),
    /** The time for which the network works again before the next action. */
    recoveryMs: fc.integer({min: 0, max: 150}),
    endsInRestart: fc.boolean(),
});

const TEXTS = buildIds('dish', COOK_COUNT);

async function runCooks(user) {
    const faults = fc.sample(faultArbitrary, COOK_COUNT * FAULTS_PER_COOK);
    let app = await launchApp(user);
    await assertStoredState(app, user, {challengeCache: [{id: 'flatbread'}]});

    /** Performs `action` under the next fault. After a restart, `restoreScreen` returns to where `action` ended. */
    async function runWithFault(action, restoreScreen = () => {}) {
        const {name, durationMs, recoveryMs, endsInRestart} = faults.pop();
        await FAULTS[name](app);
        await action();
        await sleep(durationMs);
        if (endsInRestart) {
            app = await app.relaunch();
            await restoreScreen();
        }
        await setMediaFailure(false);
        app.networkMonitor.setMode('online');
        await sleep(recoveryMs);
    }

    async function leaveNote(text) {
        await pressButton(/notes? on this step|Add the first note/i);
        await addNote(text);
        await pressButton('Close Notes on step 1');
    }

    for (const text of TEXTS) {
        await runWithFault(startCooking, () => pressButton('Resume cooking'));
        await runWithFault(
            () => leaveNote(text),
            () => pressButton('Resume cooking'),
        );
        await moveToLastStep();
        await runWithFault(
            async () => {
                await pressButton('Finish');
                await fillSubmitForm(app);
                await typeText('How did it go?', text);
            },
            () => pressButton(/^Draft/),
        );
        await runWithFault(() => pressButton('Post'));
        await pressBarButton('This Week tab');
    }
    await assertQueueEmpty(app, user);
}

test(`${COOK_COUNT} cooks with a network fault before each action store each cook, note and photo once`, async () => {
    await resetSharedContent();
    await deleteCollection('cooks');
    const user = await createUserWithStreak();

    await runCooks(user);

    const submissions = await readCollection('submissions');
    const mediaStore = createMediaStore(user.firebase, null);
    const objectKeys = submissions.flatMap(({photos}) => getObjectKeys(photos));
    expect({
        cookStatuses: (await readCollection('cooks')).map(cook => cook.status),
        notes: (await readCollection(NOTES_PATH)).map(note => note.body).sort(),
        reflections: submissions.map(submission => submission.reflection).sort(),
        photoStatuses: await Promise.all(
            objectKeys.map(async key => (await fetch((await mediaStore.urlFor(key)).url)).status),
        ),
    }).toEqual({
        cookStatuses: Array(COOK_COUNT).fill('completed'),
        notes: TEXTS,
        reflections: TEXTS,
        photoStatuses: Array(4 * COOK_COUNT).fill(200),
    });
    await assertDocument(`profiles/${user.id}`, {current_streak: 4});
});
