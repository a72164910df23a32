import {waitFor} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {assertCollection, assertQueueEmpty} from '../support/assertions';
import {createUser, readCollection, writeEntities} from '../support/backend';
import {buildStepNote} from '../support/builders';
import {addNote, NOTES_PATH, PRESENCE_PATH, writePresence} from '../support/cookAlong';
import {startCooking} from '../support/cooking';
import {buildIds} from '../support/groupBuilders';
import {resetSharedContent} from '../support/resetSharedContent';
import {findButton, findText, getScreen, pressBarButton, pressButton} from '../support/screen';
import {writeBlock} from '../support/submissions';

let app;
let user;

beforeEach(resetSharedContent);

test('This Week counts the people who are cooking', async () => {
    await writePresence(['jo', 'tom']);

    await launchApp(await createUser());

    expect(await findText('2 cooking now')).toBeOnTheScreen();
});

test('25 newer entries that have expired do not displace a live cook', async () => {
    await writePresence(['jo']);
    await writePresence(buildIds('cook', 25), {ageMs: 90_000});

    await launchApp(await createUser());

    expect(await findText('Jo is on step 1')).toBeOnTheScreen();
});

test('a user who is hidden from cook-along sees others and has no entry', async () => {
    await launchApp(await createUser({profile: {is_presence_visible: false}}));
    await startCooking();

    await writePresence(['jo']);

    await findText('1 on this step · 1 cooking');
    expect(await readCollection(PRESENCE_PATH)).toMatchObject([{id: 'jo'}]);
});

describe('in Cook Mode', () => {
    beforeEach(async () => {
        user = await createUser();
        app = await launchApp(user);
        await startCooking();
        await assertCollection(PRESENCE_PATH, [{user_id: user.id, step: 0}]);
    });

    test('another cook appears within 5 s', async () => {
        await writePresence(['jo']);

        await waitFor(() => expect(getScreen().queryAllByText('1 on this step · 1 cooking').length).toBe(1), {
            timeout: 5000,
        });
    });

    test('a cook disappears 60 s after their last heartbeat', async () => {
        await writePresence(['jo'], {ageMs: 56_000});
        await findText('1 on this step · 1 cooking');

        expect(await findText("It's just you for now")).toBeOnTheScreen();
    });

    test('30 cooks show as 20 avatars and "+10"', async () => {
        // The others must join after the phone has noted its own join, which it does before it sends a step.
        await pressButton('Next');
        await assertCollection(PRESENCE_PATH, [{step: 1}]);

        await writePresence(buildIds('cook', 30));

        expect(await findText('+10')).toBeOnTheScreen();
    });

    test("Next moves the user's entry to the next step", async () => {
        await pressButton('Next');

        await assertCollection(PRESENCE_PATH, [{step: 1}]);
    });

    test.each([
        ['closing the screen', () => pressBarButton('Back')],
        ['going to the background', () => app.appLifecycle.setForeground(false)],
    ])("%s removes the user's entry", async (_, leaveScreen) => {
        await leaveScreen();

        await assertCollection(PRESENCE_PATH, []);
    });

    test('a note that is added offline waits, and is stored after a reconnect', async () => {
        await pressButton('Add the first note');
        app.networkMonitor.setMode('offline');

        await addNote('  Oil your hands.\r\n');
        await findText('Waiting to upload');
        app.networkMonitor.setMode('online');

        await assertCollection(NOTES_PATH, [{body: 'Oil your hands.', step_id: 'knead', display_name: 'Maya'}]);
    });

    test('the user deletes their own note', async () => {
        await pressButton('Add the first note');
        await addNote('Oops');
        await assertCollection(NOTES_PATH, [{body: 'Oops'}]);
        await assertQueueEmpty(app, user);

        await pressButton('Delete note');

        await assertCollection(NOTES_PATH, []);
    });

    test("a blocked person's note disappears", async () => {
        await writeEntities(NOTES_PATH, [buildStepNote()]);
        await findButton('1 note on this step');

        await writeBlock(user, {id: 'user-2'});

        expect(await findButton('Add the first note')).toBeOnTheScreen();
    });

    test('a cached note shows after an offline launch', async () => {
        await writeEntities(NOTES_PATH, [buildStepNote()]);
        await findButton('1 note on this step');
        app.networkMonitor.setMode('offline');

        await app.relaunch();
        await pressButton('Resume cooking');
        await pressButton('1 note on this step');

        expect(await findText('It starts sticky.')).toBeOnTheScreen();
    });

    test('"Show earlier notes" loads the 11th note', async () => {
        await writeEntities(
            NOTES_PATH,
            buildIds('note', 11).map((id, index) =>
                buildStepNote({id, body: id, created_at: Date.now() - index * 1000}),
            ),
        );
        await pressButton('11 notes on this step');

        await pressButton('Show earlier notes');

        expect(await findText('note-11')).toBeOnTheScreen();
    });
});
