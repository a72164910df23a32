import {makeStyles} from '@rneui/themed';
import {type ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {formatNotification, getNotificationTarget, type Notification} from '../../entities/notification';
import {useDependencies} from '../../hooks/useDependencies';
import {useIs24HourClock} from '../../hooks/useIs24HourClock';
import {useRelativeTime} from '../../hooks/useRelativeTime';
import {openNotificationTarget} from '../../store/notifications/notificationRouting';
import {ActivityIcon} from './ActivityIcon';

interface Props {
    entry: Notification;
    isNew: boolean;
}

export function ActivityRow({entry, isNew}: Props): ReactElement {
    const styles = useStyles();
    const {router} = useDependencies();
    const {title, body} = formatNotification(entry, useIs24HourClock());
    const age = useRelativeTime(entry.created_at);
    return (
        <Card hasPadding={false} style={styles.row}>
            <ActivityIcon content={entry} />
            <Touchable
                hitSlop={12}
                onPress={() => openNotificationTarget(router, getNotificationTarget(entry))}
                style={styles.labels}>
                <Text variant={isNew ? 'bodyBold' : 'body'}>{title}</Text>
                <Text variant="caption" color="mutedText" numberOfLines={3}>
                    {body}
                </Text>
                <Text variant={isNew ? 'captionBold' : 'caption'} color={isNew ? 'primary' : 'mutedText'}>
                    {isNew ? `New · ${age}` : age}
                </Text>
            </Touchable>
            {isNew && <View style={styles.unreadMark} />}
        </Card>
    );
}

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingHorizontal: 16, paddingVertical: 12},
    labels: {flex: 1, gap: 2},
    unreadMark: {width: 8, height: 8, marginTop: 7, borderRadius: 4, backgroundColor: colors.primary},
}));
