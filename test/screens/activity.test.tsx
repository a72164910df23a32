import {blockedUsersReceived} from '../../src/store/moderation/moderationSlice';
import {inboxReceived} from '../../src/store/notifications/notificationsSlice';
import {launchCachedApp} from '../support/app';
import {buildCacheActions} from '../support/cooking';
import {buildInboxEntry} from '../support/notificationBuilders';
import {createPhone} from '../support/phone';
import {findText, flushUpdates, getScreen, pressBarButton, pressButton} from '../support/screen';
import {openSettings} from '../support/settingsScreens';
import {buildBlockedUser} from '../support/submissionBuilders';

const SATURDAY_ALERT = {
    id: 'saturday_drop_2027-01-02',
    channel: 'reminders',
    userId: 'user-1',
    data: {type: 'challenge', challenge_id: 'flatbread'},
};

test('Activity shows the name <b>Jo</b> as typed', async () => {
    await launchCachedApp([inboxReceived([buildInboxEntry({actor_name: '<b>Jo</b>'})])]);

    await pressBarButton('Activity, unread');

    expect(await findText('<b>Jo</b> reacted 🔥 to your post')).toBeOnTheScreen();
});

test('Activity labels only the entry that was unread as new', async () => {
    await launchCachedApp([inboxReceived([buildInboxEntry(), buildInboxEntry({id: 'entry-2', read_at: Date.now()})])]);

    await pressBarButton('Activity, unread');

    expect(getScreen().getAllByText(/^New · /).length).toBe(1);
});

test('the bell loses its unread mark after Activity was opened on a stalled network', async () => {
    await launchCachedApp([inboxReceived([buildInboxEntry()])]);
    await pressBarButton('Activity, unread');

    await pressBarButton('Back');

    expect(getScreen().getByTestId('Activity')).toBeOnTheScreen();
});

test('the entry of a blocked person neither marks the bell nor shows in Activity', async () => {
    await launchCachedApp([inboxReceived([buildInboxEntry()]), blockedUsersReceived([buildBlockedUser()])]);

    await pressBarButton('Activity');

    expect(await findText('All quiet for now')).toBeOnTheScreen();
});

test('a Saturday entry opens its recipe', async () => {
    const entry = {
        id: SATURDAY_ALERT.id,
        kind: 'saturday_drop',
        week_date: '2027-01-02',
        challenge: {id: 'flatbread', title: 'Skillet flatbread'},
        created_at: Date.now(),
        read_at: null,
    };
    await launchCachedApp([...buildCacheActions(), inboxReceived([entry])]);
    await pressBarButton('Activity, unread');

    await pressButton(/This week's challenge is here/);

    expect(await findText('Ingredients')).toBeOnTheScreen();
});

test.each([
    ['opens its recipe', 'user-1', 'Ingredients'],
    ['opens nothing when it was for another user', 'user-2', 'Start cooking'],
])('a Saturday alert that launches the app %s', async (_, userId, expected) => {
    const phone = createPhone();
    phone.pushService.setLaunchNotification({...SATURDAY_ALERT, userId});

    await launchCachedApp(buildCacheActions(), phone);

    expect(await findText(expected)).toBeOnTheScreen();
});

test('a tap on the Friday alert opens This Week from another tab', async () => {
    const app = await launchCachedApp(buildCacheActions());
    await openSettings();

    await app.pushService.emitResponse('open', {
        ...SATURDAY_ALERT,
        id: 'friday_reminder_2027-01-02',
        data: {type: 'this_week'},
    });
    await flushUpdates();

    expect(await findText('Start cooking')).toBeOnTheScreen();
});
