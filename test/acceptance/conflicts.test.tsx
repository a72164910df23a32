import {loadStoredState} from '../../src/store/persistence';
import {launchApp} from '../support/app';
import {assertCollection, sendQueuedWrites} from '../support/assertions';
import {createUser, writeEntities} from '../support/backend';
import {buildCompletedCook, buildCook} from '../support/builders';
import {openSubmitForm} from '../support/cooking';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getScreen, pressBarButton, pressButton} from '../support/screen';
import {fillSubmitForm, keepVersion, REFLECTION, writeSubmission} from '../support/submissions';

const OTHER_REFLECTION = 'From the other phone';

let app;
let user;
let cookFields;

beforeEach(async () => {
    await resetSharedContent();
    user = await createUser();
    cookFields = {id: `cook-${user.id}`, user_id: user.id, started_at: Date.now(), updated_at: Date.now()};
});

function finishOnOtherPhone() {
    return writeEntities('cooks', [buildCompletedCook({...cookFields, completed_at: Date.now()})]);
}

function saveOnOtherPhone(visibility) {
    return writeSubmission(user, {id: cookFields.id, reflection: OTHER_REFLECTION, visibility});
}

test("an empty save after Finish keeps another phone's private entry", async () => {
    await writeEntities('cooks', [buildCook({...cookFields, current_step: 2})]);
    app = await launchApp(user);
    await pressButton('Resume cooking');
    await findText('Finish');
    app.networkMonitor.setMode('offline');
    await finishOnOtherPhone();
    const {photos} = await saveOnOtherPhone('private');

    await pressButton('Finish');
    await openSubmitForm();
    await pressButton('Save without posting');
    expect(loadStoredState(app.storage, user.id).writeQueue.jobs.at(-1).write.kind).toBe('submission');
    await sendQueuedWrites(app, user);

    await assertCollection('submissions', [{reflection: OTHER_REFLECTION, photos}]);
});

describe('a cook that the history shows as "Not posted"', () => {
    beforeEach(async () => {
        await finishOnOtherPhone();
        app = await launchApp(user);
        await pressBarButton('Profile tab');
        await pressButton('Cooking history');
        await findText('Not posted');
    });

    test('opens the entry that another phone has saved since', async () => {
        await saveOnOtherPhone('private');

        await pressButton('Post Skillet flatbread');

        expect(await getScreen().findByDisplayValue(OTHER_REFLECTION)).toBeOnTheScreen();
    });

    describe('with a draft, once another phone has shared it', () => {
        beforeEach(async () => {
            await pressButton('Post Skillet flatbread');
            await fillSubmitForm(app);
            await pressBarButton('Back');
            await pressBarButton('Back');
            await saveOnOtherPhone('public');
            await pressBarButton('Feed tab');
            await findText(/Two versions/);
        });

        test('has the same status in the history', async () => {
            await pressBarButton('Profile tab');
            await pressButton(/^Cooking history/);

            expect(await findText('Two versions')).toBeOnTheScreen();
        });

        test('offers both versions', async () => {
            await pressButton(/Two versions/);

            expect(getScreen().getByText(REFLECTION)).toBeOnTheScreen();
            expect(getScreen().getByText(OTHER_REFLECTION)).toBeOnTheScreen();
        });

        test("gets the draft's photos and words when its author keeps the draft", async () => {
            await pressButton(/Two versions/);

            await keepVersion('On this phone');

            await assertCollection('submissions', [{reflection: REFLECTION, photos: [{width: 40}, {width: 30}]}]);
        });
    });
});
