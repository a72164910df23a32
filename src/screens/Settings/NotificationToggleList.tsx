import {type ReactElement} from 'react';
import {IconTile} from '../../components/IconTile';
import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ListSkeleton} from '../../components/ListSkeleton';
import {type NotificationToggles} from '../../entities/notificationPrefs';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {selectIsOnline} from '../../store/connection/connectionSlice';
import {selectNotificationPrefs} from '../../store/notifications/notificationsSlice';
import {writeEnqueued} from '../../store/writeQueue/writeQueueSlice';
import {SwitchRow} from './SwitchRow';

const TOGGLES: {field: keyof NotificationToggles; title: string; subtitle: string}[] = [
    {field: 'saturday_drop', title: 'Saturday drop', subtitle: 'The new challenge, at 8 am'},
    {field: 'friday_reminder', title: 'Friday reminder', subtitle: "At 6 pm, if you haven't cooked yet"},
    {field: 'reactions', title: 'Reactions', subtitle: 'Someone reacts to your post'},
    {field: 'comments', title: 'Comments', subtitle: 'On your post, or after yours'},
    {field: 'group_posts', title: 'Group posts', subtitle: 'Also joins and times to cook together'},
];

export function NotificationToggleList(): ReactElement {
    const dispatch = useAppDispatch();
    const prefs = useAppSelector(selectNotificationPrefs);
    const isOnline = useAppSelector(selectIsOnline);

    if (prefs === null) {
        return isOnline ? (
            <ListSkeleton rowCount={TOGGLES.length} />
        ) : (
            <ListCard>
                <ListRow
                    title="This needs a connection"
                    subtitle="Go online to choose what you're sent."
                    leading={<IconTile icon="wifi" />}
                />
            </ListCard>
        );
    }
    return (
        <ListCard>
            {TOGGLES.map(({field, title, subtitle}) => (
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
