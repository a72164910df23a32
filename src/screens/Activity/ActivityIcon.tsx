import {type ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {type IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {isSocialNotification, type NotificationContent} from '../../entities/notification';
import {type ReminderKind} from '../../entities/reminder';

interface Props {
    content: NotificationContent;
}

const REMINDER_ICONS: Record<ReminderKind, IconName> = {saturday_drop: 'utensils', friday_reminder: 'fire'};

/** The actor's avatar, or the icon of a reminder. */
export function ActivityIcon({content}: Props): ReactElement {
    if (!isSocialNotification(content)) {
        return <IconTile icon={REMINDER_ICONS[content.kind]} />;
    }
    const actor = {user_id: content.actor_id, display_name: content.actor_name, avatar_url: content.actor_avatar_url};
    return <Avatar person={actor} size={40} />;
}
