import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {ActionRow} from '../../components/ActionRow';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {type Group} from '../../entities/group';
import {COOK_TIME_REMINDER_LEAD_MS} from '../../entities/groupCookTime';
import {formatCount} from '../../entities/text';
import {MINUTE_MS} from '../../entities/time';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppSelector} from '../../hooks/useStore';
import {selectAlertAccess} from '../../store/alerts/alertAccessSlice';
import {selectIsCookTimeReminderOn} from '../../store/groups/cookTimeNotifications';
import {useCookTime} from './useCookTime';
import {useIsGroupOwner} from './useIsGroupOwner';

interface Props {
    group: Group;
}

function formatSubtitle(remainingMs: number | undefined, hasReminder: boolean): string {
    if (remainingMs === undefined) {
        return 'Same time, your own kitchens';
    }
    if (remainingMs <= 0) {
        return 'Open the recipe to join in';
    }
    if (remainingMs <= COOK_TIME_REMINDER_LEAD_MS) {
        return `Starts in ${formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute')}`;
    }
    return hasReminder ? "We'll remind you an hour before" : 'Your reminder is off in Settings';
}

/** The time to cook together. Only the owner, who can set one, sees the row without it. */
export function CookTimeRow({group}: Props): ReactElement | null {
    const styles = useStyles();
    const {router} = useDependencies();
    const isOwner = useIsGroupOwner(group);
    const cookTime = useCookTime(group.id);
    const hasReminder = useAppSelector(
        state => selectIsCookTimeReminderOn(state) && selectAlertAccess(state).hasNotificationPermission,
    );
    const actionLabel = isOwner && (
        <Text variant="captionBold" color="primary">
            {cookTime === null ? 'Set a time' : 'Change'}
        </Text>
    );
    const content = (
        <ActionRow leading={<Icon name="calendar-days" size={20} color="primary" />} action={actionLabel}>
            <Text variant="bodyBold" style={styles.title}>
                {cookTime?.text ?? 'Cook together'}
            </Text>
            <Text variant="caption" color="mutedText">
                {formatSubtitle(cookTime?.remainingMs, hasReminder)}
            </Text>
        </ActionRow>
    );

    if (!isOwner) {
        return cookTime && <View style={styles.row}>{content}</View>;
    }
    return (
        <Touchable onPress={() => router.push({name: 'Groups/CookTime', groupId: group.id})} style={styles.row}>
            {content}
        </Touchable>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {paddingHorizontal: 16, paddingVertical: 12, backgroundColor: colors.softPrimary},
    title: {fontSize: 15},
}));
