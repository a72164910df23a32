import {act, fireEvent} from '@testing-library/react-native';
import {HOUR_MS} from '../../src/entities/time';
import {groupReceived} from '../../src/store/groups/groupsSlice';
import {blockedUsersReceived} from '../../src/store/moderation/moderationSlice';
import {notificationPrefsReceived} from '../../src/store/notifications/notificationsSlice';
import {accountReceived} from '../../src/store/user/userSlice';
import {launchCachedApp} from '../support/app';
import {buildAccount, buildNotificationPrefs} from '../support/builders';
import {buildGroup} from '../support/groupBuilders';
import {createPhone} from '../support/phone';
import {findText, flushUpdates, getScreen, pressBarButton, pressButton, typeText} from '../support/screen';
import {getSwitch, openSettings, setSwitch} from '../support/settingsScreens';
import {buildBlockedUser} from '../support/submissionBuilders';

async function launchSettings(actions = [], phone = createPhone()) {
    const app = await launchCachedApp([notificationPrefsReceived(buildNotificationPrefs()), ...actions], phone);
    await openSettings();
    return app;
}

test('a notification toggle turned off on a stalled network is off after a relaunch', async () => {
    const app = await launchSettings();
    await setSwitch('Comments', false);

    await app.relaunch();
    await openSettings();

    expect(getSwitch('Comments')).not.toBeChecked();
});

test('a tap on the label of a switch toggles it', async () => {
    await launchSettings();

    fireEvent.press(await findText('Show me in cook-along'));

    expect(getSwitch('Show me in cook-along')).not.toBeChecked();
});

describe('while the notification permission is blocked', () => {
    let app;

    beforeEach(async () => {
        const phone = createPhone();
        phone.permissions.statuses.notifications = 'blocked';
        app = await launchSettings([], phone);
    });

    test('"Turn on notifications" opens the system settings', async () => {
        await pressButton('Turn on notifications');

        expect(app.permissions.openSettings).toHaveBeenCalledTimes(1);
    });

    test('Settings shows the permission that was granted in the system settings', async () => {
        act(() => app.appLifecycle.setForeground(false));
        app.permissions.statuses.notifications = 'granted';
        act(() => app.appLifecycle.setForeground(true));

        expect(await findText('Allowed on this phone')).toBeOnTheScreen();
    });
});

describe('the name form', () => {
    beforeEach(async () => {
        await launchSettings();
        await pressButton(/Change your name/);
    });

    test.each([
        ['  Maya \n Lin ', 'Maya Lin'],
        ['   ', 'Your name needs 2–30 characters'],
    ])('shows for the saved text %j "%s"', async (text, expected) => {
        await typeText('Your name', text);

        await pressButton('Save');

        expect(await findText(expected)).toBeOnTheScreen();
    });

    test('keeps unsaved text after Back', async () => {
        await typeText('Your name', 'Maya Lin');
        await pressBarButton('Back');

        await pressButton(/Change your name/);

        expect(getScreen().getByLabelText('Your name')).toHaveDisplayValue('Maya Lin');
    });
});

test('the name form names the daily limit and keeps the text', async () => {
    await launchSettings([accountReceived(buildAccount({limited_until: {rename: Date.now() + 3 * HOUR_MS}}))]);
    await pressButton(/Change your name/);
    await typeText('Your name', 'Maya Lin');

    await pressButton('Save');

    expect(await findText('You can change your name 10 times a day. Try again in 3 hours.')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Your name')).toHaveDisplayValue('Maya Lin');
});

test('Unblock removes the person from Blocked people', async () => {
    await launchSettings([blockedUsersReceived([buildBlockedUser()])]);
    await pressButton(/Blocked people/);

    await pressButton('Unblock Tom');

    expect(await findText("You haven't blocked anyone")).toBeOnTheScreen();
});

test('"Contact us" in the guidelines starts an email to the configured address', async () => {
    const app = await launchSettings();
    await pressButton(/Community guidelines/);

    await pressButton(/Contact us/);

    expect(app.links.openUrl).toHaveBeenCalledWith('mailto:hello@sauteday.example');
});

test('"Contact us" copies the address on a phone with no mail app', async () => {
    const app = await launchSettings();
    app.links.openUrl.mockRejectedValue(new Error('No app opens the URL'));

    await pressButton(/Contact us/);

    expect(app.clipboard.copyText).toHaveBeenCalledWith('hello@sauteday.example');
});

test.each([
    [1, "Will be deleted: you're its only member"],
    [3, 'Passes to its longest-standing member'],
])('Delete account says of an owned group of %d "%s"', async (member_count, expected) => {
    await launchSettings([
        accountReceived(buildAccount({group_ids: ['group-1']})),
        groupReceived(buildGroup({member_count})),
    ]);

    await pressButton('Delete account');

    expect(await findText(expected)).toBeOnTheScreen();
});

test('"Delete my account" is disabled offline', async () => {
    const app = await launchSettings();
    await pressButton('Delete account');

    act(() => app.networkMonitor.setMode('offline'));
    await flushUpdates();

    expect(getScreen().getByRole('button', {name: 'Delete my account'})).toBeDisabled();
});
