import {type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {type NotificationToggles} from '../../entities/notificationPrefs';
import {FRIDAY_REMINDER_HOUR} from '../../entities/reminder';
import {formatClockHour} from '../../entities/timeText';
import {RELEASE_HOUR} from '../../entities/week';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';
import {useOfflineCause} from '../../hooks/useOfflineCause';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectNotificationPrefs} from '../../store/notifications/notificationsSlice';
import {writeEnqueued} from '../../store/writeQueue/writeQueueSlice';
import {SwitchRow} from './SwitchRow';

function listToggles(is24HourClock: boolean): {field: keyof NotificationToggles; title: string; subtitle: string}[] {
    const releaseTime = formatClockHour(RELEASE_HOUR, is24HourClock);
    const reminderTime = formatClockHour(FRIDAY_REMINDER_HOUR, is24HourClock);
    return [
        {field: 'saturday_drop', title: 'Saturday drop', subtitle: `The new challenge, at ${releaseTime}`},
        {field: 'friday_reminder', title: 'Friday reminder', subtitle: `At ${reminderTime}, if you haven't cooked yet`},
        {field: 'reactions', title: 'Reactions', subtitle: 'Someone reacts to your post'},
        {field: 'comments', title: 'Comments', subtitle: 'On your post, or after yours'},
        {field: 'group_posts', title: 'Group posts', subtitle: 'Also joins and times to cook together'},
    ];
}

export function NotificationToggleList(): ReactElement {
    const dispatch = useAppDispatch();
    const prefs = useAppSelector(selectNotificationPrefs);
    const offlineCause = useOfflineCause();
    const toggles = listToggles(useIs24HourClock());

    if (prefs === null) {
        return offlineCause === null ? (
            <ListSkeleton rowCount={toggles.length} />
        ) : (
            <ListCard>
                <ListRow
                    title={offlineCause.title}
                    subtitle={`${offlineCause.remedy} to choose what you're sent.`}
                    leading={<IconTile icon={offlineCause.icon} />}
                />
            </ListCard>
        );
    }
    return (
        <ListCard>
            {toggles.map(({field, title, subtitle}) => (
                <SwitchRow
                    key={field}
                    title={title}
                    subtitle={subtitle}
                    isOn={prefs[field]}
                    onChange={isOn => dispatch(writeEnqueued({kind: 'notification_prefs', changes: {[field]: isOn}}))}
                />
            ))}
        </ListCard>
    );
}
