import {waitFor} from '@testing-library/react-native';
import {launchApp} from '../support/app';
import {createUser} from '../support/backend';
import {resetSharedContent} from '../support/resetSharedContent';
import {findText, getScreen, pressBarButton, pressButton} from '../support/screen';
import {listReflections, writeBlock, writeSubmission} from '../support/submissions';

let user;

beforeEach(async () => {
    await resetSharedContent();
    user = await createUser();
});

function writeNamedSubmission(name, overrides) {
    return writeSubmission({id: name}, {display_name: name, reflection: `By ${name}`, ...overrides});
}

function listPreviewLabels() {
    return getScreen()
        .queryAllByLabelText(/'s dish$/)
        .map(tile => tile.props.accessibilityLabel);
}

test("Recipe opens only the challenge's submissions that the user may see", async () => {
    await writeNamedSubmission('Jo');
    await writeNamedSubmission('Ana', {challenge_id: 'soup'});
    await writeNamedSubmission('Sam', {group_ids: ['other-group']});
    await writeNamedSubmission('Lee', {visibility: 'private'});
    await launchApp(user);
    await pressButton('Start cooking');

    await pressButton(/^How it went for others/);

    await waitFor(() => expect(listReflections()).toEqual(['By Jo']));
});

test("This Week previews the 5 newest submissions, without the user's own and a blocked person's", async () => {
    for (const name of ['Lee', 'Sam', 'Ana', 'Tom', 'Jo']) {
        await writeNamedSubmission(name);
    }
    await writeSubmission(user);
    await writeBlock(user, {id: 'Tom'});

    await launchApp(user);

    await waitFor(() => expect(listPreviewLabels()).toEqual(["Jo's dish", "Ana's dish", "Sam's dish"]));
});

test('the preview gains a new submission when This Week returns', async () => {
    await writeNamedSubmission('Jo');
    await launchApp(user);
    await pressButton("Jo's dish");
    await findText('By Jo');
    await writeNamedSubmission('Ana');

    await pressBarButton('Back');

    await waitFor(() => expect(listPreviewLabels()).toEqual(["Ana's dish", "Jo's dish"]));
});
