import fc from 'fast-check';
import {Settings} from 'luxon';
import {DEFAULT_NOTIFICATION_TOGGLES} from '../../../src/entities/notificationPrefs';
import {
    buildFridayReminder,
    getDueReminder,
    listLocalReminders,
    updateReminderSchedule,
} from '../../../src/entities/reminder';
import {DAY_MS, getUtcOffsetMinutes} from '../../../src/entities/time';
import {buildChallenge} from '../../support/builders';

function buildStreak(current_streak, last_streak_week) {
    return {current_streak, best_streak: 5, last_streak_week};
}

function buildState(overrides = {}) {
    return {
        toggles: DEFAULT_NOTIFICATION_TOGGLES,
        streak: buildStreak(0, null),
        challenges: [],
        upcoming_week_dates: ['2027-01-09', '2027-03-13', '2027-03-20', '2027-04-03'],
        ...overrides,
    };
}

afterEach(() => {
    Settings.defaultZone = 'system';
});

test.each([
    ['saturday_drop', '2027-01-09T08:00+14:00', '2027-01-09', 840],
    ['saturday_drop', '2027-01-09T08:14+05:45', '2027-01-09', 345],
    ['saturday_drop', '2027-01-09T08:00Z', '2027-01-09', 0],
    ['saturday_drop', '2027-01-09T08:00-12:00', '2027-01-09', -720],
    ['friday_reminder', '2027-01-08T18:00+14:00', '2027-01-02', 840],
    ['friday_reminder', '2027-01-08T18:00-12:00', '2027-01-02', -720],
])('getDueReminder finds %s at %s due for week %s and offset %d', (kind, time, week_date, utc_offset_minutes) => {
    expect(getDueReminder(kind, Date.parse(time))).toEqual({week_date, utc_offset_minutes});
});

test.each([
    ['saturday_drop', '2027-01-09T07:59+14:00'],
    ['saturday_drop', '2027-01-09T08:15-12:00'],
    ['friday_reminder', '2027-01-05T18:00Z'],
])('getDueReminder returns null for %s at %s', (kind, time) => {
    expect(getDueReminder(kind, Date.parse(time))).toBeNull();
});

test.each([
    ['as the last week', buildStreak(3, '2027-01-02')],
    ['before a week counted in another zone', buildStreak(2, '2027-01-09')],
])('buildFridayReminder returns null for a week counted %s', (_, streak) => {
    expect(buildFridayReminder(streak, '2027-01-02')).toBeNull();
});

test.each([
    [3, '2026-12-26'],
    [0, '2026-12-19'],
])('buildFridayReminder reports a streak of %d when the last counted week is %s', (expected, lastWeek) => {
    expect(buildFridayReminder(buildStreak(3, lastWeek), '2027-01-02').current_streak).toBe(expected);
});

test.each([
    ['Pacific/Auckland', 'saturday_drop_2027-01-09', '2027-01-08T19:00Z', '2027-01-05'],
    ['Pacific/Auckland', 'friday_reminder_2027-04-03', '2027-04-09T06:00Z', '2027-04-01'],
    ['Asia/Kathmandu', 'saturday_drop_2027-01-09', '2027-01-09T02:15Z', '2027-01-05'],
    ['America/Los_Angeles', 'saturday_drop_2027-03-13', '2027-03-13T16:00Z', '2027-03-10'],
    ['America/Los_Angeles', 'friday_reminder_2027-03-13', '2027-03-20T01:00Z', '2027-03-10'],
    ['America/Los_Angeles', 'saturday_drop_2027-03-20', '2027-03-20T15:00Z', '2027-03-10'],
])('listLocalReminders in %s schedules %s at %s', (zone, id, expectedTime, currentDate) => {
    Settings.defaultZone = zone;

    const reminders = listLocalReminders(buildState(), Date.parse(currentDate));

    expect(reminders.find(reminder => reminder.id === id).fires_at_ms).toBe(Date.parse(expectedTime));
});

describe('listLocalReminders on Friday 8 January at 19:00', () => {
    function listReminders(overrides) {
        Settings.defaultZone = 'utc';
        return listLocalReminders(buildState(overrides), Date.parse('2027-01-08T19:00Z'));
    }

    test('omits past times and Saturdays with no challenge', () => {
        expect(listReminders().map(({id}) => id)).toEqual([
            'saturday_drop_2027-01-09',
            'friday_reminder_2027-01-09',
            'friday_reminder_2027-01-16',
            'friday_reminder_2027-01-23',
        ]);
    });

    test.each([
        [[], []],
        [['2027-01-23'], ['saturday_drop_2027-01-23', 'friday_reminder_2027-01-23']],
    ])('omits the weeks before the first challenge of %j', (upcoming_week_dates, expectedIds) => {
        expect(listReminders({upcoming_week_dates}).map(({id}) => id)).toEqual(expectedIds);
    });

    test('omits a kind whose toggle is off', () => {
        const toggles = {...DEFAULT_NOTIFICATION_TOGGLES, friday_reminder: false};

        expect(listReminders({toggles}).map(({id}) => id)).toEqual(['saturday_drop_2027-01-09']);
    });

    test('names a challenge that the server has released', () => {
        const [reminder] = listReminders({challenges: [buildChallenge({week_date: '2027-01-09'})]});

        expect(reminder.content.challenge).toEqual({id: 'flatbread', title: 'Skillet flatbread'});
    });
});

test('getDueReminder agrees with listLocalReminders on every time, week and offset', () => {
    const zones = fc.constantFrom('Pacific/Auckland', 'Pacific/Chatham', 'Asia/Kathmandu', 'America/Los_Angeles');
    const times = fc.integer({min: Date.UTC(2027, 0, 1), max: Date.UTC(2028, 0, 1)});

    fc.assert(
        fc.property(zones, times, (zone, nowMs) => {
            Settings.defaultZone = zone;
            for (const {content, fires_at_ms} of listLocalReminders(buildState(), nowMs)) {
                expect(getDueReminder(content.kind, fires_at_ms)).toEqual({
                    week_date: content.week_date,
                    utc_offset_minutes: getUtcOffsetMinutes(fires_at_ms),
                });
            }
        }),
    );
});

test('updateReminderSchedule never schedules a reminder that has fired, on any journey', () => {
    const zones = fc.constantFrom('Pacific/Kiritimati', 'Pacific/Auckland', 'Asia/Kathmandu', 'Pacific/Pago_Pago');
    const stays = fc.array(fc.tuple(zones, fc.integer({min: 1, max: DAY_MS})), {minLength: 5, maxLength: 12});

    fc.assert(
        fc.property(stays, journey => {
            const firedIds = [];
            let schedule = [];
            let nowMs = Date.parse('2027-01-07T12:00Z');
            for (const [zone, durationMs] of journey) {
                Settings.defaultZone = zone;
                schedule = updateReminderSchedule(schedule, buildState(), nowMs);
                const pendingReminders = schedule.filter(({fires_at_ms}) => fires_at_ms > nowMs);
                nowMs += durationMs;
                firedIds.push(...pendingReminders.filter(({fires_at_ms}) => fires_at_ms <= nowMs).map(({id}) => id));
            }
            expect(firedIds).toEqual([...new Set(firedIds)]);
        }),
    );
});

test('updateReminderSchedule drops a reminder 2 days after it fired', () => {
    const schedule = [{id: 'saturday_drop_2027-01-02', fires_at_ms: Date.parse('2027-01-02T08:00Z')}];

    const nextSchedule = updateReminderSchedule(schedule, buildState(), Date.parse('2027-01-04T08:00Z'));

    expect(nextSchedule.map(({id}) => id)).not.toContain('saturday_drop_2027-01-02');
});
