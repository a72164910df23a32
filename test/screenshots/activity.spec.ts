import {DAY_MS, HOUR_MS} from '../../src/entities/time';
import {createUser, writeDocuments} from '../browser/support/backend';
import {captureScreen} from '../browser/support/captureScreen';
import {expect, test} from '../browser/support/fixtures';
import {buildInboxDocuments, buildInboxEntry} from '../support/notificationBuilders';

function buildEntries(nowMs) {
    const groupFields = {group_id: 'group-2', group_name: 'Bread Heads', created_at: nowMs - 3 * HOUR_MS};
    return [
        buildInboxEntry(),
        buildInboxEntry({
            id: 'comment',
            kind: 'comment',
            actor_id: 'user-3',
            actor_name: '<b>Jo</b>',
            comment_id: 'comment-1',
            comment_body: 'Those blisters! Did you rest the dough overnight, or is it all down to the cast iron?',
            created_at: nowMs - 2 * HOUR_MS,
        }),
        buildInboxEntry({
            id: 'group-post',
            kind: 'group_post',
            actor_id: 'user-4',
            actor_name: 'Wilhelmina Featherstonehaugh-X',
            group_id: 'group-1',
            group_name: 'The Featherstonehaugh Family Supper Club',
            created_at: nowMs - DAY_MS,
            read_at: nowMs,
        }),
        ...['join_request', 'join_approved', 'member_joined'].map(kind =>
            buildInboxEntry({...groupFields, id: kind, kind}),
        ),
        buildInboxEntry({
            ...groupFields,
            id: 'reply',
            kind: 'reply',
            comment_id: 'comment-2',
            comment_body: 'Overnight.',
        }),
        buildInboxEntry({
            ...groupFields,
            id: 'cook-time',
            kind: 'cook_time',
            cook_at_ms: nowMs + DAY_MS,
            cook_time_revision: 1,
            is_change: false,
        }),
        {
            id: 'saturday',
            kind: 'saturday_drop',
            week_date: '2027-01-02',
            challenge: {id: 'flatbread', title: 'Skillet flatbread'},
            created_at: nowMs - 5 * DAY_MS,
            read_at: nowMs,
        },
        {
            id: 'friday',
            kind: 'friday_reminder',
            week_date: '2026-12-26',
            current_streak: 3,
            created_at: nowMs - 6 * DAY_MS,
            read_at: nowMs,
        },
    ];
}

test('Activity with no entry, then with each kind', async ({openApp}) => {
    const user = await createUser();
    const app = await openApp(user);
    await app.pressButton('Activity');
    await expect(app.screen.getByText('All quiet for now')).toBeVisible();
    await captureScreen(app.page, 'activity-empty');
    await app.pressButton('Back to This Week');
    await writeDocuments(buildInboxDocuments(user.id, buildEntries(Date.now())));
    await expect(app.screen.getByRole('button', {name: 'Activity, unread'})).toBeVisible();
    await captureScreen(app.page, 'activity-bell');
    await app.pressButton('Activity, unread');
    await expect(app.screen.getByText('<b>Jo</b> commented on your post')).toBeVisible();
    await captureScreen(app.page, 'activity');
});

test('Activity before the inbox has reached the phone', async ({openApp}) => {
    const user = await createUser();
    const app = await openApp(user);
    await app.pressButton('Activity');
    await expect(app.screen.getByText('All quiet for now')).toBeVisible();
    await app.setOffline(true);
    await app.page.addInitScript(key => localStorage.removeItem(key), `users/${user.id}/notifications`);
    await app.launch();
    await app.pressButton('Activity');
    await expect(app.screen.getByText('Go online to see your activity.')).toBeVisible();
    await captureScreen(app.page, 'activity-offline');
});

test('the permission offer after sign-in', async ({openApp}) => {
    const app = await openApp(await createUser(), {settings: {notifications: 'requestable'}});

    await expect(app.alert).toContainText('Turn on notifications?');
    await captureScreen(app.page, 'notification-permission-offer');
});
