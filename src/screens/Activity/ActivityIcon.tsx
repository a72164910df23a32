import {type ReactElement} from 'react';
import {Avatar} from '../../components/Avatar';
import {type IconName} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {Touchable} from '../../components/Touchable';
import {isSocialNotification, type NotificationContent} from '../../entities/notification';
import {type ReminderKind} from '../../entities/reminder';
import {useOpenProfile} from '../../hooks/useOpenProfile';

interface Props {
    content: NotificationContent;
}

const ICONS_BY_KIND: Record<ReminderKind | 'submission_hidden', IconName> = {
    submission_hidden: 'eye-slash',
    saturday_drop: 'utensils',
    friday_reminder: 'fire',
};

/** The actor's avatar, which opens their profile, or the icon of an entry that has no actor. */
export function ActivityIcon({content}: Props): ReactElement {
    const openProfile = useOpenProfile();
    if (!isSocialNotification(content)) {
        return <IconTile icon={ICONS_BY_KIND[content.kind]} />;
    }
    const actor = {user_id: content.actor_id, display_name: content.actor_name, avatar_url: content.actor_avatar_url};
    return (
        <Touchable role="link" aria-label={actor.display_name} hitSlop={4} onPress={() => openProfile(actor.user_id)}>
            <Avatar person={actor} size={40} />
        </Touchable>
    );
}
