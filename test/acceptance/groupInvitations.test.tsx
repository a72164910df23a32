import {randomUUID} from 'node:crypto';
import {act} from '@testing-library/react-native';
import {buildJoinLink, formatInviteCode} from '../../src/entities/inviteCode';
import {launchApp} from '../support/app';
import {createUser, readDocument, writeDocuments} from '../support/backend';
import {createGroup} from '../support/groups';
import {openGroup, submitInviteCode} from '../support/groupScreens';
import {createPhone} from '../support/phone';
import {findText, pressBarButton, pressButton, typeText, waitForTextRemoval} from '../support/screen';

function launchFromLink(user, inviteCode) {
    const phone = createPhone();
    phone.links.initialUrl = buildJoinLink(inviteCode);
    return launchApp(user, phone);
}

test('a code typed in lower case with a hyphen opens the group without a removal notice', async () => {
    const {inviteCode} = await createGroup();
    const app = await launchApp(await createUser());

    await submitInviteCode(` ${formatInviteCode(inviteCode).toLowerCase().replace(' ', '-')}\n`);

    expect(await findText('2 members')).toBeOnTheScreen();
    expect(app.dialogs.showMessage).not.toHaveBeenCalled();
});

test('the old code matches no group after the owner regenerates it', async () => {
    const {inviteCode, owner} = await createGroup();
    const ownerApp = await launchApp(owner);
    await openGroup();
    await findText(formatInviteCode(inviteCode));
    await pressButton('Regenerate');
    await waitForTextRemoval(formatInviteCode(inviteCode));
    await ownerApp.kill();
    await launchApp(await createUser());

    await submitInviteCode(inviteCode);

    expect(await findText("That code doesn't match a group")).toBeOnTheScreen();
});

test('the code of a group of 100 shows that it is full', async () => {
    const {groupId, inviteCode} = await createGroup();
    await writeDocuments({[`groups/${groupId}`]: {member_count: 100}});
    await launchApp(await createUser());

    await submitInviteCode(inviteCode);

    expect(await findText('This group is full')).toBeOnTheScreen();
});

test('a code after 10 wrong ones shows when to try again', async () => {
    const user = await createUser();
    await writeDocuments({[`join_attempts/${user.id}`]: {failure_times_ms: Array(10).fill(Date.now() - 45 * 60_000)}});
    await launchApp(user);

    await submitInviteCode('ABCD2345');

    expect(await findText("That's 10 wrong codes in an hour. Try again in 15 minutes")).toBeOnTheScreen();
});

test('a link at a cold start names the group and does not join it', async () => {
    const {groupId, inviteCode} = await createGroup();

    await launchFromLink(await createUser(), inviteCode);

    expect(await findText('Saturday Bakers')).toBeOnTheScreen();
    expect((await readDocument(`groups/${groupId}`)).member_count).toBe(1);
});

test('a link opened before the first sign-in leads to the group after it', async () => {
    const {inviteCode} = await createGroup();
    await launchFromLink(null, inviteCode);
    await pressButton('Continue with Google');
    await typeText('Your name', 'Jo');
    await pressButton("Let's cook");

    await pressButton('Join group');

    expect(await findText('2 members')).toBeOnTheScreen();
});

test('a link opens the group for someone who is already in it', async () => {
    const {inviteCode, members} = await createGroup({memberNames: ['Jo']});
    const app = await launchApp(members[0]);

    await act(async () => app.links.incomingUrls.emit(buildJoinLink(inviteCode)));

    expect(await findText('2 members')).toBeOnTheScreen();
});

test('a search by tag finds the group and says whom to ask', async () => {
    const tag = `tag-${randomUUID().slice(0, 8)}`;
    await createGroup({tags: [tag]});
    await launchApp(await createUser());
    await pressBarButton('Groups tab');
    await pressButton(/Find groups by tag/);
    await typeText('Search by tag', `#${tag.toUpperCase()}`);

    await pressButton(`#${tag}`);

    expect(await findText('Ask Maya for the invite code.')).toBeOnTheScreen();
});
