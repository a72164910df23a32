import {randomUUID} from 'node:crypto';
import {waitFor} from '@testing-library/react-native';
import {DAY_MS} from '../../src/entities/time';
import {launchApp} from '../support/app';
import {assertCollection, assertDocument} from '../support/assertions';
import {createUser, writeDocuments, writeEntities} from '../support/backend';
import {buildCompletedCook, buildUserDocuments} from '../support/builders';
import {createGroup} from '../support/groups';
import {resetSharedContent} from '../support/resetSharedContent';
import {
    findLabel,
    findText,
    getList,
    getScreen,
    pressBarButton,
    pressButton,
    scrollToEnd,
    typeText,
} from '../support/screen';
import {fillSubmitForm, launchFeed, REFLECTION, writeBlock, writeSubmission} from '../support/submissions';

beforeEach(resetSharedContent);

async function launchProfile(user) {
    const app = await launchApp(user);
    await pressBarButton('Profile tab');
    return app;
}

function listTileLabels() {
    return getScreen()
        .queryAllByLabelText(/^Skillet flatbread, /)
        .map(tile => tile.props.accessibilityLabel);
}

describe('of a public, a group and a private submission', () => {
    let author;

    beforeEach(async () => {
        const {groupId, owner} = await createGroup();
        author = owner;
        await writeSubmission(author);
        await writeSubmission(author, {group_ids: [groupId]});
        await writeSubmission(author, {visibility: 'private', reflection: 'Less salt next time.'});
    });

    test("the author's own grid shows all", async () => {
        await launchProfile(author);

        await waitFor(() =>
            expect(listTileLabels()).toEqual([
                'Skillet flatbread, Only you',
                'Skillet flatbread, Saturday Bakers',
                'Skillet flatbread, Everyone',
            ]),
        );
    });

    test('the public profile shows an outsider only the public one', async () => {
        await launchFeed(await createUser());

        await pressButton(/Maya/, 'link');

        await waitFor(() => expect(listTileLabels()).toEqual(['Skillet flatbread, Everyone']));
    });
});

async function writeCook(user, ageMs) {
    const timeMs = Date.now() - ageMs;
    const cook = buildCompletedCook({id: randomUUID(), user_id: user.id, completed_at: timeMs, updated_at: timeMs});
    await writeEntities('cooks', [cook]);
    return cook;
}

describe('after an older cook was posted later than a newer one', () => {
    let app;

    beforeEach(async () => {
        const user = await createUser();
        await writeSubmission(user, {
            id: (await writeCook(user, 40 * DAY_MS)).id,
            reflection: 'Newer',
            visibility: 'private',
        });
        await writeSubmission(user, {id: (await writeCook(user, 50 * DAY_MS)).id, reflection: 'Older'});
        app = await launchApp(user);
        await pressButton('Start cooking');
    });

    test("Recipe shows the newer cook's reflection", async () => {
        expect(await findText('Newer')).toBeOnTheScreen();
    });

    test('Recipe still shows it after an offline launch', async () => {
        await findText('Newer');
        app.networkMonitor.setMode('offline');

        await app.relaunch();
        await pressButton('Start cooking');

        expect(await findText('Newer')).toBeOnTheScreen();
    });
});

test('the profile counts three cooks of another phone after a restart', async () => {
    const user = await createUser();
    const app = await launchProfile(user);
    await findLabel('Dishes cooked: 0');
    await Promise.all([0, DAY_MS, 40 * DAY_MS].map(ageMs => writeCook(user, ageMs)));

    await app.relaunch();
    await pressBarButton('Profile tab');

    expect(await findLabel('Dishes cooked: 3')).toBeOnTheScreen();
});

describe('the history after an offline launch', () => {
    beforeEach(async () => {
        const user = await createUser();
        await writeCook(user, 0);
        await writeSubmission(user, {id: (await writeCook(user, DAY_MS)).id});
        const app = await launchProfile(user);
        await pressButton('Cooking history');
        await findText('Posted');
        await findText('Not posted');
        app.networkMonitor.setMode('offline');
        await app.relaunch();
        await pressBarButton('Profile tab');
        await pressButton('Cooking history');
    });

    test('opens a posted cook', async () => {
        await pressButton(/Posted/);

        expect(await waitFor(() => getScreen().getByRole('link', {name: /Maya/}))).toBeOnTheScreen();
    });

    test('offers Post for the other', async () => {
        await pressButton('Post Skillet flatbread');

        expect(await findText('How did it go?')).toBeOnTheScreen();
    });
});

test('the history that was opened offline loads after a reconnect', async () => {
    const user = await createUser();
    await writeCook(user, 40 * DAY_MS);
    const app = await launchProfile(user);
    app.networkMonitor.setMode('offline');
    await pressButton('Cooking history');
    await findText('This needs a connection');

    app.networkMonitor.setMode('online');

    expect(await findText('Not posted')).toBeOnTheScreen();
});

test('a profile that was opened offline loads after a reconnect', async () => {
    await writeSubmission(await createUser());
    const app = await launchFeed(await createUser());
    await findText(REFLECTION);
    app.networkMonitor.setMode('offline');
    await pressButton(/Maya/, 'link');
    await findText('This needs a connection');

    app.networkMonitor.setMode('online');

    await waitFor(() => expect(listTileLabels()).toEqual(['Skillet flatbread, Everyone']));
});

test('a cook that another phone finished is posted from the history', async () => {
    const user = await createUser();
    const cook = buildCompletedCook({id: randomUUID(), user_id: user.id});
    await writeEntities('cooks', [cook]);
    const app = await launchApp(user);
    await pressBarButton('Profile tab');
    await pressButton('Cooking history');

    await pressButton('Post Skillet flatbread');
    await fillSubmitForm(app);
    await pressButton('Post');

    await assertCollection('submissions', [{id: cook.id}]);
});

test('the typed tag "Crème brûlée" is followed as creme-brulee', async () => {
    const user = await createUser();
    await launchProfile(user);
    await pressButton('Follow some tags');

    await typeText('Tags you follow', 'Crème brûlée');
    await pressButton('Done');

    await assertDocument(`profiles/${user.id}`, {followed_tags: ['creme-brulee']});
});

test('"Find people by tag" lists the followers of a tag, except a blocked one', async () => {
    const tag = randomUUID().slice(0, 8);
    const user = await createUser();
    const blockedUser = await createUser({profile: {display_name: 'Tom', followed_tags: [tag]}});
    await createUser({profile: {display_name: 'Jo', followed_tags: [tag]}});
    await writeBlock(user, blockedUser);
    await launchProfile(user);
    await pressButton('Find people by tag');

    await typeText('Search by tag', tag);
    await pressButton(`#${tag}`);

    await findText('Jo');
    expect(getScreen().queryByText('Tom')).toBeNull();
});

async function searchFollowers(tag, profiles) {
    const documentSets = profiles.map(profile => buildUserDocuments(randomUUID(), {profile}));
    await writeDocuments(Object.assign({}, ...documentSets));
    await launchProfile(await createUser());
    await pressButton('Find people by tag');
    await typeText('Search by tag', tag);
    await pressButton(`#${tag}`);
}

test('"Find people by tag" ignores case and accents, across pages', async () => {
    const tag = randomUUID().slice(0, 8);
    const expectedNames = ['aaron', ...Array(29).fill('Bea'), 'Émile', 'Zoe'];
    await searchFollowers(
        tag,
        expectedNames.map(display_name => ({display_name, followed_tags: [tag]})),
    );
    await findText('aaron');

    scrollToEnd();

    await waitFor(() => expect(getList().props.data.map(profile => profile.display_name)).toEqual(expectedNames));
});

test('"Find people by tag" shows the searched tag of someone who follows it as their fifth', async () => {
    const tag = randomUUID().slice(0, 8);

    await searchFollowers(tag, [{followed_tags: ['rice', 'soup', 'fish', 'eggs', tag]}]);

    expect(await findText(`#${tag} #rice #soup +2`)).toBeOnTheScreen();
});
