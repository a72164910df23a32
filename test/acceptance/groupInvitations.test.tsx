import {act, waitFor} from '@testing-library/react-native';
import {formatInviteCode} from '../../src/entities/inviteCode';
import {launchApp} from '../support/app';
import {createUser, readDocument, replaceChallenges, writeDocuments} from '../support/backend';
import {registerCleanup} from '../support/cleanup';
import {buildWeeklyChallenge, startCooking} from '../support/cooking';
import {createGroup} from '../support/groups';
import {openGroup, submitInviteCode} from '../support/groupScreens';
import {createPhone} from '../support/phone';
import {findText, getScreen, pressBarButton, pressButton, typeText, waitForTextRemoval} from '../support/screen';

function launchFromLink(user, inviteCode) {
    const phone = createPhone();
    phone.links.initialUrl = `sauteday://join/${inviteCode}`;
    return launchApp(user, phone);
}

function openLink(app, inviteCode) {
    return act(async () => app.links.incomingUrls.emit(`sauteday://join/${inviteCode}`));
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
    await pressButton('Invite');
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
    await findText('Your invitation opens next.');
    await pressButton("Let's cook");

    await pressButton('Join group');

    expect(await findText('2 members')).toBeOnTheScreen();
});

test('a link opens the group for someone who is already in it', async () => {
    const {inviteCode, members} = await createGroup({memberNames: ['Jo']});
    const app = await launchApp(members[0]);

    await openLink(app, inviteCode);

    expect(await findText('2 members')).toBeOnTheScreen();
});

test('Back from a group that was joined while cooking returns to the step', async () => {
    const {inviteCode} = await createGroup();
    await replaceChallenges([buildWeeklyChallenge()]);
    const app = await launchApp(await createUser());
    await startCooking();
    await openLink(app, inviteCode);
    await pressButton('Join group');
    await findText('2 members');

    await pressBarButton('Back');

    expect(getScreen().getByRole('button', {name: 'Next'})).toBeOnTheScreen();
});

test('a link with a replaced code is sent once, however often the user switches away and back', async () => {
    const {inviteCode} = await createGroup();
    const fetchSpy = jest.spyOn(global, 'fetch');
    registerCleanup(() => fetchSpy.mockRestore());
    const app = await launchFromLink(await createUser(), 'ABCD2345');
    await findText("That code doesn't match a group");

    for (let switchCount = 0; switchCount < 9; switchCount++) {
        await act(async () => app.appLifecycle.setForeground(false));
        await act(async () => app.appLifecycle.setForeground(true));
    }
    await openLink(app, inviteCode);

    expect(await findText('Saturday Bakers')).toBeOnTheScreen();
    expect(fetchSpy.mock.calls.filter(([, options]) => options.body.includes('ABCD2345')).length).toBe(1);
});

describe('a new user without an invitation', () => {
    async function submitProfile(codeText) {
        await launchApp(null);
        await pressButton('Continue with Google');
        await typeText('Your name', 'Jo');
        await typeText('Have an invite code?', codeText);
        await pressButton("Let's cook");
    }

    test('is taken to the invitation of the code that they type', async () => {
        const {inviteCode} = await createGroup();

        await submitProfile(inviteCode.toLowerCase());

        expect(await findText("You're invited to cook with")).toBeOnTheScreen();
    });

    test('is told the rule for codes when theirs is malformed', async () => {
        await submitProfile('K7QM');

        expect(await findText('A code has 8 letters and numbers, with no O, I, 0 or 1')).toBeOnTheScreen();
    });
});

test('the notification prompt waits until the invitation has closed', async () => {
    const {inviteCode} = await createGroup();
    const app = await launchFromLink(null, inviteCode);
    app.permissions.statuses.notifications = 'requestable';
    await pressButton('Continue with Google');
    await typeText('Your name', 'Jo');
    await pressButton("Let's cook");
    await findText('Saturday Bakers');
    expect(app.dialogs.requestConfirmation).not.toHaveBeenCalled();

    await pressButton('Not now');

    await waitFor(() => expect(app.dialogs.requestConfirmation.mock.lastCall[0].title).toBe('Turn on notifications?'));
});
