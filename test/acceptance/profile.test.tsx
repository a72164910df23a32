import {randomUUID} from 'node:crypto';
import {waitFor} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {assertCollection, assertDocument} from '../support/assertions';
import {createUser, writeEntities} from '../support/backend';
import {buildCompletedCook} from '../support/builders';
import {createGroup} from '../support/groups';
import {fillSubmitForm, launchFeed, writeBlock, writePost} from '../support/posting';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';

beforeEach(resetSharedContent);

async function launchProfile(user) {
    await launchApp(user);
    await pressBarButton('Profile tab');
}

function listTileLabels() {
    return getScreen()
        .getAllByLabelText(/^Skillet flatbread, /)
        .map(tile => tile.props.accessibilityLabel);
}

describe('of a public, a group and a private post', () => {
    let author;

    beforeEach(async () => {
        const {groupId, owner} = await createGroup();
        author = owner;
        await writePost(author);
        await writePost(author, {group_ids: [groupId]});
        await writePost(author, {visibility: 'private', reflection: 'Less salt next time.'});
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

    test('Recipe shows the author the latest reflection', async () => {
        await launchApp(author);

        await pressButton('Start cooking');

        expect(await findText('Less salt next time.')).toBeOnTheScreen();
    });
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
