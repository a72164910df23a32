import {randomUUID} from 'node:crypto';
import {waitFor} from '@testing-library/react-native';
import {callFunction} from '../../src/services/callable';
import {launchApp} from '../support/app';
import {createUser, readDocument, writeDocuments} from '../support/backend';
import {createGroup} from '../support/groups';
import {openGroup} from '../support/groupScreens';
import {findText, getScreen, pressBarButton, pressButton, typeText, waitForTextRemoval} from '../support/screen';
import {writeBlock} from '../support/submissions';

const DECLINED_MESSAGE = "Your request wasn't accepted. You can still join with a code from the owner";

let group;
let requester;
let tag;

beforeEach(async () => {
    tag = `tag-${randomUUID().slice(0, 8)}`;
    group = await createGroup({tags: [tag]});
    requester = await createUser({profile: {display_name: 'Sam'}});
});

async function launchSearch() {
    await launchApp(requester);
    await pressBarButton('Groups tab');
    await pressBarButton('Find groups by tag');
    await typeText('Search by tag', `#${tag.toUpperCase()}`);
    await pressButton(`#${tag}`);
}

function answerRequest(is_approved) {
    const answer = {group_id: group.groupId, user_id: requester.id, is_approved};
    return callFunction(group.owner.firebase, 'answerJoinRequest', answer);
}

function fillGroup() {
    return writeDocuments({[`groups/${group.groupId}`]: {member_count: 100}});
}

describe('after Ask to join', () => {
    beforeEach(async () => {
        await launchSearch();
        await pressButton('Ask to join');
        await findText('Waiting for the owner');
    });

    test('an approval turns the pending request on the Groups tab into the group', async () => {
        await pressBarButton('Back');
        await findText('You asked to join');

        await answerRequest(true);

        await waitForTextRemoval('You asked to join');
        expect(await findText('Be the first to cook this week')).toBeOnTheScreen();
    });

    test('a declined requester is offered no second request', async () => {
        await answerRequest(false);

        await findText(DECLINED_MESSAGE);
        expect(getScreen().queryByText('Ask to join')).toBeNull();
    });

    test('Withdraw deletes the request', async () => {
        await pressButton('Withdraw');

        await findText('Ask to join');
        expect(await readDocument(`groups/${group.groupId}/join_requests/${requester.id}`)).toBeUndefined();
    });
});

test('a full group says so in place of Ask to join', async () => {
    await fillGroup();

    await launchSearch();

    await findText('This group is full');
    expect(getScreen().queryByText('Ask to join')).toBeNull();
});

test('the request of someone whom the owner has blocked is refused', async () => {
    await writeBlock(group.owner, requester);
    await launchSearch();

    await pressButton('Ask to join');

    expect(await findText(DECLINED_MESSAGE)).toBeOnTheScreen();
});

describe('an owner who reviews a request', () => {
    let app;

    beforeEach(async () => {
        await callFunction(requester.firebase, 'requestToJoinGroup', {group_id: group.groupId});
        app = await launchApp(group.owner);
        await openGroup();
        await pressButton(/Sam asks to join/);
    });

    test.each([
        ['Approve Sam', '2 members'],
        ['Decline Sam', '1 member'],
    ])('presses %s, and the group has %s', async (buttonName, expectedText) => {
        await pressButton(buttonName);

        await pressButton('Go to the group');

        expect(await findText(`${expectedText} · #${tag}`)).toBeOnTheScreen();
    });

    test('is told when the group has filled meanwhile', async () => {
        await fillGroup();

        await pressButton('Approve Sam');

        await waitFor(() => expect(app.dialogs.showMessage.mock.lastCall[0].message).toBe('This group is full'));
    });
});
