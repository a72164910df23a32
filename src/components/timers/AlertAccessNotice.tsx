import {type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDependencies} from '../../hooks/useDependencies';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {enableNotifications} from '../../store/alerts/alertAccess';
import {selectAlertAccess} from '../../store/alerts/alertAccessSlice';
import {selectRunningTimerCount} from '../../store/timers/timersSlice';
import {MIN_TOUCH_SIZE} from '../../styles/metrics';
import {MAX_FIXED_FONT_SCALE} from '../../styles/typography';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

/** While a timer runs, names the system setting that keeps its alert from ringing on time, and opens it. */
export function AlertAccessNotice(): ReactElement | null {
    const dispatch = useAppDispatch();
    const {pushService} = useDependencies();
    const {hasNotificationPermission, hasExactAlarms, isTimerChannelBlocked} = useAppSelector(selectAlertAccess);
    const hasRunningTimer = useAppSelector(state => selectRunningTimerCount(state) > 0);

    const notice = [
        {
            isShown: !hasNotificationPermission,
            message: 'Notifications are off, so timers ring only while the app is open.',
            onPress: () => dispatch(enableNotifications()),
        },
        {
            isShown: isTimerChannelBlocked,
            message: '“Timer alerts” is off, so timers ring only while the app is open.',
            onPress: () => pushService.openTimerChannelSettings(),
        },
        {
            isShown: !hasExactAlarms,
            message: '“Alarms & reminders” is off, so timers may ring late.',
            onPress: () => pushService.openExactAlarmSettings(),
        },
    ].find(({isShown}) => isShown);

    if (!hasRunningTimer || notice === undefined) {
        return null;
    }
    return (
        <Touchable onPress={notice.onPress} style={styles.notice}>
            <Icon name="bell-slash" size={14} color="primary" />
            <Text variant="caption" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.message}>
                {notice.message}
            </Text>
            <Text variant="captionBold" color="primary" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}>
                Turn on
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    notice: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE, paddingBottom: 8},
    message: {flex: 1},
});
