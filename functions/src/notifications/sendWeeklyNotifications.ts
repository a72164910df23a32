import {type Firestore} from 'firebase-admin/firestore';
import {onSchedule, type ScheduleFunction} from 'firebase-functions/scheduler';
import {parseDocument} from '../../../src/entities/document';
import {type ReminderContent, TOGGLE_BY_KIND} from '../../../src/entities/notification';
import {type NotificationPrefs, notificationPrefsSchema} from '../../../src/entities/notificationPrefs';
import {
    buildFridayReminder,
    type DueReminder,
    getDueReminder,
    getReminderId,
    REMINDER_INTERVAL_MINUTES,
    type ReminderKind,
} from '../../../src/entities/reminder';
import {streakSchema} from '../../../src/entities/streak';
import {parseChallengeDocument} from '../challenges/parseChallengeDocument';
import {readPages} from '../common/paging';
import {type PushMessage, type PushSender} from './PushSender';
import {sendMessages} from './sendMessages';

/** A cron expression aligns the runs with the quarter hours. A retry keeps the `scheduleTime` of the failed run. */
const SCHEDULE_OPTIONS = {
    schedule: `*/${REMINDER_INTERVAL_MINUTES} * * * *`,
    timeZone: 'Etc/UTC',
    timeoutSeconds: 540,
    retryCount: 3,
};

function buildMessage(prefs: NotificationPrefs, content: ReminderContent, timeMs: number): PushMessage {
    return {
        recipientId: prefs.id,
        pushToken: prefs.push_token,
        notification: {...content, id: getReminderId(content), created_at: timeMs, read_at: null},
    };
}

async function* readRecipientPages(
    firestore: Firestore,
    kind: ReminderKind,
    dueReminder: DueReminder,
): AsyncGenerator<NotificationPrefs[]> {
    const query = firestore
        .collection('notification_prefs')
        .where('utc_offset_minutes', '==', dueReminder.utc_offset_minutes)
        .where(TOGGLE_BY_KIND[kind], '==', true);
    for await (const snapshots of readPages(query)) {
        yield snapshots.map(snapshot => parseDocument(notificationPrefsSchema, snapshot));
    }
}

async function* buildSaturdayPages(firestore: Firestore, timeMs: number): AsyncGenerator<PushMessage[]> {
    const dueReminder = getDueReminder('saturday_drop', timeMs);
    if (dueReminder === null) {
        return;
    }
    const {docs} = await firestore.collection('challenges').where('week_date', '==', dueReminder.week_date).get();
    const [challenge] = docs.map(parseChallengeDocument);
    if (!challenge || challenge.release_at > timeMs) {
        return;
    }
    const {id, title, week_date} = challenge;
    const content: ReminderContent = {kind: 'saturday_drop', week_date, challenge: {id, title}};
    for await (const recipients of readRecipientPages(firestore, 'saturday_drop', dueReminder)) {
        yield recipients.map(prefs => buildMessage(prefs, content, timeMs));
    }
}

async function* buildFridayPages(firestore: Firestore, timeMs: number): AsyncGenerator<PushMessage[]> {
    const dueReminder = getDueReminder('friday_reminder', timeMs);
    if (dueReminder === null) {
        return;
    }
    // Before the week of the first challenge, there is nothing to cook.
    const challenges = await firestore
        .collection('challenges')
        .where('week_date', '<=', dueReminder.week_date)
        .limit(1)
        .get();
    if (challenges.empty) {
        return;
    }
    for await (const recipients of readRecipientPages(firestore, 'friday_reminder', dueReminder)) {
        const profiles = await firestore.getAll(...recipients.map(({id}) => firestore.doc(`profiles/${id}`)));
        yield recipients.flatMap((prefs, index) => {
            const profile = profiles[index];
            if (!profile?.exists) {
                return [];
            }
            const content = buildFridayReminder(parseDocument(streakSchema, profile), dueReminder.week_date);
            return content === null ? [] : [buildMessage(prefs, content, timeMs)];
        });
    }
}

async function* buildMessagePages(firestore: Firestore, timeMs: number): AsyncGenerator<PushMessage[]> {
    yield* buildSaturdayPages(firestore, timeMs);
    yield* buildFridayPages(firestore, timeMs);
}

/** Sends the Saturday drop and the Friday reminder to the users whose `utc_offset_minutes` makes them due. */
export function defineSendWeeklyNotifications(firestore: Firestore, pushSender: PushSender): ScheduleFunction {
    return onSchedule(SCHEDULE_OPTIONS, event =>
        sendMessages(pushSender, buildMessagePages(firestore, Date.parse(event.scheduleTime))),
    );
}
